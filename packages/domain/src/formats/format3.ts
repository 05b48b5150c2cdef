import { addMonths, type Day } from '../calendar';
import type { IssuedLoan } from '../loans/model';
import { sum, type Kopecks } from '../money';
import type { LoanEvent, OpeningEvent } from '../servicing/events';
import type { Standing } from '../servicing/holders';
import { scheduleId, type StoredInstallment } from '../servicing/model';
import type { LoanRecords } from '../servicing/records';
import type { Installment, LoanTerms } from '../servicing/schedule';
import type { Applied } from '../servicing/state';
import { planAtIssue, scheduleFor } from '../servicing/versions';
import { BUILT_IN_CALENDAR, payByDay } from '../workingDays';

/** An issued loan as it was stored before format 3, when it kept no events. */
export interface LoanBeforeEvents extends Omit<IssuedLoan, 'servicing' | 'lateChargeRate'> {
  servicing: {
    paidInstallments: number;
    waiting: Kopecks;
    lastPaymentAt: Day | null;
    interestPaid: Kopecks;
    interestFrom: Day;
    interestOwed: Kopecks;
    defaultedAt: Day | null;
    defaultPosted: boolean;
    collectionEndedAt: Day | null;
    recovered: Kopecks;
    repaidAt: Day | null;
    steps: number;
  };
}

/** Before format 3 a loan had one schedule, and its holders were never ahead of its borrower. */
export const standingAfter = (paidInstallments: number, { issuedAt, termMonths }: LoanTerms): Standing => ({
  scheduleVersion: 1,
  paidInstallments,
  monthsLeft: termMonths - paidInstallments,
  nextDueDate: paidInstallments < termMonths ? addMonths(issuedAt, paidInstallments + 1) : null,
  ahead: { principal: 0, interest: 0 },
  restructured: false,
});

/** The installments that were paid as scheduled, then one sum for a payoff or for all recoveries. */
function appliedBefore(
  loan: LoanBeforeEvents,
  schedule: Installment[],
  rows: readonly StoredInstallment[],
): Applied[] {
  const { paidInstallments, interestFrom, interestPaid, defaultedAt, repaidAt } = loan.servicing;
  // A payoff marked the later installments paid too, but left `interestFrom` at the last one that really was.
  const installments = schedule.slice(0, paidInstallments).filter(({ dueDate }) => dueDate <= interestFrom);
  const applied = installments.map((each, index): Applied => {
    const date = rows.find(({ number }) => number === index + 1)?.paidAt ?? each.dueDate;
    return { kind: 'installment', date, ...each, charge: 0 };
  });

  const principal = loan.amount - loan.principalOutstanding - sum(applied.map((each) => each.principal));
  const interest = interestPaid - sum(applied.map((each) => each.interest));
  if (principal + interest === 0) return applied;
  const date = repaidAt ?? interestFrom;
  return [
    ...applied,
    { kind: defaultedAt ? 'recovery' : 'payoff', date, dueDate: date, principal, interest, charge: 0 },
  ];
}

/** A loan's records from the day of the upgrade. `returned` is the excess that has gone back or is on its way. */
export function recordsAtUpgrade(
  old: LoanBeforeEvents,
  rows: readonly StoredInstallment[],
  returned: Kopecks,
  today: Day,
): LoanRecords {
  const { id, borrowerId, termMonths } = old;
  const { paidInstallments, waiting, interestPaid, interestOwed, interestFrom, recovered, steps } =
    old.servicing;
  const { defaultedAt, defaultPosted, collectionEndedAt, repaidAt } = old.servicing;
  const schedule = scheduleFor(old, planAtIssue(old));

  const opening: OpeningEvent = {
    kind: 'opening',
    date: today,
    applied: appliedBefore(old, schedule.installments, rows),
    unapplied: waiting + returned,
    lastPaidAt: old.servicing.lastPaymentAt,
    reversed: 0,
    defaulted: defaultedAt
      ? {
          date: defaultedAt,
          posted: defaultPosted,
          interest: interestOwed,
          interestFrom: repaidAt ?? interestFrom,
        }
      : null,
    collectionEndedAt,
  };
  const events: LoanEvent[] = [opening];
  if (defaultedAt && defaultPosted) events.push({ kind: 'default', date: defaultedAt });

  const standing = standingAfter(repaidAt ? termMonths : paidInstallments, old);
  const servicing = {
    standing,
    payBy: standing.nextDueDate && payByDay(standing.nextDueDate, BUILT_IN_CALENDAR),
    ...{ waiting, defaultedAt, defaultPosted, collectionEndedAt, recovered, repaidAt, steps },
    lateCharge: 0,
    events: events.length,
    schedules: 1,
    reviseOn: repaidAt ? null : today,
  };
  const given = {
    principalPaid: old.amount - old.principalOutstanding,
    remnants: [],
    interest: interestPaid,
    charge: 0,
  };
  return {
    loan: { ...old, lateChargeRate: 0, servicing },
    journal: {
      id,
      borrowerId,
      events,
      given,
      returned,
      covered: 0,
      rows: termMonths,
      revisedOn: repaidAt ? today : null,
    },
    schedules: [{ ...schedule, id: scheduleId(id, 1), loanId: id, borrowerId, version: 1 }],
    calendar: BUILT_IN_CALENDAR,
  };
}
