import { paymentEntryInput, rublesInput, SOLE_ENTRY_LIMIT } from '@lepta/domain';
import {
  Banner,
  FormMoney,
  FormText,
  Grid,
  useFormat,
  useStrings,
  type Bound,
  type ButtonProps,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { CommandButton } from '../../components';
import { useToday } from '../../hooks';
import { RepaymentPreview } from '../loanPreviews/previews';
import { DepositPreview } from './previews';
import { paymentsStrings } from './strings';
import { loanIdOf, TargetField, targetInput, type Target } from './TargetField';

const paymentForm = paymentEntryInput.extend({ amount: rublesInput, target: targetInput });
const previewed = paymentForm.pick({ amount: true, date: true });

function ApprovalNote({ control }: Pick<Bound<z.input<typeof paymentForm>>, 'control'>): ReactNode {
  const t = useStrings(paymentsStrings);
  const amount = rublesInput.safeParse(useWatch({ control, name: 'amount' })).data ?? 0;
  return (
    amount > SOLE_ENTRY_LIMIT && <Banner message={t('entry.needsApproval', { limit: SOLE_ENTRY_LIMIT })} />
  );
}

interface PaymentFormProps extends Partial<Target>, Pick<ButtonProps, 'title' | 'variant' | 'icon'> {
  subject?: string;
}

/** Enters an incoming payment by hand. Without a `targetId`, it also asks whose the money is. */
export function PaymentForm({ to = 'investor', targetId = '', ...button }: PaymentFormProps): ReactNode {
  const t = useStrings(paymentsStrings);
  const date = useFormat().numericDay(useToday());
  return (
    <CommandButton
      {...button}
      command="recordPayment"
      message={t('entry.message')}
      confirmTitle={t('entry.confirm')}
      schema={paymentForm}
      defaults={{ date, number: '', payerAccount: '', amount: '', target: { to, targetId } }}
      input={({ target, ...entry }) => ({ ...entry, ...target })}
      done={t('entry.credited')}
      preview={(typed) => {
        const userId = typed.target?.to === 'investor' && typed.target.targetId;
        if (userId)
          return <DepositPreview userId={userId} amount={rublesInput.safeParse(typed.amount).data ?? 0} />;
        const loanId = loanIdOf(typed.target);
        return loanId && <RepaymentPreview loanId={loanId} payment={previewed.safeParse(typed).data} />;
      }}
    >
      {({ control }) => (
        <>
          {!targetId && <TargetField control={control} name="target" />}
          <Grid minWidth={160} gap={16}>
            <FormText control={control} name="date" label={t('date')} autoComplete="off" />
            <FormText control={control} name="number" label={t('number')} autoComplete="off" />
          </Grid>
          <FormText
            control={control}
            name="payerAccount"
            label={t('payerAccount')}
            inputMode="numeric"
            autoComplete="off"
          />
          <FormMoney control={control} name="amount" label={t('amount')} />
          <ApprovalNote control={control} />
        </>
      )}
    </CommandButton>
  );
}
