import { payoutPurpose } from '@lepta/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { paidIn } from '../../dev/driver/statements';
import { stranger, test } from '../support/bank';
import { migrateInSmallPages } from './migrating';

test('format 4’s returns quote their payments, unless the bank has the order', async ({ platform, desk }) => {
  const { firestore } = platform.services.connection;
  const payoutIds = [];
  await desk.import([1, 2].map((amount) => ({ ...paidIn(stranger, amount, ''), number: '41' })));
  for (const { id: paymentId, counterparty } of await desk.unmatched())
    payoutIds.push(
      (await platform.call(desk.staff, 'returnPayment', { paymentId, ...counterparty })).payoutId,
    );
  const batch = await callSeconded(platform, desk.staff, 'createBatch', { payoutIds: payoutIds.slice(0, 1) });
  await platform.call(desk.staff, 'exportBatch', batch);
  for (const id of payoutIds)
    await firestore.doc(`payouts/${id}`).update({ returnedPayment: FieldValue.delete() });
  await firestore.doc('release/current').update({ format: 4 });

  await migrateInSmallPages(platform);
  const [exported, queued] = await Promise.all(payoutIds.map((id) => platform.store.need('payouts', id)));
  expect(payoutPurpose(exported)).not.toContain('№ 41');
  expect(payoutPurpose(queued)).toContain(`№ 41, поступившего 01.03.2027, плательщик ${stranger.name}`);
});
