import type { WalletRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const walletRefusals: RefusalWording<WalletRefusal> = {
  'insufficient-balance': ({ available }, { money }) => ({
    ru: `Недостаточно средств. Доступно ${money(available)}.`,
    en: `Insufficient balance. You have ${money(available)} available.`,
  }),
  'no-bank-account': {
    ru: 'Сначала укажите счёт для вывода.',
    en: 'Add a bank account for withdrawals first.',
  },
  'operator-account': {
    ru: 'Это счёт платформы. Укажите свой счёт в банке.',
    en: 'This is the platform’s account. Enter your own bank account.',
  },
};
