import type { CashFlow, Kopecks, MonthFigures } from '@lepta/domain';
import { Heading, Stack, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CaptionedCell, Table, type Column } from '../../../components';
import { monthName } from './monthName';
import { analysisStrings } from './strings';

export function MonthsTable({ analysis: { months, leftOut } }: { analysis: CashFlow }): ReactNode {
  const t = useStrings(analysisStrings);
  const format = useFormat();
  const inRubles = (title: string, amountOf: (month: MonthFigures) => Kopecks): Column<MonthFigures> => ({
    title,
    kind: 'number',
    value: (month) => (month.coverage === 'missing' ? null : amountOf(month) / 100),
  });
  const columns: Column<MonthFigures>[] = [
    {
      title: t('month'),
      cell: ({ month, coverage }) => (
        <CaptionedCell caption={coverage === 'whole' ? '' : t(`coverage.${coverage}`)}>
          {monthName(month, format)}
        </CaptionedCell>
      ),
    },
    inRubles(t('inflow'), ({ inflow }) => inflow),
    inRubles(t('outflow'), ({ outflow }) => outflow),
    inRubles(t('taxesPart'), ({ taxes }) => taxes),
    inRubles(t('net'), ({ inflow, outflow }) => inflow - outflow),
    inRubles(t('loanPayments'), ({ loanPayments }) => loanPayments),
  ];
  return (
    <Stack>
      <Heading title={t('byMonth')} subtitle={t('leftOut', leftOut)} />
      <Table label={t('byMonth')} columns={columns} items={months} dense />
    </Stack>
  );
}
