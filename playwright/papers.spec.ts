import { addDays, consentId, rubles } from '@lepta/domain';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { buyOffer, listPosition } from '../dev/driver/market';
import { deposit } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff } from '../dev/driver/people';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../test/support/servicing';
import { savedBy } from './support/actions';
import { expect, test } from './support/test';

test('an investor saves the rules that they accepted, accepts new ones and saves a statement', async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  await deposit(platform, staff, investor, 102_410);
  await platform.store.guarded((work) => {
    work.update('users', investor.id, { acceptedVersions: { rules: 2 } });
    const consent = { userId: investor.id, text: 'rules', version: 2, acceptedAt: Date.UTC(2026, 5, 1) };
    work.create('consents', { id: consentId(investor.id, 'rules', 2), ...consent });
  });
  const page = await phone(investor, { path: '/documents' });
  async function saved(name) {
    const { bytes } = await savedBy(page, () => page.getByRole('button', { name }).click());
    return (await extractText(new Uint8Array(bytes))).text.join();
  }

  await page.getByRole('button', { name: 'New version: read and accept it' }).click();
  await expect(page.getByText('Version 2 applies to you')).toBeVisible();
  const accepted = await saved('Version 2 as PDF');
  expect(accepted).toContain('Version 2, accepted 01.06.2026');
  expect(accepted).not.toContain('bailiffs');
  await page.getByRole('button', { name: 'Accept the new version' }).click();
  await expect(page.getByRole('button', { name: 'Accept the new version' })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Account statement' }).click();
  expect(await saved('This month')).toMatch(/Closing balance 1\s024\.10\s₽/);
});

test('a borrower saves an act and its months, and compliance reads and exports the register', async ({
  platform,
  phone,
  backoffice,
}) => {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const seller = await addInvestor(platform, staff, { fullName: 'Ёлкина Юлия Эдуардовна' });
  const buyer = await addInvestor(platform, staff, { fullName: 'Орлов Пётр Ильич' });
  const stakes = [[seller, rubles(10_000)] as const, ...Array(50).fill(rubles(530))];
  const loan = await arrangeIssuedLoan(platform, staff, stakes, { borrower, rate: 24.5 });
  await platform.store.guarded(async (work) => {
    const profile = await work.need('profiles', buyer.id);
    for (const { investorId: id } of await work.list(
      work.collection('positions').where('loanId', '==', loan.id),
    ))
      if (id !== seller.id) work.set('profiles', { ...profile, id, userId: id });
    work.update('loans', loan.id, { purpose: '=1+1; печь' });
  });
  await deposit(platform, staff, buyer, rubles(5_000));
  await passTo(platform, addDays(loan.issuedAt, 2));
  await buyOffer(
    platform,
    buyer,
    await listPosition(platform, seller, positionIdOf(loan, seller), 95),
    rubles(4_000),
  );
  const save = async (page, name) =>
    (await savedBy(page, () => page.getByRole('button', { name }).click())).bytes;
  const rowsOf = (bytes) => Papa.parse(bytes.toString(), { header: true, delimiter: ';' }).data;

  const page = await phone(borrower, { path: '/documents' });
  await page.getByRole('button', { name: 'Reconciliation act' }).click();
  const { text } = await extractText(new Uint8Array(await save(page, 'This year')));
  expect(text.join()).toMatch(/36\s549\s₽ to the lenders/);
  await page.getByRole('button', { name: 'Loans by month' }).click();
  const months = await save(page, 'This year');
  expect(months.toString()).toMatch(/^\ufeffFrom;To;/);
  expect(rowsOf(months).at(-1)).toMatchObject({ 'To repay in full: closing, ₽': '36549,00' });

  const desk = await backoffice(await addStaff(platform, ['compliance']), { path: '/reports' });
  await desk.getByRole('button', { name: 'Show the register' }).click();
  await expect(desk.getByText('Showing 50 of 51')).toBeVisible();
  const lent = rowsOf(await save(desk, 'Export CSV'));
  expect(lent).toHaveLength(51);
  expect(lent[0]).toMatchObject({ Amount: '10000,00', 'Rate, %': '24,5', Purpose: "'=1+1; печь" });
  await desk.getByRole('button', { name: 'Show more' }).click();
  await expect(desk.getByRole('cell', { name: '24.5', exact: true })).toHaveCount(51);
  await desk.getByRole('radio', { name: 'Assignments' }).click();
  await expect(desk.getByRole('row').last()).toHaveText(/Орлов.*Ёлкина.*4\s000\s₽.*3\s800\s₽/);
});
