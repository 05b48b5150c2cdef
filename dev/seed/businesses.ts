import { rubles, type Kopecks, type Percent, type Rating, type ScheduleType } from '@lepta/domain';
import type { DemoLogin } from '../demoLogins';
import type { Trade } from '../driver/businessStatement';
import type { LoanOptions } from '../driver/loans';

/** A fictional company and its loan. */
export interface Business {
  name: string;
  loan: LoanOptions & Required<Pick<LoanOptions, 'amount' | 'termMonths' | 'purpose' | 'financials'>>;
  /** The business that takes this loan while it still has another. `name` then only tells the two apart. */
  of?: string;
  /** It borrows under its owner's name. */
  proprietor?: boolean;
  /** What it applied for, if staff offered less. */
  asked?: Kopecks;
  /** Where its statement is not a whole year that bears out its financials. */
  statement?: Partial<Trade> & { months?: number };
  login?: DemoLogin;
  /** Without one it pays on the due date, or on the working day before. */
  habit?: 'early' | 'late';
  /** It pays this many installments, then stops. */
  pays?: number;
  /** How much of an open loan is raised. Without it, the loan has what money the crowd had free. */
  raised?: Percent;
}

export interface Published extends Business {
  /** What the two demo investors put in. */
  tickets: { investor: Kopecks; trader: Kopecks };
}

export interface Issued extends Published {
  daysAgo: number;
}

export interface Open extends Published {
  workingDaysAgo: number;
  daysLeft: number;
}

type Row = [name: string, purpose: string, rating: Rating, rate: Percent, thousands: number, months: number];
type Tickets = [investor: number, trader: number];
type Details = Omit<Business, 'name' | 'loan'> & { scheduleType?: ScheduleType };

const COLLATERAL = [
  'Поручительство собственника',
  'Залог оборудования и поручительство собственника',
  'Залог товара в обороте',
  'Залог автомобиля',
];

function business(
  [name, purpose, rating, rate, thousands, termMonths]: Row,
  { scheduleType = 'annuity', ...details }: Details = {},
): Business {
  // The dearer the loan, the weaker the accounts behind it.
  const strength = Math.round(42 - rate);
  const revenue = thousands * (name.length + strength);
  const financials = {
    annualRevenue: rubles(revenue * 1000),
    annualProfit: rubles(revenue * strength * 6),
    debt: rubles(revenue * Math.round(rate) * 5),
    yearsInBusiness: Math.ceil(strength / 2),
  };
  const collateralNote = COLLATERAL[purpose.length % COLLATERAL.length];
  const amount = rubles(thousands * 1000);
  return {
    ...details,
    name,
    loan: { purpose, rating, rate, amount, termMonths, scheduleType, collateralNote, financials },
  };
}

const published = (row: Row, [investor, trader]: Tickets, details?: Details): Published => ({
  ...business(row, details),
  tickets: { investor: rubles(investor), trader: rubles(trader) },
});

const issued = (daysAgo: number, row: Row, tickets: Tickets, details?: Details): Issued => ({
  ...published(row, tickets, details),
  daysAgo,
});

const open = (
  [workingDaysAgo, daysLeft]: [workingDaysAgo: number, daysLeft: number],
  row: Row,
  tickets: Tickets,
  details?: Details,
): Open => ({ ...published(row, tickets, details), workingDaysAgo, daysLeft });

const bullet: Details = { scheduleType: 'bullet' };
const noStatement: Details = { statement: { months: 0 } };
const equalPrincipal: Details = { scheduleType: 'equalPrincipal' };

/**
 * Days since the issue; the loan; the rubles of `investor@` and `trader@`. The old loans are short, since paying
 * installments to holders is most of the seeding's time.
 */
