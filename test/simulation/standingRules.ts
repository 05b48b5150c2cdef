import { sum, type Payout } from '@lepta/domain';
import type { Mirror } from './mirror';

/** What must hold of each payout that a standing withdrawal makes. It is worked out from the ledger's rows. */
export function* standingBreaches(mirror: Mirror, { id, userId, amount, payee }: Payout, alone: boolean) {
  const received = mirror
    .all('transactions')
    .filter((row) => row.userId === userId && ['principal', 'interest', 'lateCharge'].includes(row.type));
  const payouts = mirror
    .all('payouts')
    .filter((each) => each.userId === userId && each.origin === 'standing');
  const sent = payouts.filter(({ rowId }) => !mirror.get('transactions', rowId).withdrawal.failure);
  // One that the bank paid after it had failed may have gone a second time by then.
  const paidLate = new Set(
    mirror.all('transactions').flatMap(({ type, linkedId }) => (type === 'refund' ? linkedId : [])),
  );
  const total = (rows: { amount: number }[]) => sum(rows.map((row) => row.amount));
  if (total(sent.filter(({ rowId }) => !paidLate.has(rowId))) > total(received))
    yield `${userId} was sent more than their loans have paid`;
  if (amount < 100_00) yield `${id} is too small to send`;
  const days = payouts.map(({ rowId }) => mirror.get('transactions', rowId).day);
  if (new Set(days).size < days.length) yield `${userId} was sent money twice in a day`;
  if (
    alone &&
    (mirror.get('users', userId).frozen || mirror.get('profiles', userId).bankAccount !== payee.account)
  )
    yield `${id} was sent after its order should have stopped`;
}
