import type { investingCommands, InvestingTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { cancelUnfundedLoans, refund } from './cancel';
import { cancelReservation, declareOtherInvestments, invest } from './commands';
import { announceFunding } from './funding';
import { OrderLines } from './orderLines';

export function investing(): Subject<typeof investingCommands, InvestingTask> {
  const lines = new OrderLines();
  return {
    handlers: {
      invest: { decide: invest, commit: lines.commit },
      cancelReservation: { decide: cancelReservation, commit: lines.commit },
      declareOtherInvestments,
    },
    jobs: { 'announce-funding': announceFunding, refund },
    sweeps: { cancelUnfundedLoans },
  };
}
