import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { SCHEDULE_TYPES, type IssuedLoan } from '../loans/model';
import { listingRefusal } from '../market/offers';
import { saleOf } from '../market/pricing';
import { rubles, sum } from '../money';
import { accumulate, changeOfTotals, contributionOf } from '../portfolio/contribution';
import { resultOf } from '../portfolio/figures';
import type { Position, Totals } from '../portfolio/model';
import { buyPosition, installmentsOf, proceedsOf, receiptOf, sellPosition } from '../portfolio/position';
import { duesOf, takesPayments } from './debt';
import { advanceLoan, applyPayment, declareDefault, payoffQuote, stopCollecting } from './events';
import { following, issuedLoan, positionIn } from './fixtures';
import type { LoanChange } from './machine';
import { totalOf } from './schedule';

const terms = fc.record({
  rate: fc.integer({ min: 100, max: 9900 }).map((points) => points / 100),
  termMonths: fc.integer({ min: 3, max: 36 }),
  issuedAt: fc.nat(800).map((days) => addDays('2027-01-01', days)),
  scheduleType: fc.constantFrom(...SCHEDULE_TYPES),
});
const stakes = fc.array(
  fc.oneof(
    fc.integer({ min: rubles(100), max: rubles(101) }),
    fc.integer({ min: rubles(100), max: rubles(3_000_000) }),
  ),
  { minLength: 1, maxLength: 10 },
);
const event = fc.record({
  kind: fc.constantFrom('due', 'due', 'due', 'part', 'crumb', 'wait', 'sale', 'sale', 'staff'),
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
  paidIn = 0;
  today: string;

  constructor(
    public loan: IssuedLoan,
    amounts: number[],
  ) {
    this.today = loan.issuedAt;
    amounts.forEach((amount, index) =>
      this.put(index, positionIn(loan, amount, sum(amounts.slice(0, index)))),
    );
  }

  put(index: number, after: Position) {
    const before = this.positions[index];
    accumulate(this.summary, changeOfTotals(contributionOf(after), before ? contributionOf(before) : {}));
    this.positions[index] = after;
  }

  record(change: LoanChange) {
    const { step, installments } = change;
    this.loan = change.loan;
    this.paidIn -= change.excess;
    if (!step) return;
    const receipts = this.positions.flatMap((position, index) => {
      if (position.sale) return [];
      const receipt = receiptOf(position, step, this.today);
      if (step.status === 'active')
        expect(totalOf(receipt)).toBe(
          sum(installmentsOf(position).slice(0, installments.length).map(totalOf)),
        );
      this.put(index, following(position, change, this.today));
      return receipt;
    });
    expect(receipts.filter(({ principal, interest }) => principal < 0 || interest < 0)).toEqual([]);
    expect(sum(receipts.map(({ principal }) => principal))).toBe(change.principal);
    expect(sum(receipts.map(({ interest }) => interest))).toBe(change.interest);
  }

  pay(amount: number, lateBy = 0) {
    if (amount === 0 || !takesPayments(this.loan)) return;
    this.paidIn += amount;
    this.record(applyPayment(this.loan, { amount, date: addDays(this.today, -lateBy) }, this.today));
  }

  sell(index: number, pricePercent: number) {
    const position = this.positions[index];
    if (!position || listingRefusal(position, this.today)) return;
    const sale = saleOf(position, { pricePercent, feePercent: 0.5 }, this.today);
    this.put(index, sellPosition(position, sale));
    this.put(
      this.positions.length,
      buyPosition(position, sale, { id: 'bought', investorId: 'buyer', createdAt: 0 }),
    );
  }

  live({ kind, days, lateBy, size }: Event) {
    if (kind === 'sale') return this.sell(size % this.positions.length, 50 + size / 10);
    const today = (this.today = addDays(this.today, days));
    const { loan } = this;
    const { arrears, next } = duesOf(loan, today);
    if (kind === 'due' && loan.status !== 'default') this.pay(arrears + (next?.toPay ?? 0), lateBy);
    if (kind === 'part') this.pay(Math.ceil((payoffQuote(loan, today).total * size) / 3000), lateBy);
    if (kind === 'crumb') this.pay(size, lateBy);
    if (kind === 'wait') this.record(advanceLoan(loan, today));
    if (kind === 'staff' && loan.status === 'overdue') this.record(declareDefault(loan, today));
    if (kind === 'staff' && loan.status === 'default') this.record(stopCollecting(loan, today));
  }
}

test('through any life, every kopeck reaches a holder and every total adds up', () => {
  const reached = new Set<string>();
  fc.assert(
    fc.property(terms, stakes, fc.array(event, { maxLength: 40, size: 'max' }), (each, amounts, events) => {
      const book = new Book(issuedLoan({ ...each, amount: sum(amounts) }), amounts);
      for (const next of events) {
        book.live(next);
        reached.add(book.loan.status);
        expect(sum(book.positions.map((position) => position.principalOutstanding))).toBe(
          book.loan.principalOutstanding,
        );
      }
      const rebuilt = book.positions.reduce(
        (total, position) => accumulate(total, contributionOf(position)),
        {},
      );
      expect(Object.fromEntries(leaves(book.summary))).toEqual(Object.fromEntries(leaves(rebuilt)));

      if (book.loan.status !== 'default' || events.length % 2)
        book.pay(payoffQuote(book.loan, book.today).total);
      const received = sum(book.positions.flatMap((position) => position.received.map(totalOf)));
      expect(received + book.loan.servicing.waiting).toBe(book.paidIn);
      for (const position of book.positions) {
        const { sale, status, principalBought, purchasePrice } = position;
        const cash = sum(position.received.map(totalOf)) + (sale ? proceedsOf(sale) : 0);
        const principal = sum(position.received.map((receipt) => receipt.principal)) + (sale?.principal ?? 0);
        reached.add(status);
        expect(resultOf(contributionOf(position)).net).toBe(cash - purchasePrice);
        if (status !== 'default') expect(principal).toBe(principalBought);
      }
    }),
    { seed: 2027, numRuns: 300 },
  );
  expect([...reached].sort()).toEqual(['active', 'default', 'overdue', 'repaid', 'sold']);
}, 120_000);