export const ISSUED: Issued[] = [
  issued(702, ['Северная ягода', 'Закупка урожая клюквы', 'A', 20.4, 510, 3], [5_000, 6_000]),
  issued(611, ['Попутный груз', 'Ремонт двух тягачей', 'CC', 31, 500, 4], [3_000, 4_000], {
    pays: 3,
    ...noStatement,
  }),
  issued(521, ['Тёплый хлеб', 'Мука и упаковка к сезону', 'BB', 25.2, 520, 3], [7_500, 6_000], {
    login: 'borrower',
  }),
  issued(449, ['Светлый фасад', 'Материалы для ремонта школы', 'B', 26.5, 505, 3], [6_000, 8_000], bullet),
  issued(381, ['Рыбный причал', 'Холодильная камера', 'A', 21.3, 548, 3], [10_000, 0], equalPrincipal),
  issued(334, ['Ясный взгляд', 'Оправы и линзы к сезону', 'AAA', 17.2, 562, 3], [10_000, 7_000], {
    habit: 'early',
  }),
  issued(278, ['Модный чердак', 'Открытие шоурума', 'C', 33.8, 500, 5], [2_000, 3_000], {
    login: 'defaulted',
    pays: 3,
  }),
  issued(171, ['Тёплый хлеб', 'Подовая печь для второй пекарни', 'BBB', 23.9, 565, 18], [10_000, 7_500], {
    login: 'borrower',
  }),
  issued(198, ['Кедровая мастерская', 'Сушильная камера', 'CCC', 28.9, 515, 12], [6_000, 9_000]),
  issued(147, ['Сырный погреб', 'Камера созревания сыра', 'A', 21.5, 584, 24], [10_000, 9_000], {
    habit: 'early',
  }),
  issued(129, ['Пар и веник', 'Ремонт банного комплекса', 'CCC', 30.2, 510, 12], [3_500, 5_000], {
    login: 'late',
    pays: 2,
  }),
  issued(107, ['Быстрая коробка', 'Станок для гофротары', 'B', 27.1, 542, 12], [8_000, 10_000], {
    habit: 'late',
  }),
  issued(88, ['Тихий сон', 'Пружинные блоки для матрасов', 'BB', 25.9, 556, 10], [0, 7_000]),
  issued(78, ['Город самокатов', 'Обновление парка', 'D', 38, 500, 9], [2_000, 4_000], { pays: 1 }),
  issued(72, ['Точный срез', 'Лазерный станок', 'AA', 19.2, 615, 36], [10_000, 9_000], { habit: 'early' }),
  issued(64, ['Доктор Хвост', 'Аппарат УЗИ для ветклиники', 'A', 20.9, 538, 12], [10_000, 0]),
  issued(57, ['Зерно и пенка', 'Ростер для обжарки кофе', 'BB', 25.3, 574, 15], [9_000, 10_000], {
    proprietor: true,
    habit: 'late',
  }),
  issued(51, ['Ровная дорога', 'Обеспечение контракта', 'B', 27.6, 607, 6], [7_000, 10_000], bullet),
  issued(45, ['Морской бриз', 'Опреснитель для гостиницы', 'A', 22.1, 590, 20], [0, 6_500]),
  issued(39, ['Чистый исток', 'Линия розлива воды', 'AAA', 17.6, 640, 24], [10_000, 8_000], {
    habit: 'early',
  }),
  issued(29, ['Умная парта', 'Новый учебный класс', 'BB', 25.5, 632, 18], [10_000, 9_500]),
  issued(
    24,
    ['Цветочный экспресс', 'Фургон с холодильником', 'CC', 31.7, 545, 10],
    [0, 5_000],
    equalPrincipal,
  ),
  issued(20, ['Полярная нить', 'Пряжа для новой коллекции', 'A', 21.2, 626, 9], [10_000, 10_000]),
  issued(16, ['Крепкий сруб', 'Лес под заказы сезона', 'B', 26.8, 587, 6], [7_500, 0], bullet),
  issued(13, ['Вкусный обед', 'Цех готовых блюд', 'CCC', 29.4, 560, 18], [0, 6_000]),
  issued(10, ['Добрая аптека', 'Пополнение товарного запаса', 'AA', 19.6, 645, 12], [10_000, 8_500]),
  issued(7, ['Лесная сказка', 'Домики для базы отдыха', 'BBB', 23.3, 668, 30], [9_000, 10_000]),
];

/** Working days since publication, and days left. Each asks more than auto-invest can give, so it stays open. */
export const OPEN: Open[] = [
  // Published before its borrower fell behind on the first loan.
  open([22, 12], ['Город самокатов 2', 'Зарядные станции', 'C', 35.5, 920, 12], [0, 0], {
    of: 'Город самокатов',
    ...noStatement,
  }),
  open([7, 4], ['Верный курс', 'Учебные автомобили', 'BB', 25.1, 735, 18], [7_500, 0], {
    login: 'funded',
    raised: 100,
  }),
  open([7, 3], ['Яблоневый сад', 'Пресс и линия розлива сока', 'A', 21.5, 700, 12], [0, 0], {
    login: 'raising',
    raised: 99,
  }),
  open([6, 6], ['Светлый фасад', 'Строительные леса и люльки', 'BBB', 23.8, 860, 18], [5_000, 0]),
  open([5, 7], ['Громкая сцена', 'Звуковое оборудование', 'C', 34.5, 640, 9], [0, 3_000], noStatement),
  open([5, 9], ['Точная проба', 'Анализатор для лаборатории', 'AAA', 17.4, 1180, 36], [0, 0]),
  open([4, 10], ['Мягкий угол', 'Раскройный комплекс', 'BB', 25.7, 925, 24], [0, 0], {
    ...equalPrincipal,
    proprietor: true,
    login: 'proprietor',
  }),
  open([3, 11], ['Горячий вок', 'Фудтрак к фестивалям', 'D', 39, 630, 6], [0, 0]),
  open([3, 13], ['Второе дыхание', 'Тренажёры для нового зала', 'CCC', 29.6, 745, 15], [0, 0]),
  open([2, 16], ['Книжная гавань', 'Закупка к учебному году', 'B', 27.2, 1340, 12], [0, 0]),
  open([1, 19], ['Ловкий курьер', 'Электровелосипеды', 'CC', 32.3, 655, 10], [0, 0], equalPrincipal),
  open(
    [1, 27],
    ['Приозёрский завод металлоконструкций', 'Прокат под контракт', 'AA', 18.9, 2750, 6],
    [0, 0],
    bullet,
  ),
];

export const APPLYING = {
  draft: business(['Новый виток', 'Швейное оборудование', 'BB', 25, 1500, 12], { login: 'applicant' }),
  review: business(['Ладный дом', 'Склад отделочных материалов', 'BBB', 24, 2400, 24], {
    login: 'review',
    statement: { months: 10, monthlyRevenue: rubles(4_100_000), margin: 0.095 },
  }),
  repeat: business(['Сырный погреб', 'Фирменный магазин', 'A', 21, 600, 18]),
  offered: business(['Утренняя ферма', 'Пастеризатор молока', 'A', 21, 1800, 18], {
    login: 'offered',
    asked: rubles(2_500_000),
  }),
  accepted: business(['Яркая вывеска', 'Широкоформатный принтер', 'BB', 26, 950, 12], noStatement),
  withdrawn: business(['Мята и лён', 'Ткани для новой коллекции', 'BB', 24, 680, 9]),
  rejected: business(['Золотые горы', 'Погашение других долгов', 'D', 40, 9000, 36]),
};
