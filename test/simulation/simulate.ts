import assert from 'node:assert';
import { rubles, STAFF_ROLES, sum } from '@lepta/domain';
import type { Connection } from '@lepta/functions';
import { bankDetails } from '../../dev/driver/fictional';
import { switchOnAutoInvest } from '../../dev/driver/investing';
import { saveAccount } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff, asProprietor, setUpOperator } from '../../dev/driver/people';
import { Bank } from './bank';
import type { Coverage } from './coverage';
import { inherit, upgrade } from './inheritance';
import { Insider } from './insider';
import { basketMoves } from './moves/baskets';
import { cashOutMoves, checkCashOuts, sentByCashOuts } from './moves/cashingOut';
import { collectingMoves } from './moves/collecting';
import { damageMoves } from './moves/damage';
import { leavingMoves } from './moves/leaving';
import { lendingMoves } from './moves/lending';
import { peopleMoves } from './moves/people';
import { schemeMoves } from './moves/schemes';
import { servicingMoves } from './moves/servicing';
import { sentByStandingOrders, standingMoves } from './moves/standing';
import { taxMoves } from './moves/tax';
import { timeMoves } from './moves/time';
import { tradingMoves } from './moves/trading';
import { transferMoves } from './moves/transfers';
import { treasuryMoves } from './moves/treasury';
import { money, rebuild } from './rebuild';
import { World } from './world';

const CHECK_EVERY = 1000;
const FIRST_INVESTORS = 75;
/** Nearly enough to fill the smallest loan, so that others race for the rest. */
const AUTO_INVESTORS = 50;
/** The next few invest by themselves only on the market. */
const MARKET_BUYERS = 4;

export interface Run {
  seed: number;
  steps: number;
  /** It starts from the database of format 1, and not from an empty one. */
  migrated?: boolean;
  /** The nightly audit runs again at the first check. For each investor, the emulator scans the ledger 25 times. */
  auditsNightly?: boolean;
  /** It goes on past its steps until the coverage has all these, but for no more than five times as many. */
  reaching?: string[];
}

const MOVES = Object.entries({
  ...peopleMoves,
  ...lendingMoves,
  ...servicingMoves,
  ...collectingMoves,
  ...damageMoves,
  ...leavingMoves,
  ...tradingMoves,
  ...basketMoves,
  ...cashOutMoves,
  ...transferMoves,
  ...standingMoves,
  ...treasuryMoves,
  ...taxMoves,
  ...schemeMoves,
  ...timeMoves,
}).flatMap(([name, [weight, move]]) =>
  Array.from({ length: Math.round(weight * 20) }, () => ({ name, move })),
);

async function openAccount({ platform, staff }: World) {
  const { bank, legalName, inn } = await setUpOperator(platform, staff.admin, { approver: staff.treasury });
  return new Bank({ ...bank, name: legalName, inn });
}

async function open(world: World, migrated: boolean) {
  const { platform, mirror } = world;
  world.secondAdmin = await addStaff(platform);
  world.staff = {} as World['staff'];
  for (const role of STAFF_ROLES) world.staff[role] = await addStaff(platform, [role]);
  const { admin } = world.staff;
  if (migrated) await inherit(world);
  else world.bank = await openAccount(world);
  world.insider = await Insider.join(world);

  for (let index = 0; index < FIRST_INVESTORS; index++) {
    // Each borrower's representative also invests.
    const borrower = index < 6 && (await addBorrower(platform, admin, index % 3 ? {} : asProprietor()));
    const investor = await addInvestor(
      platform,
      admin,
      borrower ? { inn: mirror.get('profiles', borrower.id).inn } : {},
    );
    world.bank.receive({
      payer: { ...bankDetails(), ...investor },
      amount: rubles(300_000),
      purpose: investor.reference,
      date: world.today,
    });
    if (index < AUTO_INVESTORS)
      await switchOnAutoInvest(platform, investor, {
        amountPerLoan: rubles(10_000) - world.dice.between(0, 999),
        market: index % 2 ? { maxPrice: 100, minYield: 0 } : null,
      });
    else if (index < AUTO_INVESTORS + MARKET_BUYERS)
      await switchOnAutoInvest(platform, investor, { minRate: 99, market: { maxPrice: 98, minYield: 0 } });
    if (index % 2) await saveAccount(platform, investor);
  }
}

