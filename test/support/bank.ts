import { rubles, type HouseAccount, type Kopecks } from '@lepta/domain';
import { personInn } from '../../dev/driver/fictional';
import { deposit, enterPayment, saveAccount } from '../../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Actor, Platform } from '../../dev/driver/platform';
import { importStatement, statementFile, type Movement, type paidIn } from '../../dev/driver/statements';
import { test as base } from './platform';

export const stranger = { name: 'Чужов Олег Петрович', inn: personInn() };

/** Types in a transfer that a statement would show. */
export const byHand = (
  platform: Platform,
  { staff, investor }: Record<'staff' | 'investor', Actor>,
  { amount, number, payer }: ReturnType<typeof paidIn>,
  targetId = investor.id,
) => enterPayment(platform, staff, { to: 'investor', targetId, amount, number, payerAccount: payer.account });

/** An operator with a bank account, two treasurers and an investor with an empty wallet. */
export async function openTreasury(platform: Platform) {
  const staff = await addStaff(platform);
  const colleague = await addStaff(platform, ['treasury']);
  const operator = await setUpOperator(platform, staff, { approver: colleague });
  const investor = await addInvestor(platform, staff);
  const { store } = platform;
  return {
    staff,
    colleague,
    operator,
    investor,
    available: async (id = investor.id) => (await store.need('wallets', id)).available,
    house: async (account: HouseAccount) => (await store.get('houseAccounts', account))?.balance ?? 0,
    unmatched: () => store.list(store.collection('bankPayments').where('status', '==', 'unmatched')),
    import: async (movements: Movement[], opening?: Kopecks) =>
      importStatement(platform, staff, await statementFile(platform, movements, opening)),
    /** Deposits the amount and asks for it back. */
    async withdrawal(amount = rubles(1000)) {
      await deposit(platform, staff, investor, amount);
      await saveAccount(platform, investor);
      return store.need('payouts', (await platform.confirm(investor, 'withdraw', { amount })).payoutId);
    },
  };
}

export const test = base.extend<{ desk: Awaited<ReturnType<typeof openTreasury>> }>({
  desk: async ({ platform }, provide) => provide(await openTreasury(platform)),
});
