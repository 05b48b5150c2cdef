import { defineStrings } from '@lepta/ui';

export const identityCheckStrings = defineStrings('desk.identityChecks', {
  ru: {
    subtitle: 'Проверка личности: сначала те, кто ждёт дольше',
    queue: 'Анкеты на проверке',
    empty: 'Все анкеты рассмотрены',
    emptyHint: 'Новые появятся здесь автоматически.',
    asksFor: 'Хочет занять',
    fate: {
      approved: 'Анкета уже одобрена.',
      rejected: 'Анкета отклонена. Причина: {{cause}}',
      closed: 'Аккаунт клиента закрыт.',
      unsent: 'Клиент ещё не отправил анкету.',
    },
  },
  en: {
    subtitle: 'Those who have waited longest come first',
    queue: 'Pending identity checks',
    empty: 'Every check has been decided',
    emptyHint: 'New ones appear here as they arrive.',
    asksFor: 'Asks to borrow',
    fate: {
      approved: 'The check has been approved.',
      rejected: 'The check was rejected. Reason: {{cause}}',
      closed: 'The client’s account is closed.',
      unsent: 'The client has not sent a check yet.',
    },
  },
});
