import { defineStrings } from '@lepta/ui';

export const directoryStrings = defineStrings('desk.directory', {
  ru: {
    title: 'Справочник БИК',
    load: 'Загрузить файл',
    day: 'На дату',
    banks: 'Банков и казначейств',
    loaded: 'Загружен',
    none: 'Не загружен: клиенты вводят банк и корсчёт сами, а в платёжках нет города банка.',
    hint: 'Скачайте полный справочник (ED807) на cbr.ru/s/newbik и загрузите архив как есть. Он заменит прежний.',
    done: 'Справочник БИК загружен',
  },
  en: {
    title: 'BIK directory',
    load: 'Load a file',
    day: 'As of',
    banks: 'Banks and treasury offices',
    loaded: 'Loaded',
    none: 'Not loaded: clients type their bank and its correspondent account, and orders lack the bank’s city.',
    hint: 'Download the whole directory (ED807) from cbr.ru/s/newbik, and load the archive as it is. It replaces the last.',
    done: 'BIK directory loaded',
  },
});
