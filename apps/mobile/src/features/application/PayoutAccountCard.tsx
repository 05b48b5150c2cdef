import type { Loan } from '@lepta/domain';
import { Card, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { BankDetailsFields } from '@/features/wallet/BankDetailsFields';
import { applicationStrings } from './strings';
import type { AccountForm } from './usePayoutAccountForm';

export function PayoutAccountCard({ loan, form }: { loan: Loan; form: AccountForm }): ReactNode {
  const t = useStrings(applicationStrings);
  return (
    <Card title={t('account.details')} subtitle={t('account.hint', { company: loan.companyName })}>
      <BankDetailsFields control={form.control} />
    </Card>
  );
}
