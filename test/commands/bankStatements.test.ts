import { DAY, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails, companyInn } from '../../dev/driver/fictional';
import { settlePayout } from '../../dev/driver/money';
import { addInvestor } from '../../dev/driver/people';
import { paidIn, paidOut, statementFile, uploadStatement } from '../../dev/driver/statements';
import { byHand, stranger, test } from '../support/bank';
import { outcomesOf, refusalOf, times } from '../support/platform';
import { arrangeFundedLoan } from '../support/servicing';

test('a preview foresees the import, moves nothing, and is confirmed once', async ({ platform, desk }) => {
  const { staff, investor } = desk;
  const { reference } = investor;
  const typo = reference.slice(0, -1) + ((Number(reference.at(-1)) + 1) % 10);
  const retail = {
    name: 'ПАО Банк//ПРИМЕРОВА АННА СЕРГЕЕВНА//Москва',
    inn: companyInn(),
    account: '30233810000000000001',
  };
  const file = await statementFile(platform, [
    paidIn(investor, 1, `пополнение ${reference.replace('KM', 'км').replaceAll('-', ' ')}`),
    { ...paidIn(investor, 2, reference), payer: { ...bankDetails(), ...retail } },
    paidIn(investor, 10, typo),
    paidIn(stranger, 20, reference),
    {
      payee: { ...bankDetails('company'), name: 'Банк', inn: companyInn() },
      amount: 100,
      number: '1',
      purpose: 'Комиссия',
    },
  ]);
  const outcomes = {
    deposit: { count: 2, amount: 3 },
    unmatched: { count: 2, amount: 30 },
    charge: { count: 1, amount: 100 },
  };

  const { id: importId, ...preview } = await uploadStatement(platform, staff, file);
  expect([preview.outcomes, await desk.available()]).toEqual([outcomes, 0]);
  expect(await outcomesOf(times(2, () => platform.call(staff, 'confirmStatement', { importId })))).toEqual({
    done: 1,
    'statement-already-confirmed': 1,
  });
  await platform.backend.finishJobs();

  expect(await platform.store.need('statementImports', importId)).toMatchObject({
    status: 'done',
    imported: 5,
    outcomes,
  });
  expect([await desk.available(), await desk.house('operator')]).toEqual([3, -100]);
  expect((await desk.unmatched()).sort((a, b) => a.amount - b.amount)).toMatchObject([
    { cause: 'no-reference', target: { id: investor.id } },
    { cause: 'not-the-owner' },
  ]);
});

test('identical payments in one file both count, and no overlapping file repeats them', async ({ desk }) => {
  const twin = paidIn(desk.investor, 100, desk.investor.reference);
  await desk.import([twin, twin]);
  expect((await desk.import([twin, twin], 0)).outcomes).toEqual({ known: { count: 2, amount: 200 } });
  await desk.import([paidIn(desk.investor, 5, desk.investor.reference), twin, twin, twin], 0);

  expect(await desk.available()).toBe(305);
});

test('transfers that differ only in their reference keep apart in any order', async ({ platform, desk }) => {
  const other = await addInvestor(platform, desk.staff);
  const viaBank = ({ name, reference }) => ({
    payer: { ...bankDetails(), account: '30233810000000000001', name, inn: '' },
    amount: 100,
    number: '1',
    purpose: reference,
  });
  await desk.import([viaBank(other)]);
  await desk.import([viaBank(desk.investor), viaBank(other)], 0);

  expect([await desk.available(), await desk.available(other.id)]).toEqual([100, 100]);
});

test('a hand entry and a statement credit a payment once, in either order or at once', async ({
  platform,
  desk,
}) => {
  const [early, late, raced] = [1, 10, 100].map((amount) =>
    paidIn(desk.investor, amount, desk.investor.reference),
  );
  await byHand(platform, desk, early);
  await desk.import([early, early, late], 0);
  await desk.import([early, early, late], 0);
  expect(await refusalOf(byHand(platform, desk, late))).toEqual({ reason: 'payment-already-recorded' });
  expect(await desk.available()).toBe(12);

  const { id: importId } = await uploadStatement(
    platform,
    desk.staff,
    await statementFile(platform, [raced]),
  );
  await platform.call(desk.staff, 'confirmStatement', { importId });
  await Promise.all([refusalOf(byHand(platform, desk, raced)), platform.backend.finishJobs()]);
  expect(await desk.available()).toBe(112);
});

test('a hand entry under a slightly wrong date is the same payment, and next month’s is another', async ({
  platform,
  desk,
}) => {
  const transfer = paidIn(desk.investor, 100, desk.investor.reference);
  await byHand(platform, desk, transfer);
  await desk.import([{ ...transfer, date: '2027-02-26' }]);
  expect(await desk.available()).toBe(100);

  platform.now += 28 * DAY;
  await byHand(platform, desk, transfer);
  await desk.import([transfer]);
  expect(await desk.available()).toBe(200);
});

test('a payment that was entered for someone else is not credited again', async ({ platform, desk }) => {
  const transfer = paidIn(desk.investor, 100, desk.investor.reference);
  await byHand(platform, desk, transfer, (await addInvestor(platform, desk.staff)).id);
  await desk.import([transfer]);

  expect(await desk.unmatched()).toMatchObject([{ cause: 'entered-for-another' }]);
  expect(await desk.available()).toBe(0);
});

