import { isInArrears, MAX_PROSPECTS, principalOwedBy, reservationId } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { perDay, requireRoom, takeTurn } from '../core/commands/rateLimit';
import { codeFor } from '../core/messaging/codeMessages';
import { ownLoanIds } from '../investing/prospects';
import { readWholeSummary } from '../portfolio/archive';
import { releaseRefunds } from '../transfers/cameBack';
import { openLoans } from './openLoans';
import { settingsOf } from './settings';
import { autoInvestFor } from './triggers';

/** Each starts a job in the queue that all investors share. */
const CHANGES_A_DAY = 20;

export const placeAutoInvest: Handler<'placeAutoInvest'> = {
  async decide(work, { enabled, ...strategy }, { id }) {
    const ceilings = enabled ? [perDay(work, 'auto-invest-changes', id, CHANGES_A_DAY)] : [];
    await requireRoom(work, ceilings, 'too-many-auto-invest-changes');
    return {
      quote: strategy,
      purpose: codeFor.autoInvest({ amount: strategy.amountPerLoan }),
      async apply() {
        await takeTurn(work, ceilings);
        work.set('autoInvestSettings', settingsOf(id, strategy, enabled));
        await releaseRefunds(work, id);
        await autoInvestFor(work, [id]);
        return null;
      },
    };
  },
};

export const listProspects: Handler<'listProspects'> = async (context, _input, { id, user }) => {
  const work = context.store.scratch();
  const [loans, own, summary] = await Promise.all([
    work.list(openLoans(context).limit(MAX_PROSPECTS)),
    user?.kycStatus === 'approved' ? ownLoanIds(work, id) : null,
    readWholeSummary(work, id),
  ]);
  await Promise.all([
    work.load(loans.map((loan) => ['reservations', reservationId(loan.id, id)])),
    work.load(loans.map((loan) => ['businessMarks', loan.businessId])),
  ]);
  return loans.map((loan) => ({
    loan,
    own: own?.includes(loan.id) ?? false,
    reservation: work.peek('reservations', reservationId(loan.id, id)) ?? null,
    inArrears: isInArrears(work.peek('businessMarks', loan.businessId), work.today),
    owed: principalOwedBy(summary, loan.businessId),
  }));
};
