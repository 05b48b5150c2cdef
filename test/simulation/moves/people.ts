import assert from 'node:assert';
import { addDays, awaitsApproval, LEGAL_VERSIONS, STAFF_ROLES, sum, yearOf } from '@lepta/domain';
import { directoryFile } from '../../../dev/driver/directory';
import { bankDetails, FICTIONAL_BANKS, fictionalPhone, nextSerial } from '../../../dev/driver/fictional';
import { asProprietor, kycAnswers } from '../../../dev/driver/people';
import type { Moves, World } from '../world';

const cause = 'По итогам проверки';

async function signIn(world: World, identifier: string) {
  if (await world.call(null, 'requestCode', { identifier }))
    await world.call(null, 'verifyCode', { identifier, code: world.platform.lastCode(identifier) });
}

/** Takes a newcomer one step further. Some give an INN that another account has. */
async function onboard(world: World) {
  const { dice, staff } = world;
  const user = world.some('users', ({ kycStatus, closedAt }) => kycStatus !== 'approved' && !closedAt);
  if (!user) return signIn(world, fictionalPhone());
  if (!user.role)
    return world.call(user, 'chooseRole', { role: dice.pick(['investor', 'investor', 'borrower']) });
  if (user.kycStatus === 'pending')
    return world.call(staff.compliance, dice.chance(0.7) ? 'approveKyc' : 'rejectKyc', {
      userId: user.id,
      cause,
    });
  const options = dice.pick([{}, {}, { company: {} }, asProprietor(), { inn: world.some('profiles').inn }]);
  return world.call(user, 'submitKyc', kycAnswers(user.role, options));
}

function saveAccount(world: World) {
  const investor = world.client('investor');
  return world.act(investor, 'saveBankAccount', bankDetails(investor.kind ?? undefined));
}

/** An older file is refused. Once one is loaded, so is an account in a bank that it lists as closed. */
async function loadDirectory(world: World) {
  const { dice, staff, mirror, today } = world;
  const day = addDays(today, -dice.pick([0, 0, 200]));
  const isOlder = day < (mirror.get('directory', 'current')?.day ?? '');
  const file = { fileName: 'ED807.zip', base64: directoryFile(day).toString('base64') };
  assert.equal(!(await world.call(staff.treasury, 'loadDirectory', file)), isOlder);
  const investor = world.client('investor');
  const account = bankDetails(investor.kind ?? undefined, nextSerial(), FICTIONAL_BANKS.closed);
  assert(!(await world.quote(investor, 'saveBankAccount', account)), 'an account in a closed bank was taken');
}

function qualify(world: World) {
  const pending = world.some('qualifications', ({ status }) => status === 'pending');
  return pending
    ? world.call(world.staff.compliance, world.dice.pick(['approveQualification', 'rejectQualification']), {
        userId: pending.id,
        cause,
      })
    : world.call(world.client('investor'), 'applyForQualification', {
        ground: 'assets',
        details: 'Облигации',
      });
}

function freeze(world: World) {
  const frozen = world.some('users', (user) => user.frozen);
  return world.call(world.staff.compliance, frozen ? 'unfreezeClient' : 'freezeClient', {
    userId: (frozen ?? world.some('users')).id,
    cause,
  });
}

async function keepAccount(world: World) {
  const user = world.some('users');
  const name = world.dice.pick([
    'signIn',
    'ping',
    'signOutEverywhere',
    'reviewClosing',
    'closeAccount',
    'changeIdentifier',
    'acceptLegalText',
  ]);
  if (name === 'signIn') return signIn(world, user.identifier);
  if (name === 'changeIdentifier')
    return world.call(world.staff.compliance, name, { userId: user.id, cause, identifier: fictionalPhone() });
  return world.call(user, name, { text: 'rules', version: LEGAL_VERSIONS.rules });
}

