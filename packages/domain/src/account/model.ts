import type { Day, Instant } from '../calendar';
import type { CashOutNotice } from '../cashOut/model';
import type { Language } from '../commands/define';
import type { Kopecks } from '../money';
import type { StandingWait } from '../standingWithdrawal/model';
import type { StopCause } from '../wallet/automatic';
import type { WithdrawalFailure } from '../wallet/withdrawalDetails';

/** By uid, and written by its owner. */
export interface Preferences {
  id: string;
  language?: Language;
  hideBalances?: boolean;
  /** Receipts credited up to this instant's day have been seen. */
  repaymentsReadAt?: Instant;
  /** What that day's receipts came to then. */
  repaymentsReadSum?: Kopecks;
}

interface AboutLoan {
  loanId: string;
  companyName: string;
}

export type Notice =
  | { kind: 'identity-approved' }
  | { kind: 'identity-rejected'; cause: string }
  /** Sent `to` the old sign-in and the new one. Money is held `until` then. */
  | { kind: 'identifier-changed' | 'money-held'; to: string; until: Instant }
  | { kind: 'qualification-approved' }
  | { kind: 'qualification-rejected'; cause: string }
  | { kind: 'other-platforms-asked'; year: number }
  | { kind: 'tax-residency-changed'; year: number; resident: boolean }
  | { kind: 'money-left-behind'; amount: Kopecks }
  | { kind: 'bank-account-changed'; accountTail: string }
  | { kind: 'deposit' | 'deposit-reversed' | 'withdrawal-settled'; amount: Kopecks }
  /** One from before format 5 has no `failure`. */
  | { kind: 'withdrawal-failed'; amount: Kopecks; failure?: WithdrawalFailure }
  | { kind: 'debt-arose'; amount: Kopecks }
  | { kind: 'standing-withdrawal-sent'; amount: Kopecks }
  | { kind: 'standing-withdrawal-waits'; because: StandingWait; nextOn: Day }
  | { kind: 'standing-withdrawal-stopped'; because: StopCause }
  | CashOutNotice
  | { kind: 'basket-done'; basketId: string; amount: Kopecks; returned: Kopecks }
  | (AboutLoan & { kind: 'question-asked' })
  | (AboutLoan & { kind: 'terms-offered' | 'application-rejected' | 'loan-published' | 'loan-payout-failed' })
  | (AboutLoan & {
      kind: 'loan-funded' | 'loan-issued' | 'loan-cancelled' | 'loan-overdue' | 'loan-defaulted';
    })
  /** Only the borrower is told of a `lateCharge` that is still owed. */
  | (AboutLoan & { kind: 'loan-repaid'; lateCharge?: Kopecks })
  | (AboutLoan & { kind: 'loan-rescheduled' | 'loan-restructured' | 'loan-resumed' | 'collection-ended' })
  /** `paid` met the debt, `waiting` is on the account, `returned` goes back, and `short` is still to pay. */
  | (AboutLoan & { kind: 'repayment-received' } & Record<
        'amount' | 'paid' | 'waiting' | 'returned' | 'short',
        Kopecks
      >)
  | (AboutLoan & { kind: 'repayment-reversed' | 'late-charge-waived'; amount: Kopecks })
  | (AboutLoan & { kind: 'restructuring-offered'; lastDay: Day })
  | (AboutLoan & { kind: 'restructuring-declined' })
  /** `amount` is all that the offer has brought, and `left` the principal that stayed on offer. */
  | (AboutLoan & { kind: 'offer-sold'; positionId: string; amount: Kopecks; left?: Kopecks })
  /** `amount` is what is late on `date`, with the charge. The later ones name the day of default. */
  | (AboutLoan & {
      kind: 'arrears-reminder';
      date: Day;
      days: number;
      amount: Kopecks;
      defaultOn: Day | null;
    })
  /** Its `dueDate` is the pay-by day. */
  | (AboutLoan & { kind: 'installment-due'; dueDate: Day; amount: Kopecks; besideArrears?: boolean });

export interface UserNotification {
  id: string;
  userId: string;
  notice: Notice;
  /** The one field that its owner writes. */
  read: boolean;
  /** Whether it also goes by e-mail or SMS, and how far that has got. */
  delivery: 'none' | 'waiting' | 'sent' | 'failed';
  /** When sending it was last tried. */
  triedAt?: Instant;
  createdAt: Instant;
}
