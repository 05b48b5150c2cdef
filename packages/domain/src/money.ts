import * as z from 'zod';

/** A whole number of kopecks. */
export type Kopecks = number;
/** A percentage with at most two decimals: 24.5 is 24.5%. */
export type Percent = number;

/** No single sum passes 10 billion rubles, so totals stay far inside the safe integers. */
export const MAX_AMOUNT: Kopecks = 1_000_000_000_000;

export const rubles = (whole: number): Kopecks => Math.round(whole * 100);

export const basisPoints = (value: Percent): number => Math.round(value * 100);

export const sum = (amounts: readonly number[]): number => amounts.reduce((total, each) => total + each, 0);

/** Divides by a positive denominator, rounding a half away from zero. */
export function divideHalfUp(numerator: bigint, denominator: bigint): number {
  const half = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator + half) / (2n * denominator));
}

/** amount × part / whole. The product can pass 2^53, so it is taken in BigInt. */
export const proportion = (amount: Kopecks, part: number, whole: number): Kopecks =>
  divideHalfUp(BigInt(amount) * BigInt(part), BigInt(whole));

export const percentOf = (amount: Kopecks, share: Percent): Kopecks =>
  proportion(amount, basisPoints(share), 10_000);

/** A positive stored amount. */
export const kopecks = z.int().min(1).max(MAX_AMOUNT);

export const kopecksOrZero = z.int().min(0).max(MAX_AMOUNT);

/** A stored percentage within bounds. */
export const percent = (min: number, max: number): z.ZodNumber =>
  z
    .number()
    .min(min)
    .max(max)
    .refine((value) => basisPoints(value) / 100 === value, 'too-many-decimals');
