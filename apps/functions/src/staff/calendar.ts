import {
  CALENDAR_QUEUE,
  checkCalendarYear,
  payByDay,
  refuse,
  withYear,
  type Loan,
  type WorkingCalendar,
} from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import { walkJob } from '../core/jobs/walkJob';
import type { Work } from '../core/store/work';
import { readCalendar, readLoanRecords } from '../portfolio/schedules';
import { draftRevision } from '../servicing/revise';

export const saveCalendarYear: Handler<'saveCalendarYear'> = async (work, entered) => {
  const calendar = await readCalendar(work);
  const refusal = checkCalendarYear(calendar, entered, work.today);
  if (refusal) refuse(refusal);
  work.set('calendar', { id: 'workingDays', ...withYear(calendar, entered) });
  enqueue(work, CALENDAR_QUEUE, { kind: 'move-pay-by-days' });
  return null;
};

function needsRevision(work: Work, loan: Loan, calendar: WorkingCalendar): boolean {
  const { id, businessId, servicing, nextDueDate } = loan;
  if (!servicing || !nextDueDate) return false;
  // A sweep may be revising such a loan by the earlier calendar. Writing it here makes that sweep decide again.
  const awaitsSweep = servicing.reviseOn !== null && servicing.reviseOn <= work.today;
  const recorded = work.peek('businesses', businessId)?.loans[id]?.unpaid ?? [];
  const stored = [{ dueDate: nextDueDate, payBy: servicing.payBy }, ...recorded];
  return awaitsSweep || stored.some(({ dueDate, payBy }) => payBy !== payByDay(dueDate, calendar));
}

export const movePayByDays: JobHandler<unknown> = (context, job) =>
  walkJob(context, job, {
    collection: 'loans',
    where: (all) => all.where('status', 'in', ['active', 'overdue', 'default']),
    describe: ({ companyName }, loanId) => ({ loanId, name: companyName }),
    async apply(work, loans) {
      const calendar = await readCalendar(work);
      await work.load(loans.map(({ businessId }) => ['businesses', businessId]));
      for (const loan of loans)
        if (needsRevision(work, loan, calendar))
          await draftRevision(work, await readLoanRecords(work, loan.id), {});
    },
  });
