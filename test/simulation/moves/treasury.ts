import { addDays, isInFlight, rubles } from '@lepta/domain';
import { bankDetails } from '../../../dev/driver/fictional';
import type { Moves, World } from '../world';
import { withSecond } from './transfers';

const cause = 'Счёт получателя закрыт';

/** The treasurer proposes, so mostly the admin seconds. */
const seconder = ({ dice, staff }: World) => (dice.chance(0.9) ? staff.admin : staff.treasury);

export async function importStatement(world: World) {
  const { dice, bank, staff, today } = world;
  if (dice.chance(0.1))
    bank.send({
      payee: { ...bankDetails(), name: 'Банк', inn: '' },
      amount: rubles(990),
      purpose: 'Комиссия банка',
      date: today,
    });
  const { upload, shows } = bank.statement(addDays(today, -dice.between(0, 5)), today);
  const uploaded = await world.call(staff.treasury, 'uploadStatement', upload);
  if (!uploaded) return world.breaches.push('a sound statement was refused');
  if (dice.chance(0.1)) return world.call(staff.treasury, 'discardStatement', uploaded);
  if ((await world.call(staff.treasury, 'confirmStatement', uploaded)) === null) bank.shown = shows;
}

async function resolvePayment(world: World) {
  const { dice, staff } = world;
  const approval = world.some(
    'approvals',
    ({ status, command }) => status === 'pending' && command.endsWith('Payment'),
  );
  if (approval)
    return world.call(seconder(world), dice.pick(['approveProposal', 'approveProposal', 'declineProposal']), {
      approvalId: approval.id,
    });

  const unmatched = world.some('bankPayments', ({ status }) => status === 'unmatched');
  if (unmatched) {
    const target = dice.pick([
      { to: 'investor', targetId: world.client('investor').id },
      { to: 'loan', targetId: world.some('loans').id },
      { to: 'operator' },
    ]);
    return world.call(staff.treasury, dice.pick(['assignPayment', 'returnPayment']), {
      paymentId: unmatched.id,
      ...target,
      ...bankDetails(),
    });
  }
  // Only what a statement has shown: reversing a true hand entry would take real money off the books.
  const shown = dice.pick(
    world.mirror
      .all('bankPayments')
      .slice(-30)
      .filter((payment) => payment.lineId && !world.insider.owns(payment)),
  );
  return (
    shown && dice.chance(0.3) && world.call(staff.treasury, 'reversePayment', { paymentId: shown.id, cause })
  );
}

async function payByHand(world: World) {
  const { dice, bank, staff } = world;
  const payout = world.some('payouts', isInFlight);
  if (!payout) return;
  const input = { payoutId: payout.id, cause };
  if (!bank.paid.has(payout.id) && dice.chance(payout.kind === 'excess' ? 0.5 : 0.2)) {
    // Some of these the bank pays after all.
    if (payout.kind === 'excess' && isInFlight(payout) && dice.chance(0.4)) bank.pay(payout, world.today);
    return withSecond(world, 'failPayout', input);
  }
  const proposal = await world.call(staff.treasury, 'settlePayout', {
    ...input,
    date: isInFlight(payout) ? bank.pay(payout, world.today) : world.today,
  });
  return proposal && world.call(seconder(world), 'approveProposal', proposal);
}

const waitingPayouts = ({ dice, mirror }: World) =>
  mirror
    .all('payouts')
    .filter(({ status }) => status === 'queued' || (status === 'batched' && dice.chance(0.05)));

/** The bank leaves a few orders unpaid for now. */
export async function payInBatch(world: World, chosen = waitingPayouts(world)) {
  const { dice, bank, staff } = world;
  await world.call(staff.treasury, 'checkPayouts', {});
  const proposal =
    chosen.length > 0 &&
    (await world.call(staff.treasury, 'createBatch', { payoutIds: chosen.map(({ id }) => id) }));
  if (!proposal) return;
  const decided = dice.chance(0.85) && (await world.call(seconder(world), 'approveProposal', proposal));
  if (!decided) return world.call(staff.admin, 'declineProposal', proposal);
  if (decided.result && (await world.call(staff.treasury, 'exportBatch', decided.result)))
    for (const payout of chosen) if (dice.chance(0.8)) bank.pay(payout, world.today);
}

function tendBooks(world: World) {
  const { id } = world.client('investor');
  const name = world.dice.pick(['rebuildSummary', 'auditAgain']);
  return world.call(world.staff.treasury, name, { userId: id, scope: 'investor', subjectId: id });
}

async function payOutFees(world: World) {
  const { dice, staff } = world;
  if (dice.chance(0.5)) await withSecond(world, 'proposeFeeAccount', bankDetails('company'));
  await world.call(staff.treasury, 'payOutFees', { amount: dice.between(1, rubles(500)) });
}

function readReport(world: World) {
  const from = addDays(world.today, -world.dice.between(0, 60));
  return world.call(world.staff.treasury, 'periodReport', { from, to: addDays(from, 30) });
}

export const treasuryMoves: Moves = {
  tendBooks: [0.3, tendBooks],
  importStatement: [2, importStatement],
  resolvePayment: [4, resolvePayment],
  payByHand: [5, payByHand],
  payInBatch: [2, payInBatch],
  payOutFees: [0.5, payOutFees],
  readReport: [0.2, readReport],
  reconcile: [0.3, (world) => world.call(world.staff.treasury, 'reconcile', {})],
};
