import type { WithdrawalDetails } from './withdrawalDetails';

/** What made a withdrawal that the investor did not ask for by hand. */
export type WithdrawalOrigin = 'cash-out' | 'standing';

/** The account that the investor saw when they confirmed a cash-out or a standing withdrawal. */
export type ConfirmedAccount = Pick<WithdrawalDetails, 'bankName' | 'accountTail'>;

/** Why the platform stopped one of them. */
export type StopCause = 'frozen' | 'new-sign-in' | 'new-bank-account' | 'account-refused';
