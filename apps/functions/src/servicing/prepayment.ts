import { planPrepayment, refuse, stateOn } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { readOwnRecords } from '../portfolio/schedules';
import { addEvent, draftRevision } from './revise';

export const requestPrepayment: Handler<'requestPrepayment'> = {
  async decide(work, { loanId, ...asked }, user) {
    const plan = planPrepayment(await readOwnRecords(work, loanId, user.id), asked, work.now);
    if ('reason' in plan) refuse(plan);
    return {
      quote: plan.quote,
      purpose: codeFor.prepayment(asked),
      async apply() {
        const { state } = await addEvent(work, loanId, plan.event);
        return { applied: state.prepayment === null };
      },
    };
  },
};

export const withdrawPrepayment: Handler<'withdrawPrepayment'> = async (work, { loanId }, caller) => {
  const records = await readOwnRecords(work, loanId, caller.id);
  const request = stateOn(records, work.today).prepayment ?? refuse({ reason: 'no-prepayment' });
  const events = records.journal.events.map((event) =>
    event === request ? { ...request, withdrawnOn: work.today } : event,
  );
  await draftRevision(work, records, { events });
  return null;
};
