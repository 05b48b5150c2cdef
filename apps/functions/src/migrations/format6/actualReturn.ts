import {
  addDays,
  earlierDay,
  laterDay,
  monthEndsOf,
  OVERDUE_AFTER_DAYS,
  payByDay,
  salesOf,
  stateOn,
  sum,
  valuationOn,
  type Day,
  type LoanRecords,
  type LoanState,
  type MonthEnds,
  type Position,
  type ScheduledPosition,
  type Totals,
  type WorkingCalendar,
} from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';
import { differences } from '../../core/ledger/differences';
import { listMatching } from '../../core/ledger/matching';
import type { Work } from '../../core/store/work';
import { readLoanRecords, scheduleKey } from '../../portfolio/schedules';
import { ledgerTotalsFor, summaryOf, UnreadablePosition } from '../../portfolio/summary';

const overdueFrom = (dueDate: Day, calendar: WorkingCalendar): Day =>
  addDays(payByDay(dueDate, calendar), OVERDUE_AFTER_DAYS);

/** A position as it stood on a day on which it was held. It knew of a payment only once that was credited. */
function asOn(date: Day, position: Position, state: LoanState, calendar: WorkingCalendar): ScheduledPosition {
  const { received, purchasedAt, defaultedAt, partSales = [] } = position;
  const creditedBy = received.findLast((receipt) => receipt.date <= date)?.date ?? purchasedAt;
  const schedule =
    [...state.earlierSchedules, state.schedule].findLast(
      ({ plan }) => plan.from <= (plan.cause === 'restructuring' ? date : creditedBy),
    ) ?? state.schedule;
  const paid = state.applied.filter((each) => each.kind === 'installment' && each.date <= creditedBy);
  const unpaid = schedule.installments.filter(
    ({ dueDate }) => !paid.some((each) => each.dueDate === dueDate),
  );
  const nextDueDate = unpaid[0]?.dueDate ?? null;
  const status = defaultedAt && defaultedAt <= date ? 'default' : 'active';
  const isOverdue = status === 'active' && nextDueDate && overdueFrom(nextDueDate, calendar) <= date;
  const returned = [...received, ...salesOf(position)].filter((each) => each.date <= date);
  return {
    schedule,
    position: {
      ...position,
      status,
      group: isOverdue ? 'overdue' : status,
      hi: partSales.find((sale) => sale.date > date)?.hi ?? position.hi,
      principalOutstanding: position.principalBought - sum(returned.map(({ principal }) => principal)),
      paidInstallments: schedule.installments.length - unpaid.length,
      nextDueDate,
      ahead: { principal: 0, interest: 0 },
    },
  };
}

function pastMonthEnds(position: Position, records: LoanRecords, today: Day): MonthEnds {
  const { calendar, schedules } = records;
  const { purchasedAt, group, nextDueDate, defaultedAt } = position;
  const changedOn = [
    ...[...position.received, ...salesOf(position)].map(({ date }) => date),
    schedules[position.scheduleVersion - 1]?.plan.from ?? purchasedAt,
    group === 'overdue' && nextDueDate ? overdueFrom(nextDueDate, calendar) : purchasedAt,
    defaultedAt ?? purchasedAt,
  ].reduce(laterDay);
  const state = stateOn(records, today);
  return monthEndsOf(position, earlierDay(changedOn, today), (date) => {
    const then = asOn(date, position, state, calendar);
    return valuationOn(then.position, then.schedule, date, calendar);
  });
}

/** A damaged position stops no upgrade. The audit reports it. */
const summaryIfReadable = (work: Work, positions: Position[]): Promise<Totals | null> =>
  summaryOf(work, positions).catch((error) => {
    if (error instanceof UnreadablePosition) return null;
    throw error;
  });

const recordMonthEnds = overEach('positions', async (work, position) => {
  if (position.accruedByMonth || !(await summaryIfReadable(work, [position]))) return;
  const records = await readLoanRecords(work, position.loanId);
  work.update('positions', position.id, pastMonthEnds(position, records, work.today));
});

const sumValues = overEach('wallets', async (work, { id }) => {
  const [summary, positions, fromLedger] = await Promise.all([
    work.get('summaries', id),
    listMatching(work, 'positions', { investorId: id }),
    ledgerTotalsFor(id, (match) => listMatching(work, 'transactions', match)),
  ]);
  await work.load(positions.map(scheduleKey));
  const valued = (await summaryIfReadable(work, positions))?.valued;
  const upgraded = { id, ...summary, ...fromLedger, ...(valued && { valued }) };
  if (differences('', { id, ...summary }, upgraded).length > 0) work.set('summaries', upgraded);
});

/** Positions gain their past month ends, and summaries the value by month and the money put in. */
export const actualReturnPasses: Pass[] = [recordMonthEnds, sumValues];
