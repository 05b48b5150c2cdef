import { rubles } from '@lepta/domain';
import { expect, onTestFinished } from 'vitest';
import { ASSIGNMENT_CLAUSES, LOAN_CLAUSES } from '../../apps/functions/src/papers/contractClauses';
import { callSeconded } from '../../dev/driver/approvals';
import { invest } from '../../dev/driver/investing';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { addBorrower, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { issueLoan, payDue, payOff } from '../../dev/driver/servicing';
import { openFrozen, readFrozen } from '../formats/frozen';
import { migrateInSmallPages } from '../formats/migrating';
import { arrangeInvesting } from '../support/investing';
import { readPaper } from '../support/papers';
import { refusalOf, test } from '../support/platform';
import { prepayPart } from '../support/rescheduling';
import { arrangeFundedLoan, arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';

async function arrange(platform: Platform) {
  const { staff, investorWith } = await arrangeInvesting(platform);
  await setUpOperator(platform, staff);
  const [lender, seller, buyer] = [await investorWith(1), await investorWith(1), await investorWith(10_000)];
  const borrower = await addBorrower(platform, staff);
  const stakes = [[lender, rubles(10_000)], [seller, rubles(5_000)], rubles(85_000)];
  const loan = await arrangeIssuedLoan(platform, staff, stakes, { borrower });
  const reader = (actor, paper) => () => readPaper(platform, actor, paper, 'en');
  const ofHolder = (actor, positionId = positionIdOf(loan, actor)) =>
    reader(actor, { kind: 'position', positionId });
  return {
    staff,
    borrower,
    loanId: loan.id,
    borrowers: reader(borrower, { kind: 'loan', loanId: loan.id }),
    lenders: ofHolder(lender),
    sellers: ofHolder(seller),
    prepay: (amount: number) => prepayPart(platform, staff, borrower, loan.id, rubles(amount)),
    async trade() {
      const offerId = await listPosition(platform, seller, positionIdOf(loan, seller), 100);
      return ofHolder(buyer, await buyOffer(platform, buyer, offerId));
    },
  };
}

/** Without the footers, which give the day of printing and the count of pages. */
const bodyOf = (text: string) =>
  text
    .split('\n')
    .filter((line) => !line.includes('made on'))
    .join('\n');
const annexesIn = (text: string) => text.match(/^Annex \d+/gm) ?? [];

test('edits to the templates and details reach only contracts that are signed later', async ({
  platform,
}) => {
  const { staff, borrower, borrowers, lenders, trade } = await arrange(platform);
  const buyers = await trade();
  const accepted = await arrangeFundedLoan(platform, staff, [rubles(1_000)], { borrower });
  const all = () => Promise.all([borrowers(), lenders(), buyers()]);
  const signed = await all();
  for (const text of signed) expect(text).toContain('Late charge, a day 0.1%');

  for (const { en } of [LOAN_CLAUSES, ASSIGNMENT_CLAUSES]) {
    en.push(['Arbitration', 'A later clause.']);
    onTestFinished(() => void en.pop());
  }
  await setUpOperator(platform, staff, { legalName: 'ООО «Новое имя»', tariff: { lateChargeRate: 0.5 } });
  await platform.store.guarded((work) =>
    work.update('companies', borrower.id, { name: 'ООО «Другой хлеб»' }),
  );
  expect(await all()).toEqual(signed);

  const contractOf = ({ id }) => readPaper(platform, borrower, { kind: 'loan', loanId: id }, 'en');
  expect(await contractOf(await issueLoan(platform, staff, accepted.id))).not.toContain('Arbitration');
  const later = await contractOf(await arrangeIssuedLoan(platform, staff, [rubles(1_000)], { borrower }));
  for (const words of ['Arbitration', 'Новое имя', 'Другой хлеб', 'a day 0.5%'])
    expect(later).toContain(words);
  expect(await platform.store.count(platform.store.collection('contractTexts'))).toBe(3);
});

test('each rescheduling adds an annex for those who hold the loan, and changes nothing before it', async ({
  platform,
}) => {
  const { staff, loanId, borrowers, lenders, sellers, prepay, trade } = await arrange(platform);
  const signed = [await borrowers(), await lenders()];
  await prepay(20_000);
  const buyers = await trade();
  signed.push(await buyers());
  expect(signed[2]).toMatch(/Total 4.000 ₽/);

  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loanId);
  await prepay(30_000);
  await passTo(platform, '2027-04-02');
  await payOff(platform, staff, loanId);

  const latest = [await borrowers(), await lenders(), await buyers(), await sellers()];
  signed.forEach((text, index) => expect(bodyOf(latest[index])).toContain(bodyOf(text)));
  expect(latest.map(annexesIn)).toEqual([
    ['Annex 1', 'Annex 2'],
    ['Annex 1', 'Annex 2'],
    ['Annex 2'],
    ['Annex 1'],
  ]);
  expect(latest[0]).toMatch(/Total 80.000 ₽/);
  expect(latest[1]).toMatch(/Total 8.000 ₽/);
});

test('a reversal leaves an assignment as it was bought, and says which schedule is back', async ({
  platform,
}) => {
  const { staff, prepay, trade } = await arrange(platform);
  const paymentId = await prepay(20_000);
  const buyers = await trade();
  const signed = await buyers();

  await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка' });
  await platform.backend.finishJobs();

  const latest = await buyers();
  expect(bodyOf(latest)).toContain(bodyOf(signed));
  expect(latest).toContain('an earlier schedule is in force');
});

test('contracts from before the upgrade keep their clauses, and their signers go on investing', async ({
  metered,
}) => {
  const frozen = readFrozen(1);
  const platform = await openFrozen(frozen, metered.connection);
  await migrateInSmallPages(platform);
  const positions = await platform.store.list(platform.store.collection('positions'));
  const headingsOf = async (id: string, paper) =>
    (await readPaper(platform, { ...(await platform.store.need('users', id)) }, paper, 'en')).match(
      /(?<=^\d\. ).+/gm,
    );
  const ofPosition = (source: string) => {
    const { id, investorId } = positions.find((each) => each.source === source);
    return headingsOf(investorId, { kind: 'position', positionId: id });
  };

  const ofLoan = ['Subject', 'Interest', 'Early repayment', 'Default', 'Formation'];
  const { id: loanId, borrowerId } = await platform.store.need('loans', frozen.loans.active);
  expect(await headingsOf(borrowerId, { kind: 'loan', loanId })).toEqual(ofLoan);
  expect(await ofPosition('primary')).toEqual(ofLoan);
  expect(await ofPosition('secondary')).toEqual(['Subject', 'Payment', 'Liability', 'Formation']);

  expect(
    await refusalOf(invest(platform, frozen.people.trader, frozen.loans.fundraising, rubles(100))),
  ).toBeNull();
  expect(await platform.store.need('loanFiles', frozen.loans.payoutFailed)).toMatchObject({
    payoutFailedOn: platform.today,
    cancelReason: null,
  });
});
