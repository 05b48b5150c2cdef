import { defineStrings } from '@lepta/ui';

export const updateStrings = defineStrings('update', {
  ru: {
    outdated: {
      title: 'Обновите приложение',
      hint: 'Версия {{version}} больше не поддерживается. Установите новую из магазина приложений: ваши деньги и данные на месте.',
    },
    upgrading: {
      title: 'Платформа обновляется',
      hint: 'Ваши деньги и данные на месте. Приложение откроется само, как только мы закончим.',
    },
    update: 'Обновить',
  },
  en: {
    outdated: {
      title: 'Update the app',
      hint: 'Version {{version}} is no longer supported. Get the new one from your app store: your money and data are safe.',
    },
    upgrading: {
      title: 'The platform is being upgraded',
      hint: 'Your money and data are safe. The app will open by itself as soon as we have finished.',
    },
    update: 'Update',
  },
});
