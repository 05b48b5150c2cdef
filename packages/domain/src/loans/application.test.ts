import { describe, expect, test } from 'vitest';
import { rubles } from '../money';
import { regionOfInn } from './declared';
import { declaredForm, memoForm, offerTermsForm, profitInput } from './forms';
import { SCHEDULE_TYPES, type Loan } from './model';
import { loansInNeed } from './needs';
import { allInRate } from './terms';

describe('the all-in yearly cost', () => {
  const terms = {
    amount: rubles(1_000_000),
    rate: 24,
    termMonths: 6,
    scheduleType: 'annuity',
    fee: rubles(40_000),
  } as const;

  test('of six months at 24% with a 4% fee is 38.7%', () => {
    expect(allInRate(terms)).toBe(38.7);
  });

  test.each([
    [{ termMonths: 36 }, 27.1],
    [{ scheduleType: 'equalPrincipal' }, 38.9],
    [{ scheduleType: 'bullet' }, 32.8],
  ] as const)('falls the longer the money is kept: %o', (change, rate) => {
    expect(allInRate({ ...terms, ...change })).toBe(rate);
  });

  test.each(SCHEDULE_TYPES)('is the rate itself without a fee, and never under it: %s', (scheduleType) => {
    expect([0, 1].map((fee) => allInRate({ ...terms, scheduleType, rate: 24.44, fee }))).toEqual([
      24.44, 24.44,
    ]);
  });
});

describe('a loss', () => {
  const typed = { industry: 'retail', region: '16', yearsInBusiness: '0', annualRevenue: '1', debt: '0' };
  const read = (outcome: string, annualProfit: string) =>
    declaredForm.parse({ ...typed, outcome, annualProfit }).annualProfit;

  test.each([
    '-150 000',
    '− 150000',
    '—150 000 ₽',
    '(150 000)',
    '(150 000) руб.',
    '(-150 000)',
    'Убыток 150 000',
    'убыток: -150 000',
    'минус 150 000',
    'loss 150,000.00',
  ])('is read from %s', (text) => {
    expect([read('profit', text), read('loss', text)]).toEqual([rubles(-150_000), rubles(-150_000)]);
  });

  test('can be chosen in place of a minus', () => {
    expect([read('loss', '150 000'), read('profit', '150 000'), read('loss', '0')]).toEqual([
      rubles(-150_000),
      rubles(150_000),
      0,
    ]);
  });

  test.each(['убыток', '(150 000', '-'])('is not guessed from %s', (text) => {
    expect(profitInput.safeParse(text).error?.issues).toMatchObject([{ message: 'not-a-number' }]);
  });
});

test('an INN suggests its region, unless the largest taxpayers’ office gave it', () => {
  expect(['1655000000', '027400000000', '9909000000'].map(regionOfInn)).toEqual(['16', '02', undefined]);
});

test('staff cannot type a larger sum than was asked', () => {
  const { amount } = offerTermsForm({ amount: rubles(900_000), termMonths: 6 }).shape;
  expect(['900 000', '900 000,01', '499 999'].map((text) => amount.safeParse(text).success)).toEqual([
    true,
    false,
    false,
  ]);
});

test('a memo keeps its lines', () => {
  expect(memoForm.parse({ memo: ' Риски:\r\n\r\n\r\n1.  аренда \n2. сезон\n' }).memo).toBe(
    'Риски:\n\n1. аренда\n2. сезон',
  );
});

test('a question comes before the terms, until it is answered or the application closes', () => {
  const needs = (status: string, answer) =>
    loansInNeed([{ id: 'l', status, termsOfferedAt: 1, termsAcceptedAt: null } as Loan], {
      files: [{ id: 'l', payoutFailure: null, questions: [{ id: 'q', text: 'Зачем?', askedAt: 1, answer }] }],
      talks: [],
      today: '2027-01-31',
    }).map(({ need }) => need);
  expect(needs('review', null)).toEqual(['question']);
  expect(needs('review', { text: 'Склад', sentAt: 2 })).toEqual(['terms']);
  expect(needs('rejected', null)).toEqual([]);
});
