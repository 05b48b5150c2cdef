import { z } from 'zod';
import type { Day } from '../calendar';
import { answers, documentId, once } from '../commands/define';
import { accountNumberInput, causeInput, dateInput, problem, textInput } from '../inputs';
import { kopecks, rubles } from '../money';
import { PAYMENT_TARGETS } from './model';

/** A hand-entered sum above this needs a second member of staff. */
export const SOLE_ENTRY_LIMIT = rubles(1_000_000);

export type BankRefusal =
  | { reason: 'payment-already-recorded' }
  | { reason: 'payment-already-resolved' }
  | { reason: 'payment-not-reversible' }
  | { reason: 'payer-details-incomplete' }
  | { reason: 'wallet-takes-no-deposits' }
  | { reason: 'payout-not-in-flight' }
  | { reason: 'bank-date-in-future' }
  | { reason: 'bank-date-too-early'; earliest: Day };

/** A payment's number as banks and people write it: `№ 000017` is `17`. */
export const plainNumber = (typed: string): string => typed.replace(/^[№#\s]*0*(?=.)/, '').toUpperCase();

/** What identifies an incoming payment in the bank's records. */
export const paymentEntryInput = z.object({
  date: dateInput,
  number: textInput(20).regex(/\d/, problem('invalid')).overwrite(plainNumber),
  payerAccount: accountNumberInput,
  amount: kopecks,
});
export type PaymentEntry = z.output<typeof paymentEntryInput>;

/** `targetId` is an investor's uid or a loan's id. The operator needs none. */
const target = { to: z.enum(PAYMENT_TARGETS), targetId: documentId.default('operator') };
const payment = z.object({ paymentId: documentId });
const payout = z.object({ payoutId: documentId });
const approval = z.object({ approvalId: documentId });
const treasury = ['treasury'] as const;

export const bankCommands = {
  recordPayment: once(
    treasury,
    paymentEntryInput.extend(target),
    answers<{ status: 'credited'; paymentId: string } | { status: 'awaits-approval'; approvalId: string }>(),
  ),
  approvePayment: once(treasury, approval, answers<{ paymentId: string; targetId: string }>()),
  declinePayment: once(treasury, approval),
  assignPayment: once(treasury, payment.extend(target)),
  /** Money goes back only to the account that it came from. Staff add what a statement may leave out. */
  returnPayment: once(
    treasury,
    payment.extend({ bankName: textInput(160), corrAccount: textInput(30) }),
    answers<{ payoutId: string }>(),
  ),
  reversePayment: once(treasury, payment.extend({ cause: causeInput }), answers<{ operatorLoss: number }>()),

  settlePayout: once(treasury, payout.extend({ date: dateInput })),
  failPayout: once(treasury, payout.extend({ cause: causeInput })),
};
