import { HOUSE_BOOKS, refuse, type Audited } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import { listMatching } from '../core/ledger/matching';
import type { Work } from '../core/store/work';
import { archiveIfLong } from '../portfolio/archive';
import { scheduleKey } from '../portfolio/schedules';
import { ledgerTotalsFor, summaryOf, UnreadablePosition } from '../portfolio/summary';
import { draftFindings } from './findings';

const askForAudit = (work: Work, audited: Audited): void =>
  enqueue(work, `audit-${audited.subjectId}`, { kind: 'audit-again', ...audited });

export const auditAgain: Handler<'auditAgain'> = async (work, audited) => {
  askForAudit(work, audited.scope === 'house' ? HOUSE_BOOKS : audited);
  return null;
};

export const auditOne: JobHandler<Audited> = async (context, { task }) => {
  await context.store.guarded((work) => draftFindings(context, work, [task]));
  return { cursor: null, processed: 1 };
};

/**
 * Whatever adds to a summary also writes a position or the wallet, and this transaction has read them all. So a
 * distribution commits either before it, and is counted, or after it, and adds to the new summary.
 */
export const rebuildSummary: Handler<'rebuildSummary'> = async (work, { userId }) => {
  await work.need('wallets', userId);
  const positions = await work.list(work.collection('positions').where('investorId', '==', userId));
  await work.load(positions.map(scheduleKey));
  const totals = await summaryOf(work, positions).catch((error) => {
    if (error instanceof UnreadablePosition) refuse({ reason: 'position-unreadable' });
    throw error;
  });
  const fromLedger = await ledgerTotalsFor(userId, (match) => listMatching(work, 'transactions', match));
  // Unread, so that it is replaced whole.
  work.set('summaries', { id: userId });
  work.add('summaries', userId, { ...totals, ...fromLedger });
  work.delete('summaryArchives', userId);
  await archiveIfLong(work, userId);
  askForAudit(work, { scope: 'investor', subjectId: userId });
  return null;
};
