import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { directoryFile, loadDirectory } from '../../dev/driver/directory';
import { bankDetails, companyInn, FICTIONAL_BANKS } from '../../dev/driver/fictional';
import { test } from '../support/bank';
import { readOrderFile } from '../support/orderFile';
import { readPaper } from '../support/papers';
import { refusalOf } from '../support/platform';
import { arrangeFundedLoan } from '../support/servicing';

const viaBank = (name) => ({ ...bankDetails(), account: '30233810000000000055', inn: companyInn(), name });
const treasury = {
  name: 'УФК по Примерной области (отдел судебных приставов)',
  inn: companyInn(),
  account: '03212643000000015500',
  bik: '019999102',
  bankName: 'ОТДЕЛЕНИЕ ПРИМЕРНОЕ БАНКА РОССИИ//УФК по Примерной области',
  corrAccount: '40102810345370000055',
};

async function exportQueue(platform, { staff }) {
  const { store } = platform;
  const banks = [...Object.values(FICTIONAL_BANKS), { ...treasury, id: treasury.bik, city: 'г. Примерный' }];
  await loadDirectory(platform, staff, directoryFile(platform.today, banks));
  const queued = await store.list(store.collection('payouts').where('status', '==', 'queued'));
  const payoutIds = queued.sort((a, b) => a.amount - b.amount).map(({ id }) => id);
  const batch = await callSeconded(platform, staff, 'createBatch', { payoutIds });
  return readOrderFile((await platform.call(staff, 'exportBatch', batch)).base64);
}

const sendBack = (platform, { staff }, { id, counterparty }, typed = {}) =>
  platform.call(staff, 'returnPayment', { paymentId: id, ...counterparty, ...typed });

test('exported orders have every field that the standard requires', async ({ platform, desk }) => {
  await desk.import([
    {
      payer: viaBank('АО ДЕМОБАНК//ЧУЖОВ ОЛЕГ ПЕТРОВИЧ//77//Г МОСКВА//'),
      amount: 1,
      number: '9051',
      purpose: 'Брату',
    },
    { payer: treasury, amount: 20, number: '12', purpose: 'Взыскано' },
  ]);
  for (const payment of await desk.unmatched()) await sendBack(platform, desk, payment);
  const withdrawal = await desk.withdrawal(102_410);
  const loan = await arrangeFundedLoan(platform, desk.staff, [rubles(500_000)]);
  await platform.call(desk.staff, 'orderLoanPayout', { loanId: loan.id });

  const { header, orders } = await exportQueue(platform, desk);
  expect(header.РасчСчет).toBe(desk.operator.bank.account);
  expect(orders).toMatchObject([
    {
      Сумма: '0.01',
      НазначениеПлатежа: expect.stringContaining(
        '№ 9051, поступившего 01.03.2027, плательщик ЧУЖОВ ОЛЕГ ПЕТРОВИЧ.',
      ),
    },
    { Сумма: '0.20', ПолучательСчет: treasury.account, ПолучательКорсчет: treasury.corrAccount },
    { Сумма: '1024.10', Получатель1: desk.investor.name, ПолучательСчет: withdrawal.payee.account },
    { Сумма: '500000.00', Получатель1: 'ООО «Тёплый хлеб»' },
  ]);
});

test('a name that an earlier release accepted is exported and printed legibly', async ({
  platform,
  desk,
}) => {
  const fullName = 'Սարյան Гөлнара Сем\u00ebновна';
  await platform.store.guarded(async (work) => work.update('profiles', desk.investor.id, { fullName }));
  await desk.withdrawal();

  expect((await exportQueue(platform, desk)).orders).toMatchObject([
    { Получатель1: 'Saryan Голнара Семёновна' },
  ]);
  const statement = { kind: 'statement', from: platform.today, to: platform.today };
  expect(await readPaper(platform, desk.investor, statement)).toContain('Saryan Гөлнара');
});

test('a return that cannot be ordered names what is wrong', async ({ platform, desk }) => {
  await desk.import([
    { payer: treasury, amount: 1, number: '1', purpose: '' },
    { payer: { ...treasury, bik: '' }, amount: 2, number: '2', purpose: '' },
  ]);
  const [whole, withoutBik] = (await desk.unmatched()).sort((a, b) => a.amount - b.amount);
  const { corrAccount } = bankDetails();
  expect(await refusalOf(sendBack(platform, desk, whole, { corrAccount }))).toEqual({
    reason: 'wrong-corr-account',
    bik: treasury.bik,
  });
  expect(await refusalOf(sendBack(platform, desk, withoutBik, treasury))).toEqual({
    reason: 'payer-details-incomplete',
  });
});

test('a deposit that names only the bank waits as of an unknown payer, for two people', async ({
  platform,
  desk,
}) => {
  const { id: targetId, reference } = desk.investor;
  await desk.import([{ payer: viaBank('АО «Демобанк»'), amount: 500, number: '7', purpose: reference }]);
  const [{ id: paymentId, cause }] = await desk.unmatched();
  const { approvalId } = await platform.call(desk.staff, 'assignPayment', {
    paymentId,
    to: 'investor',
    targetId,
  });

  const { after } = await platform.store.need('approvals', approvalId);
  expect([cause, after.grounds, await desk.available()]).toEqual(['payer-unknown', ['payer-unknown'], 0]);
});
