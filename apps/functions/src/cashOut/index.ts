import type { cashOutCommands, CashOutTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { planCashOut, startCashOut, stopCashOut } from './commands';
import { advanceCashOuts, runCashOut } from './review';

export const cashOut = (): Subject<typeof cashOutCommands, CashOutTask> => ({
  handlers: { planCashOut, startCashOut, stopCashOut },
  jobs: { 'cash-out': runCashOut },
  sweeps: { advanceCashOuts },
});
