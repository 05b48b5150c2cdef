import { sum, type Kopecks, type TaxPeriod } from '@lepta/domain';
import { Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Table } from '../../components';
import { ExportRegisterButton } from './ExportRegisterButton';
import { taxStrings } from './strings';

/** `periods` come newest first. A year's row stands on its last closed period. */
export function YearsTable({ periods }: { periods: TaxPeriod[] }): ReactNode {
  const t = useStrings(taxStrings);
  const { numericDay } = useFormat();
  const closed = periods.filter(({ status }) => status === 'closed');
  const totalOf =
    (field: 'base' | 'tax' | 'paid') =>
    ({ year }: TaxPeriod): Kopecks =>
      sum(closed.map((period) => (period.year === year ? period[field] : 0)));
  return (
    <>
      <Table
        label={t('years')}
        items={closed.filter(({ year }, index) => year !== closed[index - 1]?.year)}
        columns={[
          { title: t('year'), kind: 'code', value: ({ year }) => String(year) },
          { title: t('through'), kind: 'code', value: ({ to }) => numericDay(to) },
          { title: t('base'), kind: 'money', value: totalOf('base') },
          { title: t('tax'), kind: 'money', value: totalOf('tax') },
          { title: t('paid'), kind: 'money', value: totalOf('paid') },
          { title: t('shortfall'), kind: 'money', value: ({ shortfall }) => shortfall },
          { title: t('actions'), cell: ({ id }) => <ExportRegisterButton periodId={id} yearToDate /> },
        ]}
      />
      <Text color="faint">{t('filesNothing')}</Text>
    </>
  );
}
