import { MAX_BATCH_SIZE, type BankPayment, type Payout } from '@lepta/domain';
import type { DocumentSpec, ListSpec } from '../specs';
import { NEWEST_FIRST, OLDEST_FIRST } from './clauses';

export const bankPayments = (status: BankPayment['status'] | null): ListSpec<'bankPayments'> => ({
  collection: 'bankPayments',
  where: status ? [['status', '==', status]] : [],
  orderBy: NEWEST_FIRST,
});

export const paymentsTo = (targetId: string): ListSpec<'bankPayments'> => ({
  collection: 'bankPayments',
  where: [['target.id', '==', targetId]],
  orderBy: NEWEST_FIRST,
});

export const unmatchedPayments = (): ListSpec<'bankPayments'> => ({
  ...bankPayments('unmatched'),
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

export const payoutsWith = (status: Payout['status'] | null): ListSpec<'payouts'> => ({
  collection: 'payouts',
  where: status ? [['status', '==', status]] : [],
  orderBy: NEWEST_FIRST,
});

export const queuedPayouts = (): ListSpec<'payouts'> => ({ ...payoutsWith('queued'), orderBy: OLDEST_FIRST });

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
