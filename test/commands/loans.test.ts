import { addDays, DAY, LOAN_LIMITS, rubles, stageOf } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { bankDetails } from '../../dev/driver/fictional';
import { acceptTerms, applyForLoan, offerTerms, publishLoan } from '../../dev/driver/loans';
import { addBorrower, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { outcomesOf, refusalOf, test, times } from '../support/platform';
import { noticesTo } from '../support/servicing';

const PAYOUT_ACCOUNT = bankDetails('company');

async function people(platform: Platform) {
  const staff = await addStaff(platform);
  return { staff, borrower: await addBorrower(platform, staff) };
}

async function application(platform: Platform) {
  const { staff, borrower } = await people(platform);
  const loanId = await applyForLoan(platform, borrower);
  return { staff, borrower, loanId, loan: () => platform.store.need('loans', loanId) };
}

async function accepted(platform: Platform) {
  const scene = await application(platform);
  await offerTerms(platform, scene.staff, scene.loanId);
  await acceptTerms(platform, scene.borrower, scene.loanId);
  return scene;
}

const allLoans = ({ store }: Platform) => store.list(store.collection('loans'));

const noticesOf = async (platform: Platform, userId: string) =>
  (await noticesTo(platform, userId)).map(({ kind }) => kind);

describe('applying', () => {
  test('the first application takes over the draft from the identity check', async ({ platform }) => {
    const { borrower } = await people(platform);
    const [draft] = await allLoans(platform);
    expect(draft).toMatchObject({ status: 'draft' });

    await applyForLoan(platform, borrower, { amount: rubles(2_000_000), purpose: '  Новая\nпечь ' });

    expect(await allLoans(platform)).toMatchObject([
      { id: draft?.id, status: 'review', amount: rubles(2_000_000), purpose: 'Новая печь' },
    ]);
  });

  test('takes 0.5 to 30 million over 3 to 36 months', async ({ platform }) => {
    const { borrower } = await people(platform);
    const outside = [
      { amount: rubles(500_000) - 1 },
      { amount: rubles(30_000_000) + 1 },
      { termMonths: 2 },
      { termMonths: 37 },
      { purpose: ' ' },
    ];
    for (const request of outside) {
      expect(await refusalOf(applyForLoan(platform, borrower, request))).toMatchObject({
        reason: 'invalid-input',
        field: Object.keys(request)[0],
      });
    }
    expect(
      await refusalOf(applyForLoan(platform, borrower, { amount: rubles(30_000_000), termMonths: 36 })),
    ).toBeNull();
  });

  test('needs an approved account that is not frozen', async ({ platform }) => {
    const { borrower } = await people(platform);
    await platform.store.guarded((work) => work.update('users', borrower.id, { kycStatus: 'pending' }));
    expect(await refusalOf(applyForLoan(platform, borrower))).toEqual({ reason: 'identity-not-approved' });
    await platform.store.guarded((work) =>
      work.update('users', borrower.id, { kycStatus: 'approved', frozen: true }),
    );
    expect(await refusalOf(applyForLoan(platform, borrower))).toEqual({ reason: 'account-frozen' });
  });

  test('of applications sent at once, one opens', async ({ platform }) => {
    const { staff, borrower } = await people(platform);
    await publishLoan(platform, staff, borrower);

    expect(await outcomesOf(times(3, () => applyForLoan(platform, borrower)))).toEqual({
      done: 1,
      'application-open': 2,
    });
    expect((await allLoans(platform)).map(({ status }) => status).sort()).toEqual(['fundraising', 'review']);
  });

  test('a repeated request gives the same loan', async ({ platform }) => {
    const { borrower } = await people(platform);
    const input = { requestId: 'again', amount: rubles(600_000), termMonths: 6, purpose: 'Склад' };
    const first = await platform.call(borrower, 'applyForLoan', input);
    expect(await platform.call(borrower, 'applyForLoan', input)).toEqual(first);
  });

  test('withdrawing makes room for another, up to the daily limit', async ({ platform }) => {
    const { borrower } = await people(platform);
    for (let sent = 0; sent < LOAN_LIMITS.applicationsADay; sent++)
      await platform.call(borrower, 'withdrawApplication', {
        loanId: await applyForLoan(platform, borrower),
      });

    expect(await refusalOf(applyForLoan(platform, borrower))).toEqual({ reason: 'too-many-applications' });
    platform.now += DAY;
    expect(await refusalOf(applyForLoan(platform, borrower))).toBeNull();
  });

  test('another borrower can do nothing with it', async ({ platform }) => {
    const { staff, loanId } = await accepted(platform);
    const other = await addBorrower(platform, staff);
    expect(
      await outcomesOf([
        platform.call(other, 'withdrawApplication', { loanId }),
        acceptTerms(platform, other, loanId),
        platform.confirm(other, 'changePayoutAccount', { loanId, account: PAYOUT_ACCOUNT }),
      ]),
    ).toEqual({ 'not-found': 3 });
  });

  test('a rejection gives its reason and ends the application', async ({ platform }) => {
    const { staff, borrower, loanId, loan } = await application(platform);
    await platform.call(staff, 'rejectApplication', { loanId, cause: 'Высокая долговая нагрузка' });

    expect(await loan()).toMatchObject({ status: 'rejected', rejectReason: 'Высокая долговая нагрузка' });
    expect(await noticesOf(platform, borrower.id)).toContain('application-rejected');
    expect(await refusalOf(offerTerms(platform, staff, loanId))).toEqual({ reason: 'application-closed' });
    expect(await applyForLoan(platform, borrower)).not.toBe(loanId);
  });
});

describe('terms', () => {
  test('are offered, then accepted, and only then published', async ({ platform }) => {
    const { staff, borrower, loanId, loan } = await application(platform);
    expect(await refusalOf(acceptTerms(platform, borrower, loanId))).toEqual({ reason: 'terms-not-offered' });
    await offerTerms(platform, staff, loanId, { rating: 'CC' });
    expect(await refusalOf(platform.call(staff, 'publishLoan', { loanId }))).toEqual({
      reason: 'terms-not-accepted',
    });
    await acceptTerms(platform, borrower, loanId);
    expect(await refusalOf(acceptTerms(platform, borrower, loanId))).toEqual({
      reason: 'terms-already-accepted',
    });
    await platform.call(staff, 'publishLoan', { loanId });

    expect(await loan()).toMatchObject({
      status: 'fundraising',
      macroRating: 'C',
      fundraisingEndsAt: platform.now + 14 * DAY,
    });
    expect((await noticesOf(platform, borrower.id)).slice(-2)).toEqual(['terms-offered', 'loan-published']);
    expect(await platform.store.list(platform.store.collection('jobs'))).toMatchObject([
      { task: { kind: 'auto-invest', loanId } },
    ]);
    expect(await refusalOf(platform.call(borrower, 'withdrawApplication', { loanId }))).toEqual({
      reason: 'application-closed',
    });
  });

  test('the fee in the quote is the fee kept, whatever the tariff does later', async ({ platform }) => {
    const { staff, borrower, loanId, loan } = await application(platform);
    const charge = (originationFeePercent: number) =>
      setUpOperator(platform, staff, { tariff: { originationFeePercent, sellerFeePercent: 0 } });
    await offerTerms(platform, staff, loanId);
    const stale = await platform.begin(borrower, 'acceptTerms', { loanId, account: PAYOUT_ACCOUNT });
    await charge(2.5);
    expect(await refusalOf(stale.confirm())).toMatchObject({
      reason: 'quote-changed',
      quote: { fee: rubles(12_500), payout: rubles(487_500) },
    });

    await acceptTerms(platform, borrower, loanId, PAYOUT_ACCOUNT);
    await charge(5);
    await platform.call(staff, 'publishLoan', { loanId });
    expect(await loan()).toMatchObject({ fee: rubles(12_500) });
    expect(await platform.store.need('loanFiles', loanId)).toMatchObject({ payoutAccount: PAYOUT_ACCOUNT });
  });

  test('a code does not accept terms that changed after it was sent', async ({ platform }) => {
    const { staff, borrower, loanId } = await application(platform);
    await offerTerms(platform, staff, loanId);
    const pending = await platform.begin(borrower, 'acceptTerms', { loanId, account: PAYOUT_ACCOUNT });
    await offerTerms(platform, staff, loanId, { rate: 31 });
    expect(await refusalOf(pending.confirm())).toMatchObject({
      reason: 'quote-changed',
      quote: { rate: 31 },
    });
  });

  test('need accepting again once changed, but not once saved unchanged', async ({ platform }) => {
    const { staff, loanId, loan } = await accepted(platform);
    await offerTerms(platform, staff, loanId);
    expect(stageOf(await loan())).toBe('accepted');
    await offerTerms(platform, staff, loanId, { rate: 24.01 });
    expect(await refusalOf(platform.call(staff, 'publishLoan', { loanId }))).toEqual({
      reason: 'terms-not-accepted',
    });
  });
});

describe('publishing', () => {
  test('a chosen last day ends at Moscow’s midnight, 1 to 60 days ahead', async ({ platform }) => {
    const { staff, loanId, loan } = await accepted(platform);
    const publish = (days: number) =>
      platform.call(staff, 'publishLoan', { loanId, lastDay: addDays(platform.today, days) });
    for (const days of [0, 61])
      expect(await refusalOf(publish(days))).toEqual({
        reason: 'deadline-out-of-range',
        earliest: '2027-03-02',
        latest: '2027-04-30',
      });
    await publish(60);
    expect((await loan()).fundraisingEndsAt).toBe(Date.parse('2027-04-30T23:59:59.999+03:00'));
  });

  test('is refused for a frozen borrower', async ({ platform }) => {
    const { staff, borrower, loanId } = await accepted(platform);
    await platform.store.guarded((work) => work.update('users', borrower.id, { frozen: true }));
    expect(await refusalOf(platform.call(staff, 'publishLoan', { loanId }))).toEqual({
      reason: 'borrower-blocked',
    });
  });

  test('racing a withdrawal, one of the two happens', async ({ platform }) => {
    const { staff, borrower, loanId, loan } = await accepted(platform);
    const race = [
      platform.call(staff, 'publishLoan', { loanId }),
      platform.call(borrower, 'withdrawApplication', { loanId }),
    ];
    expect(await outcomesOf(race)).toEqual({ done: 1, 'application-closed': 1 });
    const { status, publishedAt } = await loan();
    expect(status).toBe(publishedAt ? 'fundraising' : 'cancelled');
  });
});
