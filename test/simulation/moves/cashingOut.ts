import assert from 'node:assert';
import { MINUTE, rubles, sum } from '@lepta/domain';
import type { Moves, World } from '../world';
import { runQueue } from './time';
import { isTradable } from './trading';

const userOf = (world: World, id: string) => world.mirror.get('users', id);
const running = (world: World) => world.some('cashOuts', ({ status }) => status === 'running');
const sweep = (world: World) =>
  world.onServer((backend) => backend.sweeps.advanceCashOuts.run(), 'sweep killed');

async function startCashOut(world: World) {
  const { dice, mirror } = world;
  const held = world.some(
    'positions',
    (each) =>
      each.group === 'active' &&
      isTradable(world, each) &&
      mirror.get('profiles', each.investorId).bankAccount,
  );
  const investor = held ? userOf(world, held.investorId) : world.client('investor');
  const available = world.mirror.get('wallets', investor.id)?.available ?? 0;
  const order = {
    amount: dice.chance(0.25) ? null : available + dice.between(1, rubles(25_000)),
    floorPercent: dice.between(8000, 10_000) / 100,
  };
  await world.call(investor, 'planCashOut', order);
  await world.act(investor, 'startCashOut', order);
  if (dice.chance(0.7)) await runQueue(world, `cash-out-${investor.id}`);
}

/** Two sweeps and the job run together, and now and then the owner stops it in the middle. */
async function advanceCashOut(world: World) {
  const cashOut = running(world);
  if (!cashOut) return;
  const { id: cashOutId, userId } = cashOut;
  world.platform.now += 2 * MINUTE;
  await world.atOnce([
    () => sweep(world),
    () => sweep(world),
    () => runQueue(world, `cash-out-${userId}`),
    world.dice.chance(0.15)
      ? () => world.call(userOf(world, userId), 'stopCashOut', { cashOutId })
      : undefined,
  ]);
}

/** What must hold of every cash-out once the jobs have ended. */
export function checkCashOuts({ mirror }: World) {
  for (const { id, status, sold, worstCase } of mirror.all('cashOuts')) {
    assert(sold.loss <= worstCase.loss + rubles(2), 'a cash-out lost more than its worst case');
    const open = mirror
      .all('marketOffers')
      .filter((offer) => offer.cashOutId === id && offer.status === 'open');
    assert(status === 'running' || open.length === 0, 'a cash-out that has ended left an offer');
  }
}

export const sentByCashOuts = ({ mirror }: World) =>
  sum(mirror.all('cashOuts').flatMap(({ transfers }) => transfers.map(({ amount }) => amount)));

export const cashOutMoves: Moves = {
  startCashOut: [1, startCashOut],
  advanceCashOut: [2, advanceCashOut],
};
