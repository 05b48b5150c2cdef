import { taxPeriods, useCalendar, useList } from '@lepta/client';
import { endsTaxYear, sum, taxPeriodOf, taxUrgency, type TaxPeriod } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { useStaff, useToday } from '../../hooks';
import { unpaidOf } from './standing';
import { taxStrings } from './strings';
import { useRunningTax } from './useRunningTax';

function AdvanceReminder({ periods }: { periods: TaxPeriod[] }): ReactNode {
  const t = useStrings(taxStrings);
  const { needsAdvance, expected: amount, deadline: date } = useRunningTax(periods);
  if (!needsAdvance) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      title={t('advance.heading', { date })}
      message={t('advance.why', { amount })}
    >
      <Link to={['Tax']}>{t('reminder.open')}</Link>
    </Banner>
  );
}

/** For treasury's Overview: the tax whose deadline has passed or, if there is none, is near. */
export function TaxReminder(): ReactNode {
  const t = useStrings(taxStrings);
  const today = useToday();
  const calendar = useCalendar();
  const periods = useList(useStaff().mayCall('payTax') ? taxPeriods() : null).data;
  if (!periods) return null;

  const unpaid = periods.filter((period) => unpaidOf(period) > 0);
  const date = unpaid.at(-1)?.deadline;
  const urgency = date ? taxUrgency(date, today, calendar) : null;
  const urgent = unpaid.filter(({ deadline }) => taxUrgency(deadline, today, calendar) === urgency);
  return (
    <>
      {!!date && urgency && (
        <Banner
          tone={urgency === 'missed' ? 'error' : 'warning'}
          icon="calendar-alert"
          title={t(`reminder.${urgency}`, { amount: sum(urgent.map(unpaidOf)), date })}
          message={t(urgent.some(({ sent, payable }) => sent < payable) ? 'reminder.pay' : 'reminder.settle')}
          testID="tax-reminder"
        >
          <Link to={['Tax']}>{t('reminder.open')}</Link>
        </Banner>
      )}
      {endsTaxYear(taxPeriodOf(today)) && <AdvanceReminder periods={periods} />}
    </>
  );
}
