import { paymentTitle, type Approval, type PaymentEntry, type PaymentTarget } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';
import type { StoredName } from '../../core/store/collections';
import { derivedId } from '../../core/store/ids';

type PaymentApproval = Approval & PaymentEntry & { target: PaymentTarget };

/** Each hand entry that needed approval becomes a proposal under the same id. Nothing reads the old record again. */
export const proposeHandEntries: Pass = overEach('paymentApprovals' as StoredName, async (work, document) => {
  const { target, date, number, payerAccount, amount, ...approval } = document as unknown as PaymentApproval;
  if (await work.get('approvals', approval.id)) return;
  const decider = approval.decidedBy ? await work.get('staff', approval.decidedBy) : null;
  work.create('approvals', {
    ...approval,
    command: 'recordPayment',
    input: { date, number, payerAccount, amount, to: target.kind, targetId: target.id },
    subjectId: derivedId(number, payerAccount, amount),
    subjectName: paymentTitle(number, target.name),
    // Of an entry that has no row yet, and costs the operator nothing.
    basis: derivedId(JSON.stringify([null, 0])),
    before: { credited: 0 },
    after: { credited: amount, target, grounds: ['daily-limit'] },
    decidedByName: decider?.name ?? null,
    // The time of a decision was not stored.
    decidedAt: approval.status === 'pending' ? null : approval.createdAt,
  });
});
