import {
  addDays,
  BUILT_IN_CALENDAR,
  daysBetween,
  firstDayAskedFor,
  isWorkingDay,
  monthOf,
  rubles,
  sum,
  type Day,
  type Kopecks,
  type Month,
  type Payee,
} from '@lepta/domain';
import type { PaymentOrder } from '../../apps/functions/src/bank/payouts/paymentOrders';
import { Dice } from './dice';
import { bankDetails, companyInn, FICTIONAL_BANKS } from './fictional';
import type { Actor, Platform } from './platform';
import { writeStatement } from './statements';

export interface Trade {
  name: string;
  inn: string;
  /** About what customers pay in a month. */
  monthlyRevenue?: Kopecks;
  /** The fraction of that left after costs and taxes. */
  margin?: number;
  /** What a bank's loan takes each month. */
  loanPayment?: Kopecks;
  /** How many payments customers make in a month. As many go to suppliers. */
  salesAMonth?: number;
}

function firm(name: string, serial: number): Payee {
  return { ...bankDetails('company', serial), name, inn: companyInn(serial) };
}

const firms = (names: string, first: number): Payee[] =>
  names.split(', ').map((name, index) => firm(`ООО «${name}»`, first + index));

const CUSTOMERS = firms(
  'Торговый дом Заречье, Сеть Околица, Гранат Ритейл, Вектор Плюс, Меридиан, Светлый берег, Опора, Каскад, Атлас, Родник, Маяк, Полюс',
  98_100,
);
const SUPPLIERS = firms('Снабресурс, Оптбаза Север, Транзит Авто, Упаковка и Ко, Энергосбыт', 98_200);
const LANDLORD = firm('ООО «Деловой двор»', 98_300);
const BANK = firm(FICTIONAL_BANKS.usual.bankName, 98_301);
const TREASURY = { ...firm('Казначейство России (ФНС России)', 98_302), account: '03100643000000018500' };

/** Fractions of revenue. */
const COSTS = { wages: 0.22, rent: 0.06, taxes: 0.09 };
const SEASONS = [0.8, 0.9, 1, 1.02, 0.95, 1, 0.97, 0.98, 1.05, 1.07, 1.08, 1.18];

/** `account` tells a business's accounts apart. */
export const accountOf = ({ name, inn }: Trade, account = 0): Payee => ({
  ...bankDetails('company', Number(inn) + account),
  name,
  inn,
});

function ordersOfMonth(trade: Trade, own: Payee, month: Month): PaymentOrder[] {
  const { monthlyRevenue = rubles(3_000_000), margin = 0.15, loanPayment = 0, salesAMonth = 12 } = trade;
  const dice = new Dice(`${own.account}:${month}`);
  const days = Array.from({ length: 28 }, (_, index) => addDays(`${month}-01`, index)).filter((day) =>
    isWorkingDay(day, BUILT_IN_CALENDAR),
  );
  const season = SEASONS[Number(month.slice(5)) - 1] ?? 1;
  const revenue = (monthlyRevenue * season * dice.between(92, 108)) / 100;
  const supplies = revenue * (1 - margin - sum(Object.values(COSTS)) + dice.between(-3, 3) / 100);

  const orders: PaymentOrder[] = [];
  /** `when` is how far through the month it is paid, from 0 to 1. */
  function pay(payer: Payee, payee: Payee, amount: number, when: number, purpose: string): void {
    const date = days[Math.round(when * (days.length - 1))] ?? `${month}-28`;
    const number = String(orders.length + 1);
    if (amount >= 1) orders.push({ number, date, amount: Math.round(amount), payer, payee, purpose });
  }

  const weights = Array.from({ length: salesAMonth }, () => dice.between(50, 150));
  const whole = sum(weights);
  for (const [index, weight] of weights.entries()) {
    const customer = dice.pick(CUSTOMERS.slice(0, dice.between(4, CUSTOMERS.length))) ?? LANDLORD;
    const supplier = dice.pick(SUPPLIERS) ?? LANDLORD;
    const [share, when] = [weight / whole, index / salesAMonth];
    pay(customer, own, revenue * share, when, `Оплата по счёту № ${dice.between(1, 999)} за товар. Без НДС`);
    pay(own, supplier, supplies * share, when, 'Оплата по договору поставки, в т. ч. НДС');
  }
  pay(own, LANDLORD, revenue * COSTS.rent, 0.3, 'Арендная плата за помещение');
  pay(own, BANK, revenue * COSTS.wages, 0.6, 'Заработная плата по реестру');
  pay(own, BANK, loanPayment, 0.8, 'Погашение основного долга и процентов по кредитному договору № 17');
  pay(own, TREASURY, revenue * COSTS.taxes, 1, 'Единый налоговый платёж');
  const deposit = { ...own, account: `42102${own.account.slice(5)}` };
  pay(own, deposit, revenue * margin - loanPayment, 1, 'Перевод собственных средств на депозит');
  return orders;
}

/** A plausible business's statement of one account. A month has the same payments in whichever period it is. */
export function businessStatement(trade: Trade, { from, to }: { from: Day; to: Day }, account = 0): Buffer {
  const own = accountOf(trade, account);
  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
  const orders = [...new Set(days.map(monthOf))]
    .flatMap((month) => ordersOfMonth(trade, own, month))
    .sort((a, b) => a.date.localeCompare(b.date));
  const earlier = orders.filter(({ date }) => date < from);
  const opening =
    Math.round((trade.monthlyRevenue ?? rubles(3_000_000)) / 5) +
    sum(earlier.map(({ payee, amount }) => (payee === own ? amount : -amount)));
  const shown = orders.filter(({ date }) => date >= from && date <= to);
  return writeStatement(own.account, { from, to, opening }, shown);
}

export async function addStatement(platform: Platform, borrower: Actor, file: Buffer): Promise<string> {
  const upload = { fileName: 'kl_to_1c.txt', base64: file.toString('base64') };
  return (await platform.call(borrower, 'addBorrowerStatement', upload)).fileId;
}

/** Sends a statement of the borrower's own business: unless told otherwise, for all the months that are asked for. */
export async function addOwnStatement(
  platform: Platform,
  borrower: Actor,
  trade: Partial<Trade> = {},
  period = { from: firstDayAskedFor(platform.today), to: platform.today },
): Promise<string> {
  const { name, inn } = await platform.store.need('companies', borrower.id);
  return addStatement(platform, borrower, businessStatement({ name, inn, ...trade }, period));
}
