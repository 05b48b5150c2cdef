import { TAX_QUEUE, TAX_SETTINGS_ID } from '@lepta/domain';
import type { DocumentSpec, ListSpec } from '../specs';

export const taxSettings = (): DocumentSpec<'taxSettings'> => ({
  collection: 'taxSettings',
  id: TAX_SETTINGS_ID,
});

export const taxPeriods = (): ListSpec<'taxPeriods'> => ({
  collection: 'taxPeriods',
  orderBy: [['from', 'desc']],
});

/** For Firestore to add up, never to list. */
export const allWallets = (): ListSpec<'wallets'> => ({ collection: 'wallets' });

export const walletsLeftOut = (): ListSpec<'setAside'> => ({
  collection: 'setAside',
  where: [['queue', '==', TAX_QUEUE]],
});
