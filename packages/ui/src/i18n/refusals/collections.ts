import type { CollectionsRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const collectionsRefusals: RefusalWording<CollectionsRefusal> = {
  'follow-up-out-of-range': ({ latest }, { numericDay }) => ({
    ru: `Укажите дату с сегодняшней по ${numericDay(latest)}`,
    en: `Give a date from today through ${numericDay(latest)}`,
  }),
  'promise-exceeds-debt': ({ debt }, { money }) => ({
    ru: `Это больше всего долга на тот день: ${money(debt)}`,
    en: `That is more than the whole debt on that day: ${money(debt)}`,
  }),
  'holders-being-updated': {
    ru: 'Доли инвесторов по займу сейчас пересчитываются. Повторите через минуту',
    en: 'This loan’s positions are being updated. Try again in a minute',
  },
};
