import { hasEndedSameDay, positionKeywords } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';
import type { Work } from '../../core/store/work';

async function countEndedSameDay(work: Work, investorId: string): Promise<void> {
  if ((await work.need('summaries', investorId)).endedSameDay) return;
  const owned = work.collection('positions').where('investorId', '==', investorId);
  const ended = await work.list(owned.where('group', 'in', ['sold', 'repaid']));
  work.update('summaries', investorId, { endedSameDay: ended.filter(hasEndedSameDay).length });
}

/** Keywords become a map, and a summary counts the positions that ended on the day of their purchase. */
export const portfolioPass: Pass = overEach('positions', async (work, position) => {
  const { id, keywords, companyName, investorId } = position;
  if (Array.isArray(keywords)) work.update('positions', id, { keywords: positionKeywords(companyName) });
  if (hasEndedSameDay(position)) await countEndedSameDay(work, investorId);
});
