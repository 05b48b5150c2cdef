import type { BankDetails } from '@lepta/domain';
import { FormText, useStrings, type Bound } from '@lepta/ui';
import type { ReactNode } from 'react';
import { walletStrings } from './strings';

export const NO_BANK_DETAILS: BankDetails = { bik: '', account: '', bankName: '', corrAccount: '' };

/** The fields of a form over `bankDetailsInput`. */
export function BankDetailsFields({ control }: Pick<Bound<BankDetails>, 'control'>): ReactNode {
  const t = useStrings(walletStrings);
  const digits = (name: 'bik' | 'account' | 'corrAccount'): ReactNode => (
    <FormText
      control={control}
      name={name}
      label={t(`field.${name}`)}
      hint={t(`account.${name}Hint`)}
      inputMode="numeric"
      autoComplete="off"
    />
  );
  return (
    <>
      {digits('bik')}
      {digits('account')}
      <FormText control={control} name="bankName" label={t('field.bankName')} autoComplete="off" />
      {digits('corrAccount')}
    </>
  );
}
