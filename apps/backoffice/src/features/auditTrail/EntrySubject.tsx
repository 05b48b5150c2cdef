import { useDocument } from '@lepta/client';
import type { AuditEntry, CollectionName, Documents } from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { ClientLink } from '../../components/ClientLink';
import { useStaff } from '../../hooks';
import { payoutsStrings } from '../payouts/strings';

const useRecord = <Name extends CollectionName>(
  collection: Name,
  id: string | false | undefined,
): Documents[Name] | null | undefined => useDocument(id ? { collection, id } : null).data;

/** Names the record that an entry is about. Staff who may not read the bank's records get the start of its id. */
export function EntrySubject({ entry: { command, input, subjects } }: { entry: AuditEntry }): ReactNode {
  const payouts = useStrings(payoutsStrings);
  const { money } = useFormat();
  const seesBank = useStaff().holds('treasury');
  const sent: Partial<Record<string, string>> = JSON.parse(input);
  const userId = sent.to === 'investor' ? sent.targetId : sent.userId;
  const loan = useRecord('loans', sent.to === 'loan' ? sent.targetId : sent.loanId);
  const member = useRecord('staff', sent.staffId);
  const batch = useRecord('payoutBatches', seesBank && command.endsWith('Batch') && subjects.at(-1));
  const payout = useRecord('payouts', seesBank && sent.payoutId);
  const payment = useRecord('bankPayments', seesBank && sent.paymentId);
  const approval = useRecord('paymentApprovals', seesBank && command.endsWith('Payment') && sent.approvalId);
  const statement = useRecord('statementImports', seesBank && sent.importId);

  if (userId) return <ClientLink userId={userId} />;
  if (loan) return <Link to={['Loan', { loanId: loan.id }]}>{loan.companyName}</Link>;
  if (batch)
    return (
      <Link to={['Payouts', { view: 'batches', item: batch.id }]}>
        {payouts('batch.name', { number: batch.number })}
      </Link>
    );
  if (statement) return <Link to={['Statements', { item: statement.id }]}>{statement.fileName}</Link>;
  const transfer = payout ?? payment ?? approval;
  const party = payout?.payee ?? payment?.counterparty ?? approval?.target;
  if (transfer) return [party?.name, money(transfer.amount)].filter(Boolean).join(' · ');
  return member?.name ?? sent.name ?? subjects.at(-1)?.slice(0, 8) ?? '—';
}
