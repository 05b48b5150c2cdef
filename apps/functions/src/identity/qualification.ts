import { nameOfClient, refuse } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { notify } from '../core/messaging/notify';
import type { Work } from '../core/store/work';

export const applyForQualification: Handler<'applyForQualification'> = async (work, input, { id }) => {
  const user = await work.need('users', id);
  if (user.investorType === 'qualified') refuse({ reason: 'already-qualified' });
  if ((await work.get('qualifications', id))?.status === 'pending')
    refuse({ reason: 'qualification-pending' });
  work.set('qualifications', {
    ...input,
    id,
    applicantName: nameOfClient(user),
    status: 'pending',
    rejectReason: null,
    submittedAt: work.now,
  });
  return null;
};

async function needPending(work: Work, userId: string): Promise<void> {
  if ((await work.need('qualifications', userId)).status !== 'pending') refuse({ reason: 'already-decided' });
}

export const approveQualification: Handler<'approveQualification'> = async (work, { userId }) => {
  await needPending(work, userId);
  work.update('qualifications', userId, { status: 'approved' });
  work.update('users', userId, { investorType: 'qualified' });
  notify(work, userId, { kind: 'qualification-approved' });
  return null;
};

export const rejectQualification: Handler<'rejectQualification'> = async (work, { userId, cause }) => {
  await needPending(work, userId);
  work.update('qualifications', userId, { status: 'rejected', rejectReason: cause });
  notify(work, userId, { kind: 'qualification-rejected', cause });
  return null;
};
