import { defineStrings } from '@lepta/ui';

export const previewStrings = defineStrings('desk.loanPreviews', {
  ru: {
    owed: 'К оплате',
    owedHint: 'Укажите дату и сумму, чтобы увидеть, что изменится.',
    forBorrower: 'Для заёмщика',
    toHolders: 'Уйдёт инвесторам',
    nothingToHolders: 'Их кошельки не изменятся',
    part: {
      principal: 'Долг\u00a0{{amount, money}}',
      interest: 'Проценты\u00a0{{amount, money}}',
      charge: 'Пени\u00a0{{amount, money}}',
    },
    toBorrower: 'Вернётся заёмщику',
    toBorrowerHint: 'Переплата встанет в очередь выплат',
    recovers: 'Вернётся оператору',
    recoversHint: 'В счёт того, что он покрыл раньше',
    covers: 'Оператор покроет {{amount, money}}',
    coversHint: 'Выплаченное назад не забирают. Оператор вернёт, что сможет, из следующих платежей по займу.',
    short: 'Не хватает {{amount, money}}. Заёмщик получит сообщение об этом.',
    sentInError:
      'Заёмщику уже назначен возврат переплаты: {{amount, money}}. Если банк его ещё не исполнил, сначала отклоните эту выплату.',
  },
  en: {
    owed: 'To pay',
    owedHint: 'Enter the date and amount to see what would change.',
    forBorrower: 'For the borrower',
    toHolders: 'Goes to holders',
    nothingToHolders: 'Their wallets do not change',
    part: {
      principal: 'Principal\u00a0{{amount, money}}',
      interest: 'Interest\u00a0{{amount, money}}',
      charge: 'Late\u00a0charge\u00a0{{amount, money}}',
    },
    toBorrower: 'Goes back to the borrower',
    toBorrowerHint: 'The excess joins the queue of payouts',
    recovers: 'The operator recovers',
    recoversHint: 'Towards what it covered earlier',
    covers: 'The operator covers {{amount, money}}',
    coversHint:
      'Nobody gives back what was paid out. The operator recovers what it can from later repayments.',
    short: 'It is {{amount, money}} short. The borrower will be told.',
    sentInError:
      'An excess of {{amount, money}} was sent back to the borrower. If the bank has not paid it yet, mark that payout as failed first.',
  },
});
