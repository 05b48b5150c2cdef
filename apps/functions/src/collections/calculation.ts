import {
  billFor,
  chargeOn,
  daysBetween,
  interestBetween,
  replayDebt,
  stateOn,
  sum,
  type Bill,
  type ChargedSpan,
  type Day,
  type Kopecks,
  type LoanRecords,
  type LoanState,
  type Percent,
} from '@lepta/domain';

/** What accrued on `base` from the day after `from` through `to`. */
export interface Accrual {
  from: Day;
  to: Day;
  base: Kopecks;
  amount: Kopecks;
}

/** How the sum that a borrower must pay today comes about. */
export interface Calculation {
  state: LoanState;
  bill: Bill;
  /** `accruals` less the other two is the bill's charge. */
  charge: { accruals: (Accrual & ChargedSpan)[]; paid: Kopecks; waived: Kopecks };
  /** After a default, `atDefault` and `accruals` less `paid` is the bill's interest. */
  interest: { atDefault: Kopecks; accruals: Accrual[]; paid: Kopecks } | null;
}

/** The charge is rounded once, so each row is what it adds to the rounded total. */
function chargeAccruals(spans: readonly ChargedSpan[], rate: Percent): Calculation['charge']['accruals'] {
  const joined: ChargedSpan[] = [];
  for (const span of spans.toSorted((one, other) => one.dueDate.localeCompare(other.dueDate))) {
    const last = joined.at(-1);
    if (last?.dueDate === span.dueDate && last.base === span.base && last.to === span.from) last.to = span.to;
    else joined.push({ ...span });
  }
  let kopeckDays = 0n;
  return joined.map((span) => {
    const before = chargeOn(kopeckDays, rate);
    kopeckDays += BigInt(span.base) * BigInt(daysBetween(span.from, span.to));
    return { ...span, amount: chargeOn(kopeckDays, rate) - before };
  });
}

function interestSinceDefault(state: LoanState, rate: Percent): Calculation['interest'] {
  const { defaulted, applied, today } = state;
  if (!defaulted) return null;
  const recoveries = applied.filter(({ kind, date }) => kind === 'recovery' && date >= defaulted.date);
  const accruals: Accrual[] = [];
  let from = defaulted.date;
  let base = state.principalOutstanding + sum(recoveries.map(({ principal }) => principal));
  for (const { date: to, principal } of [...recoveries, { date: today, principal: 0 }]) {
    if (to > from && base > 0)
      accruals.push({ from, to, base, amount: interestBetween(base, rate, from, to) });
    from = to;
    base -= principal;
  }
  const paid = sum(recoveries.map(({ interest }) => interest));
  return { atDefault: state.interest + paid - sum(accruals.map(({ amount }) => amount)), accruals, paid };
}

export function calculateDebt(records: LoanRecords, today: Day): Calculation {
  const { loan, journal, calendar, schedules } = records;
  const state = stateOn(records, today);
  const { charged, waived } = replayDebt(loan, journal.events, today, calendar, schedules).debt;
  return {
    state,
    bill: billFor(state, 'arrears', calendar),
    charge: {
      accruals: loan.lateChargeRate > 0 ? chargeAccruals(charged, loan.lateChargeRate) : [],
      paid: sum(state.applied.map(({ charge }) => charge)),
      waived,
    },
    interest: interestSinceDefault(state, loan.rate),
  };
}
