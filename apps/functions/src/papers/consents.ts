import { consentId, LEGAL_VERSIONS, refuse, type LegalText } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import type { Work } from '../core/store/work';

/** Drafts the acceptance of each text's current version. An earlier acceptance of it keeps its date. */
export async function recordConsent(work: Work, userId: string, texts: readonly LegalText[]): Promise<void> {
  await work.load([
    ['users', userId],
    ...texts.map((text) => ['consents', consentId(userId, text)] as const),
  ]);
  const acceptedVersions = { ...(await work.need('users', userId)).acceptedVersions };
  for (const text of texts) {
    const id = consentId(userId, text);
    const version = LEGAL_VERSIONS[text];
    if (!work.peek('consents', id))
      work.create('consents', { id, userId, text, version, acceptedAt: work.now });
    acceptedVersions[text] = version;
  }
  work.update('users', userId, { acceptedVersions });
}

export const acceptLegalText: Handler<'acceptLegalText'> = async ({ store }, { text, version }, caller) => {
  if (version !== LEGAL_VERSIONS[text]) refuse({ reason: 'app-outdated' });
  await store.guarded((work) => recordConsent(work, caller.id, [text]));
  return null;
};
