import {
  blamesAccount,
  findReferences,
  isSavedAccount,
  withdrawalDetails,
  type BankPayment,
  type Payout,
  type WithdrawalFailure,
} from '@lepta/domain';
import { notify } from '../../core/messaging/notify';
import type { Work } from '../../core/store/work';
import { followStandingPayout } from '../../standingWithdrawal/followPayout';
import { noteCashOutTransfer } from '../../transfers/cashOuts';
import { stopWithdrawing } from '../../transfers/stopWithdrawing';
import { keepRefund } from '../../transfers/cameBack';
import { recountTaxPayouts } from './taxPayouts';

/** Records how a payout has ended, counts it off in its batch and tax period, and returns it as it now stands. */
export async function endPayout(
  work: Work,
  payout: Payout,
  end: Pick<Payout, 'settledOn' | 'failure'> & { status: 'settled' | 'failed' },
): Promise<Payout> {
  if (payout.batchId && payout.status === 'batched')
    work.add('payoutBatches', payout.batchId, { unpaid: -1 });
  work.update('payouts', payout.id, end);
  if (payout.taxPeriodId) await recountTaxPayouts(work, payout.taxPeriodId);
  return { ...payout, ...end };
}

/** Tells an investor how their withdrawal has ended, and what that shows of their saved account. */
export async function reportWithdrawal(
  work: Work,
  ended: Payout,
  failure: WithdrawalFailure | null,
): Promise<void> {
  const { kind, userId, rowId, amount, payee } = ended;
  if (kind !== 'withdrawal' || !userId || !rowId) return;
  work.update('transactions', rowId, { withdrawal: withdrawalDetails(ended, failure) });
  notify(
    work,
    userId,
    failure ? { kind: 'withdrawal-failed', amount, failure } : { kind: 'withdrawal-settled', amount },
  );
  const goesAgain = await followStandingPayout(work, ended, failure);
  await noteCashOutTransfer(work, ended, failure !== null);
  if (!failure) return;
  // A refused account stops the standing withdrawal that would have sent it again.
  if (!goesAgain || blamesAccount(failure)) keepRefund(work, userId, ended, failure);
  if (blamesAccount(failure)) await markAccount(work, userId, payee, failure);
}

/** Notes why a bank refuses this account, or that it does not, if it is still the client's saved one. */
export async function markAccount(
  work: Work,
  userId: string,
  account: Payout['payee'],
  bankAccountRefused: WithdrawalFailure | null,
): Promise<void> {
  if (!isSavedAccount(await work.need('profiles', userId), account)) return;
  work.update('profiles', userId, { bankAccountRefused });
  if (bankAccountRefused) await stopWithdrawing(work, userId, 'account-refused');
}

/** The settled payout whose reference an incoming payment quotes. */
export async function payoutQuotedBy(work: Work, { purpose }: BankPayment): Promise<Payout | null> {
  const [quoted] = findReferences(purpose);
  const reference = quoted ? await work.get('references', quoted) : null;
  const payout = reference && (await work.get('payouts', reference.targetId));
  return payout?.status === 'settled' ? payout : null;
}

/** The investor's settled withdrawal that an incoming payment brings back, if it is one. */
export async function withdrawalSentBack(
  work: Work,
  payment: BankPayment,
  userId: string,
): Promise<Payout | null> {
  const payout = payment.cause === 'returned-payout' ? await payoutQuotedBy(work, payment) : null;
  return payout?.userId === userId && payout.amount === payment.amount ? payout : null;
}
