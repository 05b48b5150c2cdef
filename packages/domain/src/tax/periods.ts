import { addDays, addMonths, monthOf, yearOf, type Day } from '../calendar';
import { lateThrough, payByDay, type WorkingCalendar } from '../workingDays';
import type { TaxSettings, TaxSpan } from './model';

/** The period that holds a day: the 1st to the 22nd, or the 23rd to the month's end. Its id is its first day. */
export function taxPeriodOf(date: Day): TaxSpan {
  const month = monthOf(date);
  const [from, to] =
    date <= `${month}-22`
      ? [`${month}-01`, `${month}-22`]
      : [`${month}-23`, addDays(addMonths(`${month}-01`, 1), -1)];
  return { id: from, year: yearOf(date), from, to };
}

export const nextTaxPeriod = ({ to }: Pick<TaxSpan, 'to'>): TaxSpan => taxPeriodOf(addDays(to, 1));

export const endsTaxYear = ({ to }: Pick<TaxSpan, 'to'>): boolean => to.endsWith('12-31');

/** The 28th or the 5th, or the next working day. The year's last period is paid by its last working day. */
export function taxDeadline(period: TaxSpan, calendar: WorkingCalendar): Day {
  const after = addDays(period.to, 1);
  if (endsTaxYear(period)) return lateThrough(after, calendar);
  return payByDay(`${monthOf(after)}-${after.endsWith('23') ? '28' : '05'}`, calendar);
}

/** Until staff have saved any settings, tax is withheld. */
export const isWithholdingOn = (
  settings: Pick<TaxSettings, 'startsOn' | 'endsOn'> | null,
  date: Day,
): boolean => (settings?.startsOn ?? date) <= date && date <= (settings?.endsOn ?? date);
