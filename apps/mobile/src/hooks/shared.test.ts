import { expect, test, vi } from 'vitest';
import { shared } from './shared';

test('a result is computed once for each change of its arguments', () => {
  const compute = vi.fn((totals, day) => ({ totals, day }));
  const figuresOf = shared(compute);
  const totals = {};
  expect(figuresOf(totals, 'Monday')).toBe(figuresOf(totals, 'Monday'));
  expect(figuresOf(totals, 'Tuesday').day).toBe('Tuesday');
  figuresOf({}, 'Tuesday');
  expect(compute).toHaveBeenCalledTimes(3);
});
