import { yearOf, type Day } from '../calendar';
import { basisPoints, divideHalfUp, percentOf, rubles, type Kopecks, type Percent } from '../money';

/** A rate on the part of the year's base that lies above a sum, up to the next bracket. */
interface Bracket {
  above: Kopecks;
  rate: Percent;
}

export interface TaxScale {
  fromYear: number;
  resident: readonly [Bracket, ...Bracket[]];
  nonResident: Percent;
}

/** Newest first. A new law is a new entry, and the years before it keep theirs. */
const TAX_SCALES: readonly [TaxScale, ...TaxScale[]] = [
  {
    fromYear: 2025,
    resident: [
      { above: 0, rate: 13 },
      { above: rubles(2_400_000), rate: 15 },
      { above: rubles(5_000_000), rate: 18 },
      { above: rubles(20_000_000), rate: 20 },
      { above: rubles(50_000_000), rate: 22 },
    ],
    nonResident: 30,
  },
];

export const taxScaleOf = (year: number): TaxScale =>
  TAX_SCALES.reduce((newer, older) => (newer.fromYear <= year ? newer : older));

/** What is set aside at each credit, before the year's base or the residency is looked at. */
export const baseTaxRate = (year: number): Percent => taxScaleOf(year).resident[0].rate;

/** The tax on a year's base, rounded half up to whole rubles. */
export function incomeTax(
  yearBase: Kopecks,
  { resident, scale = TAX_SCALES[0] }: { resident: boolean; scale?: TaxScale },
): Kopecks {
  const brackets: readonly Bracket[] = resident ? scale.resident : [{ above: 0, rate: scale.nonResident }];
  const exact = brackets.reduce((total, { above, rate }, index) => {
    const part = Math.min(yearBase, brackets[index + 1]?.above ?? yearBase) - above;
    return total + BigInt(Math.max(0, part)) * BigInt(basisPoints(rate));
  }, 0n);
  return rubles(divideHalfUp(exact, 1_000_000n));
}

/** What is set aside from a credit. Settling later makes it exact. */
export const taxAtCredit = (amount: Kopecks, date: Day): Kopecks =>
  percentOf(amount, baseTaxRate(yearOf(date)));
