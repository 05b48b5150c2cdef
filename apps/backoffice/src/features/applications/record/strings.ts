import { defineStrings } from '@lepta/ui';

export const recordStrings = defineStrings('desk.trackRecord', {
  ru: {
    title: 'История в Лепте',
    borrower: 'Заёмщик · ИНН {{inn}}',
    representative: 'Представитель · ИНН {{inn}}',
    inArrears: {
      company: 'У заёмщика есть просроченный долг. Пока он не погашен, заём опубликовать нельзя.',
      representative:
        'У другого бизнеса этого представителя есть просроченный долг. Пока он не погашен, заём опубликовать нельзя.',
    },
    none: 'Выданных займов нет',
    repaid: 'Погашено займов',
    onTime: 'Платежей в срок',
    partOf: '{{part}} из {{whole}}',
    worstDelay: 'Худшая просрочка',
    noDelay: 'Не было',
    currentDelay: 'Просрочка сейчас',
    days_one: '{{count}} день',
    days_few: '{{count}} дня',
    days_many: '{{count}} дней',
    restructured: 'Реструктуризации',
    defaults: 'Дефолты',
    debt: 'Остаток долга',
    loans: 'Займы заёмщика и представителя',
    publishedAt: 'Опубликован',
  },
  en: {
    title: 'Record on Lepta',
    borrower: 'Borrower · INN {{inn}}',
    representative: 'Representative · INN {{inn}}',
    inArrears: {
      company: 'The borrower is in arrears. The loan cannot be published until they are paid.',
      representative:
        'Another business of this representative is in arrears. The loan cannot be published until they are paid.',
    },
    none: 'No loans issued',
    repaid: 'Loans repaid',
    onTime: 'Installments on time',
    partOf: '{{part}} of {{whole}}',
    worstDelay: 'Worst delay',
    noDelay: 'None',
    currentDelay: 'Overdue now',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    restructured: 'Restructurings',
    defaults: 'Defaults',
    debt: 'Outstanding',
    loans: 'Loans of the borrower and the representative',
    publishedAt: 'Published',
  },
});
