import { documentId } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';
import type { Work } from '../../core/store/work';
import { TAX_BEGAN } from '../../tax/closing';
import { latestAccountOf } from '../../transfers/latestAccount';

/** A record that was set aside may name nobody. */
const isCompany = async (work: Work, userId: string): Promise<boolean> =>
  documentId.safeParse(userId).success && (await work.get('users', userId))?.kind === 'company';

/** What a company holds is marked, so that no tax is withheld from it. Earlier interest is in nobody's base. */
export const withholdingPasses: Pass[] = [
  overEach('wallets', async (work, { id, heldByCompany }) => {
    if (!heldByCompany && (await isCompany(work, id))) work.update('wallets', id, { heldByCompany: true });
  }),
  // A replaced account can still receive recoveries, which count in its owner's tax year.
  overEach('wallets', async (work, { id, replaced }) => {
    if (!replaced) return;
    const { id: latestId, formerIds = [] } = await work.need('wallets', await latestAccountOf(work, id));
    if (!formerIds.includes(id)) work.update('wallets', latestId, { formerIds: [...formerIds, id] });
  }),
  ...(['reservations', 'positions'] as const).map((collection) =>
    overEach(collection, async (work, { id, investorId, heldByCompany }) => {
      if (!heldByCompany && (await isCompany(work, investorId)))
        work.update(collection, id, { heldByCompany: true });
    }),
  ),
  overEach('reconciliations', (work, { id, claims }) => {
    if (claims.tax === undefined) work.update('reconciliations', id, { claims: { ...claims, tax: 0 } });
  }),
  overEach('houseAccounts', async (work, { id }) => {
    if (id === 'bank' && !(await work.get('sweepMarks', TAX_BEGAN)))
      work.create('sweepMarks', { id: TAX_BEGAN, round: work.today });
  }),
];