test('an import that dies part-way is finished by two workers at once', async ({ platform, desk }) => {
  const file = await statementFile(
    platform,
    times(450, () => paidIn(desk.investor, 1, desk.investor.reference)),
  );
  const { id: importId } = await uploadStatement(platform, desk.staff, file);
  await platform.call(desk.staff, 'confirmStatement', { importId });

  const { connection } = platform.services;
  const transact = (decide) =>
    connection.transact(decide).then(() => Promise.reject(new Error('The answer was lost')));
  await expect(platform.instance({ connection: { ...connection, transact } }).finishJobs()).rejects.toThrow();
  expect(await platform.store.need('statementImports', importId)).toMatchObject({
    status: 'importing',
    imported: 200,
  });
  expect(await refusalOf(platform.call(desk.staff, 'reconcile', {}))).toEqual({
    reason: 'statement-importing',
  });

  await Promise.all(times(2, () => platform.instance().finishJobs()));
  expect(await platform.store.need('statementImports', importId)).toMatchObject({
    status: 'done',
    imported: 450,
  });
  expect(await desk.available()).toBe(450);
});

test('a statement issues a loan and repays it on the bank’s dates, whoever pays', async ({
  platform,
  desk,
}) => {
  const { id: loanId } = await arrangeFundedLoan(platform, desk.staff, [[desk.investor, rubles(10_000)]]);
  const { payoutId } = await platform.call(desk.staff, 'orderLoanPayout', { loanId });
  const { reference } = await platform.store.need('loanFiles', loanId);
  const on = (date, amount) => ({ ...paidIn(stranger, amount, reference), date });
  platform.now += 5 * DAY;

  // One day's interest on 10,000 ₽ at 24% is 6.58 ₽, of which 0.86 ₽ is withheld.
  await desk.import([
    on('2027-03-04', 7),
    on('2027-03-03', rubles(10_006.58)),
    { ...paidOut(await platform.store.need('payouts', payoutId)), date: '2027-03-02' },
  ]);
  expect(await platform.store.need('loans', loanId)).toMatchObject({
    issuedAt: '2027-03-02',
    status: 'repaid',
  });
  expect(await desk.available()).toBe(rubles(10_005.72));
  expect(await desk.unmatched()).toMatchObject([{ amount: 7, cause: 'loan-not-payable' }]);
});

test('outgoing lines settle each payout once, with or without its reference', async ({ platform, desk }) => {
  const [plain, retyped, settled] = [
    await desk.withdrawal(1),
    await desk.withdrawal(10),
    await desk.withdrawal(100),
  ];
  await settlePayout(platform, desk.staff, settled.id);
  const lines = [paidOut(plain), paidOut(plain), { ...paidOut(retyped), purpose: 'Вывод' }, paidOut(settled)];

  expect((await desk.import(lines, 111)).outcomes).toEqual({
    payout: { count: 2, amount: 11 },
    known: { count: 1, amount: 100 },
    charge: { count: 1, amount: 1 },
  });
  expect((await desk.import(lines, 111)).outcomes).toEqual({ known: { count: 4, amount: 112 } });
});

test('an order that was paid to another account settles nothing', async ({ desk }) => {
  const payout = await desk.withdrawal(100);
  const diverted = { ...paidOut(payout), payee: { ...payout.payee, ...bankDetails() } };
  expect((await desk.import([diverted])).outcomes).toEqual({ charge: { count: 1, amount: 100 } });
});

test('unmatched money is assigned or returned once, and waits again if its return fails', async ({
  platform,
  desk,
}) => {
  const transfer = paidIn(stranger, 500, 'Без кода');
  await desk.import([transfer]);
  const [{ id: paymentId }] = await desk.unmatched();
  const sendBack = () => platform.call(desk.staff, 'returnPayment', { paymentId, ...transfer.payer });
  const keep = () => callSeconded(platform, desk.staff, 'assignPayment', { paymentId, to: 'operator' });

  const { payoutId } = await sendBack();
  expect(await platform.store.need('payouts', payoutId)).toMatchObject({
    kind: 'return',
    amount: 500,
    payee: transfer.payer,
  });
  expect(await refusalOf(keep())).toEqual({ reason: 'payment-already-resolved' });

  await platform.call(desk.staff, 'failPayout', { payoutId, cause: 'Счёт закрыт' });
  expect(await outcomesOf([keep(), keep()])).toEqual({ done: 1, 'payment-already-resolved': 1 });
  expect([await desk.house('unmatched'), await desk.house('operator')]).toEqual([0, 500]);
});

test('a preview is discarded by staff, or after a day', async ({ platform, desk }) => {
  const { store } = platform;
  const upload = async () =>
    uploadStatement(platform, desk.staff, await statementFile(platform, [paidIn(stranger, 1, '')]));
  await upload();
  await platform.call(desk.staff, 'discardStatement', { importId: (await upload()).id });
  await platform.sweep('discardStalePreviews');
  expect(await store.count(store.collection('statementParts'))).toBe(1);

  await platform.passDays(1);
  expect([
    await store.count(store.collection('statementImports')),
    await store.count(store.collection('statementParts')),
  ]).toEqual([0, 0]);
});

test('an upload that is too large, not packed or dated ahead is refused', async ({
  platform,
  desk: { staff },
}) => {
  const upload = (file) => refusalOf(uploadStatement(platform, staff, file));
  expect(await upload(Buffer.alloc(65 * 2 ** 20))).toEqual({ reason: 'statement-too-large' });
  expect(
    await upload(await statementFile(platform, [{ ...paidIn(stranger, 1, ''), date: '2027-03-02' }])),
  ).toEqual({ reason: 'bank-date-in-future' });
  expect(
    await refusalOf(platform.call(staff, 'uploadStatement', { fileName: 'a.txt', gzipBase64: 'plain text' })),
  ).toEqual({ reason: 'not-a-statement' });
});
