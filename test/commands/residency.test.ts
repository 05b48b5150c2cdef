import { isTaxResident } from '@lepta/domain';
import { expect } from 'vitest';
import { settlePayout } from '../../dev/driver/money';
import { addInvestor, addStaff, kycAnswers, register } from '../../dev/driver/people';
import { payOff } from '../../dev/driver/servicing';
import { refusalOf } from '../support/platform';
import { noticesTo, passTo } from '../support/servicing';
import { fundOperator } from '../support/taxDesk';
import { test } from '../support/withholding';

const cause = 'Отметки о выезде';
const isResident = async (platform, { id }, year = 2027) =>
  isTaxResident(await platform.store.need('wallets', id), year);

async function approved(platform, staff, answers) {
  const client = await register(platform, 'investor');
  await platform.call(client, 'submitKyc', { ...kycAnswers('investor'), ...answers });
  await platform.call(staff, 'approveKyc', { userId: client.id });
  return client;
}

test('the identity check sets a person’s residency, and one who is not asked is a resident', async ({
  platform,
}) => {
  const staff = await addStaff(platform);
  expect(await isResident(platform, await approved(platform, staff, { taxResident: false }))).toBe(false);
  expect(await isResident(platform, await approved(platform, staff, {}))).toBe(true);

  const company = await addInvestor(platform, staff, { company: {} });
  expect(await refusalOf(platform.call(company, 'declareTaxResidency', { taxResident: false }))).toEqual({
    reason: 'forbidden',
  });
});

test('compliance has the last word for the year, also in a new account', async ({ platform }) => {
  const staff = await addStaff(platform);
  const first = await addInvestor(platform, staff);
  const claim = (client) => refusalOf(platform.call(client, 'declareTaxResidency', { taxResident: true }));
  await platform.call(staff, 'setTaxResidency', { userId: first.id, taxResident: false, cause });

  expect(await claim(first)).toEqual({ reason: 'residency-fixed' });
  expect(await noticesTo(platform, first.id)).toContainEqual({
    kind: 'tax-residency-changed',
    year: 2027,
    resident: false,
  });
  const trail = await platform.store.list(platform.store.collection('auditTrail'));
  expect(JSON.parse(trail.find(({ command }) => command === 'setTaxResidency').input)).toEqual({
    userId: first.id,
    taxResident: false,
    cause,
  });

  await platform.call(first, 'closeAccount', {});
  const second = await approved(platform, staff, { inn: first.inn, taxResident: true });
  expect(await isResident(platform, second)).toBe(false);
  expect(await claim(second)).toEqual({ reason: 'residency-fixed' });

  await passTo(platform, '2028-01-01');
  expect(await claim(second)).toBeNull();
  expect([await isResident(platform, second), await isResident(platform, second, 2028)]).toEqual([
    false,
    true,
  ]);
});

test('tax of a closed period comes back only by two members’ word, also in a new account', async ({
  platform,
  desk,
  tax,
}) => {
  const { staff, investor } = desk;
  await tax.setResident(false);
  const loan = await tax.lend();
  tax.goTo('2027-03-11');
  await payOff(platform, staff, loan.id);
  await tax.closeOn('2027-03-23');
  expect(await refusalOf(tax.setResident(true))).toEqual({ reason: 'residency-fixed' });

  await settlePayout(platform, staff, (await tax.withdrawAll()).payoutId);
  await platform.call(investor, 'closeAccount', {});
  const again = await approved(platform, staff, { inn: investor.inn, taxResident: true });
  await fundOperator(platform, staff, 41_00);
  const { approvalId } = await platform.call(staff, 'setTaxResidency', {
    userId: again.id,
    taxResident: true,
    cause,
  });
  expect(await isResident(platform, again)).toBe(false);
  expect(await platform.store.need('approvals', approvalId)).toMatchObject({
    before: { yearsTax: 72_00 },
    after: { yearsTax: 31_00, refund: 41_00 },
  });

  await platform.call(await addStaff(platform, ['compliance']), 'approveProposal', { approvalId });
  await tax.closeOn('2027-04-01');
  expect(await desk.available(again.id)).toBe(41_00);
});

test('a client may undo their own answer, and compliance its finding', async ({ platform }) => {
  const staff = await addStaff(platform);
  const client = await addInvestor(platform, staff);
  for (const taxResident of [false, true])
    await platform.call(staff, 'setTaxResidency', { userId: client.id, taxResident, cause });
  for (const taxResident of [false, true]) {
    await platform.call(client, 'declareTaxResidency', { taxResident });
    expect(await isResident(platform, client)).toBe(taxResident);
  }
});
