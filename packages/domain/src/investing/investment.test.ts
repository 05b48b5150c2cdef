import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { PublishedLoan } from '../loans/model';
import { rubles } from '../money';
import { emptyWallet, type Wallet } from '../wallet/model';
import {
  checkInvestment,
  largestInvestment,
  smallestInvestment,
  usualInvestments,
  type Prospect,
} from './investment';
import { checkPurchase, perLoanMaximum, remainingYearlyLimit, type Buyer } from './limits';
import type { Reservation } from './model';

const NOW = Date.parse('2027-03-01T12:00:00+03:00');

const buyer = (wallet: Partial<Wallet> = {}): Buyer => ({
  investorType: 'unqualified',
  wallet: { ...emptyWallet('anna'), available: rubles(50_000), ...wallet },
});

const prospect = ({
  left = rubles(400_000),
  reserved = 0,
  own = false,
  endsAt = NOW + 1,
} = {}): Prospect => ({
  loan: {
    status: 'fundraising',
    amount: rubles(500_000),
    raised: rubles(500_000) - left,
    fundraisingEndsAt: endsAt,
  } as PublishedLoan,
  own,
  reservation: reserved ? ({ status: 'held', amount: reserved } as Reservation) : null,
});

describe('checkInvestment', () => {
  it('gives the refusals in their order, each with its figure', () => {
    const stretched = buyer({ available: 0, investedByYear: { 2027: rubles(599_900) } });
    const nearlyFull = { left: rubles(300) };
    expect([
      checkInvestment(stretched, prospect({ ...nearlyFull, own: true, endsAt: NOW }), 1, NOW),
      checkInvestment(stretched, prospect({ ...nearlyFull, own: true }), 1, NOW),
      checkInvestment(stretched, prospect(nearlyFull), rubles(99.99), NOW),
      checkInvestment(stretched, prospect(nearlyFull), rubles(20_000), NOW),
      checkInvestment(stretched, prospect(nearlyFull), rubles(250), NOW),
      checkInvestment(stretched, prospect(), rubles(20_000), NOW),
      checkInvestment(buyer({ available: rubles(5_000) }), prospect(), rubles(20_000), NOW),
      checkInvestment(buyer(), prospect({ reserved: rubles(4_000) }), rubles(6_000.01), NOW),
      checkInvestment(buyer(), prospect({ reserved: rubles(4_000) }), rubles(6_000), NOW),
    ]).toEqual([
      { reason: 'loan-not-open' },
      { reason: 'own-loan' },
      { reason: 'below-minimum', minimum: rubles(100), largest: 0 },
      { reason: 'exceeds-remainder', maximum: rubles(300), largest: 0 },
      { reason: 'remainder-too-small', lower: null, upper: null, largest: 0 },
      { reason: 'yearly-limit', remaining: rubles(100), largest: 0 },
      { reason: 'insufficient-balance', available: rubles(5_000) },
      { reason: 'per-loan-maximum', maximum: rubles(10_000), remaining: rubles(6_000) },
      null,
    ]);
  });

  it('suggests only what the balance allows too', () => {
    const withBalance = (available: number, amount: number) =>
      checkInvestment(
        buyer({ available: rubles(available) }),
        prospect({ left: rubles(300) }),
        rubles(amount),
        NOW,
      );
    expect([
      withBalance(300, 250),
      withBalance(260, 250),
      withBalance(150, 250),
      withBalance(300, 500),
      withBalance(260, 500),
      withBalance(260, 300),
    ]).toEqual([
      { reason: 'remainder-too-small', lower: rubles(200), upper: rubles(300) },
      { reason: 'remainder-too-small', lower: rubles(200), upper: null },
      { reason: 'remainder-too-small', lower: null, upper: null, largest: rubles(150) },
      { reason: 'exceeds-remainder', maximum: rubles(300) },
      { reason: 'exceeds-remainder', maximum: rubles(300), largest: rubles(200) },
      { reason: 'insufficient-balance', available: rubles(260), largest: rubles(200) },
    ]);
  });

  it('offers no lower amount when that would be under the minimum', () => {
    expect(checkInvestment(buyer(), prospect({ left: rubles(150) }), rubles(100), NOW)).toEqual({
      reason: 'remainder-too-small',
      lower: null,
      upper: rubles(150),
    });
  });
});

