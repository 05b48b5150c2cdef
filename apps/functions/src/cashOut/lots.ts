import {
  lastThat,
  MIN_INVESTMENT,
  partRange,
  proceedsOf,
  rubles,
  saleLoss,
  saleOf,
  type Asking,
  type Day,
  type Kopecks,
  type Sale,
  type ScheduledPosition,
} from '@lepta/domain';

/** A position that a cash-out may sell. */
export interface Candidate extends ScheduledPosition {
  /** The principal of it that the cash-out has on offer already. */
  listed: Kopecks;
  /** It cannot be traded just now. */
  waits: boolean;
}

export interface Lot extends Candidate {
  sale: Sale;
  loss: Kopecks;
}

/** Each sale's price and fee are rounded, so parts can lose a few kopecks more than their whole. */
const ROUNDING = rubles(1);

function lotOf(candidate: Candidate, asking: Asking, today: Day, principal: Kopecks): Lot {
  const { position, schedule } = candidate;
  const part = principal < position.principalOutstanding ? principal : undefined;
  const sale = saleOf(position, schedule, asking, today, part);
  return { ...candidate, sale, loss: Math.max(0, saleLoss(position, sale)) };
}

/** What is on offer stays first. Then comes the least loss for a ruble raised, and then the least income given up. */
export function inSellingOrder(candidates: readonly Candidate[], floor: Asking, today: Day): Candidate[] {
  return candidates
    .map((candidate) => {
      const sale = saleOf(candidate.position, candidate.schedule, floor, today);
      const cost = Math.round((10_000 * saleLoss(candidate.position, sale)) / Math.max(1, proceedsOf(sale)));
      return { ...candidate, cost };
    })
    .sort(
      (a, b) =>
        b.listed / b.position.principalOutstanding - a.listed / a.position.principalOutstanding ||
        Number(a.waits) - Number(b.waits) ||
        a.cost - b.cost ||
        a.position.rate - b.position.rate ||
        a.position.id.localeCompare(b.position.id),
    );
}

interface Bounds {
  /** The proceeds to raise. */
  need: Kopecks;
  maxLoss: Kopecks;
}

/** As much of one position as the need takes, in round hundreds, and the loss allows. */
function fit(candidate: Candidate, asking: Asking, today: Day, { need, maxLoss }: Bounds): Lot | null {
  const { position, schedule, listed } = candidate;
  const whole = position.principalOutstanding;
  const lot = (principal: Kopecks): Lot => lotOf(candidate, asking, today, principal);
  const isShort = (principal: Kopecks): boolean => proceedsOf(lot(principal).sale) < need;
  const isAllowed = (principal: Kopecks): boolean => lot(principal).loss <= maxLoss + ROUNDING;
  const range = partRange(position, schedule);

  let size = whole;
  if (range && !isShort(whole)) {
    const enough = Math.ceil((lastThat(isShort, 0, whole) + 1) / MIN_INVESTMENT) * MIN_INVESTMENT;
    if (enough <= range.max) size = enough;
    if (listed > 0 && !isShort(listed) && listed <= size + MIN_INVESTMENT) size = listed;
  }
  if (isAllowed(size)) return lot(size);
  if (!range || !isAllowed(range.min)) return null;
  return lot(lastThat(isAllowed, range.min, Math.min(size, range.max)));
}

/** Takes candidates in their order until the need is met. */
export function chooseLots(ordered: readonly Candidate[], asking: Asking, today: Day, bounds: Bounds): Lot[] {
  const left = { ...bounds };
  const lots: Lot[] = [];
  for (const candidate of ordered) {
    if (left.need <= 0) break;
    const lot = fit(candidate, asking, today, left);
    if (!lot) continue;
    lots.push(lot);
    left.need -= proceedsOf(lot.sale);
    left.maxLoss -= lot.loss;
  }
  return lots;
}
