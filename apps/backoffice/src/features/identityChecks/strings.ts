import { defineStrings } from '@lepta/ui';

export const identityCheckStrings = defineStrings('desk.identityChecks', {
  ru: {
    subtitle: 'Проверка личности: сначала те, кто ждёт дольше',
    queue: 'Анкеты на проверке',
    empty: 'Все анкеты рассмотрены',
    emptyHint: 'Новые появятся здесь автоматически.',
    asksFor: 'Хочет занять',
  },
  en: {
    subtitle: 'Those who have waited longest come first',
    queue: 'Pending identity checks',
    empty: 'Every check has been decided',
    emptyHint: 'New ones appear here as they arrive.',
    asksFor: 'Asks to borrow',
  },
});
