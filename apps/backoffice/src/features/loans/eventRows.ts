import {
  inDateOrder,
  lastDayOf,
  paidByBorrower,
  receivedBefore,
  repaymentUses,
  totalOf,
  type Day,
  type Instant,
  type Kopecks,
  type LoanEvent,
  type LoanRecords,
  type LoanState,
  type PrepaymentEvent,
} from '@lepta/domain';
import type { Translate } from '@lepta/ui';
import type { recordStrings } from './recordStrings';

export const EVENT_SUMS = ['amount', 'principal', 'interest', 'charge', 'waiting', 'returned'] as const;

export interface EventRow extends Partial<Record<(typeof EVENT_SUMS)[number], Kopecks>> {
  date: Day;
  enteredAt?: Instant;
  title: string;
  note?: string;
}

type Words = Translate<typeof recordStrings>;

function fateOfRequest(request: PrepaymentEvent, state: LoanState, t: Words): string {
  const lastDay = lastDayOf(request);
  const served = state.applied.find(
    (each) =>
      each.kind === 'prepayment' &&
      totalOf(each) === request.amount &&
      each.date >= request.date &&
      each.date <= lastDay,
  );
  if (served) return t('request.applied', { date: served.date });
  if (request.withdrawnOn) return t('request.withdrawn', { date: request.withdrawnOn });
  return state.prepayment?.id === request.id ? t('request.open', { date: lastDay }) : t('request.unused');
}

/** What a row says of an event beyond its name. A repayment's row is its use. */
function detailsOf(event: LoanEvent, state: LoanState, t: Words): Partial<EventRow> {
  if (event.kind === 'prepayment')
    return { note: `${t(`reduce.${event.reduce}`)} · ${fateOfRequest(event, state, t)}` };
  if (event.kind === 'restructuring')
    return { note: t('newTerm', { months: event.months, holidayMonths: event.holidayMonths }) };
  if (event.kind === 'opening') {
    const amount = receivedBefore(event);
    if (event.reversed > 0) return { amount, note: t('reversedSince', { amount: event.reversed }) };
    return { amount, ...paidByBorrower(event) };
  }
  const hasLapsed =
    (event.kind === 'default' && state.defaulted?.date !== event.date) ||
    (event.kind === 'collection-end' && state.collectionEndedAt !== event.date);
  return hasLapsed ? { note: t('lapsed') } : {};
}

/** A loan's events in the order of their dates, with the turns that follow from them: issue, default, repayment. */
export function eventRows({ loan, journal }: LoanRecords, state: LoanState, t: Words): EventRow[] {
  const uses = new Map(repaymentUses(journal.events, state).map((use) => [use.id, use]));
  const rows: EventRow[] = [{ date: loan.issuedAt, title: t('event.issue'), amount: loan.amount }];
  for (const event of inDateOrder(journal.events)) {
    const details = event.kind === 'payment' ? uses.get(event.id) : detailsOf(event, state, t);
    rows.push({ ...event, ...details, title: t(`event.${event.kind}`) });
  }

  const isListed = (kind: LoanEvent['kind'], date: Day): boolean =>
    journal.events.some((event) => event.kind === kind && event.date === date);
  const { defaulted, collectionEndedAt, repaidAt } = state;
  if (defaulted && !isListed('default', defaulted.date))
    rows.push({
      date: defaulted.date,
      title: t(defaulted.posted ? 'event.default' : 'event.defaultByCalendar'),
    });
  if (collectionEndedAt && !isListed('collection-end', collectionEndedAt))
    rows.push({ date: collectionEndedAt, title: t('event.collection-end') });
  if (repaidAt) rows.push({ date: repaidAt, title: t('event.repaid') });
  return rows.sort((a, b) => a.date.localeCompare(b.date));
}
