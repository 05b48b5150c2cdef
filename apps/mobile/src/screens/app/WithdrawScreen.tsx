import { accountTail, rublesInput, spendable } from '@lepta/domain';
import {
  Card,
  Chip,
  DividedList,
  FormMoney,
  Hero,
  LabelValueRow,
  ListRow,
  QueryContent,
  Row,
  StateCard,
  Text,
  useFormat,
  useStrings,
  useZodForm,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Screen } from '@/components';
import { HoldBanner, MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { DebtBanner } from '@/features/wallet/DebtBanner';
import { walletStrings } from '@/features/wallet/strings';
import { useSavedAccount } from '@/features/wallet/useSavedAccount';
import { withdrawalStrings } from '@/features/wallet/withdrawalStrings';
import { useAccountFault, useWallet } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

const withdrawalForm = z.object({ amount: rublesInput });

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>): ReactNode {
  const t = useStrings(walletStrings);
  const withdrawal = useStrings(withdrawalStrings);
  const { money, unmaskedMoney, typedMoney } = useFormat();
  const wallet = useWallet().data;
  const available = wallet ? spendable(wallet) : 0;
  const account = useSavedAccount();
  const fault = useAccountFault(account.data);
  const action = useMoneyAction('withdraw');
  const form = useZodForm(withdrawalForm, { amount: '' });
  const editAccount = (): void => navigation.navigate('BankAccount');

  function fill(amount: number): void {
    action.reset();
    form.setValue('amount', typedMoney(amount), { shouldValidate: true });
  }

  const footer = account.data !== null && !fault && (
    <MoneyButton
      action={action}
      title={t('withdraw.submit')}
      disabled={!account.data}
      onPress={form.handleSubmit((input) => action.start(input))}
    />
  );
  return (
    <Screen title={t('withdraw.title')} footer={footer}>
      {wallet && (
        <Hero
          label={t('withdraw.available')}
          value={money(available)}
          caption={
            wallet.reserved > 0 ? t('withdraw.reserved', { amount: money(wallet.reserved) }) : undefined
          }
        />
      )}
      {!action.error && <HoldBanner />}
      <DebtBanner />
      <QueryContent query={account}>
        {(saved) =>
          saved && fault ? (
            <StateCard
              state="error"
              icon="bank-off-outline"
              title={fault.title}
              hint={fault.message}
              action={{ title: withdrawal('changeAccount'), variant: 'filled', onPress: editAccount }}
            />
          ) : saved ? (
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
              <Card title={t('withdraw.to')} gap={4}>
                <ListRow
                  icon="bank-outline"
                  title={saved.bankName}
                  caption={t('withdraw.account', { tail: accountTail(saved.account) })}
                  onPress={editAccount}
                />
                <Text variant="caption" color="faint">
                  {t('withdraw.hint')}
                </Text>
              </Card>
            </>
          ) : (
            <StateCard
              icon="bank-outline"
              title={t('withdraw.noAccount')}
              hint={t('withdraw.noAccountHint')}
              action={{ title: t('withdraw.addAccount'), variant: 'filled', onPress: editAccount }}
            />
          )
        }
      </QueryContent>
      <MoneySheet
        action={action}
        title={t('withdraw.title')}
        quote={(quote) => (
          <DividedList>
            <LabelValueRow label={t('field.bankName')} value={quote.bankName} />
            <LabelValueRow label={t('withdraw.to')} value={quote.account} />
            <LabelValueRow label={t('field.amount')} value={unmaskedMoney(quote.amount)} strong />
          </DividedList>
        )}
        done={(quote) => ({
          title: t('withdraw.done'),
          hint: t('withdraw.doneHint', { amount: quote.amount, tail: accountTail(quote.account) }),
        })}
        onDone={navigation.goBack}
      />
    </Screen>
  );
}
