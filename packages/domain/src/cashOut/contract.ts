import * as z from 'zod';
import type { Instant } from '../calendar';
import { answers, confirmed, direct, documentId } from '../commands/define';
import { OFFER_PRICE } from '../market/model';
import { kopecks, percent } from '../money';
import { CASH_OUT } from './course';
import type { CashOutPlan, CashOutQuote } from './model';

export type CashOutRefusal =
  | { reason: 'cash-out-running' }
  | { reason: 'nothing-to-cash-out' }
  | { reason: 'too-many-cash-out-plans'; retryAt: Instant };

const cashOutOrder = z.object({
  /** Null stands for everything. */
  amount: kopecks.nullable(),
  floorPercent: percent(OFFER_PRICE.min, CASH_OUT.startPercent),
});

export const cashOutCommands = {
  planCashOut: direct('investor', cashOutOrder, answers<CashOutPlan>(), { needs: 'good-standing' }),
  startCashOut: confirmed('investor', cashOutOrder, answers<{ cashOutId: string }, CashOutQuote>()),
  stopCashOut: direct('investor', z.object({ cashOutId: documentId })),
};
