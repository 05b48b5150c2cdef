import type { ClientContact, KycStatus, Role } from '@lepta/domain';
import { MOST_IN_A_FILTER, type DocumentSpec, type Filter, type ListSpec, type Order } from '../specs';
import { anyOf, PENDING } from './clauses';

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
  where: PENDING,
  orderBy: [['submittedAt', 'asc']],
});

interface ClientFilters {
  role: Role | null;
  status: KycStatus | 'frozen' | null;
}

export function clientsBy({ role, status }: ClientFilters, direction: Order<'users'>[1]): ListSpec<'users'> {
  const where: Filter<'users'>[] = [];
  if (role) where.push(['role', '==', role]);
  if (status) where.push(status === 'frozen' ? ['frozen', '==', true] : ['kycStatus', '==', status]);
  return { collection: 'users', where, orderBy: [['createdAt', direction]] };
}

/** The clients that a search finds are listed by their ids. */
export const MOST_FOUND = MOST_IN_A_FILTER;

/** It reads one more than can be shown, to tell whether any are left out. */
export const profilesFoundBy = (key: string): ListSpec<'profiles'> => ({
  collection: 'profiles',
  where: [['searchKeys', 'array-contains', key]],
  limit: MOST_FOUND + 1,
});

export const clientsAmong = (ids: string[]): ListSpec<'users'> => ({
  collection: 'users',
  where: [['id', 'in', anyOf(ids)]],
});

export const clientsWith = ([field, value]: ClientContact): ListSpec<'users'> => ({
  collection: 'users',
  where: [[field, '==', value]],
  limit: MOST_FOUND + 1,
});

export const clientsSigningInWith = (beginning: string): ListSpec<'users'> => ({
  collection: 'users',
  where: [
    ['identifier', '>=', beginning],
    ['identifier', '<', `${beginning}\uf8ff`],
  ],
  limit: MOST_FOUND + 1,
});
