import { dayNumber, yearOf, type Day } from '../calendar';
import { basisPoints, divideHalfUp, type Kopecks, type Percent } from '../money';

/** A day is a whole number of these parts in a year of either length. */
const YEAR_PARTS = 365 * 366;

function partsBetween(from: Day, to: Day): number {
  let parts = 0;
  for (let year = yearOf(from); year <= yearOf(to); year++) {
    const eve = `${year - 1}-12-31`;
    const end = `${year}-12-31`;
    const days = dayNumber(to < end ? to : end) - dayNumber(from > eve ? from : eve);
    parts += (Math.max(0, days) * YEAR_PARTS) / (dayNumber(end) - dayNumber(eve));
  }
  return parts;
}

/** Interest from the day after `from` through `to`, each day over its own year's length, rounded once. */
export const interestBetween = (balance: Kopecks, rate: Percent, from: Day, to: Day): Kopecks =>
  divideHalfUp(
    BigInt(balance) * BigInt(basisPoints(rate)) * BigInt(partsBetween(from, to)),
    BigInt(10_000 * YEAR_PARTS),
  );
