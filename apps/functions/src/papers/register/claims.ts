import assert from 'node:assert';
import {
  isIssued,
  type ContractsPage,
  type ParsedOf,
  type Position,
  type RegisteredContract,
} from '@lepta/domain';
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Store } from '../../core/store/store';
import type { Work } from '../../core/store/work';
import { contractNumber } from '../contracts';
import { loadParties, readParty } from '../parties';
import { positionsSold } from './sellers';

const FIELDS = [
  'id',
  'investorId',
  'loanId',
  'lo',
  'purchasedAt',
  'purchasePrice',
  'principalBought',
  'interestBought',
  'createdAt',
] as const;

type Claim = Pick<Position, (typeof FIELDS)[number]>;

async function termsOf(work: Work, claim: Claim): Promise<Omit<RegisteredContract, 'client'>> {
  const loan = await work.need('loans', claim.loanId);
  assert(isIssued(loan));
  const { amount, rate, lateChargeRate, issuedAt, termMonths, scheduleType, purpose } = loan;
  return {
    number: contractNumber(claim.id),
    date: claim.purchasedAt,
    loan: {
      number: contractNumber(loan.id),
      borrower: (await work.need('contracts', loan.id)).signer,
      principal: claim.principalBought,
      ...{ amount, rate, lateChargeRate, issuedAt, termMonths, scheduleType, purpose },
      collateral: loan.collateralNote ?? '',
    },
  };
}

async function loanContracts(work: Work, claims: Claim[]): Promise<RegisteredContract[]> {
  await loadParties(
    work,
    claims.map(({ investorId }) => investorId),
  );
  return pMap(claims, async (claim) => ({
    ...(await termsOf(work, claim)),
    client: await readParty(work, claim.investorId),
  }));
}

async function assignments(work: Work, claims: Claim[]): Promise<RegisteredContract[]> {
  await work.load(claims.map(({ id }) => ['contracts', id]));
  const sources = await positionsSold(work, claims);
  await loadParties(
    work,
    sources.flatMap((sold) => sold?.investorId ?? []),
  );
  return pMap(claims, async (claim, index) => {
    const sold = sources[index];
    return {
      ...(await termsOf(work, claim)),
      client: (await work.need('contracts', claim.id)).signer,
      assignment: {
        seller: sold ? await readParty(work, sold.investorId) : null,
        soldNumber: sold ? contractNumber(sold.id) : null,
        price: claim.purchasePrice - claim.interestBought,
        interest: claim.interestBought,
      },
    };
  });
}

/** Each position is one contract: a loan, or for a market purchase, whole or in part, an assignment. */
export async function claimsPage(
  store: Store,
  { contractKind, fromDay, toDay, after, limit }: ParsedOf<'readContracts'>,
): Promise<ContractsPage> {
  const isLoan = contractKind === 'loan';
  const all = store
    .collection('positions')
    .where('source', 'in', isLoan ? ['primary', 'auto'] : ['secondary'])
    .where('purchasedAt', '>=', fromDay)
    .where('purchasedAt', '<=', toDay)
    .orderBy('purchasedAt')
    .orderBy('loanId')
    .orderBy(FieldPath.documentId());
  const rest = after ? all.startAfter(after.at, after.loanId ?? '', after.id) : all;
  const claims = (await store.list(rest.select(...FIELDS).limit(limit))) as Claim[];
  const work = store.scratch();
  await work.load(
    claims.flatMap(({ loanId }) => [['loans', loanId] as const, ['contracts', loanId] as const]),
  );
  const last = claims.at(-1);
  return {
    contracts: await (isLoan ? loanContracts : assignments)(work, claims),
    next: last ? { at: last.purchasedAt, loanId: last.loanId, id: last.id } : null,
    total: after ? null : await store.count(all),
  };
}
