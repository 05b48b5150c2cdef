import type { AccountRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const accountRefusals: RefusalWording<AccountRefusal> = {
  'closing-blocked': {
    ru: 'Аккаунт пока нельзя закрыть: на нём остались деньги или обязательства.',
    en: 'The account cannot be closed yet: it still has money or obligations.',
  },
};
