import {
  addDays,
  BUILT_IN_CALENDAR,
  endsTaxYear,
  HOUR,
  nextTaxPeriod,
  rubles,
  startOfMoscowDay,
  taxDeadline,
  taxPeriodOf,
  type Day,
  type InputOf,
} from '@lepta/domain';
import { callSeconded } from '../driver/approvals';
import { settlePayout } from '../driver/money';
import type { Cast, Episode } from './cast';
import { workingDayFrom } from './workingDays';

async function send({ platform, treasurer }: Cast, input: InputOf<'payTax'>): Promise<void> {
  const { payoutId } = await platform.call(treasurer, 'payTax', input);
  const batch = await callSeconded(platform, treasurer, 'createBatch', { payoutIds: [payoutId] });
  await platform.call(treasurer, 'exportBatch', batch);
  await settlePayout(platform, treasurer, payoutId);
}

async function closeAndPay(cast: Cast, periodId: string): Promise<void> {
  await cast.platform.sweep('beginTaxClosing');
  const period = await cast.platform.store.get('taxPeriods', periodId);
  if (period && period.payable > period.sent) await send(cast, { periodId });
}

async function payAhead(cast: Cast, periodId: string): Promise<void> {
  const { store } = cast.platform;
  const withheld = await store.sum(store.collection('wallets'), 'tax');
  const funds = (await store.get('houseAccounts', 'operator'))?.balance ?? 0;
  const amount = (Math.ceil(withheld / rubles(100)) + 1) * rubles(100);
  if (withheld > 0 && amount <= funds) await send(cast, { periodId, advance: { amount } });
}

/** Treasury pays each period on the evening of the next working day. One whose deadline has not passed is left to pay. */
export function taxPayments(opening: Day, today: Day): Episode[] {
  const episodes: Episode[] = [];
  const on = (day: Day, play: Episode['play']): void => {
    if (day < today) episodes.push({ at: startOfMoscowDay(day) + 18 * HOUR, play });
  };
  for (let span = taxPeriodOf(opening); ; span = nextTaxPeriod(span)) {
    const { id, to } = span;
    const deadline = taxDeadline(span, BUILT_IN_CALENDAR);
    if (deadline >= today) return episodes;
    if (endsTaxYear(span)) on(deadline, (cast) => payAhead(cast, id));
    on(workingDayFrom(addDays(to, 1)), (cast) => closeAndPay(cast, id));
  }
}
