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
    support: 'Поддержка',
    newAccount: {
      title: 'Это новый аккаунт',
      hint: 'Открыт на {{contact}}. Если вы уже клиент, войдите с прежним e-mail или телефоном.',
      back: 'У меня есть аккаунт',
    },
    end: {
      closed: { title: 'Аккаунт закрыт', hint: 'Вы вышли на всех устройствах. Спасибо, что были с нами.' },
      everywhere: { title: 'Вы вышли на всех устройствах', hint: 'Чтобы продолжить, войдите снова.' },
      'other-account': {
        title: 'Войдите в прежний аккаунт',
        hint: 'Укажите телефон или e-mail, на который раньше приходили коды. Второй контакт из анкеты для входа не подходит.',
      },
      revoked: {
        title: 'Сеанс завершён',
        hint: 'Так бывает после выхода на всех устройствах, смены входа или закрытия аккаунта. Если это были не вы, напишите в поддержку.',
      },
    },
    role: {
      title: 'Выберите роль',
      hint: 'Роль выбирают один раз. Для другой понадобится отдельный аккаунт.',
      investor: {
        title: 'Инвестор',
        hint: 'Даю в долг бизнесу и получаю проценты\u00a0— лично или от компании',
      },
      borrower: { title: 'Заёмщик', hint: 'Нужен заём для компании или ИП' },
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
    support: 'Support',
    newAccount: {
      title: 'This is a new account',
      hint: 'It was opened for {{contact}}. If you are already a client, sign in with the phone or e-mail you used before.',
      back: 'I have an account',
    },
    end: {
      closed: {
        title: 'Your account is closed',
        hint: 'You are signed out on all devices. Thank you for being with us.',
      },
      everywhere: { title: 'You are signed out on all devices', hint: 'Sign in again to continue.' },
      'other-account': {
        title: 'Sign in to your existing account',
        hint: 'Enter the phone or e-mail that your codes came to before. The other contact in your identity check does not sign you in.',
      },
      revoked: {
        title: 'You have been signed out',
        hint: 'This follows a sign-out on all devices, a change of sign-in or closing the account. If that was not you, contact support.',
      },
    },
    role: {
      title: 'Choose your role',
      hint: 'You choose once. The other role needs a separate account.',
      investor: {
        title: 'Investor',
        hint: 'I lend to businesses and earn interest, as a person or a company',
      },
      borrower: { title: 'Borrower', hint: 'I need a loan for a company or as a sole proprietor' },
    },
  },
});
