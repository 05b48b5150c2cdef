import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { deposit } from '../../dev/driver/money';
import type { Platform } from '../../dev/driver/platform';
import { recordAction } from '../../apps/functions/src/core/commands/auditTrail';
import { test } from '../support/bank';

const entriesOn = ({ store }: Platform, subject: string) =>
  store.list(
    store.collection('auditTrail').where('subjects', 'array-contains', subject).orderBy('createdAt', 'desc'),
  );

test('an action on a payment or a payout is on its client’s record, with its sum and effects', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  const { id: payoutId } = await desk.withdrawal(rubles(700));
  await callSeconded(platform, staff, 'failPayout', { payoutId, cause: 'Счёт закрыт' });
  const paymentId = await deposit(platform, staff, investor, rubles(5_000));
  await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка' });

  const [reversal, , failure] = await entriesOn(platform, investor.id);
  const clients = [{ id: investor.id, name: investor.name }];
  expect(failure).toMatchObject({ command: 'failPayout', clients, amount: rubles(700) });
  expect(reversal).toMatchObject({
    command: 'reversePayment',
    clients,
    amount: rubles(5_000),
    moved: [{ from: 'available', to: 'bank', amount: rubles(5_000) }],
    changes: [
      { collection: 'bankPayments', field: 'status', before: 'credited', after: 'reversed' },
      { collection: 'wallets', field: 'available', before: rubles(5_700), after: rubles(700) },
    ],
  });
});

test('a new sign-in is recorded with the old one', async ({ platform, desk: { staff, investor } }) => {
  const change = { userId: investor.id, identifier: 'new@lepta.test', cause: 'Потерян доступ' };
  await callSeconded(platform, staff, 'changeIdentifier', change);

  const [entry] = await entriesOn(platform, investor.id);
  expect(entry.changes).toContainEqual(
    expect.objectContaining({ field: 'identifier', before: investor.identifier, after: change.identifier }),
  );
});

test('an entry keeps no secret and stays small, whatever its command touches', async ({ platform, desk }) => {
  const work = platform.store.scratch();
  const user = await work.need('users', desk.investor.id);
  const { passport } = await work.need('passports', user.id);
  work.update('passports', user.id, { passport: '4500999888' });
  work.create('signInCodes', { id: user.id, code: { hash: 'digest-of-a-code' } });
  const payoutIds = Array.from({ length: 300 }, (_, index) => `payout${index}`);
  for (const id of payoutIds) {
    work.create('users', { ...user, id: `of-${id}` });
    work.create('payouts', { id, userId: `of-${id}`, amount: 100 });
  }
  const input = { payoutIds, person: { passport }, codeHash: 'digest-of-a-code' };
  await recordAction(
    work,
    { id: 'vera', staffName: 'Вера' },
    { command: 'createBatch', input, result: null },
  );

  const { data: entry } = work.writes().find(({ path }) => path.startsWith('auditTrail/'));
  expect(entry).toMatchObject({ clientCount: 300, amount: 30_000 });
  expect(entry.subjects).toContain('of-payout299');
  expect(JSON.stringify({ ...entry, subjects: [] }).length).toBeLessThan(1500);
  expect(JSON.stringify(entry)).not.toMatch(new RegExp(`${passport}|4500999888|digest-of-a-code`));
});
