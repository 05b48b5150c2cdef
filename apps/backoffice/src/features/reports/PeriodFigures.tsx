import { useCommandQuery } from '@lepta/client';
import { CSV_TYPE, csvRubles, toCsv, type Period, type PeriodReport } from '@lepta/domain';
import {
  Banner,
  Button,
  FigureTile,
  Grid,
  Heading,
  Hero,
  QueryContent,
  Row,
  Stack,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { download, Table, type Column } from '../../components';
import { figureStrings } from './figureStrings';
import { useReportSections, type ReportRow, type ReportSection } from './useReportSections';

function SectionTable({ title, note, heads, kind, rows }: ReportSection): ReactNode {
  const t = useStrings(figureStrings);
  const write = useFormat()[kind];
  const columns = heads.map((head, place): Column<ReportRow> => ({
    title: head,
    kind: place > 0 ? kind : undefined,
    cell({ label, figures, strong }) {
      const text = [label, ...figures.map((figure) => (figure === null ? t('unknown') : write(figure)))][
        place
      ];
      return strong ? <strong>{text}</strong> : text;
    },
  }));
  return (
    <Stack gap={12}>
      <Heading title={title} subtitle={note || undefined} />
      <Table dense cards={heads.length > 2} label={title} columns={columns} items={rows} />
    </Stack>
  );
}

function Report({ report }: { report: PeriodReport }): ReactNode {
  const t = useStrings(figureStrings);
  const { money, numericDay } = useFormat();
  const sections = useReportSections(report);
  const { from, to, final, operator, accounts, bank } = report;
  const days = `${numericDay(from)} – ${numericDay(to)}`;
  const standing = t(final ? 'final' : 'open');
  const fees = operator.originationFees + operator.marketFees;
  // Tax that the operator advances comes back to it, so it is no cost.
  const costs = operator.bankCharges + operator.covered + operator.recovered;

  function exportCsv(): void {
    const tables = Object.values(sections).flatMap(({ title, note, heads, kind, rows }) => [
      [],
      [title, note],
      heads,
      ...rows.map(({ label, figures }) => [
        label,
        ...figures.map((figure) =>
          figure !== null && kind === 'money' ? csvRubles(figure) : (figure ?? t('unknown')),
        ),
      ]),
    ]);
    download(`report-${from}-${to}.csv`, toCsv([[t('period'), days, standing], ...tables]), CSV_TYPE);
  }

  return (
    <>
      <Hero label={t('feeIncome')} value={money(fees)} caption={days} testID="fee-income">
        <Grid minWidth={180}>
          <FigureTile label={t('costs')} value={money(costs)} />
          <FigureTile label={t('result')} value={money(fees + costs)} />
          <FigureTile label={t('inBank')} value={money(0 - accounts.bank.closing)} />
        </Grid>
      </Hero>
      {!!bank?.unexplained && (
        <Banner
          tone="error"
          title={t('differs', { amount: Math.abs(bank.unexplained) })}
          message={t('differsHint')}
        />
      )}
      <Row wrap gap={12} justify="space-between">
        <Text color="faint">{standing}</Text>
        <Button variant="outline" icon="download-outline" title={t('export')} onPress={exportCsv} />
      </Row>
      <SectionTable {...sections.accounts} />
      <Grid minWidth={500} gap={20}>
        {(['operator', 'bank', 'principal', 'count'] as const).map((name) => (
          <SectionTable key={name} {...sections[name]} />
        ))}
      </Grid>
      <SectionTable {...sections.clients} />
    </>
  );
}

export function PeriodFigures({ period }: { period: Period }): ReactNode {
  return (
    <QueryContent query={useCommandQuery('periodReport', period)}>
      {(report) => <Report report={report} />}
    </QueryContent>
  );
}
