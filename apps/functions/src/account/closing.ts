import { closingBlocks, refuse, sum, type ClosingBlock, type Kopecks } from '@lepta/domain';
import { identifierKey } from '../auth/signIn';
import { keepFiles } from '../cashFlow/records';
import type { Handler } from '../core/commands/handlers';
import type { Work } from '../core/store/work';
import { settleTax } from '../tax/settle';
import { endCashOutOf } from '../transfers/cashOuts';
import { stopStanding } from '../transfers/stopWithdrawing';
import { endSessions } from './sessions';

/** A defaulted position can bring money until collection has ended and its last step has reached it. */
async function countCollections(work: Work, investorId: string): Promise<number> {
  const defaulted = await work.list(
    work.collection('positions').where('investorId', '==', investorId).where('group', '==', 'default'),
  );
  await work.load(defaulted.map(({ loanId }) => ['loans', loanId]));
  return defaulted.filter(({ loanId, step }) => {
    const servicing = work.peek('loans', loanId)?.servicing;
    return !servicing?.collectionEndedAt || step < servicing.steps;
  }).length;
}

/** A position that has been set aside may be owed money, even if it stands as repaid or written off. */
async function countSetAside(work: Work, userId: string): Promise<number> {
  const items = await work.list(work.collection('setAside').where('userId', '==', userId));
  return items.filter(({ collection }) => collection === 'positions').length;
}

async function sumInFlight(work: Work, userId: string): Promise<Kopecks> {
  const payouts = await work.list(
    work.collection('payouts').where('userId', '==', userId).where('status', 'in', ['queued', 'batched']),
  );
  return sum(payouts.map(({ amount }) => amount));
}

async function findBlocks(work: Work, userId: string): Promise<ClosingBlock[]> {
  await work.load([
    ['users', userId],
    ['wallets', userId],
    ['summaries', userId],
  ]);
  const user = await work.need('users', userId);
  const groups = (await work.get('summaries', userId))?.groups;
  let activePositions = (groups?.active?.count ?? 0) + (groups?.overdue?.count ?? 0);
  if (activePositions === 0 && (groups?.repaid?.count || groups?.default?.count))
    activePositions = await countSetAside(work, userId);
  // Only an approved client can have moved money or applied for a loan.
  const approved = user.kycStatus === 'approved';
  const [inFlight, collections, loans] = await Promise.all([
    approved ? sumInFlight(work, userId) : 0,
    // Each costs two reads, so they are not looked into while active positions block the closing anyway.
    groups?.default?.count && activePositions === 0 ? countCollections(work, userId) : 0,
    approved && user.role === 'borrower'
      ? work.list(work.collection('loans').where('borrowerId', '==', userId))
      : [],
  ]);
  const wallet = await work.get('wallets', userId);
  return closingBlocks({ user, wallet, inFlight, activePositions, collections, loans });
}

export const reviewClosing: Handler<'reviewClosing'> = ({ store }, _input, { id }) =>
  findBlocks(store.scratch(), id);

/** The client's records stay. The phone or e-mail is freed, and registers a new account if it is used again. */
export const closeAccount: Handler<'closeAccount'> = async ({ store, services }, _input, { id }) => {
  await store.transact(async (work) => {
    const blocks = await findBlocks(work, id);
    if (blocks.length > 0) refuse({ reason: 'closing-blocked', blocks });

    const user = await work.need('users', id);
    endSessions(work, user);
    work.update('users', id, { closedAt: work.now });
    work.delete('identifiers', identifierKey(user.identifier));
    const wallet = await work.get('wallets', id);
    if (wallet) {
      await settleTax(work, id);
      work.update('wallets', id, { closed: true });
    }
    await endCashOutOf(work, id, 'stopped');
    if (wallet?.standing) await stopStanding(work, id, 'owner');
    work.delete('preferences', id);
    work.delete('autoInvestSettings', id);
    if (user.role === 'borrower' && user.kycStatus === 'approved') await keepFiles(work, id, []);
    // What still waits for staff leaves their queues.
    if (user.kycStatus === 'pending') work.update('users', id, { kycStatus: 'none' });
    if ((await work.get('qualifications', id))?.status === 'pending') work.delete('qualifications', id);
  });
  await services.accounts.revokeRefreshTokens(id);
  return null;
};
