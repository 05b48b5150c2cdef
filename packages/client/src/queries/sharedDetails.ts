import { MOST_IN_A_FILTER, type ListSpec } from '../specs';

export const passportsNumbered = (passport: string): ListSpec<'passports'> => ({
  collection: 'passports',
  where: [['passport', '==', passport]],
  limit: MOST_IN_A_FILTER,
});

/** One person's accounts: in each role, for each company, and closed ones. */
export const profilesWithInn = (inn: string): ListSpec<'profiles'> => ({
  collection: 'profiles',
  where: [['inn', '==', inn]],
});
