import {
  addMonths,
  FORECAST_TURNS,
  gatheredFrom,
  installmentsOf,
  payByDay,
  type Day,
  type ExpectedReceipt,
} from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { perHour, requireRoom, takeTurn } from '../core/commands/rateLimit';
import { readCalendar, scheduleKey, scheduleOf } from '../portfolio/schedules';

const CALLS_AN_HOUR = 60;

/** A summary does not tell interest from principal, so this reads the positions. */
export const listExpectedReceipts: Handler<'listExpectedReceipts'> = async (
  { store, today },
  _input,
  { id },
) => {
  await store.guarded(async (counting) => {
    const ceilings = [perHour(counting, 'expected-receipts', id, CALLS_AN_HOUR)];
    await requireRoom(counting, ceilings, 'too-many-plans');
    await takeTurn(counting, ceilings);
  });

  const work = store.scratch();
  const calendar = await readCalendar(work);
  const lastDay = addMonths(today, FORECAST_TURNS.month + 1);
  const current = store.collection('positions').where('investorId', '==', id).where('group', '==', 'active');

  const days = new Map<Day, ExpectedReceipt>();
  for await (const positions of store.pages(current)) {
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
  return [...days.values()].sort((a, b) => (a.payBy < b.payBy ? -1 : 1));
};
