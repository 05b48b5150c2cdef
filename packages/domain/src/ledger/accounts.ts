import type { Kopecks } from '../money';

const HOUSE = { collection: 'houseAccounts', field: 'balance' } as const;

/**
 * Every kind of account: where its balance is stored, its line in the books that are reconciled with the bank,
 * and whether it may stand below zero once all jobs have finished.
 */
export const ACCOUNT_KINDS = {
  available: { collection: 'wallets', field: 'available', line: 'wallets', mayBeNegative: false },
  reserved: { collection: 'wallets', field: 'reserved', line: 'reservations', mayBeNegative: false },
  /** What a basket may still spend. */
  held: { collection: 'wallets', field: 'held', line: 'reservations', mayBeNegative: false },
  /** What a client owes the operator, whose funds cover it meanwhile. It is no money, so it is in no line. */
  debt: { collection: 'wallets', field: 'debt', line: null, mayBeNegative: false },
  /** The other side of every debt: its balance is minus what all clients owe. */
  debtors: { ...HOUSE, line: null, mayBeNegative: true },
  /** A borrower's money that has not yet gone to holders. */
  loan: { collection: 'loanAccounts', field: 'balance', line: 'loanAccounts', mayBeNegative: false },
  /** Income tax withheld from a person, until its period closes. */
  tax: { collection: 'wallets', field: 'tax', line: 'tax', mayBeNegative: false },
  /** The tax of closed periods, until it is paid to the Treasury. */
  taxDue: { ...HOUSE, line: 'tax', mayBeNegative: false },
  payouts: { ...HOUSE, line: 'payouts', mayBeNegative: false },
  unmatched: { ...HOUSE, line: 'unmatched', mayBeNegative: false },
  /** Fees in; bank charges and staff errors out. */
  operator: { ...HOUSE, line: 'operator', mayBeNegative: true },
  /** It clears a trade within one commit, so it always stands at zero. */
  market: { ...HOUSE, line: null, mayBeNegative: false },
  /** The outside world: its balance is minus what the bank holds. */
  bank: { ...HOUSE, line: null, mayBeNegative: true },
} as const;

type Kinds = typeof ACCOUNT_KINDS;
export type AccountKind = keyof Kinds;

/** The platform has one account of each of these kinds, named as the kind is. */
export type HouseAccount = {
  [Kind in AccountKind]: Kinds[Kind] extends typeof HOUSE ? Kind : never;
}[AccountKind];

export type Account = HouseAccount | `${Exclude<AccountKind, HouseAccount>}:${string}`;

export const availableOf = (userId: string): Account => `available:${userId}`;
export const reservedOf = (userId: string): Account => `reserved:${userId}`;
export const heldOf = (userId: string): Account => `held:${userId}`;
export const debtOf = (userId: string): Account => `debt:${userId}`;
export const taxOf = (userId: string): Account => `tax:${userId}`;
export const loanAccountOf = (loanId: string): Account => `loan:${loanId}`;

/** An account's kind, with the id of the document that holds its balance. */
export function placeOf(account: Account): { kind: AccountKind; id: string } {
  const colon = account.indexOf(':');
  return {
    kind: (colon < 0 ? account : account.slice(0, colon)) as AccountKind,
    id: account.slice(colon + 1),
  };
}

export type BookLine = NonNullable<Kinds[AccountKind]['line']>;

/** Whose the money in the bank is. */
export const BOOK_LINES: BookLine[] = [
  ...new Set(Object.values(ACCOUNT_KINDS).flatMap(({ line }) => line ?? [])),
];

/** The balance of a house account, by its name, or of a loan's account, by loan id. */
export interface AccountBalance {
  id: string;
  balance: Kopecks;
}
