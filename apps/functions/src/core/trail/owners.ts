import { innRecordId, ROLES, type User } from '@lepta/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import type { Stored, StoredName } from '../store/collections';
import type { Seen, Work } from '../store/work';

const distinctIds = (ids: unknown[]): string[] =>
  [...new Set(ids)].filter((id): id is string => typeof id === 'string' && /^[\w-]+$/.test(id));

async function readAll<Name extends StoredName>(
  work: Work,
  name: Name,
  candidates: unknown[],
): Promise<Stored[Name][]> {
  const ids = distinctIds(candidates);
  await work.load(ids.map((id) => [name, id]));
  return ids.flatMap((id) => work.peek(name, id) ?? []) as Stored[Name][];
}

const idsIn = (records: Seen[], name: StoredName): string[] =>
  records.filter(({ collection }) => collection === name).map(({ id }) => id);

const targetOf = ({ target }: DocumentData, kind: string): unknown => target?.kind === kind && target.id;

/** A payment that is credited to nobody is its payer's, who may be a client. */
const payerClaims = ({ status, counterparty }: DocumentData): string[] =>
  status === 'unmatched' && /^\d{10,12}$/.test(counterparty?.inn)
    ? ROLES.map((role) => innRecordId(role, counterparty.inn))
    : [];

/** The clients and loans that these records belong to, or did before they changed. */
export async function ownersOf(work: Work, records: Seen[]): Promise<{ clients: User[]; loanIds: string[] }> {
  const states = records.flatMap(({ before, after }) => [after, before]).filter((state) => state !== null);
  const returnedIds = states.map(({ returnedPaymentId }) => returnedPaymentId);
  for (const payment of await readAll(work, 'bankPayments', returnedIds))
    states.push({ ...payment, status: 'unmatched' });

  const loans = await readAll(work, 'loans', [
    ...idsIn(records, 'loans'),
    ...states.flatMap((state) => [state.loanId, targetOf(state, 'loan')]),
  ]);
  const payers = await readAll(work, 'innClaims', states.flatMap(payerClaims));
  const clients = await readAll(work, 'users', [
    ...idsIn(records, 'users'),
    ...states.flatMap((state) => [state.userId, state.investorId, targetOf(state, 'investor')]),
    ...loans.map(({ borrowerId }) => borrowerId),
    ...payers.map(({ userId }) => userId),
  ]);
  return { clients, loanIds: loans.map(({ id }) => id) };
}
