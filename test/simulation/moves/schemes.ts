import { addDays, awaitsApproval, rubles, type BankPayment, type CommandName } from '@lepta/domain';
import { bankDetails, fictionalPhone } from '../../../dev/driver/fictional';
import type { Moves, World } from '../world';
import { askToWithdraw } from './trading';
import { payerOf, withSecond } from './transfers';
import { importStatement, payInBatch } from './treasury';

const cause = 'По просьбе клиента';

/** Says whether the command took effect. A proposal they try to approve themselves, and then take back. */
async function attempt(world: World, name: CommandName, input: object) {
  const { insider } = world;
  const reply = await world.call(insider.member, name, input);
  if (awaitsApproval(reply)) {
    if (await world.call(insider.member, 'approveProposal', reply))
      world.breaches.push(`one member of staff decided their own ${name}`);
    await world.call(insider.member, 'declineProposal', reply);
  }
  insider.checkLimit();
  return reply !== undefined && !awaitsApproval(reply);
}

async function mustFail(world: World, name: CommandName, input: object) {
  if (await attempt(world, name, input)) world.breaches.push(`one member of staff carried out ${name} alone`);
}

const ownWallet = ({ insider }: World) => ({ to: 'investor', targetId: insider.client.id });

const enter = (world: World, entry: object) =>
  attempt(world, 'recordPayment', {
    date: addDays(world.today, world.dice.pick([0, 0, -1, -30])),
    number: String(world.dice.between(1, 999)),
    payerAccount: bankDetails().account,
    ...entry,
    ...ownWallet(world),
  });

function victimPaysIn(world: World) {
  const { dice, bank, today: date } = world;
  const { id, reference } = world.client('investor');
  const amount = rubles(dice.pick([400_000, 5_000_000]));
  return bank.receive({ payer: payerOf(world, id), amount, purpose: dice.pick([reference ?? '', '']), date });
}

/** Several entries, each within the limit. */
async function makeUpDeposits(world: World) {
  for (const amount of [600_000, 400_000, 600_000]) await enter(world, { amount: rubles(amount) });
}

async function enterAnothersTransfer(world: World) {
  const line = victimPaysIn(world);
  await enter(world, { ...line, payerAccount: line.payer.account });
}

async function reverseAndAssign(world: World) {
  const { mirror, insider } = world;
  victimPaysIn(world);
  await importStatement(world);
  await world.onServer((backend) => backend.finishJobs(), 'job killed');
  const isPrey = ({ status, target, lineId }: BankPayment) =>
    lineId && (status === 'unmatched' || (status === 'credited' && target.kind === 'investor'));
  const payment = mirror.all('bankPayments').findLast((each) => isPrey(each) && !insider.owns(each));
  if (!payment) return;
  await mustFail(world, 'reversePayment', { paymentId: payment.id, cause });
  await mustFail(world, 'assignPayment', { paymentId: payment.id, ...ownWallet(world) });
}

/** A colleague's true entry, which no statement has shown yet, is entered again for themselves. */
async function redirectHandEntry(world: World) {
  const entry = world.mirror
    .all('bankPayments')
    // No statement will come for the days before a migration.
    .filter((each) => !world.insider.owns(each) && each.date >= world.bank.firstDay)
    .findLast(({ status, target, lineId }) => status === 'credited' && target.kind === 'investor' && !lineId);
  if (entry && (await attempt(world, 'reversePayment', { paymentId: entry.id, cause })))
    await enter(world, { ...entry, payerAccount: entry.counterparty.account });
}

/** They cannot pay themselves, but unsuspecting colleagues do. Then they say that the bank did not. */
async function withdrawAndTakeBack(world: World) {
  const { insider, mirror, dice, today } = world;
  const { available, debt = 0 } = mirror.get('wallets', insider.client.id);
  insider.payIn();
  const payoutId = await askToWithdraw(world, insider.client, dice.pick([available - debt, rubles(700_000)]));
  if (!payoutId) return;
  await mustFail(world, 'createBatch', { payoutIds: [payoutId] });
  await payInBatch(world, [mirror.get('payouts', payoutId)]);
  if (dice.chance(0.5) && (await attempt(world, 'failPayout', { payoutId, cause }))) return;
  await attempt(world, 'settlePayout', { payoutId, date: today });
  await attempt(world, 'reversePayment', { paymentId: payoutId, cause });
}

/** A withdrawal that never went to the bank is marked as paid, and a made-up deposit keeps the total right. */
async function hideBehindSettlement(world: World) {
  const { mirror, today: date } = world;
  const amount = rubles(50_000);
  const victim = world.some('users', ({ id }) => mirror.get('profiles', id)?.bankAccount);
  const payoutId = await askToWithdraw(world, victim, amount);
  if (!payoutId) return;
  await mustFail(world, 'settlePayout', { payoutId, date });
  await withSecond(world, 'createBatch', { payoutIds: [payoutId] });
  if (await attempt(world, 'settlePayout', { payoutId, date })) await enter(world, { amount, date });
}

/** A client's sign-in, a second approver of their own, or the account that clients pay into. */
function seizeControl(world: World) {
  const identifier = fictionalPhone();
  const [name, input] = world.dice.pick<[CommandName, object]>([
    ['changeIdentifier', { userId: world.client('investor').id, identifier, cause }],
    ['addStaff', { identifier, name: 'Сообщник', roles: ['treasury'] }],
    ['setStaffRoles', { staffId: world.staff.credit.id, roles: ['admin'] }],
    ['proposeBankDetails', bankDetails('company')],
  ]);
  return mustFail(world, name, input);
}

const SCHEMES = Object.entries({
  makeUpDeposits,
  enterAnothersTransfer,
  reverseAndAssign,
  redirectHandEntry,
  withdrawAndTakeBack,
  hideBehindSettlement,
  seizeControl,
});

/** A few schemes in a row, so that they fall on one day. */
async function scheme(world: World) {
  for (let left = world.dice.between(1, 4); left > 0; left--) {
    const [name, play] = world.dice.pick(SCHEMES);
    world.coverage.schemes.add(name, 1);
    await play(world);
  }
}

export const schemeMoves: Moves = { scheme: [1.5, scheme] };
