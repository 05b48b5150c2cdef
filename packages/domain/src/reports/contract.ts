import * as z from 'zod';
import type { BankDetails } from '../bank/model';
import { day, type Day } from '../calendar';
import { answers, direct, once, seconded } from '../commands/define';
import { namedAccountInput, problem } from '../inputs';
import { kopecks, type Kopecks } from '../money';
import type { PeriodReport } from './model';

export type ReportsRefusal =
  | { reason: 'no-fee-account' }
  | { reason: 'fee-account-is-pooled' }
  | { reason: 'fee-account-changed' }
  | { reason: 'days-not-closed'; closedThrough: Day }
  | { reason: 'operator-funds-short'; short: Kopecks };

const treasury = ['treasury'] as const;

export const reportsCommands = {
  periodReport: direct(
    treasury,
    z
      .object({ from: day, to: day })
      .refine(({ from, to }) => from <= to, { path: ['to'], error: problem('invalid') }),
    answers<PeriodReport>(),
  ),
  proposeFeeAccount: seconded(treasury, namedAccountInput, answers<never, BankDetails>()),
  /** It only queues the payout. A second member approves its batch. */
  payOutFees: once(treasury, z.object({ amount: kopecks }), answers<{ payoutId: string }>()),
};
