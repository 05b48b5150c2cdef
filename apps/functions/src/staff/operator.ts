import { banksOf, refuse, tariffOf } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import type { Work } from '../core/store/work';
import { ownAccount } from '../transfers/ownAccount';
import { describeBankChange } from '../transfers/proposed';

export const saveOperator: Handler<'saveOperator'> = async (work, details) => {
  const before = await work.get('settings', 'operator');
  work.set('settings', {
    ...before,
    ...details,
    id: 'operator',
    bank: before?.bank ?? null,
    tariff: tariffOf(before),
  });
  return null;
};

async function needOperator(work: Work): Promise<void> {
  if (!(await work.get('settings', 'operator'))) refuse({ reason: 'operator-details-first' });
}

export const saveTariff: Handler<'saveTariff'> = async (work, tariff) => {
  await needOperator(work);
  const lateChargeRate =
    tariff.lateChargeRate ?? tariffOf(await work.get('settings', 'operator')).lateChargeRate;
  work.update('settings', 'operator', { tariff: { ...tariff, lateChargeRate } });
  return null;
};

export const proposeBankDetails: Handler<'proposeBankDetails'> = async (work, named) => {
  await needOperator(work);
  const operator = await work.need('settings', 'operator');
  const bank = await ownAccount(work, 'company', named);
  return {
    ...describeBankChange(operator, bank),
    apply() {
      const formerBanks = banksOf(operator).filter(({ account }) => account !== bank.account);
      work.update('settings', 'operator', { bank, formerBanks });
      return null;
    },
  };
};
