import { refuse } from '@lepta/domain';
import { feeAccountOf, refusePooledAccount } from '../bank/payouts/fees';
import type { Handler } from '../core/commands/handlers';
import { requireOperatorFunds } from '../core/ledger/balances';
import { ownAccount } from '../transfers/ownAccount';
import { accountHolder } from '../transfers/owners';
import { describeBankChange } from '../transfers/proposed';
import { queuePayout } from '../transfers/queuePayout';

export const proposeFeeAccount: Handler<'proposeFeeAccount'> = async (work, named) => {
  const operator = (await work.get('settings', 'operator')) ?? refuse({ reason: 'operator-details-first' });
  refusePooledAccount(operator, named);
  const bank = await ownAccount(work, 'company', named);
  const before = await work.get('feeSettings', 'operator');
  return {
    ...describeBankChange({ ...operator, bank: before?.bank ?? null }, bank),
    apply() {
      work.set('feeSettings', { id: 'operator', bank });
      return null;
    },
  };
};

/** The sum leaves the operator's funds in the transaction that read them, so two requests cannot share it. */
export const payOutFees: Handler<'payOutFees'> = async (work, { amount }) => {
  const { name, inn } = await accountHolder(work);
  const account = await feeAccountOf(work);
  await requireOperatorFunds(work, amount);
  return { payoutId: await queuePayout(work, { kind: 'fees', amount, payee: { ...account, name, inn } }) };
};
