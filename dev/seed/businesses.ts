import { rubles, type Kopecks, type Percent, type Rating, type ScheduleType } from '@lepta/domain';
import type { DemoLogin } from '../demoLogins';
import type { LoanOptions } from '../driver/loans';

/** A fictional company and its loan. */
export interface Business {
  name: string;
  loan: LoanOptions & Required<Pick<LoanOptions, 'amount' | 'termMonths'>>;
  login?: DemoLogin;
  /** It pays this many installments, then stops. */
  pays?: number;
  /** How much of an open loan is raised, at the least. */
  raised?: Percent;
  /** What the demo investor has put in an open loan. */
  reserved?: Kopecks;
  /** An issued loan that the demo investor did not join. */
  passedOver?: boolean;
}

type Row = [name: string, purpose: string, rating: Rating, rate: Percent, thousands: number, months: number];
type Story = Omit<Business, 'name' | 'loan'> & { scheduleType?: ScheduleType };

const COLLATERAL = [
  'Поручительство собственника',
  'Залог оборудования и поручительство собственника',
  'Залог товара в обороте',
  'Залог автомобиля',
];

function business(
  [name, purpose, rating, rate, thousands, termMonths]: Row,
  { scheduleType = 'annuity', ...story }: Story = {},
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
    ...story,
    name: `ООО «${name}»`,
    loan: { purpose, rating, rate, amount, termMonths, scheduleType, collateralNote, financials },
  };
}

const bullet: Story = { scheduleType: 'bullet' };
const equalPrincipal: Story = { scheduleType: 'equalPrincipal' };

/** By how many months ago they were issued. */
export const ISSUED: Record<number, Business[]> = {
  24: [
    business(['Северная ягода', 'Закупка урожая клюквы', 'A', 20, 620, 3]),
    business(['Печатный двор Заречья', 'Бумага под тираж учебников', 'BBB', 22, 520, 4]),
    business(['Стальной узел', 'Металл под заказ', 'AA', 18.5, 650, 3], bullet),
    business(['Мята и лён', 'Ткани для новой коллекции', 'BB', 24, 500, 4]),
    business(['Попутный груз', 'Ремонт двух тягачей', 'CC', 31, 500, 4], { pays: 3 }),
  ],
  19: [
    business(['Тёплый хлеб', 'Мука и упаковка к сезону', 'BB', 25, 560, 4], { login: 'borrower' }),
    business(['Светлый фасад', 'Материалы для ремонта школы', 'B', 26.5, 500, 3], bullet),
  ],
  15: [
    business(['Рыбный причал', 'Холодильная камера', 'A', 21, 640, 4], equalPrincipal),
    business(['Шестерёнка', 'Подъёмники для автосервиса', 'BB', 25, 520, 3]),
  ],
  12: [
    business(['Тёплый хлеб', 'Подовая печь для второй пекарни', 'BBB', 24, 650, 18], { login: 'borrower' }),
    business(['Ясный взгляд', 'Оправы и линзы к сезону', 'AAA', 17, 620, 3]),
    business(['Модный чердак', 'Открытие шоурума', 'C', 34, 500, 5], { login: 'defaulted', pays: 3 }),
  ],
  8: [
    business(['Зелёная грядка', 'Плёнка и полив для теплиц', 'BB', 25.5, 540, 4], equalPrincipal),
    business(['Кедровая мастерская', 'Сушильная камера', 'CCC', 29, 500, 4]),
  ],
  4: [
    business(['Сырный погреб', 'Камера созревания сыра', 'A', 21.5, 580, 24]),
    business(['Быстрая коробка', 'Станок для гофротары', 'B', 27, 500, 12]),
    business(['Пар и веник', 'Ремонт банного комплекса', 'CCC', 30, 500, 12], { login: 'late', pays: 2 }),
  ],
  3: [
    business(['Белый кит', 'Машины для прачечной', 'BBB', 23.5, 520, 18], equalPrincipal),
    business(['Тихий сон', 'Пружинные блоки для матрасов', 'BB', 26, 500, 12], { passedOver: true }),
    business(['Точный срез', 'Лазерный станок', 'AA', 19, 560, 36]),
  ],
  2: [
    business(['Доктор Хвост', 'Аппарат УЗИ для ветклиники', 'A', 21, 500, 12]),
    business(['Зерно и пенка', 'Ростер для обжарки кофе', 'BB', 25, 500, 15]),
    business(['Ровная дорога', 'Обеспечение контракта', 'B', 27.5, 540, 6], bullet),
    business(['Город самокатов', 'Обновление парка', 'D', 38, 500, 9], { pays: 1 }),
  ],
  1: [
    business(['Чистый исток', 'Линия розлива воды', 'AAA', 17.5, 620, 24]),
    business(['Морской бриз', 'Опреснитель для гостиницы', 'A', 22, 500, 18], { passedOver: true }),
    business(['Глина и огонь', 'Печь для обжига посуды', 'BBB', 24, 500, 12]),
    business(['Умная парта', 'Новый учебный класс', 'BB', 25.5, 500, 18]),
    business(['Цветочный экспресс', 'Фургон с холодильником', 'CC', 32, 500, 10], equalPrincipal),
  ],
  0: [
    business(['Полярная нить', 'Пряжа для зимней коллекции', 'A', 21, 560, 9]),
    business(['Крепкий сруб', 'Лес под заказы сезона', 'B', 27, 520, 6], bullet),
    business(['Добрая аптека', 'Пополнение товарного запаса', 'AA', 19.5, 640, 12]),
    business(['Вкусный обед', 'Цех готовых блюд', 'CCC', 29.5, 500, 18], { passedOver: true }),
    business(['Лесная сказка', 'Домики для базы отдыха', 'BBB', 23, 540, 30]),
  ],
};

