import { BUILT_IN_CALENDAR, DAY, payoutDeadline, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails, personInn } from '../../dev/driver/fictional';
import { invest } from '../../dev/driver/investing';
import { acceptTerms, applyForLoan, offerTerms } from '../../dev/driver/loans';
import { repay } from '../../dev/driver/money';
import { addBorrower, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { payDue, readLoanState } from '../../dev/driver/servicing';
import { arrangeInvesting } from '../support/investing';
import { outcomesOf, refusalOf, test, times } from '../support/platform';
import { arrangeFundedLoan, arrangeIssuedLoan, noticesTo, passTo } from '../support/servicing';

const reason = 'Отчётность не подтвердилась';
const statusOf = async ({ store }: Platform, loanId: string) => (await store.need('loans', loanId)).status;

describe('stopping a raise', () => {
  test('refunds everyone once, however it is repeated, and only the file has the reason', async ({
    platform,
  }) => {
    const { staff, openLoan, investorWith, walletOf } = await arrangeInvesting(platform);
    const { id: loanId, borrowerId } = await openLoan();
    const investors = [await investorWith(5_000), await investorWith(5_000)];
    for (const investor of investors) await invest(platform, investor, loanId, rubles(3_000));
    const stop = (requestId: string) =>
      platform.call(staff, 'stopFundraising', { loanId, reason, requestId });

    expect(await outcomesOf(times(2, () => stop('one')))).toEqual({ done: 2 });
    expect(await refusalOf(stop('two'))).toEqual({ reason: 'loan-not-raising' });
    await platform.backend.finishJobs();

    for (const investor of investors)
      expect(await walletOf(investor)).toMatchObject({ available: rubles(5_000), reserved: 0 });
    const loan = await platform.store.need('loans', loanId);
    expect(loan).toMatchObject({ status: 'cancelled', cancelledBecause: 'staff' });
    expect(JSON.stringify(loan)).not.toContain(reason);
    expect(await platform.store.need('loanFiles', loanId)).toMatchObject({ cancelReason: reason });
    expect(
      (await noticesTo(platform, borrowerId)).filter(({ kind }) => kind === 'loan-cancelled'),
    ).toHaveLength(1);
  });

  test('against the investment that fills the loan, exactly one wins', async ({ platform }) => {
    const { staff, openLoan, investorWith, walletOf } = await arrangeInvesting(platform);
    const { id: loanId, amount } = await openLoan({ amount: rubles(5_000) });
    const investor = await investorWith(5_000);
    const order = await platform.begin(investor, 'invest', { loanId, amount });

    const outcomes = await outcomesOf([
      order.confirm(),
      platform.call(staff, 'stopFundraising', { loanId, reason }),
    ]);
    await platform.backend.finishJobs();

    expect(outcomes.done).toBe(1);
    const { reserved } = await walletOf(investor);
    expect([
      ['funded', amount],
      ['cancelled', 0],
    ]).toContainEqual([await statusOf(platform, loanId), reserved]);
  });
});

describe('a funded loan', () => {
  test('has three working days after a failed payout, even once the account is corrected', async ({
    platform,
  }) => {
    const staff = await addStaff(platform);
    const borrower = await addBorrower(platform, staff);
    const { id: loanId } = await arrangeFundedLoan(platform, staff, [rubles(1_000)], { borrower });
    const { payoutId } = await platform.call(staff, 'orderLoanPayout', { loanId });
    await passTo(platform, '2027-03-12'); // A Friday, eleven days on.
    await platform.call(staff, 'failPayout', { payoutId, cause: 'Счёт закрыт' });
    await platform.confirm(borrower, 'changePayoutAccount', { loanId, account: bankDetails('company') });

    await passTo(platform, '2027-03-17');
    expect(await statusOf(platform, loanId)).toBe('funded');
    await passTo(platform, '2027-03-18');
    expect(await statusOf(platform, loanId)).toBe('cancelled');
  });

  test('keeps its ten days after an early failure', () => {
    const fundedAt = Date.parse('2027-03-01T12:00:00+03:00');
    expect(payoutDeadline({ fundedAt }, { payoutFailedOn: '2027-03-02' }, BUILT_IN_CALENDAR)).toBe(
      fundedAt + 10 * DAY,
    );
  });

  test('is either paid out or cancelled when the order meets the sweep', async ({ platform }) => {
    const staff = await addStaff(platform);
    const { id: loanId } = await arrangeFundedLoan(platform, staff, [rubles(1_000)]);
    platform.now += 11 * DAY;
    const [refusal] = await Promise.all([
      refusalOf(platform.call(staff, 'orderLoanPayout', { loanId })),
      platform.sweep('cancelUnissuedLoans'),
    ]);
    expect(await statusOf(platform, loanId)).toBe(refusal ? 'cancelled' : 'funded');
  });

  test('of a frozen borrower is not paid out, and its cancellation keeps the reason', async ({
    platform,
  }) => {
    const staff = await addStaff(platform);
    const { id: loanId, borrowerId } = await arrangeFundedLoan(platform, staff, [rubles(1_000)]);
    await platform.call(staff, 'freezeClient', { userId: borrowerId, cause: reason });
    expect(await refusalOf(platform.call(staff, 'orderLoanPayout', { loanId }))).toEqual({
      reason: 'borrower-blocked',
    });
    await platform.call(staff, 'cancelFundedLoan', { loanId, reason });
    expect(await platform.store.need('loanFiles', loanId)).toMatchObject({ cancelReason: reason });
  });
});

test('a debt past 5,000,000 ₽ needs two people, however it is split', async ({ platform }) => {
  const [staff, colleague] = [await addStaff(platform), await addStaff(platform, ['credit'])];
  const inn = personInn();
  const [borrower, sister] = [
    await addBorrower(platform, staff, { inn }),
    await addBorrower(platform, staff, { inn }),
  ];
  const terms = await arrangeIssuedLoan(platform, staff, [rubles(100_000)], { borrower });
  const offer = (loanId: string) => platform.call(staff, 'offerTerms', { ...terms, amount: null, loanId });

  expect(await offer(await applyForLoan(platform, sister, { amount: rubles(4_900_000) }))).toBeNull();
  const loanId = await applyForLoan(platform, borrower, { amount: rubles(500_000) });
  const proposal = await offer(loanId);
  expect(await platform.store.need('approvals', proposal.approvalId)).toMatchObject({
    before: { debt: rubles(5_000_000) },
    after: { debt: rubles(5_500_000) },
  });
  expect(await refusalOf(acceptTerms(platform, borrower, loanId))).toEqual({ reason: 'terms-not-offered' });
  await platform.call(colleague, 'approveProposal', proposal);
  expect(await platform.store.need('loans', loanId)).toMatchObject({ rate: terms.rate });
});

describe('a borrower in debt', () => {
  test('has no loan published, even through another company', async ({ platform }) => {
    const staff = await addStaff(platform);
    const inn = personInn();
    const debtor = await addBorrower(platform, staff, { inn });
    const borrower = await addBorrower(platform, staff, { inn, company: { name: 'ООО «Второе дело»' } });
    const old = await arrangeIssuedLoan(platform, staff, [rubles(100_000)], { borrower: debtor });
    const { reference } = await platform.store.need('loanFiles', old.id);
    async function accepted() {
      const loanId = await applyForLoan(platform, borrower);
      await offerTerms(platform, staff, loanId);
      await acceptTerms(platform, borrower, loanId);
      return () => refusalOf(platform.call(staff, 'publishLoan', { loanId }));
    }

    const publish = await accepted();
    await passTo(platform, '2027-04-02');
    expect(await publish()).toEqual({
      reason: 'borrower-in-debt',
      debt: 'arrears',
      borrower: borrower.name,
      debtor: debtor.name,
      reference,
    });
    await payDue(platform, staff, old.id);
    expect(await publish()).toMatchObject({ debt: 'late-charge' });
    await repay(platform, staff, old.id, (await readLoanState(platform, old.id)).lateCharge);
    await passTo(platform, '2027-05-04'); // The pay-by day of 1 May's installment.
    expect(await publish()).toBeNull();

    await passTo(platform, '2027-09-01');
    const publishAnother = await accepted();
    expect(await publishAnother()).toMatchObject({ debt: 'default' });
  });

  test('is stopped at every step of a payout', async ({ platform }) => {
    const [staff, colleague] = [await addStaff(platform), await addStaff(platform)];
    await setUpOperator(platform, staff, { approver: colleague, tariff: { lateChargeRate: 0 } });
    const borrower = await addBorrower(platform, staff);
    const old = await arrangeIssuedLoan(platform, staff, [rubles(100_000)], { borrower });
    await passTo(platform, '2027-04-02');
    const amount = (await readLoanState(platform, old.id)).schedule.regular;
    let paymentId = await repay(platform, staff, old.id, amount);
    const { id: loanId } = await arrangeFundedLoan(platform, staff, [rubles(1_000)], { borrower });

    async function onlyOncePaid(step) {
      await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: reason });
      expect(await refusalOf(step())).toMatchObject({ reason: 'borrower-in-debt', debt: 'arrears' });
      paymentId = await repay(platform, staff, old.id, amount);
      return step();
    }
    const { payoutId } = await onlyOncePaid(() => platform.call(staff, 'orderLoanPayout', { loanId }));
    const batch = await onlyOncePaid(() =>
      callSeconded(platform, staff, 'createBatch', { payoutIds: [payoutId] }),
    );
    await onlyOncePaid(() => platform.call(staff, 'exportBatch', batch));
  });
});
