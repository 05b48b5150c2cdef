import { earmarked } from '@lepta/domain';
import { bankDetails } from '../../dev/driver/fictional';
import { saveAccount } from '../../dev/driver/money';
import { FIRST, test as base } from './liveLoan';
import { noticesTo, passTo } from './servicing';

/** The investor's fifth of the first two installments. Interest is net of the year's tax: 19 ₽, then 36 ₽ in all. */
export const [PRINCIPAL, INTEREST, NEXT_INTEREST] = [730_00, 148_80 - 19_00, 129_60 - 17_00];
export const RECEIPT = PRINCIPAL + INTEREST;
export const account = bankDetails('person', 77);

async function openOrder(platform, { investor, staff }, loan) {
  const { store } = platform;
  await saveAccount(platform, investor, account);
  const place = (sends = 'repayments', every = 'week') =>
    platform.confirm(investor, 'placeStandingWithdrawal', { sends, every });
  const payouts = async () =>
    (await store.list(store.collection('payouts').where('userId', '==', investor.id)))
      .filter(({ origin }) => origin === 'standing')
      .sort((a, b) => a.createdAt - b.createdAt);
  return {
    place,
    payouts,
    /** A weekly order of Monday 1 March, and the first installment, which goes on 5 April. */
    async gather(sends?) {
      await place(sends);
      await passTo(platform, '2027-04-01');
      await loan.pay(FIRST);
    },
    stored: () => store.need('standingWithdrawals', investor.id),
    gathered: async () => earmarked(await store.need('wallets', investor.id)),
    async sentBy(day) {
      await passTo(platform, day);
      return (await payouts()).map(({ amount }) => amount);
    },
    fail: async (failure) =>
      platform.call(staff, 'failPayout', { payoutId: (await payouts()).at(-1).id, cause: 'Отказ', failure }),
    told: async () =>
      (await noticesTo(platform, investor.id)).filter(({ kind }) => kind.startsWith('standing-withdrawal')),
  };
}

export const test = base.extend<{ order: Awaited<ReturnType<typeof openOrder>> }>({
  order: async ({ platform, desk, loan }, provide) => provide(await openOrder(platform, desk, loan)),
});
