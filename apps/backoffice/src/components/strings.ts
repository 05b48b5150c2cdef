import { defineStrings } from '@lepta/ui';

export const partStrings = defineStrings('desk.parts', {
  ru: {
    offline: 'Нет связи с сервером. Данные могут быть устаревшими, действия недоступны.',
    crashed: 'Страница не открылась',
    crashedHint: 'Данные в порядке. Попробуйте открыть её ещё раз.',
    outdated: 'Пока окно было открыто, данные изменились. Закройте его и проверьте их.',
    exportCsv: 'Скачать CSV',
    shown: 'Показано {{shown, number}} из {{total, number}}',
    nothingFound: 'Ничего не найдено',
    nothingFoundHint: 'Измените запрос или фильтры.',
    cause: 'Причина',
    views: 'Раздел',
    approve: 'Утвердить',
    decline: 'Отклонить',
  },
  en: {
    offline: 'The server cannot be reached. Data may be out of date, and actions are off.',
    crashed: 'This page failed to open',
    crashedHint: 'The data is safe. Try opening it again.',
    outdated: 'The record changed while this dialog was open. Close it and check again.',
    exportCsv: 'Export CSV',
    shown: 'Showing {{shown, number}} of {{total, number}}',
    nothingFound: 'Nothing found',
    nothingFoundHint: 'Change the search or the filters.',
    cause: 'Reason',
    views: 'Section',
    approve: 'Approve',
    decline: 'Decline',
  },
});
