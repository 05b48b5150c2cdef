import type { reportsCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { payOutFees, proposeFeeAccount } from './fees';
import { periodReport } from './report';

export const reports = (): Subject<typeof reportsCommands> => ({
  handlers: { periodReport, proposeFeeAccount, payOutFees },
  jobs: {},
});
