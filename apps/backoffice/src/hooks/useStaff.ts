import { commands, holdsRole, type CommandName, type StaffMember, type StaffRole } from '@lepta/domain';
import { createContext, use } from 'react';

export const SignedInStaffContext = createContext<StaffMember | null>(null);

interface Staff extends StaffMember {
  /** Whether they hold any of these roles. An admin holds all. */
  holds(...roles: StaffRole[]): boolean;
  mayCall(command: CommandName): boolean;
}

/** The signed-in member of staff. It decides only what is shown: the server and the rules decide what is allowed. */
export function useStaff(): Staff {
  const member = use(SignedInStaffContext);
  if (!member) throw new Error('useStaff needs a StaffGate above it');
  return {
    ...member,
    holds: (...roles) => holdsRole(member.roles, roles),
    mayCall: (command) => {
      const { access } = commands[command];
      return typeof access === 'object' ? holdsRole(member.roles, access) : access === 'staff';
    },
  };
}
