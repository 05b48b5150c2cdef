import type { BankRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const bankRefusals: RefusalWording<BankRefusal> = {
  'payment-already-recorded': {
    ru: 'Платёж с такой датой, номером, счётом и суммой уже учтён. Если он в невыясненных, зачислите его оттуда.',
    en: 'A payment with this date, number, account and amount is already recorded. If it is unmatched, assign it from there.',
  },
  'payment-already-resolved': {
    ru: 'Этот платёж уже разобран.',
    en: 'This payment has been resolved already.',
  },
  'payment-not-reversible': {
    ru: 'Эту операцию сторнировать нельзя: она уже сторнирована, подтверждена банком или выдала заём.',
    en: 'This cannot be reversed: it is reversed already, the bank has confirmed it, or it issued a loan.',
  },
  'payer-details-incomplete': {
    ru: 'Реквизиты плательщика неполны или не сходятся с БИК. Проверьте корреспондентский счёт.',
    en: 'The payer’s details are incomplete or do not fit the BIK. Check the correspondent account.',
  },
  'wallet-takes-no-deposits': {
    ru: 'У клиента нет открытого кошелька: он не инвестор, не прошёл проверку или закрыл аккаунт.',
    en: 'This client has no open wallet: they are not an investor, are not approved, or have closed the account.',
  },
  'payout-not-in-flight': {
    ru: 'Выплата уже исполнена или отклонена.',
    en: 'This payout has already settled or failed.',
  },
  'bank-date-in-future': {
    ru: 'Дата операции в банке не может быть в будущем.',
    en: 'The bank’s date cannot be in the future.',
  },
  'bank-date-too-early': ({ earliest }, { numericDay }) => ({
    ru: `Дата операции в банке не может быть раньше ${numericDay(earliest)}.`,
    en: `The bank’s date cannot be before ${numericDay(earliest)}.`,
  }),
};
