import { expect, test } from 'vitest';
import { percentInput, rublesInput, wholeInput } from './numbers';

test.each(['95.555', '95,555'])('only in a sum of money can %s be thousands', (typed) => {
  const problems = [rublesInput, percentInput(50, 150), wholeInput(0, 100)].map(
    (input) => input.safeParse(typed).error?.issues[0]?.message,
  );
  expect(problems).toEqual(['ambiguous-number', 'too-many-decimals', 'not-whole']);
});

test('a whole number is never said to allow two decimals', () => {
  expect(wholeInput(3, 36).safeParse('12,3456').error?.issues[0]?.message).toBe('not-whole');
});
