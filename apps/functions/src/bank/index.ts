import type { bankCommands, BankTask } from '@lepta/domain';
import type { Subject } from '../subject';
import { auditBank } from './audit';
import { approveBatch, createBatch, declineBatch, exportBatch } from './batches';
import { approvePayment, declinePayment, recordPayment } from './handEntry';
import {
  confirmStatement,
  discardStalePreviews,
  discardStatement,
  importPart,
  uploadStatement,
} from './imports';
import { reconcile, reconcileDaily } from './reconciliation';
import { reversePayment } from './reversal';
import { failPayout, settlePayout } from './settlement';
import { assignPayment, returnPayment } from './unmatched';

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
    approveBatch,
    declineBatch,
    exportBatch,
    uploadStatement,
    confirmStatement,
    discardStatement,
    reconcile,
  },
  jobs: { 'import-statement': importPart },
  sweeps: { reconcileDaily, discardStalePreviews },
  audits: [auditBank],
});
