import { rubles } from '@lepta/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { publishLoan } from '../../dev/driver/loans';
import { listPosition } from '../../dev/driver/market';
import { addInvestor } from '../../dev/driver/people';
import { payOff } from '../../dev/driver/servicing';
import { registerAgain } from '../support/businesses';
import { test } from '../support/liveLoan';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';
import { migrateInSmallPages } from './migrating';

const NEW_FIELDS = {
  companies: 'firstAccountId',
  loans: 'businessId',
  reservations: 'businessId',
  positions: 'businessId',
  marketOffers: 'businessId',
  businesses: null,
  businessMarks: null,
};

test('format 4’s borrowers get the record that they would have earned, across accounts', async ({
  platform,
  desk,
  loan,
}) => {
  const { firestore } = platform.services.connection;
  const { staff, investor } = desk;
  const first = loan.people.borrower;
  const investingArm = await addInvestor(platform, staff, { company: { inn: first.inn } });
  await platform.call(investingArm, 'closeAccount', {});
  await passTo(platform, '2027-04-13');
  await payOff(platform, staff, loan.id);
  const borrower = await registerAgain(platform, staff, first, 'ООО «Чистый лист»');
  const second = await arrangeIssuedLoan(platform, staff, [[investor, rubles(1000)]], { borrower });
  await listPosition(platform, investor, positionIdOf(second, investor), 100);
  await publishLoan(platform, staff, borrower);
  await platform.backend.finishJobs();

  const read = async () =>
    (await Promise.all(Object.keys(NEW_FIELDS).map((name) => firestore.collection(name).get()))).flatMap(
      ({ docs }) => docs,
    );
  const earned = await read();
  for (const { ref } of earned) {
    const field = NEW_FIELDS[ref.parent.id];
    await (field ? ref.update({ [field]: FieldValue.delete() }) : ref.delete());
  }
  await firestore.doc('release/current').update({ format: 4 });

  await migrateInSmallPages(platform);
  expect((await read()).map((each) => each.data())).toEqual(earned.map((each) => each.data()));
});
