import {
  JOB_STALLS_AFTER,
  type AutoBuyTask,
  type AutoInvestSettings,
  type AutoInvestTask,
} from '@lepta/domain';
import { enqueue } from '../core/jobs/handler';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';

/** One queue for the whole platform, since every run contends for the same wallets. */
export const AUTO_INVEST_QUEUE = 'auto-invest';

function queueRun(work: Work, scope: Partial<AutoInvestTask>): void {
  enqueue(work, AUTO_INVEST_QUEUE, { kind: 'auto-invest', loanId: null, investorIds: null, ...scope });
}

/** Buying on the market has a queue of its own, so that a large sale never holds up a new loan. */
export function queueMatch(work: Work, scope: Partial<AutoBuyTask>): void {
  enqueue(work, 'auto-buy', { kind: 'auto-buy', offerIds: null, investorIds: null, ...scope });
}

export async function enabledAmong(
  work: Work,
  investorIds: readonly string[],
): Promise<AutoInvestSettings[]> {
  await work.load(investorIds.map((id) => ['autoInvestSettings', id]));
  return [...new Set(investorIds)].flatMap((id) => {
    const settings = work.peek('autoInvestSettings', id);
    return settings?.enabled ? { ...settings, id } : [];
  });
}

/** Drafts a run that offers a newly published loan to everyone. */
export const autoInvestInLoan = (work: Work, loanId: string): void => queueRun(work, { loanId });

/** Drafts a run over the open loans for those of these investors who have auto-invest on. */
export async function autoInvestFor(work: Work, investorIds: readonly string[]): Promise<void> {
  const enabled = await enabledAmong(work, investorIds);
  if (enabled.length > 0) queueRun(work, { investorIds: enabled.map(({ id }) => id) });
}

/** After a run over the open loans, drafts the job that takes what money is left to the offers that stand. */
export async function goOnToMarket(work: Work, { loanId, investorIds }: AutoInvestTask): Promise<void> {
  if (loanId) return;
  const buyers = investorIds && (await enabledAmong(work, investorIds)).filter(({ market }) => market);
  if (buyers?.length !== 0) queueMatch(work, { investorIds: buyers?.map(({ id }) => id) ?? null });
}

/** Whether a run over all investors is under way, and not stuck. */
export async function isInvestingForAll(work: Work): Promise<boolean> {
  const headId = (await work.get('jobQueues', AUTO_INVEST_QUEUE))?.pending?.[0];
  const head = headId ? await work.get('jobs', headId) : null;
  if (head?.task.kind !== 'auto-invest' || head.task.investorIds) return false;
  return !head.lastError && work.now - head.touchedAt < JOB_STALLS_AFTER;
}

/** Puts repaid and refunded money back to work. It runs after the night's installments have been distributed. */
export const reinvestDaily: Sweep = {
  schedule: 'everyHour',
  hours: [9],
  run: ({ store, today }) =>
    store.guarded(async (work) => {
      if ((await work.get('sweepMarks', AUTO_INVEST_QUEUE))?.round === today) return;
      work.set('sweepMarks', { id: AUTO_INVEST_QUEUE, round: today });
      queueRun(work, {});
    }),
};
