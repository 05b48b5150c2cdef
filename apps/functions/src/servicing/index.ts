import type { servicingCommands, ServicingTask } from '@lepta/domain';
import type { Subject } from '../subject';
import { auditLoanAccounts, auditPositions } from './audit';
import { orderLoanPayout, returnExcess } from './borrowerPayouts';
import { cancelFundedLoan } from './cancel';
import { addCollectionNote, endCollection, postDefault } from './collection';
import { issue } from './issue';
import { handStepToHolders } from './steps';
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
  audits: [auditPositions, auditLoanAccounts],
});
