import { BUILT_IN_CALENDAR, isWorkingDay, sum, type LoanEvent, type WorkingCalendar } from '@lepta/domain';
import {
  daysAfter,
  dueDate,
  halfUp,
  interestBetween,
  interestOn,
  leastShared,
  partsOf,
  regularPayment,
  scheduleOf,
  type Row,
  type Terms,
} from './schedule';

const whole = (row: Row) => row.principal + row.interest;

/** A loan kept as a clerk would keep it, one day after another. It shares no logic with `replayLoan`. */
class Loan {
  stage: 'live' | 'default' | 'repaid' = 'live';
  unpaid: Row[];
  /** Once the loan is repaid, this is the excess. */
  waiting = 0;
  readonly paid = { principal: 0, interest: 0, charge: 0 };

  private day: string;
  private regular: number;
  private interestOnlyThrough: string;
  private requests = [];
  /** Interest that is in no installment due: a fixed sum, and what has been lent since, as `interestOn` takes it. */
  private running: { carried: number; lent: bigint };
  private lateKopeckDays = 0n;
  private waived = 0;

  constructor(
    private readonly terms: Terms,
    private readonly calendar: WorkingCalendar,
  ) {
    this.day = terms.issuedAt;
    this.reschedule(terms.termMonths, 0, 0);
  }

  get principal() {
    return this.terms.amount - this.paid.principal;
  }

  /** The interest in today's closing price. */
  get interest() {
    const { carried, lent } = this.running;
    return sum(this.due.map((row) => row.interest)) + carried + interestOn(this.terms, lent);
  }

  get charge() {
    const rate = BigInt(Math.round(this.terms.lateChargeRate * 1e10));
    return halfUp(this.lateKopeckDays * rate, 10n ** 12n) - this.paid.charge - this.waived;
  }

  get status() {
    if (this.stage !== 'live') return this.stage;
    return this.isLateBy(2) ? 'overdue' : 'active';
  }

  /** The rules leave the order within a day open. This is the product's. */
  live(day: string, events: LoanEvent[]) {
    const of = (kind: string) => events.filter((event) => event.kind === kind);
    this.day = day;
    if (day > this.terms.issuedAt) this.accrue();
    for (const { amount } of of('waiver')) this.waived += Math.min(amount, this.charge);
    this.requests = [...this.requests, ...of('prepayment')].filter(
      ({ date, withdrawnOn }) => day <= daysAfter(date, 14) && day !== withdrawnOn,
    );

    if (this.isLateBy(90)) this.leaveSchedule('default', this.interest);
    const payments = of('payment').map(({ amount }) => amount);
    this.waiting += sum(payments);
    this.spend(payments);

    for (const agreed of of('restructuring')) this.restructure(agreed);
    if (of('default').length > 0 && this.isLateBy(2)) {
      this.leaveSchedule('default', this.interest);
      this.spend();
    }
  }

  private get due() {
    return this.unpaid.filter((row) => row.dueDate <= this.day);
  }

  private payBy(row: Row) {
    let day = row.dueDate;
    while (!isWorkingDay(day, this.calendar)) day = daysAfter(day, 1);
    return day;
  }

  private isLateBy(days: number) {
    const [oldest] = this.due;
    return oldest !== undefined && this.day >= daysAfter(this.payBy(oldest), days);
  }

  private accrue() {
    const { day, due } = this;
    this.running.lent += BigInt(this.principal - sum(due.map((row) => row.principal))) * partsOf(day);
    if (due.at(-1)?.dueDate === day) this.running = { carried: 0, lent: 0n };
    const late = due.filter((row) => this.payBy(row) < day);
    this.lateKopeckDays += BigInt(Math.max(0, sum(late.map(whole)) - this.waiting));
  }

  /** Pays as much of a sum as money waiting covers, and returns the rest. */
  private pay(part: keyof Loan['paid'], owed: number) {
    const amount = Math.min(owed, this.waiting);
    this.waiting -= amount;
    this.paid[part] += amount;
    return owed - amount;
  }

  private leaveSchedule(stage: Loan['stage'], interestOwed: number) {
    this.stage = stage;
    this.unpaid = [];
    this.running = { carried: interestOwed, lent: 0n };
  }

