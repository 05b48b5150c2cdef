import type { WalletOwner } from '@lepta/domain';
import type { Work } from '../store/work';

export const loadOwners = (work: Work, userIds: readonly string[]): Promise<void> =>
  work.load(userIds.flatMap((id) => (['profiles', 'companies'] as const).map((name) => [name, id] as const)));

/** Whose money a wallet holds: the company's if the client represents one, or else the person's. */
export async function ownerOf(work: Work, userId: string): Promise<WalletOwner> {
  await loadOwners(work, [userId]);
  const profile = await work.need('profiles', userId);
  const company = await work.get('companies', userId);
  return {
    name: company?.name ?? profile.fullName,
    inn: (company ?? profile).inn,
    isCompany: company !== null,
  };
}
