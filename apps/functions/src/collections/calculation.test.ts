import { BUILT_IN_CALENDAR, daysBetween, isPastPayBy, replayLoan, sum } from '@lepta/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyLife } from '../../../../packages/domain/src/servicing/randomLives';
import { calculateDebt } from './calculation';

const total = (rows) => sum(rows.map(({ amount }) => amount));

test('the calculation of any late loan adds up to its own figures', () => {
  fc.assert(
    fc.property(anyLife, ({ terms, events, today }) => {
      const state = replayLoan(terms, events, today);
      fc.pre(isPastPayBy(state));
      const records = { loan: terms, journal: { events }, schedules: [], calendar: BUILT_IN_CALENDAR };
      const { bill, charge, interest } = calculateDebt(records, today);

      expect(bill.principal + bill.interest + bill.charge - bill.covered).toBe(bill.toPay);
      expect(total(charge.accruals) - charge.paid - charge.waived).toBe(state.lateCharge);
      for (const { base, from, to, amount } of charge.accruals)
        expect(Math.abs(amount - (base * daysBetween(from, to) * terms.lateChargeRate) / 100)).toBeLessThan(
          1.1,
        );
      if (!interest) return;

      expect(bill.toPay).toBe(state.payoff);
      const then = replayLoan(terms, events, state.defaulted.date);
      const paidThen = then.applied.filter(({ kind, date }) => kind === 'recovery' && date === then.today);
      expect(interest.atDefault).toBe(then.interest + sum(paidThen.map((each) => each.interest)));
    }),
  );
});
