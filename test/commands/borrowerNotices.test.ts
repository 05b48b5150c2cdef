import { formatRubles, rubles, totalOf } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { applyForLoan, offerTerms } from '../../dev/driver/loans';
import { repay } from '../../dev/driver/money';
import { addBorrower, addStaff } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { payDue, payOff, readLoanState } from '../../dev/driver/servicing';
import { test } from '../support/platform';
import { prepayPart } from '../support/rescheduling';
import { arrangeFundedLoan, arrangeIssuedLoan, passTo } from '../support/servicing';

const cause = 'Только для приложения';

async function arrange(platform: Platform, language) {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(
    platform,
    staff,
    language === 'ru' ? { identifier: '+79000001234' } : {},
  );
  await platform.store.guarded((work) => work.set('preferences', { id: borrower.id, language }));

  /** What has been sent to the borrower since the last look. */
  async function sent() {
    await platform.sweep('deliverNotices');
    const mine = platform.inbox.splice(0).filter(({ to }) => to === borrower.identifier);
    const texts = mine.map(({ text }) => text).filter((text) => /^(Лепта|Lepta):/.test(text));
    expect(texts.join()).not.toContain(cause);
    return texts;
  }
  async function issue() {
    const { id } = await arrangeIssuedLoan(platform, staff, [rubles(100_000)], { borrower });
    await sent();
    return id;
  }
  const expectSent = async (ru: string, en: string) =>
    expect(await sent()).toContainEqual(expect.stringContaining({ ru, en }[language]));
  return { staff, borrower, sent, issue, expectSent, money: (amount) => formatRubles(amount, language) };
}

test.for(['ru', 'en'])(
  'each turn before the issue is sent in its own words: %s',
  async (language, { platform }) => {
    const { staff, borrower, expectSent } = await arrange(platform, language);
    const rejected = await applyForLoan(platform, borrower);
    await offerTerms(platform, staff, rejected);
    await expectSent('условия займа готовы', 'terms of your loan are ready');
    await platform.call(staff, 'rejectApplication', { loanId: rejected, cause });
    await expectSent('заявка на заём отклонена', 'application was rejected');

    const { id: loanId } = await arrangeFundedLoan(platform, staff, [rubles(1_000)], { borrower });
    const { payoutId } = await platform.call(staff, 'orderLoanPayout', { loanId });
    await platform.call(staff, 'failPayout', { payoutId, cause });
    await expectSent('перевод на ваш счёт не прошёл', 'did not go through');
    await platform.call(staff, 'cancelFundedLoan', { loanId, reason: cause });
    await expectSent('заём отменён', 'loan is cancelled');
  },
);

test.for(['ru', 'en'])('so is each turn of a loan that goes wrong: %s', async (language, { platform }) => {
  const { staff, issue, expectSent, money } = await arrange(platform, language);
  const loanId = await issue();
  await passTo(platform, '2027-04-01');
  const due = totalOf((await readLoanState(platform, loanId)).unpaid[0]);
  const paymentId = await repay(platform, staff, loanId, due - 657_54);
  await expectSent(`не хватает ${money(657_54)}`, `${money(657_54)} short`);
  await callSeconded(platform, staff, 'reversePayment', { paymentId, cause });
  await expectSent(`${money(due - 657_54)} по займу отменено`, 'was reversed');
  await passTo(platform, '2027-04-03');
  await expectSent('пока не зачислен', 'has not been credited');

  const terms = { loanId, months: 18, holidayMonths: 2, reason: cause };
  await platform.call(
    await addStaff(platform),
    'approveProposal',
    await platform.call(staff, 'proposeRestructuring', terms),
  );
  await expectSent('предложен новый график', 'offered a new repayment schedule');
  await platform.call(staff, 'declineRestructuring', { loanId, reason: cause });
  await expectSent('в реструктуризации отказано', 'restructuring was declined');
  await platform.call(staff, 'postDefault', { loanId, reason: cause });
  await expectSent('наступил дефолт', 'is in default');

  const { payoff, lateCharge } = await readLoanState(platform, loanId);
  await repay(platform, staff, loanId, payoff - lateCharge);
  await expectSent(`осталось уплатить пени: ${money(lateCharge)}`, `${money(lateCharge)} is still owed`);
});

test('a payoff sends one message, that the loan is repaid', async ({ platform }) => {
  const { staff, issue, sent } = await arrange(platform, 'en');
  await payOff(platform, staff, await issue());
  expect(await sent()).toEqual([
    expect.stringMatching(/^Lepta: your loan is repaid in full\. Thank you! Loan: .* of 01\.03\.2027\.$/),
  ]);
});

test('a rescheduled loan has one reminder a month, which names the pay-by day', async ({ platform }) => {
  const { staff, borrower, issue, sent } = await arrange(platform, 'en');
  const loanId = await issue();
  await passTo(platform, '2027-03-29');
  expect(await sent()).toEqual([expect.stringContaining('by 01.04.2027')]);

  // The prepayment becomes the first row, and April's installment the second.
  const paymentId = await prepayPart(platform, staff, borrower, loanId, rubles(30_000));
  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loanId);
  expect(await sent()).toEqual([]);
  await passTo(platform, '2027-04-28');
  expect(await sent()).toEqual([expect.stringContaining('by 04.05.2027')]);

  // Without it, June's installment takes the number that May's was reminded under.
  await callSeconded(platform, staff, 'reversePayment', { paymentId, cause });
  await payDue(platform, staff, loanId, '2027-05-01');
  await repay(platform, staff, loanId, rubles(500));
  await sent();
  await passTo(platform, '2027-05-29');
  expect(await sent()).toEqual([expect.stringContaining('by 01.06.2027')]);
});

test('a shortfall that the next transfer has made up is not sent', async ({ platform }) => {
  const { staff, issue, sent } = await arrange(platform, 'en');
  const loanId = await issue();
  await passTo(platform, '2027-04-01');
  await sent();
  const due = totalOf((await readLoanState(platform, loanId)).unpaid[0]);
  await repay(platform, staff, loanId, rubles(1_000));
  await repay(platform, staff, loanId, due - rubles(1_000));
  expect(await sent()).toEqual([]);
});
