import { useListedBank } from '@lepta/client';
import type { BankDetails } from '@lepta/domain';
import { BankFields, FormText, useStrings, type Bound } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { bankAccountStrings } from './bankAccountStrings';

/** The fields of `useAccountForm`. */
export function BankDetailsFields({ control }: Pick<Bound<BankDetails>, 'control'>): ReactNode {
  const t = useStrings(bankAccountStrings);
  const lookup = useListedBank(useWatch({ control, name: 'bik' }));
  const digits = { control, inputMode: 'numeric', autoComplete: 'off' } as const;
  return (
    <>
      <FormText {...digits} name="bik" label={t('row.bik')} hint={t('bikHint')} />
      <BankFields control={control} lookup={lookup} />
      <FormText {...digits} name="account" label={t('account')} hint={t('accountHint')} />
    </>
  );
}
