import {
  commands,
  type BankDetails,
  type ParsedOf,
  type PaymentFigures,
  type Proposal,
  type QuoteOf,
  type SecondedCommand,
} from '@lepta/domain';
import type { Place } from '../../navigation/routes';
import type { Wording } from '../auditTrail/actions';
import {
  contact,
  count,
  day,
  failure,
  money,
  roles,
  scheduleType,
  shownAs,
  text,
  textOrNone,
  type Facts,
} from './facts';

interface ProposalKind<Name extends SecondedCommand> {
  title: Wording;
  /** What approving it does. */
  effect: Wording;
  page: (subjectId: string) => Place;
  input: Partial<Facts<ParsedOf<Name>>>;
  figures: Facts<QuoteOf<Name>>;
}

const loanPage = (loanId: string): Place => ['Loan', { loanId }];
const allPayouts = (): Place => ['Payouts', { view: 'all' }];
const reason = text('Причина', 'Reason');

const paymentsPage = (): Place => ['Payments', { view: 'all' }];
const paymentFigures: Facts<PaymentFigures> = {
  credited: money('Зачислено', 'Credited'),
  paidOut: money('Выплачено', 'Paid out'),
  wallet: money('Доступно в кошельке', 'Available in the wallet'),
  withdrawals: money('Выводы в пути', 'Withdrawals in flight'),
  debt: money('Долг клиента', 'Client’s debt'),
  payoff: money('Полное погашение', 'Payoff'),
  operatorFunds: money('Средства оператора', 'Operator’s funds'),
  operatorLoss: money('Покрывает оператор', 'Covered by the operator'),
};

const accountFigures: Facts<BankDetails> = {
  bankName: textOrNone('Банк', 'Bank'),
  bik: textOrNone('БИК', 'BIK'),
  corrAccount: textOrNone('Корр. счёт', 'Corr. account'),
  account: textOrNone('Номер счёта', 'Account number'),
};

