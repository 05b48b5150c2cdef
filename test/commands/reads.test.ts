import { rubles } from '@lepta/domain';
import { expect, vi } from 'vitest';
import { applyForLoan } from '../../dev/driver/loans';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { addApplicant, addBorrower } from '../../dev/driver/people';
import { arrangeInvesting } from '../support/investing';
import { test } from '../support/platform';
import { arrangeIssuedLoan, positionIdOf } from '../support/servicing';

async function costOf(metered, action) {
  const query = vi.spyOn(metered.connection, 'query');
  const { reads } = await metered.measure(action);
  const queries = query.mock.calls.length;
  query.mockRestore();
  return { reads, queries };
}

test('what blocks the closing of a live portfolio comes from its summary', async ({ platform, metered }) => {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const investor = await investorWith(1);
  const lend = () => arrangeIssuedLoan(platform, staff, [[investor, rubles(1000)]]);
  await lend();
  await lend();
  await platform.passDays(125);
  await lend();
  const review = () => platform.call(investor, 'reviewClosing', {});

  expect(await review()).toEqual([
    { kind: 'balance', amount: rubles(1) },
    { kind: 'positions', count: 1 },
  ]);
  expect(await costOf(metered, review)).toEqual({ reads: 5, queries: 1 });
});

test('an account that was never approved closes with no query', async ({ platform, metered }) => {
  const applicant = await addApplicant(platform, 'borrower');
  expect(await costOf(metered, () => platform.call(applicant, 'closeAccount', {}))).toEqual({
    reads: 5,
    queries: 0,
  });
});

test('the auto-invest preview reads each open loan, its reservation and its marks', async ({
  platform,
  metered,
}) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  const investor = await investorWith(1);
  for (const loans of [1, 2, 3]) {
    await openLoan();
    expect(await costOf(metered, () => platform.call(investor, 'listProspects', {}))).toEqual({
      reads: 5 + 3 * loans,
      queries: 2,
    });
  }
});

test('a first purchase in a loan needs no query', async ({ platform, metered }) => {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const [seller, buyer] = [await investorWith(1), await investorWith(1000)];
  const loan = await arrangeIssuedLoan(platform, staff, [[seller, rubles(1000)]]);
  const offerId = await listPosition(platform, seller, positionIdOf(loan, seller), 100);
  expect(await costOf(metered, () => buyOffer(platform, buyer, offerId))).toEqual({ reads: 34, queries: 0 });
});

test('a first application needs no query', async ({ platform, metered }) => {
  const borrower = await addBorrower(platform, (await arrangeInvesting(platform)).staff);
  expect(await costOf(metered, () => applyForLoan(platform, borrower))).toEqual({ reads: 9, queries: 0 });
});
