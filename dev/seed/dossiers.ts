import {
  addDays,
  addMonths,
  ANALYSED_MONTHS,
  INDUSTRIES,
  laterDay,
  monthOf,
  type Declared,
  type Industry,
} from '@lepta/domain';
import { addStatement, businessStatement } from '../driver/businessStatement';
import { Dice } from '../driver/dice';
import type { Client } from '../driver/people';
import type { Business } from './businesses';
import type { Cast } from './cast';

/** The rest manufacture. */
const TRADES: Partial<Record<Industry, string[]>> = {
  wholesale: ['Северная ягода', 'Рыбный причал', 'Ладный дом', 'Золотые горы'],
  retail: ['Ясный взгляд', 'Модный чердак', 'Добрая аптека', 'Книжная гавань'],
  ecommerce: ['Цветочный экспресс', 'Мята и лён'],
  construction: ['Светлый фасад', 'Ровная дорога', 'Крепкий сруб'],
  transport: ['Попутный груз', 'Город самокатов', 'Ловкий курьер'],
  agriculture: ['Яблоневый сад', 'Утренняя ферма'],
  hospitality: ['Зерно и пенка', 'Морской бриз', 'Вкусный обед', 'Лесная сказка', 'Горячий вок'],
  health: ['Доктор Хвост', 'Точная проба'],
  education: ['Умная парта', 'Верный курс'],
  businessServices: ['Громкая сцена', 'Яркая вывеска'],
  consumerServices: ['Пар и веник', 'Второе дыхание'],
};

export const declaredBy = ({ name, of = name, loan }: Business): Declared => ({
  ...loan.financials,
  industry: INDUSTRIES.find((industry) => TRADES[industry]?.includes(of)) ?? 'manufacturing',
  region: new Dice(of).pick(['77', '77', '50', '78', '16', '23', '52', '54', '66']),
});

/** Sends the bank's statement of the whole months that the borrower's earlier ones do not show. */
export async function sendStatement({ platform }: Cast, borrower: Client, business: Business): Promise<void> {
  const { months = ANALYSED_MONTHS, ...unusual } = business.statement ?? {};
  const thisMonth = `${monthOf(platform.today)}-01`;
  const sent = (await platform.store.get('borrowerStatements', borrower.id))?.files ?? [];
  const from = sent.reduce((day, { to }) => laterDay(day, addDays(to, 1)), addMonths(thisMonth, -months));
  if (from >= thisMonth) return;

  const { annualRevenue, annualProfit, debt } = business.loan.financials;
  const yearlyRepayment = debt / 3;
  const trade = {
    name: borrower.name,
    inn: borrower.inn,
    monthlyRevenue: Math.round(annualRevenue / 12),
    margin: (annualProfit + yearlyRepayment) / annualRevenue,
    loanPayment: Math.round(yearlyRepayment / 12),
    salesAMonth: 4,
    ...unusual,
  };
  const file = businessStatement(trade, { from, to: addDays(thisMonth, -1) });
  await addStatement(platform, borrower, file);
}
