import { payByDay, totalOf, type Installment, type WorkingCalendar } from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import type { Column } from '../../components';
import { loanFieldStrings } from './strings';

type Name = 'dueDate' | 'payBy' | 'principal' | 'interest' | 'total';

export function useScheduleColumns(calendar: WorkingCalendar): Record<Name, Column<Installment>> {
  const t = useStrings(loanFieldStrings);
  const { numericDay } = useFormat();
  return {
    dueDate: { title: t('dueDate'), value: ({ dueDate }) => numericDay(dueDate) },
    payBy: { title: t('payBy'), value: ({ dueDate }) => numericDay(payByDay(dueDate, calendar)) },
    principal: { title: t('principal'), kind: 'money', value: ({ principal }) => principal },
    interest: { title: t('interest'), kind: 'money', value: ({ interest }) => interest },
    total: { title: t('total'), kind: 'money', value: totalOf },
  };
}
