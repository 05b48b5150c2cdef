import { NEVER_PAID, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { repay, settlePayout } from '../../dev/driver/money';
import { test } from '../support/bank';
import { arrangeIssuedLoan } from '../support/servicing';
import { migrateInSmallPages } from './migrating';

test('format 4’s reason for a reversal stays with staff', async ({ platform, desk: { staff } }) => {
  const { store, services } = platform;
  const { firestore } = services.connection;
  const cause = 'Похоже на обнал, передано в комплаенс';
  const { id: loanId } = await arrangeIssuedLoan(platform, staff, [rubles(1000)]);
  await repay(platform, staff, loanId, rubles(1200));
  const [{ id }] = await store.list(store.collection('payouts').where('kind', '==', 'excess'));
  await settlePayout(platform, staff, id);
  await callSeconded(platform, staff, 'reversePayment', { paymentId: id, cause });
  await firestore.doc(`payouts/${id}`).update({ failure: cause });
  await firestore.doc(`loanFiles/${loanId}`).update({ payoutFailure: cause });
  await firestore.doc('release/current').update({ format: 4 });

  await migrateInSmallPages(platform);
  expect(await store.need('payouts', id)).toMatchObject({ failure: NEVER_PAID });
  expect(await store.need('loanFiles', loanId)).toMatchObject({ payoutFailure: NEVER_PAID });
  expect(await store.need('bankPayments', id)).toMatchObject({ note: cause });
});
