import { refuse, type Approval } from '@lepta/domain';
import type { Caller } from './handlers';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

export const proposal = (work: Work, caller: Caller): Approval => ({
  id: newId(),
  status: 'pending',
  proposedBy: caller.id,
  proposedByName: caller.staffName,
  decidedBy: null,
  createdAt: work.now,
});

/** The fields that close a proposal. Its author may take it back, but never approve it. */
export function decideApproval(
  approval: Approval,
  status: 'approved' | 'declined',
  caller: Caller,
): Pick<Approval, 'status' | 'decidedBy'> {
  if (approval.status !== 'pending') refuse({ reason: 'already-decided' });
  if (status === 'approved' && approval.proposedBy === caller.id) refuse({ reason: 'own-proposal' });
  return { status, decidedBy: caller.id };
}
