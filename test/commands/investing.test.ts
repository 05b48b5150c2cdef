import { DAY, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { personInn } from '../../dev/driver/fictional';
import { fillLoan, invest } from '../../dev/driver/investing';
import { publishLoan } from '../../dev/driver/loans';
import { addApplicant, addBorrower } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { arrangeInvesting } from '../support/investing';
import { arrangeInvestors } from '../support/investors';
import { refusalOf, test } from '../support/platform';

async function told({ store }: Platform, kind: string) {
  const notifications = await store.list(store.collection('notifications'));
  return notifications
    .filter(({ notice }) => notice.kind === kind)
    .map(({ userId }) => userId)
    .sort();
}

describe('invest', () => {
  test('reserves the money, and adds a top-up to the same reservation', async ({ platform }) => {
    const { openLoan, investorWith, walletOf, reservationsOf, latest } = await arrangeInvesting(platform);
    const [loan, anna] = [await openLoan({ rating: 'BB' }), await investorWith(20_000)];

    await invest(platform, anna, loan.id, rubles(1_024.1));
    expect(platform.inbox.at(-1)?.text).toMatch(/инвестиция 1\s024,10\s₽ в ООО/i);
    expect(await invest(platform, anna, loan.id, rubles(975.9))).toEqual({
      reserved: rubles(2_000),
      funded: false,
    });

    expect(await walletOf(anna)).toMatchObject({
      available: rubles(18_000),
      reserved: rubles(2_000),
      reservedByMacro: { B: rubles(2_000) },
      investedByYear: { 2027: rubles(2_000) },
    });
    expect(await reservationsOf(anna)).toMatchObject([
      { amount: rubles(2_000), status: 'held', source: 'primary' },
    ]);
    expect(await latest(loan)).toMatchObject({ raised: rubles(2_000), investorsCount: 1 });
    expect(await refusalOf(invest(platform, anna, loan.id, rubles(8_001)))).toEqual({
      reason: 'per-loan-maximum',
      maximum: rubles(10_000),
      remaining: rubles(8_000),
    });
  });

  test('refuses before any code is sent', async ({ platform }) => {
    const { openLoan, investorWith } = await arrangeInvesting(platform);
    const [loan, anna] = [await openLoan(), await investorWith(5_000)];
    const pending = await addApplicant(platform, 'investor');
    const sent = platform.inbox.length;

    expect(await refusalOf(invest(platform, pending, 'missing', 1))).toEqual({
      reason: 'identity-not-approved',
    });
    expect(await refusalOf(invest(platform, anna, 'missing', 1))).toEqual({ reason: 'loan-not-open' });
    expect(await refusalOf(invest(platform, anna, loan.id, 10_000.5))).toMatchObject({
      reason: 'invalid-input',
    });
    expect(await refusalOf(invest(platform, anna, loan.id, rubles(6_000)))).toEqual({
      reason: 'insufficient-balance',
      available: rubles(5_000),
    });
    expect(platform.inbox).toHaveLength(sent);
  });

  test('refuses the borrowing company, its representative and their other company, as the preview foretells', async ({
    platform,
  }) => {
    const { staff, investorWith } = await arrangeInvesting(platform);
    const inn = personInn();
    const borrower = await addBorrower(platform, staff, { inn });
    const loan = await publishLoan(platform, staff, borrower);

    for (const options of [{ inn }, { company: { inn: borrower.inn } }, { inn, company: {} }]) {
      const owner = await investorWith(1_000, options);
      expect(await refusalOf(invest(platform, owner, loan.id, rubles(100)))).toEqual({ reason: 'own-loan' });
      expect(await platform.call(owner, 'listProspects', {})).toMatchObject([{ own: true }]);
    }
    const otherCompany = await investorWith(1_000, { company: {} });
    expect(await platform.call(otherCompany, 'listProspects', {})).toMatchObject([{ own: false }]);
    expect(await refusalOf(invest(platform, otherCompany, loan.id, rubles(100)))).toBeNull();
  });

  test('funds the loan with the last ruble, keeps the money reserved, and tells everyone once', async ({
    platform,
  }) => {
    const { staff, openLoan, investorWith, walletOf, latest } = await arrangeInvesting(platform);
    const [loan, anna] = [await openLoan({ amount: rubles(20_350) }), await investorWith(1_000)];
    const others = await fillLoan(platform, staff, loan.id, { leave: rubles(300) });

    expect(await invest(platform, anna, loan.id, rubles(300))).toEqual({
      reserved: rubles(300),
      funded: true,
    });
    await Promise.all([platform.backend.finishJobs(), platform.instance().finishJobs()]);

    expect(await latest(loan)).toMatchObject({ status: 'funded', raised: loan.amount });
    expect(await walletOf(anna)).toMatchObject({ available: rubles(700), reserved: rubles(300) });
    expect(await told(platform, 'loan-funded')).toEqual(
      [loan.borrowerId, anna.id, ...others.map(({ id }) => id)].sort(),
    );
    expect(await refusalOf(platform.confirm(anna, 'cancelReservation', { loanId: loan.id }))).toEqual({
      reason: 'loan-not-open',
    });
  });
});

describe('cancelReservation', () => {
  test('returns the money and the limit, and the investor may start afresh', async ({ platform }) => {
    const { openLoan, investorWith, walletOf, latest } = await arrangeInvesting(platform);
    const [loan, anna] = [await openLoan(), await investorWith(10_000)];
    const cancel = () => platform.confirm(anna, 'cancelReservation', { loanId: loan.id });
    await invest(platform, anna, loan.id, rubles(10_000));

    expect(await cancel()).toEqual({ refunded: rubles(10_000) });
    expect(await walletOf(anna)).toMatchObject({ available: rubles(10_000), investedByYear: { 2027: 0 } });
    expect(await latest(loan)).toMatchObject({ raised: 0, investorsCount: 0 });
    expect(await refusalOf(cancel())).toEqual({ reason: 'no-reservation' });
    expect(await invest(platform, anna, loan.id, rubles(500))).toMatchObject({ reserved: rubles(500) });
  });

  test('refuses a code that was sent for a smaller reservation', async ({ platform }) => {
    const { openLoan, investorWith } = await arrangeInvesting(platform);
    const [loan, anna] = [await openLoan(), await investorWith(1_000)];
    await invest(platform, anna, loan.id, rubles(100));
    const cancelling = await platform.begin(anna, 'cancelReservation', { loanId: loan.id });
    await invest(platform, anna, loan.id, rubles(100));

    expect(await refusalOf(cancelling.confirm())).toMatchObject({
      reason: 'quote-changed',
      quote: { amount: rubles(200) },
    });
  });
});

describe('the yearly limit', () => {
  test('counts what was declared for other platforms, unless the investor is qualified', async ({
    platform,
  }) => {
    const { openLoan, investorWith } = await arrangeInvesting(platform);
    const loan = await openLoan();
    const [anna, qualified] = [await investorWith(1_000), await investorWith(1_000, { qualified: true })];
    for (const each of [anna, qualified])
      await platform.call(each, 'declareOtherInvestments', { amount: rubles(599_900) });

    expect(await refusalOf(invest(platform, anna, loan.id, rubles(200)))).toEqual({
      reason: 'yearly-limit',
      remaining: rubles(100),
    });
    expect(await refusalOf(invest(platform, qualified, loan.id, rubles(200)))).toBeNull();
    await platform.call(anna, 'declareOtherInvestments', { amount: 0 });
    expect(await refusalOf(invest(platform, anna, loan.id, rubles(200)))).toBeNull();
  });

  test('starts again at midnight in Moscow, and a refund restores the year that was charged', async ({
    platform,
  }) => {
    platform.now = Date.parse('2027-12-31T20:59:00Z');
    const { openLoan, investorWith, walletOf } = await arrangeInvesting(platform);
    const [loan, anna] = [await openLoan(), await investorWith(1_000)];
    await platform.call(anna, 'declareOtherInvestments', { amount: rubles(599_900) });
    await invest(platform, anna, loan.id, rubles(100));
    expect(await refusalOf(invest(platform, anna, loan.id, rubles(700)))).toEqual({
      reason: 'yearly-limit',
      remaining: 0,
    });

    platform.now = Date.parse('2027-12-31T21:00:00Z');
    await invest(platform, anna, loan.id, rubles(700));
    expect((await walletOf(anna)).investedByYear).toEqual({ 2027: rubles(100), 2028: rubles(700) });

    await platform.confirm(anna, 'cancelReservation', { loanId: loan.id });
    expect((await walletOf(anna)).investedByYear).toEqual({ 2027: 0, 2028: 0 });
  });
});

describe('the deadline', () => {
  test('closes a loan before the sweep has run, even to a code already sent', async ({ platform }) => {
    const { openLoan, investorWith } = await arrangeInvesting(platform);
    const [loan, anna] = [await openLoan(), await investorWith(1_000)];
    platform.now = loan.fundraisingEndsAt - 1_000;
    const investing = await platform.begin(anna, 'invest', { loanId: loan.id, amount: rubles(100) });

    platform.now = loan.fundraisingEndsAt;
    expect(await refusalOf(investing.confirm())).toEqual({ reason: 'loan-not-open' });
  });

  test('cancels an unfunded loan and refunds everyone once, when swept late and twice at once', async ({
    platform,
  }) => {
    const { openLoan, walletOf, reservationsOf, latest } = await arrangeInvesting(platform);
    const investors = await arrangeInvestors(platform, 120, { autoInvest: { ratings: ['A'] } });
    const loan = await openLoan({ rating: 'A' });
    await platform.backend.finishJobs();
    platform.now += 20 * DAY;
    const later = await openLoan();

    await Promise.all([platform.sweep('cancelUnfundedLoans'), platform.sweep('cancelUnfundedLoans')]);

    expect(await latest(loan)).toMatchObject({
      status: 'cancelled',
      cancelledBecause: 'deadline',
      investorsCount: 120,
    });
    expect(await latest(later)).toMatchObject({ status: 'fundraising' });
    expect(await walletOf(investors[0])).toMatchObject({
      available: rubles(10_000),
      investedByYear: { 2027: 0 },
    });
    expect(await reservationsOf(investors[0])).toMatchObject([{ status: 'refunded' }]);
    expect(await told(platform, 'loan-cancelled')).toEqual(
      [loan.borrowerId, ...investors.map(({ id }) => id)].sort(),
    );
  });
});
