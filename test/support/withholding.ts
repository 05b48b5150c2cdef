import { rubles, spendable, startOfMoscowDay, HOUR } from '@lepta/domain';
import { callSeconded } from '../../dev/driver/approvals';
import { saveAccount } from '../../dev/driver/money';
import { payDue } from '../../dev/driver/servicing';
import { test as base } from './bank';
import { arrangeIssuedLoan } from './servicing';

async function openTaxpayer(platform, { staff, investor }) {
  await saveAccount(platform, investor);
  const wallet = ({ id } = investor) => platform.store.need('wallets', id);
  /** Moves the clock to a day's noon, and runs nothing. */
  const goTo = (day) => void (platform.now = startOfMoscowDay(day) + 12 * HOUR);
  return {
    wallet,
    goTo,
    /** The only lender of a loan issued today. 36,500 ₽ earns 24 ₽ a day: 744 ₽ by 1 April, 648 ₽ more by 1 May. */
    lend: (inRubles = 36_500, { lender = investor, ...terms } = {}) =>
      arrangeIssuedLoan(platform, staff, [[lender, rubles(inRubles)]], {
        termMonths: 10,
        scheduleType: 'equalPrincipal',
        ...terms,
      }),
    async payOn(day, { id }) {
      goTo(day);
      await payDue(platform, staff, id);
    },
    async closeOn(day) {
      goTo(day);
      await platform.sweep('beginTaxClosing');
    },
    setResident: (taxResident) => platform.call(investor, 'declareTaxResidency', { taxResident }),
    proveResident: () =>
      callSeconded(platform, staff, 'setTaxResidency', {
        userId: investor.id,
        taxResident: true,
        cause: 'Табель',
      }),
    withdrawAll: async () => platform.confirm(investor, 'withdraw', { amount: spendable(await wallet()) }),
    period: (id) => platform.store.need('taxPeriods', id),
    async records() {
      const { store } = platform;
      const all = await store.list(store.collection('taxRecords').where('inn', '==', investor.inn));
      return all.sort((a, b) => a.periodId.localeCompare(b.periodId));
    },
  };
}

export const test = base.extend<{ tax: Awaited<ReturnType<typeof openTaxpayer>> }>({
  tax: async ({ platform, desk }, provide) => provide(await openTaxpayer(platform, desk)),
});
