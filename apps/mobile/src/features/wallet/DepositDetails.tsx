import { blankAsNull, rublesInput } from '@lepta/domain';
import { Card, DividedList, FormMoney, Hero, IconButton, ListRow, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { walletStrings } from './strings';
import { TransferDetailsCard } from './TransferDetailsCard';
import { useCopy } from './useCopy';

const depositForm = z.object({ amount: blankAsNull(rublesInput) });

export function DepositDetails({ reference }: { reference: string }): ReactNode {
  const t = useStrings(walletStrings);
  const { control } = useZodForm(depositForm, { amount: '' });
  const amount = depositForm.safeParse(useWatch({ control })).data?.amount;
  const { icon, copy } = useCopy(reference);
  const label = t('deposit.reference');
  return (
    <>
      <Hero
        label={label}
        value={reference}
        caption={t('deposit.referenceHint')}
        action={<IconButton plain icon={icon} label={t('transfer.copy', { field: label })} onPress={copy} />}
        testID="reference"
      />
      <FormMoney control={control} name="amount" label={t('deposit.amount')} hint={t('deposit.amountHint')} />
      <TransferDetailsCard kind="investor" reference={reference} amount={amount} />
      <Card rows>
        <DividedList>
          <ListRow
            icon="account-check-outline"
            title={t('deposit.ownAccount')}
            caption={t('deposit.ownAccountHint')}
          />
          <ListRow icon="clock-outline" title={t('deposit.timing')} caption={t('deposit.timingHint')} />
        </DividedList>
      </Card>
    </>
  );
}
