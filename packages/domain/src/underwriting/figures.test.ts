import { expect, test } from 'vitest';
import { checkRevenue, debtCover, firstDayAskedFor, monthlyService, monthsAskedFor } from './figures';

const month = (inflow, outflow, more = {}) => ({
  coverage: 'whole',
  inflow,
  outflow,
  loanPayments: 0,
  leptaPayments: 0,
  ...more,
});

test('the twelve months before this one are asked for', () => {
  expect(firstDayAskedFor('2027-03-31')).toBe('2026-03-01');
  expect(monthsAskedFor('2027-03-31').slice(-3)).toEqual(['2026-12', '2027-01', '2027-02']);
});

test('cover is the median of whole months over all debt service, with a Lepta loan once', () => {
  const paying = { loanPayments: 70, leptaPayments: 50 };
  const months = [
    month(0, 900, { coverage: 'part' }),
    month(9000, 0, { loanPayments: 5000 }),
    month(0, 0, { coverage: 'missing' }),
    month(1000, 700, paying),
    month(1000, 800, paying),
    month(1000, 1100, paying),
  ];
  expect(debtCover({ months }, { newLoan: 130, leptaLoans: 50 })).toMatchObject({
    netInflow: 250,
    months: 4,
    otherLenders: 20,
    debtService: 200,
    ratio: 1.25,
    flagged: false,
  });
  expect(debtCover({ months }, { newLoan: 131, leptaLoans: 50 })).toMatchObject({
    ratio: 1.24,
    flagged: true,
  });
  expect(debtCover({ months: months.slice(0, 1) }, { newLoan: 130, leptaLoans: 0 })).toBeNull();
});

test('a loan takes its next installment a month, or the average if the principal is put off', () => {
  const installments = (...principals) => principals.map((principal) => ({ principal, interest: 10 }));
  expect(monthlyService(installments(90, 100, 110))).toBe(100);
  expect(monthlyService(installments(0, 0, 300))).toBe(110);
  expect(monthlyService([])).toBe(0);
});

test('declared revenue is held against the whole months, scaled to a year', () => {
  const months = [month(900, 0), month(1100, 0), month(5, 0, { coverage: 'part' })];
  expect(checkRevenue({ months }, 15_000)).toEqual({
    yearlyInflow: 12_000,
    months: 2,
    shown: 0.8,
    flagged: false,
  });
  expect(checkRevenue({ months }, 15_001).flagged).toBe(true);
  expect(checkRevenue({ months }, 0)).toMatchObject({ shown: null, flagged: false });
  expect(checkRevenue({ months: months.slice(2) }, 15_000)).toBeNull();
});
