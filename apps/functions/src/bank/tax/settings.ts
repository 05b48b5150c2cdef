import {
  isWithholdingOn,
  NO_TREASURY,
  refuse,
  TAX_SETTINGS_ID,
  type Day,
  type TaxDates,
  type TaxSettings,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import type { Work } from '../../core/store/work';
import { completeDetails, refuseClosedBank } from '../../directory/lookUp';

const UNSET: TaxSettings = { id: TAX_SETTINGS_ID, startsOn: null, endsOn: null, treasury: null };
const subject = { id: TAX_SETTINGS_ID, name: 'НДФЛ' };

const readSettings = async (work: Work): Promise<TaxSettings> =>
  (await work.get('taxSettings', TAX_SETTINGS_ID)) ?? UNSET;

/** Today counts as past, since it may have had credits already. */
const changesPastDays = (before: TaxDates, after: TaxDates, today: Day): boolean =>
  isWithholdingOn(before, today) !== isWithholdingOn(after, today) ||
  (after.startsOn !== before.startsOn && (after.startsOn ?? today) <= today) ||
  (after.endsOn !== before.endsOn && (after.endsOn ?? today) < today);

const hasIssuedLoans = async (work: Work): Promise<boolean> =>
  (await work.list(work.collection('loanJournals').limit(1))).length > 0;

export const proposeTaxDates: Handler<'proposeTaxDates'> = async (work, after) => {
  const settings = await readSettings(work);
  const { startsOn, endsOn } = settings;
  if (changesPastDays(settings, after, work.today) && (await hasIssuedLoans(work)))
    refuse({ reason: 'tax-days-past' });
  return {
    subject,
    basis: [startsOn, endsOn],
    before: { startsOn, endsOn },
    after,
    apply() {
      work.set('taxSettings', { ...settings, ...after });
      return null;
    },
  };
};

export const proposeTreasury: Handler<'proposeTreasury'> = async (work, typed) => {
  const settings = await readSettings(work);
  await refuseClosedBank(work, typed.bik);
  const treasury = { ...typed, ...(await completeDetails(work, typed)) };
  const before = settings.treasury ?? NO_TREASURY;
  return {
    subject,
    basis: Object.entries(before).sort(),
    before,
    after: treasury,
    apply() {
      work.set('taxSettings', { ...settings, treasury });
      return null;
    },
  };
};
