import { consentId, LEGAL_VERSIONS, LEGAL_WORDING, moscowDay, type LegalText } from '@lepta/domain';
import type { Desk, Paper } from './paper';

export async function legalPaper(
  { store, user, language, say, date }: Desk,
  text: LegalText,
): Promise<Paper> {
  const { title, clauses } = LEGAL_WORDING[text][language];
  const consent = await store.get('consents', consentId(user.id, text));
  const accepted = consent ? `, ${say('принята', 'accepted')} ${date(moscowDay(consent.acceptedAt))}` : '';
  const version = LEGAL_VERSIONS[text];
  return {
    name: `${text}-v${version}`,
    title,
    subtitle: `${say('Редакция', 'Version')} ${version}${accepted}`,
    blocks: [{ clauses }],
  };
}
