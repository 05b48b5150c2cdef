import { addDays, daysBetween, HOUSE_BOOKS, type Audited, type AuditRun } from '@lepta/domain';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Store } from '../core/store/store';

export const ROTATED = { investor: 'wallets', loan: 'loans' } as const;
type Scope = keyof typeof ROTATED;

interface Page {
  subjects: Audited[];
  /** Missing once the pass is over. */
  cursor?: string;
  rotation?: AuditRun['rotation'];
}

/** Chooses the next subjects of a night's audit, from the run's cursor. */
type Pass = (store: Store, run: AuditRun, size: number) => Promise<Page>;

/** Tonight's share of everyone, so that damage to a quiet record is found too. */
const inTurn =
  (scope: Scope): Pass =>
  async (store, { rotation }, size) => {
    const share = rotation[scope];
    if (share.left === 0 || share.wraps) return { subjects: [] };
    const all = (store.collection(ROTATED[scope]) as Query).orderBy(FieldPath.documentId()).select();
    const idsAfter = (id: string, count: number): Promise<string[]> =>
      pMap(store.stream((id ? all.startAfter(id) : all).limit(count)), (each) => each.id);

    const ids = await idsAfter(share.through, Math.min(size, share.left));
    const through = ids.at(-1) ?? share.through;
    const wraps = (await idsAfter(through, 1)).length === 0;
    return {
      subjects: ids.map((subjectId) => ({ scope, subjectId })),
      cursor: through,
      rotation: { ...rotation, [scope]: { ...share, through, left: share.left - ids.length, wraps } },
    };
  };

/** Those whose money moved. The rows come in the order of their owners, so each owner is met once. */
const moved =
  (scope: Scope, field: 'userId' | 'loanId'): Pass =>
  async (store, { from, to, cursor, rotation }, size) => {
    const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
    const rows = store.collection('transactions').where('day', 'in', days).where(field, '>', cursor);
    const ids = (await store.list(rows.orderBy(field).limit(size))).flatMap((row) => row[field] ?? []);
    const { after, through } = rotation[scope];
    const unseen = [...new Set(ids)].filter((id) => id <= after || id > through);
    return { subjects: unseen.map((subjectId) => ({ scope, subjectId })), cursor: ids.at(-1) };
  };

const house: Pass = async () => ({ subjects: [HOUSE_BOOKS] });

/** Earlier findings that tonight's audit has not come across, and whatever was postponed. */
const outstanding: Pass = async (store, { cursor, createdAt }, size) => {
  const findings = await store.list(
    store.collection('auditFindings').where('id', '>', cursor).orderBy('id').limit(size),
  );
  return {
    subjects: findings.filter(({ status, checkedAt }) => status === 'postponed' || checkedAt < createdAt),
    cursor: findings.at(-1)?.id,
  };
};

export const PASSES: Pass[] = [
  inTurn('investor'),
  inTurn('loan'),
  moved('investor', 'userId'),
  moved('loan', 'loanId'),
  house,
  outstanding,
];
