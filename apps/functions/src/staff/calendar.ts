import {
  checkCalendarYear,
  payByDay,
  refuse,
  withYear,
  type Day,
  type Loan,
  type WorkingCalendar,
} from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import { walkJob } from '../core/jobs/walkJob';
import { readCalendar, readLoanRecords } from '../portfolio/schedules';
import { draftRevision } from '../servicing/revise';

export const saveCalendarYear: Handler<'saveCalendarYear'> = async (work, entered) => {
  const calendar = await readCalendar(work);
  const refusal = checkCalendarYear(calendar, entered, work.today);
  if (refusal) refuse(refusal);
  work.set('calendar', { id: 'workingDays', ...withYear(calendar, entered) });
  enqueue(work, 'calendar', { kind: 'move-pay-by-days' });
  return null;
};

function needsRevision({ servicing, nextDueDate }: Loan, calendar: WorkingCalendar, today: Day): boolean {
  if (!servicing || !nextDueDate) return false;
  // A sweep may be revising such a loan by the earlier calendar. Writing it here makes that sweep decide again.
  const awaitsSweep = servicing.reviseOn !== null && servicing.reviseOn <= today;
  return awaitsSweep || servicing.payBy !== payByDay(nextDueDate, calendar);
}

export const movePayByDays: JobHandler<unknown> = (context, job) =>
  walkJob(context, job, {
    collection: 'loans',
    where: (all) => all.where('status', 'in', ['active', 'overdue', 'default']),
    describe: ({ companyName }, loanId) => ({ loanId, name: companyName }),
    async apply(work, loans) {
      const calendar = await readCalendar(work);
      for (const loan of loans)
        if (needsRevision(loan, calendar, work.today))
          await draftRevision(work, await readLoanRecords(work, loan.id), {});
    },
  });
