import type { LegalWording } from '../model';

export const risks: LegalWording = {
  ru: {
    title: 'Уведомление о рисках',
    clauses: [
      [
        'Можно потерять всё вложенное',
        'Заём бизнесу — не вклад, и государство его не страхует. Заёмщик может задержать платёж или не вернуть долг. Вкладывайте только те деньги, потерю которых сможете пережить.',
      ],
      [
        'Рейтинг — это мнение',
        'Рейтинг отражает оценку оператора на день публикации займа. Ни он, ни прошлая статистика не гарантируют возврата.',
      ],
      [
        'Доходность — это прогноз',
        'Эффективная ставка предполагает, что все будущие платежи придут вовремя. Дефолты, досрочные погашения и налоги её снижают.',
      ],
      [
        'Выйти раньше срока удаётся не всегда',
        'Покупателя на вторичном рынке может не найтись, а просроченный заём продать нельзя. Если вы купили заём дороже номинала, досрочное погашение принесёт убыток.',
      ],
      [
        'Распределяйте вложения',
        'Небольшие суммы в разных займах снижают потери от одного дефолта, но не защищают от общего спада или остановки работы платформы.',
      ],
    ],
  },
  en: {
    title: 'Risk notice',
    clauses: [
      [
        'You can lose all that you invest',
        'A business loan is not a bank deposit, and the state does not insure it. A borrower may pay late or not at all. Invest only money that you could bear to lose.',
      ],
      [
        'A rating is an opinion',
        'It is the operator’s view on the day a loan is published. Neither it nor past statistics guarantee repayment.',
      ],
      [
        'A yield is a forecast',
        'The effective rate assumes that every future payment arrives on time. Defaults, early repayments and tax reduce what you earn.',
      ],
      [
        'You may not be able to leave early',
        'There may be no buyer on the secondary market, and an overdue loan cannot be sold. If you bought above par, early repayment brings a loss.',
      ],
      [
        'Spread your money',
        'Small sums in many loans soften one default, but do not protect you from a general downturn or from the platform closing.',
      ],
    ],
  },
};
