import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { personInn } from '../dev/driver/fictional';
import { saveAccount } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { paidIn, paidOut, statementFile, uploadStatement } from '../dev/driver/statements';
import { carryOut, exportCsv, openDesk, press, savedBy } from './support/actions';
import { expect, test } from './support/test';

const upload = (page: Page, buffer: Buffer) =>
  page.locator('input[type=file]').setInputFiles({ name: 'kl_to_1c.txt', mimeType: 'text/plain', buffer });

async function drop(page: Page, buffer: Buffer) {
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([Uint8Array.from(bytes)], 'kl_to_1c.txt'));
      return dragged;
    },
    [...buffer],
  );
  await page.getByText('Drop a statement here').dispatchEvent('drop', { dataTransfer });
}

test('a treasurer’s day ends with no difference', async ({ platform, backoffice }) => {
  const admin = await addStaff(platform);
  const treasurer = await addStaff(platform, ['treasury']);
  await setUpOperator(platform, admin, { approver: treasurer });
  const investor = await addInvestor(platform, admin);
  const stranger = { name: '<b>Чужов</b> Олег=|', inn: personInn() };
  const page = await backoffice(treasurer, { path: '/statements' });

  const morning = await statementFile(platform, [
    paidIn(investor, rubles(5000), investor.reference.replace('KM-', 'км ')),
    paidIn(investor, rubles(700), 'Перевод'),
    { ...paidIn(stranger, rubles(300), investor.reference), date: '2027-02-28' },
  ]);
  await upload(page, morning.subarray(0, -200));
  await expect(page.getByRole('alert')).toContainText('The file is cut off');
  await drop(page, morning);
  await expect(page.getByTestId('outcome-deposit')).toContainText('5 000 ₽');
  await expect(page.getByTestId('outcome-unmatched')).toContainText('2 payments');
  await carryOut(page, 'Import');

  await press(page, 'Resolve unmatched');
  await page.getByRole('button', { name: investor.name }).click();
  await carryOut(page, 'Assign');
  await page.getByRole('button', { name: stranger.name }).click();
  await carryOut(page, 'Return to payer');
  await expect(page.getByText('No unmatched payments')).toBeVisible();

  await saveAccount(platform, investor);
  await platform.confirm(investor, 'withdraw', { amount: rubles(1200) });
  await openDesk(page, 'Payouts');
  await expect(page.getByRole('button', { name: investor.name })).toBeVisible();
  await carryOut(page, 'Create a batch');
  await expect(page.getByText('This payout is in a batch that awaits approval')).toBeVisible();
  const adminDesk = await backoffice(admin, { path: '/approvals' });
  await expect(adminDesk.getByRole('row', { name: investor.name })).toContainText('New account');
  await carryOut(adminDesk, 'Approve');
  await openDesk(adminDesk, 'Overview');
  await expect(adminDesk.getByRole('button', { name: 'Unpaid batches' })).toContainText('1');
  await page.getByRole('radio', { name: 'Batches' }).click();

  const file = await savedBy(page, () => carryOut(page, 'Export for the bank'));
  const orders = new TextDecoder('windows-1251').decode(file.bytes).split('\r\n');
  expect(file.name).toBe('1c_to_kl.txt');
  expect(orders).toEqual(
    expect.arrayContaining(['Сумма=1200.00', 'Сумма=300.00', `Получатель1=${stranger.name}`]),
  );
  expect((await exportCsv(page)).join()).toContain(
    `${investor.name};Withdrawal;01.03.2027;1200,00;In a batch;2;;MT-`,
  );

  await openDesk(page, 'Statements');
  await expect(page.getByRole('row', { name: stranger.name })).toContainText('Returned');
  await expect(page.getByRole('button', { name: 'Resolve unmatched' })).toBeHidden();
  // A colleague's upload heads the queue, and leaves the open statement where it is.
  await expect(page.getByTestId('outcome-deposit')).toBeVisible();
  await uploadStatement(platform, admin, await statementFile(platform, []));
  await expect(page.getByRole('button', { name: '0 payments' })).toBeVisible();
  await expect(page.getByTestId('outcome-deposit')).toBeVisible();
  const payouts = await platform.store.list(platform.store.collection('payouts'));
  await upload(page, await statementFile(platform, payouts.map(paidOut), rubles(6000)));
  await expect(page.getByTestId('outcome-payout')).toContainText('1 500 ₽');
  await carryOut(page, 'Import');

  await press(page, 'Go to reconciliation');
  await carryOut(page, 'Reconcile now');
  await expect(page.getByTestId('difference')).toContainText('All the money is there');
  await expect(page.getByRole('row').last()).toContainText('4 500 ₽');
  expect((await exportCsv(page))[1]).toMatch(/;4500,00;4500,00;0,00;0,00$/);

  await openDesk(adminDesk, 'Audit trail');
  await expect(adminDesk.getByRole('link', { name: 'Batch 1' })).toHaveCount(2);
  expect((await exportCsv(adminDesk)).map((line) => line.split(';', 2).join(': '))).toEqual(
    expect.arrayContaining([
      'Statement uploaded: kl_to_1c.txt',
      `Payment returned: ${investor.name} · ${stranger.name}`,
      `Batch exported: ${investor.name} · Batch 1`,
      'Reconciliation run: Balance on 1\u00a0Mar\u00a02027',
    ]),
  );
});
