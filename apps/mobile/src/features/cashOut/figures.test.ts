import { expect, test } from 'vitest';
import { certainPart, differs, leftToSend, nextStepDown } from './figures';

const plan = {
  total: 1000,
  fromWallet: 0,
  reservations: { count: 1, amount: 300 },
  worstCase: { count: 1, principal: 750, loss: 50 },
};

test('what needs no buyer is never more than the sum, nor what a debt takes', () => {
  expect(certainPart({ ...plan, fromWallet: 100 }, 0)).toBe(400);
  expect(certainPart({ ...plan, total: 200 }, 0)).toBe(200);
  expect(certainPart(plan, 120)).toBe(180);
  expect(certainPart(plan, 500)).toBe(0);
});

test('a quote differs from its plan when the same total loses more', () => {
  expect(differs(plan, { ...plan, account: {} })).toBe(false);
  expect(differs(plan, { ...plan, worstCase: { ...plan.worstCase, loss: 51 } })).toBe(true);
});

const running = {
  amount: 5000,
  floorPercent: 97.5,
  pricePercent: 99,
  createdAt: Date.parse('2027-03-01T12:00:00+03:00'),
  listed: { amount: 2000 },
  waiting: { amount: 1000 },
  sold: { principal: 300 },
  review: { sold: 300 },
  withdrawnOtherwise: 100,
  transfers: [{ amount: 900 }, { amount: 700, returned: true }],
};

test('what is left follows the sum, or for everything what is still unsold', () => {
  expect(leftToSend(running, 50)).toBe(4000);
  expect(leftToSend({ ...running, amount: 800 }, 50)).toBe(0);
  expect(leftToSend({ ...running, amount: null }, 50)).toBe(3020);
});

test('a sale since the last review is not counted both in the wallet and on the market', () => {
  expect(leftToSend({ ...running, amount: null, sold: { principal: 1300 } }, 50 + 990)).toBe(3020);
});

test.for([
  [99, '2027-03-02', { date: '2027-03-03', share: 98 }],
  [99, '2027-03-03', { date: '2027-03-03', share: 98 }],
  [98, '2027-03-03', { date: '2027-03-04', share: 97.5 }],
  [97.5, '2027-03-04', undefined],
])('the step after %s on %s', ([pricePercent, today, step]) => {
  expect(nextStepDown({ ...running, pricePercent }, today)).toEqual(step);
});
