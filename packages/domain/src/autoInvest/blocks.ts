import type { Wallet } from '../wallet/model';

/** The list is in the wallet, which every purchase reads. */
export const MAX_BLOCKED_BORROWERS = 200;

export const hasBlocked = (wallet: Wallet, businessId: string): boolean =>
  wallet.blockedBusinessIds?.includes(businessId) ?? false;
