import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { repay, settlePayout } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../../dev/driver/people';
import { payDue, readLoanState } from '../../dev/driver/servicing';
import { readMonths, readPaper } from '../support/papers';
import { refusalOf, test } from '../support/platform';
import { arrangeIssuedLoan, passTo } from '../support/servicing';

/** Each loan costs 1,000 ₽ a day. */
async function arrange(platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff: { originationFeePercent: 2 } });
  const borrower = await addBorrower(platform, staff);
  const terms = { borrower, rate: 20, scheduleType: 'bullet' };
  const lend = async () => (await arrangeIssuedLoan(platform, staff, [rubles(1_825_000)], terms)).id;
  const act = (from, to) => readPaper(platform, borrower, { kind: 'statement', from, to });
  return { staff, borrower, lend, act, loanId: await lend() };
}

test('the act follows a loan from its issue to its returned excess, and the other papers agree', async ({
  platform,
}) => {
  const { staff, borrower, lend, act, loanId } = await arrange(platform);
  await passTo(platform, '2027-04-11');
  await repay(platform, staff, loanId, rubles(31_200));
  await callSeconded(platform, staff, 'waiveLateCharge', {
    loanId,
    amount: rubles(110),
    reason: 'Сбой банка',
  });
  await passTo(platform, '2027-04-30');
  await repay(platform, staff, loanId, rubles(30_000));
  await passTo(platform, '2027-05-31');
  await repay(platform, staff, loanId, rubles(900_000));
  await passTo(platform, '2027-06-01');
  await repay(platform, staff, loanId, rubles(955_500), '2027-05-31');
  await platform.backend.finishJobs();
  const [excess] = await platform.store.list(
    platform.store.collection('payouts').where('kind', '==', 'excess'),
  );
  await settlePayout(platform, staff, excess.id);
  await lend();
  await passTo(platform, '2027-06-11');

  const march = await act('2027-01-01', '2027-03-31');
  expect(march).toContain(
    'Основной долг 0,00 1 825 000,00 0,00 1 825 000,00\nПроценты 0,00 30 000,00 0,00 30 000,00',
  );
  expect(march).toContain('по данным оператора на 11.06.2027');
  expect(march).toMatch(/Перечислено заёмщику 1 788 500,00\n01.03.2027 Удержана комиссия 36 500,00/);
  const april = await act('2027-04-01', '2027-04-30');
  expect(april).toContain(
    'Проценты 30 000,00 30 000,00 31 000,00 0,00 29 000,00\nПени 0,00 310,00 200,00 110,00 0,00',
  );
  expect(april).toContain('Ждёт зачёта 0,00 −30 000,00\nК погашению 1 855 000,00 1 824 000,00');
  expect(await act('2027-05-01', '2027-05-31')).toContain(
    '31.05.2027 Отсутствует\nПереплата к возврату заёмщику 500 ₽',
  );
  const year = await act('2027-01-01', '2027-12-31');
  expect(year).toContain('11.06.2027 1 835 000 ₽ в пользу займодавцев');
  expect(year).toContain('Проценты 0,00 101 000,00 91 000,00 0,00 10 000,00');
  expect(year).toContain(
    'заёмщика 1 916 700,00\nЗачтено в погашение −1 916 200,00\nВозвращена переплата −500,00',
  );

  expect(await readPaper(platform, borrower, { kind: 'year', year: 2027 })).toMatch(
    /Итого 101 000,00 91 000,00 73 000,00.*Итого 310,00 200,00 110,00/s,
  );
  expect(await readMonths(platform, borrower, { from: '2027-04-11', to: '2027-12-31' })).toMatchObject([
    {
      From: '11.04.2027',
      To: '30.04.2027',
      'As of': platform.today.split('-').reverse().join('.'),
      'Interest: accrued': rubles(20_000),
      'Late charges waived': rubles(110),
    },
    {
      'Applied to the debt': rubles(1_885_000),
      'To repay in full: closing': 0,
      'The borrower’s money held: closing': rubles(500),
    },
    { 'Excess returned': rubles(500), 'The borrower’s money held: closing': 0 },
    { To: '11.06.2027', 'Principal: lent': rubles(1_825_000), 'Fee withheld': rubles(36_500) },
  ]);
});

test('a reversed payment leaves the act, whatever the operator covered for the holders', async ({
  platform,
}) => {
  const { staff, borrower, loanId } = await arrange(platform);
  await passTo(platform, '2027-04-01');
  const paymentId = await repay(platform, staff, loanId, rubles(31_000));
  await platform.backend.finishJobs();
  await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка' });
  const april = () => readMonths(platform, borrower, { from: '2027-04-01', to: '2027-04-30' });

  const { payoff } = await readLoanState(platform, loanId);
  expect(await april()).toMatchObject([
    { 'Sent by the borrower': 0, 'Interest: paid': 0, 'To repay in full: closing': payoff },
  ]);
  await payDue(platform, staff, loanId);
  expect(await april()).toMatchObject([{ 'Sent by the borrower': rubles(31_000), 'Interest: closing': 0 }]);
});

test('a period with no loans has an act of zeros, and an investor has no monthly file', async ({
  platform,
}) => {
  const { staff, act } = await arrange(platform);
  expect(await act('0000-01-01', '2027-02-28')).toContain('К погашению 0,00 0,00');
  const asked = readMonths(platform, await addInvestor(platform, staff), {
    from: '2027-01-01',
    to: '2027-03-01',
  });
  expect(await refusalOf(asked)).toEqual({ reason: 'not-found' });
});
