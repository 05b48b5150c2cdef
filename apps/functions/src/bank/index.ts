import type { bankCommands, BankTask } from '@lepta/domain';
import type { Subject } from '../subject';
import { auditBank } from './audit';
import { approvePayment, declinePayment, recordPayment } from './handEntry';
import { reversePayment } from './reversal';
import { failPayout, settlePayout } from './settlement';
import { assignPayment, returnPayment } from './unmatched';

export const bank = (): Subject<typeof bankCommands, BankTask> => ({
  handlers: {
    recordPayment,
    approvePayment,
    declinePayment,
    assignPayment,
    returnPayment,
    reversePayment,
    settlePayout,
    failPayout,
  },
  jobs: {},
  audits: [auditBank],
});
