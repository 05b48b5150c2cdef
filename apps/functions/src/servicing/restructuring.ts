import {
  addDays,
  isOnOffer,
  isOnSchedule,
  isUnderTalks,
  outlookOf,
  planRestructuring,
  refuse,
  RESTRUCTURING_LIMITS,
  type Loan,
  type Restructuring,
} from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { rateLimit, takeTurn } from '../core/commands/rateLimit';
import { codeFor } from '../core/messaging/codeMessages';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { readLoanRecords, readOwnRecords } from '../portfolio/schedules';
import { addEvent, eventsBasis } from './revise';

type Opened = Pick<Restructuring, 'months' | 'holidayMonths' | 'status' | 'reason' | 'lastDay'>;

function openTalks(work: Work, { id, borrowerId, companyName }: Loan, talks: Opened): void {
  work.set('restructurings', { ...talks, id, borrowerId, companyName, updatedAt: work.now });
}

async function talksUnderWay(work: Work, loanId: string): Promise<Restructuring | null> {
  const talks = await work.get('restructurings', loanId);
  return talks && isUnderTalks(talks, work.today) ? talks : null;
}

export const askRestructuring: Handler<'askRestructuring'> = async (work, { loanId, ...asked }, caller) => {
  const records = await readOwnRecords(work, loanId, caller.id);
  const plan = planRestructuring(records, asked, work.now);
  if ('reason' in plan) refuse(plan);
  if (await talksUnderWay(work, loanId)) refuse({ reason: 'restructuring-open' });
  const limit = rateLimit('restructurings', loanId, work.today, RESTRUCTURING_LIMITS.requestsADay);
  if (!(await takeTurn(work, [limit]))) refuse({ reason: 'too-many-applications' });
  openTalks(work, records.loan, { ...asked, status: 'asked', lastDay: null });
  return null;
};

export const proposeRestructuring: Handler<'proposeRestructuring'> = async (
  work,
  { loanId, months, holidayMonths },
) => {
  const records = await readLoanRecords(work, loanId);
  const plan = planRestructuring(records, { months, holidayMonths }, work.now);
  if ('reason' in plan) refuse(plan);
  const { borrowerId, companyName } = records.loan;
  return {
    subject: { id: loanId, name: companyName },
    basis: [eventsBasis(records), (await work.get('restructurings', loanId))?.updatedAt],
    before: outlookOf(plan.before),
    after: outlookOf(plan.after),
    apply() {
      const lastDay = addDays(work.today, RESTRUCTURING_LIMITS.offerDays);
      openTalks(work, records.loan, { months, holidayMonths, status: 'offered', reason: null, lastDay });
      notifyAndSend(work, borrowerId, { kind: 'restructuring-offered', loanId, companyName, lastDay });
      return null;
    },
  };
};

export const acceptRestructuring: Handler<'acceptRestructuring'> = {
  async decide(work, { loanId }, user) {
    const records = await readOwnRecords(work, loanId, user.id);
    const offer = await work.get('restructurings', loanId);
    if (!offer || !isOnOffer(offer, work.today)) refuse({ reason: 'no-restructuring' });
    const plan = planRestructuring(records, offer, work.now);
    if ('reason' in plan) refuse(plan);
    return {
      quote: plan.quote,
      purpose: codeFor.newSchedule(offer),
      async apply() {
        work.update('restructurings', loanId, { status: 'accepted', updatedAt: work.now });
        await addEvent(work, loanId, plan.event);
        return null;
      },
    };
  },
};

export const declineRestructuring: Handler<'declineRestructuring'> = async (work, { loanId, reason }) => {
  const { borrowerId, companyName } =
    (await talksUnderWay(work, loanId)) ?? refuse({ reason: 'no-restructuring' });
  const loan = await work.need('loans', loanId);
  work.update('restructurings', loanId, { status: 'declined', reason, updatedAt: work.now });
  // Talks that a payoff or a default has overtaken are only cleared away: no schedule stays as it was.
  if (isOnSchedule(loan))
    notifyAndSend(work, borrowerId, { kind: 'restructuring-declined', loanId, companyName });
  return null;
};

export const withdrawRestructuring: Handler<'withdrawRestructuring'> = async (work, { loanId }, caller) => {
  if ((await talksUnderWay(work, loanId))?.borrowerId !== caller.id) refuse({ reason: 'no-restructuring' });
  work.update('restructurings', loanId, { status: 'withdrawn', updatedAt: work.now });
  return null;
};
