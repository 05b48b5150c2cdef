import type { investingCommands, InvestingTask } from '@lepta/domain';
import type { Subject } from '../subject';
import { auditInvesting } from './audit';
import { cancelUnfundedLoans, refund } from './cancel';
import { cancelReservation, createInvest, declareOtherInvestments } from './commands';
import { announceFunding } from './funding';

export const investing = (): Subject<typeof investingCommands, InvestingTask> => ({
  handlers: { invest: createInvest(), cancelReservation, declareOtherInvestments },
  jobs: { 'announce-funding': announceFunding, refund },
  sweeps: { cancelUnfundedLoans },
  audits: [auditInvesting],
});
