import { defineStrings } from '@lepta/ui';

export const updateStrings = defineStrings('update', {
  ru: {
    outdated: {
      title: 'Эта версия бэк-офиса устарела',
      hint: 'Обновите страницу. Если сообщение останется, новая версия ещё не опубликована.',
    },
    upgrading: {
      title: 'База данных обновляется',
      hint: 'Бэк-офис откроется сам, как только закончится миграция.',
    },
    reload: 'Обновить страницу',
  },
  en: {
    outdated: {
      title: 'This version of the back-office is out of date',
      hint: 'Reload the page. If this message stays, the new version has not been published yet.',
    },
    upgrading: {
      title: 'The database is being upgraded',
      hint: 'The back-office will open by itself as soon as the migration has finished.',
    },
    reload: 'Reload the page',
  },
});
