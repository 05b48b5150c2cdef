import { identifierInput, searchKey } from '@lepta/domain';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { TARGETS } from './targets';
import { mutantsOf, stretch } from './texts';

test.each(TARGETS)('any $name gives a result or a refusal', ({ sample, prepare }) => {
  expect(prepare(sample)()).toBe(true);
  fc.assert(
    fc.property(mutantsOf(sample), fc.constantFrom(0, 1, 50, 5000), (mutant, length) => {
      prepare(stretch(mutant, length))();
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a long run of combining marks is never normalised', () => {
  const marks = `a${'\u0301\u0316'.repeat(16_000)}`;
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const problem = identifierInput.safeParse(marks).error.issues[0].message;
  searchKey(marks);
  const lengths = normalize.mock.contexts.map(({ length }) => length);
  normalize.mockRestore();

  expect(problem).toBe('too-long:254');
  expect(lengths).toEqual([31]);
});
