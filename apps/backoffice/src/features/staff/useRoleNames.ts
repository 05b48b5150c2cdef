import type { StaffRole } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import { staffStrings } from './strings';

/** Words one role, or a list of them. */
export function useRoleNames(): (...roles: StaffRole[]) => string {
  const t = useStrings(staffStrings);
  return (...roles) => roles.map((role) => t(`role.${role}`)).join(', ');
}
