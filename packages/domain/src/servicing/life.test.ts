import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { listingRefusal } from '../market/offers';
import { partRange, tradePosition } from '../market/parts';
import { saleOf } from '../market/pricing';
import { rubles, sum } from '../money';
import { accumulate, changeOfTotals, contributionOf } from '../portfolio/contribution';
import { resultOf } from '../portfolio/figures';
import type { Position, Totals } from '../portfolio/model';
import {
  installmentsOf,
  isPaidAhead,
  principalSold,
  proceedsOf,
  receiptOf,
  salesOf,
} from '../portfolio/position';
import { duesOf } from './debt';
import { eventsOfKind } from './events';
import { following, issuedLoan, later, positionIn } from './fixtures';
import { principalShare } from './holders';
import { anyTerms } from './randomLives';
import { stateOn } from './records';
import { repaymentUses } from './repayments';
import { reviseLoan, type Revision } from './revision';
import { totalOf } from './schedule';

const stakes = fc.array(
  fc.oneof(
    fc.integer({ min: rubles(100), max: rubles(101) }),
    fc.integer({ min: rubles(100), max: rubles(3_000_000) }),
  ),
  { minLength: 1, maxLength: 10 },
);
const event = fc.record({
  kind: fc.constantFrom(
    'due',
    'due',
    'due',
    'part',
    'crumb',
    'wait',
    'sale',
    'split',
    'split',
    'split',
    'staff',
    'prepay',
    'near',
    'agree',
    'undo',
  ),
  days: fc.nat(45),
  lateBy: fc.nat(5),
  size: fc.integer({ min: 1, max: 1000 }),
});
type Event = typeof event extends fc.Arbitrary<infer Value> ? Value : never;

const leaves = (tree: object, path = ''): [string, number][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'number' ? [[path + key, value]] : leaves(value, `${path}${key}.`),
  );

/** A loan and its positions, with one summary that is only ever changed by differences. */
class Book {
  positions: Position[] = [];
  summary: Totals = {};
  /** The loan's account. */
  cash = 0;
  today: string;
  /** The kinds of position that were split. */
  splits: string[] = [];

  constructor(
    public loan: Revision,
    amounts: number[],
  ) {
    this.today = loan.state.today;
    amounts.forEach((amount, index) =>
      this.put(index, positionIn(loan, amount, sum(amounts.slice(0, index)))),
    );
  }

  scheduleOf(position: Position) {
    return this.loan.records.schedules[position.scheduleVersion - 1];
  }

  totalsOf(position?: Position) {
    return position ? contributionOf(position, this.scheduleOf(position)) : {};
  }

  put(index: number, after: Position) {
    accumulate(this.summary, changeOfTotals(this.totalsOf(after), this.totalsOf(this.positions[index])));
    this.positions[index] = after;
  }

  record(revision: Revision, paidIn = 0) {
    const { step, toHolders, fromOperator, toBorrower } = revision;
    this.loan = revision;
    this.cash += paidIn + fromOperator - toBorrower - totalOf(toHolders);
    const heldBack = Math.max(0, -revision.records.loan.servicing.standing.ahead.principal);
    expect(this.cash).toBe(revision.state.waiting + heldBack);
    if (!step) return;
    const receipts = this.positions.flatMap((position, index) => {
      if (position.sale) return [];
      this.put(index, following(position, revision));
      return receiptOf(position, step, this.today);
    });
    expect(Math.min(...this.positions.map((each) => each.principalOutstanding))).toBeGreaterThanOrEqual(0);
    for (const part of ['principal', 'interest', 'charge']) {
      const shares = receipts.map((receipt) => receipt[part] ?? 0);
      expect([Math.min(0, ...shares), sum(shares)]).toEqual([0, toHolders[part]]);
    }
  }

  add(event) {
    this.record(
      later(this.loan, this.today, { date: this.today, ...event }),
      event.kind === 'payment' ? event.amount : 0,
    );
  }

  pay(amount: number, lateBy = 0) {
    if (amount > 0) this.add({ kind: 'payment', amount, date: addDays(this.today, -lateBy) });
  }

  undo(index: number) {
    const { events } = this.loan.records.journal;
    const payments = eventsOfKind(events, 'payment');
    const wrong = payments[index % payments.length];
    if (wrong)
      this.record(
        reviseLoan(this.loan.records, { events: events.filter((each) => each !== wrong) }, this.today),
        -wrong.amount,
      );
  }

  /** `share` runs from 0, the smallest part, to 1, the largest. */
  sell(index: number, pricePercent: number, share?: number) {
    const position = this.positions[index];
    if (!position || listingRefusal(position, this.today)) return;
    const schedule = this.scheduleOf(position);
    const range = share === undefined ? null : partRange(position, schedule);
    const part = range ? Math.round(range.min + share * (range.max - range.min)) : undefined;
    const sale = saleOf(position, schedule, { pricePercent, feePercent: 0.5 }, this.today, part);
    const { kept, bought } = tradePosition(
      position,
      { schedule, schedules: this.loan.records.schedules.length },
      sale,
      { id: 'bought', investorId: 'buyer', createdAt: 0 },
    );
    this.put(index, kept);
    this.put(this.positions.length, bought);
    if (!part) return;
    this.splits.push(isPaidAhead(position) ? 'split-ahead' : `split-${schedule.plan.cause}`);
    expect([kept.lo, kept.hi, bought.hi]).toEqual([position.lo, bought.lo, position.hi]);
    for (const side of [kept, bought]) {
      const width = side.hi - side.lo;
      expect(width).toBeGreaterThanOrEqual(rubles(100));
      expect(side.principalOutstanding).toBe(
        width - principalShare(this.loan.records.journal.given, side, side.terms.amount),
      );
    }
  }

