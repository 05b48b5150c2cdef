import { rubles } from '@lepta/domain';
import { repay } from '../driver/money';
import { payOff } from '../driver/servicing';
import { callUnanswered, takePromise } from './calls';
import { borrowerOf, loanIdOf, memberOf, type Cast, type Episode } from './cast';
import { askForNewTerm, offerNewTerm, prepayPart, proposeWaiver, restructure } from './changedLoans';
import { someWithdraw } from './crowd';
import { offer, offerAndWithdraw, sellPart, trade } from './market';
import { readNotifications } from './notifications';
import { cashOutFreeMoney, investSum, sendGathered, someBuyOnMarket } from './orders';
import { topUpTo, withdrawFreeMoney } from './wallets';

interface Story {
  days: number;
  play: Episode['play'];
}

/** A story is played that many days before today, or on the working day before that, and never out of turn. */
const daysAgo = (days: number, play: Episode['play']): Story => ({ days, play });

const block = (cast: Cast, name: string): Promise<unknown> =>
  cast.platform.call(cast.investor, 'blockBorrower', { businessId: borrowerOf(cast, name).id });

/** What happens beside the loans of businesses.ts, oldest first. To show a feature in the demo, add a story here. */
export const STORIES: Story[] = [
  daysAgo(716, (cast) => topUpTo(cast, cast.investor, rubles(15_000))),
  daysAgo(520, (cast) => someWithdraw(cast, 1)),
  // A guarantor pays part of a debt in default.
  daysAgo(318, (cast) =>
    repay(cast.platform, cast.treasurer, loanIdOf(cast, 'Попутный груз'), rubles(74_500)),
  ),
  daysAgo(290, (cast) => someWithdraw(cast, 2)),
  daysAgo(214, ({ platform, admin }) =>
    platform.call(admin, 'saveTariff', { originationFeePercent: 3, sellerFeePercent: 0.5 }),
  ),
  daysAgo(160, (cast) => topUpTo(cast, cast.investor, rubles(50_000))),
  daysAgo(135, (cast) => someWithdraw(cast, 2)),
  // A borrower pays off ten months early.
  daysAgo(117, (cast) => payOff(cast.platform, cast.treasurer, loanIdOf(cast, 'Кедровая мастерская'))),
  daysAgo(83, (cast) => trade(cast, memberOf(cast, 4), memberOf(cast, 58), 99)),
  daysAgo(72, (cast) => prepayPart(cast, 'Сырный погреб', rubles(120_000))),
  daysAgo(68, (cast) => trade(cast, cast.trader, memberOf(cast, 60), 101.5)),
  daysAgo(54, async (cast) => {
    await trade(cast, cast.investor, memberOf(cast, 62), 100.5);
    await withdrawFreeMoney(cast, cast.investor);
  }),
  daysAgo(47, (cast) => block(cast, 'Модный чердак')),
  daysAgo(41, (cast) => someWithdraw(cast, 2)),
  daysAgo(34, (cast) => restructure(cast, 'Быстрая коробка', { months: 15, holidayMonths: 2 })),
  daysAgo(33, (cast) => trade(cast, memberOf(cast, 11), cast.trader, 97)),
  daysAgo(26, async (cast) => {
    await trade(cast, cast.trader, memberOf(cast, 64), 102);
    await cashOutFreeMoney(cast, cast.trader);
  }),
  daysAgo(24, ({ platform, trader }) =>
    platform.confirm(trader, 'placeStandingWithdrawal', { sends: 'income', every: 'week' }),
  ),
  daysAgo(22, (cast) => callUnanswered(cast, 'Пар и веник')),
  daysAgo(20, async (cast) => {
    await offer(cast, memberOf(cast, 8), cast.investor, [99, 100, 98.5, 99.5, 100, 99]);
    await investSum(cast, cast.investor, rubles(8_000));
  }),
  daysAgo(18, (cast) => offerAndWithdraw(cast, cast.investor, 105)),
  daysAgo(17, (cast) => sendGathered(cast, cast.trader)),
  daysAgo(13, (cast) => trade(cast, cast.investor, cast.trader, 101)),
  // The first promise is broken, and the second kept.
  daysAgo(10, (cast) =>
    takePromise(cast, 'Пар и веник', {
      amount: rubles(50_000),
      days: 7,
      note: 'Директор ждёт оплату от заказчика. Звонить лучше до обеда.',
    }),
  ),
  daysAgo(10, (cast) =>
    takePromise(cast, 'Модный чердак', {
      amount: rubles(15_000),
      days: 20,
      note: 'Распродают остатки коллекции, готовы платить частями.',
    }),
  ),
  daysAgo(10, (cast) => sendGathered(cast, cast.trader)),
  daysAgo(9, readNotifications),
  daysAgo(7, (cast) => repay(cast.platform, cast.treasurer, loanIdOf(cast, 'Модный чердак'), rubles(15_000))),
  daysAgo(6, (cast) => trade(cast, cast.trader, cast.investor, 98.5)),
  daysAgo(5, (cast) => offer(cast, memberOf(cast, 1), cast.investor, [96, 100.5])),
  daysAgo(4, (cast) => offer(cast, cast.trader, cast.investor, [97.5, 101, 99, 103.5, 98.2, 100])),
  daysAgo(3, (cast) => offer(cast, cast.investor, cast.trader, [99.5, 102])),
  daysAgo(3, (cast) => sendGathered(cast, cast.trader)),
  daysAgo(2, (cast) => sellPart(cast, cast.investor, memberOf(cast, 66), 100.5)),
  daysAgo(2, (cast) => offer(cast, memberOf(cast, 20), cast.trader, [98, 102.5])),
  daysAgo(2, (cast) => askForNewTerm(cast, 'Город самокатов', { months: 14, holidayMonths: 3 })),
  daysAgo(1, someBuyOnMarket),
  daysAgo(1, (cast) => callUnanswered(cast, 'Попутный груз')),
  daysAgo(1, (cast) => block(cast, 'Горячий вок')),
  daysAgo(1, (cast) => offerNewTerm(cast, 'Тёплый хлеб', { months: 20, holidayMonths: 1 })),
  daysAgo(1, (cast) => proposeWaiver(cast, 'Пар и веник')),
  // Enough for whoever tries the demo to invest, buy and withdraw at once.
  daysAgo(1, (cast) => topUpTo(cast, cast.trader, rubles(35_000))),
  daysAgo(1, (cast) => topUpTo(cast, cast.investor, rubles(35_000))),
];
