import { rubles, taxPeriodOf, addDays } from '@lepta/domain';
import { enterPayment } from '../../dev/driver/money';
import type { Actor, Platform } from '../../dev/driver/platform';
import { payDue } from '../../dev/driver/servicing';
import { arrangeIssuedLoan, passTo } from './servicing';

/** Issues a loan of 100,000 ₽ at 24%, and pays its first installment a month later. */
export async function earnInterest(platform: Platform, staff: Actor, investor: Actor, options = {}) {
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(100_000)]], {
    rate: 24,
    ...options,
  });
  await payNext(platform, staff, loan.id);
  return loan;
}

export async function payNext(platform: Platform, staff: Actor, loanId: string) {
  await platform.backend.finishJobs();
  await passTo(platform, (await platform.store.need('loans', loanId)).nextDueDate);
  await payDue(platform, staff, loanId);
  await platform.backend.finishJobs();
}

/** Arranged loans leave the operator's funds below zero. This brings them up to a sum. */
export async function fundOperator(platform: Platform, staff: Actor, funds: number) {
  const amount = funds - ((await platform.store.get('houseAccounts', 'operator'))?.balance ?? 0);
  if (amount > 0) await enterPayment(platform, staff, { to: 'operator', amount });
}

/** Goes to the day after the running period, and gives that period as it closed. */
export async function closePeriod(platform: Platform) {
  const { id, to } = taxPeriodOf(platform.today);
  await passTo(platform, addDays(to, 1));
  return platform.store.need('taxPeriods', id);
}
