import type { Clause, Language } from '@lepta/domain';

// The clauses of every contract made before format 3. They were signed: never edit them.

export const EARLIER_LOAN_CLAUSES: Record<Language, Clause[]> = {
  ru: [
    [
      'Предмет',
      'Заёмщик получает сумму займа на указанную цель и обязуется вернуть её с процентами по графику.',
    ],
    [
      'Проценты',
      'Начисляются на остаток долга за фактическое число дней, начиная со дня, следующего за выдачей.',
    ],
    ['Досрочный возврат', 'Заёмщик вправе вернуть весь долг досрочно с процентами по день возврата.'],
    [
      'Дефолт',
      'Через 90 дней просрочки весь долг подлежит возврату. Проценты продолжают начисляться, а взысканные суммы идут сначала в погашение основного долга.',
    ],
    [
      'Заключение',
      'Договор заключён по правилам платформы и подписан одноразовым кодом. Оператор ведёт расчёты, но за заёмщика не отвечает.',
    ],
  ],
  en: [
    [
      'Subject',
      'The borrower receives the loan for the stated purpose, and undertakes to repay it with interest on the schedule.',
    ],
    [
      'Interest',
      'It accrues on the outstanding principal for the actual number of days, from the day after issue.',
    ],
    ['Early repayment', 'The borrower may repay the whole debt early, with interest through that day.'],
    [
      'Default',
      'After 90 days in arrears the whole debt falls due. Interest goes on accruing, and recoveries repay principal first.',
    ],
    [
      'Formation',
      'This contract is made under the platform’s rules and signed with a one-time code. The operator keeps the accounts, and does not answer for the borrower.',
    ],
  ],
};

export const EARLIER_ASSIGNMENT_CLAUSES: Record<Language, Clause[]> = {
  ru: [
    [
      'Предмет',
      'Покупатель получает все права продавца на остаток долга и ещё не выплаченные проценты, включая весь ближайший платёж.',
    ],
    [
      'Оплата',
      'Цена и накопленные проценты списаны со счёта покупателя в момент сделки. Тогда же перешли права.',
    ],
    [
      'Ответственность',
      'Продавец отвечает за действительность требования, но не за то, исполнит ли его заёмщик. Сведения о продавце хранит оператор.',
    ],
    ['Заключение', 'Договор заключён по правилам платформы и подписан одноразовыми кодами сторон.'],
  ],
  en: [
    [
      'Subject',
      'The buyer takes all of the seller’s rights to the outstanding principal and unpaid interest, including the whole of the next installment.',
    ],
    [
      'Payment',
      'The price and accrued interest left the buyer’s account at the moment of the trade, when the rights passed.',
    ],
    [
      'Liability',
      'The seller answers for the claim being valid, but not for the borrower paying it. The operator keeps the seller’s details.',
    ],
    [
      'Formation',
      'This contract is made under the platform’s rules and signed with each party’s one-time code.',
    ],
  ],
};
