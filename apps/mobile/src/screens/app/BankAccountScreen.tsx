import { accountTail, bankDetailsInput } from '@lepta/domain';
import { Card, commonStrings, QueryContent, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { HoldBanner, MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { BankAccountDetails } from '@/features/wallet/BankAccountDetails';
import { BankDetailsFields, NO_BANK_DETAILS } from '@/features/wallet/BankDetailsFields';
import { walletStrings } from '@/features/wallet/strings';
import { useSavedAccount } from '@/features/wallet/useSavedAccount';
import { useFormDraft } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

export function BankAccountScreen({ navigation }: ScreenProps<'BankAccount'>): ReactNode {
  const t = useStrings(walletStrings);
  const common = useStrings(commonStrings);
  const account = useSavedAccount();
  const action = useMoneyAction('saveBankAccount');
  const form = useZodForm(bankDetailsInput, NO_BANK_DETAILS);
  const discardDraft = useFormDraft('bank-account', form);
  const save = form.handleSubmit((details) => action.start(details));

  return (
    <Screen
      title={t('account.title')}
      footer={<MoneyButton action={action} title={common('save')} onPress={save} />}
    >
      {!action.error && <HoldBanner />}
      <QueryContent query={account}>
        {(saved) =>
          saved && (
            <Card title={t('account.current')} gap={4}>
              <BankAccountDetails details={saved} />
            </Card>
          )
        }
      </QueryContent>
      <Card title={t(account.data ? 'account.another' : 'account.first')} subtitle={t('account.hint')}>
        <BankDetailsFields control={form.control} />
      </Card>
      <MoneySheet
        action={action}
        title={t('account.title')}
        quote={(details) => <BankAccountDetails details={details} />}
        done={(details) => ({
          title: t('account.done'),
          hint: t('account.doneHint', { tail: accountTail(details.account) }),
        })}
        onDone={() => {
          discardDraft();
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
