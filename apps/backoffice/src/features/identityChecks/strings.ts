import { defineStrings } from '@lepta/ui';

export const identityCheckStrings = defineStrings('desk.identityChecks', {
  ru: {
    subtitle: 'Проверка личности: сначала те, кто ждёт дольше',
    queue: 'Анкеты на проверке',
    empty: 'Все анкеты рассмотрены',
    emptyHint: 'Новые появятся здесь сами.',
    sent: '{{role}} · отправлена {{at, dateTime}}',
    openClient: 'Карточка клиента',
    asksFor: 'Хочет занять',
    approve: 'Одобрить',
    approveMessage: 'Клиенту откроются операции с деньгами. Изменить одобренную анкету он не сможет.',
    approved: 'Анкета одобрена',
    reject: 'Отклонить',
    rejectHint: 'Клиент увидит этот текст и сможет исправить анкету.',
    rejected: 'Анкета отклонена',
  },
  en: {
    subtitle: 'Those who have waited longest come first',
    queue: 'Pending identity checks',
    empty: 'Every check has been decided',
    emptyHint: 'New ones appear here by themselves.',
    sent: '{{role}} · sent {{at, dateTime}}',
    openClient: 'Client’s page',
    asksFor: 'Asks to borrow',
    approve: 'Approve',
    approveMessage: 'Money actions open to the client, who cannot change an approved check.',
    approved: 'The identity check is approved',
    reject: 'Reject',
    rejectHint: 'The client sees this text and can correct the check.',
    rejected: 'The identity check is rejected',
  },
});
