import { rubles } from '@lepta/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { invest } from '../../dev/driver/investing';
import { arrangeInvesting } from '../support/investing';
import { test } from '../support/platform';
import { arrangeIssuedLoan } from '../support/servicing';
import { migrateInSmallPages } from './migrating';

test('format 4’s wallets and summaries gain their sums by borrower', async ({ platform }) => {
  const { staff, openLoan, investorWith, walletOf } = await arrangeInvesting(platform);
  const anna = await investorWith(1_000);
  const issued = await arrangeIssuedLoan(platform, staff, [[anna, rubles(3_000)]]);
  const open = await openLoan();
  await invest(platform, anna, open.id, rubles(700));
  await platform.backend.finishJobs();

  const { firestore } = platform.services.connection;
  await firestore.doc(`wallets/${anna.id}`).update({ reservedByBusiness: FieldValue.delete() });
  await firestore.doc(`summaries/${anna.id}`).update({ principalByBusiness: FieldValue.delete() });
  await firestore.doc('release/current').update({ format: 4 });

  await migrateInSmallPages(platform);
  const { principalByBusiness } = await platform.store.need('summaries', anna.id);
  expect(principalByBusiness).toEqual({ [issued.businessId]: rubles(3_000) });
  expect((await walletOf(anna)).reservedByBusiness).toEqual({ [open.businessId]: rubles(700) });
});
