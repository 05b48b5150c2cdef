import { feeSettings, houseAccounts, useDocument, useList } from '@lepta/client';
import { rublesInput } from '@lepta/domain';
import { Button, defineStrings, FormMoney, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CommandButton } from '../../components';
import { useGo } from '../../navigation/routes';

const strings = defineStrings('desk.payOutFees', {
  ru: {
    title: 'Вывести комиссии',
    addAccount: 'Указать счёт для комиссий',
    message:
      'Выплата на счёт оператора {{account}} ({{bankName}}) встанет в очередь и уйдёт в банк с реестром, который утвердит второй сотрудник.',
    amount: 'Сумма',
    funds: 'Можно вывести до {{funds, money}}',
    noFunds: 'Сейчас у оператора нет свободных средств',
    confirm: 'Поставить в очередь',
    done: 'Вывод комиссий поставлен в очередь выплат',
  },
  en: {
    title: 'Pay out fees',
    addAccount: 'Enter an account for fees',
    message:
      'A payout to the operator’s account {{account}} ({{bankName}}) joins the queue, and goes to the bank in a batch that a second member approves.',
    amount: 'Amount',
    funds: 'Up to {{funds, money}} can be paid out',
    noFunds: 'The operator has no funds to pay out now',
    confirm: 'Queue the payout',
    done: 'The fees have joined the queue of payouts',
  },
});

const amountForm = z.object({ amount: rublesInput });

export function PayOutFeesButton(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const settings = useDocument(feeSettings()).data;
  const accounts = useList(houseAccounts()).data;
  if (settings === undefined || !accounts) return null;
  if (!settings) return <Button variant="outline" title={t('addAccount')} onPress={() => go(['Settings'])} />;

  const funds = Math.max(0, accounts.find(({ id }) => id === 'operator')?.balance ?? 0);
  return (
    <CommandButton
      command="payOutFees"
      title={t('title')}
      icon="tray-arrow-up"
      message={t('message', settings.bank)}
      confirmTitle={t('confirm')}
      done={t('done')}
      schema={amountForm}
      defaults={{ amount: '' }}
      input={(values) => values}
    >
      {({ control }) => (
        <FormMoney
          control={control}
          name="amount"
          label={t('amount')}
          hint={funds > 0 ? t('funds', { funds }) : t('noFunds')}
          autoFocus
        />
      )}
    </CommandButton>
  );
}
