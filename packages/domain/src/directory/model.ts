import type { Day, Instant } from '../calendar';

/** A bank or a treasury office, as the Bank of Russia's BIK directory lists it. By its BIK. */
export interface ListedBank {
  id: string;
  bankName: string;
  corrAccount: string;
  /** As a payment order writes it: `г. Москва`. */
  city: string;
  /** It has lost its licence, or is being wound up. */
  closed: boolean;
}

/** `directory/current`: the file that the listed banks came from. */
export interface BikDirectory {
  id: string;
  /** The business day that the file is for. */
  day: Day;
  count: number;
  loadedByName: string;
  loadedAt: Instant;
}

/** What a form knows of the BIK that is typed into it. */
export type BankLookup =
  | { state: 'listed'; bank: ListedBank }
  | { state: 'no-bik' | 'looking' | 'unlisted' | 'unreachable'; bank?: never };
