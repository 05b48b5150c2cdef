import { LOAN_LIMITS, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { bankDetails } from '../../dev/driver/fictional';
import { acceptTerms, applyForLoan, offerTerms, TERMS } from '../../dev/driver/loans';
import { addBorrower, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { refusalOf, test } from '../support/platform';
import { noticesTo } from '../support/servicing';

async function arrange(platform: Platform, request = {}) {
  const { store } = platform;
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const loanId = await applyForLoan(platform, borrower, request);
  return {
    staff,
    borrower,
    loanId,
    loan: () => store.need('loans', loanId),
    file: () => store.need('loanFiles', loanId),
    offer: (terms: object) => platform.call(staff, 'offerTerms', { ...TERMS, ...terms, loanId }),
    ask: async (question: string) =>
      (await platform.call(staff, 'askBorrower', { loanId, question })).questionId,
    answer: (questionId: string, answer: string, as = borrower) =>
      platform.call(as, 'answerQuestion', { loanId, questionId, answer }),
    async questionMessages() {
      await platform.sweep('deliverNotices');
      return platform.inbox.filter(({ text }) => text.includes('вопрос'));
    },
  };
}

test('what is declared is optional, and stays off the loan that investors will read', async ({
  platform,
}) => {
  const declared = { ...TERMS.financials, annualProfit: -1, industry: 'retail', region: '16' };
  const { loan, file } = await arrange(platform, { declared });
  expect((await file()).declared).toEqual(declared);
  expect(JSON.stringify(await loan())).not.toMatch(/retail|annualProfit/);

  expect((await (await arrange(platform, { declared: undefined })).file()).declared).toBeNull();
  expect(await refusalOf(arrange(platform, { declared: { ...declared, region: '00' } }))).toMatchObject({
    field: 'declared.region',
  });
});

describe('a question', () => {
  test('is sent once, without its text, and each of two has its own answer', async ({ platform }) => {
    const { borrower, ask, answer, file, questionMessages } = await arrange(platform);
    const first = await ask('Кто арендодатель?');
    expect(await ask('Кто арендодатель?')).toBe(first);
    expect(await questionMessages()).toMatchObject([
      { to: borrower.identifier, text: expect.not.stringContaining('арендодатель') },
    ]);
    expect(await noticesTo(platform, borrower.id)).toContainEqual(
      expect.objectContaining({ kind: 'question-asked' }),
    );

    const second = await ask('Есть ли лизинг?');
    await Promise.all([answer(second, 'Нет'), answer(first, 'ООО «Склад»')]);
    expect((await file()).questions).toMatchObject([
      { text: 'Кто арендодатель?', answer: { text: 'ООО «Склад»' } },
      { text: 'Есть ли лизинг?', answer: { text: 'Нет' } },
    ]);
  });

  test('keeps its first answer, which only its borrower gives', async ({ platform }) => {
    const { staff, ask, answer, file } = await arrange(platform);
    const id = await ask('Есть ли лизинг?');
    expect(await refusalOf(answer(id, 'Да', await addBorrower(platform, staff)))).toEqual({
      reason: 'not-found',
    });
    expect(await refusalOf(answer('other', 'Да'))).toEqual({ reason: 'not-found' });
    expect(await refusalOf(answer(id, ' \n'))).toMatchObject({ field: 'answer', problem: 'required' });

    await answer(id, 'Нет');
    expect(await refusalOf(answer(id, 'Нет '))).toBeNull();
    expect(await refusalOf(answer(id, 'Да'))).toEqual({ reason: 'question-answered' });
    expect((await file()).questions).toMatchObject([{ answer: { text: 'Нет' } }]);
  });

  test.for(['withdrawn', 'rejected'])('lapses when the application is %s', async (end, { platform }) => {
    const { staff, borrower, loanId, ask, answer, questionMessages } = await arrange(platform);
    const id = await ask('Есть ли лизинг?');
    if (end === 'withdrawn') await platform.call(borrower, 'withdrawApplication', { loanId });
    else await platform.call(staff, 'rejectApplication', { loanId, cause: 'Долг' });

    expect(await refusalOf(answer(id, 'Нет'))).toEqual({ reason: 'application-closed' });
    expect(await refusalOf(ask('А залог?'))).toEqual({ reason: 'application-closed' });
    expect(await questionMessages()).toEqual([]);
  });

  test('is refused past the limit', async ({ platform }) => {
    const { loanId, ask } = await arrange(platform);
    const questions = Array(LOAN_LIMITS.questions - 1).fill({ id: 'q', text: '?', askedAt: 1, answer: null });
    await platform.store.guarded((work) => work.update('loanFiles', loanId, { questions }));
    await ask('Последний');
    expect(await refusalOf(ask('Лишний'))).toEqual({ reason: 'too-many-questions', most: 20 });
  });
});

describe('a counter-offer', () => {
  const asked = { amount: rubles(8_000_000), termMonths: 24 };
  const offered = { amount: rubles(3_000_000), termMonths: 6 };

  test('sets the fee and the need for two people, and keeps what was asked', async ({ platform }) => {
    const { staff, borrower, loanId, offer, loan, file } = await arrange(platform, asked);
    await setUpOperator(platform, staff, { tariff: { originationFeePercent: 4, sellerFeePercent: 0 } });
    expect(await offer(offered)).toBeNull();
    await offer({ rate: 25 });
    await acceptTerms(platform, borrower, loanId);
    expect(await loan()).toMatchObject({ ...offered, rate: 25, fee: rubles(120_000) });
    expect((await file()).asked).toEqual(asked);

    expect(await refusalOf(offer({ amount: asked.amount + 1 }))).toEqual({
      reason: 'more-than-asked',
      asked: asked.amount,
    });
    const proposal = await offer(asked);
    expect(await platform.store.need('approvals', proposal.approvalId)).toMatchObject({
      before: offered,
      after: { ...asked, debt: asked.amount },
    });
    expect(await loan()).toMatchObject(offered);
    await platform.call(await addStaff(platform, ['credit']), 'approveProposal', proposal);
    expect(await loan()).toMatchObject({ ...asked, termsAcceptedAt: null, fee: 0 });
  });

  test('voids the borrower’s code, and a colleague’s view, of the earlier sum', async ({ platform }) => {
    const { staff, borrower, loanId, offer } = await arrange(platform, asked);
    await offer(offered);
    const order = await platform.begin(borrower, 'acceptTerms', { loanId, account: bankDetails('company') });
    expect(order.quote).toMatchObject(offered);

    await offerTerms(platform, staff, loanId, { amount: rubles(2_000_000) });
    expect(await refusalOf(order.confirm())).toMatchObject({
      reason: 'quote-changed',
      quote: { amount: rubles(2_000_000) },
    });
    expect(await refusalOf(offer({ rate: 30, seen: offered }))).toEqual({ reason: 'record-changed' });
  });
});

test('a memo is in its own document and no other, and is not saved over a colleague’s', async ({
  platform,
}) => {
  const { store } = platform;
  const { staff, loanId, offer } = await arrange(platform, { amount: rubles(8_000_000) });
  const save = (memo: string, text: string | null) =>
    platform.call(staff, 'saveMemo', { loanId, memo, seen: { text } });
  await save('Директор номинальный', null);
  await offer({});
  expect(await refusalOf(save('Всё хорошо', null))).toEqual({ reason: 'record-changed' });
  expect(await store.need('creditMemos', loanId)).toMatchObject({ text: 'Директор номинальный' });

  const names = ['auditTrail', 'approvals', 'requests', 'loans', 'loanFiles', 'notifications'] as const;
  const elsewhere = JSON.stringify(
    await Promise.all(names.map((name) => store.list(store.collection(name)))),
  );
  expect(elsewhere).toContain('saveMemo');
  expect(elsewhere).not.toContain('номинальный');
});
