import type { DocumentSpec, ListSpec } from '../specs';

export const userById = (id: string): DocumentSpec<'users'> => ({ collection: 'users', id });

export const walletOf = (userId: string): DocumentSpec<'wallets'> => ({ collection: 'wallets', id: userId });

export const operatorSettings = (): DocumentSpec<'settings'> => ({ collection: 'settings', id: 'operator' });

export const preferencesOf = (userId: string): DocumentSpec<'preferences'> => ({
  collection: 'preferences',
  id: userId,
});

export const notificationsOf = (userId: string): ListSpec<'notifications'> => ({
  collection: 'notifications',
  where: [['userId', '==', userId]],
  orderBy: [['createdAt', 'desc']],
});
