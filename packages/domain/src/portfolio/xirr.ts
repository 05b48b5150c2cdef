import { dayNumber, type Day } from '../calendar';

export interface Flow {
  date: Day;
  amount: number;
}

/** Net present value, up to a positive factor, as a function of ln(1 + rate). */
type Value = (growth: number) => number;

const FIRST_STEP = 0.02;
const STEP_GROWTH = 1.1;
/** Enough for the largest sum to shrink to a kopeck in a day. */
const LOWEST_GROWTH = -20_000;
const HIGHEST_GROWTH = Math.log(Number.MAX_VALUE);
const PRECISION = 1e-12;
const MOST_ROUNDS = 200;

/** `day` counts from the Unix epoch. */
interface DayFlow {
  day: number;
  amount: number;
}

function netByDay(flows: readonly Flow[]): DayFlow[] {
  const days = new Map<Day, DayFlow>();
  for (const { date, amount } of flows) {
    const net = days.get(date);
    if (net) net.amount += amount;
    else days.set(date, { day: dayNumber(date), amount });
  }
  return [...days.values()].filter(({ amount }) => amount !== 0).sort((a, b) => a.day - b.day);
}

/** The sum as of the last flow listed, each shrunk by `daily` for every day that parts it from that one. */
function carried(flows: readonly DayFlow[], daily: number): number {
  let total = 0;
  let previous = flows[0]?.day ?? 0;
  for (const { day, amount } of flows) {
    const gap = Math.abs(day - previous);
    // A large portfolio has a flow on nearly every day, and a power costs many multiplications.
    total = total * (gap === 1 ? daily : daily ** gap) + amount;
    previous = day;
  }
  return total;
}

interface Point {
  at: number;
  value: number;
}

/** False position between two points of opposite sign. An end that stays put is halved, so both close in. */
function refine(value: Value, kept: Point, latest: Point): number {
  for (let round = 0; round < MOST_ROUNDS && latest.value !== 0; round++) {
    if (Math.abs(latest.at - kept.at) < PRECISION * Math.max(1, Math.abs(latest.at))) break;
    const at = (kept.at * latest.value - latest.at * kept.value) / (latest.value - kept.value);
    const next = { at, value: value(at) };
    kept = Math.sign(next.value) === Math.sign(latest.value) ? { ...kept, value: kept.value / 2 } : latest;
    latest = next;
  }
  return latest.at;
}

/** Walks from zero towards `limit` in widening steps, and refines the first change of sign into a rate. */
function firstRoot(value: Value, limit: number): number | null {
  let near: Point = { at: 0, value: value(0) };
  for (let step = FIRST_STEP; near.at !== limit; step *= STEP_GROWTH) {
    const at = limit > 0 ? Math.min(near.at + step, limit) : Math.max(near.at - step, limit);
    const far = { at, value: value(at) };
    if (Math.sign(far.value) !== Math.sign(near.value)) return Math.expm1(refine(value, near, far));
    near = far;
  }
  return null;
}

/** The yearly internal rate of return, Actual/365, as a fraction: the root nearest zero, or null if none. */
export function xirr(flows: readonly Flow[]): number | null {
  const days = netByDay(flows);
  if (!days.some(({ amount }) => amount > 0) || !days.some(({ amount }) => amount < 0)) return null;

  const backwards = [...days].reverse();
  // Carried towards this end of the period, no factor passes 1, so none overflows.
  const value: Value = (growth) => carried(growth > 0 ? backwards : days, Math.exp(-Math.abs(growth) / 365));
  if (value(0) === 0) return 0;

  const gain = firstRoot(value, HIGHEST_GROWTH);
  return firstRoot(value, gain !== null && gain < 1 ? Math.log1p(-gain) : LOWEST_GROWTH) ?? gain;
}
