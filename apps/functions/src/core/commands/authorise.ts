import {
  heldUntil,
  holdsRole,
  isForStaff,
  isSessionOver,
  mustAcceptTexts,
  refuse,
  STAFF_ROLES,
  type Access,
  type Instant,
  type Need,
  type Refusal,
  type User,
} from '@lepta/domain';
import type { Store } from '../store/store';
import type { Caller, Credentials } from './handlers';

/** Rights are read from server-written documents on every call, so revoking them is immediate. */
export async function authorise(
  store: Store,
  access: Access,
  { uid, epoch, sessionAge, address }: Credentials,
): Promise<Caller> {
  const caller: Caller = { id: uid ?? '', address, user: null, staffName: '', staffRoles: [] };
  if (access === 'anyone') return caller;
  if (!uid) refuse({ reason: 'signed-out' });

  if (isForStaff(access)) {
    const member = await store.get('staff', uid);
    if (!member || !holdsRole(member.roles, access === 'staff' ? STAFF_ROLES : access))
      refuse({ reason: 'forbidden' });
    if (isSessionOver(member, { epoch, sessionAge })) refuse({ reason: 'signed-out' });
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

/** Why this client does not meet a command's need, if so. */
export function needRefusal(need: Need, user: User): Refusal | null {
  const lacksTexts = need === 'legal-texts' && mustAcceptTexts(user.acceptedVersions);
  return standingRefusal(user) ?? (lacksTexts ? { reason: 'legal-texts-changed' } : null);
}

export function requireNeed(need: Need, user: User): void {
  const refusal = needRefusal(need, user);
  if (refusal) refuse(refusal);
}

export function holdRefusal(user: User, now: Instant): Refusal | null {
  const until = heldUntil(user, now);
  return until ? { reason: 'money-held', until } : null;
}

/** For whatever takes money out, trades it, or names an account to pay it to. */
export function requireNoHold(user: User, now: Instant): void {
  const refusal = holdRefusal(user, now);
  if (refusal) refuse(refusal);
}