async function changeOwnSignIn(world: World) {
  const user = world.some('users');
  const input = { identifier: fictionalPhone() };
  await world.act(user, 'allowNewIdentifier', input);
  await world.act({ ...user, ...input }, 'confirmNewIdentifier', input);
}

async function hire(world: World) {
  const { dice, staff, mirror } = world;
  const hired = dice.pick(mirror.all('staff').filter(({ name }) => name === 'Стажёр'));
  const roles = [dice.pick(STAFF_ROLES)];
  const reply =
    hired && dice.chance(0.7)
      ? await world.call(staff.admin, 'setStaffRoles', { staffId: hired.id, roles: dice.pick([[], roles]) })
      : await world.call(staff.admin, 'addStaff', { identifier: fictionalPhone(), name: 'Стажёр', roles });
  if (awaitsApproval(reply)) await world.call(world.secondAdmin, 'approveProposal', reply);
}

function askForPaper(world: World) {
  const { today } = world;
  const position = world.some('positions');
  const loan = world.some('loans');
  const [userId, paper] = world.dice.pick([
    [position?.investorId, { kind: 'position', positionId: position?.id }],
    [loan.borrowerId, { kind: 'loan', loanId: loan.id }],
    [world.some('users').id, { kind: 'statement', from: addDays(today, -40), to: today }],
    [loan.borrowerId, { kind: 'months', from: addDays(today, -400), to: today }],
    [world.some('users').id, { kind: 'year', year: yearOf(today) }],
  ]);
  return world.call(world.mirror.get('users', userId), 'renderPaper', { paper });
}

/** Its pages hold each of the wallet's rows once, and add up to its balance. */
async function readHistory(world: World) {
  const { dice, mirror } = world;
  const investor = world.client('investor');
  const input = { kind: 'all' as const, period: null, limit: dice.pick([40, 5000]) };
  const amounts: number[] = [];
  let after = null;
  do {
    const page = await world.call(investor, 'readHistory', { ...input, after });
    if (!page) return;
    amounts.push(...page.rows.map(({ amount }) => amount));
    after = page.next;
  } while (after);
  assert.deepEqual(
    { rows: amounts.length, balance: sum(amounts) },
    {
      rows: mirror.all('transactions').filter(({ userId }) => userId === investor.id).length,
      balance: mirror.get('wallets', investor.id)?.available ?? 0,
    },
  );
}

function readContracts(world: World) {
  const { dice, staff, today } = world;
  const contractKind = dice.pick(['loan', 'assignment', 'service']);
  return world.call(staff.treasury, 'readContracts', {
    contractKind,
    fromDay: addDays(today, -40),
    toDay: today,
  });
}

async function administer(world: World) {
  const { dice, staff, mirror } = world;
  const operator = mirror.get('settings', 'operator');
  const [actor, name, input] = dice.pick([
    [staff.admin, 'saveOperator', operator],
    [
      dice.pick([staff.admin, staff.admin, staff.credit]),
      'saveTariff',
      {
        originationFeePercent: dice.between(0, 400) / 100,
        sellerFeePercent: dice.between(0, 150) / 100,
        lateChargeRate: dice.pick([0, 0.01, 0.1, 0.1, 0.25]),
      },
    ],
    [staff.treasury, 'proposeBankDetails', { ...operator.bank, bankName: `Банк № ${dice.between(1, 99)}` }],
  ]);
  return world.call(actor, name, input);
}

export const peopleMoves: Moves = {
  onboard: [4, onboard],
  qualify: [1, qualify],
  freeze: [1, freeze],
  keepAccount: [2, keepAccount],
  changeOwnSignIn: [0.3, changeOwnSignIn],
  hire: [0.5, hire],
  askForPaper: [0.3, askForPaper],
  readHistory: [0.4, readHistory],
  loadDirectory: [0.2, loadDirectory],
  readContracts: [0.3, readContracts],
  administer: [1.5, administer],
  saveAccount: [2, saveAccount],
};
