import type { servicingCommands, ServicingTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { orderLoanPayout, returnExcess } from './borrowerPayouts';
import { cancelFundedLoan } from './cancel';
import { addCollectionNote, endCollection, postDefault } from './collection';
import { issue } from './issue';
import { distribute } from './distribution';
import { requestPrepayment, withdrawPrepayment } from './prepayment';
import { remindBorrowers } from './reminders';
import {
  acceptRestructuring,
  askRestructuring,
  declineRestructuring,
  proposeRestructuring,
  withdrawRestructuring,
} from './restructuring';
import { cancelUnissuedLoans, serviceLoans } from './sweeps';
import { waiveLateCharge } from './waiver';

export const servicing = (): Subject<typeof servicingCommands, ServicingTask> => ({
  handlers: {
    orderLoanPayout,
    cancelFundedLoan,
    returnExcess,
    postDefault,
    addCollectionNote,
    endCollection,
    requestPrepayment,
    withdrawPrepayment,
    askRestructuring,
    proposeRestructuring,
    acceptRestructuring,
    declineRestructuring,
    withdrawRestructuring,
    waiveLateCharge,
  },
  jobs: { issue, payout: distribute, overdue: distribute, default: distribute },
  sweeps: { serviceLoans, remindBorrowers, cancelUnissuedLoans },
});
