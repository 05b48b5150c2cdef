import { innRecordId } from '@lepta/domain';
import type { Work } from '../core/store/work';
import { ownerOf } from './owners';

/** The account that a wallet's owner has now: that one, unless a later one has replaced it. */
export async function latestAccountOf(work: Work, userId: string): Promise<string> {
  if (!(await work.need('wallets', userId)).replaced) return userId;
  const { inn } = await ownerOf(work, userId);
  return (await work.need('innClaims', innRecordId('investor', inn))).userId;
}
