import { HOUR, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { PART_SIZE, partId } from '../../apps/functions/src/bank/statements/parts';
import { networkOf } from '../../apps/functions/src/core/commands/network';
import { perDay, perHour } from '../../apps/functions/src/core/commands/rateLimit';
import { BUY_ANYTHING, switchOnAutoInvest } from '../../dev/driver/investing';
import { deposit, saveAccount } from '../../dev/driver/money';
import { kycAnswers, register } from '../../dev/driver/people';
import { credentialsOf, START } from '../../dev/driver/platform';
import { paidIn, statementFile, uploadStatement } from '../../dev/driver/statements';
import { stranger, test } from '../support/bank';
import { useUp } from '../support/ceilings';
import { arrangeInvesting } from '../support/investing';
import { outcomesOf, refusalOf } from '../support/platform';

const MIDNIGHT = Date.parse('2027-03-02T00:00:00+03:00');

test('unused investing codes never block a withdrawal', async ({ platform, desk }) => {
  const loan = await (await arrangeInvesting(platform)).openLoan();
  await deposit(platform, desk.staff, desk.investor, rubles(1000));
  const ask = () => platform.begin(desk.investor, 'invest', { loanId: loan.id, amount: rubles(1000) });
  for (let sent = 0; sent < 20; sent++) await ask();

  expect(await refusalOf(ask())).toEqual({ reason: 'too-many-codes', retryAt: MIDNIGHT });
  expect(await desk.withdrawal(rubles(500))).toMatchObject({ amount: rubles(500) });
});

test('used money codes stop at 120 an hour', async ({ platform, desk: { investor } }) => {
  await useUp(platform, (work) => [perHour(work, 'all-money-codes', investor.id, 119)]);
  const save = () => refusalOf(switchOnAutoInvest(platform, investor));

  expect([await save(), await save()]).toEqual([null, { reason: 'too-many-codes', retryAt: START + HOUR }]);
  platform.now += HOUR;
  expect(await save()).toBeNull();
});

test('small withdrawals stop at three a day, but the last kopecks go out', async ({ platform, desk }) => {
  await deposit(platform, desk.staff, desk.investor, rubles(100) + 10);
  await saveAccount(platform, desk.investor);
  const withdraw = (amount) => refusalOf(platform.confirm(desk.investor, 'withdraw', { amount }));
  const pending = [];
  for (let sent = 0; sent < 4; sent++)
    pending.push(await platform.begin(desk.investor, 'withdraw', { amount: 1 }));

  const reason = 'too-many-small-withdrawals';
  for (const each of pending.splice(0, 2)) await each.confirm();
  expect(await outcomesOf(pending.map((each) => each.confirm()))).toEqual({ done: 1, [reason]: 1 });
  expect(await withdraw(rubles(100) - 1)).toEqual({ reason, retryAt: MIDNIGHT });
  expect([await withdraw(rubles(100)), await withdraw(7), await desk.available()]).toEqual([null, null, 0]);
});

test('an investor starts twenty auto-invest runs a day', async ({ platform, desk: { investor } }) => {
  await useUp(platform, (work) => [perDay(work, 'auto-invest-changes', investor.id, 19)]);
  const save = (enabled) =>
    refusalOf(platform.confirm(investor, 'placeAutoInvest', { ...BUY_ANYTHING, enabled }));

  expect(await save(true)).toBeNull();
  expect(await save(true)).toEqual({ reason: 'too-many-auto-invest-changes', retryAt: MIDNIGHT });
  expect(await save(false)).toBeNull();
});

test('identity checks stop at five a day for a client, and a hundred for an address', async ({
  platform,
  desk,
}) => {
  const send = (client) => refusalOf(platform.call(client, 'submitKyc', kycAnswers('investor')));
  const refusal = { reason: 'too-many-identity-checks', retryAt: MIDNIGHT };
  const [client, other] = [await register(platform, 'investor'), await register(platform, 'investor')];
  for (let sent = 0; sent < 5; sent++) {
    await send(client);
    await platform.call(desk.staff, 'rejectKyc', { userId: client.id, cause: 'Паспорт не найден' });
  }
  expect(await send(client)).toEqual(refusal);

  const network = networkOf(credentialsOf(other).address);
  await useUp(platform, (work) => [perDay(work, 'identity-checks-address', network, 100)]);
  expect(await send(other)).toEqual(refusal);
});

test('the longest preview is discarded in commits that Firestore takes', async ({ platform, desk }) => {
  const { store } = platform;
  const file = await statementFile(platform, [paidIn(stranger, 1, '')]);
  const { id: importId } = await uploadStatement(platform, desk.staff, file);
  await store.guarded((work) => {
    work.update('statementImports', importId, { count: 30_000 });
    for (let index = 1; index < 30_000 / PART_SIZE; index++)
      work.create('statementParts', { id: partId(importId, index), importId, lines: [] });
  });

  await platform.call(desk.staff, 'discardStatement', { importId });
  await platform.backend.finishJobs();
  expect(await store.count(store.collection('statementParts'))).toBe(0);
});
