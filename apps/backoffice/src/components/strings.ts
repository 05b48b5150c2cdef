import { defineStrings } from '@lepta/ui';

export const partStrings = defineStrings('desk.parts', {
  ru: {
    offline: 'Нет связи с сервером. Данные могут быть устаревшими, действия недоступны.',
    crashed: 'Страница не открылась',
    crashedHint: 'Данные в порядке. Попробуйте открыть её ещё раз.',
    proposed: 'Предложение ждёт второго сотрудника',
    outdated: 'Пока окно было открыто, данные изменились. Закройте его и проверьте их.',
    exportCsv: 'Скачать CSV',
    shown: 'Показано {{shown, number}} из {{total, number}}',
    nothingFound: 'Ничего не найдено',
    nothingFoundHint: 'Измените запрос или фильтры.',
    cause: 'Причина',
    views: 'Раздел',
    before: 'До',
    after: 'После',
  },
  en: {
    offline: 'The server cannot be reached. Data may be out of date, and actions are off.',
    crashed: 'This page failed to open',
    crashedHint: 'The data is safe. Try opening it again.',
    proposed: 'The proposal awaits a second member of staff',
    outdated: 'The record changed while this dialog was open. Close it and check again.',
    exportCsv: 'Export CSV',
    shown: 'Showing {{shown, number}} of {{total, number}}',
    nothingFound: 'Nothing found',
    nothingFoundHint: 'Change the search or the filters.',
    cause: 'Reason',
    views: 'Section',
    before: 'Before',
    after: 'After',
  },
});
