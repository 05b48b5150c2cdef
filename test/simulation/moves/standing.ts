import { STANDING_PERIODS, STANDING_SENDS, sum } from '@lepta/domain';
import type { Moves, World } from '../world';

/** Mostly by someone whose loans pay, and who has an account to be paid to. */
async function placeStandingWithdrawal(world: World) {
  const { dice, mirror } = world;
  const position = world.some(
    'positions',
    ({ group, investorId }) => group === 'active' && mirror.get('profiles', investorId)?.bankAccount,
  );
  const investor = position ? mirror.get('users', position.investorId) : world.client('investor');
  if (dice.chance(0.3)) await world.call(investor, 'listExpectedReceipts', {});
  await world.act(investor, 'placeStandingWithdrawal', {
    sends: dice.pick([...STANDING_SENDS]),
    every: dice.pick([...STANDING_PERIODS]),
  });
}

async function stopStandingWithdrawal(world: World) {
  const order = world.some('standingWithdrawals', ({ status }) => status === 'running');
  return order && world.call(world.mirror.get('users', order.id), 'stopStandingWithdrawal', {});
}

/** What investors have been told of. */
export const sentByStandingOrders = ({ mirror }: World) =>
  sum(
    mirror
      .all('notifications')
      .map(({ notice }) => (notice.kind === 'standing-withdrawal-sent' ? notice.amount : 0)),
  );

export const standingMoves: Moves = {
  placeStandingWithdrawal: [2, placeStandingWithdrawal],
  stopStandingWithdrawal: [0.3, stopStandingWithdrawal],
};
