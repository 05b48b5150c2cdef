import { costOfLegs, macroOf, MIN_INVESTMENT, type Kopecks, type PlannedLeg } from '@lepta/domain';
import { Tally } from '../core/ledger/differences';

type Size = Pick<PlannedLeg, 'principal' | 'cost' | 'isPart'>;

/** A loan or an offer that the investor could buy into. */
export interface Candidate {
  about: Omit<PlannedLeg, keyof Size>;
  /** The principal of its loan that the investor holds or has reserved. */
  held: Kopecks;
  /** The most of it that fits both ceilings. */
  largest(ceilings: Pick<Size, 'principal' | 'cost'>): Size | null;
}

export interface Bounds {
  budget: Kopecks;
  /** In principal. */
  perLoan: Kopecks;
  perMacro: Kopecks;
  legs: number;
}

type Sizes = ReadonlyMap<Candidate, Size>;

const costOf = (sizes: Sizes): Kopecks => costOfLegs([...sizes.values()]);

/** Gives each candidate in turn all that it can take, with no borrower past `level`. */
function pour(candidates: readonly Candidate[], bounds: Bounds, level: Kopecks, start?: Sizes): Sizes {
  const sizes = new Map<Candidate, Size>();
  const [byBorrower, byMacro, principalByLoan] = [new Tally(), new Tally(), new Tally()];
  let left = bounds.budget;

  function resize(candidate: Candidate, size: Size): void {
    const { businessId, rating, loanId } = candidate.about;
    const { cost = 0, principal = 0 } = sizes.get(candidate) ?? {};
    left -= size.cost - cost;
    byBorrower.add(businessId, size.cost - cost);
    byMacro.add(macroOf(rating), size.cost - cost);
    principalByLoan.add(loanId, size.principal - principal);
    sizes.set(candidate, size);
  }

  for (const [candidate, size] of start ?? []) resize(candidate, size);
  for (const candidate of candidates) {
    const { businessId, rating, loanId } = candidate.about;
    const room = Math.min(
      left,
      level - (byBorrower.get(businessId) ?? 0),
      bounds.perMacro - (byMacro.get(macroOf(rating)) ?? 0),
    );
    const roomInLoan = bounds.perLoan - candidate.held - (principalByLoan.get(loanId) ?? 0);
    if (room <= 0 || roomInLoan <= 0 || (!sizes.has(candidate) && sizes.size >= bounds.legs)) continue;
    const { cost = 0, principal = 0 } = sizes.get(candidate) ?? {};
    const size = candidate.largest({ cost: cost + room, principal: principal + roomInLoan });
    if (size && size.cost > cost) resize(candidate, size);
  }
  return sizes;
}

/** All of them, unless small ones would use up the legs and leave money over. Then it is the roomiest. */
function shortlist(candidates: readonly Candidate[], bounds: Bounds): readonly Candidate[] {
  const { budget, perLoan } = bounds;
  const best = pour(candidates, bounds, budget);
  if (best.size < bounds.legs) return candidates;
  const bySize = candidates
    .map((each) => ({
      each,
      room: each.largest({ cost: budget, principal: perLoan - each.held })?.cost ?? 0,
    }))
    .sort((a, b) => b.room - a.room)
    .map(({ each }) => each);
  const roomiest = pour(bySize, { ...bounds, budget: Infinity }, budget);
  const chosen = candidates.filter((each) => roomiest.has(each));
  return costOf(pour(chosen, bounds, budget)) > costOf(best) ? chosen : candidates;
}

/**
 * Finds the lowest round sum for each borrower at which all that can be placed is placed. Candidates come best
 * first, so the last ones go short.
 */
export function spread(all: readonly Candidate[], bounds: Bounds): PlannedLeg[] {
  const candidates = shortlist(all, bounds);
  const most = costOf(pour(candidates, bounds, bounds.budget));
  const at = (steps: number): Sizes => pour(candidates, bounds, steps * MIN_INVESTMENT);
  let [low, high] = [1, Math.ceil(bounds.budget / MIN_INVESTMENT)];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (costOf(at(middle)) > most - MIN_INVESTMENT) high = middle;
    else low = middle + 1;
  }
  // What is too little for a leg of its own tops up the others.
  const sizes = pour(candidates, bounds, bounds.budget, at(high));
  return candidates.flatMap((candidate) => {
    const size = sizes.get(candidate);
    return size ? { ...candidate.about, ...size } : [];
  });
}

/** How much of the budget these candidates can take. */
export function capacityOf(candidates: readonly Candidate[], bounds: Bounds): Kopecks {
  const poured = costOf(pour(shortlist(candidates, bounds), bounds, bounds.budget));
  const left = bounds.budget - poured;
  // Full legs can leave too little for another, which smaller ones would take up.
  return left > 0 && left < 2 * MIN_INVESTMENT ? costOfLegs(spread(candidates, bounds)) : poured;
}
