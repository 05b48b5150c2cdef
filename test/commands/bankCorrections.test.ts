import { addDays, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { enterPayment } from '../../dev/driver/money';
import { readLoanState } from '../../dev/driver/servicing';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { stranger, test } from '../support/bank';
import { arrangeIssuedLoan, noticesTo } from '../support/servicing';

const cause = 'Отказ';

describe('an excess that staff failed, and that the bank paid after all, is not sent again', () => {
  async function failedExcess(platform, { staff }) {
    const { store } = platform;
    const { id: loanId } = await arrangeIssuedLoan(platform, staff, [rubles(1000)]);
    const overpay = () =>
      enterPayment(platform, staff, { to: 'loan', targetId: loanId, amount: rubles(1200) });
    const queued = () => store.list(store.collection('payouts').where('status', '==', 'queued'));
    await overpay();
    const [payment] = await store.list(store.collection('bankPayments').where('status', '==', 'credited'));
    const [excess] = await queued();
    await platform.call(staff, 'failPayout', { payoutId: excess.id, cause });
    return { loanId, paymentId: payment.id, line: paidOut(excess), overpay, queued };
  }

  test('when its payment has been reversed, and is posted anew', async ({ platform, desk }) => {
    const { paymentId, line, overpay, queued } = await failedExcess(platform, desk);
    const before = await desk.house('operator');
    await callSeconded(platform, desk.staff, 'reversePayment', { paymentId, cause });
    expect((await desk.import([line])).outcomes).toEqual({ charge: { count: 1, amount: rubles(200) } });
    await overpay();

    expect([await queued(), await desk.house('operator')]).toEqual([[], before]);
  });

  test('when a second order for it is then stopped', async ({ platform, desk }) => {
    const { loanId, line } = await failedExcess(platform, desk);
    const before = await desk.house('operator');
    const { payoutId } = await platform.call(desk.staff, 'returnExcess', { loanId });
    await desk.import([line]);

    expect(await platform.store.need('payouts', payoutId)).toMatchObject({ status: 'failed' });
    const { servicing } = await platform.store.need('loans', loanId);
    expect([servicing.waiting, await desk.house('operator')]).toEqual([0, before]);
  });
});

test('a borrower is told when the statement’s date leaves a payoff short', async ({ platform, desk }) => {
  const loan = await arrangeIssuedLoan(platform, desk.staff, [rubles(1000)], { rate: 36.5 });
  await platform.passDays(1);
  const transfer = paidIn(
    stranger,
    rubles(1000),
    (await platform.store.need('loanFiles', loan.id)).reference,
  );
  await platform.call(desk.staff, 'recordPayment', {
    ...transfer,
    to: 'loan',
    targetId: loan.id,
    payerAccount: transfer.payer.account,
    date: addDays(platform.today, -1),
  });
  expect(await readLoanState(platform, loan.id)).toMatchObject({ status: 'repaid' });
  await desk.import([transfer]);

  expect(await readLoanState(platform, loan.id)).toMatchObject({ status: 'active', payoff: rubles(1) });
  expect(await noticesTo(platform, loan.borrowerId)).toContainEqual(
    expect.objectContaining({ kind: 'repayment-received', short: rubles(1) }),
  );
});
