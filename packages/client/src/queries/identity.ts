import type { DocumentSpec, ListSpec } from '../specs';

export const passportOf = (userId: string): DocumentSpec<'passports'> => ({
  collection: 'passports',
  id: userId,
});

export const qualificationOf = (userId: string): DocumentSpec<'qualifications'> => ({
  collection: 'qualifications',
  id: userId,
});

export const pendingIdentityChecks = (): ListSpec<'users'> => ({
  collection: 'users',
  where: [['kycStatus', '==', 'pending']],
  orderBy: [['kycSubmittedAt', 'asc']],
});

export const pendingQualifications = (): ListSpec<'qualifications'> => ({
  collection: 'qualifications',
  where: [['status', '==', 'pending']],
  orderBy: [['submittedAt', 'asc']],
});
