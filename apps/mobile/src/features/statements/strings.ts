import { defineStrings } from '@lepta/ui';

export const statementStrings = defineStrings('bankStatements', {
  ru: {
    title: 'Выписки из банка',
    subtitle: 'За 12 месяцев по всем расчётным счетам',
    howTo:
      'В интернет-банке выгрузите выписку с {{from}} по сегодня в формате 1С. Это файл .txt размером до {{megabytes}} МБ.',
    privacy:
      'Файлы мы не храним, только итоги. Инвесторы увидят поступления и расходы по месяцам без имён ваших клиентов.',
    covered: 'Полных месяцев: {{whole}} из {{all}}',
    partHint: 'Месяц считается полным, когда он целиком есть в выписках по каждому счёту.',
    coverage: { whole: 'полный', part: 'неполный', missing: 'нет выписки' },
    accounts_one: 'Счёт {{accounts}}',
    accounts_few: 'Счета {{accounts}}',
    accounts_many: 'Счета {{accounts}}',
    accounts_other: 'Счета {{accounts}}',
    add: 'Добавить выписки',
    addMore: 'Добавить ещё',
    sending: 'Отправляем и читаем…',
    pickFailed: 'Не удалось открыть файл. Сохраните его на телефон и выберите снова.',
    remove: {
      label: 'Удалить выписку {{name}}, {{period}}',
      title: 'Удалить выписку?',
      message: 'Мы не будем учитывать {{name}} за {{period}}.',
      confirm: 'Удалить',
    },
  },
  en: {
    title: 'Bank statements',
    subtitle: 'For 12 months, from every business account',
    howTo:
      'In your online bank, export a statement in the 1C format from {{from}} to today: a .txt file of up to {{megabytes}} MB.',
    privacy:
      'We keep the totals, not the files. Investors will see your monthly inflow and outflow, with no customer named.',
    covered: 'Whole months: {{whole}} of {{all}}',
    partHint: 'A month is whole when the statements have all of it for every account.',
    coverage: { whole: 'whole', part: 'in part', missing: 'no statement' },
    accounts_one: 'Account {{accounts}}',
    accounts_other: 'Accounts {{accounts}}',
    add: 'Add statements',
    addMore: 'Add more',
    sending: 'Sending and reading…',
    pickFailed: 'The file could not be opened. Save it to the phone, and pick it again.',
    remove: {
      label: 'Remove the statement {{name}}, {{period}}',
      title: 'Remove this statement?',
      message: '{{name}}, for {{period}}, will no longer count.',
      confirm: 'Remove',
    },
  },
});
