import { defineStrings } from '@lepta/ui';

export const lockStrings = defineStrings('lock', {
  ru: {
    label: 'Блокировать приложение',
    hint: 'При возвращении спросим отпечаток, лицо или код устройства',
    noScreenshots: 'Снимки экрана будут недоступны',
    unavailable: 'Сначала включите блокировку экрана в настройках устройства',
    prompt: 'Подтвердите, что это вы',
    locked: 'Приложение заблокировано',
    unlock: 'Разблокировать',
    signOut: 'Выйти',
  },
  en: {
    label: 'Lock the app',
    hint: 'Asks for your fingerprint, face or device passcode when you return',
    noScreenshots: 'Screenshots will be blocked',
    unavailable: 'First set a screen lock in your device settings',
    prompt: 'Confirm that it is you',
    locked: 'The app is locked',
    unlock: 'Unlock',
    signOut: 'Sign out',
  },
});
