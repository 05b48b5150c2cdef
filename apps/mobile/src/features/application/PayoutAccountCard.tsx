import type { Loan } from '@lepta/domain';
import { Card, useStrings } from '@lepta/ui';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { BankDetailsFields } from '@/features/wallet/BankDetailsFields';
import type { AccountForm } from '@/features/wallet/useAccountForm';
import { applicationStrings } from './strings';
import { useLastPayoutAccount } from './usePayoutAccount';

/** The account to accept terms with. It starts from the one that the borrower named last. */
export function PayoutAccountCard({ loan, form }: { loan: Loan } & Pick<AccountForm, 'form'>): ReactNode {
  const t = useStrings(applicationStrings);
  const { control, getValues, reset } = form;
  const last = useLastPayoutAccount();
  useEffect(() => {
    if (last && !Object.values(getValues()).some(Boolean)) reset(last);
  }, [last, getValues, reset]);
  const isLast = useWatch({ control, name: 'account' }) === last?.account;
  return (
    <Card
      title={t('account.details')}
      subtitle={isLast ? t('account.asBefore') : t('account.hint', { company: loan.companyName })}
    >
      <BankDetailsFields control={control} />
    </Card>
  );
}
