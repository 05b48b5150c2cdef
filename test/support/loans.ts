import { applyForLoan, publishApplication, type LoanOptions } from '../../dev/driver/loans';
import type { Actor, Platform } from '../../dev/driver/platform';

/** As `publishLoan`, but for any amount, so that a few investors can fill the loan. */
export async function arrangeLoan(
  platform: Platform,
  staff: Actor,
  borrower: Actor,
  { amount, ...options }: LoanOptions = {},
) {
  const loanId = await applyForLoan(platform, borrower, options);
  if (amount) {
    await platform.store.guarded(async (work) => {
      const { asked } = await work.need('loanFiles', loanId);
      work.update('loans', loanId, { amount });
      work.update('loanFiles', loanId, { asked: { ...asked, amount } });
    });
  }
  return publishApplication(platform, staff, borrower, loanId, options);
}
