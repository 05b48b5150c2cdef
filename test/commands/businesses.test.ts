import { isInArrears, rubles, trackRecord } from '@lepta/domain';
import { expect } from 'vitest';
import { applyForLoan, publishApplication, publishLoan } from '../../dev/driver/loans';
import { addBorrower, addProprietor } from '../../dev/driver/people';
import { payDue, payOff } from '../../dev/driver/servicing';
import { arrangeAnalysis, DECLARED, recordOf, registerAgain } from '../support/businesses';
import { FIRST, test } from '../support/liveLoan';
import { arrangeFundedLoan, arrangeIssuedLoan, passTo } from '../support/servicing';

test('an application reaches the page only with its publication, and names no customer', async ({
  platform,
  desk,
}) => {
  const borrower = await addBorrower(platform, desk.staff);
  const page = () => platform.store.get('businesses', borrower.id);
  const loanId = await applyForLoan(platform, borrower, { declared: DECLARED });
  await arrangeAnalysis(platform, loanId, borrower);
  await platform.passDays(1);
  expect(await page()).toBeNull();

  await publishApplication(platform, desk.staff, borrower, loanId);
  const first = await page();
  expect(first).toMatchObject({ name: borrower.name, inn: borrower.inn, industry: 'retail', region: '16' });
  expect(first.turnover.suppliedOn).toBe('2027-03-01');
  expect(first.turnover.months).toHaveLength(11);
  expect(JSON.stringify(first)).not.toContain('покупатель');

  const withdrawn = await applyForLoan(platform, borrower, { declared: { ...DECLARED, region: '77' } });
  await platform.call(borrower, 'withdrawApplication', { loanId: withdrawn });
  expect(await page()).toEqual(first);

  await publishLoan(platform, desk.staff, borrower, { declared: undefined });
  expect(await page()).toMatchObject({ region: '16', turnover: first.turnover });
});

test('the record follows a loan that is funded or cancelled', async ({ platform, desk }) => {
  const borrower = await addBorrower(platform, desk.staff);
  const unfunded = await publishLoan(platform, desk.staff, borrower);
  const funded = await arrangeFundedLoan(platform, desk.staff, [rubles(1000)], { borrower });
  const statuses = async () => {
    const { loans } = await platform.store.need('businesses', borrower.id);
    return [unfunded, funded].map(({ id }) => loans[id].status);
  };
  expect(await statuses()).toEqual(['fundraising', 'funded']);
  await platform.passDays(40);
  expect(await statuses()).toEqual(['cancelled', 'cancelled']);
  expect(await platform.store.get('businessMarks', borrower.id)).toBeNull();
});

test('a reversal puts the borrower in arrears, and a back-dated payment clears them', async ({
  platform,
  loan,
}) => {
  const { id } = loan.people.borrower;
  const isMarked = async () => isInArrears(await platform.store.get('businessMarks', id), platform.today);
  await passTo(platform, '2027-04-01');
  const paymentId = await loan.pay(FIRST);
  const clean = await recordOf(platform, id);
  expect(clean).toMatchObject({ onTimeShare: 100, debt: rubles(32_850), inArrears: false });

  await platform.passDays(9);
  await loan.reverse(paymentId);
  expect(await recordOf(platform, id)).toMatchObject({ onTimeShare: 0, worstDelay: 9, debt: rubles(36_500) });
  expect(await isMarked()).toBe(true);

  await loan.pay(FIRST, '2027-04-01');
  expect([await recordOf(platform, id), await isMarked()]).toEqual([clean, false]);
});

test('loans of one borrower that change at once all reach its record', async ({ platform, desk }) => {
  const borrower = await addBorrower(platform, desk.staff);
  const lend = () => arrangeIssuedLoan(platform, desk.staff, [rubles(1000)], { borrower });
  const loans = [await lend(), await lend(), await lend()];
  await passTo(platform, '2027-04-05');
  await Promise.all(loans.map(({ id }) => payDue(platform, desk.staff, id)));
  expect(await recordOf(platform, borrower.id)).toMatchObject({
    installments: 3,
    worstDelay: 4,
    inArrears: false,
  });
});

test('a business keeps its id and its record through two new accounts', async ({ platform, desk, loan }) => {
  const first = loan.people.borrower;
  await passTo(platform, '2027-04-13');
  await payOff(platform, desk.staff, loan.id);
  const second = await registerAgain(platform, desk.staff, first);
  const third = await registerAgain(platform, desk.staff, second, 'ООО «Чистый лист»');

  const { businessId } = await publishLoan(platform, desk.staff, third);
  expect(businessId).toBe(first.id);
  expect(await platform.store.need('businesses', businessId)).toMatchObject({
    ownerId: third.id,
    name: third.name,
  });
  expect(await recordOf(platform, businessId)).toMatchObject({ repaid: 1, worstDelay: 12 });
});

test('staff get the record of the company, and of its representative elsewhere', async ({
  platform,
  desk,
}) => {
  const { staff } = desk;
  const proprietor = await addProprietor(platform, staff);
  const company = await addBorrower(platform, staff, { inn: proprietor.inn });
  const late = await arrangeIssuedLoan(platform, staff, [rubles(1000)], { borrower: proprietor });
  const repaid = await arrangeIssuedLoan(platform, staff, [rubles(1000)], { borrower: company });
  await payOff(platform, staff, repaid.id);
  await passTo(platform, '2027-04-08');
  const recordsFor = async (borrower) => {
    const loanId = await applyForLoan(platform, borrower);
    const records = await platform.call(staff, 'borrowerRecords', { loanId });
    await platform.call(borrower, 'withdrawApplication', { loanId });
    return records;
  };

  const records = await recordsFor(company);
  expect(records).toMatchObject({
    company: [{ id: repaid.id }],
    representative: [{ id: repaid.id }, { id: late.id, companyName: proprietor.name }],
  });
  expect(trackRecord(records.representative, platform.today)).toMatchObject({
    worstDelay: 7,
    inArrears: true,
  });

  const underNewDirector = await registerAgain(platform, staff, company);
  expect(await recordsFor(underNewDirector)).toMatchObject({
    company: [{ id: repaid.id }],
    representative: [],
  });
});
