import { reservedOrHeld, rublesInput, spendable } from '@lepta/domain';
import { Card, Chip, FormMoney, Hero, Row, useFormat, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Screen } from '@/components';
import { WaysOutCard } from '@/features/cashOut/WaysOut';
import { HoldBanner, MoneyButton, useMoneyAction } from '@/features/money';
import { ConfirmWithdrawalSheet } from '@/features/wallet/ConfirmWithdrawalSheet';
import { DebtBanner } from '@/features/wallet/DebtBanner';
import { TaxOwedBanner } from '@/features/wallet/TaxOwedBanner';
import { DestinationCard, DestinationGate, useNeedsAccount } from '@/features/wallet/destination';
import { walletStrings } from '@/features/wallet/strings';
import { useSavedAccount } from '@/features/wallet/useSavedAccount';
import { useWallet } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

const withdrawalForm = z.object({ amount: rublesInput });

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>): ReactNode {
  const t = useStrings(walletStrings);
  const { money, typedMoney } = useFormat();
  const wallet = useWallet().data;
  const available = wallet ? spendable(wallet) : 0;
  const reserved = wallet ? reservedOrHeld(wallet) : 0;
  const account = useSavedAccount().data;
  const needsAccount = useNeedsAccount();
  const action = useMoneyAction('withdraw');
  const form = useZodForm(withdrawalForm, { amount: '' });
  const typed = useWatch({ control: form.control, name: 'amount' });
  // Behind its own receipt, a withdrawal has already left the wallet.
  const wantsMore = !!wallet && !action.attempt && (rublesInput.safeParse(typed).data ?? 0) > available;

  function fill(amount: number): void {
    action.reset();
    form.setValue('amount', typedMoney(amount), { shouldValidate: true });
  }

  const footer = !needsAccount && (
    <MoneyButton
      action={action}
      title={t('withdraw.submit')}
      disabled={!account}
      onPress={form.handleSubmit((input) => action.start(input))}
    />
  );
  return (
    <Screen title={t('withdraw.title')} footer={footer}>
      {wallet && (
        <Hero
          label={t('withdraw.available')}
          value={money(available)}
          caption={reserved > 0 ? t('withdraw.reserved', { amount: money(reserved) }) : undefined}
        />
      )}
      {!action.error && <HoldBanner />}
      <DebtBanner />
      <TaxOwedBanner />
      <DestinationGate>
        {(saved) => (
          <>
            <Card gap={4}>
              <FormMoney
                control={form.control}
                name="amount"
                label={t('field.amount')}
                onChange={action.reset}
              />
              {available > 0 && (
                <Row>
                  <Chip label={t('withdraw.all')} onPress={() => fill(available)} />
                </Row>
              )}
            </Card>
            {wantsMore && <WaysOutCard wanted={typed} />}
            <DestinationCard account={saved} />
            {!wantsMore && <WaysOutCard />}
          </>
        )}
      </DestinationGate>
      <ConfirmWithdrawalSheet action={action} onDone={navigation.goBack} />
    </Screen>
  );
}
