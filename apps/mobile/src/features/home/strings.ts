import { defineStrings } from '@lepta/ui';

export const homeStrings = defineStrings('home', {
  ru: {
    title: 'Главная',
    available: 'Свободные деньги',
    income: 'Доход за этот месяц до налога',
    progress: 'Шаг {{step}} из {{steps}}',
    step: {
      none: {
        title: 'Подтвердите личность',
        hint: 'Понадобятся паспорт и ИНН. После проверки можно будет пополнить кошелёк.',
        action: 'Пройти проверку',
      },
      pending: {
        title: 'Проверяем ваши данные',
        hint: 'Мы сообщим о решении. А пока можно присмотреть займы.',
        action: 'Смотреть займы',
      },
      rejected: {
        title: 'Проверка не пройдена',
        hint: 'Причина: {{reason}}',
        action: 'Исправить данные',
      },
      deposit: {
        title: 'Пополните кошелёк',
        hint: 'Переведите деньги со своего банковского счёта по реквизитам или QR-коду.',
        action: 'Показать реквизиты',
      },
      invest: {
        title: 'Сделайте первое вложение',
        hint: 'Назовите сумму, а мы распределим её между разными компаниями: так риск ниже.',
        action: 'Вложить сумму',
      },
    },
    idle: {
      title: '{{amount, money}} без дела',
      hint: 'Деньги в кошельке не приносят дохода',
      partHint: 'Столько можно вложить с учётом годового лимита и ваших настроек',
      switchOn: { title: 'Включить автоинвест', hint: 'Он будет вкладывать их за вас' },
      ticket: { title: 'Ускорить автоинвест', hint: 'Поднять сумму на заём до {{ticket, money}}' },
      market: { title: 'Покупать и на рынке', hint: 'Автоинвест найдёт больше займов' },
    },
    upcoming: 'Ближайшие выплаты',
    upcomingHint: 'По графикам заёмщиков',
    today: 'Сегодня',
    inDays_one: 'Через {{count}} день',
    inDays_few: 'Через {{count}} дня',
    inDays_many: 'Через {{count}} дней',
    link: { Basket: 'Вложить сумму', History: 'История операций', AutoInvest: 'Автоинвест' },
  },
  en: {
    title: 'Home',
    available: 'Available balance',
    income: 'Income this month, before tax',
    progress: 'Step {{step}} of {{steps}}',
    step: {
      none: {
        title: 'Verify your identity',
        hint: 'You will need your passport and INN. Once approved, you can fund your wallet.',
        action: 'Start the identity check',
      },
      pending: {
        title: 'We are checking your details',
        hint: 'We will tell you the decision. Meanwhile, have a look at the loans.',
        action: 'Browse loans',
      },
      rejected: {
        title: 'Your identity check was rejected',
        hint: 'Reason: {{reason}}',
        action: 'Correct my details',
      },
      deposit: {
        title: 'Fund your wallet',
        hint: 'Send a transfer from your own bank account, by its details or a QR code.',
        action: 'Show transfer details',
      },
      invest: {
        title: 'Make your first investment',
        hint: 'Name a sum, and we will spread it over different businesses to lower the risk.',
        action: 'Invest a sum',
      },
    },
    idle: {
      title: '{{amount, money}} stands idle',
      hint: 'Money in the wallet earns nothing',
      partHint: 'This much can be invested within your yearly limit and settings',
      switchOn: { title: 'Switch on auto-invest', hint: 'It will invest for you' },
      ticket: { title: 'Speed up auto-invest', hint: 'Raise its amount per loan to {{ticket, money}}' },
      market: { title: 'Buy on the market too', hint: 'Auto-invest will find more loans' },
    },
    upcoming: 'Next repayments',
    upcomingHint: 'By the borrowers’ schedules',
    today: 'Today',
    inDays_one: 'In {{count}} day',
    inDays_other: 'In {{count}} days',
    link: { Basket: 'Invest a sum', History: 'Transaction history', AutoInvest: 'Auto-invest' },
  },
});
