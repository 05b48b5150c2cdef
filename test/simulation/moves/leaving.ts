import assert from 'node:assert';
import { rubles } from '@lepta/domain';
import { saveAccount } from '../../../dev/driver/money';
import { addInvestor } from '../../../dev/driver/people';
import type { Moves, World } from '../world';
import { askToWithdraw } from './trading';
import { enter, payerOf, withSecond } from './transfers';

async function payClosedWallet(world: World) {
  const wallet = world.some('wallets', ({ closed, available }) => closed && available > 0);
  const paid = wallet && (await world.call(world.staff.treasury, 'payClosedWallet', { userId: wallet.id }));
  if (!paid) return;
  const { amount, payee } = world.mirror.get('payouts', paid.payoutId);
  world.withdrawn += amount;
  assert(wallet.closed, 'staff paid out a wallet that is open');
  assert.equal(payee.account, world.mirror.get('profiles', wallet.id).bankAccount);
}

/** A last withdrawal is marked as paid by mistake, and its money comes back once the account is closed. */
async function leaveMoneyBehind(world: World) {
  const { platform, staff, bank, dice, mirror, today: date } = world;
  const investor = await addInvestor(platform, staff.admin);
  await saveAccount(platform, investor);
  const amount = dice.between(rubles(1_000), rubles(20_000));
  const line = bank.receive({
    payer: payerOf(world, investor.id),
    amount,
    purpose: investor.reference,
    date,
  });
  await enter(world, line, { to: 'investor', targetId: investor.id });
  const payoutId = await askToWithdraw(world, investor, amount);
  if (!payoutId) return;

  await withSecond(world, 'settlePayout', { payoutId, date });
  await world.call(investor, 'closeAccount', {});
  await withSecond(world, 'reversePayment', { paymentId: payoutId, cause: 'Банк не исполнил поручение' });
  assert.equal(
    mirror.get('wallets', investor.id).available,
    amount,
    'an unpaid withdrawal did not come back',
  );
  if (dice.chance(0.3)) await addInvestor(platform, staff.admin, { inn: investor.inn });
  else await payClosedWallet(world);
}

export const leavingMoves: Moves = {
  leaveMoneyBehind: [0.2, leaveMoneyBehind],
  payClosedWallet: [0.3, payClosedWallet],
};
