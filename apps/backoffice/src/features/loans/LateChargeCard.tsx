import { commands, rublesBetweenInput, stateOn, type LoanRecords } from '@lepta/domain';
import { Card, FormMoney, FormText, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
import { useStaff, useToday } from '../../hooks';
import { approvalsStrings } from '../approvals/strings';
import { EventPreview } from '../loanPreviews/previews';
import { loanFieldStrings, loanStrings } from './strings';

/** Lets credit staff propose to waive the late charge that is owed, or a part of it. */
export function LateChargeCard({ records }: { records: LoanRecords }): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const approvals = useStrings(approvalsStrings);
  const { typedMoney } = useFormat();
  const date = useToday();
  const { lateCharge } = stateOn(records, date);
  if (!useStaff().mayCall('waiveLateCharge') || lateCharge === 0) return null;

  const { id: loanId, companyName } = records.loan;
  const amountInput = rublesBetweenInput(1, lateCharge);
  const waive = (
    <CommandButton
      command="waiveLateCharge"
      variant="tinted"
      size="sm"
      title={t('waiver.waive')}
      subject={companyName}
      message={t('waiver.message')}
      confirmTitle={approvals('propose')}
      schema={commands.waiveLateCharge.input.pick({ reason: true }).extend({ amount: amountInput })}
      defaults={{ amount: typedMoney(lateCharge), reason: '' }}
      input={(values) => ({ loanId, ...values })}
      preview={(typed) => {
        const amount = amountInput.safeParse(typed.amount).data ?? 0;
        return <EventPreview loanId={loanId} event={{ kind: 'waiver', date, amount }} />;
      }}
    >
      {({ control }) => (
        <>
          <FormMoney control={control} name="amount" label={field('amount')} autoFocus />
          <FormText
            control={control}
            name="reason"
            label={t('waiver.reason')}
            hint={approvals('reasonHint')}
            multiline
          />
        </>
      )}
    </CommandButton>
  );
  return (
    <Card title={t('waiver.title', { amount: lateCharge })} subtitle={t('waiver.hint')} action={waive} />
  );
}
