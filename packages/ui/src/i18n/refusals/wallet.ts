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
    ru: 'Владелец не оставил счёта, на который можно перевести деньги. Он получит деньги, когда откроет новый аккаунт.',
    en: 'The owner left no bank account that can be paid. They get the money when they open a new account.',
  },
  'not-own-account': {
    ru: 'Нужен собственный счёт получателя, а не общий счёт банка или счёт другого лица.',
    en: 'Enter an account of your own, not a bank’s pooled account or someone else’s.',
  },
  'saved-account-unfit': {
    ru: 'На сохранённый счёт нельзя перевести деньги: он открыт не на вас, или корсчёт не сходится с БИК. Укажите свой счёт заново.',
    en: 'The saved account cannot be paid: it is not your own, or its correspondent account does not match the BIK. Enter your own account again.',
  },
  'payee-account-unfit': ({ payee }) => ({
    ru: `${payee}: счёт открыт не на клиента, корсчёт неверен, банк закрыт или прошлый перевод на этот счёт не прошёл. Клиент должен указать другой счёт. Если выплата уже в очереди, отклоните её.`,
    en: `${payee}: the account is not the client’s own, its correspondent account is wrong, its bank has closed, or an earlier transfer to it failed. The client must name another. If the payout is queued, mark it as failed.`,
  }),
  'operator-account': {
    ru: 'Это счёт платформы. Укажите свой счёт в банке.',
    en: 'This is the platform’s account. Enter your own bank account.',
  },
};
