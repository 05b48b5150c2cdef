import { addMonths, HOUR, MINUTE, rubles, spendable, startOfMoscowDay, sum } from '@lepta/domain';
import { expect } from 'vitest';
import { damage, itemsSetAside, retryAll } from '../../dev/driver/damage';
import { deposit, repay, settlePayout } from '../../dev/driver/money';
import { addInvestor, addStaff } from '../../dev/driver/people';
import { payDue, payOff } from '../../dev/driver/servicing';
import { refusalOf, times } from '../support/platform';
import { passTo } from '../support/servicing';
import { fundOperator } from '../support/taxDesk';
import { test } from '../support/withholding';

test('a year of 2 ₽ payments is rounded on the year, never on a payment', async ({ desk, tax }) => {
  tax.goTo('2027-12-15');
  const loan = await tax.lend(100, { termMonths: 12, scheduleType: 'bullet' });
  for (let month = 1; month <= 12; month++) {
    await tax.payOn(addMonths('2027-12-15', month), loan);
    await tax.closeOn(addMonths('2027-12-23', month));
    const { base, withheld } = (await tax.wallet()).taxYears[2028];
    expect(withheld).toBe(100 * Math.round((base * 13) / 10_000));
  }
  const records = await tax.records();
  expect(records.map((each) => each.tax / 100)).toEqual([0, 1, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0]);
  const interest = sum(records.map(({ base }) => base));
  expect([await desk.available(), await desk.house('taxDue')]).toEqual([100_00 + interest - 3_00, 3_00]);
});

test('a bracket is crossed', async ({ platform, desk, tax }) => {
  const loan = await tax.lend(91_250_000);
  await tax.payOn('2027-04-01', loan);
  await tax.payOn('2027-05-01', loan);
  const wallet = await tax.wallet();
  expect(wallet.available - spendable(wallet)).toBe(rubles(21_600));

  tax.goTo('2027-05-23');
  await Promise.all(times(3, () => platform.instance().sweeps.beginTaxClosing.run()));
  await Promise.all(times(3, () => platform.instance().finishJobs()));
  await platform.sweep('beginTaxClosing');
  expect(await tax.records()).toMatchObject([
    { periodId: '2027-04-01', base: rubles(1_860_000), tax: rubles(241_800) },
    { periodId: '2027-05-01', yearBase: rubles(3_480_000), yearTax: rubles(312_000 + 162_000) },
  ]);
  expect(await desk.house('taxDue')).toBe(rubles(474_000));
  expect(await platform.store.count(platform.store.collection('taxPeriods'))).toBe(5);
});

test('a resident leaves, and the shortfall is taken from later credits', async ({ tax }) => {
  const [first, second] = [await tax.lend(), await tax.lend(3_650)];
  await tax.payOn('2027-04-01', first);
  await tax.withdrawAll();
  await tax.setResident(false);
  await tax.closeOn('2027-04-23');
  await tax.payOn('2027-04-24', second);
  const { available, taxYears } = await tax.wallet();
  const due = 100 * Math.round((taxYears[2027].base * 30) / 10_000);
  const left = available - (due - taxYears[2027].withheld);
  expect(spendable(await tax.wallet())).toBe(left);

  await tax.closeOn('2027-05-01');
  const [short, madeUp] = await tax.records();
  expect(short).toMatchObject({ resident: false, tax: 97_00, shortfall: 126_00 });
  expect(madeUp).toMatchObject({ yearTax: due, shortfall: 0 });
  expect(madeUp.payers.find(({ borrowerId }) => borrowerId === first.borrowerId)).toMatchObject({
    interest: 0,
    tax: 126_00,
  });
  expect((await tax.wallet()).available).toBe(left);
});

test.for(['a withdrawal', 'the closing'])(
  'the operator refunds a new resident at %s, and takes it back from later tax',
  async (moment, { platform, desk, tax }) => {
    const reported = async (from, to) =>
      (await platform.call(desk.staff, 'periodReport', { from, to })).operator;
    const loan = await tax.lend();
    await tax.setResident(false);
    await tax.payOn('2027-04-01', loan);
    await tax.closeOn('2027-04-23');
    await fundOperator(platform, desk.staff, 126_00);
    const funds = await desk.house('operator');
    const advanced = async () => funds - (await desk.house('operator'));

    await tax.proveResident();
    expect(spendable(await tax.wallet())).toBe(4_394_00 - 97_00);
    if (moment === 'a withdrawal') await tax.withdrawAll();
    await tax.closeOn('2027-05-01');
    expect([await advanced(), await desk.house('taxDue')]).toEqual([126_00, 223_00]);
    expect(await tax.period('2027-04-23')).toMatchObject({ tax: -126_00, refunded: 126_00, payable: 0 });
    expect(await reported('2027-04-23', '2027-05-01')).toMatchObject({ taxCovered: -126_00, recovered: 0 });

    for (const day of ['2027-05-01', '2027-06-01']) await tax.payOn(day, loan);
    await tax.closeOn('2027-06-23');
    expect(await tax.period('2027-05-01')).toMatchObject({ tax: 84_00, offset: 84_00, payable: 0 });
    expect(await tax.period('2027-06-01')).toMatchObject({ tax: 77_00, offset: 42_00, payable: 35_00 });
    expect([await advanced(), await desk.house('taxDue')]).toEqual([0, 258_00]);
    expect(await reported('2027-05-02', '2027-06-23')).toMatchObject({ taxCovered: 126_00, recovered: 0 });
  },
);

