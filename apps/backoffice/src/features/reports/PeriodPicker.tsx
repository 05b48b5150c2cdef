import { dottedDate, USUAL_PERIODS, usualPeriods, type Period } from '@lepta/domain';
import { ChoiceChips, defineStrings, Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { DateFilter, useUrlDays } from '../../components';
import { useToday, useUrlChoice, useUrlText } from '../../hooks';

const strings = defineStrings('desk.reportPeriod', {
  ru: {
    period: 'Период',
    thisMonth: 'Этот месяц',
    lastMonth: 'Прошлый месяц',
    thisYear: 'Этот год',
    lastYear: 'Прошлый год',
    days: 'Другой период',
  },
  en: {
    period: 'Period',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
    lastYear: 'Last year',
    days: 'Other dates',
  },
});

const CHOICES = [...USUAL_PERIODS, 'days'] as const;

/** The period in the address. Null while its typed days are missing or reversed. */
export function useReportPeriod(): Period | null {
  const choice = useUrlChoice('period', CHOICES)[0] ?? 'thisMonth';
  const { from, to } = useUrlDays();
  const usual = usualPeriods(useToday());
  if (choice !== 'days') return usual[choice];
  return from && to && from <= to ? { from, to } : null;
}

export function PeriodPicker(): ReactNode {
  const t = useStrings(strings);
  const [choice, setChoice] = useUrlChoice('period', CHOICES);
  const [, setFrom] = useUrlText('from');
  const [, setTo] = useUrlText('to');
  const period = useReportPeriod();

  function choose(next: (typeof CHOICES)[number]): void {
    const typed = next === 'days' ? period : null;
    setFrom(typed && dottedDate(typed.from));
    setTo(typed && dottedDate(typed.to));
    setChoice(next);
  }

  return (
    <>
      <ChoiceChips
        label={t('period')}
        options={CHOICES.map((value) => ({ value, label: t(value) }))}
        value={choice ?? 'thisMonth'}
        onChange={choose}
      />
      {choice === 'days' && (
        <Row wrap gap={12} align="flex-start">
          <DateFilter name="from" />
          <DateFilter name="to" />
        </Row>
      )}
    </>
  );
}
