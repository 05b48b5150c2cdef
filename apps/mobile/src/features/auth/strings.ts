import { defineStrings } from '@lepta/ui';

export const authStrings = defineStrings('auth', {
  ru: {
    pitch: 'Вложите свою лепту в малый бизнес',
    pitchHint: 'Инвесторы дают в долг компаниям от {{minimum, money}} и получают выплаты каждый месяц.',
    otherLanguage: 'English',
    signIn: 'Войти',
    register: 'Зарегистрироваться',
    notice: {
      title: 'Регулирование и риски',
      registered:
        'Оператор платформы — {{name}}. Он работает под надзором Банка России и включён в реестр операторов инвестиционных платформ, запись {{entry}}.',
      unregistered: 'Оператор платформы — {{name}}.',
      risk: 'Инвестиции связаны с высоким риском: можно потерять всю вложенную сумму. Они не застрахованы государством, а прошлая доходность не гарантирует будущую.',
    },
    signInTitle: 'Вход',
    registerTitle: 'Регистрация',
    identifierHint: 'Пришлём код из шести цифр. Пароль не нужен.',
    identifier: 'Телефон или e-mail',
    getCode: 'Получить код',
    codeTitle: 'Введите код',
    codeWarning: 'Никому не сообщайте код. Сотрудники Лепты его не спрашивают.',
    role: {
      title: 'Выберите роль',
      hint: 'Роль выбирают один раз. Для другой понадобится отдельный аккаунт.',
      investor: {
        title: 'Инвестор',
        hint: 'Даю в долг бизнесу и получаю проценты\u00a0— лично или от компании',
      },
      borrower: { title: 'Заёмщик', hint: 'Представляю компанию, которой нужен заём' },
    },
  },
  en: {
    pitch: 'Put your share into small business',
    pitchHint: 'Investors lend to companies from {{minimum, money}} and are paid every month.',
    otherLanguage: 'Русский',
    signIn: 'Sign in',
    register: 'Register',
    notice: {
      title: 'Regulation and risk',
      registered:
        'The platform is operated by {{name}}, which is supervised by the Bank of Russia and listed in its register of investment platform operators, entry {{entry}}.',
      unregistered: 'The platform is operated by {{name}}.',
      risk: 'Investing carries high risk: you may lose all that you put in. It is not insured by the state, and past returns do not guarantee future ones.',
    },
    signInTitle: 'Sign in',
    registerTitle: 'Register',
    identifierHint: 'We will send you a six-digit code. There is no password.',
    identifier: 'Phone or e-mail',
    getCode: 'Get a code',
    codeTitle: 'Enter the code',
    codeWarning: 'Never share the code. Lepta staff do not ask for it.',
    role: {
      title: 'Choose your role',
      hint: 'You choose once. The other role needs a separate account.',
      investor: {
        title: 'Investor',
        hint: 'I lend to businesses and earn interest, as a person or a company',
      },
      borrower: { title: 'Borrower', hint: 'I represent a company that needs a loan' },
    },
  },
});
