import { rubles } from '@lepta/domain';
import { doc, getDocFromServer } from 'firebase/firestore';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { directoryFile, loadDirectory } from '../../dev/driver/directory';
import { bankDetails, FICTIONAL_BANKS, ogrn, personInn } from '../../dev/driver/fictional';
import { fillLoan, invest, switchOnAutoInvest } from '../../dev/driver/investing';
import { acceptTerms, applyForLoan, offerTerms, publishLoan } from '../../dev/driver/loans';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { enterPayment } from '../../dev/driver/money';
import { addApplicant, addBorrower, addProprietor, kycAnswers, register } from '../../dev/driver/people';
import { issueLoan, payDue } from '../../dev/driver/servicing';
import { isAllowed, rulesEnvironment } from '../rules/environment';
import { test } from '../support/bank';
import { arrangeInvesting } from '../support/investing';
import { arrangeLoan } from '../support/loans';
import { readOrderFile } from '../support/orderFile';
import { readPaper } from '../support/papers';
import { refusalOf } from '../support/platform';
import { arrangeFundedLoan, arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';

const rules = rulesEnvironment();

const inn = '770000041226';
const name = 'ИП Зимина Вера Олеговна';
const vera = { fullName: 'Зимина Вера Олеговна', inn, company: { name, inn, ogrn: '321770000004127' } };
const namesHer = (value: unknown) => /зимин|770000041226|321770000004127/i.test(JSON.stringify(value));

test('a proprietor’s check takes their own name and INN, an OGRNIP and their consent', async ({
  platform,
}) => {
  const [borrower, investor] = [await register(platform, 'borrower'), await register(platform, 'investor')];
  const answers = kycAnswers('borrower', vera);
  const send = (company = {}, rest = {}, who = borrower) =>
    refusalOf(
      platform.call(who, 'submitKyc', { ...answers, company: { ...vera.company, ...company }, ...rest }),
    );

  expect([
    await send({ inn: personInn() }),
    await send({ name: 'ИП Чужов Олег Петрович' }),
    await send({ ogrn: ogrn() }),
    await send({}, { consentsToShowName: undefined }),
    await send({}, {}, investor),
  ]).toMatchObject([
    { field: 'company.inn', problem: 'not-the-proprietor' },
    { field: 'company.name', problem: 'not-the-proprietor' },
    { field: 'company.ogrn', problem: 'digits:15' },
    { field: 'consentsToShowName', problem: 'consent' },
    { field: 'company.inn', problem: 'proprietor-invests' },
  ]);

  const spelt = { name: `Индивидуальный предприниматель ${vera.fullName}`, inn: 'ИНН 7700 0004 1226' };
  expect(await send(spelt)).toBeNull();
  const { store } = platform;
  expect(await store.need('users', borrower.id)).toMatchObject({ kind: 'proprietor', displayName: name });
  expect(await store.need('companies', borrower.id)).toMatchObject({
    ...vera.company,
    nameConsentAt: expect.any(Number),
  });
});

test('a proprietor is paid only on a 40802 account', async ({ platform, desk: { staff } }) => {
  const borrower = await addProprietor(platform, staff);
  const loanId = await applyForLoan(platform, borrower);
  await offerTerms(platform, staff, loanId);
  const accept = (holder) => refusalOf(acceptTerms(platform, borrower, loanId, bankDetails(holder)));
  const refused = { reason: 'not-own-account', holder: 'proprietor' };
  expect([await accept('person'), await accept('company'), await accept('proprietor')]).toEqual([
    refused,
    refused,
    null,
  ]);
});

test('a loan’s public texts cannot name its proprietor', async ({ platform, desk: { staff } }) => {
  const borrower = await addProprietor(platform, staff, vera);
  const refused = { reason: 'names-proprietor' };
  expect(await refusalOf(applyForLoan(platform, borrower, { purpose: 'Печь для ИП Зиминой' }))).toEqual(
    refused,
  );
  const loanId = await applyForLoan(platform, borrower);
  const collateralNote = 'Квартира В. О. Зиминой';
  expect(await refusalOf(offerTerms(platform, staff, loanId, { collateralNote }))).toEqual(refused);
});

test('the order and the contracts name the proprietor, and her transfer is known by name', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  const borrower = await addProprietor(platform, staff, vera);
  const loan = await arrangeFundedLoan(platform, staff, [[investor, rubles(10_000)]], { borrower });
  const { payoutId } = await platform.call(staff, 'orderLoanPayout', { loanId: loan.id });
  await loadDirectory(platform, staff, directoryFile(platform.today, Object.values(FICTIONAL_BANKS)));
  const batch = await callSeconded(platform, staff, 'createBatch', { payoutIds: [payoutId] });
  const { orders } = readOrderFile((await platform.call(staff, 'exportBatch', batch)).base64);
  expect(orders).toMatchObject([
    {
      Получатель1: name,
      ПолучательИНН: inn,
      ПолучательКПП: '',
      ПолучательСчет: expect.stringMatching(/^40802/),
    },
  ]);

  await callSeconded(platform, staff, 'settlePayout', { payoutId, date: platform.today });
  await platform.backend.finishJobs();
  for (const contract of [
    await readPaper(platform, borrower, { kind: 'loan', loanId: loan.id }),
    await readPaper(platform, investor, { kind: 'position', positionId: positionIdOf(loan, investor) }),
  ])
    expect(contract.replace(/\s+/g, ' ')).toContain(`${name}, ИНН ${inn}, ОГРНИП 321770000004127`);

  const payer = { ...bankDetails(), inn: '', name: 'ПАО ДЕМОБАНК//ЗИМИНА ВЕРА ОЛЕГОВНА//' };
  const transfer = { amount: rubles(100), number: '7' };
  await enterPayment(platform, staff, {
    ...transfer,
    to: 'loan',
    targetId: loan.id,
    payerAccount: payer.account,
  });
  await desk.import([{ ...transfer, payer, purpose: 'По займу' }]);
  expect(await desk.unmatched()).toEqual([]);
});