/** In the order of publication, a day apart. */
export const OPEN: Business[] = [
  business(['Яблоневый сад', 'Пресс и линия розлива сока', 'A', 21.5, 500, 12], {
    login: 'raising',
    raised: 99,
  }),
  business(['Северный ветер', 'Вентиляция для нового цеха', 'BBB', 24, 800, 18], {
    raised: 78,
    reserved: rubles(5_000),
  }),
  business(['Громкая сцена', 'Звуковое оборудование', 'C', 34.5, 600, 9], { raised: 41 }),
  business(['Точная проба', 'Анализатор для лаборатории', 'AAA', 17.5, 1200, 36], { raised: 55 }),
  business(['Мягкий угол', 'Раскройный комплекс', 'BB', 25.5, 900, 24], { ...equalPrincipal, raised: 46 }),
  business(['Горячий вок', 'Фудтрак к фестивалям', 'D', 39, 500, 6]),
  business(['Приозёрский завод металлоконструкций', 'Прокат под контракт', 'AA', 19, 3000, 6], bullet),
  business(['Второе дыхание', 'Тренажёры для нового зала', 'CCC', 29.5, 700, 15], { raised: 30 }),
  business(['Книжная гавань', 'Закупка к учебному году', 'B', 27, 1500, 12]),
  business(['Ловкий курьер', 'Электровелосипеды', 'CC', 32, 550, 10], equalPrincipal),
  business(['Верный курс', 'Учебные автомобили', 'BB', 25, 500, 18], {
    login: 'funded',
    raised: 100,
    reserved: rubles(7_500),
  }),
];

export const APPLYING = {
  draft: business(['Новый виток', 'Швейное оборудование', 'BB', 25, 1500, 12], { login: 'applicant' }),
  review: business(['Ладный дом', 'Склад отделочных материалов', 'BBB', 24, 2400, 24], { login: 'review' }),
  offered: business(['Утренняя ферма', 'Пастеризатор молока', 'A', 21, 1800, 18], { login: 'offered' }),
  accepted: business(['Яркая вывеска', 'Широкоформатный принтер', 'BB', 26, 950, 12]),
  rejected: business(['Золотые горы', 'Погашение других долгов', 'D', 40, 9000, 36]),
};