  private spend(payments: number[] = []) {
    const { principal, interest, waiting } = this;
    const closes = waiting >= principal + interest;
    if (this.stage === 'live' && !closes) return this.followSchedule(payments);
    if (waiting === 0) return;
    this.pay('principal', principal);
    this.leaveSchedule(closes ? 'repaid' : 'default', this.pay('interest', interest));
    this.pay('charge', this.charge);
  }

  private followSchedule(payments: number[]) {
    const wasDue = this.due.length > 0;
    while (this.due.length > 0 && this.waiting >= whole(this.unpaid[0])) {
      const row = this.unpaid.shift();
      this.pay('interest', row.interest);
      this.pay('principal', row.principal);
    }

    const nothingIsDue = this.due.length === 0;
    if (nothingIsDue) {
      const next = whole(this.unpaid[0]);
      const spare = this.waiting >= next ? this.waiting - next : this.waiting;
      if (wasDue) this.pay('charge', Math.min(this.charge, spare));
      else if ([...payments, this.waiting].includes(this.charge)) this.pay('charge', this.charge);
      this.serveRequests();
      if (this.waiting === this.charge) this.pay('charge', this.charge);
    }
    const isNearPayoff = this.waiting * 10 >= (this.principal + this.interest) * 9;
    if (isNearPayoff && (nothingIsDue || this.unpaid.length === 1)) this.prepay(this.waiting, 'term');
  }

  private serveRequests() {
    if (this.waiting === whole(this.unpaid[0])) return;
    const request = this.requests.find(
      ({ amount }) => amount <= this.waiting && (amount - this.interest) * 100 >= this.terms.amount,
    );
    if (!request) return;
    this.requests = this.requests.filter((other) => other !== request);
    this.prepay(request.amount, request.reduce);
    this.serveRequests();
  }

  private prepay(amount: number, reduce: 'payment' | 'term') {
    const { terms, unpaid, interest } = this;
    const [stillDue] = this.due;
    const carried = Math.max(0, interest - amount);
    this.pay('interest', interest - carried);
    this.pay('principal', Math.max(0, amount - interest));
    if (stillDue) {
      this.unpaid = [{ dueDate: stillDue.dueDate, principal: this.principal, interest: carried }];
      return;
    }

    const interestOnly = unpaid.filter((row) => row.dueDate <= this.interestOnlyThrough).length;
    const isTooHigh = (months: number) =>
      regularPayment(terms, this.principal, months - interestOnly) > this.regular;
    let months = reduce === 'term' && terms.scheduleType !== 'bullet' ? interestOnly + 1 : unpaid.length;
    while (months < unpaid.length && isTooHigh(months)) months++;
    this.reschedule(months, interestOnly, carried);
  }

  /** It also ends a default that a correction has put before it. */
  private restructure({ months, holidayMonths }) {
    if (this.principal === 0) return;
    this.stage = 'live';
    this.reschedule(months, holidayMonths, this.interest);
    this.spend();
  }

  private reschedule(months: number, interestOnly: number, carried: number) {
    const { terms, day, principal } = this;
    let passed = 0;
    while (dueDate(terms, passed + 1) <= day) passed++;
    const rows = scheduleOf(terms, { principal, passed, months, interestOnly });
    const isTooSmall = rows.some((row) => row.principal > 0 && row.principal < leastShared(terms.amount));
    if (isTooSmall && terms.scheduleType !== 'bullet' && months > interestOnly + 1)
      return this.reschedule(months - 1, interestOnly, carried);

    rows[0].interest = carried + interestBetween(terms, principal, day, rows[0].dueDate);
    this.unpaid = rows;
    this.running = { carried, lent: 0n };
    this.regular = regularPayment(terms, principal, months - interestOnly);
    this.interestOnlyThrough = dueDate(terms, passed + interestOnly);
  }
}

/** Where a loan stands at the end of `today`. */
export function dayByDay(terms: Terms, events: LoanEvent[], today: string, calendar = BUILT_IN_CALENDAR) {
  const loan = new Loan(terms, calendar);
  for (let day = terms.issuedAt; day <= today; day = daysAfter(day, 1)) {
    const isOfDay = ({ date }: LoanEvent) => (day === terms.issuedAt ? date <= day : date === day);
    loan.live(day, events.filter(isOfDay));
  }
  const { status, principal, interest, charge, waiting, paid, unpaid } = loan;
  return { status, principal, interest, charge, waiting, paid, unpaid };
}
