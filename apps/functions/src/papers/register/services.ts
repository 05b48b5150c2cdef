import {
  addDays,
  consentId,
  LEGAL_VERSIONS,
  moscowDay,
  startOfMoscowDay,
  type ContractsPage,
  type Instant,
  type ParsedOf,
  type RegisteredContract,
  type User,
} from '@lepta/domain';
import { FieldPath } from 'firebase-admin/firestore';
import type { Store } from '../../core/store/store';
import type { Work } from '../../core/store/work';
import { contractNumber } from '../contracts';
import { loadParties, readParty } from '../parties';

const signedAt = ({ kycSubmittedAt, createdAt }: User): Instant => kycSubmittedAt ?? createdAt;

const acceptances = ({ id }: User): ['consents', string][] =>
  Array.from({ length: LEGAL_VERSIONS.rules }, (_, index) => ['consents', consentId(id, 'rules', index + 1)]);

async function serviceContract(work: Work, user: User): Promise<RegisteredContract> {
  const accepted = acceptances(user)
    .flatMap((key) => work.peek(...key) ?? [])
    .findLast(({ acceptedAt }) => acceptedAt <= signedAt(user));
  return {
    number: contractNumber(user.id),
    date: moscowDay(signedAt(user)),
    client: await readParty(work, user.id),
    service: { role: user.role, rulesVersion: accepted?.version ?? null },
  };
}

/** A client's contract with the operator is the rules, as accepted with the identity check that was approved. */
export async function servicesPage(
  store: Store,
  { fromDay, toDay, after, limit }: ParsedOf<'readContracts'>,
): Promise<ContractsPage> {
  const all = store
    .collection('users')
    .where('kycStatus', '==', 'approved')
    .where('kycSubmittedAt', '>=', startOfMoscowDay(fromDay))
    .where('kycSubmittedAt', '<', startOfMoscowDay(addDays(toDay, 1)))
    .orderBy('kycSubmittedAt')
    .orderBy(FieldPath.documentId());
  const users = await store.list((after ? all.startAfter(after.at, after.id) : all).limit(limit));
  const work = store.scratch();
  await loadParties(
    work,
    users.map(({ id }) => id),
  );
  await work.load(users.flatMap(acceptances));
  const last = users.at(-1);
  return {
    contracts: await Promise.all(users.map((user) => serviceContract(work, user))),
    next: last ? { at: signedAt(last), id: last.id } : null,
    total: after ? null : await store.count(all),
  };
}
