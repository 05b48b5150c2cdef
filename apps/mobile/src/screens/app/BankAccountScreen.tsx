import { accountTail } from '@lepta/domain';
import { Banner, commonStrings, QueryContent, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { HoldBanner, MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { NewAccountCard, SavedAccountCard } from '@/features/wallet/BankAccountCards';
import { BankAccountDetails } from '@/features/wallet/BankAccountDetails';
import { bankAccountStrings } from '@/features/wallet/bankAccountStrings';
import { useAccountForm } from '@/features/wallet/useAccountForm';
import { useSavedAccount } from '@/features/wallet/useSavedAccount';
import { useWallet } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

export function BankAccountScreen({ navigation }: ScreenProps<'BankAccount'>): ReactNode {
  const t = useStrings(bankAccountStrings);
  const common = useStrings(commonStrings);
  const account = useSavedAccount();
  const wallet = useWallet().data;
  const action = useMoneyAction('saveBankAccount');
  const { form, discardDraft } = useAccountForm('bank-account');
  const save = form.handleSubmit((details) => action.start(details));

  return (
    <Screen title={t('title')} footer={<MoneyButton action={action} title={common('save')} onPress={save} />}>
      {!action.error && <HoldBanner />}
      <QueryContent query={account}>{(saved) => saved && <SavedAccountCard saved={saved} />}</QueryContent>
      {!!wallet?.cashOutId && <Banner message={t('stopsCashOut')} />}
      {!!wallet?.standing && <Banner message={t('stopsStanding')} />}
      <NewAccountCard control={form.control} saved={account.data ?? null} hint={t('hint')} />
      <MoneySheet
        action={action}
        title={t('title')}
        quote={(details) => <BankAccountDetails details={details} />}
        done={(details) => ({
          title: t('done'),
          hint: t('doneHint', { tail: accountTail(details.account) }),
        })}
        onDone={() => {
          discardDraft();
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
