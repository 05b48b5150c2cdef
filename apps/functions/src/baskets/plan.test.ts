import { ANY_LOAN, emptyWallet, MAX_LEGS, PRESET_NAMES, PRESETS, RATINGS, rubles, sum } from '@lepta/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumsByKey } from '../core/ledger/differences';
import { planOf } from './plan';

function candidate(id, { room = 500_000, held = 0, price = 0, ...about } = {}) {
  const offer = price ? { id, pricePercent: price } : null;
  const usual = { loanId: id, businessId: id, companyName: id, rating: 'BBB', rate: 24, termMonths: 12 };
  return {
    about: { ...usual, offer, blemish: null, ...about },
    held: rubles(held),
    largest({ cost, principal }) {
      const amount = Math.min(cost, principal, rubles(room));
      return amount >= rubles(100) ? { cost: amount, principal: amount, isPart: false } : null;
    },
  };
}

const many = (count, name, options = {}) =>
  Array.from({ length: count }, (_, index) => candidate(`${name}${index}`, options));

function plan(inRubles, supply, { wallet = {}, heldUntil = null, ...wish } = {}) {
  const investor = {
    investorType: 'unqualified',
    wallet: { ...emptyWallet('me'), available: rubles(600_000), ...wallet },
    heldUntil,
  };
  const asked = { amount: rubles(inRubles), choice: ANY_LOAN, maxPrice: 100, dropped: [], ...wish };
  return planOf(asked, investor, supply, '2027-03-01');
}

const costs = ({ legs }) => legs.map(({ companyName, cost }) => [companyName, cost / 100]);
const causes = ({ unplaced }) =>
  Object.fromEntries(unplaced.map(({ cause, amount }) => [cause, amount / 100]));

test('a sum is spread evenly in round tickets, and the lowest rate goes short', () => {
  const supply = [candidate('a', { rate: 15, rating: 'A' }), candidate('b'), candidate('c', { rate: 30 })];
  const made = plan(10_000, supply);
  expect(costs(made)).toEqual([
    ['c', 3400],
    ['b', 3400],
    ['a', 3200],
  ]);
  expect(made).toMatchObject({
    total: rubles(10_000),
    costByMacro: { A: rubles(3200), B: rubles(6800), C: 0, D: 0 },
    largestBorrower: { businessId: 'c', cost: rubles(3400), share: 34 },
    expectedRate: 23.16,
    unplaced: [],
  });
});

test('a small sum takes the best rates, and its odd part tops up the first', () => {
  const supply = [20, 26, 22, 28].map((rate) => candidate(`at ${rate}`, { rate }));
  expect(costs(plan(250, supply))).toEqual([
    ['at 28', 150],
    ['at 26', 100],
  ]);
  expect(costs(plan(150, supply, { choice: 'balanced' }))).toEqual([['at 28', 150]]);
});

test('a borrower with several loans gets no more than another', () => {
  const supply = [...many(3, 'same', { businessId: 'chain', room: 2000 }), candidate('other')];
  expect(plan(10_000, supply).largestBorrower).toMatchObject({ cost: rubles(5000), share: 50 });
});

test('offers of one loan share what the per-loan maximum leaves', () => {
  const made = plan(20_000, many(3, 'offer', { loanId: 'one', price: 100, room: 4000, held: 3000 }));
  expect(made.total).toBe(rubles(7000));
  expect(causes(made)).toEqual({ 'per-loan-maximum': 5000, 'no-supply': 8000 });
});

test('tiny offers with the best yields do not use up the legs', () => {
  const made = plan(600_000, [...many(300, 'tiny', { price: 90, room: 100, rate: 40 }), ...many(60, 'loan')]);
  expect(made).toMatchObject({ total: rubles(600_000), unplaced: [] });
  expect(made.legs.length).toBeLessThanOrEqual(MAX_LEGS);
  expect(causes(plan(30_000, many(300, 'tiny', { room: 100 })))).toEqual({ 'leg-limit': 10_000 });
});

test('a strategy caps each macro rating’s share of what is placed', () => {
  const made = plan(600_000, [...many(60, 'b'), ...many(3, 'a', { rating: 'A' })], { choice: 'careful' });
  expect(made.costByMacro).toMatchObject({ A: rubles(30_000), B: rubles(70_300) });
  expect(made.unplaced).toEqual([{ cause: 'macro-cap', share: 70, amount: rubles(499_700) }]);
});

test('a plan of under ten tickets may pass the cap by one, so that it never stalls', () => {
  const placed = (asked, supply) => plan(asked, supply, { choice: 'balanced' }).costByMacro;
  expect(placed(40_000, many(5, 'b')).B).toBe(rubles(4000));
  expect(placed(600_000, many(60, 'b')).B).toBe(rubles(10_000));
  expect(placed(40_000, [...many(5, 'b'), candidate('a', { rating: 'A' })])).toMatchObject({
    A: rubles(10_000),
    B: rubles(14_000),
  });
});

test('what a dropped leg takes from the other macro ratings is put down to dropping it', () => {
  const supply = [candidate('b'), candidate('a', { rating: 'A' })];
  expect(causes(plan(10_000, supply, { choice: 'balanced', dropped: ['a'] }))).toEqual({ dropped: 9000 });
});

