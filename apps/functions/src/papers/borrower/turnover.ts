import { sum, totalOf, type DebtParts, type Kopecks } from '@lepta/domain';

/** How a loan stands at the end of a day. */
export interface Balance extends DebtParts {
  /** Received, and not yet applied. */
  waiting: Kopecks;
  /** Left after the loan was repaid, and not yet returned. Below zero if a returned payment was reversed. */
  excess: Kopecks;
}

export interface Flows {
  /** The part of the principal that was kept at issue. */
  fee: Kopecks;
  waived: Kopecks;
  transferred: Kopecks;
  /** By the operator, in the borrower's place. */
  credited: Kopecks;
  returned: Kopecks;
}

/** A period of one loan, or of several. Principal accrues by being lent. */
export interface Turnover {
  opening: Balance;
  accrued: DebtParts;
  paid: DebtParts;
  flows: Flows;
  closing: Balance;
}

const NO_DEBT: DebtParts = { principal: 0, interest: 0, charge: 0 };
const NO_BALANCE: Balance = { ...NO_DEBT, waiting: 0, excess: 0 };

export const NO_TURNOVER: Turnover = {
  opening: NO_BALANCE,
  accrued: NO_DEBT,
  paid: NO_DEBT,
  flows: { fee: 0, waived: 0, transferred: 0, credited: 0, returned: 0 },
  closing: NO_BALANCE,
};

export const closingPrice = (balance: Balance): Kopecks => totalOf(balance) - balance.waiting;

/** The borrower's money that the platform holds. */
export const moneyHeld = ({ waiting, excess }: Balance): Kopecks => waiting + excess;

export const isBlank = (turnover: Turnover): boolean =>
  Object.values(turnover).every((figures: object) => Object.values(figures).every((amount) => amount === 0));

type Figures<Key extends string> = Record<Key, Kopecks>;

const eachOf = <Key extends string>(like: Figures<Key>, amount: (key: Key) => Kopecks): Figures<Key> =>
  Object.fromEntries((Object.keys(like) as Key[]).map((key) => [key, amount(key)])) as Figures<Key>;

const less = <Key extends string>(whole: Figures<Key>, part: Figures<Key>): Figures<Key> =>
  eachOf(whole, (key) => whole[key] - part[key]);

/** What is left of a period without its first part. */
export const turnoverAfter = (first: Turnover, whole: Turnover): Turnover => ({
  opening: first.closing,
  accrued: less(whole.accrued, first.accrued),
  paid: less(whole.paid, first.paid),
  flows: less(whole.flows, first.flows),
  closing: whole.closing,
});

export function totalTurnover(ofLoans: readonly Turnover[]): Turnover {
  const added = <Key extends string>(pick: (turnover: Turnover) => Figures<Key>): Figures<Key> =>
    eachOf(pick(NO_TURNOVER), (key) => sum(ofLoans.map((each) => pick(each)[key])));
  return {
    opening: added(({ opening }) => opening),
    accrued: added(({ accrued }) => accrued),
    paid: added(({ paid }) => paid),
    flows: added(({ flows }) => flows),
    closing: added(({ closing }) => closing),
  };
}
