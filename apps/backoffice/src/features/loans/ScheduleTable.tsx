import {
  isSamePlan,
  rowsOf,
  stateOn,
  type Installment,
  type LoanRecords,
  type ScheduleRow,
  type StoredSchedule,
} from '@lepta/domain';
import { Badge, Banner, ChoiceChips, Heading, Stack, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Table, TableBar, type Column } from '../../components';
import { useToday, useUrlText } from '../../hooks';
import { recordStrings } from './recordStrings';
import { loanFieldStrings } from './strings';
import { useScheduleColumns } from './useScheduleColumns';

const TONES = { scheduled: 'neutral', paid: 'success', late: 'warning', written_off: 'error' } as const;

/** The schedule as it stands, or any of its versions as it was drawn up. */
export function ScheduleTable({ records, label }: { records: LoanRecords; label: string }): ReactNode {
  const t = useStrings(recordStrings);
  const field = useStrings(loanFieldStrings);
  const { numericDay } = useFormat();
  const state = stateOn(records, useToday());
  const [asked, choose] = useUrlText('version');
  const versions = [...records.schedules].sort((a, b) => a.version - b.version);
  const chosen = versions.find(({ version }) => String(version) === asked);

  const { dueDate, payBy, ...sums } = useScheduleColumns(records.calendar);
  const number: Column<{ number: number }> = { title: t('number'), value: (row) => row.number };
  const statusOf = ({ kind, status }: ScheduleRow): string =>
    t(`row.${kind === 'installment' ? status : kind}`);
  const standing: Column<ScheduleRow>[] = [
    { ...payBy, value: (row) => (row.kind === 'installment' ? numericDay(row.payBy) : null) },
    {
      title: field('status'),
      value: statusOf,
      cell: (row) => <Badge label={statusOf(row)} tone={TONES[row.status]} />,
    },
    { title: t('paidAt'), value: ({ paidAt }) => paidAt && numericDay(paidAt) },
  ];

  function fateOf({ plan }: StoredSchedule): string {
    if (isSamePlan(plan, state.schedule.plan)) return t('version.inForce');
    const wasInForce = state.earlierSchedules.some((earlier) => isSamePlan(plan, earlier.plan));
    return t(wasInForce ? 'version.replaced' : 'version.undone');
  }

  const options = versions.map(({ version, plan }) => ({
    value: String(version),
    label: `${version}. ${t(`cause.${plan.cause}`)} · ${numericDay(plan.from)}`,
  }));

  const table = <Item extends Installment & { number: number }>(
    items: Item[],
    middle: Column<Item>[],
  ): ReactNode => {
    const columns = [number, dueDate, ...middle, ...Object.values(sums)];
    return (
      <Stack>
        <TableBar csvName="schedule" columns={columns} rows={() => items}>
          {versions.length > 1 ? (
            <ChoiceChips
              label={t('version.label')}
              options={[{ value: '', label: t('version.current') }, ...options]}
              value={chosen ? asked : ''}
              onChange={choose}
            />
          ) : (
            <Heading title={label} />
          )}
        </TableBar>
        {chosen && <Banner message={fateOf(chosen)} />}
        <Table label={label} columns={columns} items={items} />
      </Stack>
    );
  };

  if (!chosen) return table(rowsOf(state, records.calendar), standing);
  const drawnUp = chosen.installments.map((each, index) => ({ ...each, number: index + 1 }));
  return table(drawnUp, [payBy]);
}
