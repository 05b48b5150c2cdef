import type { LegalWording } from '../model';

export const rules: LegalWording = {
  ru: {
    title: 'Правила платформы',
    clauses: [
      [
        'Что делает платформа',
        'Оператор сводит инвесторов с компаниями и индивидуальными предпринимателями, которым нужен заём, оформляет договоры и ведёт расчёты. Он не банк, не сторона займа и не поручитель заёмщика.',
      ],
      [
        'Кто может участвовать',
        'Совершеннолетние граждане и российские компании, прошедшие проверку личности. У аккаунта одна роль: инвестор или заёмщик. Заёмщиком может быть компания или индивидуальный предприниматель. Имя, ИНН и ОГРНИП предпринимателя с его согласия видят инвесторы, прошедшие проверку. Вкладывать в свои займы и займы своей компании нельзя.',
      ],
      [
        'Подпись',
        'Одноразовый код — ваша простая электронная подпись. Он относится к одному действию или поручению на показанных перед подтверждением условиях. Код поручения подписывает каждую сделку и каждый перевод, совершённые по нему. Сотрудники оператора никогда его не спрашивают.',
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
        'Проценты начисляются со дня, следующего за выдачей займа. Каждый платёж делится между инвесторами по их долям. Платёж, выпавший на нерабочий день, можно внести в следующий рабочий. Через 90 дней после пропущенного срока оплаты наступает дефолт, а по просроченному займу оператор может объявить его раньше; долг при этом сохраняется, а взысканные суммы получают инвесторы.',
      ],
      [
        'Пени',
        'На просроченные платежи начисляются пени за каждый день после срока оплаты до оплаты или дефолта. Их ставка берётся из тарифа, когда заёмщик принимает условия, указывается в договоре и не бывает ниже ставки займа за день. По займу, принятому без пеней, их нет. Пени получают инвесторы; оператор может их списать.',
      ],
      [
        'Досрочное погашение',
        'Заёмщик может вернуть заём досрочно целиком или частично, сократив платежи или срок. Проценты на возвращённую сумму больше не начисляются, поэтому доход инвестора уменьшается.',
      ],
      [
        'Реструктуризация',
        'Инвестор поручает оператору без отдельного согласия договариваться с заёмщиком о новом графике по прежней ставке: до 36 месяцев, из которых до 6 — с уплатой одних процентов. Инвесторы получают уведомление, их предложения снимаются с рынка, а заём навсегда получает отметку.',
      ],
      [
        'Взыскание',
        'Инвестор поручает оператору взыскивать просроченный долг от его имени: вести переговоры, направлять требования, обращаться в суд и к приставам, привлекать представителей и передавать им для этого реестр займодавцев с именами, ИНН и суммами требований. Заёмщик соглашается на звонки и сообщения о долге. Оператор может прекратить безнадёжное взыскание; долг при этом не прощается.',
      ],
      [
        'Исправления',
        'Долг определяется датами платежей по данным банка. Если ошибочное зачисление отменено, долг восстанавливается. Инвесторы не возвращают полученное по займу: разницу покрывает оператор и возмещает её из следующих платежей.',
      ],
      [
        'Вторичный рынок',
        'Право требования по займу без просрочки можно уступить другому инвестору целиком или частями, по цене от 50 до 150% остатка долга. Покупатель также оплачивает накопленные проценты. Выставляя предложение, продавец соглашается продать его по частям разным покупателям; непроданная часть остаётся у него.',
      ],
      [
        'Вложение суммы',
        'Одним кодом можно поручить оператору до 200 вложений в займы и покупок на рынке. На время исполнения их стоимость удерживается в кошельке. Ни одна сделка не обойдётся дороже показанного; ставшая недоступной пропускается, а неизрасходованные деньги возвращаются. Лимиты действуют для каждой сделки.',
      ],
      [
        'Автоинвест',
        'Включая автоинвест, вы поручаете оператору без новых кодов вкладывать свободные деньги по вашим настройкам, а если вы это разрешили — и покупать на рынке не дороже вашей цены и не ниже вашей доходности. Очерёдность инвесторов меняется, и покупка не гарантируется. Автоинвест можно выключить в любое время; заключённые сделки сохраняют силу.',
      ],
      [
        'Поручения на вывод',
        'Вывод с продажей — поручение отменить заявки, приостановить автоинвест, продавать права требования, снижая цену до выбранного вами предела, и переводить деньги на ваш счёт. Продажа не гарантируется и может принести убыток. Регулярный вывод — поручение раз в неделю или месяц переводить поступившие выплаты или только доход. Оба поручения можно остановить без кода. Они прекращаются при блокировке аккаунта, смене входа или банковского счёта, а также если счёт не принимает переводы.',
      ],
      [
        'Комиссии и налоги',
        'Комиссия показывается до подтверждения и после него не меняется. С процентов и пеней, которые получает физическое лицо, оператор удерживает НДФЛ и перечисляет его в бюджет, в том числе по поручению заёмщика. Причитающийся налог нельзя вывести или вложить; недостающее удерживается из следующих поступлений, излишек возвращается. Вы сообщаете о своём налоговом резидентстве и его изменении, а оператор вправе установить его по документам. Доход от продажи прав требования и доход, с которого налог не удержан, вы декларируете сами. Компании платят налоги самостоятельно.',
      ],
      [
        'Изменение правил',
        'Новая редакция действует для вас после того, как вы её примете. Оператор может потребовать принять её до заключения новых договоров; получать платежи и выводить деньги можно и без этого. Подписанные договоры не меняются.',
      ],
    ],
  },
  en: {
    title: 'Platform rules',
    clauses: [
      [
        'What the platform does',
        'The operator brings investors together with companies and sole proprietors that need a loan, draws up the contracts and keeps the accounts. It is not a bank, a party to the loan or the borrower’s guarantor.',
      ],
      [
        'Who may take part',
        'Adults and Russian companies that have passed the identity check. An account has one role: investor or borrower. A borrower is a company or a sole proprietor. With a proprietor’s consent, investors who have passed the check see their name, INN and OGRNIP. Nobody may invest in their own loans or their company’s.',
      ],
      [
        'Your signature',
        'A one-time code is your simple electronic signature. It covers one action or order, on the terms shown before you confirm. An order’s code signs every trade and transfer made under it. The operator’s staff never ask for it.',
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
        'Interest runs from the day after a loan is issued. Each payment is divided among investors by their shares. An installment that falls on a day off may be paid on the next working day. A loan defaults 90 days after a missed pay-by day, and the operator may declare an overdue loan in default sooner; the debt stands, and whatever is recovered goes to investors.',
      ],
      [
        'Late charge',
        'Late installments bear a charge for each day after the pay-by day, until payment or default. Its rate is taken from the tariff when the borrower accepts the terms, is stated in the contract, and is never below a day’s interest on the loan. A loan accepted without one has none. It goes to investors, and the operator may waive it.',
      ],
      [
        'Early repayment',
        'A borrower may repay early in full, or in part for lower payments or a shorter term. What is repaid bears no more interest, so investors earn less.',
      ],
      [
        'Restructuring',
        'Each investor authorises the operator, with no further consent, to agree a new schedule with a borrower at the same rate: up to 36 months, of which up to 6 are interest only. Investors are told, their offers are withdrawn from the market, and the loan is marked for good.',
      ],
      [
        'Collection',
        'Each investor authorises the operator to collect a late debt in their name: to negotiate, send demands, go to court and to bailiffs, engage agents, and give those the register of lenders, with names, INNs and claims, for that purpose. The borrower agrees to calls and messages about the debt. The operator may end a hopeless collection, which does not forgive the debt.',
      ],
      [
        'Corrections',
        'The bank’s dates decide what is owed. If a payment credited in error is reversed, the debt comes back. Investors give back nothing that a loan has paid them: the operator covers the gap, and recovers it from later payments.',
      ],
      [
        'Secondary market',
        'A claim on a loan that is not overdue may be assigned, whole or in parts, to another investor at 50 to 150% of its outstanding principal. The buyer also pays accrued interest. By listing an offer, the seller agrees to sell it in parts to different buyers, and keeps what is not sold.',
      ],
      [
        'Investing a sum',
        'With one code you may order up to 200 investments in loans and purchases on the market. Their cost is held in your wallet while they are made. None costs more than was shown, one that is no longer available is skipped, and what is not spent comes back. Every limit applies to each.',
      ],
      [
        'Auto-invest',
        'By turning on auto-invest you order the operator, with no further codes, to invest your available money by your settings and, if you allow it, to buy on the market at or under your price and at or over your yield. The order of investors varies, and no purchase is guaranteed. You may turn it off at any time, and the trades already made stand.',
      ],
      [
        'Orders to withdraw',
        'A cash-out is an order to cancel your reservations, pause auto-invest, sell your claims at a price that falls to the floor you choose, and send the money to your account. A sale is not guaranteed, and may make a loss. A regular withdrawal is an order to send the repayments you receive, or only the income, each week or month. You may stop either without a code. Both end if your account is frozen, your sign-in or bank account changes, or that account refuses transfers.',
      ],
      [
        'Fees and tax',
        'A fee is shown before you confirm and does not change afterwards. The operator withholds income tax from the interest and late charges that an individual receives, and pays it to the budget, also on the borrower’s behalf. Tax that is owed cannot be withdrawn or invested; a shortfall is taken from later credits, and an excess is returned. You state your tax residency and any change in it, and the operator may establish it from documents. You yourself declare income from selling claims, and income from which no tax was withheld. Companies pay their own taxes.',
      ],
      [
        'Changes to these rules',
        'A new version binds you once you accept it. The operator may require that before you make new contracts, but never before you receive payments or withdraw money. Signed contracts do not change.',
      ],
    ],
  },
};
