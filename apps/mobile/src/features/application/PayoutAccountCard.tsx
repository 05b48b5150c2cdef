import { loanFileOf, useDocument } from '@lepta/client';
import { bankDetailsInput, type BankDetails, type Loan } from '@lepta/domain';
import { Card, useStrings, useZodForm } from '@lepta/ui';
import { useEffect, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useFormDraft } from '../../hooks';
import { BankDetailsFields, NO_BANK_DETAILS } from '../wallet/BankDetailsFields';
import { applicationStrings } from './strings';

type AccountForm = UseFormReturn<BankDetails, unknown, BankDetails>;

/** Starts from the account that the borrower named before, if any. What is typed survives leaving the screen. */
export function usePayoutAccountForm(loanId: string): { form: AccountForm; discardDraft: () => void } {
  const form = useZodForm(bankDetailsInput, NO_BANK_DETAILS);
  const named = useDocument(loanFileOf(loanId)).data?.payoutAccount;
  const { getValues, reset } = form;
  useEffect(() => {
    if (named && !Object.values(getValues()).some(Boolean)) reset(named);
  }, [named, getValues, reset]);
  return { form, discardDraft: useFormDraft('payout-account', form) };
}

export function PayoutAccountCard({ loan, form }: { loan: Loan; form: AccountForm }): ReactNode {
  const t = useStrings(applicationStrings);
  return (
    <Card title={t('account.details')} subtitle={t('account.hint', { company: loan.companyName })}>
      <BankDetailsFields control={form.control} />
    </Card>
  );
}
