import { sum, type Kopecks } from '../money';
import { rowsOf } from '../servicing/debt';
import type { DebtParts, LoanState } from '../servicing/state';
import type { WorkingCalendar } from '../workingDays';

/** An installment by its number, everything late with its charge, the charge alone, or the whole loan. */
export type Payable = number | 'arrears' | 'charge' | 'payoff';

export interface Bill extends DebtParts {
  /** The part that money waiting on the loan's account covers. */
  covered: Kopecks;
  toPay: Kopecks;
  /** Still to pay on earlier installments, which any payment goes to first. */
  owedBefore: Kopecks;
}

/** What the borrower must send today for one thing. Once there is no schedule, there is only the whole debt. */
export function billFor(state: LoanState, payable: Payable, calendar: WorkingCalendar): Bill {
  const { principalOutstanding: principal, interest, lateCharge, waiting, payoff, today } = state;
  if (payable === 'payoff' || state.unpaid.length === 0)
    return { principal, interest, charge: lateCharge, covered: waiting, toPay: payoff, owedBefore: 0 };

  const unpaid = rowsOf(state, calendar).filter(({ status }) => status !== 'paid');
  const billed = unpaid.filter(({ number, status }) =>
    payable === 'arrears' ? status === 'late' : number === payable,
  );
  const earlier = unpaid.filter(({ number, dueDate }) =>
    typeof payable === 'number' ? number < payable : payable === 'charge' && dueDate <= today,
  );
  const total = (part: 'principal' | 'interest' | 'covered' | 'toPay', of = billed): Kopecks =>
    sum(of.map((each) => each[part]));
  const charge = typeof payable === 'number' ? 0 : lateCharge;
  return {
    principal: total('principal'),
    interest: total('interest'),
    charge,
    covered: total('covered'),
    toPay: total('toPay') + charge,
    owedBefore: total('toPay', earlier),
  };
}
