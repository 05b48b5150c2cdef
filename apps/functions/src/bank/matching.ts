import {
  innClaimId,
  isInFlight,
  isPaidByOwner,
  moscowDay,
  type LineOutcome,
  type PaymentReference,
  type PaymentTarget,
  type Payout,
  type PreviewLine,
  type StatementLine,
  type UnmatchedCause,
} from '@lepta/domain';
import { autoInvestFor } from '../autoInvest/triggers';
import { post } from '../ledger/post';
import type { Work } from '../store/work';
import { credit, examineTarget, recordLine } from './credit';
import { datedNear, handEntriesAt, handEntryId } from './handEntry';
import { ownerOf } from './owners';
import { reclaim, reinstateLoanPayout } from './paidAfterAll';
import { settle } from './settlement';

/** With a cause, the payment waits for staff, and the target is only a suggestion. */
type Match = { target: PaymentTarget; cause: null } | { target: PaymentTarget | null; cause: UnmatchedCause };

type Imported = Partial<Match> & { outcome: LineOutcome };

const referencesOf = (work: Work, line: StatementLine): PaymentReference[] =>
  line.references.flatMap((id) => work.peek('references', id) ?? []);

/** The id of the investor's claim on the payer's INN, if that is one. */
const claimOf = ({ counterparty: { inn } }: StatementLine): string[] =>
  /^\d{10,12}$/.test(inn) ? [innClaimId('investor', inn)] : [];

async function matchIncoming(work: Work, line: StatementLine): Promise<Match> {
  const suggest = async (cause: UnmatchedCause, id?: string): Promise<Match> => ({
    cause,
    target: id ? (await examineTarget(work, { kind: 'investor', id }, line.date)).target : null,
  });
  const [reference, another] = referencesOf(work, line);
  if (!reference || another) {
    const [payerId] = claimOf(line).map((id) => work.peek('innClaims', id)?.userId);
    return suggest(another ? 'several-references' : 'no-reference', payerId);
  }

  const { kind, targetId: id } = reference;
  if (kind === 'payout') {
    const payout = await work.need('payouts', id);
    if (payout.kind !== 'withdrawal') return suggest('returned-payout');
    // By the INN, since the investor may have closed that account and opened another.
    const claim = await work.get('innClaims', innClaimId('investor', payout.payee.inn));
    return suggest('returned-payout', claim?.userId);
  }
  const { target, refusal } = await examineTarget(work, { kind, id }, line.date);
  // Anyone may repay a loan, but only its owner may fund a wallet.
  if (kind === 'loan') return refusal ? { target, cause: 'loan-not-payable' } : { target, cause: null };
  if (refusal) return { target, cause: 'account-closed' };
  return isPaidByOwner(line.counterparty, await ownerOf(work, id))
    ? { target, cause: null }
    : { target, cause: 'not-the-owner' };
}

/** Ties a record that was made by hand to the statement's line, and takes the bank's own details. */
function confirmRecord(
  work: Work,
  paymentId: string,
  { id: lineId, date, number, counterparty, purpose, entryKey }: StatementLine,
): void {
  work.update('bankPayments', paymentId, { lineId, date, number, counterparty, purpose, entryKey });
}

async function importIncoming(work: Work, line: StatementLine): Promise<Imported> {
  const { id, amount, entryKey } = line;
  const entries = entryKey ? datedNear(line.date, await handEntriesAt(work, entryKey)) : [];
  if (entries.some((entry) => entry.lineId === id)) return { outcome: 'known' };

  let match = await matchIncoming(work, line);
  const entry = entries.find((each) => each.lineId === null);
  if (entry && (match.cause || match.target.id === entry.target?.id)) {
    confirmRecord(work, entry.id, line);
    return { outcome: 'known' };
  }
  if (entry) match = { target: match.target, cause: 'entered-for-another' };

  const rowId = match.cause && post(work, { type: 'receipt', amount, from: 'bank', to: 'unmatched' });
  const payment = recordLine(work, line, { id, status: 'unmatched', entryKey, lineId: id, rowId, ...match });
  if (match.cause) return { ...match, outcome: 'unmatched' };
  await credit(work, payment, match.target);
  return { ...match, outcome: match.target.kind === 'loan' ? 'repayment' : 'deposit' };
}

