import type { Day } from '../calendar';

/** What staff can tell an investor of a withdrawal that they fail. Their own words stay with staff. */
export const STATED_FAILURES = [
  'account-closed',
  'wrong-details',
  'bank-declined',
  'client-asked',
  'other',
] as const;

export type WithdrawalFailure =
  (typeof STATED_FAILURES)[number] | 'sent-back' | 'deposit-reversed' | 'paid-earlier';

/** Whether another transfer to the same account would fail too. */
export const blamesAccount = (failure: WithdrawalFailure): boolean =>
  failure === 'account-closed' || failure === 'wrong-details' || failure === 'sent-back';

/** What an investor sees of a withdrawal. Its payout holds staff's flags and notes, so this is kept on its row. */
export interface WithdrawalDetails {
  bankName: string;
  accountTail: string;
  reference: string;
  settledOn: Day | null;
  failure: WithdrawalFailure | null;
}
