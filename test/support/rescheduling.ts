import type { Kopecks } from '@lepta/domain';
import { repay } from '../../dev/driver/money';
import type { Actor, Platform } from '../../dev/driver/platform';

/** Prepays a part of a loan today, for lower payments, and gives the payment's id. */
export async function prepayPart(
  platform: Platform,
  staff: Actor,
  borrower: Actor,
  loanId: string,
  amount: Kopecks,
) {
  await platform.confirm(borrower, 'requestPrepayment', { loanId, amount, reduce: 'payment' });
  const paymentId = await repay(platform, staff, loanId, amount);
  await platform.backend.finishJobs();
  return paymentId;
}
