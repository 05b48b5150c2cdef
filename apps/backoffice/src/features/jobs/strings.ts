import { defineStrings } from '@lepta/ui';

export const jobStrings = defineStrings('desk.jobs', {
  ru: {
    title: 'Фоновые задания',
    none: 'Все задания выполнены, зависших нет.',
    stuck: 'Зависло',
    touched: 'последний шаг {{age}}',
    progress: '{{processed, number}} из {{total, number}}',
    loan: 'Открыть заём',
    kind: {
      issue: 'Выдача займа',
      payout: 'Выплата инвесторам',
      overdue: 'Отметка о просрочке',
      default: 'Отметка о дефолте',
      refund: 'Возврат денег инвесторам',
      'announce-funding': 'Уведомление о конце сбора',
      'auto-invest': 'Автоинвест',
      'refresh-offers': 'Пересчёт доходности на рынке',
      'withdraw-offers': 'Снятие предложений с рынка',
      'import-statement': 'Проведение выписки',
    },
  },
  en: {
    title: 'Background jobs',
    none: 'Every job is done, and none is stuck.',
    stuck: 'Stuck',
    touched: 'last step {{age}}',
    progress: '{{processed, number}} of {{total, number}}',
    loan: 'Open the loan',
    kind: {
      issue: 'Issuing the loan',
      payout: 'Paying the holders',
      overdue: 'Marking as overdue',
      default: 'Marking the default',
      refund: 'Refunding investors',
      'announce-funding': 'Announcing the funding',
      'auto-invest': 'Auto-invest',
      'refresh-offers': 'Refreshing market yields',
      'withdraw-offers': 'Withdrawing market offers',
      'import-statement': 'Importing a statement',
    },
  },
});
