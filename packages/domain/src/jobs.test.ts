import { expect, test } from 'vitest';
import { JOB_STALLS_AFTER, standingOfJob, type Job } from './jobs';

const NOW = 10 * JOB_STALLS_AFTER;
const LONG_AGO = NOW - JOB_STALLS_AFTER;
const payout = {
  id: 'payout',
  task: { kind: 'payout', loanId: 'loan', step: 1 },
  lastError: null,
  touchedAt: LONG_AGO,
} as unknown as Job;
const refund: Job = { ...payout, id: 'refund', task: { kind: 'refund', loanId: 'loan' } };
const kept = { workerId: 'worker', keptAt: NOW };

test('a payout waits while a worker keeps the turn, and is stuck once none does', () => {
  expect(standingOfJob(payout, payout, kept, NOW)).toBe('waiting');
  expect(standingOfJob(payout, payout, { ...kept, keptAt: LONG_AGO }, NOW)).toBe('stuck');
  expect(standingOfJob(payout, payout, undefined, NOW)).toBe('stuck');
});

test('the turn excuses neither an error, nor a job that does not wait for it', () => {
  const failing = { ...payout, lastError: 'Outage' };
  expect(standingOfJob(failing, failing, kept, NOW)).toBe('stuck');
  expect(standingOfJob(refund, refund, kept, NOW)).toBe('stuck');
});

test('a job behind another waits, unless that one is stuck', () => {
  const moving = { ...refund, touchedAt: NOW };
  expect(standingOfJob(moving, moving, undefined, NOW)).toBe('running');
  expect(standingOfJob(payout, moving, undefined, NOW)).toBe('waiting');
  expect(standingOfJob(payout, refund, kept, NOW)).toBe('stuck');
});