describe('the limits', () => {
  it('raises the per-loan maximum with positions, rounding down, and not with reservations', () => {
    const large = { A: rubles(2_000_000.99), B: rubles(500_000), C: 0, D: 0 };
    expect(perLoanMaximum(buyer({ principalByMacro: large }).wallet)).toBe(rubles(25_000));
    expect(perLoanMaximum(buyer({ reservedByMacro: large }).wallet)).toBe(rubles(10_000));
  });

  it('counts other platforms toward the year, and frees a qualified investor', () => {
    const anna = buyer({
      investedByYear: { 2027: rubles(100_000) },
      declaredByYear: { 2027: rubles(700_000) },
    });
    expect(remainingYearlyLimit(anna, '2027-12-31')).toBe(0);
    expect(remainingYearlyLimit(anna, '2028-01-01')).toBe(rubles(600_000));
    expect(remainingYearlyLimit({ ...anna, investorType: 'qualified' }, '2027-12-31')).toBeNull();
  });

  it('tests the cost against the balance, and the principal against the per-loan maximum', () => {
    const abovePar = { cost: rubles(10_500), principal: rubles(10_000), held: 0 };
    expect(checkPurchase(buyer(), abovePar, '2027-03-01')).toBeNull();
    expect(checkPurchase(buyer({ available: rubles(10_000) }), abovePar, '2027-03-01')?.reason).toBe(
      'insufficient-balance',
    );
  });
});

const upTo = (most: number) => fc.integer({ min: 0, max: rubles(most) });

it('finds the largest investment: it passes, and nothing above it does', () => {
  fc.assert(
    fc.property(
      upTo(900),
      upTo(900),
      upTo(900),
      upTo(900),
      upTo(300),
      (available, limit, room, left, more) => {
        const anna = buyer({ available, investedByYear: { 2027: rubles(600_000) - limit } });
        const loan = prospect({ left: rubles(100) + left, reserved: rubles(10_000) - room });
        const largest = largestInvestment(anna, loan, NOW);
        expect(checkInvestment(anna, loan, largest, NOW) === null).toBe(largest > 0);
        expect(checkInvestment(anna, loan, largest + 1 + more, NOW)).not.toBeNull();
      },
    ),
    { seed: 1, numRuns: 2_000 },
  );
});

it('accepts every amount that a refusal, a chip or the hint suggests', () => {
  const sum = fc.oneof(upTo(400), upTo(6_000));
  fc.assert(
    fc.property(sum, sum, sum, sum, sum, (available, limit, room, left, typed) => {
      const anna = buyer({ available, investedByYear: { 2027: rubles(600_000) - limit } });
      const loan = prospect({ left: rubles(100) + left, reserved: rubles(10_000) - room });
      const most = largestInvestment(anna, loan, NOW);
      const refusal = checkInvestment(anna, loan, typed, NOW);
      const named: Partial<Record<string, number>> = Object(refusal);
      const fromRefusal = [
        named.largest ?? named.remaining ?? named.available ?? named.minimum ?? named.maximum,
        named.lower,
        named.upper,
      ].filter(Boolean);
      const fromForm = most ? [smallestInvestment(loan.loan), most] : [];

      if (refusal) expect(fromRefusal.length > 0).toBe(most > 0);
      for (const amount of [...fromRefusal, ...fromForm, ...usualInvestments(anna, loan, NOW)])
        expect(checkInvestment(anna, loan, amount!, NOW)).toBeNull();
    }),
    { seed: 1, numRuns: 3_000 },
  );
});
