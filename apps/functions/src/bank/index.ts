import type { bankCommands, BankTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { checkPayouts, createBatch, exportBatch } from './payouts/batches';
import { recordPayment } from './payments/handEntry';
import { previewPayment } from './payments/preview';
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
import { payTax } from './tax/payment';
import { exportTaxRegister } from './tax/register';
import { watchTaxDeadlines } from './tax/reminders';
import { proposeTaxDates, proposeTreasury } from './tax/settings';

export const bank = (): Subject<typeof bankCommands, BankTask> => ({
  handlers: {
    recordPayment,
    previewPayment,
    assignPayment,
    returnPayment,
    reversePayment,
    settlePayout,
    failPayout,
    checkPayouts,
    createBatch,
    exportBatch,
    uploadStatement,
    confirmStatement,
    discardStatement,
    reconcile,
    proposeTaxDates,
    proposeTreasury,
    payTax,
    exportTaxRegister,
  },
  jobs: { 'import-statement': importPart, 'discard-statement': deleteParts },
  sweeps: { reconcileDaily, discardStalePreviews, watchOperatorFunds, watchTaxDeadlines },
});