  live({ kind, days, lateBy, size }: Event) {
    if (kind === 'sale') return this.sell(size % this.positions.length, 50 + size / 10);
    if (kind === 'split') {
      const index = size % this.positions.length;
      for (const share of [days / 90, lateBy / 5]) this.sell(index, 50 + size / 10, share);
      return;
    }
    this.today = addDays(this.today, days);
    const state = stateOn(this.loan.records, this.today);
    const { arrears, next } = duesOf(state, this.loan.records.calendar);
    const part = Math.ceil((state.payoff * size) / 3000);
    if (kind === 'due' && state.status !== 'default') this.pay(arrears + (next?.toPay ?? 0), lateBy);
    if (kind === 'prepay')
      this.add({ kind: 'prepayment', amount: part, reduce: size % 2 ? 'term' : 'payment' });
    if (kind === 'part' || kind === 'prepay') this.pay(part, lateBy);
    if (kind === 'near' && size < 300) this.pay(state.payoff - state.lateCharge - size ** 2, 0);
    if (kind === 'crumb') this.pay(size, lateBy);
    if (kind === 'wait') this.record(later(this.loan, this.today));
    if (kind === 'undo') this.undo(size);
    if (kind === 'agree' && state.unpaid.length > 0)
      this.add({ kind: 'restructuring', months: lateBy + 1 + (size % 30), holidayMonths: lateBy });
    if (kind === 'staff') this.add({ kind: state.status === 'default' ? 'collection-end' : 'default' });
  }
}

test('through any life, no share is negative, every kopeck reaches a holder and every total adds up', () => {
  const reached = new Set<string>();
  fc.assert(
    fc.property(
      anyTerms,
      stakes,
      fc.array(event, { maxLength: 36, size: 'max' }),
      (each, amounts, events) => {
        const book = new Book(issuedLoan({ ...each, amount: sum(amounts) }), amounts);
        for (const next of events) {
          book.live(next);
          const { state, records } = book.loan;
          reached.add(state.status).add(state.schedule.plan.cause);
          if (records.journal.covered > 0) reached.add('covered');
          if (records.journal.given.remnants.length > 0) reached.add('remnant');
          const held = book.positions.find(({ status }) => status === 'active');
          if (held && records.journal.given.remnants.length === 0)
            expect(sum(installmentsOf(held, book.scheduleOf(held)).map(({ principal }) => principal))).toBe(
              held.principalOutstanding,
            );
        }
        const rebuilt = book.positions.reduce(
          (total, position) => accumulate(total, book.totalsOf(position)),
          {},
        );
        expect(Object.fromEntries(leaves(book.summary))).toEqual(Object.fromEntries(leaves(rebuilt)));

        if (book.loan.state.status !== 'default' || events.length % 2) {
          book.record(later(book.loan, book.today));
          book.pay(book.loan.state.payoff);
          expect(book.positions.filter(({ status }) => status !== 'repaid' && status !== 'sold')).toEqual([]);
        }
        for (const use of repaymentUses(book.loan.records.journal.events, book.loan.state))
          expect(totalOf(use) + use.waiting + use.returned).toBe(use.amount);
        for (const kind of book.splits) reached.add(kind);
        for (const position of book.positions) {
          const { status, principalBought, purchasePrice } = position;
          const cash = sum(position.received.map(totalOf)) + sum(salesOf(position).map(proceedsOf));
          const principal =
            sum(position.received.map((receipt) => receipt.principal)) + principalSold(position);
          reached.add(status);
          expect(resultOf(book.totalsOf(position)).net).toBe(cash - purchasePrice);
          if (status !== 'default') expect(principal).toBe(principalBought);
        }
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
  expect([...reached].sort().join(' ')).toBe(
    'active covered default issue overdue prepayment remnant repaid restructuring short-payoff sold split-ahead split-issue split-prepayment split-restructuring split-short-payoff',
  );
}, 120_000);

test('a loan that a correction brings back after its collection ended is split to the kopeck', () => {
  const amounts = [rubles(333_333.33), rubles(666_666.67)];
  const book = new Book(issuedLoan({ amount: sum(amounts) }), amounts);
  book.today = '2027-07-01';
  book.pay(rubles(123_456.78));
  book.add({ kind: 'collection-end' });
  book.today = '2027-07-02';
  book.pay(9_999);
  book.today = '2027-07-03';
  book.add({ kind: 'restructuring', months: 12, holidayMonths: 3 });
  expect(book.loan.records.journal.given.remnants).toEqual([9_999]);

  for (let part = 1; part <= 20; part++) book.sell(1, 100, part / 301);
  expect(book.splits).toHaveLength(20);
  book.live({ kind: 'due', days: 31, lateBy: 0, size: 1 });
});
