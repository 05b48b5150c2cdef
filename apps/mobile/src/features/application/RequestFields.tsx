import { LOAN_LIMITS } from '@lepta/domain';
import { FormMoney, FormText, useStrings, type Bound } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PaymentCalculatorCard } from './PaymentCalculatorCard';
import { applicationStrings } from './strings';
import type { TypedRequest } from './useApplicationForms';

export function RequestFields({ control }: Pick<Bound<TypedRequest>, 'control'>): ReactNode {
  const t = useStrings(applicationStrings);
  return (
    <>
      <FormMoney
        control={control}
        name="amount"
        label={t('amount')}
        hint={t('amountHint', LOAN_LIMITS.amount)}
      />
      <FormText
        control={control}
        name="termMonths"
        inputMode="numeric"
        label={t('termMonths')}
        hint={t('termHint', LOAN_LIMITS.termMonths)}
      />
      <FormText control={control} name="purpose" multiline label={t('purpose')} hint={t('purposeHint')} />
      <PaymentCalculatorCard typed={useWatch({ control })} />
    </>
  );
}
