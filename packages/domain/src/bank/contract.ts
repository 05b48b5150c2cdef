import * as z from 'zod';
import type { Day } from '../calendar';
import { answers, direct, documentId, once, seconded } from '../commands/define';
import type { Refusal } from '../commands/refusal';
import { accountNumberInput, bankNameInput, causeInput, dateInput, problem, textInput } from '../inputs';
import { kopecks, kopecksOrZero, rubles, type Kopecks } from '../money';
import { STATED_FAILURES } from '../wallet/withdrawalDetails';
import type { PaymentChange, PaymentFigures } from './figures';
import { PAYMENT_TARGETS } from './model';
import { taxDeskCommands, type TaxDeskRefusal } from './taxContract';

/** One member of staff directs at most this in a day, by hand entry or assignment, unless a second approves. */
export const SOLE_ENTRY_LIMIT = rubles(1_000_000);

/** A hand entry for a wallet or the operator is no older than this. A loan's may go back to its issue. */
export const OLDEST_ENTRY_DAYS = 90;

const MEGABYTE = 2 ** 20;

/** A file travels gzipped and in base64, which keeps the request under 10 MB. */
export const BANK_FILE_LIMITS = { payments: 30_000, bytes: 64 * MEGABYTE, packedLength: 9 * MEGABYTE };

/** A batch is made in one commit, and its file is kept in one document. */
export const MAX_BATCH_SIZE = 300;

export type BankRefusal =
  | { reason: 'payment-already-recorded' }
  | { reason: 'payment-already-resolved' }
  | { reason: 'payment-not-reversible' }
  | { reason: 'payer-details-incomplete' }
  | { reason: 'wrong-corr-account'; bik: string }
  | { reason: 'wallet-takes-no-deposits' }
  | { reason: 'payout-not-in-flight' }
  | { reason: 'payout-line-set-aside'; payee: string }
  | { reason: 'above-operator-funds'; funds: Kopecks }
  | { reason: 'bank-date-in-future' }
  | { reason: 'bank-date-too-early'; earliest: Day }
  | { reason: 'operator-has-no-account' }
  | { reason: 'not-a-statement' }
  | { reason: 'statement-too-large' }
  | { reason: 'statement-cut-off'; line: number }
  | { reason: 'statement-bad-value'; line: number; field: string; value: string }
  | { reason: 'statement-of-another-account'; account: string }
  | { reason: 'statement-foreign-payment'; line: number }
  | { reason: 'statement-totals-disagree'; field: string; stated: Kopecks; counted: Kopecks }
  | { reason: 'statement-splits-day'; day: Day }
  | { reason: 'statement-already-confirmed' }
  | { reason: 'statement-importing' }
  | { reason: 'no-statement' }
  | { reason: 'payout-not-queued'; payee: string }
  | { reason: 'payee-frozen'; payee: string }
  | { reason: 'batch-not-approved' }
  | { reason: 'batch-finished' }
  | TaxDeskRefusal;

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

/** `targetId` is an investor's uid, a loan's id or a tax payout's id. The operator needs none. */
const target = { to: z.enum(PAYMENT_TARGETS), targetId: documentId.default('operator') };
const payment = z.object({ paymentId: documentId });
const payout = z.object({ payoutId: documentId });
const batch = z.object({ batchId: documentId });
const statement = z.object({ importId: documentId });
const treasury = ['treasury'] as const;

export const bankCommands = {
  ...taxDeskCommands,
  recordPayment: seconded(
    treasury,
    paymentEntryInput.extend(target),
    answers<{ status: 'credited'; paymentId: string }, PaymentFigures>(),
  ),
  assignPayment: seconded(treasury, payment.extend(target), answers<null, PaymentFigures>()),
  /** Money goes back only to the account that it came from. Staff add what a statement may leave out. */
  returnPayment: once(
    treasury,
    payment.extend({ bankName: bankNameInput, corrAccount: textInput(30) }),
    answers<{ payoutId: string }>(),
  ),
  reversePayment: seconded(
    treasury,
    payment.extend({ cause: causeInput }),
    answers<{ operatorLoss: Kopecks }, PaymentFigures>(),
  ),
  /** What assigning a payment would do or, with no `assignTo`, reversing it. */
  previewPayment: direct(
    treasury,
    payment.extend({ assignTo: z.object(target).nullish() }),
    answers<PaymentChange>(),
  ),

  /** One member is enough for a payout of an approved batch. */
  settlePayout: seconded(
    treasury,
    payout.extend({ date: dateInput }),
    answers<null, { inFlight: Kopecks; paid: Kopecks }>(),
  ),
  /**
   * An exported order counts toward `SOLE_ENTRY_LIMIT`. One member is enough for any other.
   * A borrower reads the `cause`. An investor reads only the `failure`.
   */
  failPayout: seconded(
    treasury,
    payout.extend({ cause: causeInput, failure: z.enum(STATED_FAILURES).optional() }),
    answers<null, { inFlight: Kopecks; givenBack: Kopecks }>(),
  ),
  /** Why `createBatch` would refuse each of the payouts that are next in the queue, by id. */
  checkPayouts: direct(treasury, z.object({}), answers<Partial<Record<string, Refusal>>>()),
  createBatch: seconded(
    treasury,
    z.object({ payoutIds: z.array(documentId).min(1).max(MAX_BATCH_SIZE) }),
    answers<{ batchId: string }, { count: number; total: Kopecks; flagged: number }>(),
  ),
  exportBatch: once(treasury, batch, answers<{ fileName: string; base64: string }>()),

  uploadStatement: direct(
    treasury,
    z.object({ fileName: textInput(255), gzipBase64: z.string().max(BANK_FILE_LIMITS.packedLength) }),
    answers<{ importId: string }>(),
  ),
  confirmStatement: once(treasury, statement),
  discardStatement: once(treasury, statement),
  /** Against a balance that staff read in the bank, or else against the latest statement. */
  reconcile: direct(
    treasury,
    z.object({ bank: z.object({ date: dateInput, bankBalance: kopecksOrZero }).nullish() }),
    answers<{ reconciliationId: string; difference: Kopecks; unconfirmed: Kopecks }>(),
  ),
};
