import { sum } from '../money';

const weigh = (digits: string, weights: readonly number[]): number =>
  sum(Array.from(digits, (digit, place) => Number(digit) * (weights[place % weights.length] ?? 0)));

const INN_WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];

/** The digit that follows the first 9 digits of a company's INN, or the first 10 or 11 of a person's. */
export const innControlDigit = (head: string): string =>
  String((weigh(head, INN_WEIGHTS.slice(-head.length)) % 11) % 10);

export const ogrnControlDigit = (head: string): string => String((Number(head) % 11) % 10);

export const ogrnipControlDigit = (head: string): string => String((Number(head) % 13) % 10);

const keyHolds = (digits: string): boolean => weigh(digits, [7, 1, 3]) % 10 === 0;

/** A client's account is keyed with its bank's number, the last three digits of the BIK. */
export const accountFitsBik = (account: string, bik: string): boolean => keyHolds(bik.slice(6) + account);

/** A correspondent account is keyed with the number of the central bank's branch. */
export const corrAccountFitsBik = (account: string, bik: string): boolean =>
  keyHolds(`0${bik.slice(4, 6)}${account}`);
