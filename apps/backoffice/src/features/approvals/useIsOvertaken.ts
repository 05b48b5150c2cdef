import { useClient } from '@lepta/client';
import { SECOND, type Proposal } from '@lepta/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../hooks';

const CHECK_EVERY = 30 * SECOND;

/** Whether a waiting proposal could only lapse. The server alone can tell, so it is asked on a timer. */
export function useIsOvertaken({ id: approvalId, command }: Proposal): boolean {
  const { call } = useClient();
  const { data } = useQuery({
    queryKey: ['command', 'checkProposal', { approvalId }],
    queryFn: () => call('checkProposal', { approvalId }),
    enabled: useStaff().mayCall(command),
    refetchInterval: CHECK_EVERY,
  });
  return data?.overtaken ?? false;
}
