import { defineStrings } from '@lepta/ui';

export const accountStrings = defineStrings('account', {
  ru: {
    hideBalances: 'Скрыть суммы',
    showBalances: 'Показать суммы',
    notifications: 'Уведомления',
    signOut: 'Выйти',
  },
  en: {
    hideBalances: 'Hide balances',
    showBalances: 'Show balances',
    notifications: 'Notifications',
    signOut: 'Sign out',
  },
});
