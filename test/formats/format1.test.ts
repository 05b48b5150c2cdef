import { rubles, transferKey, spendable } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { invest } from '../../dev/driver/investing';
import { acceptTerms } from '../../dev/driver/loans';
import { buyOffer, listPosition } from '../../dev/driver/market';
import type { Meter } from '../../dev/driver/meter';
import { repay, settlePayout } from '../../dev/driver/money';
import { credentialsOf, type Platform } from '../../dev/driver/platform';
import { issueLoan, payDue, payOff } from '../../dev/driver/servicing';
import { arrangeLoan } from '../support/loans';
import { refusalOf, test } from '../support/platform';
import { positionIdOf } from '../support/servicing';
import { expectNothingLost, openFrozen, readFrozen } from './frozen';
import { dyingAfterFirstChange, migrateInSmallPages } from './migrating';
import { gainOf, payOnTimeUntil, receivedFrom, statusOf } from './playing';

// It stands at 16 March 2027. Its issued loans are under the smallest application, so that a few investors fill them.
const frozen = readFrozen(1);
const { people, loans, ids } = frozen;
const { admin, treasurer, credit, compliance, investor, trader, company, automatic } = people;
const holders = [investor, trader, company, automatic, people.frozen];

/** Sends a stored request again, word for word. */
const resend = ({ backend }: Platform, command, { by, data }) =>
  backend.call(command, credentialsOf(people[by]), data);

async function expectStandstill(platform: Platform, metered: Meter) {
  const { backend } = platform;
  const { writes } = await metered.measure(async () => {
    const withdrawal = resend(platform, 'withdraw', frozen.unconfirmed.withdraw);
    expect(await refusalOf(withdrawal)).toEqual({ reason: 'upgrading' });
    const settlement = settlePayout(platform, treasurer, ids.loanPayout);
    expect(await refusalOf(settlement)).toEqual({ reason: 'upgrading' });
    await Promise.allSettled([
      backend.finishJobs(),
      ...Object.values(backend.sweeps).map(({ run }) => run()),
    ]);
  });
  expect(writes).toBe(0);
  expect(platform.inbox).toEqual([]);
}

async function migrateWithOneDeath(platform: Platform, metered: Meter) {
  const { connection } = metered;
  const versions = async () =>
    (await connection.read(Object.keys(frozen.documents))).map(({ updateTime }) => updateTime?.valueOf());
  await expectStandstill(platform, metered);

  const dying = dyingAfterFirstChange(connection, frozen.documents);
  await expect(migrateInSmallPages(platform, dying)).rejects.toThrow();
  await expectStandstill(platform, metered);
  const partWay = await versions();

  await migrateInSmallPages(platform);
  const finished = await versions();
  expect(finished).not.toEqual(partWay);

  await migrateInSmallPages(platform);
  expect(await versions()).toEqual(finished);
}

async function expectDefaultReasonsOnlyInNotes({ store }: Platform) {
  const textOf = async (name) => JSON.stringify(await store.list(store.collection(name)));
  for (const reason of ['Заёмщик прекратил деятельность', 'Подано заявление о банкротстве']) {
    expect(await textOf('loans')).not.toContain(reason);
    expect(await textOf('collectionNotes')).toContain(reason);
  }
}

async function expectClientsAndSumsInTheTrail({ store }: Platform) {
  const entries = await store.list(store.collection('auditTrail'));
  const ofMoney = /^(record|reverse|assign)Payment$|Payout$|^(create|export)Batch$/;
  for (const { command, clients, amount, subjects } of entries.filter((each) => ofMoney.test(each.command))) {
    expect(amount, command).toBeGreaterThan(0);
    expect(subjects, command).toEqual(expect.arrayContaining(clients.map(({ id }) => id)));
  }
  for (const entry of entries.filter(({ command }) => command === 'reversePayment')) {
    const { amount, target } = frozen.documents[`bankPayments/${entry.subjects[0]}`];
    expect(entry).toMatchObject({ amount, clients: [{ name: target.name }] });
  }
}

async function repeatFinishedRequests(platform: Platform, metered: Meter) {
  const { writes } = await metered.measure(async () => {
    for (const [command, request] of Object.entries(frozen.finished))
      expect(await resend(platform, command, request), command).toEqual(request.reply);
  });
  expect(writes).toBe(0);
}

async function confirmWithOldCodes(platform: Platform) {
  const confirm = (command: string) => () => resend(platform, command, frozen.unconfirmed[command]);
  expect(await gainOf(platform, investor, confirm('withdraw'))).toBe(-rubles(1_000));
  expect(await gainOf(platform, trader, confirm('invest'))).toBe(-rubles(3_000));
  expect(await gainOf(platform, trader, confirm('buyOffer'))).toBe(-frozen.unconfirmed.buyOffer.quote.total);

  const { token } = await platform.call(null, 'verifyCode', frozen.signIn);
  expect(token).toContain(company.id);
}

