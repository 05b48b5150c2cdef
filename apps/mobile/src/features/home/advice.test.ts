import { emptyWallet, PRESETS, rubles, type AutoInvestSettings, type Wallet } from '@lepta/domain';
import { expect, test } from 'vitest';
import { adviceFor, type Situation } from './advice';

const autoInvest = (changes: Partial<AutoInvestSettings> = {}): AutoInvestSettings => ({
  ...PRESETS.balanced,
  id: 'anna',
  userId: 'anna',
  enabled: true,
  amountPerLoan: rubles(1_000),
  reserve: 0,
  ...changes,
});

const advise = (wallet: Partial<Wallet> = {}, changes: Partial<Situation> = {}) =>
  adviceFor({
    investorType: 'individual',
    kycStatus: 'approved',
    frozen: false,
    hasInvested: true,
    settings: null,
    today: '2027-03-01',
    wallet: { ...emptyWallet('anna'), available: rubles(300_000), declaredByYear: { 2027: 0 }, ...wallet },
    ...changes,
  });

test('idle cash is what stands above the reserve, within the yearly limit', () => {
  expect(advise()).toMatchObject({ kind: 'idle', amount: rubles(300_000), isPart: false, switchOn: true });
  const settings = autoInvest({ reserve: rubles(100_000) });
  expect(advise({}, { settings })).toMatchObject({ amount: rubles(200_000), switchOn: false });
  expect(advise({ investedByYear: { 2027: rubles(550_000) } })).toMatchObject({ amount: rubles(50_000) });
});

test('repaid principal stands idle while only income goes to the bank', () => {
  const gathered = { principal: rubles(250_000), income: rubles(50_000) };
  expect(advise({ standing: 'income', gathered })).toMatchObject({
    kind: 'idle',
    amount: rubles(250_000),
    isPart: true,
  });
});

test('auto-invest is advised only what it does not do already', () => {
  expect(advise({}, { settings: autoInvest() })).toMatchObject({ ticket: rubles(6_000), market: true });
  const settings = autoInvest({ amountPerLoan: rubles(5_000), market: { maxPrice: 100, minYield: 18 } });
  expect(advise({}, { settings })).toMatchObject({ kind: 'idle', ticket: null, market: false });
});

test('no ticket or market is advised while every macro rating is at its cap', () => {
  const principalByMacro = { A: rubles(50_000), B: 0, C: 0, D: 0 };
  const settings = autoInvest({ ratings: ['A'] });
  expect(advise({ principalByMacro }, { settings })).toMatchObject({ ticket: null, market: false });
});

test.each<[string, Partial<Wallet>, Partial<Situation>?]>([
  ['whose cash is their reserve', {}, { settings: autoInvest({ reserve: rubles(300_000) }) }],
  ['whose reserve is not known yet', {}, { settings: undefined }],
  ['with no yearly limit left', { declaredByYear: { 2027: rubles(600_000) } }],
  ['who is cashing out', { cashOutId: 'running' }],
  ['who sends all repayments to the bank', { standing: 'repayments' }],
  ['whose basket holds all their money', { available: 0, held: rubles(300_000), basketId: 'filling' }],
  ['who is frozen', {}, { frozen: true }],
])('an investor %s is left in peace, new or not', (_, wallet, changes = {}) => {
  for (const hasInvested of [true, false]) expect(advise(wallet, { ...changes, hasInvested })).toBeNull();
});

test('the yearly limit is mentioned a month before it runs out, if money would then stand idle', () => {
  const kindOf = (usedUpOn, idle, available = 0) =>
    advise({ available }, { forecast: { usedUpOn, idle, left: 0, isUsedUp: false, isTaxed: true } })?.kind;
  expect(kindOf('2027-03-31', rubles(1_000))).toBe('limit');
  expect(kindOf('2027-04-01', rubles(90_000))).toBeUndefined();
  expect(kindOf('2027-03-31', rubles(999))).toBeUndefined();
  expect(kindOf('2027-03-01', rubles(90_000), rubles(690_000))).toBe('idle');
});

test('auto-invest that runs into a new year asks about other platforms until it has an answer', () => {
  const running = { settings: autoInvest(), today: '2028-01-01' };
  expect(advise({ available: 0 }, running)).toEqual({ kind: 'otherPlatforms' });
  expect(advise({ available: 0, declaredByYear: { 2028: 0 } }, running)).toBeNull();
  expect(advise({ available: 0 }, { ...running, investorType: 'qualified' })).toBeNull();
  expect(advise({ available: 0 }, { ...running, settings: autoInvest({ enabled: false }) })).toBeNull();
});

test('small change is not idle cash', () => {
  expect(advise({ available: rubles(999) })).toBeNull();
  const principalByMacro = { A: rubles(1_000_000), B: 0, C: 0, D: 0 };
  expect(advise({ available: rubles(49_000), principalByMacro })).toBeNull();
  expect(advise({ available: rubles(50_000), principalByMacro })).toMatchObject({ kind: 'idle' });
});

test('a newcomer is led from the check to a deposit to a first investment', () => {
  const steps = [
    advise({}, { hasInvested: false, kycStatus: 'pending' }),
    advise({ available: 0 }, { hasInvested: false }),
    advise({ available: rubles(100) }, { hasInvested: false }),
  ];
  expect(steps).toEqual(['pending', 'deposit', 'invest'].map((step) => ({ kind: 'step', step })));
});
