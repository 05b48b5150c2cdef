import type { servicingCommands, ServicingTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { auditLoanAccounts } from './audit';
import { orderLoanPayout, returnExcess } from './borrowerPayouts';
import { cancelFundedLoan } from './cancel';
import { addCollectionNote, endCollection, postDefault } from './collection';
import { issue } from './issue';
import { handStepToHolders } from './distribution';
import { cancelUnissuedLoans, remindBorrowers, serviceLoans } from './sweeps';

export const servicing = (): Subject<typeof servicingCommands, ServicingTask> => ({
  handlers: {
    orderLoanPayout,
    cancelFundedLoan,
    returnExcess,
    postDefault,
    addCollectionNote,
    endCollection,
  },
  jobs: { issue, payout: handStepToHolders, overdue: handStepToHolders, default: handStepToHolders },
  sweeps: { serviceLoans, remindBorrowers, cancelUnissuedLoans },
  audits: [auditLoanAccounts],
});
