import { loanFileOf, useDocument } from '@lepta/client';
import { bankDetailsInput, type BankDetails } from '@lepta/domain';
import { useZodForm } from '@lepta/ui';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { NO_BANK_DETAILS } from '@/features/wallet/BankDetailsFields';
import { useFormDraft } from '@/hooks';

export type AccountForm = UseFormReturn<BankDetails, unknown, BankDetails>;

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
