import { refuse, stateOn } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { notify } from '../core/messaging/notify';
import { readLoanRecords } from '../portfolio/schedules';
import { addEvent, eventsBasis } from './revise';

export const waiveLateCharge: Handler<'waiveLateCharge'> = async (work, { loanId, amount }) => {
  const records = await readLoanRecords(work, loanId);
  const { lateCharge, payoff } = stateOn(records, work.today);
  if (amount > lateCharge) refuse({ reason: 'exceeds-late-charge', owed: lateCharge });
  const { borrowerId, companyName } = records.loan;
  return {
    subject: { id: loanId, name: companyName },
    basis: eventsBasis(records),
    before: { lateCharge, payoff },
    after: { lateCharge: lateCharge - amount, payoff: payoff - amount },
    async apply() {
      await addEvent(work, loanId, { kind: 'waiver', date: work.today, amount });
      notify(work, borrowerId, { kind: 'late-charge-waived', loanId, companyName, amount });
      return null;
    },
  };
};
