import { DAY, sum, type BankPayment } from '@lepta/domain';
import { migrate, type Connection } from '@lepta/functions';
import { readFrozen, restore } from '../formats/stored';
import { Bank } from './bank';
import { payerOf } from './moves/transfers';
import type { World } from './world';

/** Migrates the database of format 1 on the day after it was frozen, with its jobs still unfinished. */
export async function upgrade({ platform, mirror }: World, connection: Connection) {
  const frozen = readFrozen(1);
  await restore(frozen, connection);
  platform.now = frozen.now + DAY;
  await migrate({
    ...platform.services,
    connection,
    tuning: { ...platform.services.tuning, formatLease: 0 },
  });
  const collections = await connection.firestore.listCollections();
  await mirror.reload(
    platform.store,
    collections.map(({ id }) => id as never),
  );
}

/** The bank stands where its last statement ended, and has every true payment that was entered by hand since. */
function inheritedBank(world: World) {
  const { mirror } = world;
  const { bank: account, legalName: name, inn } = mirror.get('settings', 'operator');
  const last = mirror.all('statementImports').find(({ status }) => status === 'done');
  const bank = new Bank({ ...account, name, inn }, last.closing, world.today);

  const receive = ({ target, counterparty, amount, date, number }: BankPayment) =>
    bank.receive({
      payer: { ...payerOf(world, mirror.get('loans', target.id).borrowerId), account: counterparty.account },
      purpose: mirror.get('loanFiles', target.id).reference,
      amount,
      date,
      number,
    });
  for (const payment of mirror.all('bankPayments')) {
    const { status, date, payoutId } = payment;
    if (status === 'credited' && date > last.to) receive(payment);
    if (status === 'settled' && date > last.to) bank.pay(mirror.get('payouts', payoutId), date);
    else if (status === 'settled') bank.paid.set(payoutId, date);
  }
  return bank;
}

/** Takes over an upgraded platform. Of what waits for approval, the bank knows nothing but the batches. */
export async function inherit(world: World) {
  const { platform, mirror, staff } = world;
  world.bank = inheritedBank(world);
  world.withdrawn = sum(
    mirror.all('payouts').map(({ kind, amount }) => (kind === 'withdrawal' ? amount : 0)),
  );
  for (const { id: approvalId, status, command } of mirror.all('approvals'))
    if (status === 'pending' && command !== 'createBatch')
      await platform.call(staff.admin, 'declineProposal', { approvalId });
}
