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
      account: 'Выписка по счёту',
      accountHint: 'Операции и остаток за любой период',
      year: 'Год',
      yearly: { investor: 'Справка о доходах', borrower: 'Справка о расходах по займам' },
      yearlyHint: { investor: 'За год, для налоговой декларации', borrower: 'Проценты и комиссии за год' },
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
      account: 'Account statement',
      accountHint: 'Transactions and balance for any period',
      year: 'Year',
      yearly: { investor: 'Income statement', borrower: 'Statement of loan costs' },
      yearlyHint: { investor: 'For a year’s tax return', borrower: 'A year’s interest and fees' },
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
