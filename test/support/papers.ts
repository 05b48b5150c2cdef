import type { Language, PaperRequest, Period } from '@lepta/domain';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import type { Actor, Platform } from '../../dev/driver/platform';

/** With plain spaces. */
export async function textOfPdf({ base64 }: { base64: string }) {
  const { text } = await extractText(Uint8Array.from(Buffer.from(base64, 'base64')));
  return text.join('\n').replaceAll('\u00a0', ' ');
}

export async function readPaper(
  platform: Platform,
  actor: Actor,
  paper: PaperRequest,
  language: Language = 'ru',
) {
  return textOfPdf(await platform.call(actor, 'renderPaper', { paper, language }));
}

/** A borrower's monthly CSV: its rows by their English titles, with sums in kopecks. */
export async function readMonths(platform: Platform, borrower: Actor, period: Period) {
  const paper = { kind: 'months', ...period } as const;
  const { base64 } = await platform.call(borrower, 'renderPaper', { paper, language: 'en' });
  return Papa.parse(Buffer.from(base64, 'base64').toString(), {
    header: true,
    delimiter: ';',
    transformHeader: (title) => title.replace(', ₽', ''),
    transform: (cell) => (/^-?\d+,\d\d$/.test(cell) ? Number(cell.replace(',', '')) : cell),
  }).data;
}
