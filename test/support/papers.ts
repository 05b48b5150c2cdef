import type { Language, PaperRequest } from '@lepta/domain';
import { extractText } from 'unpdf';
import type { Actor, Platform } from '../../dev/driver/platform';

/** The text of a paper's PDF, with plain spaces. */
export async function readPaper(
  platform: Platform,
  actor: Actor,
  paper: PaperRequest,
  language: Language = 'ru',
) {
  const { base64 } = await platform.call(actor, 'renderPaper', { paper, language });
  const { text } = await extractText(Uint8Array.from(Buffer.from(base64, 'base64')));
  return text.join('\n').replaceAll('\u00a0', ' ');
}
