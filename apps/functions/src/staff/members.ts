import {
  holdsRole,
  refuse,
  STAFF_ROLES,
  type ParsedOf,
  type StaffMember,
  type StaffRole,
} from '@lepta/domain';
import { identifierKey } from '../auth/signIn';
import type { Handler } from '../core/commands/handlers';
import { accountInTheWay, assignIdentifier } from '../identity/identifiers';
import { newId } from '../core/store/ids';
import type { Store } from '../core/store/store';
import type { Work } from '../core/store/work';
import { recordAction } from '../core/commands/auditTrail';

const inOrder = (roles: StaffRole[]): StaffRole[] => STAFF_ROLES.filter((role) => roles.includes(role));

const covers = (held: StaffRole[], roles: StaffRole[]): boolean =>
  roles.every((role) => holdsRole(held, [role]));

const twoAdmins = (work: Work): Promise<StaffMember[]> =>
  work.list(work.collection('staff').where('roles', 'array-contains', 'admin').limit(2));

export async function enrol(
  work: Work,
  { identifier, name, roles }: ParsedOf<'addStaff'>,
): Promise<{ staffId: string }> {
  const id = newId();
  await assignIdentifier(work, identifier, id);
  work.create('staff', { id, identifier, name, roles: inOrder(roles), createdAt: work.now });
  return { staffId: id };
}

export const addStaff: Handler<'addStaff'> = async (work, member) => {
  const client = await accountInTheWay(work, member.identifier);
  // A revoked member's document stays, so revoking colleagues never leaves an admin free to act alone.
  const alone = (await work.list(work.collection('staff').limit(2))).length < 2;
  if (alone && !member.roles.includes('admin')) refuse({ reason: 'second-admin-first' });
  if (client && !member.closeClientAccount) refuse({ reason: 'closes-client-account' });
  return {
    subject: { id: identifierKey(member.identifier), name: member.name },
    basis: client?.id ?? null,
    before: { roles: [] },
    after: { roles: inOrder(member.roles) },
    alone,
    apply: () => enrol(work, member),
  };
};

export const setStaffRoles: Handler<'setStaffRoles'> = async (work, { staffId, roles }) => {
  const { name, roles: held, sessionEpoch = 0 } = await work.need('staff', staffId);
  const stepsDown = held.includes('admin') && !roles.includes('admin');
  if (stepsDown && (await twoAdmins(work)).length < 2) refuse({ reason: 'last-admin' });
  const after = { roles: inOrder(roles) };
  return {
    subject: { id: staffId, name },
    basis: [held, sessionEpoch],
    before: { roles: held },
    after,
    alone: covers(held, roles),
    apply() {
      work.update('staff', staffId, after);
      if (!covers(roles, held)) work.update('staff', staffId, { sessionEpoch: sessionEpoch + 1 });
      return null;
    },
  };
};

/** For a platform with fewer than two admins, where nobody can approve another. It is no callable. */
export const grantFirstAdmin = (
  store: Store,
  person: Pick<StaffMember, 'identifier' | 'name'>,
): Promise<void> =>
  store.transact(async (work) => {
    if ((await twoAdmins(work)).length === 2) refuse({ reason: 'forbidden' });
    const known = await work.get('identifiers', identifierKey(person.identifier));
    const existing = known && (await work.get('staff', known.userId));
    const member: ParsedOf<'addStaff'> = { ...person, roles: ['admin'] };
    if (existing) work.update('staff', existing.id, { roles: inOrder(['admin', ...existing.roles]) });
    const result = existing ? { staffId: existing.id } : await enrol(work, member);
    await recordAction(
      work,
      { id: result.staffId, staffName: person.name },
      { command: 'addStaff', input: member, result },
    );
  });
