import {
  MAX_BATCH_SIZE,
  SIGN_IN_HOLD,
  startOfMoscowDay,
  type BankPayment,
  type Day,
  type Payout,
} from '@lepta/domain';
import type { DayRange, DocumentSpec, Filter, ListSpec } from '../specs';
import { createdWithin, NEWEST_FIRST, OLDEST_FIRST } from './clauses';

export interface TransferFilters<Status> extends DayRange {
  status?: Status | null;
  /** From `transferKey`. */
  key?: string | null;
}

/** By the bank's date, latest first. */
export function bankPayments({
  status,
  key,
  from,
  to,
}: TransferFilters<BankPayment['status']>): ListSpec<'bankPayments'> {
  const where: Filter<'bankPayments'>[] = [];
  if (status) where.push(['status', '==', status]);
  if (key) where.push(['searchKeys', 'array-contains', key]);
  if (from) where.push(['date', '>=', from]);
  if (to) where.push(['date', '<=', to]);
  return { collection: 'bankPayments', where, orderBy: [['date', 'desc'], ...NEWEST_FIRST] };
}

export const paymentsTo = (targetId: string): ListSpec<'bankPayments'> => ({
  collection: 'bankPayments',
  where: [['target.id', '==', targetId]],
  orderBy: NEWEST_FIRST,
});

export const unmatchedPayments = (): ListSpec<'bankPayments'> => ({
  ...bankPayments({ status: 'unmatched' }),
  orderBy: OLDEST_FIRST,
});

/** Entered by hand, and shown by no statement. */
export const unconfirmedPayments = (): ListSpec<'bankPayments'> => ({
  collection: 'bankPayments',
  where: [
    ['lineId', '==', null],
    ['status', 'in', ['credited', 'settled']],
  ],
  orderBy: [['date', 'desc']],
});

export const paymentById = (id: string): DocumentSpec<'bankPayments'> => ({ collection: 'bankPayments', id });

export const payoutById = (id: string): DocumentSpec<'payouts'> => ({ collection: 'payouts', id });

export function payoutsWith({
  status,
  key,
  ...days
}: TransferFilters<Payout['status']>): ListSpec<'payouts'> {
  const where: Filter<'payouts'>[] = createdWithin(days);
  if (status) where.push(['status', '==', status]);
  if (key) where.push(['searchKeys', 'array-contains', key]);
  return { collection: 'payouts', where, orderBy: NEWEST_FIRST };
}

export const queuedPayouts = (): ListSpec<'payouts'> => ({
  ...payoutsWith({ status: 'queued' }),
  orderBy: OLDEST_FIRST,
});

export const payoutsForNextBatch = (): ListSpec<'payouts'> => ({ ...queuedPayouts(), limit: MAX_BATCH_SIZE });

export const payoutsOfBatch = (batchId: string): ListSpec<'payouts'> => ({
  collection: 'payouts',
  where: [['batchId', '==', batchId]],
  orderBy: [['orderNumber', 'asc']],
});

export const payoutBatches = (): ListSpec<'payoutBatches'> => ({
  collection: 'payoutBatches',
  orderBy: [['number', 'desc']],
});

export const batchById = (id: string): DocumentSpec<'payoutBatches'> => ({ collection: 'payoutBatches', id });

export const unpaidBatches = (): ListSpec<'payoutBatches'> => ({
  collection: 'payoutBatches',
  where: [['unpaid', '>', 0]],
});

/** Those whose money is held at some time of this day, after a change of sign-in. */
export const clientsHeldOn = (day: Day): ListSpec<'users'> => ({
  collection: 'users',
  where: [['identifierChangedAt', '>', startOfMoscowDay(day) - SIGN_IN_HOLD]],
});

export const closedWalletsWithMoney = (): ListSpec<'wallets'> => ({
  collection: 'wallets',
  where: [
    ['closed', '==', true],
    ['available', '>', 0],
  ],
  orderBy: [['available', 'asc']],
});

export const statementImports = (): ListSpec<'statementImports'> => ({
  collection: 'statementImports',
  orderBy: NEWEST_FIRST,
});

export const reconciliations = (): ListSpec<'reconciliations'> => ({
  collection: 'reconciliations',
  orderBy: NEWEST_FIRST,
});

export const latestReconciliation = (): ListSpec<'reconciliations'> => ({ ...reconciliations(), limit: 1 });
