import {
  CASH_OUT,
  isInstallmentDue,
  offeredClaim,
  sum,
  type CashOutTally,
  type Kopecks,
  type Position,
} from '@lepta/domain';
import type { Work } from '../core/store/work';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';
import type { Candidate, Lot } from './lots';

export const tally = (amounts: readonly Kopecks[]): CashOutTally => ({
  count: amounts.length,
  amount: sum(amounts),
});

export const tallyLots = (lots: readonly Lot[]): CashOutTally =>
  tally(lots.map(({ sale }) => sale.principal));

/** The newest of an investor's positions in loans that are being paid on time. */
export const activePositions = (work: Work, investorId: string): Promise<Position[]> =>
  work.list(
    work
      .collection('positions')
      .where('investorId', '==', investorId)
      .where('group', '==', 'active')
      .orderBy('createdAt', 'desc')
      .limit(CASH_OUT.maxPositions),
  );

export async function setAsideIds(work: Work, investorId: string): Promise<Set<string>> {
  const items = await work.list(work.collection('setAside').where('userId', '==', investorId));
  return new Set(items.map(({ recordId }) => recordId));
}

/** Any offer that these positions have must be the cash-out's own. */
export async function asCandidates(
  work: Work,
  investorId: string,
  positions: readonly Position[],
): Promise<Candidate[]> {
  const owed = positions.filter(({ principalOutstanding }) => principalOutstanding > 0);
  const [damaged] = await Promise.all([setAsideIds(work, investorId), work.load(owed.map(scheduleKey))]);
  return Promise.all(
    owed
      .filter(({ id }) => !damaged.has(id))
      .map(async (position) => {
        const schedule = await scheduleOf(work, position);
        const listed = position.offer ? offeredClaim(position, schedule).principalOutstanding : 0;
        return { position, schedule, listed, waits: isInstallmentDue(position, work.today) };
      }),
  );
}
