import { outlookOf, planRestructuring, type LoanRecords, type NewTerm } from '@lepta/domain';
import { FailureBanner, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ChangesTable, Table } from '../../components';
import { useNow } from '../../hooks';
import { useProposalWords } from '../approvals/useProposalWords';
import { useScheduleColumns } from '../loans/useScheduleColumns';
import { restructuringStrings } from './strings';

/** The loan on a new term, beside the loan as it is, and then the new schedule. */
export function PlanPreview({ records, term }: { records: LoanRecords; term: NewTerm }): ReactNode {
  const t = useStrings(restructuringStrings);
  const { changesOf } = useProposalWords();
  const { payBy, principal, interest, total } = useScheduleColumns(records.calendar);
  const plan = planRestructuring(records, term, useNow());
  if ('reason' in plan) return <FailureBanner error={plan} />;

  const { carried, lateCharge } = plan.quote;
  return (
    <>
      <ChangesTable
        label={t('ifAccepted')}
        changes={changesOf('proposeRestructuring', outlookOf(plan.before), outlookOf(plan.after))}
      />
      {carried > 0 && <Text color="secondary">{t('carried', { amount: carried })}</Text>}
      {lateCharge > 0 && <Text color="secondary">{t('chargeStays', { amount: lateCharge })}</Text>}
      <Table
        dense
        label={t('newSchedule')}
        columns={[payBy, principal, interest, total]}
        items={plan.after.unpaid}
      />
    </>
  );
}
