import { rubles } from '@lepta/domain';
import { callSeconded } from '../dev/driver/approvals';
import { bankDetails } from '../dev/driver/fictional';
import { deposit, leaveMoneyBehind, saveAccount, settlePayout } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { importStatement, statementFile } from '../dev/driver/statements';
import { carryOut, fill, openDesk, press } from './support/actions';
import { expect, test } from './support/test';

test('staff see that clients’ money is short, and pay out a closed wallet', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  const owner = await addInvestor(platform, admin);
  await leaveMoneyBehind(platform, admin, owner, rubles(700));
  const charge = {
    payee: { ...bankDetails(), name: 'Банк', inn: '' },
    amount: rubles(90),
    purpose: 'Комиссия',
    number: '1',
  };
  await importStatement(platform, admin, await statementFile(platform, [charge]));

  const desk = await backoffice(admin);
  await expect(desk.getByText('Clients’ money is 90 ₽ short')).toBeVisible();
  await openDesk(desk, 'Payouts');
  await desk.getByRole('radio', { name: 'Closed wallets' }).click();
  await expect(desk.getByRole('row', { name: owner.name })).toContainText('700 ₽');
  await carryOut(desk, 'Pay the owner');
  await expect(desk.getByText('No closed wallet holds money')).toBeVisible();
  await desk.getByRole('radio', { name: 'Queue' }).click();
  await expect(desk.getByRole('button', { name: owner.name })).toContainText('New account');
});

test('a treasurer leaves a frozen client out, and finds a paid payout and its batch', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  const paid = await addInvestor(platform, admin);
  const frozen = await addInvestor(platform, admin, { fullName: 'Морозов Олег Петрович' });
  const payoutIds: string[] = [];
  for (const [investor, amount] of [
    [paid, rubles(1250.5)],
    [frozen, rubles(900)],
  ] as const) {
    await deposit(platform, admin, investor, amount);
    await saveAccount(platform, investor);
    payoutIds.push((await platform.confirm(investor, 'withdraw', { amount })).payoutId);
  }
  await callSeconded(platform, admin, 'createBatch', { payoutIds: payoutIds.slice(0, 1) });

  const desk = await backoffice(admin, { path: '/payouts' });
  const dialog = desk.getByRole('dialog');
  await expect(desk.getByRole('radio', { name: 'Batches · 1' })).toBeVisible();
  await press(desk, 'Create a batch');
  await expect(dialog.getByRole('checkbox')).toBeChecked();
  await platform.call(admin, 'freezeClient', { userId: frozen.id, cause: 'A stolen phone' });
  await expect(dialog).toContainText('Client frozen');
  await expect(dialog.getByRole('checkbox')).not.toBeChecked();
  await press(dialog, 'Cancel');

  await settlePayout(platform, admin, payoutIds[0]!);
  await desk.getByRole('radio', { name: 'All payouts' }).click();
  await expect(desk.getByRole('row', { name: frozen.name })).toContainText('Client frozen');
  await fill(desk, { Search: '1 250,50' });
  await expect(desk.getByRole('row', { name: frozen.name })).toBeHidden();
  await desk.getByRole('row', { name: paid.name }).click();
  await expect(dialog).toContainText(/Order no\.\s*1\s*Settled on\s*01\.03\.2027/);
  await dialog.getByRole('link', { name: 'Batch 1' }).click();
  await expect(desk.getByText('Every payout has settled or failed')).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Export for the bank' })).toBeHidden();

  await openDesk(desk, 'Payments');
  await desk.getByRole('radio', { name: 'All payments' }).click();
  await fill(desk, { Search: paid.name, To: '01.03.2027' });
  await expect(desk.getByRole('row')).toHaveCount(3);
  await fill(desk, { To: '28.02.2027' });
  await expect(desk.getByText('Nothing found')).toBeVisible();
});