test('a refund never takes clients’ money, and one that is undone goes back', async ({
  platform,
  desk,
  tax,
}) => {
  const { staff, investor } = desk;
  const loan = await tax.lend();
  await tax.setResident(false);
  await tax.payOn('2027-04-01', loan);
  await tax.closeOn('2027-04-23');
  await fundOperator(platform, staff, 125_99);
  expect(await refusalOf(tax.proveResident())).toEqual({ reason: 'above-operator-funds', funds: 125_99 });

  await fundOperator(platform, staff, 126_00);
  const undo = () =>
    platform.call(staff, 'setTaxResidency', { userId: investor.id, taxResident: false, cause: 'Ошибка' });
  for (let round = 0; round < 2; round++) {
    await tax.proveResident();
    expect(await desk.house('operator')).toBe(0);
    await undo();
  }
  await tax.closeOn('2027-05-01');
  expect(await desk.house('operator')).toBe(126_00);

  await tax.proveResident();
  await tax.withdrawAll();
  await tax.closeOn('2027-05-23');
  expect(await desk.house('operator')).toBe(0);
});

test('two refunds approved at once do not share the operator’s funds', async ({ platform, desk, tax }) => {
  const { staff } = desk;
  const [people, approver] = [[desk.investor, await addInvestor(platform, staff)], await addStaff(platform)];
  const loans = [];
  for (const lender of people) {
    await platform.call(lender, 'declareTaxResidency', { taxResident: false });
    loans.push(await tax.lend(36_500, { lender }));
  }
  for (const loan of loans) await tax.payOn('2027-04-01', loan);
  await tax.closeOn('2027-04-23');
  await fundOperator(platform, staff, 200_00);
  const proposals = await Promise.all(
    people.map(({ id }) =>
      platform.call(staff, 'setTaxResidency', { userId: id, taxResident: true, cause: 'Табель' }),
    ),
  );
  const decided = await Promise.all(
    proposals.map((each) => platform.call(approver, 'approveProposal', each)),
  );
  expect(decided.map(({ status }) => status).sort()).toEqual(['approved', 'lapsed']);
  expect(await desk.house('operator')).toBe(74_00);
});

test('the end of December counts what higher rates will add', async ({ platform, tax }) => {
  tax.goTo('2027-11-24');
  const loan = await tax.lend();
  await tax.setResident(false);
  await tax.closeOn('2027-12-23');
  await tax.payOn('2027-12-24', loan);
  await platform.sweep('watchTaxDeadlines');
  const expected = (await tax.wallet()).tax + (await tax.period('2027-12-23')).toTopUp;
  await tax.closeOn('2028-01-01');
  expect([expected, (await tax.period('2027-12-23')).tax]).toEqual([216_00, 216_00]);
});

test('the audit finds a tax figure that has been changed', async ({ platform, desk, tax }) => {
  await tax.payOn('2027-04-01', await tax.lend());
  await tax.closeOn('2027-04-23');
  const wallet = `wallets/${desk.investor.id}`;
  for (const [path, field] of [
    ...['base', 'withheld', 'closedBase', 'closedTax'].map((figure) => [wallet, `taxYears.2027.${figure}`]),
    ...['base', 'payable', 'sent'].map((figure) => ['taxPeriods/2027-04-01', figure]),
  ]) {
    const mend = await damage(platform, path, field, 1);
    expect(await platform.backend.audit(), field).toContainEqual(expect.objectContaining({ figure: 'tax' }));
    await mend();
  }
});

