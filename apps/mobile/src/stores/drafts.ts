import type { SecureStorage } from '@/services/services';

/** The secure store cannot list its keys, so every draft is named here for sign-out to delete. */
const DRAFTS = ['bank-account', 'payout-account', 'identity', 'application', 'declared', 'answers'] as const;
export type DraftName = (typeof DRAFTS)[number];

export const draftKey = (userId: string, name: DraftName): string => `lepta.draft.${userId}.${name}`;

export async function deleteDrafts(storage: SecureStorage, userId: string): Promise<void> {
  await Promise.all(DRAFTS.map((name) => storage.removeItem(draftKey(userId, name))));
}

/** `basis` marks what the server held when the values were typed, if that was known. */
export async function saveDraft(
  storage: SecureStorage,
  key: string,
  basis: string | null,
  values: object,
): Promise<void> {
  await storage.setItem(key, JSON.stringify({ ...values, basis }));
}

/** A draft's values. One typed on another basis is stale, and is deleted; one that has none takes this one. */
export async function openDraft(
  storage: SecureStorage,
  key: string,
  basis: string | null,
): Promise<object | null> {
  const stored = await storage.getItem(key);
  if (!stored) return null;
  const { basis: typedOn = null, ...values } = JSON.parse(stored) as { basis?: string | null };
  if (basis === null || typedOn === basis) return values;
  if (typedOn === null) {
    await saveDraft(storage, key, basis, values);
    return values;
  }
  await storage.removeItem(key);
  return null;
}
