import {
  DECIMAL_MARK,
  dottedDate,
  earlierDay,
  formatFigure,
  formatRubles,
  refuse,
  type Clause,
  type Day,
  type Kopecks,
  type Language,
  type Percent,
  type Period,
  type User,
} from '@lepta/domain';
import type { Store } from '../core/store/store';

export type Fact = [label: string, value: string];

export interface Table {
  /** A width of `*` takes what is left. */
  columns: { title: string; width: number | '*'; align?: 'right' }[];
  rows: string[][];
  /** Its last row stands out. */
  endsInTotal?: boolean;
}

/** An `unbroken` block is short, and stays on one page. */
export type Block = { heading?: string; unbroken?: boolean } & (
  { facts: Fact[] } | { clauses: Clause[] } | { table: Table }
);

/** A document's content, with nothing of its look. */
export interface Paper {
  name: string;
  title: string;
  subtitle: string;
  /** A contract names the operator as it was at the signing. Any other paper names it as it is. */
  operatorName?: string | null;
  blocks: Block[];
}

export interface Wording {
  language: Language;
  say(ru: string, en: string): string;
  money(amount: Kopecks): string;
  /** A sum in a column: always with kopecks, and with no currency. */
  figure(amount: Kopecks): string;
  percent(value: Percent): string;
  date(day: Day): string;
}

/** What writing a client's paper takes: whose it is, the records, and its language. */
export interface Desk extends Wording {
  store: Store;
  user: User;
  today: Day;
}

export const wordingIn = (language: Language): Wording => ({
  language,
  say: (ru, en) => ({ ru, en })[language],
  money: (amount) => formatRubles(amount, language),
  figure: (amount) => formatFigure(amount, language),
  percent: (value) => `${String(value).replace('.', DECIMAL_MARK[language])}%`,
  date: dottedDate,
});

export function periodUntilToday({ today }: Pick<Desk, 'today'>, period: Period): Period {
  const to = earlierDay(period.to, today);
  return period.from <= to ? { from: period.from, to } : refuse({ reason: 'period-reversed' });
}
