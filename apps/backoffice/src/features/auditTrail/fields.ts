import type { Wording } from './actions';

const REASON = { ru: 'Причина', en: 'Reason' };

/** A field means the same in every command and record that has it. They are shown in this order. */
export const FIELDS: Record<string, Wording> = {
  date: { ru: 'Дата', en: 'Date' },
  number: { ru: 'Номер платежа', en: 'Payment number' },
  payerAccount: { ru: 'Счёт плательщика', en: 'Payer’s account' },
  fileName: { ru: 'Файл', en: 'File' },
  bankBalance: { ru: 'Остаток в банке', en: 'Balance in the bank' },
  months: { ru: 'Новый срок, месяцев', en: 'New term, months' },
  holidayMonths: { ru: 'Из них только проценты', en: 'Interest-only months' },
  cause: REASON,
  reason: REASON,
  failure: { ru: 'Инвестору сообщено', en: 'The investor is told' },
  text: { ru: 'Запись', en: 'Note' },
  name: { ru: 'Имя', en: 'Name' },
  identifier: { ru: 'Почта или телефон', en: 'E-mail or phone' },
  roles: { ru: 'Роли', en: 'Roles' },
  closeClientAccount: { ru: 'Закрыть аккаунт клиента', en: 'Close the client’s account' },
  rating: { ru: 'Рейтинг', en: 'Rating' },
  rate: { ru: 'Ставка', en: 'Rate' },
  scheduleType: { ru: 'Погашение', en: 'Repayment' },
  collateralNote: { ru: 'Обеспечение', en: 'Collateral' },
  annualRevenue: { ru: 'Выручка за год', en: 'Annual revenue' },
  annualProfit: { ru: 'Прибыль за год', en: 'Annual profit' },
  debt: { ru: 'Текущий долг', en: 'Current debt' },
  yearsInBusiness: { ru: 'Лет в бизнесе', en: 'Years in business' },
  lastDay: { ru: 'Последний день сбора', en: 'Last day of fundraising' },
  legalName: { ru: 'Наименование', en: 'Legal name' },
  inn: { ru: 'ИНН', en: 'INN' },
  kpp: { ru: 'КПП', en: 'KPP' },
  ogrn: { ru: 'ОГРН', en: 'OGRN' },
  registerEntry: { ru: 'Запись в реестре', en: 'Register entry' },
  supportEmail: { ru: 'Почта поддержки', en: 'Support e-mail' },
  originationFeePercent: { ru: 'Комиссия за выдачу', en: 'Origination fee' },
  sellerFeePercent: { ru: 'Комиссия продавца', en: 'Seller’s fee' },
  lateChargeRate: { ru: 'Пени в день', en: 'Late charge a day' },
  year: { ru: 'Год', en: 'Year' },
  off: { ru: 'Нерабочие будни', en: 'Weekdays off' },
  working: { ru: 'Рабочие выходные', en: 'Working weekend days' },
  bankName: { ru: 'Банк', en: 'Bank' },
  bik: { ru: 'БИК', en: 'BIK' },
  corrAccount: { ru: 'Корреспондентский счёт', en: 'Correspondent account' },
  account: { ru: 'Номер счёта', en: 'Account number' },
  phone: { ru: 'Телефон', en: 'Phone' },
  email: { ru: 'Почта', en: 'E-mail' },
  kycStatus: { ru: 'Анкета', en: 'Identity check' },
  investorType: { ru: 'Тип инвестора', en: 'Investor type' },
  frozen: { ru: 'Заморожен', en: 'Frozen' },
  closedAt: { ru: 'Аккаунт закрыт', en: 'Account closed' },
  available: { ru: 'Доступно в кошельке', en: 'Available in the wallet' },
  principalOutstanding: { ru: 'Остаток долга', en: 'Principal outstanding' },
  nextDueDate: { ru: 'Ближайший платёж', en: 'Next due date' },
  lateCharge: { ru: 'Пени', en: 'Late charge' },
};

/** Fields whose meaning depends on their collection. */
export const OWN_FIELDS: Record<string, Wording> = {
  'users.identifier': { ru: 'Вход', en: 'Sign-in' },
  'wallets.debt': { ru: 'Долг клиента', en: 'Client’s debt' },
  'loans.status': { ru: 'Заём', en: 'Loan' },
  'bankPayments.status': { ru: 'Платёж', en: 'Payment' },
  'payouts.status': { ru: 'Выплата', en: 'Payout' },
};

/** The kinds of account that hold money. */
export const ACCOUNTS: Record<string, Wording> = {
  available: { ru: 'Кошелёк', en: 'Wallet' },
  reserved: { ru: 'Резерв', en: 'Reserve' },
  loan: { ru: 'Счёт займа', en: 'Loan account' },
  payouts: { ru: 'Выплаты в пути', en: 'Payouts in flight' },
  unmatched: { ru: 'Невыясненные', en: 'Unmatched money' },
  operator: { ru: 'Средства оператора', en: 'Operator’s funds' },
  market: { ru: 'Рынок', en: 'Market' },
  bank: { ru: 'Банк', en: 'Bank' },
};
