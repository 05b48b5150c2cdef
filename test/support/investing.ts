import { rubles, type PublishedLoan } from '@lepta/domain';
import type { LoanOptions } from '../../dev/driver/loans';
import { deposit } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff } from '../../dev/driver/people';
import type { Actor, Platform } from '../../dev/driver/platform';
import { arrangeLoan } from './loans';

/** The people and steps that tests of investing start from. */
export async function arrangeInvesting(platform: Platform) {
  const staff = await addStaff(platform);
  return {
    staff,
    openLoan: async (options: LoanOptions & { name?: string } = {}): Promise<PublishedLoan> => {
      const borrower = await addBorrower(
        platform,
        staff,
        options.name ? { company: { name: options.name } } : {},
      );
      return arrangeLoan(platform, staff, borrower, options);
    },
    investorWith: async (balanceInRubles: number, options?: Parameters<typeof addInvestor>[2]) => {
      const investor = await addInvestor(platform, staff, options);
      await deposit(platform, staff, investor, rubles(balanceInRubles));
      return investor;
    },
    walletOf: ({ id }: Actor) => platform.store.need('wallets', id),
    reservationsOf: ({ id }: Actor) =>
      platform.store.list(platform.store.collection('reservations').where('investorId', '==', id)),
    latest: ({ id }: PublishedLoan) => platform.store.need('loans', id),
  };
}

/** An instance that calls `interfere` before each commit that holds a purchase. */
export function beforePurchases(platform: Platform, interfere: () => unknown) {
  const { connection, tuning } = platform.services;
  return platform.instance({
    tuning: { ...tuning, chunkSize: 10 },
    connection: {
      ...connection,
      async commit(writes) {
        if (writes.some(({ path }) => path.startsWith('reservations/'))) await interfere();
        return connection.commit(writes);
      },
    },
  });
}
