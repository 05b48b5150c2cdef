import { pendingProposals, useList } from '@lepta/client';
import type { SecondedCommand } from '@lepta/domain';
import { useStaff } from '../../hooks/useStaff';
import { SECONDED_COMMANDS } from './proposals';

/** The commands whose proposals this member of staff may decide. */
export const useDecidable = (): SecondedCommand[] => SECONDED_COMMANDS.filter(useStaff().mayCall);

/** Few wait at a time, so they are read: a count would not follow a colleague's decision. */
export function usePendingCount(): number | undefined {
  const commands = useDecidable();
  return useList(commands.length > 0 ? pendingProposals(commands) : null).data?.length;
}
