import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { PublishedLoan } from '../loans/model';
import { rubles } from '../money';
import { emptyWallet, type Wallet } from '../wallet/model';
import { checkInvestment, largestInvestment, type Prospect } from './investment';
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
      { reason: 'below-minimum', minimum: rubles(100) },
      { reason: 'exceeds-remainder', maximum: rubles(300) },
      { reason: 'remainder-too-small', lower: rubles(200), upper: rubles(300) },
      { reason: 'yearly-limit', remaining: rubles(100) },
      { reason: 'insufficient-balance', available: rubles(5_000) },
      { reason: 'per-loan-maximum', maximum: rubles(10_000), remaining: rubles(6_000) },
      null,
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

it('finds the largest investment: it passes, and nothing above it does', () => {
  const upTo = (most: number) => fc.integer({ min: 0, max: rubles(most) });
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
