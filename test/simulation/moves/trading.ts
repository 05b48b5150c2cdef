import { RATINGS, rubles, sum, type Loan, type MarketOffer, type Position } from '@lepta/domain';
import { BUY_ANYTHING } from '../../../dev/driver/investing';
import type { Actor } from '../../../dev/driver/platform';
import type { Moves, World } from '../world';
import { loanIn } from './lending';
import { payEarly } from './servicing';
import { runQueue } from './time';

type Action = Parameters<World['quote']>;

const userOf = (world: World, id: string) => world.mirror.get('users', id);

export const isTradable = ({ mirror, today }: World, { loanId }: Pick<Position, 'loanId'>) => {
  const { status, nextDueDate } = mirror.get('loans', loanId);
  return status === 'active' && nextDueDate > today && !mirror.get('jobQueues', `loan-${loanId}`);
};

/** Mostly of a loan that can be traded now. */
function openOffer(world: World) {
  const any = world.dice.chance(0.15);
  return world.some('marketOffers', (offer) => offer.status === 'open' && (any || isTradable(world, offer)));
}

/** Mostly one with money, and with room for half the offer under the per-loan maximum. */
function buyerOf(world: World, { loanId, principalOutstanding: whole }: MarketOffer) {
  const { mirror } = world;
  const ofLoan = mirror.all('positions').filter((each) => each.loanId === loanId);
  const held = (id: string) =>
    sum(ofLoan.map((each) => (each.investorId === id ? each.principalOutstanding : 0)));
  const suits = ({ id }) =>
    mirror.get('wallets', id)?.available > whole && held(id) + whole / 2 < rubles(10_000);
  return (world.dice.chance(0.85) && world.some('users', suits)) || buyer(world);
}

const quoteOffer = (world: World, offer: MarketOffer) =>
  world.quote(buyerOf(world, offer), 'buyOffer', purchase(world, offer));

/** Mostly one who buys by hand, since auto-invest leaves no room under the per-loan maximum. */
const buyer = (world: World) =>
  world.some(
    'users',
    ({ id, reference }) =>
      reference && (!world.mirror.get('autoInvestSettings', id)?.enabled || world.dice.chance(0.15)),
  );

/** Mostly one with money who has put none into this loan. */
function lenderTo(world: World, loan: Loan) {
  const { mirror, dice } = world;
  const suits = ({ id }) =>
    mirror.get('wallets', id)?.available > rubles(10_000) && !mirror.get('reservations', `${id}_${loan.id}`);
  return (dice.chance(0.75) && world.some('users', suits)) || buyer(world);
}

function investment(world: World, loan: Loan, investor = lenderTo(world, loan)): Action {
  const { dice } = world;
  const left = loan.amount - loan.raised;
  const amount = dice.pick([
    Math.min(left, rubles(10_000)),
    Math.min(left, rubles(10_000)),
    Math.min(left, rubles(10_000)),
    dice.between(1, rubles(11_000)),
    dice.between(1, rubles(300)),
    left - 1,
  ]);
  return [investor, 'invest', { loanId: loan.id, amount }];
}

function withdrawal(world: World, investor = world.client('investor')): Action {
  const available = world.mirror.get('wallets', investor.id)?.available ?? 0;
  const amount = world.dice.pick([
    available,
    available + 1,
    ...[1, 2, 3, 4].map(() => world.dice.between(1, rubles(20_000))),
  ]);
  return [investor, 'withdraw', { amount }, () => (world.withdrawn += amount)];
}

/** Gives the payout's id. */
export async function askToWithdraw(world: World, client: Actor, amount: number) {
  let payoutId: string | undefined;
  const confirm = await world.quote(client, 'withdraw', { amount }, (result) => {
    world.withdrawn += amount;
    payoutId = result.payoutId;
  });
  await confirm?.();
  return payoutId;
}

async function invest(world: World) {
  const loan = loanIn(world, 'fundraising');
  return loan && world.act(...investment(world, loan));
}

async function cancel(world: World) {
  const held = world.some('reservations', ({ status }) => status === 'held');
  return held && world.act(userOf(world, held.investorId), 'cancelReservation', { loanId: held.loanId });
}

function setAutoInvest(world: World) {
  const { dice } = world;
  return world.act(world.client('investor'), 'placeAutoInvest', {
    enabled: dice.chance(0.9),
    amountPerLoan: dice.between(rubles(5_000), rubles(15_000)),
    minRate: dice.pick([0, 0, 15]),
    ratings: RATINGS.filter(() => dice.chance(0.9)),
    maxMacroShare: dice.pick([40, 60, 100]),
    maxTermMonths: dice.pick([12, 36]),
    reserve: dice.pick([0, rubles(5_000)]),
    maxPerBorrower: dice.pick([null, rubles(15_000), rubles(100_000)]),
    market: dice.chance(0.7)
      ? { maxPrice: dice.pick([95, 100, 110]), minYield: dice.pick([0, 0, 20]) }
      : null,
  });
}

async function block(world: World) {
  const loan = loanIn(world, 'fundraising');
  const command = world.dice.pick(['blockBorrower', 'unblockBorrower'] as const);
  return loan && world.call(world.client('investor'), command, { businessId: loan.businessId });
}

