import { bankDetailsInput, type BankDetails, type BankDetailsApproval } from '@lepta/domain';
import { Card, DividedList, FormText, IconDisc, LabelValueRow, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, SecondApproval } from '../../components';
import { settingsStrings } from './strings';

const FIELDS = ['bankName', 'bik', 'corrAccount', 'account'] as const;

function BankAccountRows({ bank }: { bank: BankDetails }): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <DividedList>
      {FIELDS.map((name) => (
        <LabelValueRow key={name} label={t(`bank.${name}`)} value={bank[name]} />
      ))}
    </DividedList>
  );
}

export function BankCard({ bank, changing }: { bank: BankDetails | null; changing: boolean }): ReactNode {
  const t = useStrings(settingsStrings);
  const edit = (
    <CommandButton
      command="proposeBankDetails"
      variant="tinted"
      size="sm"
      disabled={changing}
      title={t('bank.edit')}
      message={t('bank.message')}
      restsOn={bank}
      confirmTitle={t('bank.send')}
      schema={bankDetailsInput}
      defaults={bank ?? { bankName: '', bik: '', corrAccount: '', account: '' }}
      input={(details) => details}
      done={t('bank.done')}
    >
      {({ control }) =>
        FIELDS.map((name) => (
          <FormText key={name} control={control} name={name} label={t(`bank.${name}`)} autoComplete="off" />
        ))
      }
    </CommandButton>
  );
  return (
    <Card title={t('bank.title')} action={edit} gap={4}>
      {bank ? <BankAccountRows bank={bank} /> : <Text color="faint">{t('unset')}</Text>}
    </Card>
  );
}

export function BankChangeCard({ approval }: { approval: BankDetailsApproval }): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <Card
      title={t('change.title')}
      subtitle={t('change.by', { name: approval.proposedByName, at: approval.createdAt })}
      action={<IconDisc name="clock-outline" tone="warning" />}
    >
      <BankAccountRows bank={approval.bank} />
      <SecondApproval
        of="BankDetails"
        proposedBy={approval.proposedBy}
        subject={approval.bank.bankName}
        input={{ approvalId: approval.id }}
        wording={(key) => t(`change.${key}`, approval.bank)}
      />
    </Card>
  );
}
