import type { Clause, Language } from '@lepta/domain';

/** Templates for the operator's counsel. An edit applies only to contracts that are signed after it. */
export const LOAN_CLAUSES: Record<Language, Clause[]> = {
  ru: [
    [
      'Предмет',
      'Заёмщик получает сумму займа на указанную цель и обязуется вернуть её с процентами по графику.',
    ],
    [
      'Проценты',
      'Начисляются на остаток долга за фактическое число дней, начиная со дня, следующего за выдачей.',
    ],
    [
      'Срок оплаты',
      'Если дата платежа — нерабочий день, его можно внести в следующий рабочий день в той же сумме. День оплаты — день зачисления денег на счёт оператора. Платежи погашаются целиком, начиная с самого раннего; остаток ждёт на счёте займа.',
    ],
    [
      'Пени',
      'Начисляются по указанной выше ставке на неоплаченную часть просроченных платежей за каждый день после срока оплаты по день оплаты или дефолта. Если ставка не указана, пеней нет. Они погашаются после наступивших платежей и причитаются займодавцам.',
    ],
    [
      'Досрочный возврат',
      'Заёмщик вправе вернуть весь долг досрочно с процентами по день возврата; переплата возвращается. Сумма, покрывающая не менее 90% основного долга и процентов, засчитывается сразу. Часть долга, от 1% суммы займа, можно вернуть по заявлению, сократив платежи или срок; заявление действует 14 дней.',
    ],
    [
      'Реструктуризация',
      'Займодавцы поручают оператору от их имени и без отдельного согласия согласовывать с заёмщиком новый график на срок до 36 месяцев, из которых до 6 — с уплатой одних процентов, а также списывать пени. Ставка не меняется, проценты на проценты не начисляются. Каждый новый график становится приложением к договору.',
    ],
    [
      'Исправления',
      'Если платёж зачислен по ошибке или с неверной датой, долг пересчитывается по данным банка. Займодавцы не возвращают полученное: разницу покрывает оператор и возмещает её из следующих платежей по займу.',
    ],
    [
      'Дефолт',
      'Через 90 дней после самого раннего пропущенного срока оплаты, а по решению оператора при просрочке и раньше, весь долг подлежит возврату. Проценты продолжают начисляться, а взысканные суммы идут в погашение основного долга, затем процентов, затем пеней.',
    ],
    [
      'Взыскание',
      'Займодавцы поручают оператору от их имени взыскивать просроченный долг: вести переговоры, направлять требования, обращаться в суд и к приставам, привлекать представителей, передавать им для этого реестр займодавцев и принимать взысканное на номинальный счёт. Если нужна доверенность, займодавец выдаёт её по запросу оператора. Заёмщик соглашается на звонки и сообщения о долге. Прекращение взыскания не прощает долг.',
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
    [
      'Pay-by day',
      'An installment that falls due on a day off may be paid on the next working day, in the same sum. A payment counts on the day that it reaches the operator’s account. Installments are paid whole, oldest first, and the rest waits on the loan’s account.',
    ],
    [
      'Late charge',
      'It runs at the rate stated above on the unpaid part of late installments, for each day after the pay-by day through the day of payment or default. If no rate is stated, there is none. It is paid after the installments that are due, and goes to the lenders.',
    ],
    [
      'Early repayment',
      'The borrower may repay the whole debt early, with interest through that day, and any excess is returned. A sum that covers at least 90% of the principal and interest is applied at once. A part, of 1% of the loan or more, may be repaid on request, for lower payments or a shorter term; the request lasts 14 days.',
    ],
    [
      'Restructuring',
      'The lenders authorise the operator, in their name and with no further consent, to agree a new schedule with the borrower, of up to 36 months of which up to 6 are interest only, and to waive a late charge. The rate stays, and interest bears no interest. Each new schedule becomes an annex to this contract.',
    ],
    [
      'Corrections',
      'If a payment was credited in error or under a wrong date, the debt is recalculated by the bank’s records. Lenders give nothing back: the operator covers the gap, and recovers it from the loan’s later payments.',
    ],
    [
      'Default',
      'The whole debt falls due 90 days after the oldest missed pay-by day, or sooner if the operator so decides while the loan is overdue. Interest goes on accruing, and recoveries repay principal, then interest, then late charges.',
    ],
    [
      'Collection',
      'The lenders authorise the operator to collect a late debt in their name: to negotiate, send demands, go to court and to bailiffs, engage agents, give those the register of lenders for that purpose, and take what is recovered into the nominee account. Where a power of attorney is needed, a lender gives one at the operator’s request. The borrower agrees to calls and messages about the debt. Ending collection does not forgive the debt.',
    ],
    [
      'Formation',
      'This contract is made under the platform’s rules and signed with a one-time code. The operator keeps the accounts, and does not answer for the borrower.',
    ],
  ],
};

export const ASSIGNMENT_CLAUSES: Record<Language, Clause[]> = {
  ru: [
    [
      'Предмет',
      'Покупатель получает права продавца на указанный выше остаток долга и ещё не выплаченные проценты на него, включая весь приходящийся на него ближайший платёж.',
    ],
    [
      'Условия займа',
      'Покупатель вступает в договор займа на его условиях и получает пени, уплаченные после сделки. Досрочный возврат или реструктуризация могут изменить график; каждый новый график становится приложением к договору.',
    ],
    [
      'Полномочия оператора',
      'Покупатель поручает оператору от его имени и без отдельного согласия согласовывать реструктуризацию, списывать пени и взыскивать долг, в том числе через суд, приставов и представителей, с передачей им реестра займодавцев.',
    ],
    [
      'Оплата',
      'Цена и накопленные проценты списаны со счёта покупателя в момент сделки. Тогда же перешли права.',
    ],
    [
      'Ответственность',
      'Продавец отвечает за действительность требования, но не за то, исполнит ли его заёмщик. Сведения о продавце хранит оператор.',
    ],
    [
      'Заключение',
      'Договор заключён по правилам платформы. Каждая сторона подписала одноразовым кодом саму сделку либо предложение или поручение, по которому оператор её совершил.',
    ],
  ],
  en: [
    [
      'Subject',
      'The buyer takes the seller’s rights to the outstanding principal named above and the unpaid interest on it, including the whole of its next installment.',
    ],
    [
      'The loan’s terms',
      'The buyer joins the loan contract on its terms, and receives the late charges that are paid after the trade. Early repayment or a restructuring may change the schedule; each new schedule becomes an annex to this contract.',
    ],
    [
      'The operator’s authority',
      'The buyer authorises the operator, in the buyer’s name and with no further consent, to agree a restructuring, waive a late charge and collect the debt, also through courts, bailiffs and agents, who may be given the register of lenders.',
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
      'This contract is made under the platform’s rules. Each party signed with a one-time code either the trade itself, or the offer or order under which the operator made it.',
    ],
  ],
};
