import type { SecureStorage } from '@/services/services';

/** The secure store cannot list its keys, so every draft is named here for sign-out to delete. */
const DRAFTS = ['bank-account', 'payout-account', 'identity'] as const;
export type DraftName = (typeof DRAFTS)[number];

export const draftKey = (userId: string, name: DraftName): string => `lepta.draft.${userId}.${name}`;

export async function deleteDrafts(storage: SecureStorage, userId: string): Promise<void> {
  await Promise.all(DRAFTS.map((name) => storage.removeItem(draftKey(userId, name))));
}
