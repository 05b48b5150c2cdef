import { allWallets, useCalendar, useSum } from '@lepta/client';
import {
  endsTaxYear,
  nextTaxPeriod,
  sum,
  taxDeadline,
  taxPeriodOf,
  type Day,
  type Kopecks,
  type TaxPeriod,
  type TaxSpan,
} from '@lepta/domain';
import { useToday } from '../../hooks';

export interface RunningTax extends TaxSpan {
  deadline: Day;
  /** Since the day `since`, which is earlier than `from` until the last period has closed. */
  withheld: Kopecks | undefined;
  since: Day;
  /** The tax so far at each person's own rate. Only the year's last period has it counted. */
  expected: Kopecks;
  /** It is due before it ends, and what has been paid ahead does not cover it. */
  needsAdvance: boolean;
}

/** `periods` come newest first. */
export function useRunningTax(periods: readonly TaxPeriod[]): RunningTax {
  const span = taxPeriodOf(useToday());
  const deadline = taxDeadline(span, useCalendar());
  const inWallets = useSum(allWallets(), 'tax').data;
  const closing = periods.filter(({ status }) => status === 'closing');
  const closed = periods.find(({ status }) => status === 'closed');
  const { advance = 0, toTopUp = 0 } = periods.find(({ id }) => id === span.id) ?? {};
  const expected = (inWallets ?? 0) + toTopUp;
  return {
    ...span,
    deadline,
    withheld: inWallets === undefined ? undefined : inWallets + sum(closing.map(({ tax }) => tax)),
    since: (closed ? nextTaxPeriod(closed) : (closing.at(-1) ?? span)).from,
    expected,
    needsAdvance: endsTaxYear(span) && expected > advance,
  };
}
