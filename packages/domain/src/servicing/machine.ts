import { addDays, type Day } from '../calendar';
import type { IssuedLoan } from '../loans/model';
import { sum, type Kopecks } from '../money';
import { daysOverdue, DEFAULT_AFTER_DAYS, isOnSchedule, OVERDUE_AFTER_DAYS, debtOn } from './debt';
import type { LoanStep, Servicing } from './model';
import { buildSchedule, totalOf, type Installment } from './schedule';
import { smallestPrincipalStep } from './slices';

interface PaidInstallment extends Installment {
  number: number;
  paidAt: Day;
}

/** What an event did to a loan. */
export interface LoanChange {
  /** The loan afterwards. */
  loan: IssuedLoan;
  /** The installments that it paid. A payoff pays all that are left, and charges its interest on the first. */
  installments: PaidInstallment[];
  /** What goes to holders. */
  principal: Kopecks;
  interest: Kopecks;
  /** What goes back to the borrower. */
  excess: Kopecks;
  /** Null when nothing changes for holders. */
  step: LoanStep | null;
}

const later = (one: Day, other: Day | null): Day => (other && other > one ? other : one);

/** Works on its own copy of a loan, and reports the difference. */
export class LoanMachine {
  private readonly before: IssuedLoan;
  private readonly loan: IssuedLoan & Pick<LoanStep, 'status'>;
  private readonly state: Servicing;
  private readonly schedule: Installment[];
  private readonly installments: PaidInstallment[] = [];
  private readonly interest: Kopecks[] = [];

  constructor(before: IssuedLoan) {
    this.before = before;
    this.state = { ...before.servicing };
    this.loan = { ...before, status: before.status as LoanStep['status'], servicing: this.state };
    this.schedule = buildSchedule(before);
  }

  /** Spends the money waiting as of a day, and sets the status that the loan then has. */
  advance(date: Day): this {
    while (isOnSchedule(this.loan)) {
      const due = this.payableInstallment(date);
      if (this.coversDebt(date)) this.payOff(date);
      else if (due) this.payInstallment(due);
      else break;
    }
    if (isOnSchedule(this.loan)) this.age(date);
    if (this.loan.status === 'default') {
      if (this.coversDebt(date)) this.payOff(date);
      else this.recover(date);
    }
    return this;
  }

  receive(amount: Kopecks, date: Day): this {
    this.reviewDefault(date);
    // Money that came later than a back-dated payment cannot have helped it on that day.
    const latest = this.state.waiting > 0 ? later(date, this.state.lastPaymentAt) : date;
    if (latest === date) this.advance(date);
    const asOf = amount < totalOf(debtOn(this.loan, date)) ? latest : date;
    this.state.waiting += amount;
    this.state.lastPaymentAt = asOf;
    return this.advance(asOf);
  }

  default(date: Day, declaredBy: 'staff' | 'calendar'): this {
    this.loan.status = 'default';
    Object.assign(this.state, {
      defaultedAt: date,
      defaultPosted: declaredBy === 'staff',
      lateInstallments: 0,
    });
    this.recover(date);
    return this;
  }

  endCollection(date: Day): this {
    this.state.collectionEndedAt = date;
    return this.advance(date);
  }

  change(): LoanChange {
    const { before, loan, state, installments, interest } = this;
    const { status, amount, principalOutstanding } = loan;
    const principal = before.principalOutstanding - principalOutstanding;
    const excess = status === 'repaid' ? state.waiting : 0;
    const moved = principal + sum(interest) > 0 || status !== before.status;
    const servicing = { ...state, waiting: state.waiting - excess, steps: state.steps + (moved ? 1 : 0) };
    const step: LoanStep = {
      number: servicing.steps,
      status,
      paidInstallments: state.paidInstallments,
      defaultedAt: state.defaultedAt,
      principalPaid: amount - principalOutstanding,
      interest,
    };
    return {
      loan: { ...loan, servicing },
      installments,
      principal,
      interest: sum(interest),
      excess,
      step: moved ? step : null,
    };
  }

  /** A default that the calendar declared is decided again when a payment made before it comes to light. */
  private reviewDefault(paidAt: Day): void {
    const { defaultedAt, defaultPosted, collectionEndedAt, recovered } = this.state;
    if (!defaultedAt || paidAt >= defaultedAt || defaultPosted || collectionEndedAt || recovered > 0) return;
    this.loan.status = 'overdue';
    this.state.defaultedAt = null;
  }

  private age(date: Day): void {
    const days = daysOverdue(this.loan, date);
    this.loan.status = days >= OVERDUE_AFTER_DAYS ? 'overdue' : 'active';
    this.state.lateInstallments = this.unpaid().filter(({ dueDate }) => dueDate < date).length;
    if (days >= DEFAULT_AFTER_DAYS) this.default(addDays(date, DEFAULT_AFTER_DAYS - days), 'calendar');
  }

  private payableInstallment(date: Day): Installment | null {
    const [next] = this.unpaid();
    return next && next.dueDate <= date && totalOf(next) <= this.state.waiting ? next : null;
  }

  private coversDebt(date: Day): boolean {
    return debtOn(this.loan, date).total === 0;
  }

  private payInstallment(due: Installment): void {
    const [, following] = this.unpaid();
    const paidAt = later(due.dueDate, this.state.lastPaymentAt);
    this.payHolders(due.principal, due.interest);
    this.markPaid(due, paidAt);
    this.state.interestFrom = due.dueDate;
    if (following) this.loan.nextDueDate = following.dueDate;
    else this.close(paidAt);
  }

  private payOff(date: Day): void {
    const { principal, interest } = debtOn(this.loan, date);
    this.payHolders(principal, interest);
    if (isOnSchedule(this.loan)) {
      this.unpaid().forEach((each, index) =>
        this.markPaid({ ...each, interest: index ? 0 : interest }, date),
      );
    }
    this.close(date);
  }

  /** Principal first. A step too small to share exactly waits for more, until collection has ended. */
  private recover(date: Day): void {
    const owed = debtOn(this.loan, date);
    const tooSmall = owed.waiting < Math.min(owed.principal, smallestPrincipalStep(this.loan.amount));
    if (owed.waiting === 0 || (tooSmall && !this.state.collectionEndedAt)) return;
    const principal = tooSmall ? 0 : Math.min(owed.waiting, owed.principal);
    const interest = owed.waiting - principal;
    this.payHolders(principal, interest);
    this.state.interestOwed = Math.max(0, owed.interest - interest);
    this.state.interestFrom = later(date, this.state.interestFrom);
  }

  private payHolders(principal: Kopecks, interest: Kopecks): void {
    this.loan.principalOutstanding -= principal;
    this.state.waiting -= principal + interest;
    this.state.interestPaid += interest;
    if (this.loan.status === 'default') this.state.recovered += principal + interest;
    if (interest > 0) this.interest.push(interest);
  }

  private markPaid(installment: Installment, paidAt: Day): void {
    this.installments.push({ ...installment, number: ++this.state.paidInstallments, paidAt });
  }

  private close(date: Day): void {
    Object.assign(this.loan, { status: 'repaid', nextDueDate: null });
    Object.assign(this.state, { repaidAt: date, lateInstallments: 0, interestOwed: 0 });
  }

  private unpaid(): Installment[] {
    return this.schedule.slice(this.state.paidInstallments);
  }
}
