import { consentId, LEGAL_VERSIONS, type LegalText } from '@lepta/domain';
import type { Work } from '../store/work';

/** Drafts the acceptance of each text's current version. An earlier acceptance of it keeps its date. */
export async function recordConsent(work: Work, userId: string, texts: readonly LegalText[]): Promise<void> {
  await work.load(texts.map((text) => ['consents', consentId(userId, text)]));
  for (const text of texts) {
    const id = consentId(userId, text);
    if (work.peek('consents', id)) continue;
    work.create('consents', { id, userId, text, version: LEGAL_VERSIONS[text], acceptedAt: work.now });
  }
}
