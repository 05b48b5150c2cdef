import type { Kopecks, Percent } from '../money';
import type { Wallet } from '../wallet/model';
import type { WalletTax } from './model';
import { isTaxResident, taxOwed } from './owed';
import { incomeTax, taxScaleOf } from './scale';

/** Residency is a fact of the whole calendar year, and holds for later years until it is changed. */
export const withResidency = (wallet: Wallet, year: number, resident: boolean): Wallet => ({
  ...wallet,
  residentFrom: { ...wallet.residentFrom, [year]: resident },
});

/** What becoming a resident would bring back of closed periods' tax. That is the Treasury's, so the operator pays. */
export function refundOfClosedTax(wallet: WalletTax, year: number): Kopecks {
  if (isTaxResident(wallet, year)) return 0;
  const { closedBase = 0, closedTax = 0 } = wallet.taxYears?.[year] ?? {};
  return Math.max(0, closedTax - incomeTax(closedBase, { resident: true, scale: taxScaleOf(year) }));
}

/** A client's word alone neither undoes compliance's finding nor takes the operator's money. */
export const isResidencyFixed = (wallet: WalletTax, year: number): boolean =>
  wallet.foundNonResidentIn === year || refundOfClosedTax(wallet, year) > 0;

/** The rates that the year's income has met, lowest first. */
export function taxRatesMet(wallet: WalletTax, year: number): Percent[] {
  const scale = taxScaleOf(year);
  const base = wallet.taxYears?.[year]?.base ?? 0;
  if (!isTaxResident(wallet, year)) return [scale.nonResident];
  return scale.resident.filter(({ above }) => above === 0 || above < base).map(({ rate }) => rate);
}

/** The tax that is owed: the part that the wallet's money covers, and the part that waits for later credits. */
export function taxCover(wallet: Wallet): { held: Kopecks; short: Kopecks } {
  const owed = Math.max(0, taxOwed(wallet));
  const held = Math.min(owed, wallet.available);
  return { held, short: owed - held };
}
