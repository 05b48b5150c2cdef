import { daysBetween, laterDay, type Day } from '../calendar';
import { divideHalfUp, sum, type Kopecks, type Percent } from '../money';
import { payByDay, type WorkingCalendar } from '../workingDays';
import type { PrepaymentEvent } from './events';
import { interestBetween } from './interest';
import { totalOf, type Installment } from './schedule';
import {
  OVERDUE_AFTER_DAYS,
  type Applied,
  type DebtParts,
  type Default,
  type LoanState,
  type ServicingTerms,
} from './state';
import { isSamePlan, planAtIssue, scheduleFor, type Schedule, type SchedulePlan } from './versions';

/** A daily rate is taken to this many parts of a percent. */
const RATE_PARTS = 1e10;

/** The late charge on sums multiplied by their days, rounded once. */
export const chargeOn = (kopeckDays: bigint, dailyRate: Percent): Kopecks =>
  divideHalfUp(kopeckDays * BigInt(Math.round(dailyRate * RATE_PARTS)), BigInt(100 * RATE_PARTS));

/** `base` of an installment was late from the day after `from` through `to`. */
export interface ChargedSpan {
  dueDate: Day;
  from: Day;
  to: Day;
  base: Kopecks;
}

/** A loan part-way through its replay: the figures, and the few ways in which they change. */
export class RunningDebt {
  principal: Kopecks;
  waiting: Kopecks = 0;
  excess: Kopecks = 0;
  waived: Kopecks = 0;
  schedule: Schedule;
  unpaid: Installment[];
  requests: PrepaymentEvent[] = [];
  defaulted: Default | null = null;
  collectionEndedAt: Day | null = null;
  restructuredAt: Day | null = null;
  repaidAt: Day | null = null;
  readonly applied: Applied[] = [];
  readonly charged: ChargedSpan[] = [];
  readonly earlierSchedules: Schedule[] = [];
  readonly terms: ServicingTerms;
  readonly calendar: WorkingCalendar;
  private readonly stored: readonly Schedule[];
  private lateKopeckDays = 0n;

  constructor(terms: ServicingTerms, calendar: WorkingCalendar, stored: readonly Schedule[]) {
    this.terms = terms;
    this.calendar = calendar;
    this.stored = stored;
    this.principal = terms.amount;
    this.schedule = this.scheduleFor(planAtIssue(terms));
    this.unpaid = [...this.schedule.installments];
  }

  dueOn(date: Day): Installment[] {
    return this.unpaid.filter(({ dueDate }) => dueDate <= date);
  }

  payBy(): Day | null {
    return this.unpaid[0] ? payByDay(this.unpaid[0].dueDate, this.calendar) : null;
  }

  /** Days past the oldest unpaid pay-by day. Negative before it. */
  daysLate(date: Day): number {
    return daysBetween(this.payBy() ?? date, date);
  }

  statusOn(date: Day): LoanState['status'] {
    if (this.repaidAt) return 'repaid';
    if (this.defaulted) return 'default';
    return this.daysLate(date) >= OVERDUE_AFTER_DAYS ? 'overdue' : 'active';
  }

  /** The interest in the closing price. */
  interestOn(date: Day): Kopecks {
    const { defaulted, principal, terms, schedule } = this;
    if (this.repaidAt) return 0;
    if (defaulted)
      return defaulted.interest + interestBetween(principal, terms.rate, defaulted.interestFrom, date);

    const due = this.dueOn(date);
    const notDue = principal - sum(due.map((each) => each.principal));
    const lastDue = schedule.installments.filter(({ dueDate }) => dueDate <= date).at(-1);
    // Carried interest is part of the first installment, so it is counted apart only until that falls due.
    const carried = lastDue ? 0 : schedule.plan.carried;
    const since = laterDay(schedule.plan.from, lastDue?.dueDate ?? schedule.plan.from);
    return sum(due.map((each) => each.interest)) + carried + interestBetween(notDue, terms.rate, since, date);
  }

  lateCharge(): Kopecks {
    const charged = chargeOn(this.lateKopeckDays, this.terms.lateChargeRate ?? 0);
    return charged - this.waived - sum(this.applied.map(({ charge }) => charge));
  }

  /** Charges for the days after `from` through `to`, during which no money has moved. */
  runCharge(from: Day, to: Day): void {
    if (this.defaulted) return;
    let { waiting } = this;
    for (const installment of this.dueOn(to)) {
      const covered = Math.min(waiting, totalOf(installment));
      waiting -= covered;
      const { dueDate } = installment;
      const since = laterDay(from, payByDay(dueDate, this.calendar));
      const base = totalOf(installment) - covered;
      if (since >= to || base === 0) continue;
      this.lateKopeckDays += BigInt(base) * BigInt(daysBetween(since, to));
      this.charged.push({ dueDate, from: since, to, base });
    }
  }

  waive(amount: Kopecks): void {
    this.waived += Math.min(amount, this.lateCharge());
  }

  /** Spends money that is waiting. */
  apply(kind: Applied['kind'], date: Day, parts: Partial<DebtParts & Installment>): void {
    const applied = { kind, date, dueDate: date, principal: 0, interest: 0, charge: 0, ...parts };
    if (totalOf(applied) === 0 && kind !== 'installment') return;
    this.applied.push(applied);
    this.principal -= applied.principal;
    this.waiting -= totalOf(applied);
  }

  reschedule(plan: Omit<SchedulePlan, 'principal'>): void {
    this.earlierSchedules.push(this.schedule);
    this.schedule = this.scheduleFor({ ...plan, principal: this.principal });
    this.unpaid = [...this.schedule.installments];
  }

  /** A schedule that is on record is never built again, so no change to a formula reprices a live loan. */
  private scheduleFor(plan: SchedulePlan): Schedule {
    return this.stored.find((each) => isSamePlan(plan, each.plan)) ?? scheduleFor(this.terms, plan);
  }
}
