import * as z from 'zod';
import { answers, direct, documentId, once } from '../commands/define';

const approval = z.object({ approvalId: documentId });

export const approvalsCommands = {
  /** Answers `lapsed`, and does nothing else, if the record has changed since it was proposed. */
  approveProposal: once(
    'staff',
    approval,
    answers<{ status: 'approved' | 'lapsed'; subjectId: string; result: unknown }>(),
  ),
  /** Whether approving a proposal now would only make it lapse. */
  checkProposal: direct('staff', approval, answers<{ overtaken: boolean }>()),
  /** Its author may take a proposal back in this way. */
  declineProposal: once('staff', approval, answers<{ subjectId: string }>()),
};
