import { sum, type Kopecks, type Percent } from '../money';
import type { Wallet } from '../wallet/model';
import type { Totals } from './model';

/** What an investor stands to lose by one borrower. */
export interface Exposure {
  businessId: string;
  principal: Kopecks;
  reserved: Kopecks;
  total: Kopecks;
  /** Its part of the exposures to all borrowers. */
  share: Percent;
}

export const principalOwedBy = (totals: Totals | null, businessId: string): Kopecks =>
  totals?.principalByBusiness?.[businessId] ?? 0;

export const reservedFor = (wallet: Wallet, businessId: string): Kopecks =>
  wallet.reservedByBusiness?.[businessId] ?? 0;

/** A wallet's `reservedByBusiness` after a further reservation, without the zeros that ended ones have left. */
export const withReservedFor = (
  wallet: Wallet,
  businessId: string,
  amount: Kopecks,
): Record<string, Kopecks> =>
  withoutZeros({ ...wallet.reservedByBusiness, [businessId]: reservedFor(wallet, businessId) + amount });

const withoutZeros = (sums: Record<string, Kopecks>): Record<string, Kopecks> =>
  Object.fromEntries(Object.entries(sums).filter(([, amount]) => amount !== 0));

export function exposureTo(wallet: Wallet, totals: Totals, businessId: string): Exposure {
  const [principal, reserved] = [principalOwedBy(totals, businessId), reservedFor(wallet, businessId)];
  const total = principal + reserved;
  const all = wallet.reserved + sum(Object.values(totals.groups ?? {}).map((group) => group.principal ?? 0));
  return { businessId, principal, reserved, total, share: all > 0 ? (100 * total) / all : 0 };
}

export const largestExposures = (wallet: Wallet, totals: Totals, count: number): Exposure[] =>
  Object.keys({ ...totals.principalByBusiness, ...wallet.reservedByBusiness })
    .map((businessId) => exposureTo(wallet, totals, businessId))
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total || (a.businessId < b.businessId ? -1 : 1))
    .slice(0, count);
