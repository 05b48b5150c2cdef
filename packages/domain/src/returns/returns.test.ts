import { describe, expect, test, vi } from 'vitest';
import { rubles } from '../money';
import { contributionOf } from '../portfolio/contribution';
import { positionRate } from '../portfolio/figures';
import { issuedLoan, positionIn } from '../servicing/fixtures';
import { emptyWallet } from '../wallet/model';
import { actualReturn, positionReturn, valueByMonth } from '.';

const wallet = emptyWallet('anna');

/** 36,500 ₽ at 24% is 24 ₽ a day. Interest is first due on Thursday 1 April. */
const loan = issuedLoan({ issuedAt: '2027-03-01', rate: 24, termMonths: 12, scheduleType: 'bullet' });
const { schedule } = loan.state;
const position = positionIn(loan, rubles(36_500));
const overdue = { ...position, group: 'overdue' } as const;
const lending = (deposit) => ({
  ...contributionOf(position, schedule),
  putIn: { '2027-03-01': rubles(deposit) },
});

describe('an account', () => {
  test('gives rubles for 89 days, and a rate from the 90th', () => {
    const on = (day) => actualReturn(wallet, lending(36_500), 'allTime', day);
    expect(on('2027-03-01')).toMatchObject({ days: 0, gain: 0, rate: null });
    expect(on('2027-05-29')).toMatchObject({ days: 89, gain: rubles(89 * 24), rate: null, difference: null });
    expect(on('2027-05-30')).toMatchObject({ days: 90, rate: 26.26, idleShare: 0 });
  });

  test('with half of its money idle loses half of the forecast to that, and little to interest', () => {
    const { idleShare, difference } = actualReturn(wallet, lending(73_000), 'allTime', '2027-05-30');
    expect(idleShare).toBeCloseTo(49.3, 1);
    expect(difference.points.idleCash).toBeCloseTo(-13.2, 1);
    expect(Math.abs(difference.points.interest)).toBeLessThan(1.5);
  });

  test('has no history from a deposit that was reversed', () => {
    const putIn = { '2026-05-04': rubles(900), '2026-05-06': -rubles(900) };
    expect(actualReturn(wallet, { putIn }, 'allTime', '2027-03-11')).toBeNull();
    const later = lending(36_500);
    const totals = { ...later, putIn: { ...putIn, ...later.putIn } };
    expect(actualReturn(wallet, totals, 'allTime', '2027-03-11')).toMatchObject({
      from: '2027-03-01',
      rate: null,
    });
  });

  test('that was emptied after ten days never gets a yearly rate, and has nothing for a later year', () => {
    const totals = {
      putIn: { '2027-03-01': rubles(1_000), '2027-03-11': -rubles(1_050) },
      traded: { '2027-03-01': -rubles(1_000), '2027-03-11': rubles(1_050) },
      valued: { '2027-03': { trading: rubles(50) } },
    };
    const ever = actualReturn(wallet, totals, 'allTime', '2028-06-01');
    expect(ever).toMatchObject({ days: 10, gain: rubles(50), value: 0, rate: null });
    expect(actualReturn(wallet, totals, 'thisYear', '2028-06-01')).toBeNull();
  });

  test('counts a deposit that the phone’s clock has not reached', () => {
    const months = valueByMonth(wallet, { putIn: { '2027-03-01': 500 } }, '2027-02-28');
    expect(months).toEqual([{ month: '2027-03', value: 500, putIn: 500 }]);
  });

  test('reads each day’s tax no more often after ten years than after one', () => {
    function readsBy(day) {
      const read = vi.fn(() => rubles(97));
      const withheld = Object.defineProperty({}, '2027-04-01', { enumerable: true, get: read });
      actualReturn(wallet, { ...lending(36_500), withheld }, 'allTime', day);
      return read.mock.calls.length;
    }
    expect(readsBy('2037-03-01')).toBe(readsBy('2028-03-01'));
  });

  test('has no figures from a summary that an earlier release saved', () => {
    const { traded } = lending(36_500);
    expect(actualReturn(wallet, { traded }, 'allTime', '2027-06-01')).toBeNull();
    expect(valueByMonth(wallet, { traded }, '2027-06-01')).toEqual([]);
  });
});

describe('a position', () => {
  test('counts in full to 30 days overdue, with its interest to the due date', () => {
    expect(positionReturn(overdue, schedule, '2027-05-01')).toMatchObject({
      writtenDown: 0,
      gain: rubles(31 * 24),
    });
  });

  test('shows a loss after that, whatever its forecast', () => {
    expect(positionRate(overdue, schedule)).toBeGreaterThan(26);
    expect(positionReturn(overdue, schedule, '2027-05-02').gain).toBe(rubles(31 * 24 - 18_250));
    expect(positionReturn(overdue, schedule, '2027-06-01').rate).toBeLessThan(-90);
  });

  test('counts its days overdue from the pay-by day', () => {
    const calendar = { years: { 2027: { off: ['04-01'], working: [] } } };
    expect(positionReturn(overdue, schedule, '2027-05-02', calendar).writtenDown).toBe(0);
  });

  test('is worth nothing in default', () => {
    const lost = { ...position, status: 'default', group: 'default' } as const;
    expect(positionReturn(lost, schedule, '2027-07-01')).toMatchObject({
      value: 0,
      gain: -rubles(36_500),
      rate: -100,
    });
  });
});
