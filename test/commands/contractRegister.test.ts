import { MAX_CONTRACTS_A_PAGE, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { contractNumber } from '../../apps/functions/src/papers/contracts';
import { draftTrade } from '../../apps/functions/src/market/trade';
import { preparePurchase } from '../../apps/functions/src/market/purchase';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { deposit } from '../../dev/driver/money';
import { addApplicant, addBorrower, addInvestor, addStaff } from '../../dev/driver/people';
import { prepay } from '../../dev/driver/servicing';
import { refusalOf, test } from '../support/platform';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';

const NAMES = ['Ёлкина Юлия Эдуардовна', 'Орлов Пётр Ильич', 'Зуева Анна Львовна', 'Котов Иван Олегович'];

async function arrange(platform) {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const people = [];
  for (const fullName of NAMES) people.push(await addInvestor(platform, staff, { fullName }));
  for (const buyer of people.slice(2)) await deposit(platform, staff, buyer, rubles(20_000));
  const stakes = people.slice(0, 2).map((lender) => [lender, rubles(7_300)]);
  const loan = await arrangeIssuedLoan(platform, staff, stakes, { borrower, rate: 20, termMonths: 12 });
  const read = (contractKind, more = {}) =>
    platform.call(staff, 'readContracts', {
      contractKind,
      fromDay: '2027-03-01',
      toDay: '2027-12-31',
      ...more,
    });
  async function readByOne(contractKind, after = null) {
    const { contracts, next } = await read(contractKind, { after, limit: 1 });
    return next ? [...contracts, ...(await readByOne(contractKind, next))] : contracts;
  }
  return { staff, borrower, people, loan, read, readByOne };
}

test('sales in part, resales and a prepayment leave every contract as it was signed', async ({
  platform,
}) => {
  const { staff, borrower, people, loan, read, readByOne } = await arrange(platform);
  const signed = await read('loan');
  const { name, inn, ogrn } = await platform.store.need('companies', borrower.id);
  expect(signed.total).toBe(2);
  expect(signed.contracts.find(({ client }) => client.name === NAMES[0])).toMatchObject({
    number: contractNumber(positionIdOf(loan, people[0])),
    date: '2027-03-01',
    loan: {
      borrower: { name, inn, ogrn },
      principal: rubles(7_300),
      amount: rubles(14_600),
      rate: 20,
      termMonths: 12,
    },
  });

  await passTo(platform, '2027-03-11');
  const offerIds = [];
  for (const seller of people.slice(0, 2))
    offerIds.push(await listPosition(platform, seller, positionIdOf(loan, seller), 95));
  // As automatic buyers do: two sales of one size in one commit.
  const [boughtId] = await platform.store.guarded(async (work) => {
    const ids = [];
    for (const [index, offerId] of offerIds.entries()) {
      const buyer = await work.need('users', people[index + 2].id);
      ids.push(
        await draftTrade(work, await preparePurchase(work, { offerId, buyer, principal: rubles(3_650) })),
      );
    }
    return ids;
  });
  await passTo(platform, '2027-03-12');
  await buyOffer(platform, people[3], await listPosition(platform, people[2], boughtId, 100));
  await passTo(platform, '2027-03-13');
  await buyOffer(platform, people[2], offerIds[1]);
  await prepay(platform, { staff, borrower }, { loanId: loan.id, amount: rubles(7_000), reduce: 'term' });

  expect(await readByOne('loan')).toEqual(signed.contracts);
  const assigned = await readByOne('assignment');
  expect(
    assigned
      .map(({ date, client, assignment }) => [
        date,
        NAMES.indexOf(assignment.seller.name),
        NAMES.indexOf(client.name),
      ])
      .sort(),
  ).toEqual([
    ['2027-03-11', 0, 2],
    ['2027-03-11', 1, 3],
    ['2027-03-12', 2, 3],
    ['2027-03-13', 1, 2],
  ]);
  expect(assigned[0]).toMatchObject({
    loan: { principal: rubles(3_650) },
    assignment: { price: 3_467_50, interest: rubles(20) },
  });
  expect(await read('assignment', { fromDay: '2027-03-12', toDay: '2027-03-12' })).toMatchObject({
    total: 1,
    contracts: [{ assignment: { soldNumber: contractNumber(boughtId) } }],
  });
  expect(await read('loan', { fromDay: '2027-03-02' })).toEqual({ contracts: [], next: null, total: 0 });
});

test('approved clients have a service contract, and each page is bounded and in the audit trail', async ({
  platform,
}) => {
  const { staff, read, readByOne } = await arrange(platform);
  await addApplicant(platform, 'investor');
  const { contracts } = await read('service');
  expect(contracts.map(({ service }) => service.role).sort()).toEqual([
    'borrower',
    ...NAMES.map(() => 'investor'),
  ]);

  const { store } = platform;
  const trail = await store.list(store.collection('auditTrail').where('command', '==', 'readContracts'));
  expect(trail.map(({ staffId, input }) => [staffId, JSON.parse(input)])).toEqual([
    [staff.id, { contractKind: 'service', fromDay: '2027-03-01', toDay: '2027-03-01', contractCount: 5 }],
  ]);
  expect(await readByOne('service')).toEqual(contracts);
  expect(await refusalOf(read('loan', { toDay: '2027-02-01' }))).toEqual({ reason: 'period-reversed' });
  expect(await refusalOf(read('loan', { limit: MAX_CONTRACTS_A_PAGE + 1 }))).toMatchObject({
    reason: 'invalid-input',
  });
});
