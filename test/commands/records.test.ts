import { expect, vi } from 'vitest';
import { bankDetails } from '../../dev/driver/fictional';
import { addApplicant } from '../../dev/driver/people';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { openTreasury, test } from '../support/bank';
import { refusalOf } from '../support/platform';

test('no passport, INN, account or contact reaches a log', async ({ platform }) => {
  const { log } = platform.services;
  const written = [vi.spyOn(log, 'info'), vi.spyOn(log, 'error')];
  const { investor, staff, ...desk } = await openTreasury(platform);
  const payout = await desk.withdrawal();
  await desk.import([paidIn(investor, 100, ''), paidOut(payout)], 1);
  await platform.sweep('reconcileDaily');
  const twin = await addApplicant(platform, 'investor', { inn: investor.inn });
  await refusalOf(platform.call(staff, 'approveKyc', { userId: twin.id }));
  vi.spyOn(platform.services.email, 'send').mockRejectedValue(new Error(`550 ${investor.identifier}`));
  await refusalOf(platform.begin(investor, 'saveBankAccount', bankDetails()));

  const { passport } = await platform.store.need('passports', investor.id);
  const logged = JSON.stringify(written.map(({ mock }) => mock.calls));
  expect(logged).toMatch(/inn-taken.*delivery-failed.*The bank and the books differ/);
  for (const secret of [passport, investor.inn, investor.identifier, investor.name, payout.payee.account])
    expect(logged).not.toContain(secret);
});

test('uploading a statement and reconciling are in the audit trail, without the file', async ({
  platform,
  desk,
}) => {
  const { store } = platform;
  const { id: importId } = await desk.import([]);
  const { reconciliationId } = await platform.call(desk.staff, 'reconcile', {});

  expect((await store.list(store.collection('auditTrail').orderBy('createdAt'))).slice(-3)).toMatchObject([
    { command: 'uploadStatement', subjects: [importId], input: '{"fileName":"kl_to_1c.txt"}' },
    { command: 'confirmStatement' },
    { command: 'reconcile', subjects: [reconciliationId], staffId: desk.staff.id },
  ]);
});
