import { csvRubles, sum } from '@lepta/domain';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { FICTIONAL_TREASURY } from '../../dev/driver/taxDesk';
import { test } from '../support/bank';
import { refusalOf } from '../support/platform';
import { closePeriod, earnInterest, payNext } from '../support/taxDesk';

test('the tax settings take two people, and cannot change a past day', async ({ platform, desk }) => {
  const { staff, colleague, investor } = desk;
  const set = (startsOn, endsOn) =>
    refusalOf(callSeconded(platform, staff, 'proposeTaxDates', { startsOn, endsOn }));
  const toCompany = { ...FICTIONAL_TREASURY, ...bankDetails('company') };
  expect(await refusalOf(platform.call(staff, 'proposeTreasury', toCompany))).toMatchObject({
    problem: 'treasury-account',
  });
  const details = await platform.call(staff, 'proposeTreasury', FICTIONAL_TREASURY);
  expect(await platform.store.get('taxSettings', 'current')).toBeNull();
  expect(await set('1.02.2027', '')).toBeNull();
  await platform.call(colleague, 'approveProposal', details);
  const loan = await earnInterest(platform, staff, investor);

  const past = { reason: 'tax-days-past' };
  expect(await set('2027-02-02', null)).toEqual(past);
  expect(await set(null, null)).toEqual(past);
  expect(await set('2027-06-01', null)).toEqual(past);
  expect(await set('2027-02-01', '2027-03-31')).toEqual(past);
  expect(await set('2027-02-01', '2027-01-31')).toMatchObject({ field: 'endsOn', problem: 'before-start' });

  const late = await platform.call(staff, 'proposeTaxDates', {
    startsOn: '2027-02-01',
    endsOn: '2027-04-01',
  });
  await platform.passDays(1);
  expect(await platform.call(colleague, 'approveProposal', late)).toMatchObject({ status: 'lapsed' });
  expect(await set('2027-02-01', '2027-04-02')).toBeNull();
  await payNext(platform, staff, loan.id);
  expect(await closePeriod(platform)).toMatchObject({ base: 0, tax: 0 });
  expect(await set('2027-02-01', null)).toEqual(past);
  expect(await set('2027-05-24', null)).toBeNull();
  await payNext(platform, staff, loan.id);
  expect((await closePeriod(platform)).tax).toBeGreaterThan(0);
  expect((await platform.store.need('taxSettings', 'current')).treasury).toEqual(FICTIONAL_TREASURY);
});

test('the register exports by period and by year, into the audit trail', async ({ platform, desk }) => {
  const { staff, investor } = desk;
  const { store } = platform;
  async function exported(input) {
    const { base64, ...part } = await platform.call(staff, 'exportTaxRegister', input);
    return { ...part, lines: Papa.parse(Buffer.from(base64, 'base64').toString()).data.slice(1) };
  }
  const loan = await earnInterest(platform, staff, investor);
  const april = await closePeriod(platform);
  await payNext(platform, staff, loan.id);
  expect(await refusalOf(exported({ periodId: '2027-05-01' }))).toEqual({ reason: 'tax-period-not-closed' });
  const may = await closePeriod(platform);

  const borrower = await store.need('companies', loan.borrowerId);
  function lineOf(...periods) {
    const [base, tax] = ['base', 'tax'].map((field) => csvRubles(sum(periods.map((each) => each[field]))));
    const parties = [investor.name, `ИНН ${investor.inn}`, 'Резидент', borrower.name, `ИНН ${borrower.inn}`];
    return [...parties, base, '0,00', base, tax, '0,00'];
  }
  expect((await exported({ periodId: may.id })).lines).toEqual([lineOf(may)]);
  expect((await exported({ periodId: april.id, yearToDate: true })).lines).toEqual([lineOf(april)]);
  const year = { periodId: may.id, yearToDate: true };
  expect(await exported({ ...year, after: '0' })).toEqual({
    fileName: 'lepta-tax-2027-01-01-2027-05-22.csv',
    lines: [lineOf(april, may)],
    rows: 1,
    next: null,
  });
  expect((await exported({ ...year, after: investor.inn })).lines).toEqual([]);
  const entries = store.collection('auditTrail').where('command', '==', 'exportTaxRegister');
  expect(await store.count(entries)).toBe(3);
});
