import assert from 'node:assert';
import { isUnderTalks, rubles, type Loan } from '@lepta/domain';
import type { Moves, World } from '../world';
import { borrowerOf, loanIn } from './lending';
import { payOff, sendRepayment } from './transfers';

const reason = 'Задержка оплаты от заказчика';

/** The money comes before the request, after it, or never. */
async function prepay(world: World) {
  const { dice } = world;
  const loan = loanIn(world, 'active', 'overdue');
  if (!loan?.servicing) return;
  const [borrower, loanId] = [borrowerOf(world, loan), loan.id];
  const amount = dice.between(rubles(4_000), Math.ceil(loan.principalOutstanding / 2));
  const course = dice.pick(['paid first', 'paid', 'paid', 'withdrawn', 'forgotten']);
  const send = () => sendRepayment(world, loan, amount + dice.pick([0, loan.servicing.lateCharge]));
  if (course === 'paid first') await send();
  await world.act(borrower, 'requestPrepayment', { loanId, amount, reduce: dice.pick(['payment', 'term']) });
  if (course === 'paid') await send();
  if (course === 'withdrawn') await world.call(borrower, 'withdrawPrepayment', { loanId });
}

/** Starts a distribution while nothing is due: mostly of a part of the loan, so that it lives on. */
export async function payEarly(world: World, loan: Loan) {
  if (world.dice.chance(0.15)) return payOff(world, loan, true);
  const amount = Math.ceil(loan.principalOutstanding / 5);
  await world.act(borrowerOf(world, loan), 'requestPrepayment', {
    loanId: loan.id,
    amount,
    reduce: 'payment',
  });
  await sendRepayment(world, loan, amount, true);
}

/** Opens talks about a restructuring, takes them one step further, or ends them. */
async function restructure(world: World) {
  const { dice, staff, mirror, today } = world;
  const talks = world.some('restructurings', (each) => isUnderTalks(each, today));
  const loan = talks ? mirror.get('loans', talks.id) : loanIn(world, 'active', 'overdue');
  if (!loan || (!talks && dice.chance(0.7))) return;
  const borrower = borrowerOf(world, loan);
  const input = {
    loanId: loan.id,
    reason,
    months: dice.pick([1, 3, 4, 8, 36]),
    holidayMonths: dice.pick([0, 0, 0, 2, 6]),
  };
  if (talks && dice.chance(0.15)) return world.call(staff.credit, 'declineRestructuring', input);
  if (talks && dice.chance(0.15)) return world.call(borrower, 'withdrawRestructuring', input);
  if (talks?.status === 'offered') return world.act(borrower, 'acceptRestructuring', input);
  if (!talks && dice.chance(0.5)) return world.call(borrower, 'askRestructuring', input);
  return world.call(staff.credit, 'proposeRestructuring', input);
}

async function waive(world: World) {
  const loan = world.some('loans', ({ servicing }) => servicing?.lateCharge);
  if (!loan?.servicing) return;
  const owed = loan.servicing.lateCharge;
  const amount = world.dice.pick([owed, world.dice.between(1, owed + 1)]);
  return world.call(world.staff.credit, 'waiveLateCharge', { loanId: loan.id, reason, amount });
}

/** A proposal lapses if its loan has had an event meanwhile. Its author, or a member with no right to, may try. */
async function decide(world: World) {
  const { dice, staff } = world;
  const proposal = world.some('approvals', ({ status }) => status === 'pending');
  if (!proposal) return;
  const member = dice.chance(0.85) ? staff.admin : dice.pick([staff.credit, staff.treasury]);
  const input = { approvalId: proposal.id };
  if (dice.chance(0.15)) return world.call(member, 'declineProposal', input);
  const foreseen = await world.call(member, 'checkProposal', input);
  const decided = await world.call(member, 'approveProposal', input);
  if (foreseen && decided)
    assert.equal(decided.status === 'lapsed', foreseen.overtaken, `${proposal.command} was not foreseen`);
}

export const servicingMoves: Moves = {
  prepay: [1.5, prepay],
  restructure: [6, restructure],
  waive: [1.2, waive],
  decide: [6, decide],
};
