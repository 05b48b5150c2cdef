import { addDays, addMonths, HOUR, rubles, startOfMoscowDay, type Day } from '@lepta/domain';
import { invest } from '../driver/investing';
import { publishLoan } from '../driver/loans';
import { deposit, settlePayout } from '../driver/money';
import { issueLoan, payDue } from '../driver/servicing';
import { ISSUED, type Business } from './businesses';
import { borrowerOf, type Cast } from './cast';

export const HISTORY_MONTHS = Math.max(...Object.keys(ISSUED).map(Number));

const TICKETS = [8_000, 5_000, 10_000, 6_500, 9_000, 7_000].map(rubles);
const RISKY_TICKET = rubles(3_000);
const TOP_UP_MONTH = 4;
const WITHDRAWAL_MONTH = 2;

/** Loans are issued, and so fall due, on one day of the month: the last was about two weeks ago. */
export function payday(today: Day, monthsAgo: number): Day {
  const latest = addDays(today, -12).replace(/(29|30|31)$/, '28');
  return addMonths(latest, -monthsAgo);
}

export function beginDay({ platform }: Cast, day: Day): void {
  platform.now = startOfMoscowDay(day) + 11 * HOUR;
}

/** Publishes a loan. The demo logins invest, and the crowd's auto-invest takes the rest. */
async function fund(cast: Cast, business: Business, serial: number): Promise<string> {
  const { platform, credit, investor, trader } = cast;
  const { id, macroRating } = await publishLoan(
    platform,
    credit,
    await borrowerOf(cast, business),
    business.loan,
  );
  const ticket = macroRating > 'B' ? RISKY_TICKET : TICKETS[serial % TICKETS.length];
  if (ticket && !business.passedOver) await invest(platform, investor, id, ticket);
  await invest(platform, trader, id, rubles(4_000 + (serial % 5) * 1_000));
  await platform.backend.finishJobs();
  return id;
}

async function moveMoney({ platform, treasurer, investor, trader }: Cast, monthsAgo: number): Promise<void> {
  if (monthsAgo === TOP_UP_MONTH)
    for (const client of [investor, trader]) await deposit(platform, treasurer, client, rubles(120_000));
  if (monthsAgo === WITHDRAWAL_MONTH) {
    const { payoutId } = await platform.confirm(investor, 'withdraw', { amount: rubles(15_000) });
    await settlePayout(platform, treasurer, payoutId);
  }
}

/** Plays the past a month at a time: new loans are funded and issued, and borrowers pay or fail to. */
export async function playHistory(cast: Cast, today: Day, onMonth: (day: Day) => void): Promise<void> {
  const { platform, treasurer } = cast;
  const paying: { id: string; left: number }[] = [];

  for (let monthsAgo = HISTORY_MONTHS; monthsAgo >= 0; monthsAgo--) {
    const day = payday(today, monthsAgo);
    onMonth(day);
    beginDay(cast, addDays(day, -3));
    await moveMoney(cast, monthsAgo);
    const funded: typeof paying = [];
    for (const business of ISSUED[monthsAgo] ?? []) {
      const id = await fund(cast, business, paying.length + funded.length);
      funded.push({ id, left: business.pays ?? business.loan.termMonths });
    }

    beginDay(cast, day);
    for (const loan of paying) if (loan.left-- > 0) await payDue(platform, treasurer, loan.id);
    for (const { id } of funded) await issueLoan(platform, treasurer, id);
    paying.push(...funded);
    await platform.sweep('serviceLoans');
  }
}
