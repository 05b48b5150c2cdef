import {
  addDays,
  eventsOfKind,
  laterDay,
  paidByBorrower,
  replayDebt,
  totalOf,
  type Applied,
  type Day,
  type DebtParts,
  type IssuedLoan,
  type LoanRecords,
  type Period,
} from '@lepta/domain';
import { pastOf, sumBy, type DatedSum } from './beforeEvents';
import { NO_TURNOVER, turnoverAfter, type Flows, type Turnover } from './turnover';

/** What the bank knows of a loan and its events do not, by the bank's dates. */
export interface BankFacts {
  /** Payments from before a migrated loan's opening event. */
  earlierPayments: DatedSum[];
  returns: DatedSum[];
}

export interface Operation extends DatedSum {
  kind: 'paidOut' | keyof Flows | 'applied';
  /** Only for money that met the debt. */
  parts?: DebtParts;
}

/** A loan as its borrower's accountant keeps it. Every paper of the borrower's takes its figures from here. */
export interface LoanBook {
  loan: IssuedLoan;
  turnover(period: Period): Turnover;
  /** Oldest first. */
  operations(period: Period): Operation[];
}

export function loanBook({ loan, journal, calendar, schedules }: LoanRecords, bank: BankFacts): LoanBook {
  const { events } = journal;
  const [opening] = eventsOfKind(events, 'opening');
  const past = opening && { ...pastOf(loan.issuedAt, opening, bank.earlierPayments), until: opening.date };
  const credits = past?.credits ?? [];
  const transfers = [...(past?.transfers ?? []), ...eventsOfKind(events, 'payment')].map(
    ({ date, amount }) => ({ date: laterDay(date, loan.issuedAt), amount }),
  );

  function debtOn(day: Day): ReturnType<typeof replayDebt>['debt'] {
    const known =
      past && day < past.until
        ? [...past.eventsFor(day), ...events.filter((event) => event !== opening)]
        : events;
    return replayDebt(loan, known, day, calendar, schedules).debt;
  }

  function sinceIssue(day: Day): Turnover {
    if (day < loan.issuedAt) return NO_TURNOVER;
    const debt = debtOn(day);
    const { principal, waiting, waived } = debt;
    const [interest, charge] = [debt.interestOn(day), debt.lateCharge()];
    const paid = paidByBorrower(debt);
    const returned = sumBy(bank.returns, day);
    return {
      opening: NO_TURNOVER.opening,
      accrued: {
        principal: loan.amount,
        interest: paid.interest + interest,
        charge: paid.charge + waived + charge,
      },
      paid,
      flows: {
        fee: loan.fee,
        waived,
        transferred: sumBy(transfers, day),
        credited: sumBy(credits, day),
        returned,
      },
      closing: { principal, interest, charge, waiting, excess: debt.excess - returned },
    };
  }

  const turnover = ({ from, to }: Period): Turnover =>
    turnoverAfter(from > loan.issuedAt ? sinceIssue(addDays(from, -1)) : NO_TURNOVER, sinceIssue(to));
  const turnoverOn = (day: Day): Turnover => turnover({ from: day, to: day });

  function appliedBy(day: Day): Pick<Applied, 'date' | keyof DebtParts>[] {
    const { applied } = debtOn(day);
    if (!past || day < past.until) return applied;
    return [
      ...debtOn(addDays(past.until, -1)).applied.filter(({ date }) => date < past.until),
      { date: past.until, ...turnoverOn(past.until).paid },
      ...applied.filter(({ date }) => date > past.until),
    ];
  }

  function operations({ from, to }: Period): Operation[] {
    const as = (kind: Operation['kind'], sums: DatedSum[]): Operation[] =>
      sums.map((each) => ({ kind, ...each }));
    const waiverDays = [...new Set(eventsOfKind(events, 'waiver').map(({ date }) => date))];
    return [
      ...as('paidOut', [{ date: loan.issuedAt, amount: loan.amount - loan.fee }]),
      ...as('fee', [{ date: loan.issuedAt, amount: loan.fee }]),
      ...as(
        'waived',
        waiverDays.map((date) => ({ date, amount: turnoverOn(date).flows.waived })),
      ),
      ...as('transferred', transfers),
      ...as('credited', credits),
      ...appliedBy(to).map((parts): Operation => ({
        kind: 'applied',
        date: parts.date,
        amount: totalOf(parts),
        parts,
      })),
      ...as('returned', bank.returns),
    ]
      .filter(({ date, amount }) => date >= from && date <= to && amount !== 0)
      .sort((one, other) => one.date.localeCompare(other.date));
  }

  return { loan, turnover, operations };
}
