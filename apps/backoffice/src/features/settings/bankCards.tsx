import { bankDetailsInput, NO_BANK_DETAILS, type BankDetails } from '@lepta/domain';
import { Card, DividedList, FormText, LabelValueRow, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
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
      defaults={bank ?? NO_BANK_DETAILS}
      input={(details) => details}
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
