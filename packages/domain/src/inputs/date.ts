import { day, type Day } from '../calendar';
import { readInput, type Input } from './text';

const DAY_FIRST = /^(\d\d?)[ .,/-]+(\d\d?)[ .,/-]+(\d{4})(?: ?г\.?)?$/;
const BARE_DIGITS = /^(\d\d)(\d\d)(\d{4})$/;
const EARLIEST: Day = '1900-01-01';

function readDate(text: string): Day | null {
  const parts = (DAY_FIRST.exec(text) ?? BARE_DIGITS.exec(text))?.slice(1).reverse();
  const date = day.safeParse(parts?.map((part) => part.padStart(2, '0')).join('-') ?? text).data;
  return date && date >= EARLIEST ? date : null;
}

/** `31.01.2027`, `31012027` or `2027-01-31`. The day comes before the month in both languages. */
export const dateInput: Input<Day> = readInput(readDate, 'date');
