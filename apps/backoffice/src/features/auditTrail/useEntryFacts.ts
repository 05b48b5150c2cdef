import type { AuditEntry, Day, ScheduleType, StaffRole } from '@lepta/domain';
import { commonStrings, useFormat, useLanguage, useStrings } from '@lepta/ui';
import { useRoleNames } from '../staff/useRoleNames';
import type { Wording } from './actions';

const REASON = { ru: 'Причина', en: 'Reason' };

/** A field means the same in every command that has it. They are shown in this order. */
const FIELDS: Record<string, Wording> = {
  amount: { ru: 'Сумма', en: 'Amount' },
  date: { ru: 'Дата', en: 'Date' },
  number: { ru: 'Номер платежа', en: 'Payment number' },
  payerAccount: { ru: 'Счёт плательщика', en: 'Payer’s account' },
  fileName: { ru: 'Файл', en: 'File' },
  bankBalance: { ru: 'Остаток в банке', en: 'Balance in the bank' },
  months: { ru: 'Новый срок, месяцев', en: 'New term, months' },
  holidayMonths: { ru: 'Из них только проценты', en: 'Interest-only months' },
  cause: REASON,
  reason: REASON,
  text: { ru: 'Запись', en: 'Note' },
  name: { ru: 'Имя', en: 'Name' },
  identifier: { ru: 'Почта или телефон', en: 'E-mail or phone' },
  roles: { ru: 'Роли', en: 'Roles' },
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
  bankName: { ru: 'Банк', en: 'Bank' },
  bik: { ru: 'БИК', en: 'BIK' },
  corrAccount: { ru: 'Корреспондентский счёт', en: 'Correspondent account' },
  account: { ru: 'Номер счёта', en: 'Account number' },
};

const ORDER = Object.keys(FIELDS);

/** These say what the entry is about, which is shown apart. */
const NAMES_A_RECORD = /^to$|Ids?$/;

const leavesOf = (record: object): [string, unknown][] =>
  Object.entries(record).flatMap(([key, value]) =>
    value?.constructor === Object ? leavesOf(value) : [[key, value]],
  );

/** What a command was sent with, as labels and readable values. */
export function useEntryFacts(): (entry: AuditEntry) => { label: string; value: string }[] {
  const common = useStrings(commonStrings);
  const roleNames = useRoleNames();
  const format = useFormat();
  const language = useLanguage();

  function worded(key: string, value: unknown): string {
    if (/^(amount|bankBalance|annualRevenue|annualProfit|debt)$/.test(key))
      return format.money(Number(value));
    if (/^rate$|Percent$/.test(key)) return format.percent(Number(value));
    if (key === 'date' || key === 'lastDay') return format.numericDay(value as Day);
    if (key === 'scheduleType') return common(`scheduleType.${value as ScheduleType}`);
    if (key === 'roles') return roleNames(...(value as StaffRole[])) || '—';
    return String(value);
  }

  return ({ input }) =>
    leavesOf(JSON.parse(input))
      .filter(([key, value]) => value !== null && !NAMES_A_RECORD.test(key))
      .sort(([a], [b]) => ORDER.indexOf(a) - ORDER.indexOf(b))
      .map(([key, value]) => ({ label: FIELDS[key]?.[language] ?? key, value: worded(key, value) }));
}
