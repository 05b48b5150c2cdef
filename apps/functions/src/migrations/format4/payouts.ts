import { NO_BANK_DETAILS, type Approval, type PayoutBatch, type Proposal } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';
import { derivedId } from '../../core/store/ids';
import type { Work } from '../../core/store/work';
import { describeBankChange, describeBatch, type Described } from '../../transfers/proposed';

/** The proposal keeps the id of the approval. When that was decided is not on record, so its own time stands in. */
async function asProposal(
  work: Work,
  { id, status, proposedBy, proposedByName, decidedBy, createdAt }: Approval,
  call: Pick<Proposal, 'command' | 'input'>,
  { subject, basis, before, after }: Described<unknown>,
): Promise<void> {
  const decider = decidedBy ? await work.get('staff', decidedBy) : null;
  work.create('approvals', {
    id,
    status,
    proposedBy,
    proposedByName,
    decidedBy,
    createdAt,
    ...call,
    subjectId: subject.id,
    subjectName: subject.name,
    basis: derivedId(JSON.stringify(basis)),
    before,
    after,
    decidedByName: decider?.name ?? null,
    decidedAt: status === 'pending' ? null : createdAt,
  } as Proposal);
}

/** A batch that waits gives its payouts back to the queue, and becomes a proposal to batch them. */
async function proposeAgain(work: Work, batch: PayoutBatch): Promise<void> {
  const held = await work.list(
    work.collection('payouts').where('batchId', '==', batch.id).orderBy('orderNumber'),
  );
  const payouts = held.filter(({ status }) => status === 'batched');
  const payoutIds = payouts.map(({ id }) => id);
  for (const id of payoutIds)
    work.update('payouts', id, { status: 'queued', batchId: null, orderNumber: null });
  work.update('payoutBatches', batch.id, { status: 'declined' });
  if (payouts.length > 0)
    await asProposal(work, batch, { command: 'createBatch', input: { payoutIds } }, describeBatch(payouts));
}

export const payoutPasses: Pass[] = [
  overEach('payoutBatches', async (work, batch) => {
    if (batch.status === 'pending') await proposeAgain(work, batch);
    if (!batch.exportedAt || batch.paidFrom) return;
    const { bank } = await work.need('settings', 'operator');
    if (bank) work.update('payoutBatches', batch.id, { paidFrom: bank });
  }),
  overEach('bankDetailsApprovals', async (work, approval) => {
    if (await work.get('approvals', approval.id)) return;
    const change = describeBankChange(await work.need('settings', 'operator'), approval.bank);
    // What a decided change replaced is not on record.
    const before = approval.status === 'pending' ? change.before : NO_BANK_DETAILS;
    await asProposal(
      work,
      approval,
      { command: 'proposeBankDetails', input: approval.bank },
      { ...change, before },
    );
  }),
  overEach('statementImports', async (work, { id, account }) => {
    const { bank } = await work.need('settings', 'operator');
    if (bank && !account) work.update('statementImports', id, { account: bank.account });
  }),
  overEach('users', async (work, { id, closedAt }) => {
    const wallet = closedAt ? await work.get('wallets', id) : null;
    if (wallet && !wallet.replaced && !wallet.closed) work.update('wallets', id, { closed: true });
  }),
];
