import { addDays, type Day, type Instant } from '../calendar';
import type { Kopecks } from '../money';
import type { Applied, Default } from './state';

interface Dated {
  date: Day;
  /** A stored event has both. A payment's id is that of its ledger row. */
  id?: string;
  enteredAt?: Instant;
}

/** Its date is the bank's. */
export interface PaymentEvent extends Dated {
  kind: 'payment';
  amount: Kopecks;
}

/** The borrower asks for a sum to be applied early. */
export interface PrepaymentEvent extends Dated {
  kind: 'prepayment';
  amount: Kopecks;
  reduce: 'payment' | 'term';
  withdrawnOn?: Day;
}

export interface RestructuringEvent extends Dated {
  kind: 'restructuring';
  months: number;
  /** How many of those months are interest only. */
  holidayMonths: number;
}

/** How a loan stood on the day when its database began to keep events. */
export interface OpeningEvent extends Dated {
  kind: 'opening';
  applied: Applied[];
  /** All that had been received and not applied, with any excess that was sent back. */
  unapplied: Kopecks;
  /** The bank's date by which all of that had come. */
  lastPaidAt: Day | null;
  /** Earlier payments that have since been reversed. */
  reversed: Kopecks;
  defaulted: Default | null;
  collectionEndedAt: Day | null;
}

export type LoanEvent =
  | PaymentEvent
  | PrepaymentEvent
  | RestructuringEvent
  | OpeningEvent
  | (Dated & { kind: 'waiver'; amount: Kopecks })
  | (Dated & { kind: 'default' })
  | (Dated & { kind: 'collection-end' });

export const eventsOfKind = <Kind extends LoanEvent['kind']>(
  events: readonly LoanEvent[],
  kind: Kind,
): Extract<LoanEvent, { kind: Kind }>[] =>
  events.filter((event): event is Extract<LoanEvent, { kind: Kind }> => event.kind === kind);

const sizeOf = (event: LoanEvent): number =>
  'amount' in event ? event.amount : 'months' in event ? event.months : 0;

export const inDateOrder = <Event extends LoanEvent>(events: readonly Event[]): Event[] =>
  [...events].sort(
    (a, b) =>
      Date.parse(a.date) - Date.parse(b.date) ||
      (a.enteredAt ?? 0) - (b.enteredAt ?? 0) ||
      sizeOf(a) - sizeOf(b),
  );

const PREPAYMENT_DAYS = 14;

/** The last day on which a request can be applied. */
export const lastDayOf = ({ date, withdrawnOn }: Pick<PrepaymentEvent, 'date' | 'withdrawnOn'>): Day =>
  withdrawnOn ? addDays(withdrawnOn, -1) : addDays(date, PREPAYMENT_DAYS);