/** The payouts that a line could be paying. An order that was typed into the bank by hand may lack its reference. */
async function payoutsLike(work: Work, line: StatementLine): Promise<Payout[]> {
  const { amount, counterparty, date } = line;
  const named = referencesOf(work, line).filter(({ kind }) => kind === 'payout');
  const payouts =
    named.length > 0
      ? await Promise.all(named.map(({ targetId }) => work.need('payouts', targetId)))
      : await work.list(
          work
            .collection('payouts')
            .where('payee.account', '==', counterparty.account)
            .where('amount', '==', amount),
        );
  return payouts
    .filter((payout) => payout.amount === amount && payout.payee.account === counterparty.account)
    .filter((payout) => named.length > 0 || moscowDay(payout.createdAt) <= date)
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** A line that pays nothing in flight falls on the operator, less what a failed payout that it pays gives back. */
async function importCharge(work: Work, line: StatementLine, failed?: Payout): Promise<Imported> {
  const { id, amount, date } = line;
  const rowId = post(work, { type: 'charge', amount, from: 'operator', to: 'bank' });
  if (failed) work.update('payouts', failed.id, { status: 'settled', settledOn: date, failure: null });
  const isCovered = failed && (await reclaim(work, failed)) === amount;
  const status = isCovered ? 'settled' : 'charged';
  recordLine(work, line, { id, status, lineId: id, rowId, payoutId: failed?.id ?? null });
  return { outcome: isCovered ? 'payout' : 'charge' };
}

async function importOutgoing(work: Work, line: StatementLine): Promise<Imported> {
  const { id, date } = line;
  const payouts = await payoutsLike(work, line);
  await work.load(payouts.map((payout) => ['bankPayments', payout.id]));
  const records = payouts.flatMap((payout) => work.peek('bankPayments', payout.id) ?? []);
  if (records.some(({ lineId }) => lineId === id)) return { outcome: 'known' };

  const byHand = records.filter(({ status, lineId }) => status === 'settled' && !lineId);
  const inFlight = payouts.find(isInFlight);
  const record = byHand.find((each) => each.date === date) ?? (inFlight ? null : byHand[0]);
  if (record) {
    confirmRecord(work, record.id, line);
    return { outcome: 'known' };
  }

  // Only a reference is proof enough to take money back from a client.
  const failed = payouts.find(
    ({ status, reference }) => status === 'failed' && line.references.includes(reference),
  );
  const payout = inFlight ?? (failed && (await reinstateLoanPayout(work, failed)) ? failed : null);
  if (!payout) return importCharge(work, line, failed);
  const orderedOn = moscowDay(payout.createdAt);
  await settle(work, payout, date < orderedOn ? orderedOn : date);
  confirmRecord(work, payout.id, line);
  return { outcome: 'payout' };
}

async function importLine(work: Work, line: StatementLine): Promise<Imported> {
  if (await work.get('bankPayments', line.id)) return { outcome: 'known' };
  return line.direction === 'in' ? importIncoming(work, line) : importOutgoing(work, line);
}

const BEHIND_A_REFERENCE = {
  investor: ['users', 'profiles', 'companies'],
  loan: ['loans'],
  payout: ['payouts', 'bankPayments'],
} as const;

/** Fetches in two round trips what the lines would otherwise ask for one at a time. */
async function readAhead(work: Work, lines: readonly StatementLine[]): Promise<void> {
  await work.load(
    lines.flatMap((line) => [
      ['bankPayments', line.id] as const,
      ...(line.entryKey ? [['bankPayments', handEntryId(line.entryKey)] as const] : []),
      ...line.references.map((id) => ['references', id] as const),
    ]),
  );
  const fresh = lines.filter(({ id }) => !work.peek('bankPayments', id));
  const claimIds = fresh.filter((line) => referencesOf(work, line).length !== 1).flatMap(claimOf);
  const named = fresh.flatMap((line) => referencesOf(work, line));
  await work.load([
    ...claimIds.map((id) => ['innClaims', id] as const),
    ...named.flatMap(({ kind, targetId }) =>
      BEHIND_A_REFERENCE[kind].map((name) => [name, targetId] as const),
    ),
  ]);
}

/** Drafts whatever these lines bring that is new. A preview is the same work, left uncommitted. */
export async function importLines(work: Work, lines: readonly StatementLine[]): Promise<PreviewLine[]> {
  await readAhead(work, lines);
  const results: PreviewLine[] = [];
  const depositors: string[] = [];
  for (const line of lines) {
    const { outcome, target, cause = null } = await importLine(work, line);
    if (outcome === 'deposit' && target) depositors.push(target.id);
    results.push({ ...line, outcome, cause });
  }
  await autoInvestFor(work, depositors);
  return results;
}
