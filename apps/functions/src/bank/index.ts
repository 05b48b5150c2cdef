import type { bankCommands, BankTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { createBatch, exportBatch } from './payouts/batches';
import { approvePayment, declinePayment, recordPayment } from './payments/handEntry';
import {
  confirmStatement,
  discardStalePreviews,
  discardStatement,
  uploadStatement,
} from './statements/imports';
import { importPart } from './statements/importJob';
import { deleteParts } from './statements/parts';
import { reconcile, reconcileDaily } from './statements/reconciliation';
import { reversePayment } from './payments/reversal';
import { watchOperatorFunds } from './operatorFunds';
import { failPayout, settlePayout } from './payouts/settlement';
import { assignPayment, returnPayment } from './payments/unmatched';

export const bank = (): Subject<typeof bankCommands, BankTask> => ({
  handlers: {
    recordPayment,
    approvePayment,
    declinePayment,
    assignPayment,
    returnPayment,
    reversePayment,
    settlePayout,
    failPayout,
    createBatch,
    exportBatch,
    uploadStatement,
    confirmStatement,
    discardStatement,
    reconcile,
  },
  jobs: { 'import-statement': importPart, 'discard-statement': deleteParts },
  sweeps: { reconcileDaily, discardStalePreviews, watchOperatorFunds },
});
