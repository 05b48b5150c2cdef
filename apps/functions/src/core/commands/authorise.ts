import {
  holdsRole,
  outdatedTexts,
  refuse,
  STAFF_ROLES,
  type Access,
  type Refusal,
  type User,
} from '@lepta/domain';
import type { Store } from '../store/store';
import type { Caller, Credentials } from './handlers';

/** Rights are read from server-written documents on every call, so revoking them is immediate. */
export async function authorise(
  store: Store,
  access: Access,
  { uid, epoch, address }: Credentials,
): Promise<Caller> {
  const caller: Caller = { id: uid ?? '', address, user: null, staffName: '', staffRoles: [] };
  if (access === 'anyone') return caller;
  if (!uid) refuse({ reason: 'signed-out' });

  if (access === 'staff' || typeof access === 'object') {
    const member = await store.get('staff', uid);
    if (!member || !holdsRole(member.roles, access === 'staff' ? STAFF_ROLES : access))
      refuse({ reason: 'forbidden' });
    return { ...caller, staffName: member.name, staffRoles: member.roles };
  }

  const user = await store.get('users', uid);
  if (user && user.sessionEpoch !== epoch) refuse({ reason: 'signed-out' });
  if (!user || (access !== 'client' && user.role !== access)) refuse({ reason: 'forbidden' });
  return { ...caller, user };
}

/** Why this client may not move money, if so. */
export function standingRefusal(user: User): Refusal | null {
  if (user.kycStatus !== 'approved') return { reason: 'identity-not-approved' };
  return user.frozen || user.closedAt ? { reason: 'account-frozen' } : null;
}

export function requireStanding(user: User): void {
  const refusal = standingRefusal(user);
  if (refusal) refuse(refusal);
}

/** Why this client may not make a new contract, if so. */
export const contractRefusal = (user: User): Refusal | null =>
  standingRefusal(user) ??
  (outdatedTexts(user.acceptedVersions).length > 0 ? { reason: 'legal-texts-changed' } : null);
