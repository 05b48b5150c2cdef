import assert from 'node:assert';
import { addDays, rubles } from '@lepta/domain';
import type { Moves, World } from '../world';
import { loanIn } from './lending';
import { sendRepayment } from './transfers';

const text = 'По решению кредитного комитета';

/** Only a default can be given up. */
async function collect(world: World) {
  const loan = loanIn(world, 'overdue', 'default');
  if (!loan) return;
  const ending = loan.status === 'default' ? 'endCollection' : 'postDefault';
  const name = world.dice.pick([ending, 'addCollectionNote', 'addCollectionNote']);
  return world.call(world.staff.credit, name, { loanId: loan.id, reason: text, text, date: world.today });
}

/** The borrower may promise a sum, and may then send it. */
async function telephone(world: World, loanId: string) {
  const { dice, staff, mirror, today } = world;
  const promise = dice.chance(0.7) && {
    promisedAmount: rubles(1_000),
    promisedDate: addDays(today, dice.between(0, 7)),
  };
  await world.call(staff.credit, 'logCall', { loanId, outcome: 'reached', privateNote: text, ...promise });
  if (promise && dice.chance(0.5)) await sendRepayment(world, mirror.get('loans', loanId), rubles(1_000));
}

async function changeHands(world: World, loanId: string) {
  const { credit } = world.staff;
  const [name, assignee] = world.dice.pick([
    ['takeCase', credit.id],
    ['releaseCase', undefined],
  ]);
  if ((await world.call(credit, name, { loanId })) === null)
    assert.equal(world.mirror.get('collectionCases', loanId)?.assignee?.id, assignee, `${name} did nothing`);
}

async function notePrivately(world: World, loanId: string) {
  const notesOfHolders = () => world.mirror.all('collectionNotes').length;
  const before = notesOfHolders();
  await world.call(world.staff.credit, 'addPrivateNote', { loanId, privateNote: text });
  assert.equal(notesOfHolders(), before, 'a private note went to holders');
}

/** The register names the INN of whoever holds a claim today, once for each. */
async function exportLenders(world: World, loanId: string) {
  const { mirror, staff } = world;
  const file = await world.call(staff.credit, 'exportLenders', { loanId });
  if (!file) return;
  const listed = Buffer.from(file.base64, 'base64')
    .toString()
    .match(/(?<=ИНН )\d+/g);
  const holders = mirror
    .all('positions')
    .filter((each) => each.loanId === loanId && each.status !== 'sold')
    .map(({ investorId }) => (mirror.get('companies', investorId) ?? mirror.get('profiles', investorId)).inn);
  assert.deepEqual(listed.sort(), holders.sort(), 'the register of lenders differs');
}

const printDemand = (world: World, loanId: string) =>
  world.call(world.staff.credit, 'printDemand', { loanId });

async function chase(world: World) {
  const loan = loanIn(world, 'overdue', 'default');
  const work = [telephone, telephone, changeHands, changeHands, notePrivately, exportLenders, printDemand];
  return loan && world.dice.pick(work)(world, loan.id);
}

export const collectingMoves: Moves = { chase: [3, chase], collect: [1.2, collect] };
