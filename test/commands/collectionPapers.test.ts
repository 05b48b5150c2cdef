import { csvRubles, formatRubles, rubles, sum } from '@lepta/domain';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { repay } from '../../dev/driver/money';
import { addInvestor, addProprietor, addStaff, setUpOperator } from '../../dev/driver/people';
import { readLoanState } from '../../dev/driver/servicing';
import { textOfPdf } from '../support/papers';
import { refusalOf, test } from '../support/platform';
import { arrangeIssuedLoan, passTo } from '../support/servicing';

const money = (amount) => formatRubles(amount, 'ru').replaceAll('\u00a0', ' ');

const trailOf = ({ store }, command) =>
  store.list(store.collection('auditTrail').where('command', '==', command));

test('a demand names a proprietor, and asks for the loan’s own figures', async ({ platform }) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const borrower = await addProprietor(platform, staff);
  const { id: loanId } = await arrangeIssuedLoan(platform, staff, [rubles(1_500_000)], { borrower });
  const print = async () => textOfPdf(await platform.call(staff, 'printDemand', { loanId }));
  expect(await refusalOf(print())).toEqual({ reason: 'loan-not-overdue' });

  await passTo(platform, '2027-04-12');
  await repay(platform, staff, loanId, 40_000_37);
  await passTo(platform, '2027-05-17');
  const late = await print();
  expect(late).toContain((await platform.store.need('companies', borrower.id)).name);
  expect(late).toContain(
    `Итого к оплате ${money((await platform.store.need('collectionCases', loanId)).owed)}`,
  );
  expect(late).toContain(`Пени ${money((await readLoanState(platform, loanId)).lateCharge)}`);
  expect(late).toContain((await platform.store.need('loanFiles', loanId)).reference);

  await passTo(platform, '2027-07-12');
  await repay(platform, staff, loanId, rubles(90_000));
  await platform.passDays(9);
  const { payoff } = await readLoanState(platform, loanId);
  expect(await print()).toContain(`Итого к оплате ${money(payoff)}`);
  expect(await trailOf(platform, 'printDemand')).toContainEqual(
    expect.objectContaining({ staffId: staff.id, amount: payoff }),
  );
});

test('the register adds up to the principal, keeps text as text, and is recorded', async ({ platform }) => {
  const staff = await addStaff(platform);
  const lenders = [await addInvestor(platform, staff), await addInvestor(platform, staff)];
  const { id: loanId } = await arrangeIssuedLoan(platform, staff, [
    [lenders[0], rubles(33_333)],
    [lenders[1], rubles(66_667)],
  ]);
  await platform.store.guarded((work) =>
    work.update('profiles', lenders[0].id, { fullName: '=1+1', inn: '010203040506' }),
  );
  await passTo(platform, '2027-05-17');
  await repay(platform, staff, loanId, rubles(10_000));
  const register = () => platform.call(staff, 'exportLenders', { loanId });
  expect(await refusalOf(register())).toEqual({ reason: 'holders-being-updated' });

  await platform.backend.finishJobs();
  const [, ...rows] = Papa.parse(Buffer.from((await register()).base64, 'base64').toString(), {
    delimiter: ';',
  }).data;
  const { principalOutstanding } = await readLoanState(platform, loanId);
  expect(rows.pop().at(-1)).toBe(csvRubles(principalOutstanding));
  expect(rows).toHaveLength(2);
  expect(sum(rows.map((row) => Number(row.at(-1).replace(',', ''))))).toBe(principalOutstanding);
  expect(rows[0].slice(1, 3)).toEqual(["'=1+1", 'ИНН 010203040506']);
  expect(await trailOf(platform, 'exportLenders')).toMatchObject([
    { staffId: staff.id, record: { id: loanId } },
  ]);
});
