import {
  DECIMAL_MARK,
  formatRubles,
  groupDigits,
  MINUTE,
  MOSCOW_OFFSET,
  moscowDay,
  NBSP,
  type Day,
  type Instant,
  type Kopecks,
  type Language,
  type Month,
  type Percent,
} from '@lepta/domain';
import { format as formatDate } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';

/** Figures and dates as text. Dates and times are Moscow's, wherever the device is. */
export interface Format {
  /** `1 024,10 ₽` */
  money: (amount: Kopecks) => string;
  /** `money` that shows even while balances are hidden. */
  unmaskedMoney: (amount: Kopecks) => string;
  /** `+1 024,10 ₽` */
  signedMoney: (amount: Kopecks) => string;
  /** `1024,10`, to fill a field with. The field groups the digits. */
  typedMoney: (amount: Kopecks) => string;
  /** `1,2 млн ₽` */
  compactMoney: (amount: Kopecks) => string;
  /** `12 400` */
  number: (value: number, decimals?: number) => string;
  /** `24,5%`, with up to two decimals unless told otherwise. */
  percent: (value: Percent, decimals?: number) => string;
  /** An effective rate: `26,8%`, `—` when there is none, or `> 999%`. */
  rate: (value: number | null) => string;
  /** `7 янв. 2027` */
  day: (when: Day | Instant) => string;
  /** `7 января 2027` */
  longDay: (when: Day | Instant) => string;
  /** `07.01.2027` */
  numericDay: (when: Day | Instant) => string;
  /** `январь` */
  month: (month: Month) => string;
  /** `янв.` */
  shortMonth: (month: Month) => string;
  /** `14:05` */
  time: (instant: Instant) => string;
  /** `7 янв. 2027, 14:05` */
  dateTime: (instant: Instant) => string;
  /** `5 минут назад` */
  age: (instant: Instant, now: Instant) => string;
}

const LOCALES = { ru, en: enUS };
const JUST_NOW = { ru: 'только что', en: 'just now' };
const HIGHEST_RATE = 999;
const SCALES: Record<Language, string[]> = {
  ru: ['', `${NBSP}тыс.`, `${NBSP}млн`, `${NBSP}млрд`, `${NBSP}трлн`],
  en: ['', 'K', 'M', 'B', 'T'],
};

function formatFor(language: Language): Format {
  const number = (value: number, decimals = 0): string => {
    const size = Math.round(Math.abs(value) * 10 ** decimals) / 10 ** decimals;
    const [, fraction] = String(size).split('.');
    const sign = value < 0 && size > 0 ? '−' : '';
    return sign + groupDigits(Math.floor(size)) + (fraction ? DECIMAL_MARK[language] + fraction : '');
  };
  const percent = (value: Percent, decimals = 2): string => `${number(value, decimals)}%`;
  const date =
    (pattern: string) =>
    (when: Day | Instant): string => {
      const localNoon = new Date(`${typeof when === 'number' ? moscowDay(when) : when}T12:00:00`);
      return formatDate(localNoon, pattern, { locale: LOCALES[language] });
    };
  const day = date(`d${NBSP}MMM${NBSP}yyyy`);
  const time = (instant: Instant): string => new Date(instant + MOSCOW_OFFSET).toISOString().slice(11, 16);

  return {
    money: (amount) => formatRubles(amount, language),
    unmaskedMoney: (amount) => formatRubles(amount, language),
    signedMoney: (amount) => (amount > 0 ? '+' : '') + formatRubles(amount, language),
    typedMoney: (amount) => formatRubles(amount, language).replace(/[\s₽]/g, ''),
    compactMoney: (amount) => {
      const scaled = (power: number): number => amount / 100 / 1000 ** power;
      const power = SCALES[language].findIndex((_, each) => Math.abs(scaled(each)) < 999.95);
      return `${number(scaled(power), power === 0 ? 0 : 1)}${SCALES[language][power]}${NBSP}₽`;
    },
    number,
    percent,
    rate: (value) => {
      if (value === null) return '—';
      return value > HIGHEST_RATE ? `>${NBSP}${HIGHEST_RATE}%` : percent(value, 1);
    },
    day,
    longDay: date(`d${NBSP}MMMM yyyy`),
    numericDay: date('dd.MM.yyyy'),
    month: (month) => date('LLLL')(`${month}-01`),
    shortMonth: (month) => date('LLL')(`${month}-01`),
    time,
    dateTime: (instant) => `${day(instant)}, ${time(instant)}`,
    age: (instant, now) =>
      now - instant < MINUTE
        ? JUST_NOW[language]
        : formatDistanceStrict(instant, now, { addSuffix: true, locale: LOCALES[language] }),
  };
}

export const formats: Record<Language, Format> = { ru: formatFor('ru'), en: formatFor('en') };

export const MASK = '••••';

const dots = (): string => `${MASK}${NBSP}₽`;
const masked = (format: Format): Format => ({
  ...format,
  money: dots,
  signedMoney: dots,
  compactMoney: dots,
});

export const maskedFormats: Record<Language, Format> = { ru: masked(formats.ru), en: masked(formats.en) };
