import {
  addDays,
  duesOf,
  isIssued,
  payoffQuote,
  rubles,
  type InputOf,
  type IssuedLoan,
  type Loan,
} from '@lepta/domain';
import { bankDetails } from '../../../dev/driver/fictional';
import type { Moves, World } from '../world';

type Target = Pick<InputOf<'recordPayment'>, 'to' | 'targetId'>;

function payerOf({ mirror }: World, userId: string) {
  const profile = mirror.get('profiles', userId);
  const { name, inn } = mirror.get('companies', userId) ?? {
    name: profile?.fullName ?? 'Прохожий',
    inn: profile?.inn ?? '',
  };
  return { ...bankDetails(), name, inn };
}

const enter = (world: World, line: ReturnType<World['bank']['receive']>, target: Target) =>
  world.call(world.staff.treasury, 'recordPayment', { ...line, ...target, payerAccount: line.payer.account });

/** Money reaches the bank. Staff may type it in, and a statement shows it in any case. */
async function deposit(world: World) {
  const { dice } = world;
  const investor = world.client('investor');
  const line = world.bank.receive({
    payer: payerOf(world, dice.chance(0.07) ? 'a stranger' : investor.id),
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
  if (dice.chance(0.5)) await enter(world, line, { to: 'investor', targetId: investor.id });
  if (dice.chance(0.05)) await enter(world, line, { to: 'investor', targetId: investor.id });
}

function sendRepayment(world: World, loan: IssuedLoan, inFull = world.dice.chance(0.05)) {
  const { dice, today } = world;
  const { arrears, next } = duesOf(loan, today);
  const due = arrears || next?.toPay || 0;
  const payoff = payoffQuote(loan, today).total + dice.pick([0, dice.between(1, rubles(5_000))]);
  const part = dice.pick([dice.between(1, due), dice.between(1, rubles(60))]);
  const amount = inFull ? payoff : loan.status === 'default' || dice.chance(0.25) ? part : due;
  return world.bank.receive({
    payer: payerOf(world, loan.borrowerId),
    amount: Math.max(1, amount),
    purpose: `${world.mirror.get('loanFiles', loan.id).reference} по договору`,
    date: addDays(today, dice.pick([0, 0, 0, -1, -4])),
  });
}

export const repayByHand = async (world: World, loan: Loan, inFull?: boolean) =>
  isIssued(loan) && enter(world, sendRepayment(world, loan, inFull), { to: 'loan', targetId: loan.id });

/** The riskiest grades hardly ever pay. */
async function repay(world: World) {
  const { dice } = world;
  const loan = world.some(
    'loans',
    ({ nextDueDate }) => nextDueDate && nextDueDate <= addDays(world.today, 4),
  );
  if (!loan || !isIssued(loan) || (['C', 'D'].includes(loan.rating) && dice.chance(0.97))) return;
  return dice.chance(0.7) ? repayByHand(world, loan) : sendRepayment(world, loan);
}

/** Staff type in money that never came, and reverse it after auto-invest has had time to spend it. */
async function mistype(world: World) {
  const line = {
    date: world.today,
    number: '1',
    amount: world.dice.between(1, rubles(50_000)),
    payer: bankDetails(),
  };
  const entered = await enter(world, line as never, {
    to: 'investor',
    targetId: world.client('investor').id,
  });
  if (entered?.status === 'awaits-approval')
    return world.call(world.staff.treasury, 'declinePayment', entered);
  await world.onServer((backend) => backend.finishJobs(), 'job killed');
  if (entered?.status === 'credited')
    await world.call(world.staff.treasury, 'reversePayment', { ...entered, cause: 'Ошибка ввода' });
}

export const transferMoves: Moves = { deposit: [8, deposit], repay: [12, repay], mistype: [0.4, mistype] };
