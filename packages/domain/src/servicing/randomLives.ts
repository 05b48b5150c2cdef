import fc from 'fast-check';
import { addDays, laterDay, type Day } from '../calendar';
import { SCHEDULE_TYPES } from '../loans/model';
import { rubles, type Kopecks } from '../money';
import { dueNow } from './debt';
import type { LoanEvent, PrepaymentEvent } from './events';
import { outlookOf } from './outlook';
import { replayLoan } from './replay';
import type { LoanState, ServicingTerms } from './state';

/** For property tests: a loan, and all that has happened to it by `today`, oldest first. */
export interface Life {
  terms: ServicingTerms;
  events: LoanEvent[];
  today: Day;
}

export const anyTerms = fc
  .record({
    amount: fc.integer({ min: rubles(500_000), max: rubles(5_000_000) }),
    rate: fc.integer({ min: 100, max: 9900 }).map((points) => points / 100),
    termMonths: fc.integer({ min: 3, max: 36 }),
    issuedAt: fc.nat(800).map((days) => addDays('2027-01-01', days)),
    scheduleType: fc.constantFrom(...SCHEDULE_TYPES),
    lateChargeRate: fc.constantFrom(0.1, 0.1, 0.01, 0),
  })
  .map((terms) => ({
    ...terms,
    lateChargeRate: terms.lateChargeRate && Math.max(terms.lateChargeRate, terms.rate / 365),
  }));

const pay = ({ today }: LoanState, amount: Kopecks): LoanEvent[] =>
  amount > 0 ? [{ kind: 'payment', date: today, amount }] : [];

const partOf = ({ payoff }: LoanState, size: number): Kopecks => Math.ceil((payoff * size) / 1500);

const ask = (state: LoanState, size: number): PrepaymentEvent => ({
  kind: 'prepayment',
  date: state.today,
  amount: size % 10 === 0 ? state.payoff - state.lateCharge - size * 100 : partOf(state, size),
  reduce: size % 3 === 0 ? 'term' : 'payment',
});

/** Most sums come from the loan's own figures, since the rules turn on exact ones. `size` is 1 to 1000. */
const MOVES = {
  installment: (state) => pay(state, dueNow(state) || outlookOf(state).nextPayment - state.waiting),
  bill: (state) => pay(state, dueNow(state) + state.lateCharge),
  charge: (state) => pay(state, state.lateCharge),
  part: (state, size) => pay(state, partOf(state, size)),
  crumb: pay,
  nearPayoff: (state, size) => pay(state, state.payoff + 1000 - size ** 2),
  ask: (state, size) => [ask(state, size)],
  withdraw: (state, size) => [{ ...ask(state, size), withdrawnOn: addDays(state.today, size % 15) }],
  prepay: (state, size) => [
    ask(state, size),
    ...pay(state, ask(state, size).amount + dueNow(state) + (size % 2) * state.lateCharge),
  ],
  restructure: ({ today: date }, size) => [
    { kind: 'restructuring', date, months: 1 + (size % 7) + (size % 30), holidayMonths: size % 7 },
  ],
  waive: ({ today: date, lateCharge }, size) => [
    { kind: 'waiver', date, amount: Math.ceil((lateCharge * size) / 800) },
  ],
  collect: ({ today: date, status }) => [{ kind: status === 'default' ? 'collection-end' : 'default', date }],
} satisfies Record<string, (state: LoanState, size: number) => LoanEvent[]>;

const anyMove = fc.record({
  name: fc.constantFrom(
    'installment',
    'installment',
    'bill',
    ...(Object.keys(MOVES) as (keyof typeof MOVES)[]),
  ),
  /** Days after the last move, or else after the next due date. */
  days: fc.oneof(fc.nat(3), fc.nat(20), fc.nat(100)),
  fromDueDate: fc.boolean(),
  size: fc.integer({ min: 1, max: 1000 }),
});

export const anyLife: fc.Arbitrary<Life> = fc
  .tuple(anyTerms, fc.array(anyMove, { maxLength: 14, size: 'max' }), fc.nat(40))
  .map(([terms, moves, daysSince]) => {
    const events: LoanEvent[] = [];
    let date = terms.issuedAt;
    for (const { name, days, fromDueDate, size } of moves) {
      const next = fromDueDate && replayLoan(terms, events, date).unpaid[0];
      date = next ? addDays(laterDay(date, next.dueDate), days % 5) : addDays(date, days);
      for (const event of MOVES[name](replayLoan(terms, events, date), size))
        events.push({ ...event, id: `event${events.length}`, enteredAt: events.length });
    }
    return { terms, events, today: addDays(date, daysSince) };
  });
