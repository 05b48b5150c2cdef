import type { Language, PaperRequest } from '@lepta/domain';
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
