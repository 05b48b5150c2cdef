import { rubles } from '@lepta/domain';
import { FICTIONAL_TREASURY } from '../../../dev/driver/taxDesk';
import type { Moves, World } from '../world';
import { withSecond } from './transfers';

/** Mostly of someone who has had income, so that their year is worked out again. */
function changeResidency(world: World) {
  const { dice, mirror, staff } = world;
  const { id: userId } = world.some('wallets', ({ taxYears }) => taxYears) ?? world.client('investor');
  const nonResident = world.some(
    'wallets',
    ({ residentFrom = {} }) => Object.values(residentFrom).at(-1) === false,
  );
  const change =
    nonResident && dice.chance(0.4)
      ? { userId: nonResident.id, taxResident: true }
      : { userId, taxResident: false };
  return dice.chance(0.5)
    ? world.call(mirror.get('users', change.userId), 'declareTaxResidency', change)
    : world.call(staff.compliance, 'setTaxResidency', { ...change, cause: 'По отметкам в паспорте' });
}

/** The payout then goes the way of any other. */
async function payTax(world: World) {
  const { dice, mirror, staff } = world;
  if (!mirror.get('taxSettings', 'current')?.treasury)
    await withSecond(world, 'proposeTreasury', FICTIONAL_TREASURY);
  if (world.today.slice(5) >= '12-23')
    await world.call(staff.treasury, 'payTax', {
      periodId: `${world.today.slice(0, 4)}-12-23`,
      advance: { amount: rubles(dice.between(1, 3_000)) },
    });
  const period = world.some('taxPeriods', ({ payable, sent }) => payable > sent);
  if (!period) return;
  const input = { periodId: period.id };
  await world.call(staff.treasury, 'exportTaxRegister', { ...input, yearToDate: dice.chance(0.5) });
  const pay = () => world.call(staff.treasury, 'payTax', input);
  await (dice.chance(0.3) ? world.atOnce([pay, pay]) : pay());
}

/** Days that have had credits cannot be changed, and no run lasts until this end. */
const proposeTaxDates = (world: World) =>
  withSecond(world, 'proposeTaxDates', { startsOn: null, endsOn: `${world.dice.between(2080, 2090)}-12-31` });

export const taxMoves: Moves = {
  changeResidency: [2, changeResidency],
  payTax: [2, payTax],
  proposeTaxDates: [0.1, proposeTaxDates],
};
