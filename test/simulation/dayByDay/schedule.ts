// Written from the rules in whole fractions, apart from the product's formulas, so that a fault in those shows.

export interface Row {
  dueDate: string;
  principal: number;
  interest: number;
}

export interface Terms {
  amount: number;
  rate: number;
  termMonths: number;
  issuedAt: string;
  scheduleType: 'annuity' | 'equalPrincipal' | 'bullet';
  lateChargeRate: number;
}

const dayAt = (time: number) => new Date(time).toISOString().slice(0, 10);

export const daysAfter = (day: string, count: number) => dayAt(Date.parse(day) + count * 86_400_000);

export const halfUp = (top: bigint, bottom: bigint) => Number((2n * top + bottom) / (2n * bottom));

/** The loan's day of the month, so many months after its issue. */
export function dueDate({ issuedAt }: Terms, months: number) {
  const [year, month, day] = issuedAt.split('-').map(Number);
  return dayAt(Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)));
}

/** A year has this many parts, so that a day of a common year and of a leap year are both whole. */
const YEAR = 365n * 366n;

export const partsOf = (day: string) => (Number(day.slice(0, 4)) % 4 ? 366n : 365n);

const hundredths = (percent: number) => BigInt(Math.round(percent * 100));

/** `lent` is kopecks times the parts of a year for which they were lent. */
export const interestOn = ({ rate }: Terms, lent: bigint) => halfUp(lent * hundredths(rate), 10_000n * YEAR);

export function interestBetween(terms: Terms, balance: number, after: string, through: string) {
  let parts = 0n;
  for (let day = daysAfter(after, 1); day <= through; day = daysAfter(day, 1)) parts += partsOf(day);
  return interestOn(terms, BigInt(balance) * parts);
}

/** An annuity's payment, or the principal part of any other installment. */
export function regularPayment({ rate, scheduleType }: Terms, principal: number, months: number) {
  if (scheduleType === 'bullet') return 0;
  if (scheduleType === 'equalPrincipal') return halfUp(BigInt(principal), BigInt(months));
  const [one, monthly] = [120_000n, hundredths(rate)];
  const grown = (one + monthly) ** BigInt(months);
  return halfUp(BigInt(principal) * monthly * grown, one * (grown - one ** BigInt(months)));
}

/** The least principal that can be shared among the holders of a loan of this size. */
export const leastShared = (amount: number) => Math.ceil(amount / 10_000);

interface Plan {
  principal: number;
  /** How many of the loan's monthly dates have passed. */
  passed: number;
  months: number;
  interestOnly: number;
}

export function scheduleOf(terms: Terms, { principal, passed, months, interestOnly }: Plan) {
  const regular = regularPayment(terms, principal, months - interestOnly);
  const least = leastShared(principal);
  const rows: Row[] = [];
  let balance = principal;
  for (let month = 1; month <= months; month++) {
    const due = dueDate(terms, passed + month);
    const interest = interestBetween(terms, balance, dueDate(terms, passed + month - 1), due);
    let part = terms.scheduleType === 'annuity' ? Math.max(least, regular - interest) : regular;
    // Some principal is left for each later month.
    part = Math.min(part, balance - (months - month) * least);
    if (month <= interestOnly || part < 0) part = 0;
    if (month === months) part = balance;
    rows.push({ dueDate: due, principal: part, interest });
    balance -= part;
  }
  return rows;
}
