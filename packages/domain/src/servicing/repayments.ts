import type { Day } from '../calendar';
import type { Kopecks } from '../money';
import { dueNow } from './debt';
import { eventsOfKind, inDateOrder, type LoanEvent, type PaymentEvent } from './events';
import type { DebtParts, LoanState } from './state';

/** A repayment, and where its money has gone. The five parts add up to its amount. */
export interface RepaymentUse extends PaymentEvent, DebtParts {
  returned: Kopecks;
  waiting: Kopecks;
}

/** Each repayment, oldest first. The oldest money is spent first, but a sum sent for the charge pays the charge. */
export function repaymentUses(events: readonly LoanEvent[], state: LoanState): RepaymentUse[] {
  const uses = inDateOrder(eventsOfKind(events, 'payment'))
    .filter(({ date }) => date <= state.today)
    .map((payment) => ({ ...payment, principal: 0, interest: 0, charge: 0, returned: 0, waiting: 0 }));
  const unexplained = new Map(uses.map((use) => [use, use.amount]));

  // From the newest back, since a migrated loan's oldest money came before its events.
  function explain(
    part: keyof DebtParts | 'returned' | 'waiting',
    total: Kopecks,
    among = [...uses].reverse(),
  ): void {
    let left = total;
    for (const use of among) {
      const amount = Math.min(left, unexplained.get(use) ?? 0);
      use[part] += amount;
      unexplained.set(use, (unexplained.get(use) ?? 0) - amount);
      left -= amount;
    }
  }

  const rest = state.applied.filter(({ date, charge }) => {
    const sent = uses.find((use) => use.date === date && use.amount === charge && use.charge === 0);
    if (sent) explain('charge', charge, [sent]);
    return !sent;
  });
  explain('waiting', state.waiting);
  explain('returned', state.excess);
  for (const applied of rest.reverse()) {
    const lastFirst =
      applied.kind === 'recovery'
        ? (['interest', 'principal'] as const)
        : (['charge', 'principal', 'interest'] as const);
    for (const part of lastFirst) explain(part, applied[part]);
  }
  return uses;
}

/** By how much a repayment of this date fell short: of the installments that are due, or of a payoff. */
export function shortfallAfter(state: LoanState, date: Day): Kopecks {
  const { cause, from } = state.schedule.plan;
  if (cause === 'short-payoff' && from === date && state.unpaid.length > 0) return state.payoff;
  // Money that was spent in full was not meant for an installment that has fallen due since.
  const wasEnough = state.waiting === 0 && state.unpaid.every(({ dueDate }) => dueDate > date);
  return wasEnough ? 0 : dueNow(state);
}

/** The events without one payment. One from before a loan's opening event is taken off that. */
export function withoutPayment(events: readonly LoanEvent[], id: string, amount: Kopecks): LoanEvent[] {
  if (events.some((event) => event.id === id)) return events.filter((event) => event.id !== id);
  return events.map((event) =>
    event.kind === 'opening' ? { ...event, reversed: event.reversed + amount } : event,
  );
}
