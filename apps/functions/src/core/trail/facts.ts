import {
  leavesOf,
  nameOfClient,
  sum,
  type AuditedProposal,
  type AuditEntry,
  type Kopecks,
  type Proposal,
} from '@lepta/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import { borrowerName } from '../borrowerName';
import type { StoredName } from '../store/collections';
import type { Seen, Work } from '../store/work';
import { briefJson } from './brief';
import { changesIn, movedIn } from './effects';
import { ownersOf } from './owners';

const NAMED_CLIENTS = 3;
const LONGEST_FIGURES = 2000;

/** Where the record is that a field of an input or a result names. */
const HOMES: Partial<Record<string, StoredName>> = {
  userId: 'users',
  loanId: 'loans',
  staffId: 'staff',
  paymentId: 'bankPayments',
  payoutId: 'payouts',
  payoutIds: 'payouts',
  batchId: 'payoutBatches',
  importId: 'statementImports',
  reconciliationId: 'reconciliations',
};
/** For an id whose kind stands beside it. */
const HOMES_BY_KIND: typeof HOMES = { investor: 'users', loan: 'loans' };

/** What an entry can be about, the likeliest first, and how each is named. */
const NAMES: [StoredName, (record: DocumentData) => string][] = [
  ['payoutBatches', ({ number }) => String(number)],
  ['loans', ({ companyName }) => companyName],
  ['bankPayments', ({ counterparty }) => counterparty?.name],
  ['payouts', ({ payee }) => payee?.name],
  ['statementImports', ({ fileName }) => fileName],
  ['reconciliations', ({ date }) => date],
  ['staff', ({ name }) => name],
];

const latestIn = (records: Seen[], name: StoredName): DocumentData[] =>
  records
    .filter(({ collection }) => collection === name)
    .flatMap(({ before, after }) => after ?? before ?? []);

/**
 * The records that these inputs and results name, with a named batch's payouts, and then all that the unit of
 * work has changed. What it only consulted is left out.
 */
export async function recordsOf(work: Work, sources: unknown[]): Promise<Seen[]> {
  const named = (sources as (DocumentData | null)[]).flatMap((source) =>
    leavesOf(source).flatMap(([path, value]) => {
      const field = path.replace(/.*\./, '');
      const home = HOMES[field] ?? HOMES_BY_KIND[source?.to ?? source?.scope];
      const ids = /Ids?$/.test(field) ? [value].flat() : [];
      return ids.flatMap((id) => (id && typeof id === 'string' ? { home, id } : []));
    }),
  );
  await work.load(named.flatMap(({ home, id }) => (home ? [[home, id] as const] : [])));

  const ids = new Set(named.map(({ id }) => id));
  const seen = work.seen();
  const isNamed = ({ id, before }: Seen): boolean => ids.has(id) || ids.has(before?.batchId);
  // A batch counts its payouts off as they end, which does not make it the subject.
  const isChanged = ({ collection, before, after }: Seen): boolean =>
    before !== after && !(before && collection === 'payoutBatches');
  return [...new Set([...seen.filter(isNamed), ...seen.filter(isChanged)])];
}

function mainRecord(records: Seen[]): AuditEntry['record'] {
  for (const [collection, nameOf] of NAMES) {
    const [record, another] = latestIn(records, collection);
    if (record && !another) return { collection, id: record.id, name: nameOf(record) ?? '' };
  }
  return null;
}

/** The sum that was typed, or else that of the batch, payouts, payments, ledger rows, items set aside or loan. */
function amountOf(input: unknown, records: Seen[]): Kopecks | null {
  const amountsIn = (name: StoredName): Kopecks[] => latestIn(records, name).map(({ amount }) => amount);
  const candidates: Kopecks[][] = [
    ...['amount', 'promisedAmount'].map((field) => [(input as DocumentData | null)?.[field]]),
    latestIn(records, 'payoutBatches').map(({ total }) => total),
    // A correction of a payment may stop payouts, and a payout may write a payment. The first named leads.
    ...records
      .filter(({ collection }) => collection === 'payouts' || collection === 'bankPayments')
      .slice(0, 1)
      .map(({ collection }) => amountsIn(collection)),
    movedIn(records).map(({ amount }) => amount),
    latestIn(records, 'setAside').flatMap(({ held }) => Object.values<Kopecks>(held ?? {})),
    amountsIn('loans'),
  ];
  const amounts = candidates.find((each) => each.length > 0 && each.every(Number.isSafeInteger));
  return amounts ? sum(amounts) : null;
}

function briefProposal(proposal: Proposal): AuditedProposal {
  const { id, command, status, proposedBy, proposedByName, input, before, after } = proposal;
  const figures = briefJson({ before, after });
  return {
    id,
    command,
    status,
    proposedBy,
    proposedByName,
    input: briefJson(input),
    figures: figures.length > LONGEST_FIGURES ? null : figures,
  };
}

type Facts = Omit<AuditEntry, 'id' | 'staffId' | 'staffName' | 'command' | 'input' | 'createdAt'>;

/** Whom and what an action touched, for how much, and what it changed. */
export async function factsOf(
  work: Work,
  action: { input: unknown; ids: string[]; records: Seen[]; proposal: Proposal | null },
): Promise<Facts> {
  const { input, ids, records, proposal } = action;
  const { clients, loanIds } = await ownersOf(work, records);
  const proposed = proposal && { collection: 'approvals', id: proposal.id, name: proposal.subjectName };
  const record = mainRecord(records);
  if (record?.collection === 'loans')
    record.name = await borrowerName(work, { id: record.id, companyName: record.name });
  return {
    subjects: [...new Set([...ids, ...loanIds, ...clients.map(({ id }) => id)])],
    record: record ?? proposed,
    clients: clients.slice(0, NAMED_CLIENTS).map((user) => ({ id: user.id, name: nameOfClient(user) })),
    clientCount: clients.length,
    amount: amountOf(proposal?.input ?? input, records),
    changes: changesIn(records),
    moved: movedIn(records),
    proposal: proposal && briefProposal(proposal),
  };
}
