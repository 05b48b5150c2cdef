import { businessIdOf, innRecordId, refuse, type Role, type User } from '@lepta/domain';
import { ownerOf } from '../transfers/owners';
import { assignReference } from '../transfers/references';
import type { Handler } from '../core/commands/handlers';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { openWallet } from '../wallet/opening';
import { takeAnsweredResidency } from './residency';

async function applicant(work: Work, userId: string): Promise<User & { role: Role }> {
  const { role, ...user } = await work.need('users', userId);
  return role && user.kycStatus === 'pending' ? { ...user, role } : refuse({ reason: 'already-decided' });
}

/**
 * Two approvals of one INN meet on the same document, so only one commits. Closing an account frees its INN,
 * and this returns that account's uid.
 */
async function registerInn(work: Work, { id: userId, role }: User & { role: Role }): Promise<string | null> {
  const { inn } = await ownerOf(work, userId);
  const id = innRecordId(role, inn);
  const record = await work.get('innClaims', id);
  if (record && !(await work.need('users', record.userId)).closedAt)
    refuse({ reason: 'inn-taken', userId: record.userId });
  work.set('innClaims', { id, userId });
  return record?.userId ?? null;
}

export const approveKyc: Handler<'approveKyc'> = async (work, { userId }) => {
  const user = await applicant(work, userId);
  if (user.closedAt) refuse({ reason: 'client-closed' });
  const closedUserId = await registerInn(work, user);
  work.update('users', userId, { kycStatus: 'approved' });
  if (user.role === 'investor') {
    await openWallet(work, userId, closedUserId);
    await takeAnsweredResidency(work, userId, closedUserId);
    work.update('users', userId, {
      reference: await assignReference(work, 'investor', userId),
      investorType: user.kind === 'company' ? 'qualified' : 'unqualified',
    });
  } else if (closedUserId) {
    const firstAccountId = businessIdOf(await work.need('companies', closedUserId));
    work.update('companies', userId, { firstAccountId });
  }
  notifyAndSend(work, userId, { kind: 'identity-approved' });
  return null;
};

export const rejectKyc: Handler<'rejectKyc'> = async (work, { userId, cause }) => {
  await applicant(work, userId);
  work.update('users', userId, { kycStatus: 'rejected', kycRejectReason: cause });
  notifyAndSend(work, userId, { kind: 'identity-rejected', cause });
  return null;
};
