import { defineStrings } from '@lepta/ui';

export const qualificationsStrings = defineStrings('desk.qualifications', {
  ru: {
    subtitle: 'Заявления на статус квалифицированного инвестора',
    empty: 'Все заявления рассмотрены',
    emptyHint: 'Новые появятся здесь сами.',
    sent: '{{ground}} · подано {{at, dateTime}}',
    openClient: 'Карточка клиента',
    approve: 'Присвоить статус',
    approveMessage:
      'Годовой лимит в {{limit, money}} перестанет действовать. Убедитесь, что основание подтверждено документами.',
    approved: 'Статус присвоен',
    reject: 'Отклонить',
    rejectHint: 'Клиент увидит этот текст и сможет подать заявление снова.',
    rejected: 'Заявление отклонено',
  },
  en: {
    subtitle: 'Applications for qualified-investor status',
    empty: 'Every application has been decided',
    emptyHint: 'New ones appear here by themselves.',
    sent: '{{ground}} · sent {{at, dateTime}}',
    openClient: 'Client’s page',
    approve: 'Grant the status',
    approveMessage:
      'The yearly limit of {{limit, money}} will no longer apply. Make sure that documents support the ground.',
    approved: 'The status is granted',
    reject: 'Reject',
    rejectHint: 'The client sees this text and can apply again.',
    rejected: 'The application is rejected',
  },
});
