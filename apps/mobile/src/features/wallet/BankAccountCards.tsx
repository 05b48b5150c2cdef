import { accountTail, type BankDetails } from '@lepta/domain';
import { Badge, Banner, Card, Text, useStrings, type Bound } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { BankAccountDetails } from './BankAccountDetails';
import { bankAccountStrings } from './bankAccountStrings';
import { BankDetailsFields } from './BankDetailsFields';
import { useAccountFault } from '@/hooks';

/** The account that money goes to, as the server holds it. */
export function SavedAccountCard({ saved }: { saved: BankDetails }): ReactNode {
  const t = useStrings(bankAccountStrings);
  const fault = useAccountFault(saved);
  return (
    <Card title={t('saved')} gap={4} testID="saved-account">
      <BankAccountDetails details={saved} />
      {fault && <Banner tone="warning" {...fault} />}
    </Card>
  );
}

interface NewAccountCardProps extends Pick<Bound<BankDetails>, 'control'> {
  saved: BankDetails | null;
  hint: string;
}

/** What is typed, marked as such until it is confirmed. */
export function NewAccountCard({ control, saved, hint }: NewAccountCardProps): ReactNode {
  const t = useStrings(bankAccountStrings);
  const typed = useWatch({ control });
  const unsaved = (['bik', 'account'] as const).some(
    (field) => typed[field] && typed[field].replace(/\D/g, '') !== saved?.[field],
  );
  return (
    <Card
      title={t(saved ? 'another' : 'first')}
      action={unsaved && <Badge tone="warning" label={t('unsaved')} />}
      testID="new-account"
    >
      <Text variant="caption" color="faint">
        {saved ? `${t('untilConfirmed', { tail: accountTail(saved.account) })} ${hint}` : hint}
      </Text>
      <BankDetailsFields control={control} />
    </Card>
  );
}
