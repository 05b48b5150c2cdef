import type { CashOutRefusal } from '@lepta/domain';
import { withRetryTime, type RefusalWording } from './wording';

export const cashOutRefusals: RefusalWording<CashOutRefusal> = {
  'cash-out-running': {
    ru: 'Вывод с продажей уже идёт. Чтобы начать новый, остановите его.',
    en: 'A cash-out is already running. Stop it to start another.',
  },
  'nothing-to-cash-out': {
    ru: 'Сейчас нечего вывести, отменить или продать.',
    en: 'There is nothing to withdraw, cancel or sell just now.',
  },
  'too-many-cash-out-plans': withRetryTime({
    ru: 'Слишком много расчётов за час.',
    en: 'You have asked for too many plans this hour.',
  }),
};
