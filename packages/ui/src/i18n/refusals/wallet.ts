import type { WalletRefusal } from '@lepta/domain';
import { withLargest, withRetryTime, type RefusalWording } from './wording';

export const walletRefusals: RefusalWording<WalletRefusal> = {
  'insufficient-balance': withLargest(({ available }, { money }) => ({
    ru: `Недостаточно средств. Доступно ${money(available)}.`,
    en: `Insufficient balance. You have ${money(available)} available.`,
  })),
  'too-many-small-withdrawals': withRetryTime({
    ru: 'Лимит мелких выводов на сегодня исчерпан, но весь остаток вывести можно.',
    en: 'You have reached today’s limit on small withdrawals, but can still withdraw your whole balance.',
  }),
  'bank-account-refused': {
    ru: 'Прошлый перевод на этот счёт не прошёл. Укажите другой счёт или, если этот снова работает, сохраните его заново.',
    en: 'The last transfer to this account failed. Enter another account or, if this one works now, save it again.',
  },
  'no-bank-account': {
    ru: 'Сначала укажите счёт для вывода.',
    en: 'Add a bank account for withdrawals first.',
  },
  'nothing-left-behind': {
    ru: 'Выплачивать нечего: кошелёк пуст или у владельца есть открытый аккаунт.',
    en: 'There is nothing to pay: the wallet is empty, or its owner has an open account.',
  },
  'owner-left-no-account': {
    ru: 'Владелец не сохранил счёт для вывода. Он получит деньги, когда откроет новый аккаунт.',
    en: 'The owner saved no bank account. They get the money when they open a new account.',
  },
  'operator-account': {
    ru: 'Это счёт платформы. Укажите свой счёт в банке.',
    en: 'This is the platform’s account. Enter your own bank account.',
  },
};
