import { hasBlocked, MAX_BLOCKED_BORROWERS, refuse } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';

/** It writes the wallet, so a purchase that is being decided meanwhile is decided again. */
export const blockBorrower: Handler<'blockBorrower'> = ({ store }, { businessId }, { id }) =>
  store.guarded(async (work) => {
    const wallet = (await work.get('wallets', id)) ?? refuse({ reason: 'identity-not-approved' });
    if (hasBlocked(wallet, businessId)) return null;
    const { blockedBusinessIds = [] } = wallet;
    if (blockedBusinessIds.length >= MAX_BLOCKED_BORROWERS)
      refuse({ reason: 'too-many-blocked-borrowers', maximum: MAX_BLOCKED_BORROWERS });
    await work.need('businesses', businessId);
    work.add('wallets', id, { blockedBusinessIds: [businessId] });
    return null;
  });

export const unblockBorrower: Handler<'unblockBorrower'> = ({ store }, { businessId }, { id }) =>
  store.guarded(async (work) => {
    const blocked = (await work.get('wallets', id))?.blockedBusinessIds;
    if (blocked?.includes(businessId))
      work.update('wallets', id, { blockedBusinessIds: blocked.filter((each) => each !== businessId) });
    return null;
  });
