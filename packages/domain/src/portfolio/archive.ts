import { monthOf, type Day, type Instant, type Month } from '../calendar';
import { sum, type Kopecks } from '../money';
import { accumulate } from './contribution';
import type { Summary, SummaryArchive } from './model';

const DAILY = ['traded', 'received', 'withheld', 'expected', 'putIn'] as const;
/** The maps that gain an entry with each day or borrower. */
const LONG = [...DAILY, 'principalByBusiness'] as const;

/** A summary with fewer entries in its long maps is light enough as it is. */
export const ENTRIES_WORTH_ARCHIVING = 200;

type LongMaps = Record<(typeof LONG)[number], Record<string, Kopecks>>;
/** Each month's amounts, from its first day on. */
type Months = Record<Month, Kopecks[]>;
type Packed = Record<(typeof DAILY)[number], Months> & Pick<LongMaps, 'principalByBusiness'>;

const DAY_ENDINGS = Array.from({ length: 31 }, (_, index) => `-${String(index + 1).padStart(2, '0')}`);

const each = <Field extends string, Value>(
  fields: readonly Field[],
  valueOf: (field: Field) => Value,
): Record<Field, Value> =>
  Object.fromEntries(fields.map((field) => [field, valueOf(field)])) as Record<Field, Value>;

const longMapsOf = (summary: Omit<Summary, 'id'>): LongMaps => each(LONG, (field) => summary[field] ?? {});

function inMonths(days: Record<Day, Kopecks>): Months {
  const months: Months = {};
  for (const [date, amount] of Object.entries(days)) {
    const amounts = (months[monthOf(date)] ??= []);
    const index = Number(date.slice(8)) - 1;
    while (amounts.length < index) amounts.push(0);
    amounts[index] = amount;
  }
  return months;
}

function inDays(months: Months): Record<Day, Kopecks> {
  const days: Record<Day, Kopecks> = {};
  for (const [month, amounts] of Object.entries(months))
    amounts.forEach((amount, index) => {
      if (amount !== 0) days[month + DAY_ENDINGS[index]] = amount;
    });
  return days;
}

/**
 * A stored summary with its archive added in, which is what every figure by day or by borrower needs. It is
 * undefined if the archive is not the one that the summary goes on from.
 */
export function wholeSummary(summary: Summary, archive: SummaryArchive | null = null): Summary | undefined {
  const { archivedAt, ...rest } = summary;
  if (archivedAt === undefined) return summary;
  if (archive?.archivedAt !== archivedAt) return undefined;
  const packed = JSON.parse(archive.packed) as Packed;
  const maps = {
    ...each(DAILY, (field) => inDays(packed[field])),
    principalByBusiness: packed.principalByBusiness,
  };
  return { ...rest, ...accumulate(maps, longMapsOf(summary)) };
}

export const isWorthArchiving = (summary: Summary): boolean =>
  sum(Object.values(longMapsOf(summary)).map((map) => Object.keys(map).length)) >= ENTRIES_WORTH_ARCHIVING;

/** A whole summary as the two documents that store it, without its zeros. */
export function archived(whole: Summary, archivedAt: Instant): { summary: Summary; archive: SummaryArchive } {
  const { id, valued = {} } = whole;
  const totals = accumulate({}, { ...longMapsOf(whole), valued });
  const maps = longMapsOf(totals);
  const packed: Packed = { ...maps, ...each(DAILY, (field) => inMonths(maps[field])) };
  return {
    summary: { ...whole, ...longMapsOf({}), valued: totals.valued ?? {}, archivedAt },
    archive: { id, archivedAt, packed: JSON.stringify(packed) },
  };
}
