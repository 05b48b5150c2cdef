import type { LegalWording } from '../model';

export const rules: LegalWording = {
  ru: {
    title: 'Правила платформы',
    clauses: [
      [
        'Что делает платформа',
        'Оператор сводит инвесторов с компаниями, которым нужен заём, оформляет договоры и ведёт расчёты. Он не банк, не сторона займа и не поручитель заёмщика.',
      ],
      [
        'Кто может участвовать',
        'Совершеннолетние граждане и российские компании, прошедшие проверку личности. У аккаунта одна роль: инвестор или заёмщик. Вкладывать в займы своей компании нельзя.',
      ],
      [
        'Подпись',
        'Одноразовый код — ваша простая электронная подпись. Он относится к одному действию на указанных в сообщении условиях. Сотрудники оператора никогда его не спрашивают.',
      ],
      [
        'Ваши деньги',
        'Деньги клиентов хранятся на номинальном счёте оператора. Пополнить счёт можно переводом со своего банковского счёта, вывести свободный остаток — на свой счёт в любое время.',
      ],
      [
        'Инвестирование',
        'Минимальная сумма — 100 ₽. В один заём можно вложить до 10 000 ₽ или до 1% портфеля, если это больше. Неквалифицированный инвестор может вложить до 600 000 ₽ за календарный год на всех платформах вместе. Пока идёт сбор, заявку можно отменить. Если заём не собран или не выдан, деньги возвращаются.',
      ],
      [
        'Платежи и просрочка',
        'Проценты начисляются со дня, следующего за выдачей займа. Каждый платёж делится между инвесторами по их долям. После 90 дней просрочки наступает дефолт; долг при этом сохраняется, а взысканные суммы получают инвесторы.',
      ],
      [
        'Вторичный рынок',
        'Право требования по займу без просрочки можно уступить другому инвестору целиком, по цене от 50 до 150% остатка долга. Покупатель также оплачивает накопленные проценты.',
      ],
      [
        'Комиссии и налоги',
        'Комиссия показывается до подтверждения и после него не меняется. Оператор не удерживает налог с вашего дохода.',
      ],
      [
        'Изменение правил',
        'Новая редакция действует для вас после того, как вы её примете. До этого нельзя заключать новые договоры, но можно получать платежи и выводить деньги.',
      ],
    ],
  },
  en: {
    title: 'Platform rules',
    clauses: [
      [
        'What the platform does',
        'The operator brings investors together with companies that need a loan, draws up the contracts and keeps the accounts. It is not a bank, a party to the loan or the borrower’s guarantor.',
      ],
      [
        'Who may take part',
        'Adults and Russian companies that have passed the identity check. An account has one role: investor or borrower. Nobody may invest in their own company’s loans.',
      ],
      [
        'Your signature',
        'A one-time code is your simple electronic signature. It covers one action, on the terms named in its message. The operator’s staff never ask for it.',
      ],
      [
        'Your money',
        'Clients’ money is held in the operator’s nominee account. You deposit by transfer from your own bank account, and may withdraw your available balance to your own account at any time.',
      ],
      [
        'Investing',
        'The minimum is 100 ₽. One loan can take up to 10 000 ₽, or 1% of your portfolio if that is more. An unqualified investor may invest up to 600 000 ₽ in a calendar year across all platforms. You may cancel while a loan is raising. If it is not funded or not issued, your money comes back.',
      ],
      [
        'Payments and arrears',
        'Interest runs from the day after a loan is issued. Each payment is divided among investors by their shares. After 90 days in arrears a loan defaults; the debt stands, and whatever is recovered goes to investors.',
      ],
      [
        'Secondary market',
        'A claim on a loan that is not overdue may be assigned, whole, to another investor at 50 to 150% of its outstanding principal. The buyer also pays accrued interest.',
      ],
      [
        'Fees and tax',
        'A fee is shown before you confirm and does not change afterwards. The operator does not withhold tax on your income.',
      ],
      [
        'Changes to these rules',
        'A new version binds you once you accept it. Until then you cannot make new contracts, but you can receive payments and withdraw money.',
      ],
    ],
  },
};
