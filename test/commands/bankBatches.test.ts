import { DAY, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { deposit, enterPayment, repay } from '../../dev/driver/money';
import { importStatement, paidIn, paidOut, statementFile } from '../../dev/driver/statements';
import { test } from '../support/bank';
import { refusalOf } from '../support/platform';
import { arrangeFundedLoan, arrangeIssuedLoan } from '../support/servicing';

const batchOf = (platform, staff, payouts) =>
  callSeconded(platform, staff, 'createBatch', { payoutIds: payouts.map(({ id }) => id) });

test('a batch is exported once someone else approves it, without what has been paid', async ({
  platform,
  desk,
}) => {
  const { staff, colleague } = desk;
  const [paid, unpaid] = [await desk.withdrawal(100), await desk.withdrawal(102_410)];
  const proposal = await platform.call(staff, 'createBatch', { payoutIds: [paid.id, unpaid.id] });
  const { subjectId: batchId, after } = await platform.store.need('approvals', proposal.approvalId);
  const batch = { batchId };

  expect(after).toEqual({ count: 2, total: 102_510, flagged: 2 });
  expect(await refusalOf(platform.call(staff, 'exportBatch', batch))).toEqual({ reason: 'not-found' });
  expect(await refusalOf(platform.call(staff, 'approveProposal', proposal))).toEqual({
    reason: 'own-proposal',
  });
  await platform.call(colleague, 'approveProposal', proposal);
  expect(await platform.call(staff, 'settlePayout', { payoutId: paid.id, date: platform.today })).toBeNull();

  const { fileName, base64 } = await platform.call(staff, 'exportBatch', batch);
  const lines = new TextDecoder('windows-1251').decode(Buffer.from(base64, 'base64')).split('\r\n');
  expect(fileName).toBe('1c_to_kl.txt');
  expect(
    lines.filter((line) => /^(Номер|Сумма|ПлательщикСчет|ПолучательСчет|НазначениеПлатежа)=/.test(line)),
  ).toEqual([
    'Номер=2',
    'Сумма=1024.10',
    `ПлательщикСчет=${desk.operator.bank.account}`,
    `ПолучательСчет=${unpaid.payee.account}`,
    `НазначениеПлатежа=${unpaid.reference} Вывод средств инвестора. НДС не облагается`,
  ]);
  platform.now += DAY;
  expect((await platform.call(staff, 'exportBatch', batch)).base64).toBe(base64);
});

test('of two batches that share a payout, one lapses', async ({ platform, desk }) => {
  const { store } = platform;
  const [{ id: shared }, { id: other }] = [await desk.withdrawal(), await desk.withdrawal()];
  const propose = (payoutIds) => platform.call(desk.staff, 'createBatch', { payoutIds });
  const proposals = [await propose([shared, shared]), await propose([shared, other])];
  expect(await refusalOf(propose([other, shared]))).toEqual({ reason: 'already-proposed' });

  const decided = await Promise.all(
    proposals.map((each) => platform.call(desk.colleague, 'approveProposal', each)),
  );
  expect(decided.map(({ status }) => status).sort()).toEqual(['approved', 'lapsed']);
  const count = await store.count(store.collection('payouts').where('status', '==', 'batched'));
  expect(await store.list(store.collection('payoutBatches'))).toMatchObject([{ number: 1, count }]);
});

test('a payout in no batch is settled by two people, and never for a frozen client', async ({
  platform,
  desk,
}) => {
  const { id: payoutId } = await desk.withdrawal();
  const settle = () => platform.call(desk.staff, 'settlePayout', { payoutId, date: platform.today });
  const proposal = await settle();
  await platform.call(desk.staff, 'freezeClient', { userId: desk.investor.id, cause: 'Украден телефон' });

  expect(await platform.call(desk.colleague, 'approveProposal', proposal)).toMatchObject({
    status: 'lapsed',
  });
  expect(await refusalOf(settle())).toMatchObject({ reason: 'payee-frozen' });
  expect(await platform.store.need('payouts', payoutId)).toMatchObject({ status: 'queued' });
});

test('a batch in flight outlives a change of the operator’s account', async ({ platform, desk }) => {
  const { staff, investor, operator } = desk;
  const payout = await desk.withdrawal(1000);
  await desk.import([paidIn(investor, 5000, investor.reference)]);
  const batch = await batchOf(platform, staff, [payout]);
  const orders = await platform.call(staff, 'exportBatch', batch);

  platform.now += DAY;
  const bank = bankDetails('company', 77);
  const holder = { name: operator.legalName, inn: operator.inn };
  const move = { amount: 4000, purpose: 'Перевод остатка', number: '9' };
  const lastOfOld = await statementFile(platform, [
    paidOut(payout),
    { ...move, payee: { ...bank, ...holder } },
  ]);
  await callSeconded(platform, staff, 'proposeBankDetails', bank);
  expect(await platform.call(staff, 'exportBatch', batch)).toEqual(orders);

  const firstOfNew = await desk.import([{ ...move, payer: { ...operator.bank, ...holder } }], 0);
  const { outcomes, warnings } = await importStatement(platform, staff, lastOfOld);
  expect(outcomes).toEqual({ payout: { count: 1, amount: 1000 }, transfer: { count: 1, amount: 4000 } });
  expect([warnings, firstOfNew.warnings, await desk.unmatched()]).toEqual([[], [], []]);
  expect(await desk.house('operator')).toBe(0);
  expect(await platform.call(staff, 'reconcile', {})).toMatchObject({ difference: 0 });
});

test('the admins hear once that clients’ money is short, and again if it recurs', async ({
  platform,
  desk,
}) => {
  const charge = (amount) => ({
    payee: { ...bankDetails(), name: 'Банк', inn: '' },
    amount,
    purpose: 'Комиссия',
    number: '1',
  });
  async function alertsNextDay() {
    platform.now += DAY;
    await platform.sweep('watchOperatorFunds');
    await Promise.all([platform.sweep('deliverAlerts'), platform.sweep('deliverAlerts')]);
    return platform.inbox.filter(({ text }) => text.includes('below zero')).map(({ to }) => to);
  }
  await desk.import([charge(990)]);
  expect(await alertsNextDay()).toEqual([desk.staff.identifier]);
  expect(await alertsNextDay()).toHaveLength(1);

  await enterPayment(platform, desk.staff, { to: 'operator', amount: 990 });
  expect(await alertsNextDay()).toHaveLength(1);
  await desk.import([charge(5)]);
  expect(await alertsNextDay()).toHaveLength(2);
});

test('a frozen client’s withdrawal does not reach the bank', async ({ platform, desk }) => {
  const batch = await batchOf(platform, desk.staff, [await desk.withdrawal()]);
  await platform.call(desk.staff, 'freezeClient', { userId: desk.investor.id, cause: 'Украден телефон' });

  expect(await refusalOf(platform.call(desk.staff, 'exportBatch', batch))).toEqual({
    reason: 'payee-frozen',
    payee: desk.investor.name,
  });
});

test('reconciliation accounts for every kopeck in the bank', async ({ platform, desk }) => {
  const reconcile = async () =>
    platform.store.need(
      'reconciliations',
      (await platform.call(desk.staff, 'reconcile', {})).reconciliationId,
    );
  expect(await refusalOf(reconcile())).toEqual({ reason: 'no-statement' });

  await arrangeFundedLoan(platform, desk.staff, [rubles(300)]);
  const loan = await arrangeIssuedLoan(platform, desk.staff, [rubles(200)]);
  await repay(platform, desk.staff, loan.id, 40);
  await desk.withdrawal(500);
  await desk.import([
    paidIn(desk.investor, rubles(900), desk.investor.reference),
    paidIn(desk.investor, 6, ''),
  ]);
  platform.now += DAY;
  await deposit(platform, desk.staff, desk.investor, 7);

  expect(await reconcile()).toMatchObject({
    date: '2027-03-01',
    bankBalance: 70_546,
    movedSince: 7,
    claims: {
      wallets: 90_007,
      reservations: 30_000,
      loanAccounts: 40,
      payouts: 500,
      unmatched: 6,
      operator: -50_000,
    },
    difference: 0,
  });
});

test('the daily reconciliation shows an entry that the bank never saw, until it is reversed', async ({
  platform,
  desk,
}) => {
  const paymentId = await deposit(platform, desk.staff, desk.investor, 900);
  await desk.import([], 0);
  await platform.sweep('reconcileDaily');
  expect(await platform.store.need('reconciliations', platform.today)).toMatchObject({ difference: -900 });

  await callSeconded(platform, desk.staff, 'reversePayment', { paymentId, cause: 'Не поступало' });
  const against = (bank) => platform.call(desk.staff, 'reconcile', { bank });
  expect(await against(null)).toMatchObject({ difference: 0 });
  expect(await against({ date: platform.today, bankBalance: 5 })).toMatchObject({ difference: 5 });
});
