import assert from 'node:assert';
import { CALENDAR_QUEUE } from '@lepta/domain';
import { damage } from '../../../dev/driver/damage';
import { sliceBreaches } from '../tradeRules';
import type { Moves, World } from '../world';
import { payEarly } from './servicing';
import { finishQueue } from './time';
import { payWhatIsDue } from './transfers';

async function audit(world: World, loanId: string) {
  await world.call(world.staff.treasury, 'auditAgain', { scope: 'loan', subjectId: loanId });
  await finishQueue(world, `audit-${loanId}`);
  return world.mirror.all('auditFindings').find(({ subjectId }) => subjectId === loanId)?.status;
}

async function retry(world: World, loanId: string) {
  const itemIds = world.mirror.all('setAside').map(({ id }) => id);
  if (itemIds.length > 0) await world.call(world.staff.credit, 'retrySetAside', { itemIds });
  await finishQueue(world, `loan-${loanId}`);
  return world.mirror.all('setAside').length;
}

/** A position is damaged as its loan pays. The others are paid, and once it is mended it gets all that it missed. */
async function damagePosition(world: World) {
  const { dice, mirror, today } = world;
  const { id, loanId, nextDueDate } = world.some('positions', ({ status }) => status === 'active') ?? {};
  if (!nextDueDate) return;
  const queue = `loan-${loanId}`;
  // The audit waits for both.
  await finishQueue(world, CALENDAR_QUEUE);
  await finishQueue(world, queue);
  const { step, hi, status } = mirror.get('positions', id);
  if (status !== 'active') return;
  const loan = () => mirror.get('loans', loanId);
  const hasMissedStep = () => loan().servicing.steps > step;

  world.damaged = `positions/${id}`;
  const mends = [
    await damage(world.platform, world.damaged, 'step', -1),
    await damage(world.platform, world.damaged, 'hi', hi - 1),
  ];
  if (dice.chance(0.8))
    await (nextDueDate <= today ? payWhatIsDue(world, loan(), true) : payEarly(world, loan()));
  if (hasMissedStep() && dice.chance(0.5))
    assert.equal(await audit(world, loanId), 'postponed', 'a loan was audited while it paid its holders');
  await finishQueue(world, queue);
  assert.equal(await retry(world, loanId), Number(hasMissedStep()), 'a damaged position was not kept aside');
  if (!hasMissedStep()) assert.equal(await audit(world, loanId), 'differs', 'the audit missed damage');

  for (const mend of mends) await mend();
  world.damaged = null;
  assert.equal(await retry(world, loanId), 0, 'a mended position stayed aside');
  assert.equal(await audit(world, loanId), undefined, 'a finding outlasted its cause');
  world.breaches.push(...sliceBreaches(mirror, loanId));
}

export const damageMoves: Moves = { damagePosition: [0.3, damagePosition] };
