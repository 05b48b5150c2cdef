import type { Day } from './calendar';
import type { Language } from './commands/define';
import type { Kopecks } from './money';

/** Montserrat has no narrow no-break space. */
export const NBSP = '\u00a0';

export const DECIMAL_MARK: Record<Language, string> = { ru: ',', en: '.' };

/** Spaces in both languages: a figure copied from the screen then reads back without ambiguity. */
export const groupDigits = (whole: number): string => String(whole).replace(/\B(?=(\d{3})+$)/g, NBSP);

/** `1 024,10` and `500,00`, for a column of sums. */
export function formatFigure(amount: Kopecks, language: Language): string {
  const size = Math.abs(amount);
  const fraction = DECIMAL_MARK[language] + String(size % 100).padStart(2, '0');
  return `${amount < 0 ? '−' : ''}${groupDigits(Math.floor(size / 100))}${fraction}`;
}

/** `1 024,10 ₽`, and `500 ₽` when there are no kopecks. */
export const formatRubles = (amount: Kopecks, language: Language): string =>
  `${formatFigure(amount, language).replace(/[.,]00$/, '')}${NBSP}₽`;

/** `31.01.2027`, as papers, messages and bank files write it. */
export const dottedDate = (date: Day): string => date.split('-').reverse().join('.');
