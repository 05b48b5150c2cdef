import { refuse, tariffOf } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import type { Work } from '../core/store/work';
import { decideApproval, proposal } from '../core/commands/approvals';

export const saveOperator: Handler<'saveOperator'> = async (work, details) => {
  const before = await work.get('settings', 'operator');
  work.set('settings', { ...details, id: 'operator', bank: before?.bank ?? null, tariff: tariffOf(before) });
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

export const proposeBankDetails: Handler<'proposeBankDetails'> = async (work, bank, caller) => {
  await needOperator(work);
  const pending = await work.list(
    work.collection('bankDetailsApprovals').where('status', '==', 'pending').limit(1),
  );
  if (pending.length > 0) refuse({ reason: 'bank-change-pending' });
  const approval = { ...proposal(work, caller), bank };
  work.create('bankDetailsApprovals', approval);
  return { approvalId: approval.id };
};

const decideBankDetails =
  (status: 'approved' | 'declined'): Handler<'approveBankDetails'> =>
  async (work, { approvalId }, caller) => {
    const approval = await work.need('bankDetailsApprovals', approvalId);
    work.update('bankDetailsApprovals', approvalId, decideApproval(approval, status, caller));
    if (status === 'approved') work.update('settings', 'operator', { bank: approval.bank });
    return null;
  };

export const approveBankDetails = decideBankDetails('approved');
export const declineBankDetails = decideBankDetails('declined');
