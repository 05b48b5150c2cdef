import { monthsAskedFor, rubles, trackRecord } from '@lepta/domain';
import { addBorrower, type Client } from '../../dev/driver/people';
import type { Actor, Platform } from '../../dev/driver/platform';

export const DECLARED = {
  industry: 'retail',
  region: '16',
  yearsInBusiness: 6,
  annualRevenue: rubles(48_000_000),
  annualProfit: rubles(5_200_000),
  debt: 0,
} as const;

export const recordOf = async ({ store, today }: Platform, businessId: string) =>
  trackRecord(Object.values((await store.need('businesses', businessId)).loans), today);

export async function registerAgain(
  platform: Platform,
  staff: Actor,
  borrower: Client,
  name = borrower.name,
) {
  await platform.call(borrower, 'closeAccount', {});
  return addBorrower(platform, staff, { company: { name, inn: borrower.inn } });
}

/** Twelve months of rising turnover, but for the fourth, which is missing. */
export const arrangeAnalysis = ({ store, today, now }: Platform, id: string, borrower: Actor) =>
  store.guarded((work) =>
    work.set('statementAnalyses', {
      id,
      borrowerId: borrower.id,
      analysedAt: now,
      files: [{ id: 'file', name: 'kl_to_1c.txt', accounts: ['1234'], from: today, to: today, addedAt: now }],
      months: monthsAskedFor(today).map((month, index) => ({
        month,
        coverage: index === 3 ? 'missing' : 'whole',
        inflow: rubles(3_000_000 + 200_000 * index),
        outflow: rubles(2_800_000 + 100_000 * index),
        ...{ taxes: 0, loanPayments: 0, leptaPayments: 0 },
      })),
      accounts: 1,
      customers: [{ name: 'ООО «Главный покупатель»', inflow: rubles(9_000_000), share: 0.2 }],
      lowBalance: { days: 0, of: 365, under: 0 },
      leftOut: { ownTransfers: 0, loans: 0, refunds: 0 },
    }),
  );
