import {
  isTaxResident,
  proceedsOf,
  refuse,
  sum,
  taxOnBase,
  taxRatesMet,
  type Kopecks,
  type TaxPayerLine,
} from '@lepta/domain';
import { baseOf } from '../tax/income';
import { periodUntilToday, type Block, type Desk, type Fact, type Paper, type Table } from './paper';
import { nameParty, readParty } from './parties';
import { incomeToDeclare, taxedIncome, type OwnReturn } from './taxYear';

type TextColumn<Line> = [title: string, width: number | '*', text: (line: Line) => string];
type SumColumn<Line> = [title: string, amount: (line: Line) => Kopecks];

/** With no lines it has no rows, and is left out. */
function summedTable<Line>(
  { say, figure }: Desk,
  lines: Line[],
  texts: TextColumn<Line>[],
  sums: SumColumn<Line>[],
): Table {
  const rows = lines.map((line) => [
    ...texts.map(([, , text]) => text(line)),
    ...sums.map(([, amount]) => figure(amount(line))),
  ]);
  const total = [
    ...texts.map((_, index) => (index === 0 ? say('Итого', 'Total') : '')),
    ...sums.map(([, amount]) => figure(sum(lines.map(amount)))),
  ];
  return {
    columns: [
      ...texts.map(([title, width]) => ({ title, width })),
      ...sums.map(([title]) => ({ title: `${title}, ₽`, width: 80, align: 'right' as const })),
    ],
    rows: rows.length > 0 ? [...rows, total] : [],
    endsInTotal: true,
  };
}

function tables(desk: Desk, taxed: TaxPayerLine[], { untaxed, sales }: OwnReturn): Block[] {
  const { say, date } = desk;
  const payer: TextColumn<TaxPayerLine>[] = [
    [say('Плательщик', 'Payer'), '*', ({ name }) => name],
    [say('ИНН', 'INN'), 90, ({ inn }) => inn],
  ];
  const income: SumColumn<TaxPayerLine> = [say('Доход', 'Income'), (line) => baseOf([line])];
  return [
    {
      heading: say('Доход и налог по плательщикам', 'Income and tax by payer'),
      table: summedTable(desk, taxed, payer, [income, [say('Налог', 'Tax'), ({ tax }) => tax]]),
    },
    {
      heading: say(
        'Для вашей декларации: доход за время, когда налог не удерживался',
        'For your own return: income from when tax was not withheld',
      ),
      table: summedTable(desk, untaxed, payer, [income]),
    },
    {
      heading: say('Для вашей декларации: продажи на рынке', 'For your own return: market sales'),
      table: summedTable(
        desk,
        sales,
        [
          [say('Дата', 'Date'), 66, (sale) => date(sale.date)],
          [say('Заёмщик', 'Borrower'), '*', ({ companyName }) => companyName],
        ],
        [
          [say('Выручка', 'Proceeds'), ({ price, interest }) => price + interest],
          [say('Затраты', 'Cost'), ({ cost }) => cost],
          [say('Комиссия', 'Fee'), ({ fee }) => fee],
          [say('Результат', 'Result'), (sale) => proceedsOf(sale) - sale.cost],
        ],
      ),
    },
  ];
}

function notes({ say }: Desk, isFinal: boolean): Fact[] {
  const interim: Fact = [
    say('Предварительные данные', 'Interim figures'),
    say(
      'Год ещё не закрыт. Налог и доли плательщиков уточняются дважды в месяц.',
      'The year is not closed yet. The tax and each payer’s share are settled twice a month.',
    ),
  ];
  return [
    ...(isFinal ? [] : [interim]),
    [
      say('Продажи', 'Sales'),
      say(
        'Налог с них не удерживается. Выручка — цена с накопленными процентами, затраты — сколько вы заплатили за проданную часть.',
        'Nothing is withheld on them. Proceeds are the price with accrued interest, and cost is what you paid for the part sold.',
      ),
    ],
    [
      say('Форма', 'Form'),
      say(
        'Справка составлена платформой и не является формой ФНС.',
        'This is the platform’s paper, not a form of the tax service.',
      ),
    ],
  ];
}

/** A person's year for the tax service, with that of any account that they have closed. */
export async function taxCertificate(desk: Desk, year: number): Promise<Paper> {
  const { store, user, today, say, money, percent, date } = desk;
  if (user.kind !== 'person') refuse({ reason: 'forbidden' });
  const period = periodUntilToday(desk, { from: `${year}-01-01`, to: `${year}-12-31` });
  const [person, wallet] = await Promise.all([readParty(store, user.id), store.need('wallets', user.id)]);
  const [taxed, ownReturn] = await Promise.all([
    taxedIncome(store, wallet, person.inn, period),
    incomeToDeclare(store, wallet, year),
  ]);

  const base = baseOf(taxed);
  const due = taxOnBase(wallet, year, base);
  const withheld = sum(taxed.map(({ tax }) => tax));
  const isFinal = period.to < today && base === (wallet.taxYears?.[year]?.closedBase ?? 0);
  const facts: Fact[] = [
    [say('Получатель дохода', 'Recipient'), nameParty(desk, person)],
    [
      say('Налоговый статус', 'Tax status'),
      isTaxResident(wallet, year)
        ? say('Резидент РФ', 'Russian resident')
        : say('Нерезидент', 'Non-resident'),
    ],
    [say('Ставка', 'Rate'), taxRatesMet(wallet, year).map(percent).join(', ')],
    [say('Облагаемые проценты и пени', 'Taxable interest and late charges'), money(base)],
    [say('Налог исчислен', 'Tax due'), money(due)],
    [say('Налог удержан', 'Tax withheld'), money(withheld)],
  ];
  const short = isFinal
    ? say('Не удержан, к уплате вами', 'Not withheld, for you to pay')
    : say('Осталось удержать', 'Still to withhold');
  if (due > withheld) facts.push([short, money(due - withheld)]);
  if (due < withheld) facts.push([say('К возврату', 'To be returned'), money(withheld - due)]);
  return {
    name: `tax-${year}`,
    title: say(`Справка об удержанном НДФЛ за ${year} год`, `Income tax certificate for ${year}`),
    subtitle: `${date(period.from)} — ${date(period.to)}`,
    blocks: [
      { facts },
      ...tables(desk, taxed, ownReturn),
      { heading: say('Примечания', 'Notes'), facts: notes(desk, isFinal) },
    ],
  };
}
