import {
  consentId,
  LEGAL_VERSIONS,
  LEGAL_WORDING,
  moscowDay,
  refuse,
  type LegalText,
  type LegalWording,
} from '@lepta/domain';
import earlierTexts from './earlierTexts.json' with { type: 'json' };
import type { Desk, Paper } from './paper';

const EARLIER = earlierTexts as Record<LegalText, object> as Record<LegalText, Record<number, LegalWording>>;

export const wordingOf = (text: LegalText, version: number): LegalWording | undefined =>
  version === LEGAL_VERSIONS[text] ? LEGAL_WORDING[text] : EARLIER[text][version];

export async function legalPaper(
  { store, user, language, say, date }: Desk,
  text: LegalText,
  version: number = LEGAL_VERSIONS[text],
): Promise<Paper> {
  const { title, clauses } = wordingOf(text, version)?.[language] ?? refuse({ reason: 'not-found' });
  const consent = await store.get('consents', consentId(user.id, text, version));
  const accepted = consent ? `, ${say('принята', 'accepted')} ${date(moscowDay(consent.acceptedAt))}` : '';
  return {
    name: `${text}-v${version}`,
    title,
    subtitle: `${say('Редакция', 'Version')} ${version}${accepted}`,
    blocks: [{ clauses }],
  };
}
