import type { WalletRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const walletRefusals: RefusalWording<WalletRefusal> = {
  'insufficient-balance': ({ available }, { money }) => ({
    ru: `Недостаточно средств. Доступно ${money(available)}.`,
    en: `Insufficient balance. You have ${money(available)} available.`,
  }),
};
