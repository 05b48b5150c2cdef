import { pendingProposals, useList, useListedBank } from '@lepta/client';
import { NO_BANK_DETAILS, ownAccountInput, type BankDetails } from '@lepta/domain';
import {
  BankFields,
  Card,
  DividedList,
  FormText,
  LabelValueRow,
  Text,
  useStrings,
  type Bound,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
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

function AccountFields({ control }: Pick<Bound<BankDetails>, 'control'>): ReactNode {
  const t = useStrings(settingsStrings);
  const lookup = useListedBank(useWatch({ control, name: 'bik' }));
  return (
    <>
      <FormText control={control} name="bik" label={t('bank.bik')} autoComplete="off" />
      <BankFields control={control} lookup={lookup} />
      <FormText control={control} name="account" label={t('bank.account')} autoComplete="off" />
    </>
  );
}

/** The account for clients' money, and the operator's own. */
const ACCOUNT_COMMANDS = { bank: 'proposeBankDetails', feeAccount: 'proposeFeeAccount' } as const;

export function BankCard({
  bank,
  name,
}: {
  bank: BankDetails | null;
  name: keyof typeof ACCOUNT_COMMANDS;
}): ReactNode {
  const t = useStrings(settingsStrings);
  const command = ACCOUNT_COMMANDS[name];
  const changing = !!useList(pendingProposals([command])).data?.length;
  const edit = (
    <CommandButton
      command={command}
      variant="tinted"
      size="sm"
      disabled={changing}
      title={t(`${name}.edit`)}
      message={t(`${name}.message`)}
      seen={{ bank }}
      editing={{
        describe: (details) =>
          Object.fromEntries(FIELDS.map((field) => [t(`bank.${field}`), details[field]])),
      }}
      confirmTitle={t('bank.send')}
      schema={ownAccountInput('company')}
      defaults={bank ?? NO_BANK_DETAILS}
      input={(details) => details}
    >
      {({ control }) => <AccountFields control={control} />}
    </CommandButton>
  );
  return (
    <Card title={t(`${name}.title`)} action={edit} gap={4}>
      {bank ? <BankAccountRows bank={bank} /> : <Text color="faint">{t('unset')}</Text>}
    </Card>
  );
}
