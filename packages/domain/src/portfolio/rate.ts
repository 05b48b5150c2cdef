import { sum, type Percent } from '../money';
import { xirr, type Flow } from './xirr';

/** Screens show anything past 999% as "> 999%", so no rate is kept above this. */
const HIGHEST_RATE: Percent = 1000;

/** XIRR as a percentage. A loss that no rate explains is −100%; no flows give null. */
export function effectiveRate(flows: readonly Flow[]): Percent | null {
  const rate = xirr(flows);
  if (rate === null) return sum(flows.map(({ amount }) => amount)) < 0 ? -100 : null;
  return Math.min(HIGHEST_RATE, Math.round(rate * 10_000) / 100 || 0);
}
