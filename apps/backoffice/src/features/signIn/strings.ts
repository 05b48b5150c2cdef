import { defineStrings } from '@lepta/ui';

export const signInStrings = defineStrings('desk.signIn', {
  ru: {
    title: 'Бэк-офис',
    subtitle: 'Вход для сотрудников',
    identifier: 'Рабочая почта или телефон',
    getCode: 'Получить код',
    ended: 'Сеанс завершён',
    endedHint: 'Он длится 12 часов или пока с вас не снимут роль. Войдите снова.',
    notStaff: 'У этого аккаунта нет доступа',
    notStaffHint: 'Доступ сотрудникам выдаёт администратор. Если вы клиент, войдите в приложении «Лепта».',
    otherAccount: 'Войти в другой аккаунт',
  },
  en: {
    title: 'Back-office',
    subtitle: 'Staff sign-in',
    identifier: 'Work e-mail or phone',
    getCode: 'Get a code',
    ended: 'Your session has ended',
    endedHint: 'It lasts 12 hours, or until you lose a role. Please sign in again.',
    notStaff: 'This account has no access',
    notStaffHint: 'An admin grants access to staff. If you are a client, sign in to the Lepta app.',
    otherAccount: 'Use another account',
  },
});
