import {
  addInto,
  addMonths,
  COMPARED_AGES,
  daysOverdue,
  basisPoints,
  interestBetween,
  paidByBorrower,
  percentOf,
  proportion,
  stateOn,
  sum,
  type Day,
  type IssuedLoan,
  type Kopecks,
  type LendingHistory,
  type LoanJournal,
  type LoanRecords,
  type LoansPart,
  type Sums,
} from '@lepta/domain';

const SEASONED_AFTER_MONTHS = 12;
/** Later than this, half of a loan's principal counts as lost. */
const HALF_LOST_AFTER_DAYS = 30;

/** What has come of one loan so far. */
export interface Outcome {
  interest: Kopecks;
  kopeckYears: number;
  /** Principal paid since its default. */
  recovered: Kopecks;
}

export const NO_OUTCOME: Outcome = { interest: 0, kopeckYears: 0, recovered: 0 };

/** It goes by the terms alone. To take the loans that have ended would pick those that ended early, well or badly. */
export const isSeasoned = ({ issuedAt, termMonths }: IssuedLoan, today: Day): boolean =>
  addMonths(issuedAt, Math.min(termMonths, SEASONED_AFTER_MONTHS)) <= today;

export const isTroubled = ({ status, servicing }: IssuedLoan): boolean =>
  status === 'overdue' || servicing.defaultedAt !== null;

/** Interest is principal × rate × time, so a loan that has paid all of it needs no replay. */
export function soundOutcome({ rate, servicing }: IssuedLoan, { given }: LoanJournal): Outcome {
  const interest = given.interest - servicing.standing.ahead.interest;
  return { interest, kopeckYears: proportion(interest, 10_000, basisPoints(rate)), recovered: 0 };
}

/** Principal is lent until the day that it comes back, or else until the default. */
export function troubledOutcome(records: LoanRecords, today: Day): Outcome {
  const { applied, principalOutstanding, defaulted } = stateOn(records, records.journal.revisedOn ?? today);
  const lent = [...applied, { principal: principalOutstanding, date: defaulted?.date ?? today }];
  return {
    interest: paidByBorrower({ applied }).interest,
    kopeckYears: sum(
      lent.map(({ principal, date }) => interestBetween(principal, 100, records.loan.issuedAt, date)),
    ),
    recovered: paidByBorrower({ applied: applied.filter(({ kind }) => kind === 'recovery') }).principal,
  };
}

function lossOn(loan: IssuedLoan, today: Day): Kopecks {
  if (loan.status === 'default') return loan.principalOutstanding;
  return daysOverdue(loan, today) > HALF_LOST_AFTER_DAYS ? percentOf(loan.principalOutstanding, 50) : 0;
}

const partIf = (counts: boolean, principal: Kopecks): LoansPart =>
  counts ? { loansCount: 1, principal } : { loansCount: 0, principal: 0 };

/** The history of a platform that has issued only this loan. */
export function historyOf(loan: IssuedLoan, outcome: Outcome, today: Day): LendingHistory {
  const { amount: issued, issuedAt, status, principalOutstanding } = loan;
  const { interest, kopeckYears, recovered } = outcome;
  const promised = percentOf(kopeckYears, loan.rate);
  const defaultedBy = (day: Day): LoansPart => {
    const { defaultedAt } = loan.servicing;
    return partIf(defaultedAt !== null && defaultedAt <= day, principalOutstanding + recovered);
  };
  const ages = COMPARED_AGES.filter((months) => addMonths(issuedAt, months) <= today).map((months) => {
    const { loansCount: defaultsCount, principal: defaulted } = defaultedBy(addMonths(issuedAt, months));
    return [months, { loansCount: 1, issued, defaultsCount, defaulted }] as const;
  });
  return {
    byAge: { [loan.cohortYear]: Object.fromEntries(ages) },
    byRating: {
      [loan.macroRating]: {
        loansCount: 1,
        issued,
        yearlyInterest: percentOf(issued, loan.rate),
        open: status === 'default' ? 0 : principalOutstanding,
        overdue: partIf(status === 'overdue', principalOutstanding),
        defaulted: defaultedBy(today),
        recovered,
        seasoned: isSeasoned(loan, today)
          ? { loansCount: 1, interest, promised, losses: lossOn(loan, today), kopeckYears }
          : { loansCount: 0, interest: 0, promised: 0, losses: 0, kopeckYears: 0 },
      },
    },
  };
}

/** Every figure of a history is a sum over loans. */
export const joinHistories = (histories: readonly LendingHistory[]): LendingHistory =>
  histories.reduce<Sums>((total, each) => addInto(total, each as unknown as Sums, 'keep'), {
    byAge: {},
    byRating: {},
  }) as unknown as LendingHistory;
