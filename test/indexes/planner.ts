import config from '../../firestore.indexes.json' with { type: 'json' };
import { sortOf, type AnyListSpec } from '../../packages/client/src/specs';

export interface Shape extends AnyListSpec {
  /** The field that an aggregation sums. */
  sum?: string;
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface IndexConfig {
  indexes: { collectionGroup: string; fields: IndexField[] }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: Omit<IndexField, 'fieldPath'>[] }[];
}

const MOST_DISJUNCTIONS = 30;
const MODES = { ASCENDING: 'asc', DESCENDING: 'desc', CONTAINS: 'contains' };

const keyOf = ({ fieldPath, order, arrayConfig }: IndexField) =>
  `${fieldPath} ${MODES[order ?? arrayConfig]}`;

/**
 * The indexes that production would ask for and the emulator does not. It follows Firestore's documented
 * rules: equality filters merge, over single-field indexes or over composite ones that end in the same order.
 */
export function missingIndexes(shape: Shape, { indexes, fieldOverrides }: IndexConfig = config): string[] {
  const { collection, where = [], sum } = shape;
  const order = sortOf(shape).map((each) => each.join(' '));
  if (sum && !order.some((each) => each.startsWith(`${sum} `))) order.push(`${sum} asc`);
  const equalities = where
    .filter(([, operator]) => !/^[<>!]/.test(operator))
    .map(([field, operator]) => `${field} ${operator.startsWith('array') ? 'contains' : 'asc'}`);

  const disjunctions = where.reduce(
    (product, [, operator, value]) => product * (/^in$|any$/.test(operator) ? (value as []).length : 1),
    1,
  );
  if (disjunctions > MOST_DISJUNCTIONS)
    return [`${collection}: no index serves ${disjunctions} disjunctions`];

  const own = <Entry extends { collectionGroup: string }>(entries: Entry[]) =>
    entries.filter((each) => each.collectionGroup === collection);
  function hasSingle(key: string) {
    const [field] = key.split(' ');
    const override = [field, field.split('.')[0], '*']
      .map((path) => own(fieldOverrides).find(({ fieldPath }) => fieldPath === path))
      .find(Boolean);
    return !override || override.indexes.some((index) => keyOf({ fieldPath: field, ...index }) === key);
  }
  const describe = (keys: string[]) => `${collection}: ${keys.join(', ')}`;

  if (order.length === 0 || equalities.length + order.length === 1) {
    return [...equalities, ...order].filter((key) => !hasSingle(key)).map((key) => describe([key]));
  }
  const prefixes = own(indexes)
    .map(({ fields }) => fields.map(keyOf))
    .filter((keys) => keys.slice(-order.length).join() === order.join())
    .map((keys) => keys.slice(0, -order.length))
    .filter((prefix) => prefix.every((key) => equalities.includes(key)));
  const served = prefixes.length > 0 && equalities.every((key) => prefixes.flat().includes(key));
  return served ? [] : [describe([...equalities, ...order])];
}
