import type { CommandOfKind, QuoteOf } from '@lepta/domain';
import { hashKey } from '@tanstack/react-query';

type Confirmed = CommandOfKind<'confirmed'>;

/** What the user knows a quote's fields as. */
export type QuotePart =
  | 'account'
  | 'amount'
  | 'borrower'
  | 'collateral'
  | 'contact'
  | 'fee'
  | 'interest'
  | 'lastDay'
  | 'lateCharge'
  | 'price'
  | 'principal'
  | 'rate'
  | 'rating'
  | 'schedule'
  | 'settings'
  | 'term'
  | 'toPay'
  | 'toReceive'
  | 'yield';

/** `rest` names every field that is not listed. */
const PARTS: { [Name in Confirmed]: { [Field in keyof QuoteOf<Name>]?: QuotePart } & { rest: QuotePart } } = {
  allowNewIdentifier: { rest: 'contact' },
  confirmNewIdentifier: { rest: 'contact' },
  saveBankAccount: { rest: 'account' },
  changePayoutAccount: { rest: 'account' },
  withdraw: { amount: 'amount', rest: 'account' },
  placeStandingWithdrawal: { account: 'account', nextOn: 'schedule', rest: 'settings' },
  startCashOut: { account: 'account', feePercent: 'fee', worstCase: 'toReceive', rest: 'amount' },
  placeAutoInvest: { rest: 'settings' },
  invest: { companyName: 'borrower', rate: 'rate', termMonths: 'term', rest: 'amount' },
  buyBasket: { rest: 'amount' },
  cancelReservation: { companyName: 'borrower', rest: 'amount' },
  acceptTerms: {
    amount: 'amount',
    termMonths: 'term',
    rate: 'rate',
    rating: 'rating',
    scheduleType: 'schedule',
    collateralNote: 'collateral',
    fee: 'fee',
    lateChargeRate: 'lateCharge',
    account: 'account',
    rest: 'toReceive',
  },
  listOffer: {
    principal: 'principal',
    interest: 'interest',
    price: 'price',
    pricePercent: 'price',
    fee: 'fee',
    rest: 'toReceive',
  },
  repriceOffers: { rest: 'price' },
  buyOffer: {
    principal: 'principal',
    interest: 'interest',
    total: 'toPay',
    yieldToMaturity: 'yield',
    rest: 'price',
  },
  requestPrepayment: {
    toSend: 'toPay',
    lastDay: 'lastDay',
    interestSaved: 'interest',
    totalInterest: 'interest',
    rest: 'schedule',
  },
  acceptRestructuring: {
    months: 'term',
    carried: 'interest',
    totalInterest: 'interest',
    lateCharge: 'lateCharge',
    rest: 'schedule',
  },
};

export function quoteChanges<Name extends Confirmed>(
  name: Name,
  before: QuoteOf<Name>,
  after: QuoteOf<Name>,
): QuotePart[] {
  const parts: Partial<Record<string, QuotePart>> = PARTS[name];
  const earlier = new Map(Object.entries(before));
  const changed = Object.entries(after).filter(
    ([field, value]) => hashKey([value]) !== hashKey([earlier.get(field)]),
  );
  return [...new Set(changed.map(([field]) => parts[field] ?? PARTS[name].rest))];
}
