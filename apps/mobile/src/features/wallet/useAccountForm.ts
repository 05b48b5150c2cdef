import { NO_BANK_DETAILS, ownAccountInput, type BankDetails } from '@lepta/domain';
import { useZodForm } from '@lepta/ui';
import type { UseFormReturn } from 'react-hook-form';
import { useFormDraft, useMe } from '@/hooks';
import type { DraftName } from '@/stores/drafts';

export interface AccountForm {
  form: UseFormReturn<BankDetails, unknown, BankDetails>;
  discardDraft: () => void;
}

/** A form for an account of the client's own. What is typed survives leaving the screen. */
export function useAccountForm(draft: DraftName): AccountForm {
  const form = useZodForm(ownAccountInput(useMe().kind), NO_BANK_DETAILS);
  return { form, discardDraft: useFormDraft(draft, form) };
}
