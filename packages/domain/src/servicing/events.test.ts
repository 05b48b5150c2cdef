import { describe, expect, test } from 'vitest';
import type { IssuedLoan } from '../loans/model';
import { rubles } from '../money';
import { duesOf } from './debt';
import {
  advanceLoan,
  applyPayment,
  declareDefault,
  installmentStatus,
  payoffQuote,
  stopCollecting,
} from './events';
import { issuedLoan } from './fixtures';

const INSTALLMENT = 173_377_34;
const loan = issuedLoan();
const on = (today: string, from = loan) => advanceLoan(from, today).loan;
const pay = (from: IssuedLoan, amount: number, date: string, today = date) =>
  applyPayment(from, { amount, date }, today);
const statuses = (each: IssuedLoan) => [1, 2, 3].map((number) => installmentStatus(each, number));

describe('time', () => {
  test.each([
    ['2027-02-28', 'active', ['scheduled', 'scheduled', 'scheduled']],
    ['2027-03-01', 'active', ['late', 'scheduled', 'scheduled']],
    ['2027-03-02', 'overdue', ['late', 'scheduled', 'scheduled']],
    ['2027-05-28', 'overdue', ['late', 'late', 'late']],
    ['2027-05-29', 'default', ['written_off', 'written_off', 'written_off']],
  ])('unpaid on %s, the loan is %s', (today, status, installments) => {
    expect([on(today).status, statuses(on(today))]).toEqual([status, installments]);
  });

  test('a default noticed late keeps its own day', () => {
    expect(on('2027-08-01').servicing.defaultedAt).toBe('2027-05-29');
  });
});

describe('payments', () => {
  test('one made on time goes to holders at once', () => {
    expect(pay(loan, INSTALLMENT, '2027-02-28')).toMatchObject({
      principal: 164_171_86,
      interest: 9_205_48,
      loan: { status: 'active', principalOutstanding: 335_828_14, nextDueDate: '2027-03-31' },
    });
  });

  test('one made early waits for its due date, even if that day is missed', () => {
    const early = pay(loan, INSTALLMENT, '2027-02-20');
    expect(early.step).toBeNull();
    expect(duesOf(early.loan, '2027-02-20').next?.number).toBe(2);
    expect(advanceLoan(early.loan, '2027-03-10')).toMatchObject({
      installments: [{ number: 1, paidAt: '2027-02-28' }],
      step: { status: 'active' },
    });
  });

  test('a part waits, and the rest makes the loan active again', () => {
    const part = pay(loan, rubles(100_000), '2027-03-05');
    expect([part.loan.status, duesOf(part.loan, '2027-03-05').arrears]).toEqual(['overdue', 73_377_34]);
    expect(pay(part.loan, 73_377_34, '2027-03-06')).toMatchObject({
      loan: { status: 'active', servicing: { waiting: 0 } },
      installments: [{ number: 1, paidAt: '2027-03-06' }],
    });
  });

  test('paying one of two late installments leaves the loan overdue', () => {
    const after = pay(on('2027-04-10'), INSTALLMENT, '2027-04-10').loan;
    expect([after.status, statuses(after)]).toEqual(['overdue', ['paid', 'late', 'scheduled']]);
  });

  test('a payoff is priced on the bank’s date, and its excess goes back', () => {
    expect(payoffQuote(loan, '2027-02-10').total).toBe(503_287_67);
    expect(pay(on('2027-03-15'), 503_288_67, '2027-02-10', '2027-03-15')).toMatchObject({
      interest: 3_287_67,
      excess: 1_00,
      installments: [{ interest: 3_287_67 }, { interest: 0 }, { interest: 0 }],
      loan: { status: 'repaid', nextDueDate: null, servicing: { waiting: 0, repaidAt: '2027-02-10' } },
    });
  });

  test('a quote for a later day allows for the installment that waiting money pays before it', () => {
    const early = pay(loan, INSTALLMENT, '2027-02-20').loan;
    const { total } = payoffQuote(early, '2027-03-10');
    expect(pay(on('2027-03-10', early), total, '2027-03-10')).toMatchObject({
      excess: 0,
      loan: { status: 'repaid' },
    });
  });

  test('a kopeck short of the quote ends nothing', () => {
    expect(pay(loan, 503_287_66, '2027-02-10').loan.status).toBe('active');
  });

  test('a back-dated payment cannot lean on money that came after it', () => {
    const first = pay(loan, rubles(500_000), '2027-02-20').loan;
    expect(pay(first, 3_287_67, '2027-02-10', '2027-02-21').loan.status).toBe('active');
    expect(pay(first, 503_287_67, '2027-02-10', '2027-02-21').excess).toBe(rubles(500_000));
  });

  test('a back-dated kopeck does not turn later money into an earlier payoff', () => {
    const short = pay(loan, rubles(504_000), '2027-02-20').loan;
    expect(pay(short, 1, '2027-02-01', '2027-02-21')).toMatchObject({
      excess: 0,
      loan: { status: 'active' },
    });
    expect(pay(short, 503_287_67, '2027-02-10', '2027-02-21').excess).toBe(rubles(504_000));
  });

  test('a payment made before the default and posted after it lifts the default', () => {
    const after = pay(on('2027-05-30'), INSTALLMENT, '2027-05-28', '2027-05-30').loan;
    expect([after.status, statuses(after)]).toEqual(['overdue', ['paid', 'late', 'late']]);
  });
});

describe('after a default', () => {
  const defaulted = on('2027-05-29');

  test('money waiting goes to holders as principal', () => {
    const part = pay(loan, rubles(1000), '2027-03-05').loan;
    expect(declareDefault(part, '2027-03-20')).toMatchObject({
      principal: rubles(1000),
      interest: 0,
      step: { status: 'default' },
    });
  });

  test('one that staff posted stands against a back-dated payment', () => {
    const posted = declareDefault(on('2027-03-20'), '2027-03-20').loan;
    expect(pay(posted, INSTALLMENT, '2027-03-19', '2027-03-21')).toMatchObject({
      principal: INSTALLMENT,
      loan: { status: 'default' },
    });
  });

  test('interest goes on accruing on what is left, and recovering everything repays the loan', () => {
    const half = pay(defaulted, rubles(250_000), '2027-06-26').loan;
    // 146 days on the whole, then 73 on half.
    expect(payoffQuote(half, '2027-09-07').interest).toBe(rubles(48_000 + 12_000));
    const most = pay(half, rubles(260_000), '2027-09-07');
    expect(most).toMatchObject({
      principal: rubles(250_000),
      interest: rubles(10_000),
      loan: { status: 'default' },
    });
    expect(pay(most.loan, rubles(50_000), '2027-12-01')).toMatchObject({
      excess: 0,
      loan: { status: 'repaid' },
    });
  });

  test('a recovery too small to share waits for the next, or for the end of collection', () => {
    const small = pay(defaulted, rubles(49), '2027-06-01');
    expect(small.step).toBeNull();
    expect(pay(small.loan, rubles(1), '2027-06-02').principal).toBe(rubles(50));
    expect(stopCollecting(small.loan, '2027-06-02')).toMatchObject({ principal: 0, interest: rubles(49) });
  });
});
