import { innRecordId } from '@lepta/domain';
import { identifierKey } from '../auth/signIn';
import type { Work } from '../core/store/work';
import { ownerOf } from '../transfers/owners';
import { assignIdentifier } from './identifiers';

/** Lets a borrower whose debt has come back sign in again, unless another account has their INN or sign-in. */
export async function reopenBorrower(work: Work, userId: string): Promise<void> {
  const { closedAt, identifier } = await work.need('users', userId);
  if (!closedAt) return;
  const { inn } = await ownerOf(work, userId);
  const taken = await work.get('identifiers', identifierKey(identifier));
  const isFree = !taken || (await work.get('users', taken.userId))?.kycStatus === 'none';
  if (!isFree || (await work.get('innClaims', innRecordId('borrower', inn)))?.userId !== userId) return;
  await assignIdentifier(work, identifier, userId);
  work.update('users', userId, { closedAt: null });
}
