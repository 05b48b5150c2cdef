import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Buyer } from '../investing/limits';
import type { Reservation } from '../investing/model';
import { MACRO_RATINGS, macroOf, RATINGS, type PublishedLoan, type Rating } from '../loans/model';
import { rubles } from '../money';
import { emptyWallet, type Wallet } from '../wallet/model';
import { autoInvestObstacle, decideAutoPurchase } from './decide';
import type { AutoProspect, Strategy } from './model';
import { planAutoInvest } from './plan';
import { lowestSafeCap, PRESETS, strategyForm } from './strategy';

const TODAY = '2027-03-01';
const NOW = Date.parse(TODAY);

const strategy = (changes: Partial<Strategy> = {}): Strategy => ({
  amountPerLoan: rubles(3_000),
  minRate: 0,
  ratings: [...RATINGS],
  maxMacroShare: 100,
  maxTermMonths: 36,
  reserve: 0,
  ...changes,
});

const buyer = (wallet: Partial<Wallet> = {}): Buyer => ({
  investorType: 'unqualified',
  wallet: { ...emptyWallet('anna'), available: rubles(500_000), ...wallet },
});

const holding = (A: number, C: number) =>
  buyer({ principalByMacro: { A: rubles(A), B: 0, C: rubles(C), D: 0 } });

let borrowers = 0;

const open = (rating: Rating, left = rubles(500_000)): AutoProspect => ({
  loan: {
    businessId: `business${borrowers++}`,
    status: 'fundraising',
    amount: left,
    raised: 0,
    fundraisingEndsAt: NOW + 1,
    rating,
    macroRating: macroOf(rating),
    rate: 24,
    termMonths: 12,
  } as PublishedLoan,
  own: false,
  reservation: null,
  inArrears: false,
  owed: 0,
});

function decide(changes: Partial<Strategy>, who = buyer(), prospect = open('C')) {
  const { amount, skip } = decideAutoPurchase(strategy(changes), who, prospect, NOW);
  return skip ?? amount;
}

describe('decideAutoPurchase', () => {
  it('applies each filter, with its bound included', () => {
    expect(decide({ ratings: ['CC'] })).toBe('rating-filter');
    expect(decide({ minRate: 24.01 })).toBe('rate-filter');
    expect(decide({ maxTermMonths: 11 })).toBe('term-filter');
    expect(decide({ ratings: ['C'], minRate: 24, maxTermMonths: 12 })).toBe(rubles(3_000));
  });

  it('trims the ticket to the remainder and the per-loan maximum, and to nothing else', () => {
    expect(decide({}, buyer(), open('C', rubles(700)))).toBe(rubles(700));
    expect(decide({}, buyer(), open('C', rubles(3_050)))).toBe(rubles(2_950));
    expect(decide({ amountPerLoan: rubles(50_000) })).toBe(rubles(10_000));
    expect(decide({}, buyer({ available: rubles(2_999) }))).toBe('insufficient-balance');
    expect(decide({}, buyer({ declaredByYear: { 2027: rubles(598_000) } }))).toBe('yearly-limit');
  });

  it('goes by the last answer about other platforms until there is one for this year', () => {
    const having = (declaredByYear) => decide({}, buyer({ declaredByYear }));
    expect(having({ 2026: rubles(597_000) })).toBe(rubles(3_000));
    expect(having({ 2025: rubles(597_001) })).toBe('other-platforms');
    expect(having({ 2025: rubles(600_000), 2026: 0 })).toBe(rubles(3_000));
    expect(having({ 2026: rubles(600_000), 2027: 0 })).toBe(rubles(3_000));
    const { wallet } = buyer({ declaredByYear: { 2026: rubles(600_000) } });
    expect(decide({}, { investorType: 'qualified', wallet })).toBe(rubles(3_000));
  });

  it('may spend down to the reserve, and no further', () => {
    expect(decide({ reserve: rubles(497_000) })).toBe(rubles(3_000));
    expect(decide({ reserve: rubles(497_000.01) })).toBe('reserve');
  });

  it('passes over a loan that the investor holds, cancelled or owns', () => {
    const having = (status: Reservation['status']) => ({
      ...open('C'),
      reservation: { status } as Reservation,
    });
    expect(decide({}, buyer(), having('held'))).toBe('already-reserved');
    expect(decide({}, buyer(), having('cancelled'))).toBe('cancelled-by-investor');
    expect(decide({}, buyer(), { ...open('C'), own: true })).toBe('own-loan');
  });
});

