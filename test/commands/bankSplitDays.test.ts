import { DAY } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { importStatement, paidIn, statementFile, uploadStatement } from '../../dev/driver/statements';
import { byHand, stranger, test } from '../support/bank';
import { refusalOf } from '../support/platform';

describe('a day that comes in parts', () => {
  const split = { reason: 'statement-splits-day', day: '2027-03-01' };

  test.for([
    [0, 100],
    [100, 0],
  ])(
    'with identical payments, opening at %i and then at %i, must come whole',
    async ([first, second], { desk }) => {
      const twin = paidIn(desk.investor, 100, desk.investor.reference);
      await desk.import([twin], first);
      expect(await refusalOf(desk.import([twin], second))).toEqual(split);

      await desk.import([twin, twin], 0);
      expect(await desk.available()).toBe(200);
    },
  );

  test('is noticed while the first part is still a preview', async ({ platform, desk }) => {
    const twin = paidIn(desk.investor, 100, desk.investor.reference);
    await uploadStatement(platform, desk.staff, await statementFile(platform, [twin], 0));
    expect(await refusalOf(desk.import([paidIn(stranger, 7, ''), twin], 100))).toEqual(split);
  });

  test('is noticed when the first payment was entered by hand', async ({ platform, desk }) => {
    const twin = paidIn(desk.investor, 100, desk.investor.reference);
    await byHand(platform, desk, twin);
    await desk.import([twin], 0);
    expect(await refusalOf(desk.import([twin], 100))).toEqual(split);
  });

  test('with different payments is imported, and either part again adds nothing', async ({ desk }) => {
    const [morning, evening] = [100, 5].map((amount) =>
      paidIn(desk.investor, amount, desk.investor.reference),
    );
    for (let round = 0; round < 2; round++) {
      await desk.import([morning], 0);
      await desk.import([evening], 100);
    }
    expect(await desk.available()).toBe(105);
  });

  test('is noticed when its later part runs into the next day, and came first', async ({
    platform,
    desk,
  }) => {
    const twin = { ...paidIn(desk.investor, 100, desk.investor.reference), date: platform.today };
    const morning = await statementFile(platform, [twin], 0);
    platform.now += DAY;
    await desk.import([twin], 100);
    expect(await refusalOf(uploadStatement(platform, desk.staff, morning))).toEqual(split);
  });

  test.for([
    ['whole', 'morning'],
    ['evening', 'morning'],
    ['morning', 'whole'],
  ])('reconciles against its end when imported as %s, %s', async (order, { platform, desk }) => {
    const [early, late] = [100, 5].map((amount) => paidIn(desk.investor, amount, desk.investor.reference));
    const files = { morning: [[early], 0], evening: [[late], 100], whole: [[early, late], 0] };
    await byHand(platform, desk, late);
    for (const part of order) await desk.import(...files[part]);
    expect(await platform.call(desk.staff, 'reconcile', {})).toMatchObject({ difference: 0 });
  });

  test.for(['a deposit on the other', 'a transfer between them'])(
    'reconciles against its end with two accounts and %s',
    async (other, { platform, desk }) => {
      const { staff, investor, operator } = desk;
      const [early, late, elsewhere] = [100, 5, 40].map((amount) =>
        paidIn(investor, amount, investor.reference),
      );
      const holder = { name: operator.legalName, inn: operator.inn };
      const bank = bankDetails('company', 77);
      const move = { amount: 30, purpose: 'Перевод остатка', number: '9' };
      const [leaving, arriving] = other.includes('transfer')
        ? [[{ ...move, payee: { ...bank, ...holder } }], { ...move, payer: { ...operator.bank, ...holder } }]
        : [[], elsewhere];
      const morning = await statementFile(platform, [early], 0);
      const evening = await statementFile(platform, [late, ...leaving], 100);
      await callSeconded(platform, staff, 'proposeBankDetails', bank);

      await desk.import([arriving], 0);
      for (const file of [evening, evening, morning]) await importStatement(platform, staff, file);
      expect(await platform.call(staff, 'reconcile', {})).toMatchObject({ difference: 0 });
    },
  );

  test.for([
    ['morning', 'evening'],
    ['evening', 'morning'],
  ])('that ends where it began reconciles when imported as %s, %s', async (order, { platform, desk }) => {
    const charge = {
      payee: { ...bankDetails(), name: 'Банк', inn: '' },
      amount: 100,
      purpose: '',
      number: '1',
    };
    const files = { morning: [[paidIn(stranger, 100, '')], 7], evening: [[charge], 107] };
    await desk.import([paidIn(stranger, 7, '')], 0);
    platform.now += DAY;
    for (const part of order) {
      platform.now += 1000;
      await desk.import(...files[part]);
    }
    expect(await platform.call(desk.staff, 'reconcile', {})).toMatchObject({ difference: 0 });
  });

  test('is not seen in whole days that follow an empty morning', async ({ platform, desk }) => {
    const on = (date, amount) => ({ ...paidIn(desk.investor, amount, desk.investor.reference), date });
    const lines = [on('2027-03-01', 1), on('2027-03-01', 10), on('2027-03-02', 100)];
    await desk.import([], 0);
    await desk.import(lines.slice(0, 1), 0);
    platform.now += DAY;
    await desk.import(lines, 0);
    await desk.import(lines, 0);
    expect(await desk.available()).toBe(111);
  });
});
