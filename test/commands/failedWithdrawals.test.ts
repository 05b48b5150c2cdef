import { accountTail, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { settlePayout } from '../../dev/driver/money';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { test } from '../support/bank';
import { refusalOf } from '../support/platform';
import { noticesTo } from '../support/servicing';

const cause = 'Похоже на дропа, передано в комплаенс';
const amount = rubles(1000);

const fail = (platform, desk, payout, failure?) =>
  platform.call(desk.staff, 'failPayout', { payoutId: payout.id, cause, ...(failure && { failure }) });
const detailsOf = async ({ store }, { rowId }) => (await store.need('transactions', rowId)).withdrawal;
const withdraw = (platform, desk) => platform.confirm(desk.investor, 'withdraw', { amount });
const lastNotice = async (platform, desk) => (await noticesTo(platform, desk.investor.id)).at(-1);

test('a withdrawal’s row says where it goes, and when it was sent', async ({ platform, desk }) => {
  const payout = await desk.withdrawal();
  const { reference, payee } = payout;
  const details = {
    reference,
    bankName: payee.bankName,
    accountTail: accountTail(payee.account),
    failure: null,
  };
  expect(await detailsOf(platform, payout)).toEqual({ ...details, settledOn: null });
  await settlePayout(platform, desk.staff, payout.id);
  expect(await detailsOf(platform, payout)).toEqual({ ...details, settledOn: platform.today });
});

test('a closed account takes no withdrawal until an account is saved', async ({ platform, desk }) => {
  const payout = await desk.withdrawal();
  await fail(platform, desk, payout, 'account-closed');
  expect(await lastNotice(platform, desk)).toEqual({
    kind: 'withdrawal-failed',
    amount,
    failure: 'account-closed',
  });
  expect(await detailsOf(platform, payout)).toMatchObject({ failure: 'account-closed' });
  expect(await refusalOf(withdraw(platform, desk))).toEqual({ reason: 'bank-account-refused' });

  await platform.confirm(desk.investor, 'saveBankAccount', bankDetails('person', 5));
  expect(await withdraw(platform, desk)).toHaveProperty('payoutId');
});

test('a second withdrawal to a closed account is kept out of a batch', async ({ platform, desk }) => {
  const [first, { id, payee }] = [await desk.withdrawal(), await desk.withdrawal()];
  const check = () => platform.call(desk.staff, 'checkPayouts', {});
  await fail(platform, desk, first);
  const { payoutId } = await withdraw(platform, desk);
  expect(await check()).toEqual({});

  await fail(platform, desk, { id: payoutId }, 'account-closed');
  const refusal = { reason: 'payee-account-unfit', payee: payee.name };
  expect(await check()).toEqual({ [id]: refusal });
  expect(await refusalOf(platform.call(desk.staff, 'createBatch', { payoutIds: [id] }))).toEqual(refusal);

  await platform.confirm(desk.investor, 'saveBankAccount', bankDetails());
  expect(await check()).toEqual({ [id]: refusal });
  await platform.confirm(desk.investor, 'saveBankAccount', payee);
  expect(await check()).toEqual({});
});

test('an account that was saved since is not blamed', async ({ platform, desk }) => {
  const payout = await desk.withdrawal();
  await platform.confirm(desk.investor, 'saveBankAccount', bankDetails('person', 5));
  await fail(platform, desk, payout, 'account-closed');
  expect(await withdraw(platform, desk)).toHaveProperty('payoutId');
});

test('what staff write reaches nothing that the investor reads', async ({ platform, desk }) => {
  const { store } = platform;
  const [failed, reversed] = [await desk.withdrawal(), await desk.withdrawal()];
  await fail(platform, desk, failed);
  await settlePayout(platform, desk.staff, reversed.id);
  await callSeconded(platform, desk.staff, 'reversePayment', { paymentId: reversed.id, cause });

  expect(await detailsOf(platform, failed)).toMatchObject({ failure: 'other' });
  expect(await detailsOf(platform, reversed)).toMatchObject({ failure: 'bank-declined', settledOn: null });
  for (const name of ['transactions', 'notifications', 'profiles'] as const)
    expect(JSON.stringify(await store.list(store.collection(name)))).not.toContain(cause);
  // A borrower reads the payout of their own excess.
  expect((await store.need('payouts', reversed.id)).failure).not.toBe(cause);
  expect(await withdraw(platform, desk)).toHaveProperty('payoutId');
});

test('a withdrawal that the bank pays after all clears its account', async ({ platform, desk }) => {
  const payout = await desk.withdrawal();
  await fail(platform, desk, payout, 'wrong-details');
  await desk.import([paidOut(payout)]);
  expect(await detailsOf(platform, payout)).toMatchObject({ failure: null, settledOn: platform.today });
  expect(await platform.store.need('profiles', desk.investor.id)).toMatchObject({ bankAccountRefused: null });
});

test('a withdrawal that the payee’s bank sends back has failed too', async ({ platform, desk }) => {
  const payout = await desk.withdrawal();
  await desk.import([paidOut(payout), paidIn(desk.investor, amount, `Возврат ${payout.reference}`)]);
  const [{ id: paymentId }] = await desk.unmatched();
  await callSeconded(platform, desk.staff, 'assignPayment', {
    paymentId,
    to: 'investor',
    targetId: desk.investor.id,
  });

  expect(await lastNotice(platform, desk)).toEqual({
    kind: 'withdrawal-failed',
    amount,
    failure: 'sent-back',
  });
  expect(await refusalOf(withdraw(platform, desk))).toEqual({ reason: 'bank-account-refused' });
});
