import {
  CASH_OUT_OBSTACLES,
  isRaising,
  proceedsOf,
  spendable,
  stillOwed,
  sum,
  tariffOf,
  totalOfSales,
  type CashOutObstacle,
  type CashOutOrder,
  type CashOutPlan,
  type CashOutQuote,
  type CashOutTally,
  type CashOutWorstCase,
  type Kopecks,
  type Position,
  type PositionGroup,
  type Reservation,
} from '@lepta/domain';
import type { Work } from '../core/store/work';
import { activePositions, asCandidates, setAsideIds, tally } from './holdings';
import { chooseLots, inSellingOrder, type Lot } from './lots';

/** They are cancelled in one commit. */
const MAX_RESERVATIONS = 500;

export interface Planned {
  figures: Omit<CashOutQuote, 'account'>;
  cancelled: Reservation[];
  /** Those that the sum needs, but that one cash-out cannot cancel. */
  uncancelled: Reservation[];
  funded: Reservation[];
  positions: Position[];
  lots: Lot[];
}

const amountsOf = (reservations: readonly Reservation[]): Kopecks[] =>
  reservations.map(({ amount }) => amount);

async function heldReservations(
  work: Work,
  investorId: string,
): Promise<Record<'open' | 'funded', Reservation[]>> {
  const mine = work.collection('reservations').where('investorId', '==', investorId);
  const held = await work.list(mine.where('status', '==', 'held').orderBy('createdAt', 'desc'));
  await work.load(held.map(({ loanId }) => ['loans', loanId]));
  const found: Record<'open' | 'funded', Reservation[]> = { open: [], funded: [] };
  for (const each of held)
    found[isRaising(await work.need('loans', each.loanId), work.now) ? 'open' : 'funded'].push(each);
  return found;
}

/** The largest go first, and the last is the smallest that covers the rest. */
function chooseReservations(open: readonly Reservation[], need: Kopecks): Reservation[] {
  const rest = open.toSorted((a, b) => a.amount - b.amount);
  const chosen: Reservation[] = [];
  while (rest.length > 0 && sum(amountsOf(chosen)) < need) {
    const left = need - sum(amountsOf(chosen));
    const covering = rest.findIndex(({ amount }) => amount >= left);
    chosen.push(...rest.splice(covering < 0 ? rest.length - 1 : covering, 1));
  }
  return chosen;
}

function worstCaseOf(lots: readonly Lot[]): CashOutWorstCase {
  const total = totalOfSales(lots.map(({ sale }) => sale));
  const { principal, price, interest, fee } = total;
  return {
    count: lots.length,
    ...{ principal, interest, fee },
    discount: principal - price,
    proceeds: proceedsOf(total),
    loss: sum(lots.map(({ loss }) => loss)),
  };
}

/** Takes what costs nothing first: the wallet, then reservations, and only then positions. */
export async function planOf(work: Work, userId: string, order: CashOutOrder): Promise<Planned> {
  const [wallet, operator, { open, funded }, positions] = await Promise.all([
    work.need('wallets', userId),
    work.get('settings', 'operator'),
    heldReservations(work, userId),
    activePositions(work, userId),
  ]);
  const { amount, floorPercent } = order;
  const wanted = amount ?? Infinity;
  const balance = spendable(wallet) - stillOwed(wallet);
  const needed = chooseReservations(open, wanted - balance);
  const cancelled = needed.slice(0, MAX_RESERVATIONS);
  const reservations = tally(amountsOf(cancelled));
  const need = wanted - balance - reservations.amount;

  const feePercent = tariffOf(operator).sellerFeePercent;
  const floor = { pricePercent: floorPercent, feePercent };
  const unlisted = positions.filter(({ offer }) => !offer);
  const candidates = need > 0 ? await asCandidates(work, userId, unlisted) : [];
  const ordered = inSellingOrder(candidates, floor, work.today);
  const lots = chooseLots(ordered, floor, work.today, { need, maxLoss: Infinity });
  const worstCase = worstCaseOf(lots);
  const figures = {
    ...{ amount, floorPercent, feePercent, reservations, worstCase },
    fromWallet: Math.min(wanted, spendable(wallet)),
    total: Math.max(0, Math.min(wanted, balance + reservations.amount + worstCase.proceeds)),
  };
  return { figures, cancelled, uncancelled: needed.slice(MAX_RESERVATIONS), funded, positions, lots };
}

export async function obstaclesOf(
  work: Work,
  userId: string,
  { uncancelled, funded, positions }: Planned,
): Promise<CashOutPlan['blocked']> {
  const groups = (await work.get('summaries', userId))?.groups;
  const group = (name: PositionGroup): CashOutTally => ({
    count: groups?.[name]?.count ?? 0,
    amount: groups?.[name]?.principal ?? 0,
  });
  const held = (some: Position[]): CashOutTally => tally(some.map((each) => each.principalOutstanding));
  const [active, read] = [group('active'), held(positions)];
  const damaged = await setAsideIds(work, userId);
  const found: Record<CashOutObstacle, CashOutTally> = {
    overdue: group('overdue'),
    default: group('default'),
    funded: tally(amountsOf(funded)),
    listed: held(positions.filter(({ offer }) => offer)),
    'set-aside': held(positions.filter(({ id, offer }) => !offer && damaged.has(id))),
    'too-many': {
      count: active.count - read.count + uncancelled.length,
      amount: active.amount - read.amount + sum(amountsOf(uncancelled)),
    },
  };
  return CASH_OUT_OBSTACLES.map((because) => ({ because, ...found[because] })).filter(
    ({ count, amount }) => count > 0 && amount > 0,
  );
}
