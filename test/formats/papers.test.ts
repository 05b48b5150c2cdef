import { addDays, CONTRACT_KINDS, interestBetween, sum, totalOf } from '@lepta/domain';
import { expect } from 'vitest';
import { readBooks } from '../../apps/functions/src/papers/borrower/readBooks';
import { closingPrice, moneyHeld } from '../../apps/functions/src/papers/borrower/turnover';
import { callSeconded } from '../../dev/driver/approvals';
import { repay } from '../../dev/driver/money';
import { readLoanState } from '../../dev/driver/servicing';
import { readPaper } from '../support/papers';
import { test } from '../support/platform';
import { openFrozen, readFrozen } from './frozen';
import { migrateInSmallPages } from './migrating';

const frozen = readFrozen(1);
const { people, loans } = frozen;
const from = '2026-06-01';
const stored = (name) =>
  Object.entries(frozen.documents).flatMap(([path, data]) => (path.startsWith(`${name}/`) ? data : []));

async function expectEveryDayToAddUp(platform) {
  const { store, today } = platform;
  const payments = await store.list(store.collection('bankPayments').where('status', '==', 'credited'));
  const borrowers = [people.borrower, people.lateBorrower, people.defaulter];
  const books = (
    await Promise.all(borrowers.map((user) => readBooks({ store, user }, { from, to: today })))
  ).flat();
  expect(books).toHaveLength(10);

  for (const { loan, turnover, operations } of books) {
    for (let day = from; day <= today; day = addDays(day, 1)) {
      const { opening, accrued, paid, flows, closing } = turnover({ from: day, to: day });
      const sent = payments.filter(({ target, date }) => target?.id === loan.id && date === day);
      const where = `${loan.id} on ${day}`;
      expect(flows.transferred, where).toBe(sum(sent.map(({ amount }) => amount)));
      expect(
        moneyHeld(opening) + flows.transferred + flows.credited - totalOf(paid) - flows.returned,
        where,
      ).toBe(moneyHeld(closing));
      expect(Math.min(accrued.interest, paid.principal, paid.interest), where).toBeGreaterThanOrEqual(0);
      if (day !== loan.servicing.defaultedAt)
        expect(accrued.interest, where).toBeLessThanOrEqual(
          interestBetween(opening.principal, loan.rate, addDays(day, -1), day) + 2,
        );
    }
    const whole = turnover({ from, to: today });
    const applied = operations({ from, to: today }).filter(({ parts }) => parts);
    expect(sum(applied.map(({ amount }) => amount))).toBe(totalOf(whole.paid));
    expect(closingPrice(whole.closing)).toBe((await readLoanState(platform, loan.id)).payoff);
  }
}

test('format 1’s loans have an act for any day, and its contracts are in the register', async ({
  metered,
}) => {
  const platform = await openFrozen(frozen, metered.connection);
  await migrateInSmallPages(platform);

  const [lent, assigned, served] = await Promise.all(
    CONTRACT_KINDS.map((contractKind) =>
      platform.call(people.compliance, 'readContracts', {
        contractKind,
        fromDay: '2026-01-01',
        toDay: platform.today,
        limit: 500,
      }),
    ),
  );
  expect(lent.contracts.length + assigned.contracts.length).toBe(stored('positions').length);
  expect(assigned.contracts.map(({ assignment }) => assignment.seller.name).sort()).toEqual(
    stored('positions')
      .filter(({ sale }) => sale)
      .map(({ investorId }) => frozen.documents[`users/${investorId}`].displayName)
      .sort(),
  );
  expect(served.contracts.map(({ service }) => service.rulesVersion)).toEqual(
    stored('users')
      .filter(({ kycStatus }) => kycStatus === 'approved')
      .map(() => 1),
  );

  await expectEveryDayToAddUp(platform);
  // The opening event holds the recoveries of November and January as one.
  expect(
    await readPaper(platform, people.defaulter, { kind: 'statement', from, to: '2026-12-31' }),
  ).toContain('Основной долг 0,00 13 000,00 2 500,00 10 500,00');
  expect(
    await readPaper(platform, people.lateBorrower, { kind: 'statement', from, to: '2027-02-28' }),
  ).toContain('05.02.2027 Внесено оператором 397,48');

  await platform.passDays(3);
  const { id: paymentId } = stored('bankPayments').find(
    ({ target, date }) => target?.id === loans.active && date === '2027-02-26',
  );
  await callSeconded(platform, people.treasurer, 'reversePayment', { paymentId, cause: 'Ошибка' });
  await repay(platform, people.treasurer, loans.overdue, 500_00, '2027-03-12');
  await repay(platform, people.treasurer, loans.writtenOff, 700_00);
  await expectEveryDayToAddUp(platform);
});
