import { Unanswered } from '@lepta/client';
import { Refused } from '@lepta/domain';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand';
import { createSettlement } from './settlement';

const done = { status: 'done', result: { payoutId: 'p1' } };

function confirmFailingWith(failure) {
  const state = createStore(() => ({ userId: 'anna', unsettledRequestId: null }));
  const call = vi.fn(async () => done);
  const settlement = createSettlement(call, { ...state, save: async (change) => state.setState(change) });
  return { call, outcome: settlement.confirm('r1', () => Promise.reject(failure)) };
}

test.for([new Unanswered('outcome-unknown'), new Refused({ reason: 'upgrading' })])(
  'the server is asked what became of a confirmation that ended in %s',
  async (failure) => {
    const { call, outcome } = confirmFailingWith(failure);
    expect(await outcome).toEqual(done);
    expect(call).toHaveBeenCalledWith('resolveRequest', { requestId: 'r1' });
  },
);

test('a wrong code is not resolved, since that would void the right one', async () => {
  const refused = new Refused({ reason: 'wrong-code', attemptsLeft: 4 });
  const { call, outcome } = confirmFailingWith(refused);
  await expect(outcome).rejects.toBe(refused);
  expect(call).not.toHaveBeenCalled();
});
