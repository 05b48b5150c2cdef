import {
  addMonths,
  FORECAST_TURNS,
  gatheredFrom,
  installmentsOf,
  isWithholdingOn,
  payByDay,
  TAX_SETTINGS_ID,
  taxOnBase,
  yearOf,
  type Day,
  type ExpectedReceipt,
  type TaxSettings,
  type Wallet,
} from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { countHourly } from '../core/commands/rateLimit';
import { readCalendar, scheduleKey, scheduleOf } from '../portfolio/schedules';

const CALLS_AN_HOUR = 60;
/** What `installmentsOf` needs. Most of a position is its receipts. */
const CLAIM_FIELDS = ['loanId', 'scheduleVersion', 'terms', 'lo', 'hi', 'paidInstallments', 'ahead'] as const;

/** Takes from each day's income, in order, what it adds to its year's tax. */
function netOfTax(days: ExpectedReceipt[], wallet: Wallet, settings: TaxSettings | null): ExpectedReceipt[] {
  const bases: Record<number, number> = {};
  return days.map((day) => {
    if (wallet.heldByCompany || !isWithholdingOn(settings, day.payBy)) return day;
    const year = yearOf(day.payBy);
    const before = bases[year] ?? wallet.taxYears?.[year]?.base ?? 0;
    bases[year] = before + day.income;
    const tax = taxOnBase(wallet, year, bases[year]) - taxOnBase(wallet, year, before);
    return { ...day, income: Math.max(0, day.income - tax) };
  });
}

/** A summary does not tell interest from principal, so this reads the positions. */
export const listExpectedReceipts: Handler<'listExpectedReceipts'> = async (
  { store, today },
  _input,
  { id },
) => {
  await countHourly(store, 'expected-receipts', id, CALLS_AN_HOUR, 'too-many-plans');

  const work = store.scratch();
  const calendar = await readCalendar(work);
  const lastDay = addMonths(today, FORECAST_TURNS.month + 1);
  const current = store.collection('positions').where('investorId', '==', id).where('group', '==', 'active');

  const days = new Map<Day, ExpectedReceipt>();
  for await (const positions of store.pages(current.select(...CLAIM_FIELDS) as typeof current)) {
    await work.load(positions.map(scheduleKey));
    for (const position of positions) {
      for (const installment of installmentsOf(position, await scheduleOf(work, position))) {
        const payBy = payByDay(installment.dueDate, calendar);
        if (payBy > lastDay) break;
        const { principal, income } = gatheredFrom(installment);
        const day = days.get(payBy) ?? { principal: 0, income: 0 };
        days.set(payBy, { payBy, principal: day.principal + principal, income: day.income + income });
      }
    }
  }
  const gross = [...days.values()].sort((a, b) => (a.payBy < b.payBy ? -1 : 1));
  const wallet = await work.get('wallets', id);
  return wallet ? netOfTax(gross, wallet, await work.get('taxSettings', TAX_SETTINGS_ID)) : gross;
};