async function finishPendingWork(platform: Platform) {
  // The job that shares this loan's first installment died with three of its five holders paid.
  const shares = () => Promise.all(holders.map((holder) => receivedFrom(platform, loans.halfPaid, holder)));
  const paidEarlier = (await shares()).filter(({ principal }) => principal > 0);
  expect(paidEarlier).toHaveLength(3);

  await platform.sweep();

  expect(await shares()).toEqual(expect.arrayContaining(paidEarlier));
  expect((await shares()).filter(({ principal }) => principal > 0)).toHaveLength(5);
  // A sixth of 20,000 ₽, and 28 days at 18%.
  const installment = { principal: 3_333_33, interest: 276_16 };
  expect(await receivedFrom(platform, loans.halfPaid, ...holders)).toMatchObject(installment);

  expect(await receivedFrom(platform, loans.refunding, investor)).toMatchObject({ refund: rubles(2_500) });
  expect(await receivedFrom(platform, loans.refunding, trader)).toMatchObject({ refund: rubles(4_000) });

  const { store } = platform;
  const issued = await store.list(store.collection('positions').where('loanId', '==', loans.issuing));
  const lent = issued.map(({ principalOutstanding }) => principalOutstanding).sort((a, b) => a - b);
  expect(lent).toEqual([3_000, 5_500, 7_500].map(rubles));

  const notified = platform.inbox.map(({ to }) => to).sort();
  expect(notified).toEqual([people.borrower.identifier, people.rejected.identifier]);
}

async function settlePayoutsInFlight(platform: Platform) {
  // The statement has a deposit, and pays the withdrawal of the exported batch.
  const imported = await gainOf(platform, trader, async () => {
    await platform.call(treasurer, 'confirmStatement', { importId: ids.previewedStatement });
    await platform.backend.finishJobs();
  });
  expect(imported).toBe(rubles(8_000));
  expect(await platform.call(treasurer, 'reconcile', {})).toMatchObject({ difference: 0 });

  const failedExcess = await platform.call(treasurer, 'returnExcess', { loanId: loans.repaid });
  const { result: confirmed } = await resend(platform, 'withdraw', frozen.unconfirmed.withdraw);
  const queued = [
    ids.queuedWithdrawal,
    ids.excess,
    ids.returnedPayment,
    failedExcess.payoutId,
    confirmed.payoutId,
  ];
  const newBatch = await platform.call(treasurer, 'createBatch', { payoutIds: queued });
  for (const approvalId of [ids.pendingBatch, newBatch.approvalId]) {
    const { result: batch } = await platform.call(admin, 'approveProposal', { approvalId });
    await platform.call(treasurer, 'exportBatch', batch);
  }
  for (const payoutId of [ids.loanPayout, ids.batchedWithdrawal, ...queued])
    await settlePayout(platform, treasurer, payoutId);
  await platform.backend.finishJobs();
  expect(await statusOf(platform, loans.payingOut)).toBe('active');

  const stop = () =>
    platform.call(treasurer, 'failPayout', { payoutId: ids.frozenWithdrawal, cause: 'Арест' });
  expect(await gainOf(platform, people.frozen, stop)).toBe(rubles(5_000));
  expect(await platform.store.need('houseAccounts', 'payouts')).toMatchObject({ balance: 0 });
  await expectBankDesksWhole(platform);
}

async function expectBankDesksWhole({ store }: Platform) {
  const all = (name) => store.list(store.collection(name));
  for (const { unpaid } of await all('payoutBatches')) expect(unpaid).toBe(0);
  for (const { amount, searchKeys } of [...(await all('bankPayments')), ...(await all('payouts'))])
    expect(searchKeys).toContain(transferKey(String(amount / 100)));
  for (const { kind, rowId, reference, settledOn } of await all('payouts'))
    if (kind === 'withdrawal')
      expect(await store.need('transactions', rowId)).toMatchObject({ withdrawal: { reference, settledOn } });
}

async function decideWhatWaitsForStaff(platform: Platform) {
  const { store } = platform;
  const approveEntry = () => platform.call(admin, 'approveProposal', { approvalId: ids.pendingEntry });
  expect(await gainOf(platform, company, approveEntry)).toBe(rubles(1_500_000));

  const assignment = { paymentId: ids.unmatchedPayment, to: 'investor', targetId: investor.id } as const;
  const assign = () => callSeconded(platform, treasurer, 'assignPayment', assignment);
  expect(await gainOf(platform, investor, assign)).toBe(rubles(900));

  await platform.call(admin, 'approveProposal', { approvalId: ids.pendingBankDetails });
  expect(await store.need('settings', 'operator')).toMatchObject({ bank: bankDetails('company', 2) });

  await platform.call(compliance, 'approveQualification', { userId: investor.id });
  expect(await store.need('users', investor.id)).toMatchObject({ investorType: 'qualified' });
  await platform.call(compliance, 'approveKyc', { userId: people.applicant.id });

  await acceptTerms(platform, people.borrower, loans.offered);
  await platform.call(credit, 'publishLoan', { loanId: loans.offered });
  expect(await statusOf(platform, loans.offered)).toBe('fundraising');
  const ofLateBorrower = platform.call(credit, 'publishLoan', { loanId: loans.accepted });
  expect(await refusalOf(ofLateBorrower)).toMatchObject({ reason: 'borrower-in-debt' });
}

