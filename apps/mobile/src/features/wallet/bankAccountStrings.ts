import { defineStrings } from '@lepta/ui';

export const bankAccountStrings = defineStrings('bankAccount', {
  ru: {
    title: 'Счёт для вывода',
    row: { account: 'Счёт', bankName: 'Банк', bik: 'БИК', corrAccount: 'Корсчёт' },
    saved: 'Сохранённый счёт',
    another: 'Другой счёт',
    first: 'Новый счёт',
    unsaved: 'Не сохранён',
    untilConfirmed: 'Он заменит счёт ••••\u00a0{{tail}} только после подтверждения кодом.',
    hint: 'Реквизиты есть в приложении банка. Счёт должен быть открыт на владельца кошелька.',
    bikHint: '9 цифр. По ним мы найдём банк',
    account: 'Номер счёта',
    accountHint: '20 цифр, не номер карты',
    done: 'Счёт сохранён',
    doneHint: 'Новые заявки на вывод пойдут на счёт ••••\u00a0{{tail}}.',
  },
  en: {
    title: 'Bank account',
    row: { account: 'Account', bankName: 'Bank', bik: 'BIK', corrAccount: 'Corr. account' },
    saved: 'Saved account',
    another: 'Another account',
    first: 'New account',
    unsaved: 'Not saved',
    untilConfirmed: 'It replaces account ••••\u00a0{{tail}} only once you confirm it with a code.',
    hint: 'Your bank’s app shows the details. The account must be in the name of the wallet’s owner.',
    bikHint: '9 digits, by which we find the bank',
    account: 'Account number',
    accountHint: '20 digits, not a card number',
    done: 'Bank account saved',
    doneHint: 'New withdrawals will go to account ••••\u00a0{{tail}}.',
  },
});
