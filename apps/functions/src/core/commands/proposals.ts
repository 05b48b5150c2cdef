import {
  commands,
  holdsRole,
  refuse,
  Refused,
  type approvalsCommands,
  type AwaitsApproval,
  type Proposal,
  type SecondedCommand,
} from '@lepta/domain';
import { borrowerName } from '../borrowerName';
import { derivedId, newId } from '../store/ids';
import type { Work } from '../store/work';
import type { Subject } from '../subject';
import type { Caller, OnceHandler, Proposed, SecondedHandler } from './handlers';

type AnyHandler = SecondedHandler<unknown, unknown, unknown>;
type AnyProposed = Proposed<unknown, unknown>;

const digestOf = ({ basis }: AnyProposed): string => derivedId(JSON.stringify(basis));

function close(work: Work, id: string, status: Proposal['status'], caller: Caller): void {
  work.update('approvals', id, {
    status,
    decidedBy: caller.id,
    decidedByName: caller.staffName,
    decidedAt: work.now,
  });
}

/** What calling a seconded command does. One record has one proposal of a command waiting at a time. */
export const proposing =
  (command: SecondedCommand, decide: AnyHandler): OnceHandler<unknown, unknown> =>
  async (work, input, caller) => {
    const proposed = await decide(work, input, caller);
    if (proposed.alone) return proposed.apply(null);

    const { subject, before, after } = proposed;
    const basis = digestOf(proposed);
    const waiting = work
      .collection('approvals')
      .where('subjectId', '==', subject.id)
      .where('status', '==', 'pending');
    for (const earlier of await work.list(waiting.where('command', '==', command))) {
      if (earlier.basis === basis) refuse({ reason: 'already-proposed' });
      close(work, earlier.id, 'lapsed', caller);
    }

    const subjectName = await borrowerName(work, { id: subject.id, companyName: subject.name });
    const record = { command, input, subjectId: subject.id, subjectName, basis, before, after };
    const approval = {
      ...record,
      id: newId(),
      status: 'pending',
      proposedBy: caller.id,
      proposedByName: caller.staffName,
      createdAt: work.now,
      decidedBy: null,
      decidedByName: null,
      decidedAt: null,
    } as Proposal;
    work.create('approvals', approval);
    return { status: 'awaits-approval', approvalId: approval.id } satisfies AwaitsApproval;
  };

async function pendingFor(work: Work, approvalId: string, caller: Caller): Promise<Proposal> {
  const approval = await work.need('approvals', approvalId);
  if (!holdsRole(caller.staffRoles, commands[approval.command].access)) refuse({ reason: 'forbidden' });
  return approval.status === 'pending' ? approval : refuse({ reason: 'already-decided' });
}

/** The same action, decided again. Null if its record has changed, or its author could not propose it today. */
async function stillProposed(
  work: Work,
  approval: Proposal,
  decide: AnyHandler,
): Promise<AnyProposed | null> {
  const author = await work.need('staff', approval.proposedBy);
  if (!holdsRole(author.roles, commands[approval.command].access)) return null;
  try {
    const proposed = await decide(work, approval.input, { id: author.id, staffName: author.name });
    return digestOf(proposed) === approval.basis ? proposed : null;
  } catch (error) {
    if (error instanceof Refused) return null;
    throw error;
  }
}

/** The commands that check and decide any proposal, over every subject's handlers. */
export const deciding = (
  handlers: Record<string, unknown>,
): Subject<typeof approvalsCommands>['handlers'] => ({
  async approveProposal(work, { approvalId }, caller) {
    const approval = await pendingFor(work, approvalId, caller);
    if (approval.proposedBy === caller.id) refuse({ reason: 'own-proposal' });
    const proposed = await stillProposed(work, approval, handlers[approval.command] as AnyHandler);
    const result = proposed ? await proposed.apply(caller) : null;
    const status = proposed ? 'approved' : 'lapsed';
    close(work, approvalId, status, caller);
    return { status, subjectId: approval.subjectId, result };
  },
  async checkProposal({ store }, { approvalId }, caller) {
    const work = store.scratch();
    const approval = await pendingFor(work, approvalId, caller);
    return { overtaken: !(await stillProposed(work, approval, handlers[approval.command] as AnyHandler)) };
  },
  async declineProposal(work, { approvalId }, caller) {
    const { subjectId } = await pendingFor(work, approvalId, caller);
    close(work, approvalId, 'declined', caller);
    return { subjectId };
  },
});
