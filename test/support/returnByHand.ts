// An account's value and return, worked out from its ledger rows. It imports nothing from the product.

const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);
const days = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;
const monthBefore = (first) => `${new Date(Date.parse(first) - 86_400_000).toISOString().slice(0, 7)}-01`;

/** The rate in percent, by bisection. */
function yearlyRate(flows) {
  const worth = (rate) =>
    total(flows.map(([day, amount]) => amount / (1 + rate) ** (days(flows[0][0], day) / 365)));
  let [low, high] = [-0.99, 10];
  while (high - low > 1e-9) {
    const middle = (low + high) / 2;
    if (worth(middle) > 0) low = middle;
    else high = middle;
  }
  return 100 * low;
}

/**
 * Each loan is due on the 1st, and tells what rows do not: its `rate`, the day of a `prepayment` or a `default`,
 * `arrears` as [due date, day paid], and `trades` as [day, principal bought or minus principal sold, price in percent].
 */
export function byHand(rows, userId, loans, taxPercent) {
  const balance = (kind, day) =>
    total(
      rows
        .filter((row) => row.day <= day)
        .map(({ from, to, amount }) =>
          to === `${kind}:${userId}` ? amount : from === `${kind}:${userId}` ? -amount : 0,
        ),
    );
  const own = (type, day, loanId?) =>
    total(
      rows
        .filter((row) => row.type === type && row.day <= day && (!loanId || row.loanId === loanId))
        .filter(({ from, to }) => `${from} ${to}`.includes(userId))
        .map(({ amount }) => amount),
    );

  function taxBy(day) {
    const income = (through) => own('interest', through) + own('lateCharge', through);
    const ends = ['2026-12-31', '2027-12-31', '2028-12-31'].map((end) => (end < day ? end : day));
    const bases = ends.slice(1).map((end, index) => income(end) - income(ends[index]));
    return total(bases.map((base) => 100 * Math.round((base * taxPercent) / 10_000)));
  }

  function holding({ id, rate, prepayment = '', default: lostOn = '9999', arrears = [], trades = [] }, day) {
    const made = trades.filter(([date]) => date <= day);
    const principal =
      own('issue', day, id) - own('principal', day, id) + total(made.map(([, bought]) => bought));
    const trading = total(made.map(([, bought, price]) => (bought * (100 - price)) / 100));
    if (lostOn <= day) return { principal, trading, accrued: 0, lost: principal };
    const interest = (from, to) => (principal * rate * days(from, to)) / (to < '2028' ? 36_500 : 36_600);
    const [missed] = arrears.find(([due, paid]) => due < day && day < paid) ?? [];
    if (missed) {
      const lost = days(missed, day) > 30 ? principal / 2 : 0;
      return { principal, trading, accrued: interest(monthBefore(missed), missed), lost };
    }
    const first = `${day.slice(0, 7)}-01`;
    const from = prepayment > first && prepayment <= day ? prepayment : first;
    return { principal, trading, accrued: interest(from, day), lost: 0 };
  }
  const held = (figure, day) => total(loans.map((loan) => holding(loan, day)[figure]));

  const cash = (day) =>
    total(['available', 'reserved', 'held'].map((kind) => balance(kind, day))) -
    balance('debt', day) -
    (taxBy(day) - own('tax', day) - own('taxTopUp', day) + own('taxRefund', day));
  const value = (day) => cash(day) + held('principal', day) + held('accrued', day) - held('lost', day);

  const gains = (day) => ({
    trading: held('trading', day),
    lateCharges: own('lateCharge', day),
    losses: -held('lost', day),
    fees: -own('fee', day),
    tax: -taxBy(day),
  });

  /** `moves` are [day, money put in or minus money taken out]. */
  function period(eve, today, moves) {
    const within = moves.filter(([day]) => day > eve && day <= today);
    const flows = [
      [eve, -value(eve)],
      ...within.map(([day, amount]) => [day, -amount]),
      [today, value(today)],
    ];
    const [before, after] = [gains(eve), gains(today)];
    const nights = Array.from({ length: days(eve, today) }, (_, index) =>
      new Date(Date.parse(eve) + index * 86_400_000).toISOString().slice(0, 10),
    );
    return {
      rate: yearlyRate(flows),
      idleShare: (100 * total(nights.map(cash))) / total(nights.map(value)),
      sums: {
        opening: value(eve),
        value: value(today),
        gain: total(flows.map(([, amount]) => amount)),
        ...Object.fromEntries(Object.keys(after).map((part) => [part, after[part] - before[part]])),
      },
    };
  }
  return { value, period };
}
