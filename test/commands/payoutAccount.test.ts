import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { bankDetails } from '../../dev/driver/fictional';
import { acceptTerms, applyForLoan, offerTerms } from '../../dev/driver/loans';
import { repay, settlePayout } from '../../dev/driver/money';
import { addBorrower, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { refusalOf, test } from '../support/platform';
import { arrangeFundedLoan } from '../support/servicing';

const PAYOUT_ACCOUNT = bankDetails('company');

async function funded(platform: Platform) {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const { id: loanId } = await arrangeFundedLoan(platform, staff, [rubles(1000)], {
    borrower,
    account: PAYOUT_ACCOUNT,
  });
  const account = bankDetails('company');
  return {
    staff,
    loanId,
    account,
    beginChange: () => platform.begin(borrower, 'changePayoutAccount', { loanId, account }),
    order: async () => (await platform.call(staff, 'orderLoanPayout', { loanId })).payoutId,
    fail: (payoutId: string) => platform.call(staff, 'failPayout', { payoutId, cause: 'Счёт закрыт' }),
  };
}

test('the payout account is locked while a payout is in flight, and corrected after it fails', async ({
  platform,
}) => {
  const { loanId, account, beginChange, order, fail } = await funded(platform);
  const first = await order();
  expect(await refusalOf(beginChange())).toEqual({ reason: 'payout-account-locked' });

  await fail(first);
  await (await beginChange()).confirm();

  expect(await platform.store.need('loanFiles', loanId)).toMatchObject({ payoutFailure: null });
  expect(await platform.store.need('payouts', await order())).toMatchObject({ payee: account });
});

test('an account that is changed while the payout is being ordered is the one paid or is refused', async ({
  platform,
}) => {
  const { account, beginChange, order } = await funded(platform);
  const pending = await beginChange();
  const [refusal, payoutId] = await Promise.all([refusalOf(pending.confirm()), order()]);
  expect(await platform.store.need('payouts', payoutId)).toMatchObject({
    payee: refusal ? PAYOUT_ACCOUNT : account,
  });
});

test('the account can be changed again when the bank fails the return of an excess', async ({ platform }) => {
  const { staff, loanId, account, beginChange, order, fail } = await funded(platform);
  await settlePayout(platform, staff, await order());
  await repay(platform, staff, loanId, rubles(1200));
  const [excess] = await platform.store.list(
    platform.store.collection('payouts').where('kind', '==', 'excess'),
  );
  await fail(excess!.id);

  await (await beginChange()).confirm();

  const { payoutId } = await platform.call(staff, 'returnExcess', { loanId });
  expect(await platform.store.need('payouts', payoutId)).toMatchObject({
    amount: rubles(200),
    payee: account,
  });
});

test('the platform’s own account is no payout account', async ({ platform }) => {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const loanId = await applyForLoan(platform, borrower);
  const { bank: account } = await setUpOperator(platform, staff);
  const name = (command) => refusalOf(platform.confirm(borrower, command, { loanId, account }));

  await offerTerms(platform, staff, loanId);
  expect(await name('acceptTerms')).toEqual({ reason: 'operator-account' });
  await acceptTerms(platform, borrower, loanId);
  expect(await name('changePayoutAccount')).toEqual({ reason: 'operator-account' });
});