async function payOldDebts(platform: Platform) {
  // A payment dated before a default decides it again. The second leaves its loan overdue that day.
  await repay(platform, treasurer, loans.calendarDefault, rubles(4_000), '2027-03-09');
  await repay(platform, treasurer, loans.postedDefault, rubles(2_000), '2027-03-09');
  expect(await statusOf(platform, loans.calendarDefault)).toBe('overdue');
  expect(await statusOf(platform, loans.postedDefault)).toBe('default');

  // 28 days at 26% on 18,000 ₽, of which 150 ₽ is paid.
  expect(await payDue(platform, treasurer, loans.overdue)).toBe(359_01 - 150_00);
  expect(await statusOf(platform, loans.overdue)).toBe('active');

  await payOff(platform, treasurer, loans.recovering);
  expect(await receivedFrom(platform, loans.recovering, investor)).toMatchObject({ principal: 7_333_33 });
}

async function playAYear(platform: Platform) {
  // The draft becomes a loan, and auto-invest takes 2,000 ₽ of it by its stored settings.
  const terms = { amount: rubles(9_000), termMonths: 6, rating: 'AA' } as const;
  const { id: newLoan } = await arrangeLoan(platform, credit, people.applicant, terms);
  await platform.backend.finishJobs();
  await invest(platform, investor, newLoan, rubles(7_000));
  await issueLoan(platform, treasurer, newLoan);

  const oldPosition = positionIdOf({ id: loans.halfPaid }, investor);
  await buyOffer(platform, trader, await listPosition(platform, investor, oldPosition, 99));

  const paying = [loans.active, loans.halfPaid, loans.overdue, loans.payingOut, newLoan];
  await payOnTimeUntil(platform, treasurer, paying, '2028-03-16');

  for (const loanId of paying) expect(await statusOf(platform, loanId)).toBe('repaid');
  expect(await statusOf(platform, loans.issuing)).toBe('default');
  for (const loanId of [loans.fundraising, loans.payoutFailed])
    expect(await statusOf(platform, loanId)).toBe('cancelled');

  // The interest is that of the frozen schedules. The investor, who sold, has one installment only.
  for (const [loanId, investors, received] of [
    [loans.active, holders, { principal: rubles(24_000), interest: 2_603_95 }],
    [loans.halfPaid, holders, { principal: rubles(20_000), interest: 1_030_68 }],
    [loans.overdue, holders, { principal: rubles(18_000), interest: 2_320_77 }],
    [loans.halfPaid, [investor], { principal: 999_99 }],
    [loans.payingOut, [company], { principal: rubles(8_000) }],
    [newLoan, [automatic], { principal: rubles(2_000) }],
    [loans.issuing, holders, { principal: 0, interest: 0 }],
    [loans.fundraising, [trader], { refund: rubles(3_000) }],
    [loans.payoutFailed, [trader], { refund: rubles(6_000) }],
  ])
    expect(await receivedFrom(platform, loanId, ...investors)).toMatchObject(received);
}

async function withdrawEverything(platform: Platform) {
  const amount = spendable(await platform.store.need('wallets', investor.id));
  const { payoutId } = await platform.confirm(investor, 'withdraw', { amount });
  await settlePayout(platform, treasurer, payoutId);

  const account = frozen.documents[`profiles/${investor.id}`].bankAccount;
  expect(await platform.store.need('payouts', payoutId)).toMatchObject({ amount, payee: { account } });
  expect(await platform.store.need('wallets', investor.id)).toMatchObject({ available: 0, reserved: 0 });
}

test('a database in format 1 is migrated whole, and works on for a year', async ({ metered }) => {
  const platform = await openFrozen(frozen, metered.connection);

  await migrateWithOneDeath(platform, metered);
  await expectNothingLost(frozen, metered.connection);
  await expectDefaultReasonsOnlyInNotes(platform);
  await expectClientsAndSumsInTheTrail(platform);

  await repeatFinishedRequests(platform, metered);
  await confirmWithOldCodes(platform);
  await finishPendingWork(platform);
  expect(await platform.backend.audit()).toEqual([]);

  await settlePayoutsInFlight(platform);
  await decideWhatWaitsForStaff(platform);
  await payOldDebts(platform);
  await playAYear(platform);
  await withdrawEverything(platform);
  expect(await platform.backend.audit()).toEqual([]);
});
