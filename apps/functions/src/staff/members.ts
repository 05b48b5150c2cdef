import { refuse, STAFF_ROLES, type ParsedOf, type StaffMember, type StaffRole } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { assignIdentifier } from '../identity/identifiers';
import { newId } from '../core/store/ids';
import type { Store } from '../core/store/store';
import type { Work } from '../core/store/work';
import { recordAction } from '../core/commands/auditTrail';

const inOrder = (roles: StaffRole[]): StaffRole[] => STAFF_ROLES.filter((role) => roles.includes(role));

const twoAdmins = (work: Work): Promise<StaffMember[]> =>
  work.list(work.collection('staff').where('roles', 'array-contains', 'admin').limit(2));

export async function addStaff(work: Work, member: ParsedOf<'addStaff'>): Promise<{ staffId: string }> {
  const id = newId();
  await assignIdentifier(work, member.identifier, id);
  work.create('staff', { ...member, id, roles: inOrder(member.roles), createdAt: work.now });
  return { staffId: id };
}

export const setStaffRoles: Handler<'setStaffRoles'> = async (work, { staffId, roles }) => {
  const member = await work.need('staff', staffId);
  const stepsDown = member.roles.includes('admin') && !roles.includes('admin');
  if (stepsDown && (await twoAdmins(work)).length < 2) refuse({ reason: 'last-admin' });
  work.update('staff', staffId, { roles: inOrder(roles) });
  return null;
};

/** For a new installation, where nobody can call `addStaff` yet. It is no callable. */
export const grantFirstAdmin = (store: Store, person: Omit<ParsedOf<'addStaff'>, 'roles'>): Promise<void> =>
  store.transact(async (work) => {
    if ((await twoAdmins(work)).length > 0) refuse({ reason: 'forbidden' });
    const member: ParsedOf<'addStaff'> = { ...person, roles: ['admin'] };
    const result = await addStaff(work, member);
    recordAction(
      work,
      { id: result.staffId, staffName: person.name },
      { command: 'addStaff', input: member, result },
    );
  });
