import { expect, test } from 'vitest';
import { rubles } from '../money';
import { contributionOf } from '../portfolio/contribution';
import { positionRate, resultOf } from '../portfolio/figures';
import { buyPosition } from '../portfolio/position';
import { following, issuedLoan, later, paying, positionIn } from '../servicing/fixtures';
import { reviseLoan } from '../servicing/revision';
import { listingRefusal } from './offers';
import { quotePurchase, quoteSale, saleOf } from './pricing';

const loan = issuedLoan({ issuedAt: '2027-03-01', termMonths: 10, scheduleType: 'equalPrincipal' });
const position = positionIn(loan, rubles(10_000));
const { schedule } = loan.state;
const at = (pricePercent: number, feePercent = 0) => ({ pricePercent, feePercent });
const boughtAt = (pricePercent: number) =>
  buyPosition(position, saleOf(position, schedule, at(pricePercent), '2027-03-16'), {
    id: 'bought',
    investorId: 'buyer',
    createdAt: 0,
  });

test('the buyer pays the price plus accrued interest, and earns the quoted yield', () => {
  const quote = quotePurchase(position, schedule, 95, '2027-03-16');
  expect(quote).toMatchObject({ principal: 10_000_00, price: 9_500_00, interest: 98_63, total: 9_598_63 });
  expect(positionRate(boughtAt(95), schedule)).toBe(quote.yieldToMaturity);
});

test('a discount raises the yield and a premium lowers it', () => {
  const yieldAt = (price: number) => quotePurchase(position, schedule, price, '2027-03-16').yieldToMaturity;
  expect(yieldAt(95)).toBeGreaterThan(yieldAt(100));
  expect(yieldAt(100)).toBeCloseTo(26.8, 1);
  expect(yieldAt(105)).toBeLessThan(position.rate);
});

test('the figures stand still while an installment is due', () => {
  expect(quotePurchase(position, schedule, 95, '2027-04-02')).toEqual(
    quotePurchase(position, schedule, 95, '2027-03-31'),
  );
});

test('bought interest offsets the next interest, and a discount is earned as principal returns', () => {
  const payment = paying(loan, 60_191_78, '2027-04-01');
  expect(resultOf(contributionOf(following(boughtAt(95), payment), schedule))).toMatchObject({
    interest: 203_83 - 98_63,
    trading: rubles(50),
  });
});

test('a seller gains or loses against what they paid, after the fee', () => {
  const small = [{ position: positionIn(loan, rubles(1_000)), schedule }];
  expect(quoteSale(small, at(95), '2027-03-01').gain).toBe(-rubles(50));
  expect(quoteSale(small, at(105), '2027-03-01').gain).toBe(rubles(50));
  expect(quoteSale([{ position: boughtAt(95), schedule }], at(100, 1), '2027-03-16')).toMatchObject({
    proceeds: 9_998_63,
    gain: rubles(400),
  });
});

test('only an active position with nothing due can be listed', () => {
  const overdue = following(position, later(loan, '2027-04-03'));
  expect(listingRefusal(position, '2027-03-31')).toBeNull();
  expect(listingRefusal(position, '2027-04-01')?.reason).toBe('installment-unpaid');
  expect(listingRefusal(overdue, '2027-04-03')?.reason).toBe('position-not-active');
});

test('accrued interest takes in what a restructuring carried', () => {
  const agreed = later(loan, '2027-03-16', {
    kind: 'restructuring',
    date: '2027-03-16',
    months: 12,
    holidayMonths: 1,
  });
  expect(saleOf(following(position, agreed), agreed.state.schedule, at(100), '2027-03-31').interest).toBe(
    2 * 98_63,
  );
});

test('a sale leaves out what the slice was given on a payment since reversed', () => {
  const paid = paying(loan, 60_191_78, '2027-04-01');
  const agreed = { kind: 'restructuring', date: '2027-04-01', months: 10, holidayMonths: 0 };
  const undone = reviseLoan(paid.records, { events: [agreed] }, '2027-04-01');
  const held = following(following(position, paid), undone);
  expect(saleOf(held, undone.state.schedule, at(100), '2027-04-01')).toMatchObject({
    principal: 9_000_00,
    interest: 0,
  });
});
