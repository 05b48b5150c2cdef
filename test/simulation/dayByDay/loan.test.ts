import { replayLoan } from '@lepta/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyLife } from '../../../packages/domain/src/servicing/randomLives';
import { dayByDay } from './loan';
import { replayed } from './replayed';

test('the replay of any life agrees with a day-by-day calculation, to the kopeck', () => {
  const reached = new Set<string>();
  fc.assert(
    fc.property(anyLife, ({ terms, events, today }) => {
      const state = replayLoan(terms, events, today);
      expect(replayed(state)).toEqual(dayByDay(terms, events, today));
      reached.add(state.status).add(state.schedule.plan.cause);
      for (const { kind } of state.applied) reached.add(kind);
    }),
    { seed: 2027, numRuns: 300 },
  );
  expect([...reached].sort().join(' ')).toBe(
    'active charge default installment issue overdue payoff prepayment recovery repaid restructuring short-payoff',
  );
});
