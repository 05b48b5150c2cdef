import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { listPosition } from '../../dev/driver/market';
import { addBorrower } from '../../dev/driver/people';
import { prepay } from '../../dev/driver/servicing';
import { FIRST, test } from '../support/liveLoan';
import { refusalOf, times } from '../support/platform';
import { passTo } from '../support/servicing';

test('a prepayment gives the quoted schedule, reaches holders and withdraws their offers', async ({
  platform,
  desk,
  loan,
}) => {
  await platform.passDays(10);
  const offerId = await listPosition(platform, desk.investor, loan.positionId, 100);
  const quote = await prepay(platform, loan.people, {
    loanId: loan.id,
    amount: rubles(18_490),
    reduce: 'term',
  });
  expect(quote).toMatchObject({ toSend: rubles(18_490), monthsLeft: 5, nextPayment: 3_650_00 + 252_00 });
  expect(await loan.state()).toMatchObject({
    principalOutstanding: rubles(18_250),
    unpaid: { length: 5 },
    prepayment: null,
  });
  expect(await desk.available()).toBe(rubles(18_490) / 5 - 6_24);
  expect(await loan.told('loan-rescheduled', desk.investor)).toHaveLength(1);
  expect(await platform.store.need('marketOffers', offerId)).toMatchObject({
    withdrawnBecause: 'rescheduled',
  });
});

test('money that already waits is applied once, however often the code is sent', async ({
  platform,
  loan,
}) => {
  await loan.pay(rubles(15_000));
  const request = { loanId: loan.id, amount: rubles(5_000), reduce: 'payment' };
  const { quote, confirm } = await platform.begin(loan.people.borrower, 'requestPrepayment', request);
  expect(quote.toSend).toBe(0);
  expect(await Promise.all(times(3, () => confirm()))).toEqual(times(3, () => ({ applied: true })));
  expect(await loan.state()).toMatchObject({ principalOutstanding: rubles(31_500), waiting: rubles(10_000) });
});

test('in arrears, the quote takes in the installment and its charge', async ({ platform, loan }) => {
  await passTo(platform, '2027-04-11');
  const quote = await prepay(platform, loan.people, {
    loanId: loan.id,
    amount: rubles(3_000),
    reduce: 'payment',
  });
  expect(quote.toSend).toBe(rubles(3_000) + FIRST + 43_94);
  expect(await loan.state()).toMatchObject({ status: 'active', prepayment: null, waiting: 0, lateCharge: 0 });
});

test('a request is the borrower’s own, one at a time, and a withdrawn one leaves money waiting', async ({
  platform,
  desk,
  loan,
}) => {
  const { borrower } = loan.people;
  const ask = (amount, who = borrower) =>
    refusalOf(platform.confirm(who, 'requestPrepayment', { loanId: loan.id, amount, reduce: 'term' }));
  const withdraw = () => refusalOf(platform.call(borrower, 'withdrawPrepayment', { loanId: loan.id }));
  expect(await ask(rubles(5_000), await addBorrower(platform, desk.staff))).toEqual({ reason: 'not-found' });
  expect(await ask(rubles(365))).toEqual({
    reason: 'prepayment-out-of-range',
    minimum: 701_01,
    maximum: 36_499_99,
  });
  expect(await ask(FIRST)).toEqual({ reason: 'prepayment-equals-installment' });
  expect([await ask(rubles(5_000)), await ask(rubles(6_000))]).toEqual([null, { reason: 'prepayment-open' }]);
  expect([await withdraw(), await withdraw()]).toEqual([null, { reason: 'no-prepayment' }]);
  await loan.pay(rubles(5_000));
  expect((await loan.state()).waiting).toBe(rubles(5_000));
});
