import {
  addDays,
  awaitsApproval,
  isInFlight,
  isIssued,
  laterDay,
  rubles,
  sum,
  totalOf,
  type InputOf,
  type IssuedLoan,
  type Loan,
  type SecondedCommand,
} from '@lepta/domain';
import { bankDetails } from '../../../dev/driver/fictional';
import { calculated } from '../loans';
import type { Moves, World } from '../world';
import { loanIn } from './lending';

const cause = 'Ошибка ввода';

type Target = Pick<InputOf<'recordPayment'>, 'to' | 'targetId'>;

export function payerOf({ mirror }: World, userId: string) {
  const profile = mirror.get('profiles', userId);
  const { name, inn } = mirror.get('companies', userId) ?? {
    name: profile?.fullName ?? 'Прохожий',
    inn: profile?.inn ?? '',
  };
  return { ...bankDetails(), name, inn };
}

export const enter = (world: World, line: ReturnType<World['bank']['receive']>, target: Target) =>
  world.call(world.staff.treasury, 'recordPayment', { ...line, ...target, payerAccount: line.payer.account });

/** Money reaches the bank. Staff may type it in if it is the client's own, and a statement shows it in any case. */
async function deposit(world: World) {
  const { dice } = world;
  const investor = world.client('investor');
  const fromStranger = dice.chance(0.07);
  const line = world.bank.receive({
    payer: payerOf(world, fromStranger ? 'a stranger' : investor.id),
    amount: dice.chance(0.05) ? rubles(1_200_000) : dice.between(1, rubles(150_000)),
    purpose:
      dice.pick([
        investor.reference,
        `пополнение ${investor.reference?.toLowerCase()}`,
        investor.reference,
        'Перевод',
      ]) ?? '',
    date: world.today,
  });
  if (fromStranger) return;
  if (dice.chance(0.5)) await enter(world, line, { to: 'investor', targetId: investor.id });
  if (dice.chance(0.05)) await enter(world, line, { to: 'investor', targetId: investor.id });
}

/** The closing price: today's, with or without some more, or one that is days old. */
function payoffOf({ dice, mirror, today }: World, loan: IssuedLoan) {
  const quotedOn = addDays(today, dice.pick([0, 0, -1, -5]));
  const { principal, interest, charge, waiting } = calculated(mirror, loan.id, quotedOn);
  return principal + interest - waiting + dice.pick([0, charge, charge + dice.between(1, rubles(5_000))]);
}

/** What is due, or else the next installment, with or without the late charge. Now and then, only a part. */
function billOf({ dice, mirror, today }: World, loan: IssuedLoan) {
  const { status, unpaid, charge, waiting } = calculated(mirror, loan.id, today);
  const due =
    sum(unpaid.filter(({ dueDate }, index) => index === 0 || dueDate <= today).map(totalOf)) - waiting;
  const part = dice.between(1, dice.pick([due || rubles(100_000), rubles(60)]));
  return status === 'default' || dice.chance(0.25) ? part : due + dice.pick([0, charge]);
}

/** The borrower's money reaches the bank. Staff may type it in, some with another date than the statement's. */
export async function sendRepayment(
  world: World,
  loan: Loan,
  amount: number,
  byHand = world.dice.chance(0.7),
) {
  const { dice, today } = world;
  const line = world.bank.receive({
    payer: payerOf(world, loan.borrowerId),
    amount: Math.max(1, amount),
    purpose: `${world.mirror.get('loanFiles', loan.id)?.reference ?? 'Возврат'} по договору`,
    date: laterDay(world.bank.firstDay, addDays(today, dice.pick([0, 0, 0, 0, -1, -4, -9]))),
  });
  const date = dice.chance(0.2) ? today : line.date;
  if (byHand) await enter(world, { ...line, date }, { to: 'loan', targetId: loan.id });
}

export const payOff = async (world: World, loan: Loan | undefined, byHand?: boolean) =>
  loan && isIssued(loan) && sendRepayment(world, loan, payoffOf(world, loan), byHand);

