import {
  doubtAboutPayer,
  innRecordId,
  isPaidByOwner,
  type LineOutcome,
  type PaymentTarget,
  type StatementLine,
  type UnmatchedCause,
} from '@lepta/domain';
import { post } from '../../core/ledger/post';
import type { Work } from '../../core/store/work';
import { redateRepayment } from '../../servicing/payments';
import { credit, examineTarget } from '../payments/credit';
import { datedNear, handEntriesAt } from '../payments/handEntry';
import { ownerOf } from '../../transfers/owners';
import { confirmRecord, recordLine } from '../records';
import { referencesOf } from '../../transfers/references';

/** With a cause, the payment waits for staff, and the target is only a suggestion. */
type Match = { target: PaymentTarget; cause: null } | { target: PaymentTarget | null; cause: UnmatchedCause };

export type Imported = Partial<Match> & { outcome: LineOutcome };

/** The id under which a client in this role would have the payer's INN, if that is one. */
const payerRecordAs = (role: 'investor' | 'borrower', { counterparty: { inn } }: StatementLine): string[] =>
  /^\d{10,12}$/.test(inn) ? [innRecordId(role, inn)] : [];

export const payerRecordOf = (line: StatementLine): string[] => payerRecordAs('investor', line);

async function matchIncoming(work: Work, line: StatementLine): Promise<Match> {
  const suggest = async (
    cause: UnmatchedCause,
    id?: string,
    kind: PaymentTarget['kind'] = 'investor',
  ): Promise<Match> => ({
    cause,
    target: id ? (await examineTarget(work, { kind, id }, line.date)).target : null,
  });
  const [reference, another] = referencesOf(work, line);
  if (!reference || another) {
    const [payerId] = payerRecordOf(line).map((id) => work.peek('innClaims', id)?.userId);
    return suggest(another ? 'several-references' : 'no-reference', payerId);
  }

  const { kind, targetId: id } = reference;
  if (kind === 'payout') {
    const payout = await work.need('payouts', id);
    if (payout.kind === 'fees') return suggest('returned-payout', 'operator', 'operator');
    if (payout.kind === 'tax') return suggest('returned-payout', id, 'tax');
    if (payout.kind !== 'withdrawal') return suggest('returned-payout');
    // By the INN, since the investor may have closed that account and opened another.
    const record = await work.get('innClaims', innRecordId('investor', payout.payee.inn));
    return suggest('returned-payout', record?.userId);
  }
  const { target, refusal } = await examineTarget(work, { kind, id }, line.date);
  // Anyone may repay a loan, but only its owner may fund a wallet.
  if (kind === 'loan') return refusal ? { target, cause: 'loan-not-payable' } : { target, cause: null };
  if (refusal) return { target, cause: 'account-closed' };
  return { target, cause: doubtAboutPayer(line.counterparty, await ownerOf(work, id)) };
}

async function isFromClient(work: Work, line: StatementLine): Promise<boolean> {
  const ids = [...payerRecordOf(line), ...payerRecordAs('borrower', line)];
  await work.load(ids.map((id) => ['innClaims', id]));
  return ids.some((id) => work.peek('innClaims', id));
}

/** Whether a line bears out whom its hand entry credited. */
async function bearsOut(
  work: Work,
  line: StatementLine,
  match: Match,
  credited: PaymentTarget,
): Promise<boolean> {
  const namesIt = match.target?.id === credited.id;
  if (!match.cause || (namesIt && match.cause === 'returned-payout')) return namesIt;
  const isFrom = async (userId: string): Promise<boolean> =>
    isPaidByOwner(line.counterparty, await ownerOf(work, userId));
  if (credited.kind === 'investor') return isFrom(credited.id);
  if (credited.kind === 'loan') return namesIt || isFrom((await work.need('loans', credited.id)).borrowerId);
  // The operator takes anyone's money, unless it seems to be another client's.
  return !match.target && !(await isFromClient(work, line));
}

export async function importIncoming(work: Work, line: StatementLine): Promise<Imported> {
  const { id, amount, entryKey } = line;
  const entries = entryKey ? datedNear(line.date, await handEntriesAt(work, entryKey)) : [];
  if (entries.some((entry) => entry.lineId === id)) return { outcome: 'known' };

  let match = await matchIncoming(work, line);
  const entry = entries.find((each) => each.lineId === null);
  if (entry?.target && (await bearsOut(work, line, match, entry.target))) {
    confirmRecord(work, entry.id, line);
    if (entry.target.kind === 'loan' && entry.rowId && entry.date !== line.date)
      await redateRepayment(work, entry.target.id, entry.rowId, line.date);
    return { outcome: 'known' };
  }
  if (entry) {
    const inDoubt = match.cause === 'not-the-owner' || match.cause === 'payer-unknown';
    match = { target: inDoubt ? null : match.target, cause: 'entered-for-another' };
  }

  const rowId = match.cause && post(work, { type: 'receipt', amount, from: 'bank', to: 'unmatched' });
  const payment = recordLine(work, line, { id, status: 'unmatched', entryKey, lineId: id, rowId, ...match });
  if (match.cause) return { ...match, outcome: 'unmatched' };
  await credit(work, payment, match.target);
  return { ...match, outcome: match.target.kind === 'loan' ? 'repayment' : 'deposit' };
}
