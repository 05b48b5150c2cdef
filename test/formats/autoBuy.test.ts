import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { listPosition } from '../../dev/driver/market';
import { payDue, payOff } from '../../dev/driver/servicing';
import { arrangeInvestors } from '../support/investors';
import { test } from '../support/platform';
import { openFrozen, readFrozen } from './frozen';
import { migrateInSmallPages } from './migrating';

test('automatic buyers take format 1’s offers, and no loan that was late in it', async ({ metered }) => {
  const frozen = readFrozen(1);
  const { people, loans } = frozen;
  const platform = await openFrozen(frozen, metered.connection);
  const { store } = platform;
  const positionsWith = (field, value) => store.list(store.collection('positions').where(field, '==', value));
  await migrateInSmallPages(platform);
  await platform.sweep();
  const { businessId } = await store.need('loans', loans.repaid);
  expect((await store.need('businesses', businessId)).loans[loans.repaid]).toMatchObject({ late: 1 });

  // One borrower owes these two and `issuing`, and is then out of arrears.
  await payOff(platform, people.treasurer, loans.calendarDefault);
  await payDue(platform, people.treasurer, loans.overdue);
  const [buyer] = await arrangeInvestors(platform, 1, {
    autoInvest: { maxPerBorrower: rubles(10_000), market: { maxPrice: 110, minYield: 0 } },
  });
  for (const loanId of [loans.overdue, loans.issuing]) {
    const positions = await positionsWith('loanId', loanId);
    const { id, investorId } = positions.find((each) => each.investorId !== people.frozen.id);
    const seller = Object.values(people).find((each) => each.id === investorId);
    await listPosition(platform, seller, id, 95);
  }
  await platform.passDays(1);

  const bought = (await positionsWith('investorId', buyer.id)).map(({ loanId }) => loanId);
  expect(bought.sort()).toEqual([loans.active, loans.halfPaid, loans.issuing].sort());
  expect(await platform.backend.audit()).toEqual([]);
});
