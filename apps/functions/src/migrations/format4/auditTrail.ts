import type { AuditEntry, BankPayment, Instant, Proposal } from '@lepta/domain';
import { overEach } from '../../core/formats/migration';
import type { Seen, Work } from '../../core/store/work';
import { factsOf, recordsOf } from '../../core/trail/facts';

/** What the first id of a command's result named. An entry kept the ids, but not their fields. */
const RESULT_FIELDS: Partial<Record<string, string>> = {
  addStaff: 'staffId',
  approvePayment: 'paymentId',
  createBatch: 'batchId',
  orderLoanPayout: 'payoutId',
  reconcile: 'reconciliationId',
  returnExcess: 'payoutId',
  uploadStatement: 'importId',
};

/** A payment may have been reversed and given to someone else since. Its rows tell whose it was then. */
async function paymentAsAt(work: Work, record: Seen, instant: Instant): Promise<Seen> {
  const payment = record.after as BankPayment;
  const rowOf = async (id: string | null) => (id ? work.get('transactions', id) : null);
  let row = await rowOf(payment.rowId);
  while (row && row.createdAt > instant) row = await rowOf(row.linkedId);
  const status = row && row.to !== 'unmatched' ? 'credited' : 'unmatched';
  const then = { ...payment, status, target: null, userId: row?.userId, loanId: row?.loanId };
  return { ...record, before: then, after: then };
}

async function proposalOf(work: Work, entry: AuditEntry, resultId?: string): Promise<Proposal | null> {
  const { approvalId } = JSON.parse(entry.input);
  if (approvalId) return work.get('approvals', approvalId);
  const made = resultId ? await work.get('approvals', resultId) : null;
  return made?.command === entry.command ? { ...made, status: 'pending' } : null;
}

/** Gives earlier entries their clients and sum. The values that they replaced are on no record. */
export const describeEntries = overEach('auditTrail', async (work, entry) => {
  if (Object.hasOwn(entry, 'clients')) return;
  const input = JSON.parse(entry.input);
  const resultId = entry.subjects.find((id) => !Object.values(input).includes(id));
  const resultField = RESULT_FIELDS[entry.command];
  const named = { ...input, ...(resultField && { [resultField]: resultId }) };
  if (named.batchId) await work.list(work.collection('payouts').where('batchId', '==', named.batchId));
  // A payout that was settled by hand has a payment under its own id.
  if (entry.command === 'reversePayment') named.payoutId = input.paymentId;

  const proposal = await proposalOf(work, entry, resultId);
  const records: Seen[] = [];
  for (const record of await recordsOf(work, [named, proposal?.input]))
    if (record.collection === 'bankPayments') records.push(await paymentAsAt(work, record, entry.createdAt));
    else if (record.collection !== 'auditTrail') records.push(record);
  work.update('auditTrail', entry.id, await factsOf(work, { input, ids: entry.subjects, records, proposal }));
});
