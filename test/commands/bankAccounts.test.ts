import { addDays, rubles, savedAccount } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { directoryFile, loadDirectory } from '../../dev/driver/directory';
import { bankDetails, FICTIONAL_BANKS, fictionalBank } from '../../dev/driver/fictional';
import { applyForLoan, offerTerms } from '../../dev/driver/loans';
import { deposit, saveAccount } from '../../dev/driver/money';
import { addBorrower, addInvestor } from '../../dev/driver/people';
import { test } from '../support/bank';
import { refusalOf } from '../support/platform';
import { arrangeFundedLoan } from '../support/servicing';

const { usual, other, closed } = FICTIONAL_BANKS;
const POOLED = { ...bankDetails(), account: '30232810300000000015' };

describe('an account of one’s own', () => {
  test('is of its holder’s kind', async ({ platform, desk: { staff, investor } }) => {
    const company = await addInvestor(platform, staff, { company: {} });
    const borrower = await addBorrower(platform, staff);
    const loanId = await applyForLoan(platform, borrower);
    await offerTerms(platform, staff, loanId);

    for (const [holder, attempt] of [
      ['person', () => platform.begin(investor, 'saveBankAccount', POOLED)],
      ['person', () => platform.begin(investor, 'saveBankAccount', bankDetails('company'))],
      ['company', () => platform.begin(company, 'saveBankAccount', bankDetails('person'))],
      ['company', () => platform.begin(borrower, 'acceptTerms', { loanId, account: bankDetails('person') })],
      ['company', () => platform.call(staff, 'proposeBankDetails', POOLED)],
    ] as const)
      expect(await refusalOf(attempt())).toEqual({ reason: 'not-own-account', holder });
  });

  test.for([
    ['a pooled account', POOLED],
    ['another bank’s correspondent account', { ...bankDetails(), corrAccount: other.corrAccount }],
  ] as const)('is not paid if it was saved with %s', async ([, old], { platform, desk }) => {
    const { staff, investor } = desk;
    const queued = await desk.withdrawal();
    const loan = await arrangeFundedLoan(platform, staff, [rubles(500_000)]);
    await platform.store.transact(async (work) => {
      work.update('profiles', investor.id, { bankAccount: old.account, bankCorrAccount: old.corrAccount });
      work.update('payouts', queued.id, { payee: { ...queued.payee, ...old } });
      work.update('loanFiles', loan.id, { payoutAccount: old });
    });
    await deposit(platform, staff, investor, rubles(500));

    expect(await refusalOf(platform.begin(investor, 'withdraw', { amount: rubles(500) }))).toEqual({
      reason: 'saved-account-unfit',
    });
    expect(await refusalOf(platform.call(staff, 'createBatch', { payoutIds: [queued.id] }))).toEqual({
      reason: 'payee-account-unfit',
      payee: investor.name,
    });
    expect(await refusalOf(platform.call(staff, 'orderLoanPayout', { loanId: loan.id }))).toEqual({
      reason: 'payee-account-unfit',
      payee: loan.companyName,
    });
  });
});

describe('the BIK directory', () => {
  test('decides a listed bank’s details, and leaves any other to be typed', async ({
    platform,
    desk: { colleague, investor },
  }) => {
    await loadDirectory(platform, colleague);
    const saved = async (named: { bik: string; account: string; bankName?: string }) => {
      await platform.confirm(investor, 'saveBankAccount', named);
      return savedAccount(await platform.store.need('profiles', investor.id));
    };
    const listed = bankDetails('person', 5, other);
    const unlisted = bankDetails('person', 6, fictionalBank('049999321', 'АО «Новый»', ''));

    expect(await saved({ bik: listed.bik, account: listed.account })).toEqual(listed);
    expect(await saved({ ...listed, bankName: 'Мой банк' })).toEqual(listed);
    expect(await saved(unlisted)).toEqual(unlisted);
    expect(await refusalOf(saved({ bik: unlisted.bik, account: unlisted.account }))).toEqual({
      reason: 'bank-not-listed',
    });
    expect(await refusalOf(saved(bankDetails('person', 7, closed)))).toEqual({ reason: 'bank-closed' });
  });

  test('is replaced by a newer file, but not by an older one', async ({
    platform,
    desk: { staff, investor },
  }) => {
    const { store, today } = platform;
    const tomorrow = addDays(today, 1);
    await loadDirectory(platform, staff);
    await saveAccount(platform, investor);
    await deposit(platform, staff, investor, rubles(500));

    const newer = [{ ...usual, closed: true }, other];
    await Promise.all([1, 2].map(() => loadDirectory(platform, staff, directoryFile(tomorrow, newer))));
    expect(await refusalOf(loadDirectory(platform, staff))).toEqual({
      reason: 'directory-outdated',
      day: today,
      loaded: tomorrow,
    });
    expect(await store.list(store.collection('banks'))).toEqual(newer);
    expect(await store.need('directory', 'current')).toMatchObject({ day: tomorrow, count: 2 });
    expect(await refusalOf(platform.begin(investor, 'withdraw', { amount: rubles(500) }))).toEqual({
      reason: 'bank-closed',
    });
  });

  test('gives an order both cities, for accounts saved before it was loaded', async ({
    platform,
    desk: { staff, investor },
  }) => {
    await deposit(platform, staff, investor, rubles(500));
    await saveAccount(platform, investor, bankDetails('person', 5, other));
    const { payoutId } = await platform.confirm(investor, 'withdraw', { amount: rubles(500) });
    const { batchId } = await callSeconded(platform, staff, 'createBatch', { payoutIds: [payoutId] });
    await loadDirectory(platform, staff);

    const { base64 } = await platform.call(staff, 'exportBatch', { batchId });
    expect(new TextDecoder('windows-1251').decode(Buffer.from(base64, 'base64')).split('\r\n')).toEqual(
      expect.arrayContaining(['ПлательщикБанк2=г. Заозёрск', 'ПолучательБанк2=г. Верхнереченск']),
    );
  });
});