describe('the macro cap', () => {
  const capped = { maxMacroShare: 40 };

  it('skips a loan that would take 39% to 42%, and buys one that takes it to 40% exactly', () => {
    expect(decide(capped, holding(35_380, 22_620))).toBe('macro-cap');
    expect(decide(capped, holding(36_000, 21_000))).toBe(rubles(3_000));
  });

  it('is tested before the purchase only while holdings are under ten trimmed tickets', () => {
    expect(decide(capped, holding(18_000, 11_999))).toBe(rubles(3_000));
    expect(decide(capped, holding(18_001, 11_999))).toBe('macro-cap');
    expect(decide(capped, holding(18_000, 11_999), open('C', rubles(1_000)))).toBe('macro-cap');
  });

  it('counts the reservations made earlier in the same run', () => {
    const { steps, wallet } = planAutoInvest(
      strategy(capped),
      buyer(),
      [open('C'), open('CC'), open('A')],
      NOW,
    );
    expect(steps.map(({ amount }) => amount)).toEqual([rubles(3_000), 0, rubles(3_000)]);
    expect(wallet).toMatchObject({ available: rubles(494_000), investedByYear: { 2027: rubles(6_000) } });
  });

  it.each([1, 2, 3, 4])(
    'with %i macro ratings never stalls at the lowest safe cap, and can just under it',
    (count) => {
      const ratings = MACRO_RATINGS.slice(0, count);
      const arrivals = fc.sample(fc.array(fc.constantFrom(...ratings), { minLength: 100, maxLength: 100 }), {
        seed: 1,
      });
      const stalls = (maxMacroShare: number) =>
        arrivals.some((order) => {
          const chosen = strategy({ ratings, maxMacroShare });
          const { wallet } = planAutoInvest(
            chosen,
            buyer(),
            order.map((rating) => open(rating)),
            NOW,
          );
          return autoInvestObstacle(chosen, buyer(wallet), TODAY) === 'macro-cap';
        });
      expect([stalls(lowestSafeCap(ratings)), stalls(lowestSafeCap(ratings) - 1)]).toEqual([false, true]);
    },
  );

  it('is safe in every preset', () => {
    for (const { ratings, maxMacroShare } of Object.values(PRESETS))
      expect(maxMacroShare).toBeGreaterThanOrEqual(lowestSafeCap(ratings));
  });
});

it('names what keeps auto-invest from buying anything', () => {
  const obstacle = (who: Buyer) => autoInvestObstacle(strategy({ reserve: rubles(1_000) }), who, TODAY);
  expect(obstacle(buyer())).toBeNull();
  expect(obstacle(buyer({ available: rubles(2_000) }))).toBe('insufficient-balance');
  expect(obstacle(buyer({ available: rubles(3_500) }))).toBe('reserve');
  expect(obstacle(buyer({ investedByYear: { 2027: rubles(599_000) } }))).toBe('yearly-limit');
});

describe('one borrower', () => {
  const prospect = open('C');
  const { businessId } = prospect.loan;
  const owing = (owed: number) => ({ ...prospect, owed });

  it('is skipped when blocked or in arrears', () => {
    expect(decide({}, buyer({ blockedBusinessIds: [businessId] }), prospect)).toBe('blocked-by-investor');
    expect(decide({}, buyer({ blockedBusinessIds: ['other'] }), prospect)).toBe(rubles(3_000));
    expect(decide({}, buyer(), { ...prospect, inArrears: true })).toBe('borrower-in-arrears');
  });

  it('gets two tickets, principal and reservations together', () => {
    const reserving = buyer({ reservedByBusiness: { [businessId]: rubles(1_000), other: rubles(9_000) } });
    expect(decide({}, reserving, owing(rubles(2_000)))).toBe(rubles(3_000));
    expect(decide({}, reserving, owing(rubles(2_000) + 1))).toBe('borrower-cap');
  });

  it('gets two tickets as the per-loan maximum trims them', () => {
    expect(decide({ amountPerLoan: rubles(400_000) }, buyer(), owing(rubles(10_001)))).toBe('borrower-cap');
  });

  it('gets the investor’s own cap, above or below that', () => {
    expect(decide({ maxPerBorrower: rubles(9_000) }, buyer(), owing(rubles(6_000)))).toBe(rubles(3_000));
    expect(decide({ maxPerBorrower: rubles(3_000) }, buyer(), owing(1))).toBe('borrower-cap');
  });

  it('is counted across the loans of one plan', () => {
    const { steps } = planAutoInvest(strategy(), buyer(), [prospect, prospect, prospect, open('C')], NOW);
    expect(steps.map(({ skip }) => skip)).toEqual([null, null, 'borrower-cap', null]);
  });

  it('has a cap in the form that is empty, or no less than the ticket', () => {
    const typed = {
      amountPerLoan: '1 000',
      minRate: '0',
      ratings: ['A'],
      maxMacroShare: '100',
      maxTermMonths: '36',
      reserve: '0',
    };
    const parse = (maxPerBorrower: string) => strategyForm.safeParse({ ...typed, maxPerBorrower });
    expect(parse(' ').data?.maxPerBorrower).toBeNull();
    expect(parse('1 000,00').data?.maxPerBorrower).toBe(rubles(1_000));
    expect(parse('999').error?.issues).toMatchObject([{ path: ['maxPerBorrower'] }]);
  });
});
