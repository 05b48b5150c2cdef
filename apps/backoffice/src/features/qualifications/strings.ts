import { defineStrings } from '@lepta/ui';

export const qualificationsStrings = defineStrings('desk.qualifications', {
  ru: {
    subtitle: 'Заявления на статус квалифицированного инвестора',
    empty: 'Все заявления рассмотрены',
    emptyHint: 'Новые появятся здесь автоматически.',
    fate: { approved: 'Статус уже присвоен.', rejected: 'Заявление отклонено. Причина: {{cause}}' },
  },
  en: {
    subtitle: 'Applications for qualified-investor status',
    empty: 'Every application has been decided',
    emptyHint: 'New ones appear here as they arrive.',
    fate: {
      approved: 'The status has been granted.',
      rejected: 'The application was rejected. Reason: {{cause}}',
    },
  },
});
