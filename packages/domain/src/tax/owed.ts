import { sum, type Kopecks } from '../money';
import type { WalletTax } from './model';
import { incomeTax, taxScaleOf } from './scale';

export function isTaxResident({ residentFrom = {} }: WalletTax, year: number): boolean {
  const stated = Object.keys(residentFrom).map(Number);
  return residentFrom[Math.max(...stated.filter((each) => each <= year))] ?? true;
}

/** The tax on a base, by the scale and the owner's residency in that year. */
export const taxOnBase = (wallet: WalletTax, year: number, base: Kopecks): Kopecks =>
  incomeTax(base, { resident: isTaxResident(wallet, year), scale: taxScaleOf(year) });

/** A year's tax less what has been withheld. Below zero it is an excess, which is the owner's. */
export function taxOwedFor(wallet: WalletTax, year: number): Kopecks {
  const { base = 0, withheld = 0, unwithheld = 0 } = wallet.taxYears?.[year] ?? {};
  return taxOnBase(wallet, year, base) - withheld - unwithheld;
}

/** The years in which it has had taxable income, oldest first. */
export const taxYearsOf = ({ taxYears = {} }: WalletTax): number[] => Object.keys(taxYears).map(Number);

/** What settling would take from the wallet or, below zero, give back to it. */
export const taxOwed = (wallet: WalletTax): Kopecks =>
  sum(taxYearsOf(wallet).map((year) => taxOwedFor(wallet, year)));