test('the year turns at midnight in Moscow, and its shortfall is reported', async ({
  platform,
  desk,
  tax,
}) => {
  tax.goTo('2027-11-30');
  const [early, last, next] = [await tax.lend(), await tax.lend(100), await tax.lend(100)];
  await tax.payOn('2027-12-30', early);
  const midnight = startOfMoscowDay('2028-01-01');
  platform.now = midnight - MINUTE;
  await payDue(platform, desk.staff, last.id);
  await tax.withdrawAll();
  await tax.setResident(false);
  platform.now = midnight + HOUR;
  await platform.sweep('beginTaxClosing');
  await tax.setResident(true);
  await payDue(platform, desk.staff, next.id);
  await deposit(platform, desk.staff, desk.investor, rubles(1_000));
  await tax.closeOn('2028-01-23');

  expect(await tax.records()).toMatchObject([
    { periodId: '2027-12-23', resident: false, yearBase: 721_97, yearTax: 94_00, shortfall: 123_00 },
    { periodId: '2028-01-01', resident: true, yearBase: 1_97, yearTax: 0, shortfall: 0 },
  ]);
  expect(await tax.period('2027-12-23')).toMatchObject({ deadline: '2027-12-30', shortfall: 123_00 });
  expect(spendable(await tax.wallet())).toBe(1_011_97);
});

test('closing waits for a distribution that began before midnight', async ({ platform, desk, tax }) => {
  const loan = await tax.lend();
  await tax.closeOn('2027-04-01');
  platform.now = startOfMoscowDay('2027-04-23') - MINUTE;
  await repay(platform, desk.staff, loan.id, 4_394_00);
  const hasBegun = async (after) => {
    platform.now += after;
    await platform.backend.sweeps.beginTaxClosing.run();
    return (await platform.store.get('taxPeriods', '2027-04-01')) !== null;
  };
  expect([await hasBegun(2 * MINUTE), await hasBegun(HOUR)]).toEqual([false, true]);
});

test('a damaged wallet holds nobody up, and joins each period when retried', async ({
  platform,
  desk,
  tax,
}) => {
  const other = await addInvestor(platform, desk.staff);
  const loans = [await tax.lend(), await tax.lend(36_500, { lender: other })];
  for (const day of ['2027-04-01', '2027-05-01']) for (const loan of loans) await tax.payOn(day, loan);
  const mend = await damage(platform, `wallets/${desk.investor.id}`, 'available', 'much');
  await tax.closeOn('2027-05-23');
  expect(await itemsSetAside(platform)).toMatchObject([
    { collection: 'wallets', userId: desk.investor.id, missed: [{ cursor: '2027-03-01' }] },
  ]);
  expect(await tax.period('2027-04-01')).toMatchObject({ status: 'closed', investors: 1, payable: 97_00 });

  await mend();
  expect(await retryAll(platform, desk.staff)).toEqual([]);
  expect(await tax.period('2027-04-01')).toMatchObject({ investors: 2, payable: 194_00 });
  expect(await tax.period('2027-05-01')).toMatchObject({ investors: 2, payable: 168_00 });
});

test('a person’s year follows them into a new account', async ({ platform, desk, tax }) => {
  const { staff, investor } = desk;
  /** Each earns 24 ₽ a day. The tax on 96 ₽ is 12 ₽, but on twice that it is 25 ₽. */
  async function earnUntil(day, lender) {
    const { id } = await tax.lend(36_500, { lender });
    tax.goTo(day);
    await payOff(platform, staff, id);
  }
  await earnUntil('2027-03-05', investor);
  await settlePayout(platform, staff, (await tax.withdrawAll()).payoutId);
  await platform.call(investor, 'closeAccount', {});
  const fresh = await addInvestor(platform, staff, { inn: investor.inn });
  await earnUntil('2027-03-09', fresh);
  await tax.closeOn('2027-03-23');

  expect(await tax.records()).toMatchObject([{ userId: fresh.id, base: 192_00, tax: 25_00 }]);
  expect([await desk.available(), await desk.available(fresh.id)]).toEqual([0, 36_596_00 - 13_00]);
});

test('a recovery that reaches a replaced account counts in the new one', async ({ platform, desk, tax }) => {
  const { staff, investor } = desk;
  const { id: loanId } = await tax.lend();
  await passTo(platform, '2027-07-01');
  await platform.call(staff, 'endCollection', { loanId });
  await platform.backend.finishJobs();
  await platform.call(investor, 'closeAccount', {});
  const fresh = await addInvestor(platform, staff, { inn: investor.inn });
  const paid = await payOff(platform, staff, loanId);
  expect(await platform.backend.audit()).toEqual([]);
  await tax.closeOn('2027-07-23');
  await platform.sweep('forwardLateMoney');

  const base = paid - 36_500_00;
  const due = 100 * Math.round((base * 13) / 10_000);
  expect(await tax.records()).toMatchObject([{ userId: fresh.id, base, tax: due }]);
  expect([await desk.available(), await desk.available(fresh.id)]).toEqual([0, paid - due]);
});
