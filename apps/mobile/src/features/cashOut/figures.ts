import {
  addDays,
  cashedOut,
  cashOutPrice,
  principalOnSale,
  type CashOut,
  type CashOutOrder,
  type CashOutQuote,
  type Day,
  type Kopecks,
  type Percent,
} from '@lepta/domain';

/** What a plan and a quote have in common. */
export type CashOutFigures = Omit<CashOutQuote, 'account'>;

export const scopeOf = ({ amount }: CashOutOrder): 'sum' | 'everything' =>
  amount === null ? 'everything' : 'sum';

/** The part of the total that needs no buyer. A debt that the wallet does not cover comes out of the reservations. */
export const certainPart = ({ fromWallet, reservations, total }: CashOutFigures, owed: Kopecks): Kopecks =>
  Math.min(total, fromWallet + Math.max(0, reservations.amount - owed));

/** With nothing to cancel or sell, a cash-out is only a withdrawal. */
export const isPlainWithdrawal = ({ reservations, worstCase }: CashOutFigures): boolean =>
  reservations.count + worstCase.count === 0;

const mainFigures = ({ total, fromWallet, reservations, worstCase }: CashOutFigures): string =>
  [total, fromWallet, reservations.amount, worstCase.principal, worstCase.loss].join();

export const differs = (plan: CashOutFigures, quote: CashOutFigures): boolean =>
  mainFigures(plan) !== mainFigures(quote);

/** For a cash-out of everything it is an estimate, with what is unsold at its present price. */
export function leftToSend(cashOut: CashOut, inWallet: Kopecks): Kopecks {
  const { amount, waiting, pricePercent } = cashOut;
  if (amount !== null) return Math.max(0, amount - cashedOut(cashOut));
  return inWallet + Math.round(((principalOnSale(cashOut) + waiting.amount) * pricePercent) / 100);
}

/** Today's, if the server has yet to make it. There is none at the floor. */
export const nextStepDown = (cashOut: CashOut, today: Day): { date: Day; share: Percent } | undefined =>
  [today, addDays(today, 1)]
    .map((date) => ({ date, share: cashOutPrice(cashOut, date) }))
    .find(({ share }) => share < cashOut.pricePercent);
