import type { reportsCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { countClients } from './clients';
import { closeDays } from './closing';
import { payOutFees, proposeFeeAccount } from './fees';
import { periodReport } from './report';

export const reports = (): Subject<typeof reportsCommands> => ({
  handlers: { periodReport, proposeFeeAccount, payOutFees },
  jobs: {},
  sweeps: {
    countClients: { schedule: 'everyHour', run: countClients },
    closeDays: { schedule: 'everyHour', run: closeDays },
  },
});