test('a proprietor cannot lend to herself, and her arrears stop her company’s loan', async ({ platform }) => {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const borrower = await addProprietor(platform, staff, vera);
  await arrangeIssuedLoan(platform, staff, [rubles(10_000)], { borrower });
  const open = await publishLoan(platform, staff, borrower);
  for (const options of [{ inn }, { inn, company: {} }]) {
    const herself = await investorWith(1_000, options);
    expect(await refusalOf(invest(platform, herself, open.id, rubles(100)))).toEqual({ reason: 'own-loan' });
  }

  await passTo(platform, '2027-04-10');
  const company = await addBorrower(platform, staff, { inn });
  expect(await refusalOf(publishLoan(platform, staff, company))).toMatchObject({
    reason: 'borrower-in-debt',
    debtor: name,
  });
});

test('her name is in every private record, and in nothing that an unapproved investor gets', async ({
  platform,
  metered,
}) => {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const [seller, buyer, robot] = [
    await investorWith(1_000),
    await investorWith(2_000),
    await investorWith(5_000),
  ];
  await switchOnAutoInvest(platform, robot);
  const borrower = await addProprietor(platform, staff, vera);
  const loan = await arrangeLoan(platform, staff, borrower, { amount: rubles(10_000) });
  await platform.backend.finishJobs();
  const { quote, confirm } = await platform.begin(seller, 'invest', {
    loanId: loan.id,
    amount: rubles(1_000),
  });
  expect(quote.companyName).toBe(name);
  expect(platform.inbox.at(-1).text).toContain(name);
  await confirm();
  await fillLoan(platform, staff, loan.id);
  await issueLoan(platform, staff, loan.id);
  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loan.id);
  await buyOffer(platform, buyer, await listPosition(platform, seller, positionIdOf(loan, seller), 100));
  const offerId = await listPosition(platform, robot, positionIdOf(loan, robot), 100);
  const open = await publishLoan(platform, staff, borrower, { amount: rubles(6_000_000) });
  await platform.backend.finishJobs();
  await platform.sweep('recomputeStats');

  const collections = await metered.connection.firestore.listCollections();
  const stored = (await Promise.all(collections.map((each) => each.get()))).flatMap(({ docs }) => docs);
  const namesIn = (collection: string, nameOf) => [
    ...new Set(stored.flatMap((each) => (each.ref.parent.id === collection && nameOf(each.data())) || [])),
  ];
  expect([
    namesIn('reservations', (each) => each.companyName),
    namesIn('positions', (each) => (each.keywords.зимин ? each.companyName : 'not searchable')),
    namesIn('transactions', (each) => each.userId && each.companyName),
    namesIn('notifications', (each) => each.userId !== borrower.id && each.notice.companyName),
    namesIn('bankPayments', ({ target }) => target?.kind === 'loan' && target.name),
    namesIn('approvals', (each) => each.subjectId === open.id && each.subjectName),
    namesIn('auditTrail', ({ record }) => record?.collection === 'loans' && record.name),
  ]).toEqual(Array(7).fill([name]));

  const naming = stored.filter((each) => namesHer([each.id, each.data()]));
  await rules.store({
    ...Object.fromEntries(naming.map((each) => [each.ref.path, JSON.parse(JSON.stringify(each.data()))])),
    'users/investor': { role: 'investor', kycStatus: 'pending' },
    'users/owner': { role: 'investor', kycStatus: 'approved', closedAt: null },
  });
  async function readBy(reader) {
    const reads = naming.map(({ ref }) => isAllowed(() => getDocFromServer(doc(rules.as(reader), ref.path))));
    return (await Promise.all(reads)).flatMap((allowed, index) => (allowed ? naming[index].ref.path : []));
  }
  for (const reader of ['signedOut', 'investor', 'borrower']) expect(await readBy(reader)).toEqual([]);
  expect(await readBy('owner')).toEqual([`businesses/${loan.businessId}`]);

  const newcomer = await addApplicant(platform, 'investor');
  const prospects = await platform.call(newcomer, 'listProspects', {});
  expect(prospects).toHaveLength(1);
  expect(namesHer(prospects)).toBe(false);
  for (const call of [
    () => invest(platform, newcomer, open.id, rubles(100)),
    () => buyOffer(platform, newcomer, offerId),
    () => listPosition(platform, newcomer, positionIdOf(loan, robot), 100),
    () => platform.confirm(newcomer, 'cancelReservation', { loanId: open.id }),
    () => readPaper(platform, newcomer, { kind: 'loan', loanId: loan.id }),
  ])
    expect(await refusalOf(call())).toEqual({ reason: 'identity-not-approved' });
});
