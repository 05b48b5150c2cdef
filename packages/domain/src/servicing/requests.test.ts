import { expect, test } from 'vitest';
import { startOfMoscowDay } from '../calendar';
import { loansInNeed } from '../loans/needs';
import { rubles } from '../money';
import { issuedLoan, later, paying } from './fixtures';
import { restructuringRequestForm } from './requestForms';
import {
  interestSavedByPayoff,
  isShortOfPayoff,
  lapsedPrepayment,
  prepaymentBill,
  stageOfTalks,
} from './requests';
import type { Restructuring } from './restructuring';

const INSTALLMENT = 17_337_734;
const loan = issuedLoan({ issuedAt: '2027-03-01', lateChargeRate: 0.1 });
const asking = (amount: number, date: string) =>
  later(loan, date, { kind: 'prepayment', date, amount, reduce: 'term' });
const billOf = ({ records, state }) => prepaymentBill(records, state);
const offer = { id: 'loan', status: 'offered', lastDay: '2027-03-15' } as Restructuring;

test('an open request asks for what has fallen due since, less money waiting', () => {
  const asked = paying(asking(rubles(100_000), '2027-03-25'), rubles(30_000), '2027-03-26');
  expect(billOf(asked)).toMatchObject({ toSend: rubles(70_000), owedBefore: 0 });
  // A day's charge on 143,377.34 ₽.
  const owedBefore = INSTALLMENT + 14_338;
  expect(billOf(later(asked, '2027-04-02'))).toMatchObject({
    toSend: rubles(70_000) + owedBefore,
    owedBefore,
  });
});

test('a request for more than is left after an installment has no bill', () => {
  const overtaken = paying(asking(rubles(400_000), '2027-03-25'), INSTALLMENT, '2027-04-01');
  expect(overtaken.state.prepayment).not.toBeNull();
  expect(billOf(overtaken)).toBeNull();
});

test('a request has run out from its 15th day, unless it was applied', () => {
  const asked = asking(rubles(100_000), '2027-03-02');
  const lapsed = ({ records, state }) => lapsedPrepayment(records, state) !== null;
  const days = ['2027-03-16', '2027-03-17', '2027-03-30', '2027-03-31'];
  expect(days.map((day) => lapsed(later(asked, day)))).toEqual([false, true, true, false]);
  expect(lapsed(later(paying(asked, rubles(100_000), '2027-03-16'), '2027-03-17'))).toBe(false);
});

test('a payoff saves the interest that has not accrued, and one that falls short says so', () => {
  const { state } = later(loan, '2027-03-16');
  const scheduled = state.unpaid.reduce((total, { interest }) => total + interest, 0);
  expect(interestSavedByPayoff(state)).toBe(scheduled - 493_151);
  const short = paying(loan, state.payoff, '2027-03-17');
  const closed = paying(short, short.state.payoff, '2027-03-17');
  const states = [loan, short, later(short, '2027-04-01'), closed].map((each) => each.state);
  expect(states.map(isShortOfPayoff)).toEqual([false, true, false, false]);
});

test('talks are told of while they are open, and for two weeks after they came to nothing', () => {
  const declined = { ...offer, status: 'declined', updatedAt: startOfMoscowDay('2027-03-02') } as const;
  const stages = (talks) =>
    ['2027-03-15', '2027-03-16', '2027-03-30'].map((day) => stageOfTalks(talks, later(loan, day).state));
  expect(stages(offer)).toEqual(['offered', 'lapsed', null]);
  expect(stages(declined)).toEqual(['declined', 'declined', null]);
  expect(stageOfTalks(offer, paying(loan, rubles(600_000), '2027-03-10').state)).toBeNull();
});

test('a restructuring cannot be interest only throughout', () => {
  const { error } = restructuringRequestForm.safeParse({ months: '3', holidayMonths: '3', reason: 'Спад' });
  expect(error?.issues).toMatchObject([{ path: ['holidayMonths'], message: 'out-of-range:0:2' }]);
});

test('loans that need the borrower come most pressing first', () => {
  const issued = loan.records.loan;
  const unissued = { ...issued, servicing: null, nextDueDate: null };
  const loans = [
    { ...unissued, id: 'rejected', status: 'rejected' },
    { ...unissued, id: 'priced', status: 'review', termsOfferedAt: 1 },
    { ...unissued, id: 'funded', status: 'funded' },
    { ...unissued, id: 'failed', status: 'funded' },
    { ...paying(loan, INSTALLMENT, '2027-03-05').records.loan, id: 'ahead' },
    issued,
  ] as const;
  const files = [{ id: 'failed', payoutFailure: 'Счёт закрыт', questions: [] }];
  const needsOn = (today: string) =>
    loansInNeed(loans, { files, talks: [offer], today }).map((each) => `${each.loan.id} ${each.need}`);
  expect(needsOn('2027-03-15')).toEqual(['failed payout-failed', 'loan restructuring', 'priced terms']);
  expect(needsOn('2027-04-01')).toEqual(['failed payout-failed', 'loan due', 'priced terms']);
  expect(needsOn('2027-04-02')).toEqual(['loan arrears', 'failed payout-failed', 'priced terms']);
});
