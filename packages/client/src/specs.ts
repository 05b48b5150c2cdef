import type { CollectionName, Day, Documents } from '@lepta/domain';

export const PAGE_SIZE = 25;

/** The most values that Firestore takes in one `in` filter. */
export const MOST_IN_A_FILTER = 30;

export type Field<Name extends CollectionName> = keyof Documents[Name] & string;

type FilterOn<Path, Value> =
  | readonly [Path, '==' | '!=' | '<' | '<=' | '>' | '>=', Value]
  | readonly [Path, 'in', readonly Value[]]
  | (Value extends readonly (infer Item)[] ? readonly [Path, 'array-contains', Item] : never);

export type Filter<Name extends CollectionName> = {
  [Key in Field<Name>]: FilterOn<Key, Documents[Name][Key]> | FilterOn<`${Key}.${string}`, unknown>;
}[Field<Name>];

export type Order<Name extends CollectionName> = readonly [Field<Name>, 'asc' | 'desc'];

/** Moscow days, both included. Either end may be open. */
export interface DayRange {
  from?: Day | null;
  to?: Day | null;
}

export interface DocumentSpec<Name extends CollectionName = CollectionName> {
  collection: Name;
  id: string;
  /** It never changes, so it is read once and has no listener. */
  fixed?: true;
}

export interface ListSpec<Name extends CollectionName> {
  collection: Name;
  where?: readonly Filter<Name>[];
  orderBy?: readonly Order<Name>[];
  /** The most that a list holds, or the size of a page. */
  limit?: number;
}

/** A list of any collection. */
export interface AnyListSpec {
  collection: CollectionName;
  where?: readonly (readonly [
    string,
    '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains',
    unknown,
  ])[];
  orderBy?: readonly (readonly [string, 'asc' | 'desc'])[];
  limit?: number;
}

/** The order that Firestore gives a list: the stated one, then the other fields that a range filters, by name. */
export function sortOf({ where = [], orderBy = [] }: AnyListSpec): NonNullable<AnyListSpec['orderBy']> {
  const direction = orderBy.at(-1)?.[1] ?? 'asc';
  const ranged = where.filter(([, operator]) => /^[<>!]/.test(operator)).map(([field]) => field);
  const unstated = [...new Set(ranged)].filter((field) => orderBy.every(([stated]) => stated !== field));
  return [...orderBy, ...unstated.sort().map((field) => [field, direction] as const)];
}