async function list(world: World) {
  const { dice } = world;
  const first = world.some(
    'positions',
    (each) => each.status === 'active' && !each.offer && isTradable(world, each),
  );
  if (!first) return;
  const more = world.mirror
    .all('positions')
    .filter((each) => each.investorId === first.investorId && each.group === 'active')
    .filter((each) => dice.chance(!each.offer && isTradable(world, each) ? 0.4 : 0.03));
  const positionIds = [first, ...more].map(({ id }) => id);
  return world.act(userOf(world, first.investorId), 'listOffer', {
    positionIds,
    pricePercent: dice.pick([dice.between(4900, 15_100), dice.between(9000, 10_500)]) / 100,
  });
}

/** The whole offer, or a part that mostly fits. */
function purchase({ dice }: World, { id: offerId, principalOutstanding: whole }: MarketOffer) {
  const principal = dice.pick([
    rubles(100),
    whole - rubles(100),
    whole - 1,
    Math.ceil(whole / 2),
    dice.between(1, whole),
    dice.between(1, whole),
  ]);
  return dice.chance(0.45) ? { offerId } : { offerId, principal: Math.max(1, principal) };
}

async function trade(world: World) {
  const offer = openOffer(world);
  if (!offer) return;
  return world.dice.chance(0.15)
    ? world.call(userOf(world, offer.sellerId), 'withdrawOffer', { offerId: offer.id })
    : world.act(buyerOf(world, offer), 'buyOffer', purchase(world, offer));
}

/** A seller reprices or withdraws several offers, closed ones too, while one of them is being bought. */
async function changeOffers(world: World) {
  const { dice } = world;
  const first = openOffer(world);
  if (!first) return;
  const seller = userOf(world, first.sellerId);
  const more = world.mirror
    .all('marketOffers')
    .filter(({ sellerId }) => sellerId === first.sellerId && dice.chance(0.3));
  const offerIds = [first, ...more].map(({ id }) => id);
  const change = dice.chance(0.4)
    ? () => world.call(seller, 'withdrawOffers', { offerIds })
    : await world.quote(seller, 'repriceOffers', {
        offerIds,
        pricePercent: dice.between(8000, 11_000) / 100,
      });
  if (dice.chance(0.85)) return change?.();
  await world.atOnce([change, await quoteOffer(world, first)]);
}

/** One investor invests, with the code sent twice, while withdrawing and while others invest. */
async function raceForLoan(world: World) {
  const loan = loanIn(world, 'fundraising');
  if (!loan) return;
  const investor = lenderTo(world, loan);
  const own = await world.quote(...investment(world, loan, investor));
  const out = await world.quote(...withdrawal(world, investor));
  await world.atOnce([
    own,
    own,
    out,
    await world.quote(...investment(world, loan)),
    await world.quote(...investment(world, loan)),
  ]);
}

/** A purchase is quoted, the borrower pays early, and the code arrives before the distribution or in the middle of it. */
async function buyDuringDistribution(world: World) {
  const offer = openOffer(world);
  if (!offer) return;
  const buy = (await quoteOffer(world, offer)) ?? (await quoteOffer(world, offer));
  if (!buy) return;
  await payEarly(world, world.mirror.get('loans', offer.loanId));
  await (world.dice.chance(0.6) ? buy() : world.atOnce([buy, () => runQueue(world, `loan-${offer.loanId}`)]));
}

async function raceForOffer(world: World) {
  const offer = openOffer(world);
  if (!offer) return;
  const buy = () => quoteOffer(world, offer);
  const withdraw = () => world.call(userOf(world, offer.sellerId), 'withdrawOffer', { offerId: offer.id });
  await world.atOnce([await buy(), world.dice.chance(0.5) ? withdraw : await buy()]);
}

/** Someone turns to the market, and their auto-invest may race with a buyer by hand or with the borrower's early payment. */
async function raceAutomaticBuyer(world: World) {
  const { dice } = world;
  const offer = world.some(
    'marketOffers',
    ({ status, pricePercent }) => status === 'open' && pricePercent <= 110,
  );
  if (!offer) return;
  await world.act(buyer(world), 'placeAutoInvest', {
    ...BUY_ANYTHING,
    amountPerLoan: dice.between(rubles(100), rubles(5_000)),
    minRate: 99,
    market: { maxPrice: 110, minYield: 0 },
  });
  await runQueue(world, 'auto-invest');
  if (dice.chance(0.5)) return runQueue(world, 'auto-buy');
  const rival = dice.chance(0.8)
    ? await quoteOffer(world, offer)
    : () => payEarly(world, world.mirror.get('loans', offer.loanId));
  await world.atOnce([() => runQueue(world, 'auto-buy'), rival]);
}

const declare = (world: World) =>
  world.call(world.client('investor'), 'declareOtherInvestments', {
    amount: world.dice.pick([0, 0, rubles(520_000)]),
  });

export const tradingMoves: Moves = {
  invest: [30, invest],
  cancel: [1, cancel],
  declare: [0.7, declare],
  setAutoInvest: [0.5, setAutoInvest],
  block: [0.5, block],
  preview: [0.5, (world) => world.call(buyer(world), 'listProspects', {})],
  withdraw: [3, (world) => world.act(...withdrawal(world))],
  list: [14, list],
  trade: [22, trade],
  changeOffers: [4, changeOffers],
  sendOldCode: [8, async (world) => world.quoted.shift()?.()],
  raceForLoan: [1, raceForLoan],
  buyDuringDistribution: [1.5, buyDuringDistribution],
  raceAutomaticBuyer: [2, raceAutomaticBuyer],
  raceForOffer: [0.3, raceForOffer],
};
