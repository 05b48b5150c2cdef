import {
  addDays,
  INDUSTRIES,
  RATINGS,
  REGIONS,
  rubles,
  SCHEDULE_TYPES,
  type Loan,
  type LoanStatus,
} from '@lepta/domain';
import { businessStatement } from '../../../dev/driver/businessStatement';
import { bankDetails } from '../../../dev/driver/fictional';
import type { Moves, World } from '../world';

const text = 'По решению кредитного комитета';
const financials = {
  annualRevenue: rubles(9_000_000),
  annualProfit: rubles(560_000),
  debt: 0,
  yearsInBusiness: 3,
};

export const loanIn = (world: World, ...statuses: LoanStatus[]) =>
  world.some('loans', ({ status }) => statuses.includes(status));

export const borrowerOf = (world: World, loan: Loan) => world.mirror.get('users', loan.borrowerId);

function apply(world: World) {
  const { dice, mirror } = world;
  const amount = dice.pick([
    rubles(500_000),
    dice.between(rubles(495_000), rubles(520_000)),
    dice.between(rubles(500_000), rubles(560_000)),
  ]);
  const inDefault = mirror.all('loans').flatMap((loan) => (loan.status === 'default' ? loan.borrowerId : []));
  const borrower = world.some(
    'users',
    ({ id, role, kycStatus }) => role === 'borrower' && kycStatus === 'approved' && !inDefault.includes(id),
  );
  return world.call(borrower, 'applyForLoan', {
    amount,
    termMonths: dice.pick([3, 3, 4, 6, 12, 36]),
    purpose: 'Закупка сырья',
    declared: dice.chance(0.8)
      ? { ...financials, industry: dice.pick(INDUSTRIES), region: dice.pick(REGIONS) }
      : null,
  });
}

async function enquire(world: World, loan: Loan) {
  const { dice, staff } = world;
  const loanId = loan.id;
  await world.call(staff.credit, 'saveMemo', { loanId, memo: text });
  const asked = await world.call(staff.credit, 'askBorrower', { loanId, question: 'Есть ли лизинг?' });
  if (asked && dice.chance(0.8))
    await world.call(borrowerOf(world, loan), 'answerQuestion', { loanId, ...asked, answer: 'Нет' });
}

/** Takes an application one step further, or ends it. */
async function review(world: World) {
  const { dice, staff } = world;
  const loan = loanIn(world, 'review');
  if (!loan) return dice.chance(0.25) && apply(world);
  const loanId = loan.id;
  if (dice.chance(0.04)) return world.call(borrowerOf(world, loan), 'withdrawApplication', { loanId });
  if (dice.chance(0.04)) return world.call(staff.credit, 'rejectApplication', { loanId, cause: text });
  if (dice.chance(0.2)) await enquire(world, loan);
  if (!loan.rate || dice.chance(0.1)) {
    await world.call(staff.credit, 'borrowerRecords', { loanId });
    return world.call(staff.credit, 'offerTerms', {
      loanId,
      rating: dice.pick(RATINGS),
      rate: dice.pick([dice.between(1200, 4000), dice.between(100, 9900)]) / 100,
      scheduleType: dice.pick(SCHEDULE_TYPES),
      collateralNote: null,
      financials,
      amount: dice.chance(0.3) ? dice.between(rubles(500_000), loan.amount) : null,
      termMonths: dice.chance(0.2) ? dice.pick([3, 4, 6]) : null,
    });
  }
  if (dice.chance(0.8))
    await world.act(borrowerOf(world, loan), 'acceptTerms', {
      loanId,
      account: bankDetails(borrowerOf(world, loan).kind),
    });
  return world.call(staff.credit, 'publishLoan', {
    loanId,
    lastDay: dice.chance(0.2) ? addDays(world.today, dice.between(-1, 30)) : null,
  });
}

function removeStatement(world: World) {
  const { dice, mirror } = world;
  const { id, files = [] } = world.some('borrowerStatements', (each) => each.files.length) ?? {};
  const file = dice.pick(files);
  return file && world.call(mirror.get('users', id), 'removeBorrowerStatement', { fileId: file.id });
}

/** Adds a statement, which may overlap others or be too old. */
async function addStatement(world: World) {
  const { dice, mirror, today } = world;
  const borrower = world.client('borrower');
  const company = borrower && mirror.get('companies', borrower.id);
  if (!company) return;
  const to = addDays(today, -dice.between(0, 420));
  const bytes = businessStatement(
    { ...company, salesAMonth: 3 },
    { from: addDays(to, -dice.between(0, 120)), to },
  );
  return world.call(borrower, 'addBorrowerStatement', {
    fileName: 'kl_to_1c.txt',
    base64: bytes.toString('base64'),
  });
}

async function stopRaising(world: World) {
  const loan = loanIn(world, 'fundraising');
  return loan && world.call(world.staff.credit, 'stopFundraising', { loanId: loan.id, reason: text });
}

async function payOut(world: World) {
  const { dice, staff } = world;
  const loan = world.some(
    'loans',
    ({ status, payoutId, servicing }) =>
      (status === 'funded' && !payoutId) || (status === 'repaid' && servicing.waiting),
  );
  if (!loan) return;
  const loanId = loan.id;
  if (world.mirror.get('loanFiles', loanId)?.payoutFailure)
    await world.act(borrowerOf(world, loan), 'changePayoutAccount', {
      loanId,
      account: bankDetails(borrowerOf(world, loan).kind),
    });
  if (loan.status === 'repaid') return world.call(staff.treasury, 'returnExcess', { loanId });
  return world.call(staff.credit, dice.chance(0.1) ? 'cancelFundedLoan' : 'orderLoanPayout', {
    loanId,
    reason: text,
  });
}

export const lendingMoves: Moves = {
  review: [10, review],
  applyAgain: [0.2, apply],
  addStatement: [1, addStatement],
  removeStatement: [0.5, removeStatement],
  stopRaising: [0.25, stopRaising],
  payOut: [8, payOut],
};
