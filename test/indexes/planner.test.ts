import { expect, test } from 'vitest';
import config from '../../firestore.indexes.json' with { type: 'json' };
import { missingIndexes, type Shape } from './planner';

const newestBy = (fieldPath: string) => ({
  collectionGroup: 'loans',
  fields: [
    { fieldPath, order: 'ASCENDING' },
    { fieldPath: 'createdAt', order: 'DESCENDING' },
  ],
});
const sample = {
  indexes: [newestBy('status'), newestBy('rating')],
  fieldOverrides: [{ collectionGroup: 'loans', fieldPath: 'purpose', indexes: [] }],
};
const equal = (...fields: string[]) => fields.map((field) => [field, '==', 1] as const);
const newest = [['createdAt', 'desc']] as const;

test.each<[string, Omit<Shape, 'collection'>, string[]]>([
  ['equalities merge', { where: equal('amount', 'rate') }, []],
  ['indexes with one order merge', { where: equal('status', 'rating'), orderBy: newest }, []],
  [
    'the other direction is another index',
    { where: equal('status'), orderBy: [['createdAt', 'asc']] },
    ['loans: status asc, createdAt asc'],
  ],
  [
    'every equality must be covered',
    { where: equal('status', 'rate'), orderBy: newest },
    ['loans: status asc, rate asc, createdAt desc'],
  ],
  ['a range orders', { where: [...equal('status'), ['rate', '>', 1]] }, ['loans: status asc, rate asc']],
  [
    'a sum reads its field from the index',
    { where: equal('status'), sum: 'amount' },
    ['loans: status asc, amount asc'],
  ],
  ['an exempt field serves nothing', { where: equal('purpose') }, ['loans: purpose asc']],
])('%s', (_title, shape, missing) => {
  expect(missingIndexes({ collection: 'loans', ...shape }, sample)).toEqual(missing);
});

test("the indexes stay within a database's quota", () => {
  expect(Math.max(config.indexes.length, config.fieldOverrides.length)).toBeLessThanOrEqual(200);
});