export const payWhatIsDue = (world: World, loan: Loan, byHand?: boolean) =>
  sendRepayment(world, loan, billOf(world, loan as IssuedLoan), byHand);

/** By macro rating. The riskiest borrowers hardly ever pay. */
const READINESS_TO_PAY = { A: 1, B: 0.25, C: 0.05, D: 0.02 };

async function repay(world: World) {
  const loan = world.some(
    'loans',
    ({ nextDueDate }) => nextDueDate && nextDueDate <= addDays(world.today, 4),
  );
  if (!loan || !isIssued(loan) || !world.dice.chance(READINESS_TO_PAY[loan.macroRating])) return;
  return payWhatIsDue(world, loan);
}

async function payCharge(world: World) {
  const loan = world.some('loans', ({ status, servicing }) => status !== 'default' && servicing?.lateCharge);
  return loan?.servicing && sendRepayment(world, loan, loan.servicing.lateCharge);
}

/** The admin approves if need be. A proposal that lapses meanwhile is made again. */
export async function withSecond(world: World, command: SecondedCommand, input) {
  const reply = await world.call(world.staff.treasury, command, input);
  if (!awaitsApproval(reply)) return reply;
  const decision = await world.call(world.staff.admin, 'approveProposal', reply);
  return decision?.status === 'approved' ? decision.result : withSecond(world, command, input);
}

/** An excess that is on its way must be stopped first. The bank may have paid it all the same. */
async function reverse(world: World, paymentId: string) {
  const { mirror, staff } = world;
  const attempt = () => withSecond(world, 'reversePayment', { paymentId, cause });
  await world.call(staff.treasury, 'previewPayment', { paymentId });
  const { target } = mirror.get('bankPayments', paymentId);
  if (await attempt()) return;
  for (const payout of mirror.all('payouts').filter(isInFlight))
    if (payout.loanId === target.id) await withSecond(world, 'failPayout', { payoutId: payout.id, cause });
  await attempt();
}

/** Staff type in money that never came, and reverse it after the jobs have had time to spend it. */
async function mistype(world: World, target: Target, most: number) {
  const line = { date: world.today, number: '1', amount: world.dice.between(1, most), payer: bankDetails() };
  const entered = await enter(world, line as never, target);
  if (entered?.status === 'awaits-approval')
    return world.call(world.staff.treasury, 'declineProposal', entered);
  await world.onServer((backend) => backend.finishJobs(), 'job killed');
  if (entered?.status === 'credited') await reverse(world, entered.paymentId);
}

const mistypeDeposit = (world: World) =>
  mistype(world, { to: 'investor', targetId: world.client('investor').id }, rubles(50_000));

async function mistypeRepayment(world: World) {
  const loan = loanIn(world, 'active', 'overdue', 'default');
  return (
    loan && mistype(world, { to: 'loan', targetId: loan.id }, Math.ceil(loan.principalOutstanding * 1.4))
  );
}

/** A true repayment, however old, is reversed. Most are then assigned to the same loan again. */
async function undoRepayment(world: World) {
  const { dice, mirror } = world;
  const payment = dice.pick(
    mirror
      .all('bankPayments')
      .filter(({ status, target, lineId }) => status === 'credited' && target.kind === 'loan' && lineId),
  );
  if (!payment) return;
  await reverse(world, payment.id);
  if (dice.chance(0.7))
    await withSecond(world, 'assignPayment', {
      paymentId: payment.id,
      to: 'loan',
      targetId: payment.target.id,
    });
}

export const transferMoves: Moves = {
  deposit: [8, deposit],
  repay: [12, repay],
  payOff: [0.35, (world) => payOff(world, loanIn(world, 'active', 'overdue', 'default'))],
  payCharge: [1, payCharge],
  mistypeDeposit: [0.4, mistypeDeposit],
  mistypeRepayment: [0.5, mistypeRepayment],
  undoRepayment: [0.6, undoRepayment],
};
