import { defineStrings } from '@lepta/ui';

export const taxSettingsStrings = defineStrings('desk.taxSettings', {
  ru: {
    dates: {
      title: 'Удержание НДФЛ',
      edit: 'Изменить даты',
      message:
        'Кто налоговый агент — оператор или заёмщик, решает ваш юрист. После выдачи первого займа менять можно только будущие дни. Изменение утверждает другой сотрудник.',
    },
    startsOn: 'Первый день удержания',
    endsOn: 'Последний день удержания',
    hint: { startsOn: 'ДД.ММ.ГГГГ', endsOn: 'ДД.ММ.ГГГГ или пусто, если дата не назначена' },
    open: { startsOn: 'С начала учёта', endsOn: 'Не назначен' },
    treasury: {
      title: 'Казначейство',
      enter: 'Указать получателя',
      edit: 'Изменить получателя',
      message: 'Возьмите реквизиты единого налогового платежа на сайте ФНС. Их утверждает другой сотрудник.',
      unset: 'Реквизиты не указаны. Без них налог не уплатить.',
    },
    name: 'Получатель',
    inn: 'ИНН получателя',
    kpp: 'КПП получателя',
    bankName: 'Банк получателя',
    bik: 'БИК',
    corrAccount: 'Единый казначейский счёт',
    account: 'Казначейский счёт',
    send: 'На утверждение',
  },
  en: {
    dates: {
      title: 'Withholding income tax',
      edit: 'Change dates',
      message:
        'Your counsel decides whether the operator or the borrower is the tax agent. Once a loan has been issued, only future days can change. Another member of staff approves the change.',
    },
    startsOn: 'First day of withholding',
    endsOn: 'Last day of withholding',
    hint: { startsOn: 'DD.MM.YYYY', endsOn: 'DD.MM.YYYY, or empty if there is none' },
    open: { startsOn: 'Since records began', endsOn: 'None' },
    treasury: {
      title: 'Federal Treasury',
      enter: 'Enter the payee',
      edit: 'Change the payee',
      message:
        'Take the details of the single tax payment from the tax service’s site. Another member of staff approves them.',
      unset: 'No details yet. Tax cannot be paid without them.',
    },
    name: 'Payee’s name',
    inn: 'Payee’s INN',
    kpp: 'Payee’s KPP',
    bankName: 'Payee’s bank',
    bik: 'BIK',
    corrAccount: 'Single treasury account',
    account: 'Treasury account',
    send: 'Send for approval',
  },
});
