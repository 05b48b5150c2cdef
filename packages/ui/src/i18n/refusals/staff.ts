import type { StaffRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const staffRefusals: RefusalWording<StaffRefusal> = {
  'calendar-year-out-of-range': ({ earliest, latest }) => ({
    ru: `Изменить можно календарь только на ${earliest} и ${latest} годы.`,
    en: `Only the calendars for ${earliest} and ${latest} can be changed.`,
  }),
  'calendar-day-not-ahead': ({ day }, format) => ({
    ru: `Менять можно только будущие дни, а ${format.numericDay(day)} уже наступило.`,
    en: `Only days ahead can be changed, and ${format.numericDay(day)} is not one.`,
  }),
  'calendar-too-many-exceptions': ({ most }) => ({
    ru: `В году может быть не больше ${most} нерабочих будней и столько же рабочих выходных.`,
    en: `A year can have at most ${most} weekdays off, and as many working weekend days.`,
  }),
  'calendar-break-too-long': ({ from, most }, format) => ({
    ru: `С ${format.numericDay(from)} получается больше ${most} нерабочих дней подряд. Проверьте даты.`,
    en: `From ${format.numericDay(from)} there would be more than ${most} days off in a row. Check the dates.`,
  }),
  'second-admin-first': {
    ru: 'Сначала добавьте второго администратора: он будет утверждать остальных сотрудников.',
    en: 'Add a second admin first: they will approve every other member.',
  },
  'closes-client-account': {
    ru: 'С этим адресом или телефоном входит клиент, который ещё не отправил анкету. Его аккаунт придётся закрыть.',
    en: 'A client with no identity check signs in with this e-mail or phone. Their account would have to close.',
  },
  'last-admin': {
    ru: 'Это последний администратор. Сначала назначьте другого.',
    en: 'This is the last admin. Appoint another one first.',
  },
  'operator-details-first': {
    ru: 'Сначала сохраните данные оператора.',
    en: 'Save the operator’s details first.',
  },
  'already-proposed': {
    ru: 'Такое предложение уже ждёт подтверждения.',
    en: 'Such a proposal is already waiting for approval.',
  },
  'record-changed': {
    ru: 'Данные только что изменились, и действие не выполнено. Проверьте их ещё раз.',
    en: 'The record has just changed, so this was not done. Check it again.',
  },
  'own-proposal': {
    ru: 'Это должен подтвердить другой сотрудник.',
    en: 'Another member of staff must approve this.',
  },
};
