import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkPurchase } from '../investing/limits';
import { rubles } from '../money';
import { contributionOf } from '../portfolio/contribution';
import { positionResult } from '../portfolio/figures';
import type { Position } from '../portfolio/model';
import { following, issuedLoan, paying, positionIn } from '../servicing/fixtures';
import { totalOf } from '../servicing/schedule';
import { emptyWallet } from '../wallet/model';
import { newOffer } from './offers';
import { canBuyPart, partRange, tradePosition } from './parts';
import { costOfPart, quotePurchase, saleOf } from './pricing';
import { proposePurchase } from './proposal';

const loan = issuedLoan({ issuedAt: '2027-03-01', termMonths: 10, scheduleType: 'equalPrincipal' });
const { schedule } = loan.state;
const position = positionIn(loan, rubles(10_000), 1_234_567);
const firstPaid = paying(loan, totalOf(schedule.installments[0]), '2027-04-01');
const DAY = '2027-03-16';

const trade = (sold: Position, pricePercent: number, part?: number, day = DAY) =>
  tradePosition(
    sold,
    { schedule, schedules: 1 },
    saleOf(sold, schedule, { pricePercent, feePercent: 0 }, day, part),
    {
      id: 'bought',
      investorId: 'buyer',
      createdAt: 0,
    },
  );

test('a part takes its share of the seller’s cost: the discount, and the interest that was bought', () => {
  const { kept, bought } = trade(trade(position, 95).bought, 100, rubles(4_000));
  expect(bought).toMatchObject({ principalOutstanding: 4_000_00, purchasePrice: 4_039_45 });
  expect(bought).not.toHaveProperty('partSales');
  expect(kept).toMatchObject({ status: 'active', sale: null, principalOutstanding: 6_000_00 });
  expect(positionResult(kept)).toMatchObject({ trading: rubles(200), interest: 0 });
  expect(contributionOf(kept, schedule).cohorts).toMatchObject({ 2027: { lent: 6_000_00 } });

  // 16 days of interest on 6,000 ₽, and a tenth of the discount that was kept.
  expect(positionResult(following(kept, firstPaid))).toMatchObject({
    trading: rubles(230),
    interest: expect.toBeOneOf([63_12, 63_13]),
  });
});

test('the buyer takes at least 100 ₽, and the seller keeps 100 ₽ of the original loan or nothing', () => {
  const paid = following(position, firstPaid);
  const allowed = [99_99, 100_00, 8_910_00, 8_910_01, 9_000_00, 9_000_01].filter((part) =>
    canBuyPart(paid, schedule, part),
  );
  expect(allowed).toEqual([100_00, 8_910_00, 9_000_00]);
  expect(partRange(positionIn(loan, 199_99), schedule)).toBeNull();
});

test('a part’s quote stands however much is sold before it, and a day’s sales are one entry', () => {
  const part = 123_45;
  let left = following(position, firstPaid);
  const quote = () => quotePurchase(left, schedule, 97.31, '2027-04-20', part);
  const first = quote();
  while (canBuyPart(left, schedule, part)) {
    expect(quote()).toEqual(first);
    left = trade(left, 97.31, part, '2027-04-20').kept;
  }
  expect(left.partSales).toMatchObject([{ principal: 72 * part, price: 72 * first.price, hi: position.hi }]);
});

const offer = newOffer('offer', { position, schedule }, { pricePercent: 95, feePercent: 0 }, 0);
const buyerWith = ({ available = rubles(50_000), declared = 0, held = 0 }) => ({
  investorType: 'unqualified' as const,
  wallet: { ...emptyWallet('buyer'), available, declaredByYear: { 2027: declared } },
  held,
});

test.each([
  [{}, 10_000_00, undefined],
  [{ available: 950_00 }, 1_000_00, 'insufficient-balance'],
  [{ available: 9_499_99 }, 9_900_00, 'insufficient-balance'],
  [{ available: 94_99 }, 0, 'insufficient-balance'],
  [{ declared: rubles(598_100) }, 2_000_00, 'yearly-limit'],
  [{ held: 7_000_00, available: 5_000_00 }, 3_000_00, 'per-loan-maximum'],
  [{ held: 9_950_00, available: 5_000_00 }, 0, 'per-loan-maximum'],
])('with %o, the proposal is %i, bound by %s', (means, principal, reason) => {
  const proposed = proposePurchase(buyerWith(means), offer, schedule, '2027-03-01');
  expect([proposed.principal, proposed.boundBy?.reason]).toEqual([principal, reason]);
});

test('the proposal passes every limit, and a kopeck more does not', () => {
  const upTo = fc.nat(rubles(11_000));
  fc.assert(
    fc.property(upTo, upTo, upTo, (available, limitLeft, held) => {
      const buyer = buyerWith({ available, declared: rubles(600_000) - limitLeft, held });
      const passes = (principal: number) =>
        canBuyPart(offer, schedule, principal) &&
        !checkPurchase(buyer, { cost: costOfPart(offer, schedule, principal, DAY), principal, held }, DAY);
      const { principal } = proposePurchase(buyer, offer, schedule, DAY);
      expect([passes(principal), passes(Math.max(principal + 1, 100_00))]).toEqual([principal > 0, false]);
    }),
    { seed: 2027 },
  );
});
