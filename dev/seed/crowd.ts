import assert from 'node:assert';
import {
  addDays,
  checkFilters,
  isPublished,
  leftToRaise,
  PRESETS,
  rubles,
  type Day,
  type Strategy,
} from '@lepta/domain';
import { Dice } from '../driver/dice';
import { BUY_ANYTHING, switchOnAutoInvest } from '../driver/investing';
import { saveAccount } from '../driver/money';
import { addInvestor } from '../driver/people';
import { paidIn, type Movement } from '../driver/statements';
import { CROWD_EMAILS, fullNameOf, type Cast, type Episode, type Member } from './cast';
import { catchUpWithBank } from './statements';
import { withdrawFreeMoney } from './wallets';
import { officeTime, workingDayBy } from './workingDays';

const OPENED_DAYS_AGO = 760;
/** Nobody may put more than 10,000 ₽ in a loan, so the first loan takes this many. They join in the first weeks. */
const PIONEERS = 57;

interface Newcomer {
  identifier: string;
  fullName: string;
  daysAgo: number;
  strategy: Strategy | null;
}

// Most use auto-invest, which fills a loan in one commit. Large tickets keep its holders, and so the seeding, short.
function newcomer(identifier: string, index: number): Newcomer {
  const dice = new Dice(identifier);
  const person = { identifier, fullName: fullNameOf(index) };
  if (index < PIONEERS) {
    const amountPerLoan = rubles(index % 6 ? 10_000 : dice.pick([7_000, 7_500, 8_000, 9_000]));
    const daysAgo = OPENED_DAYS_AGO - dice.between(1, 35);
    return { ...person, daysAgo, strategy: { ...BUY_ANYTHING, amountPerLoan } };
  }

  // The rest come ever more often.
  const stillToCome = CROWD_EMAILS.length - index;
  const daysAgo = 3 + Math.round(stillToCome ** 1.75);
  if (index % 2) return { ...person, daysAgo, strategy: null };
  const { ratings } = dice.pick([PRESETS.careful, PRESETS.balanced, PRESETS.balanced, PRESETS.bold]);
  const amountPerLoan = rubles(dice.pick([5_000, 8_000, 10_000, 10_000]));
  return { ...person, daysAgo, strategy: { ...BUY_ANYTHING, ratings, amountPerLoan } };
}

export const NEWCOMERS = CROWD_EMAILS.map(newcomer);

async function join(cast: Cast, { identifier, fullName, strategy }: Newcomer): Promise<void> {
  const investor = await addInvestor(cast.platform, cast.compliance, { identifier, fullName });
  if (strategy) await switchOnAutoInvest(cast.platform, investor, strategy);
  cast.crowd.push({ ...investor, strategy });
}

export const arrivals = (today: Day): Episode[] =>
  NEWCOMERS.map((each) => ({
    at: officeTime(workingDayBy(addDays(today, -each.daysAgo)), new Dice(each.fullName)),
    play: (cast) => join(cast, each),
  }));

async function notYetIn({ platform: { store }, crowd }: Cast, loanId: string): Promise<Member[]> {
  const reservations = await store.list(store.collection('reservations').where('loanId', '==', loanId));
  return crowd.filter(({ id }) => !reservations.some(({ investorId }) => investorId === id));
}

/** Those who pick loans by hand, and have nothing in this one. */
export const handPickers = async (cast: Cast, loanId: string): Promise<Member[]> =>
  (await notYetIn(cast, loanId)).filter(({ strategy }) => !strategy);

/** Those whose auto-invest had no money for a loan send some, until it is full or all of them are in it. */
export async function topUpFor(cast: Cast, loanId: string): Promise<void> {
  const loan = await cast.platform.store.need('loans', loanId);
  assert(isPublished(loan));
  const dice = new Dice(loan.purpose);
  const outside = await notYetIn(cast, loanId);

  // A different member is the first to pay for each loan.
  const first = dice.between(0, outside.length - 1);
  const transfers: Movement[] = [];
  let left = leftToRaise(loan);
  for (const member of [...outside.slice(first), ...outside.slice(0, first)]) {
    if (left <= 0) break;
    if (!member.strategy || checkFilters(member.strategy, loan)) continue;
    const amount = rubles(dice.pick([20_000, 25_000, 30_000, 35_000, 45_000, 50_000, 75_000]));
    transfers.push(paidIn(member, amount, `${member.reference} Пополнение счёта инвестора`));
    left -= member.strategy.amountPerLoan;
  }
  if (transfers.length > 0) await catchUpWithBank(cast, transfers);
}

/** The members with the most free money. */
export async function richest({ platform: { store }, crowd }: Cast, count: number): Promise<Member[]> {
  const wallets = await store.list(store.collection('wallets').orderBy('available', 'desc'));
  return wallets.flatMap((wallet) => crowd.filter(({ id }) => id === wallet.id)).slice(0, count);
}

export async function someWithdraw(cast: Cast, count: number): Promise<void> {
  for (const member of await richest(cast, count)) {
    await saveAccount(cast.platform, member);
    await withdrawFreeMoney(cast, member);
  }
}
