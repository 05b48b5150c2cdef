import { defineStrings } from '@lepta/ui';

export const documentStrings = defineStrings('documents', {
  ru: {
    title: 'Документы',
    savePdf: 'Сохранить PDF',
    legal: {
      title: 'Правила и согласия',
      version: 'Редакция {{version}}',
      accepted: 'Редакция {{version}} · принята {{date}}',
      changed: 'Новая редакция: прочитайте и примите',
      accept: 'Принять новую редакцию',
      earlier: 'Вы принимали раньше',
      binds: 'Пока вы не примете новую, для вас действует редакция {{version}}',
      saveVersion: 'Редакция {{version}} в PDF',
    },
    statements: {
      title: 'Выписки и справки',
      account: { title: 'Выписка по счёту', hint: 'Операции и остаток за любой период' },
      act: { title: 'Акт сверки', hint: 'Долг, проценты и пени за любой период' },
      months: { title: 'Обороты по месяцам', hint: 'Таблица CSV для бухгалтера' },
      tax: { title: 'Справка об удержанном НДФЛ', hint: 'За год, для налоговой декларации' },
      year: 'Год',
      yearly: { investor: 'Справка о доходах', borrower: 'Справка о расходах по займам' },
      yearlyHint: {
        investor: 'Итоги года по месяцам',
        borrower: 'Проценты, пени и комиссии за год',
      },
    },
    contracts: {
      title: 'Договоры',
      loan: 'Заём от {{date}}',
      assignment: 'Уступка от {{date}}',
      empty: 'Договоров пока нет',
      emptyHint: 'Договор появится здесь, когда заём будет выдан.',
    },
  },
  en: {
    title: 'Documents',
    savePdf: 'Save as PDF',
    legal: {
      title: 'Rules and consents',
      version: 'Version {{version}}',
      accepted: 'Version {{version}} · accepted {{date}}',
      changed: 'New version: read and accept it',
      accept: 'Accept the new version',
      earlier: 'What you accepted before',
      binds: 'Version {{version}} applies to you until you accept the new one',
      saveVersion: 'Version {{version}} as PDF',
    },
    statements: {
      title: 'Statements',
      account: { title: 'Account statement', hint: 'Transactions and balance for any period' },
      act: { title: 'Reconciliation act', hint: 'Principal, interest and charges for any period' },
      months: { title: 'Loans by month', hint: 'A CSV table for your accountant' },
      tax: { title: 'Tax certificate', hint: 'For a year’s tax return' },
      year: 'Year',
      yearly: { investor: 'Income statement', borrower: 'Statement of loan costs' },
      yearlyHint: { investor: 'A year’s result, by month', borrower: 'A year’s interest, charges and fees' },
    },
    contracts: {
      title: 'Contracts',
      loan: 'Loan of {{date}}',
      assignment: 'Assignment of {{date}}',
      empty: 'No contracts yet',
      emptyHint: 'A contract appears here once its loan is issued.',
    },
  },
});
