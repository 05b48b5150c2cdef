import {
  lastThat,
  MIN_INVESTMENT,
  percentOf,
  STARTING_TICKETS,
  type Kopecks,
  type Percent,
} from '@lepta/domain';
import { capacityOf, type Bounds, type Candidate } from './spread';

/** The most that one macro rating may have of `placed`. A small plan has auto-invest's exception of one ticket. */
function allowedOf(placed: Kopecks, share: Percent, { budget, perLoan }: Bounds): Kopecks {
  const ticket = Math.min(perLoan, Math.floor(budget / STARTING_TICKETS));
  const excess = placed < STARTING_TICKETS * ticket ? ticket - percentOf(ticket, share) : 0;
  // Legs cannot be sized to the kopeck.
  return percentOf(placed, share) + Math.max(excess, MIN_INVESTMENT);
}

/** Lowers `perMacro` until it is a share of what these candidates can take, and not only of the budget. */
export function withinMacroCap(candidates: readonly Candidate[], bounds: Bounds, share: Percent): Bounds {
  const holds = (perMacro: Kopecks): boolean =>
    perMacro <= allowedOf(capacityOf(candidates, { ...bounds, perMacro }), share, bounds);
  if (bounds.perMacro >= bounds.budget || holds(bounds.perMacro)) return bounds;
  const steps = lastThat((count) => holds(count * MIN_INVESTMENT), 1, bounds.perMacro / MIN_INVESTMENT);
  return { ...bounds, perMacro: steps * MIN_INVESTMENT };
}
