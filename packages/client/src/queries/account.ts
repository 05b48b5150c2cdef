import type { DocumentSpec, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

export const userById = (id: string): DocumentSpec<'users'> => ({ collection: 'users', id });

export const walletOf = (userId: string): DocumentSpec<'wallets'> => ({ collection: 'wallets', id: userId });

export const standingWithdrawalOf = (userId: string): DocumentSpec<'standingWithdrawals'> => ({
  collection: 'standingWithdrawals',
  id: userId,
});

export const operatorSettings = (): DocumentSpec<'settings'> => ({ collection: 'settings', id: 'operator' });

export const feeSettings = (): DocumentSpec<'feeSettings'> => ({ collection: 'feeSettings', id: 'operator' });

export const preferencesOf = (userId: string): DocumentSpec<'preferences'> => ({
  collection: 'preferences',
  id: userId,
});

export const notificationsOf = (userId: string): ListSpec<'notifications'> => ({
  collection: 'notifications',
  where: [['userId', '==', userId]],
  orderBy: NEWEST_FIRST,
});

export const unreadNotificationsOf = (userId: string, limit: number): ListSpec<'notifications'> => ({
  collection: 'notifications',
  where: [
    ['userId', '==', userId],
    ['read', '==', false],
  ],
  limit,
});

export const profileOf = (userId: string): DocumentSpec<'profiles'> => ({
  collection: 'profiles',
  id: userId,
});

export const companyOf = (userId: string): DocumentSpec<'companies'> => ({
  collection: 'companies',
  id: userId,
});

export const autoInvestSettingsOf = (userId: string): DocumentSpec<'autoInvestSettings'> => ({
  collection: 'autoInvestSettings',
  id: userId,
});
