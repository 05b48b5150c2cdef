import type { Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import type { AccountTotals } from './history';

/** The tax on the result so far, or within a `period` as `resultOf` takes it. What is still owed counts today. */
export const taxOnResult = (
  { withheld = {}, taxSettled = {} }: AccountTotals,
  period: string,
  owed: Kopecks,
  today: Day,
): Kopecks =>
  sum(
    [withheld, taxSettled, { [today]: owed }]
      .flatMap((amounts) => Object.entries(amounts))
      .map(([when, amount]) => (when.startsWith(period) ? amount : 0)),
  );
