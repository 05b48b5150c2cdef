import {
  earlierDay,
  receivedBefore,
  sum,
  totalOf,
  type Day,
  type Kopecks,
  type LoanEvent,
  type OpeningEvent,
} from '@lepta/domain';

export interface DatedSum {
  date: Day;
  amount: Kopecks;
}

export const sumBy = (sums: readonly DatedSum[], day: Day): Kopecks =>
  sum(sums.filter(({ date }) => date <= day).map(({ amount }) => amount));

/** A migrated loan's life before its opening event, which holds only how that life ended. */
export interface Past {
  transfers: DatedSum[];
  /** Counted as paid though the borrower did not send it: a reversal did not then bring a debt back. */
  credits: DatedSum[];
  /** What stands in for the opening event, to replay the loan to an earlier day. */
  eventsFor(day: Day): LoanEvent[];
}

/** Each is dated when the loan first spent money that no transfer had brought. */
function creditsIn(opening: OpeningEvent, transfers: readonly DatedSum[]): DatedSum[] {
  const whole = receivedBefore(opening) - sumBy(transfers, opening.date);
  const spent = opening.applied.map((each) => ({ date: each.date, amount: totalOf(each) }));
  const credits: DatedSum[] = [];
  for (const { date } of spent) {
    const amount = Math.min(whole, sumBy(spent, date) - sumBy(transfers, date)) - sumBy(credits, date);
    if (amount > 0) credits.push({ date, amount });
  }
  return [...credits, { date: opening.date, amount: whole - sumBy(credits, opening.date) }];
}

export function pastOf(issuedAt: Day, opening: OpeningEvent, bankPayments: readonly DatedSum[]): Past {
  const transfers = bankPayments.map(({ date, amount }) => ({
    date: earlierDay(date, opening.date),
    amount,
  }));
  const credits = creditsIn(opening, transfers);
  const payments = [...transfers, ...credits].map((each) => ({ kind: 'payment' as const, ...each }));

  function eventsFor(day: Day): LoanEvent[] {
    const { defaulted } = opening;
    if (!defaulted || day < defaulted.date) return payments;
    // A default of that time charged interest on all principal since the last paid installment.
    const applied = opening.applied.filter(({ kind }) => kind === 'installment');
    const atDefault: OpeningEvent = {
      ...opening,
      date: defaulted.date,
      applied,
      unapplied: sumBy(payments, defaulted.date) - sum(applied.map(totalOf)),
      lastPaidAt: null,
      reversed: 0,
      defaulted: { ...defaulted, interest: 0, interestFrom: applied.at(-1)?.dueDate ?? issuedAt },
    };
    return [atDefault, ...payments.filter(({ date }) => date > defaulted.date)];
  }
  return { transfers, credits, eventsFor };
}
