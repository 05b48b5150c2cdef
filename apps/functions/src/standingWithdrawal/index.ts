import type { standingWithdrawalCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { placeStandingWithdrawal, stopStandingWithdrawal } from './commands';
import { listExpectedReceipts } from './expected';
import { sendStandingWithdrawals } from './send';

export const standingWithdrawal = (): Subject<typeof standingWithdrawalCommands> => ({
  handlers: { placeStandingWithdrawal, stopStandingWithdrawal, listExpectedReceipts },
  jobs: {},
  sweeps: { sendStandingWithdrawals },
});