test('no strategy’s plan passes its cap by more than a ticket', () => {
  const terms = fc.record({
    room: fc.integer({ min: 100, max: 15_000 }),
    rating: fc.constantFrom(...RATINGS),
  });
  const wishes = fc.record({
    asked: fc.integer({ min: 2000, max: 600_000 }),
    choice: fc.constantFrom(...PRESET_NAMES),
  });
  fc.assert(
    fc.property(wishes, fc.array(terms, { size: 'medium' }), ({ asked, choice }, all) => {
      const supply = all.map((each, index) => candidate(`loan${index}`, each));
      const { total, costByMacro, unplaced } = plan(asked, supply, { choice });
      const excess = Math.max(...Object.values(costByMacro)) - (total * PRESETS[choice].maxMacroShare) / 100;
      expect(excess).toBeLessThanOrEqual(rubles(Math.min(10_000, asked / 10)));
      expect(total + sum(unplaced.map(({ amount }) => amount))).toBe(rubles(asked));
    }),
  );
});

test('a strategy leaves out loans that were late or restructured, and filters let them in', () => {
  const supply = [
    candidate('clean', { rating: 'A' }),
    ...['late', 'restructured'].map((blemish) => candidate(blemish, { price: 90, rate: 40, blemish })),
  ];
  const made = plan(6000, supply, { choice: 'balanced' });
  expect(costs(made)).toEqual([['clean', 600]]);
  expect(causes(made)).toEqual({ 'macro-cap': 5400 });
  expect(causes(plan(6000, supply.slice(1), { choice: 'balanced' }))).toEqual({ blemished: 6000 });
  expect(plan(6000, supply).legs.map(({ blemish }) => blemish)).toEqual(['late', 'restructured', null]);
});

test('every ruble that is not placed has one cause', () => {
  const supply = [
    candidate('taken', { room: 15_000 }),
    candidate('dropped', { room: 1000 }),
    candidate('dear', { room: 2000, price: 101 }),
    candidate('long', { room: 3000, termMonths: 36 }),
    candidate('blocked', { room: 4000 }),
  ];
  const wallet = {
    available: rubles(90_000),
    debt: rubles(7000),
    declaredByYear: { 2027: rubles(550_000) },
    blockedBusinessIds: ['blocked'],
  };
  const choice = { ...ANY_LOAN, maxTermMonths: 12 };
  const made = plan(100_000, supply, { wallet, choice, dropped: ['dropped'] });
  expect(costs(made)).toEqual([['taken', 10_000]]);
  expect(causes(made)).toEqual({
    dropped: 1000,
    price: 2000,
    filters: 3000,
    'blocked-borrowers': 4000,
    'per-loan-maximum': 5000,
    'no-supply': 25_000,
    'yearly-limit': 33_000,
    debt: 7000,
    'insufficient-balance': 10_000,
  });
});

test('an odd remainder is not put down to a limit that would not stop it', () => {
  const choice = { ...ANY_LOAN, ratings: ['A'] };
  expect(causes(plan(10_050, many(3, 'loan'), { choice }))).toEqual({ filters: 10_050 });
});

test('money that is too little for any leg is put down to what left so little', () => {
  const supply = many(3, 'loan');
  expect(causes(plan(1000, supply, { wallet: { available: rubles(40) } }))).toEqual({
    'insufficient-balance': 1000,
  });
  const wallet = { declaredByYear: { 2027: rubles(599_950) } };
  expect(causes(plan(1000, supply, { wallet }))).toEqual({ 'yearly-limit': 1000 });
});

test('the market is left out while a new sign-in holds it', () => {
  const made = plan(20_000, [candidate('loan'), candidate('offer', { price: 99 })], { heldUntil: 5 });
  expect(costs(made)).toEqual([['loan', 10_000]]);
  expect(made.unplaced).toEqual([{ cause: 'money-held', until: 5, amount: rubles(10_000) }]);
});

test('any plan accounts for the whole sum, and places all that the loans have room for', () => {
  const terms = fc.record({
    room: fc.integer({ min: 1, max: 150 }).map((hundreds) => hundreds * 100),
    loanId: fc.nat(30).map(String),
    rate: fc.integer({ min: 10, max: 40 }),
    rating: fc.constantFrom(...RATINGS),
  });
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 600_000 }), fc.array(terms, { size: 'medium' }), (asked, all) => {
      const made = plan(
        asked,
        all.map((each, index) => candidate(`offer${index}`, { ...each, price: 100 })),
      );
      const byLoan = (pairs) => Object.values(sumsByKey(pairs));
      const rooms = byLoan(all.map(({ loanId, room }) => [loanId, room]));
      const placeable = Math.min(asked, sum(rooms.map((room) => Math.min(room, 10_000))));
      expect(made.total).toBeGreaterThan(rubles(placeable - 100));
      expect(made.total + sum(made.unplaced.map(({ amount }) => amount))).toBe(rubles(asked));
      for (const held of byLoan(made.legs.map(({ loanId, principal }) => [loanId, principal])))
        expect(held).toBeLessThanOrEqual(rubles(10_000));
    }),
  );
});
