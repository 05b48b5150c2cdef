import { defineStrings } from '@lepta/ui';

export const shellStrings = defineStrings('shell', {
  ru: {
    clearSearch: 'Очистить поиск',
    offline: 'Нет связи',
    unreachable: 'Сервер не отвечает',
    dataAge: 'Данные обновлены {{age}}',
    failedReads: { title: 'Часть данных не загрузилась', reload: 'Загрузить снова' },
    damagedSummary: {
      title: 'Сводка по счёту повреждена',
      hint: 'Деньги и займы на месте, но доход, портфель и историю пока не показать. Напишите в поддержку, и мы восстановим сводку. Адрес есть в профиле.',
    },
    date: { pattern: 'ДД.ММ.ГГГГ', pick: 'Выбрать в календаре' },
    staff: {
      title: 'Это аккаунт сотрудника',
      hint: 'Сотрудники работают в бэк-офисе. Для приложения нужен другой телефон или e-mail.',
    },
    unsaved: {
      title: 'Выйти без сохранения?',
      message: 'Введённые данные будут потеряны.',
      leave: 'Выйти',
      stay: 'Остаться',
    },
    crashed: {
      title: 'Что-то пошло не так',
      hint: 'Не удалось показать экран. На деньги и данные это не влияет.',
    },
    tabs: {
      Home: 'Главная',
      Loans: 'Займы',
      Market: 'Рынок',
      Portfolio: 'Портфель',
      MyLoan: 'Мой заём',
      Schedule: 'График',
      Profile: 'Профиль',
    },
  },
  en: {
    clearSearch: 'Clear the search',
    offline: 'You are offline',
    unreachable: 'The server is not responding',
    dataAge: 'Data updated {{age}}',
    failedReads: { title: 'Some data did not load', reload: 'Load again' },
    damagedSummary: {
      title: 'Your account’s summary is damaged',
      hint: 'Your money and loans are intact, but income, portfolio and history cannot be shown. Write to support, at the address in Profile, and we will rebuild it.',
    },
    date: { pattern: 'DD.MM.YYYY', pick: 'Pick from the calendar' },
    staff: {
      title: 'This is a staff account',
      hint: 'Staff work in the back-office. The app needs another phone or e-mail.',
    },
    unsaved: {
      title: 'Leave without saving?',
      message: 'What you have typed will be lost.',
      leave: 'Leave',
      stay: 'Stay',
    },
    crashed: {
      title: 'Something went wrong',
      hint: 'This screen could not be shown. Your money and data are not affected.',
    },
    tabs: {
      Home: 'Home',
      Loans: 'Loans',
      Market: 'Market',
      Portfolio: 'Portfolio',
      MyLoan: 'My loan',
      Schedule: 'Schedule',
      Profile: 'Profile',
    },
  },
});
