import { useListedBank } from '@lepta/client';
import { accountTail, faultOf, type BankDetails } from '@lepta/domain';
import { Badge, Banner, Card, Text, useFailureText, useProblemText, useStrings, type Bound } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/hooks';
import { BankAccountDetails } from './BankAccountDetails';
import { bankAccountStrings } from './bankAccountStrings';
import { BankDetailsFields } from './BankDetailsFields';

/** Says why a saved account cannot be paid, and draws nothing if it can. */
export function UnfitAccountBanner({ saved }: { saved: BankDetails }): ReactNode {
  const t = useStrings(bankAccountStrings);
  const problemText = useProblemText();
  const failureText = useFailureText();
  const fault = faultOf(useMe().kind, saved);
  const closed = useListedBank(saved.bik).bank?.closed;
  const message = closed ? failureText({ reason: 'bank-closed' }) : fault && problemText(fault);
  return !!message && <Banner tone="warning" title={t('unfit')} message={message} />;
}

/** The account that money goes to, as the server holds it. */
export function SavedAccountCard({ saved }: { saved: BankDetails }): ReactNode {
  const t = useStrings(bankAccountStrings);
  return (
    <Card title={t('saved')} gap={4} testID="saved-account">
      <BankAccountDetails details={saved} />
      <UnfitAccountBanner saved={saved} />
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