/** How the Approvals desk shows each command that needs two people. */
export const PROPOSALS: { [Name in SecondedCommand]: ProposalKind<Name> } = {
  addStaff: {
    title: { ru: 'Новый сотрудник', en: 'New member' },
    effect: {
      ru: 'Сотрудник сможет входить и утверждать действия коллег. Убедитесь, что знаете его и что этот контакт принадлежит ему.',
      en: 'They can sign in and approve what colleagues propose. Make sure that you know them, and that this contact is theirs.',
    },
    page: () => ['Staff'],
    input: { identifier: contact('Почта или телефон', 'E-mail or phone') },
    figures: { roles: roles('Роли', 'Roles') },
  },
  setStaffRoles: {
    title: { ru: 'Расширение прав', en: 'Wider roles' },
    effect: { ru: 'Сотрудник сразу получит эти роли.', en: 'The member gets these roles at once.' },
    page: () => ['Staff'],
    input: {},
    figures: { roles: roles('Роли', 'Roles') },
  },
  changeIdentifier: {
    title: { ru: 'Новый вход клиента', en: 'Client’s new sign-in' },
    effect: {
      ru: 'Аккаунт перейдёт к владельцу нового контакта: убедитесь, что это сам клиент. Мы сообщим на оба контакта и на три дня закроем вывод и сделки.',
      en: 'Whoever has the new contact gets the account, so make sure that it is the client. Both contacts are told, and withdrawals and trades wait three days.',
    },
    page: (userId) => ['Client', { userId }],
    input: { cause: reason },
    figures: { identifier: contact('Вход', 'Sign-in') },
  },
  setTaxResidency: {
    title: { ru: 'Статус резидента с возвратом налога', en: 'Resident status, with a tax refund' },
    effect: {
      ru: 'Клиент сразу сможет вывести переплату. Оператор вернёт её из своих средств и зачтёт из будущего налога. Проверьте документы о днях в России.',
      en: 'The client can withdraw the excess at once. The operator pays it, and takes it back from later tax. Check the proof of their days in Russia.',
    },
    page: (userId) => ['Client', { userId }],
    input: { cause: reason },
    figures: {
      yearsTax: money('Налог за год', 'The year’s tax'),
      refund: money('Возврат за закрытые периоды', 'Refund for closed periods'),
    },
  },
  proposeRestructuring: {
    title: { ru: 'Реструктуризация', en: 'Restructuring' },
    effect: {
      ru: 'Заёмщик получит предложение. График изменится, когда он его примет.',
      en: 'The borrower gets the offer. The schedule changes once they accept it.',
    },
    page: loanPage,
    input: {
      months: count('Новый срок, месяцев', 'New term, months'),
      holidayMonths: count('Из них только проценты', 'Interest-only months'),
      reason,
    },
    figures: {
      monthsLeft: count('Осталось платежей', 'Installments left'),
      nextPayment: money('Очередной платёж', 'First unpaid installment'),
      lastDueDate: day('Последний платёж', 'Last due date'),
      totalInterest: money('Проценты за весь срок', 'Interest in all'),
    },
  },
  offerTerms: {
    title: { ru: 'Условия крупного займа', en: 'Terms of a large loan' },
    effect: {
      ru: 'Заёмщик получит условия. Когда он их примет, заём можно будет опубликовать.',
      en: 'The borrower gets the terms. Once they accept, the loan can be published.',
    },
    page: loanPage,
    input: {
      scheduleType: scheduleType('Погашение', 'Repayment'),
      collateralNote: textOrNone('Обеспечение', 'Collateral'),
      financials: {
        label: { ru: 'Выручка, прибыль и долг', en: 'Revenue, profit and debt' },
        show: ({ annualRevenue, annualProfit, debt }, format) =>
          [annualRevenue, annualProfit, debt].map((each) => format.compactMoney(each)).join(' · '),
      },
    },
    figures: {
      amount: money('Сумма займа', 'Loan amount'),
      termMonths: shownAs<number>(String)('Срок, месяцев', 'Term, months'),
      debt: money('Долг с учётом будущих займов', 'Debt, with loans to come'),
      rating: textOrNone('Рейтинг', 'Rating'),
      rate: shownAs<number | null>((value, format) => (value ? format.percent(value) : '—'))(
        'Ставка',
        'Yearly rate',
      ),
    },
  },
  createBatch: {
    title: { ru: 'Реестр выплат', en: 'Payout batch' },
    effect: {
      ru: 'Реестр можно будет выгрузить в банк. Проверьте получателей и суммы, особенно выплаты с отметками.',
      en: 'The batch can then be exported to the bank. Check the payees and amounts, above all the flagged ones.',
    },
    page: allPayouts,
    input: {},
    figures: {
      count: count('Выплат в реестре', 'Payouts in the batch'),
      flagged: count('Из них с отметками', 'Of those, flagged'),
      total: money('Сумма', 'Amount'),
    },
  },
  settlePayout: {
    title: { ru: 'Исполнение выплаты вне реестра', en: 'Settling a payout outside a batch' },
    effect: {
      ru: 'Выплата будет считаться исполненной. Убедитесь в интернет-банке, что деньги списаны.',
      en: 'The payout then counts as paid. See at the bank for yourself that the money has gone.',
    },
    page: allPayouts,
    input: { date: day('Дата списания в банке', 'Date that the bank paid') },
    figures: { inFlight: money('В пути', 'In flight'), paid: money('Выплачено', 'Paid') },
  },
  failPayout: {
    title: { ru: 'Отклонение выгруженной выплаты', en: 'Failing an exported payout' },
    effect: {
      ru: 'Деньги вернутся туда, откуда были взяты. Убедитесь в интернет-банке, что поручение не исполнено и не будет исполнено.',
      en: 'The money goes back where it came from. See at the bank for yourself that the order is not paid, and will not be.',
    },
    page: allPayouts,
    input: { cause: reason, failure: failure('Инвестор прочитает', 'The investor will read') },
    figures: { inFlight: money('В пути', 'In flight'), givenBack: money('Возвращено', 'Given back') },
  },
  proposeBankDetails: {
    title: { ru: 'Реквизиты оператора', en: 'The operator’s bank details' },
    effect: {
      ru: 'Клиенты сразу начнут переводить деньги на этот счёт. Сверьте его с банковским договором.',
      en: 'Clients will at once start paying into this account. Check it against the bank’s contract.',
    },
    page: () => ['Settings'],
    input: {},
    figures: accountFigures,
  },
  proposeFeeAccount: {
    title: { ru: 'Собственный счёт оператора', en: 'The operator’s own account' },
    effect: {
      ru: 'На этот счёт будут выводиться комиссии. Сверьте его с банковским договором оператора.',
      en: 'Fees will be paid out to this account. Check it against the operator’s contract with the bank.',
    },
    page: () => ['Settings'],
    input: {},
    figures: accountFigures,
  },
  proposeTaxDates: {
    title: { ru: 'Даты удержания налога', en: 'Dates of withholding tax' },
    effect: {
      ru: 'Налог будет удерживаться только с первого по последний день включительно. Убедитесь, что даты согласованы с юристом.',
      en: 'Tax is then withheld only from the first day to the last, both included. Make sure that counsel has agreed.',
    },
    page: () => ['Settings'],
    input: {},
    figures: {
      startsOn: day('Первый день удержания', 'First day of withholding'),
      endsOn: day('Последний день удержания', 'Last day of withholding'),
    },
  },
  proposeTreasury: {
    title: { ru: 'Реквизиты Казначейства', en: 'The Treasury’s details' },
    effect: {
      ru: 'На этот счёт будет уходить весь удержанный налог. Сверьте реквизиты с сайтом ФНС.',
      en: 'All withheld tax will go to this account. Check the details against the tax service’s site.',
    },
    page: () => ['Settings'],
    input: {},
    figures: {
      name: textOrNone('Получатель', 'Payee'),
      inn: textOrNone('ИНН', 'INN'),
      kpp: textOrNone('КПП', 'KPP'),
      bankName: textOrNone('Банк', 'Bank'),
      bik: textOrNone('БИК', 'BIK'),
      corrAccount: textOrNone('Единый казначейский счёт', 'Single treasury account'),
      account: textOrNone('Казначейский счёт', 'Treasury account'),
    },
  },
  recordPayment: {
    title: { ru: 'Ручное зачисление', en: 'Hand entry' },
    effect: {
      ru: 'Сверьте платёж с банком: деньги зачислятся сразу.',
      en: 'Check the payment against the bank: the money is credited at once.',
    },
    page: paymentsPage,
    input: {
      amount: money('Сумма', 'Amount'),
      date: day('Дата в банке', 'Bank date'),
      payerAccount: text('Счёт плательщика', 'Payer’s account'),
    },
    figures: paymentFigures,
  },
  assignPayment: {
    title: { ru: 'Зачисление невыясненного платежа', en: 'Assignment of a payment' },
    effect: {
      ru: 'Убедитесь, что деньги предназначены этому получателю: они зачислятся сразу.',
      en: 'Make sure that the money is meant for this recipient: it is credited at once.',
    },
    page: paymentsPage,
    input: {},
    figures: paymentFigures,
  },
  reversePayment: {
    title: { ru: 'Сторно платежа', en: 'Reversal of a payment' },
    effect: {
      ru: 'Зачисление отменится сразу. Чего не удастся вернуть, покроет оператор.',
      en: 'The credit is taken back at once. The operator covers whatever cannot be.',
    },
    page: paymentsPage,
    input: { cause: reason },
    figures: paymentFigures,
  },
  waiveLateCharge: {
    title: { ru: 'Списание пеней', en: 'Late charge waiver' },
    effect: {
      ru: 'Пени спишутся сразу, и инвесторы их не получат. Это действие необратимо.',
      en: 'The charge is waived at once, and holders will not receive it. This cannot be undone.',
    },
    page: loanPage,
    input: { amount: money('Сумма', 'Amount'), reason },
    figures: {
      lateCharge: money('Пени', 'Late charge'),
      payoff: money('Полное погашение', 'Payoff'),
    },
  },
};

export const SECONDED_COMMANDS = Object.keys(PROPOSALS) as SecondedCommand[];

export const APPROVER_ROLES = SECONDED_COMMANDS.flatMap((name) => commands[name].access);

export const outcomeOf = ({
  status,
  decidedBy,
  proposedBy,
}: Pick<Proposal, 'status' | 'decidedBy' | 'proposedBy'>): Proposal['status'] | 'takenBack' =>
  status === 'declined' && decidedBy === proposedBy ? 'takenBack' : status;
