import type { Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import { unpaidInstallments } from '../servicing/debt';
import { payoffQuote } from '../servicing/events';
import type { IssuedLoan } from './model';

/** An installment by its number, everything past due, or the whole loan. */
export type Payable = number | 'arrears' | 'payoff';

export interface Bill {
  principal: Kopecks;
  interest: Kopecks;
  /** The part that money waiting on the loan's account covers. */
  covered: Kopecks;
  toPay: Kopecks;
  /** Still to pay on earlier installments, which any payment goes to first. */
  owedBefore: Kopecks;
}

/** What the borrower must send today for one thing. After a default there is only the whole debt. */
export function billFor(loan: IssuedLoan, payable: Payable, today: Day): Bill {
  if (payable === 'payoff' || loan.status === 'default') {
    const { principal, interest, total } = payoffQuote(loan, today);
    return { principal, interest, covered: principal + interest - total, toPay: total, owedBefore: 0 };
  }
  const unpaid = unpaidInstallments(loan);
  const billed = unpaid.filter(({ number, dueDate }) =>
    payable === 'arrears' ? dueDate < today : number === payable,
  );
  const earlier = unpaid.filter(({ number }) => payable !== 'arrears' && number < payable);
  const total = (part: Exclude<keyof Bill, 'owedBefore'>, of = billed): Kopecks =>
    sum(of.map((each) => each[part]));
  return {
    principal: total('principal'),
    interest: total('interest'),
    covered: total('covered'),
    toPay: total('toPay'),
    owedBefore: total('toPay', earlier),
  };
}
