import { ANY_LOAN, PRESET_NAMES, rubles } from '@lepta/domain';
import type { Moves, World } from '../world';
import { runQueue } from './time';

async function basket(world: World): Promise<Parameters<World['quote']> | undefined> {
  const { dice } = world;
  const investor = world.client('investor');
  const plan = await world.call(investor, 'planBasket', {
    amount: dice.between(rubles(50), dice.pick([rubles(1_000), rubles(60_000)])),
    choice: dice.chance(0.7) ? ANY_LOAN : dice.pick([...PRESET_NAMES]),
    maxPrice: dice.pick([100, 150]),
  });
  return plan?.legs.length ? [investor, 'buyBasket', { legs: plan.legs }] : undefined;
}

/** Its job waits for other moves, so legs go, prices change and days pass meanwhile. */
async function investSum(world: World) {
  const action = await basket(world);
  return action && world.act(...action);
}

/** The job runs while another investor takes its first leg. */
async function raceForLeg(world: World) {
  const action = await basket(world);
  if (!action) return;
  const [investor, , { legs }] = action;
  const [{ loanId, offer, principal }] = legs;
  const rival = await (offer
    ? world.quote(world.client('investor'), 'buyOffer', { offerId: offer.id, principal })
    : world.quote(world.client('investor'), 'invest', { loanId, amount: principal }));
  await world.act(...action);
  await world.atOnce([rival, () => runQueue(world, `basket-${investor.id}`)]);
}

export const basketMoves: Moves = { investSum: [3, investSum], raceForLeg: [0.3, raceForLeg] };
