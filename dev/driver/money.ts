import type { BankDetails, Day, InputOf, Kopecks } from '@lepta/domain';
import { callSeconded } from './approvals';
import { bankDetails, nextSerial } from './fictional';
import type { Actor, Platform } from './platform';

type Entry = Pick<InputOf<'recordPayment'>, 'to' | 'amount'> & Partial<InputOf<'recordPayment'>>;

/** Enters an incoming payment by hand, has it approved if need be, and returns its id. */
export async function enterPayment(platform: Platform, staff: Actor, entry: Entry): Promise<string> {
  const { paymentId } = await callSeconded(platform, staff, 'recordPayment', {
    date: platform.today,
    number: String((nextSerial() % 999) + 1),
    payerAccount: bankDetails(entry.to === 'investor' ? 'person' : 'company').account,
    ...entry,
  });
  return paymentId;
}

/** Returns the payment's id. Like the other steps here, it leaves the jobs that it starts to `finishJobs`. */
export const deposit = (
  platform: Platform,
  staff: Actor,
  investor: Actor,
  amount: Kopecks,
): Promise<string> => enterPayment(platform, staff, { to: 'investor', targetId: investor.id, amount });

export const repay = (
  platform: Platform,
  staff: Actor,
  loanId: string,
  amount: Kopecks,
  date: Day = platform.today,
): Promise<string> => enterPayment(platform, staff, { to: 'loan', targetId: loanId, amount, date });

export async function saveAccount(
  platform: Platform,
  investor: Actor,
  details = bankDetails(),
): Promise<BankDetails> {
  await platform.confirm(investor, 'saveBankAccount', details);
  return details;
}

export async function settlePayout(
  platform: Platform,
  staff: Actor,
  payoutId: string,
  date: Day = platform.today,
): Promise<void> {
  await callSeconded(platform, staff, 'settlePayout', { payoutId, date });
}

/** An investor with an empty wallet takes out a deposit and closes the account, and the withdrawal comes back. */
export async function leaveMoneyBehind(
  platform: Platform,
  staff: Actor,
  investor: Actor,
  amount: Kopecks,
): Promise<void> {
  await deposit(platform, staff, investor, amount);
  await saveAccount(platform, investor);
  const { payoutId } = await platform.confirm(investor, 'withdraw', { amount });
  await settlePayout(platform, staff, payoutId);
  await platform.call(investor, 'closeAccount', {});
  await platform.call(staff, 'reversePayment', { paymentId: payoutId, cause: 'Банк не исполнил поручение' });
}
