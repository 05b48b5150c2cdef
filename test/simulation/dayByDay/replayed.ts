import { paidByBorrower, type replayLoan } from '@lepta/domain';
import type { dayByDay } from './loan';

/** The product's own replay, in the shape of the day-by-day calculation. */
export function replayed(state: ReturnType<typeof replayLoan>): ReturnType<typeof dayByDay> {
  return {
    status: state.status,
    principal: state.principalOutstanding,
    interest: state.interest,
    charge: state.lateCharge,
    waiting: state.waiting + state.excess,
    paid: paidByBorrower(state),
    unpaid: state.unpaid,
  };
}
