import { formatRubles, PAPERS_AN_HOUR, rubles, sum } from '@lepta/domain';
import { expect } from 'vitest';
import { invest } from '../../dev/driver/investing';
import { publishLoan } from '../../dev/driver/loans';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { deposit, repay, saveAccount } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff, register, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { payDue } from '../../dev/driver/servicing';
import { readPaper as read } from '../support/papers';
import { refusalOf, test } from '../support/platform';
import { arrangeIssuedLoan, availableTo, passTo, positionIdOf } from '../support/servicing';

const shown = (amount: number) => formatRubles(amount, 'ru').replaceAll('\u00a0', ' ');
const kopecksIn = (text: string) =>
  Math.round(100 * Number(text.replace('−', '-').replace(',', '.').replaceAll(' ', '')));

const figuresIn = (text: string) => ({
  opening: kopecksIn(/Остаток на начало (.+) ₽/.exec(text)[1]),
  closing: kopecksIn(/Остаток на конец (.+) ₽/.exec(text)[1]),
  rows: [...text.matchAll(/([+−][\d ,]+) ₽ −?[\d ,]+ ₽/g)].map(([, amount]) => kopecksIn(amount)),
});

/** A loan issued on 1 March with two installments paid. */
async function arrange(platform: Platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff: { originationFeePercent: 2 } });
  const investor = await addInvestor(platform, staff, { fullName: 'Ёлкина Юлия Эдуардовна' });
  const borrower = await addBorrower(platform, staff);
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(10_000)], rubles(490_000)], {
    borrower,
  });
  for (const day of ['2027-04-01', '2027-05-01']) {
    await passTo(platform, day);
    await payDue(platform, staff, loan.id);
  }
  return { staff, investor, borrower, loan, positionId: positionIdOf(loan, investor) };
}

test("a statement's opening balance and rows give its closing balance, which is the wallet's", async ({
  platform,
}) => {
  const { staff, investor } = await arrange(platform);
  for (let count = 0; count < 40; count++) await deposit(platform, staff, investor, 102_410 + count);
  await saveAccount(platform, investor);
  await platform.confirm(investor, 'withdraw', { amount: 50_001 });

  const april = figuresIn(
    await read(platform, investor, { kind: 'statement', from: '2027-01-01', to: '2027-04-30' }),
  );
  const text = await read(platform, investor, { kind: 'statement', from: '2027-05-01', to: '2027-12-31' });
  const may = figuresIn(text);

  expect(text).toContain('Ёлкина Юлия Эдуардовна');
  expect([april.opening, april.rows.length, may.opening, may.rows.length]).toEqual([0, 5, april.closing, 46]);
  expect(may.opening + sum(may.rows)).toBe(may.closing);
  expect(may.closing).toBe(await availableTo(platform, investor));
});

test('the yearly statement gives the interest received', async ({ platform }) => {
  const { investor, positionId } = await arrange(platform);
  const { received } = await platform.store.need('positions', positionId);

  expect(await read(platform, investor, { kind: 'year', year: 2027 })).toContain(
    `Доход ${shown(sum(received.map(({ interest }) => interest)))}`,
  );
  expect(await read(platform, investor, { kind: 'year', year: 2026 }, 'en')).toContain('Income 0 ₽');
});

test('late charges have a line of their own in both statements', async ({ platform }) => {
  const staff = await addStaff(platform);
  const [investor, borrower] = [await addInvestor(platform, staff), await addBorrower(platform, staff)];
  const lend = () => arrangeIssuedLoan(platform, staff, [[investor, rubles(10_000)]], { borrower });
  const loans = [await lend(), await lend()];
  await passTo(platform, '2027-04-11');
  for (const { id } of loans) await repay(platform, staff, id, 945_60 + 9_46);
  await platform.backend.finishJobs();

  const april = await read(platform, investor, { kind: 'statement', from: '2027-04-01', to: '2027-04-30' });
  expect(april.match(/Пени.*?₽/gs)).toEqual([expect.stringContaining('+18,92 ₽')]);
  const year = { kind: 'year', year: 2027 } as const;
  expect(await read(platform, investor, year)).toMatch(/Проценты 407,68 ₽\nПени 18,92 ₽.*Доход 426,60 ₽/s);
  expect(await read(platform, borrower, year)).toContain('Итого 18,92 18,92 0,00');
});

test('a loan, a position and a purchase each have a contract, for its party alone', async ({ platform }) => {
  const { staff, investor, borrower, loan, positionId } = await arrange(platform);
  const buyer = await addInvestor(platform, staff);
  await deposit(platform, staff, buyer, rubles(10_000));
  await passTo(platform, '2027-05-16');
  const boughtId = await buyOffer(platform, buyer, await listPosition(platform, investor, positionId, 95));
  const { purchasePrice } = await platform.store.need('positions', boughtId);

  expect(await read(platform, borrower, { kind: 'loan', loanId: loan.id })).toContain('Итого 500 000 ₽');
  expect(await read(platform, investor, { kind: 'position', positionId })).toContain('Итого 10 000 ₽');
  const assignment = await read(platform, buyer, { kind: 'position', positionId: boughtId });
  expect(assignment).toContain(`Всего уплачено ${shown(purchasePrice)}`);
  expect(assignment).not.toMatch(/Ёлкина|01\.05\.2027/);

  expect(await refusalOf(read(platform, buyer, { kind: 'position', positionId }))).toEqual({
    reason: 'not-found',
  });
  expect(await refusalOf(read(platform, buyer, { kind: 'loan', loanId: loan.id }))).toEqual({
    reason: 'not-found',
  });
});

test('a changed legal text stops new contracts until it is accepted, but never a withdrawal', async ({
  platform,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  const loan = await publishLoan(platform, staff, await addBorrower(platform, staff));
  await deposit(platform, staff, investor, rubles(1000));
  await saveAccount(platform, investor);
  await platform.store.guarded((work) =>
    work.update('users', investor.id, { acceptedVersions: { rules: 0 } }),
  );

  expect(await refusalOf(invest(platform, investor, loan.id, rubles(100)))).toEqual({
    reason: 'legal-texts-changed',
  });
  expect(await refusalOf(platform.confirm(investor, 'withdraw', { amount: rubles(100) }))).toBeNull();
  expect(await refusalOf(platform.call(investor, 'acceptLegalText', { text: 'rules', version: 0 }))).toEqual({
    reason: 'app-outdated',
  });
  await platform.call(investor, 'acceptLegalText', { text: 'rules', version: 4 });
  expect(await refusalOf(invest(platform, investor, loan.id, rubles(100)))).toBeNull();
});

test('a period that ends before it starts is refused, and so is a flood of requests', async ({
  platform,
}) => {
  const investor = await addInvestor(platform, await addStaff(platform));
  const ask = () =>
    refusalOf(read(platform, investor, { kind: 'statement', from: '2027-02-02', to: '2027-02-01' }));
  for (let count = 0; count < PAPERS_AN_HOUR; count++)
    expect(await ask()).toEqual({ reason: 'period-reversed' });
  expect(await ask()).toEqual({ reason: 'too-many-papers', limit: PAPERS_AN_HOUR });
});

test('before the identity check only the legal texts can be had', async ({ platform }) => {
  const newcomer = await register(platform, 'investor');
  expect(await read(platform, newcomer, { kind: 'legal', text: 'risks' })).toContain('Уведомление о рисках');
  expect(await refusalOf(read(platform, newcomer, { kind: 'year', year: 2027 }))).toEqual({
    reason: 'identity-not-approved',
  });
});
