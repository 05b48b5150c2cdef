import { expect, test } from 'vitest';
import { rubles } from '../money';
import { emptyWallet, type Wallet } from '../wallet/model';
import { forecastLimit, type LimitOutlook } from './limitForecast';
import { mustDeclare, type Buyer } from './limits';

const buyer = (wallet: Partial<Wallet> = {}): Buyer => ({
  investorType: 'unqualified',
  wallet: { ...emptyWallet('anna'), ...wallet },
});
const forecast = (wallet: Partial<Wallet>, outlook: Partial<LimitOutlook> = {}, today = '2027-01-10') =>
  forecastLimit(buyer(wallet), { receipts: [], reserve: 0, isTaxed: false, ...outlook }, today);

test('what new loans repay is invested again, and counts again', () => {
  // A ruble pays 9.456 kopecks a month, so the sum invested grows by that much: 574,140 ₽ in May, 628,430 ₽ in June.
  // From July, 600,000 ₽ of loans pay 56,736 ₽ six times.
  expect(forecast({ available: rubles(400_000) })).toMatchObject({
    isUsedUp: false,
    usedUpOn: '2027-06-10',
    left: 0,
    idle: rubles(369_000),
  });
});

test('a limit that lasts the year leaves nothing idle', () => {
  // 100,000 × 1.09456¹¹ = 270,166.
  const lasting = { usedUpOn: null, left: rubles(330_000), idle: 0 };
  expect(forecast({ available: rubles(100_000) })).toMatchObject(lasting);
  expect(forecast({ available: rubles(900_000) }, { reserve: rubles(800_000) })).toMatchObject(lasting);
  expect(forecast({ reserved: rubles(100_000), investedByYear: { 2027: rubles(100_000) } })).toMatchObject(
    lasting,
  );
});

test('other platforms bring the day nearer, and last year’s figures do not', () => {
  const usedUpOn = (declaredByYear) => forecast({ available: rubles(400_000), declaredByYear }).usedUpOn;
  expect(usedUpOn({ 2027: rubles(170_000) })).toBe('2027-02-10');
  expect(usedUpOn({ 2026: rubles(170_000) })).toBe('2027-06-10');
});

test.each<[string, Partial<Wallet>, boolean, number]>([
  ['a company', {}, false, 82_600],
  ['a resident', {}, true, 81_400],
  ['a non-resident', { residentFrom: { 2027: false } }, true, 79_700],
  ['one who withdraws income', { standing: 'income' }, true, 73_000],
  ['one who withdraws all repayments', { standing: 'repayments' }, true, 0],
])('with the limit used up, what is repaid to %s stands idle', (_, changes, isTaxed, idle) => {
  // 73,000 ₽ at 24% earns 9,600 ₽ in 200 days.
  const wallet = {
    principalByMacro: { A: rubles(73_000), B: 0, C: 0, D: 0 },
    investedByYear: { 2027: rubles(599_950) },
  };
  const receipts = [{ date: '2027-07-29', amount: rubles(82_600) }];
  expect(forecast({ ...wallet, ...changes }, { receipts, isTaxed })).toMatchObject({
    isUsedUp: true,
    idle: rubles(idle),
  });
});

test('what comes after New Year is next year’s', () => {
  const receipts = ['2027-12-31', '2028-01-01'].map((date) => ({ date, amount: rubles(5_000) }));
  expect(forecast({ investedByYear: { 2027: rubles(598_000) } }, { receipts }, '2027-12-31')).toMatchObject({
    usedUpOn: '2027-12-31',
    idle: rubles(3_000),
  });
});

test('an answer of 0 is an answer, for its own year', () => {
  const anna = buyer({ declaredByYear: { 2027: 0 } });
  expect([mustDeclare(anna, '2027-12-31'), mustDeclare(anna, '2028-01-01')]).toEqual([false, true]);
});

test('a qualified investor has no forecast and no question', () => {
  const anna: Buyer = { ...buyer(), investorType: 'qualified' };
  expect(forecastLimit(anna, { receipts: [], reserve: 0, isTaxed: true }, '2027-01-10')).toBeNull();
  expect(mustDeclare(anna, '2027-01-10')).toBe(false);
});