/** Lets everything in flight end, with no faults, and then checks the books in full. */
async function checkBooks(world: World, withNightlyAudit: boolean) {
  const { platform, bank, staff, mirror, today } = world;
  const { upload, shows } = bank.statement(today, today);
  await platform.call(
    staff.treasury,
    'confirmStatement',
    await platform.call(staff.treasury, 'uploadStatement', upload),
  );
  bank.shown = shows;
  // Everyone is audited while jobs are still pending, and again once they have ended.
  const inFlight = await platform.backend.audit();
  await (withNightlyAudit ? platform.sweep('auditNightly') : platform.backend.finishJobs());
  const { store } = platform;
  assert.deepEqual(await store.list(store.collection('auditFindings').where('status', '==', 'differs')), []);
  await world.insider.expose();
  await platform.sweep('recomputeStats', 'closeDays', 'beginTaxClosing');
  await mirror.reload(platform.store, [
    'wallets',
    'houseAccounts',
    'loanAccounts',
    'loans',
    'loanJournals',
    'reservations',
    'baskets',
    'positions',
    'summaries',
    'marketOffers',
    'cashOuts',
    'repayments',
    'taxPeriods',
    'jobs',
  ]);

  assert.deepEqual(
    mirror.all('jobs').filter(({ status }) => status !== 'done'),
    [],
    'a job never ended',
  );
  assert.deepEqual(
    [...rebuild(mirror, today, bank.balance()), ...inFlight, ...(await platform.backend.audit())].slice(
      0,
      10,
    ),
    [],
  );
  checkCashOuts(world);
  assert.equal(
    (await platform.call(staff.treasury, 'reconcile', {})).difference,
    0,
    'reconciliation shows a difference',
  );
  const withdrawals = mirror
    .all('transactions')
    .filter(({ type, to }) => type === 'withdrawal' && to === 'payouts');
  assert.equal(
    sum(withdrawals.map(({ amount }) => amount)),
    world.withdrawn + sentByStandingOrders(world) + sentByCashOuts(world),
    'investors were told otherwise of their withdrawals',
  );
}

/** Plays one seed, and rejects at the first breach. A step is a call, a job's delivery or a move of the clock. */
export async function simulate(connection: Connection, run: Run, coverage: Coverage) {
  const { seed, steps, migrated = false, auditsNightly = false, reaching = [] } = run;
  const world = new World(connection, seed, coverage);
  const isOver = () => world.steps >= (reaching.every((name) => coverage.has(name)) ? steps : 5 * steps);
  let lastMove = 'opening';
  try {
    if (migrated) await upgrade(world, connection);
    await open(world, migrated);
    await checkBooks(world, true);
    for (let round = 0; !isOver(); round++) {
      const until = world.steps + CHECK_EVERY;
      while (world.steps < until && !isOver()) {
        const { name, move } = world.dice.pick(MOVES);
        lastMove = name;
        await move(world);
        if (/(12-31|01-01|02-29)$/.test(world.today)) coverage.dates.add(world.today, 1);
        world.insider.checkLimit();
        const bookedInBank = -world.mirror.get('houseAccounts', 'bank').balance;
        assert.deepEqual([...world.breaches, ...money(world.mirror, bookedInBank)], []);
      }
      lastMove = 'the check of the books';
      await checkBooks(world, auditsNightly && round === 0);
    }
    assert.deepEqual(world.breaches, []);
  } catch (cause) {
    throw new Error(`Breach with seed ${seed} by step ${world.steps}, on ${world.today}, after ${lastMove}`, {
      cause,
    });
  }
  return { steps: world.steps, lastDay: world.today, rows: world.mirror.all('transactions').length };
}
