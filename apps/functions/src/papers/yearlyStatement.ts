import { refuse, resultOf, yearOf, type Result } from '@lepta/domain';
import type { Block, Desk, Fact, Paper, Table } from './paper';
import { describeParty } from './parties';

const amountColumns = (first: string, titles: string[], width: number): Table['columns'] => [
  { title: first, width: '*' },
  ...titles.map((title) => ({ title, width, align: 'right' as const })),
];

async function incomeBlocks({ store, user, say, money, date }: Desk, year: string): Promise<Block[]> {
  const summary = (await store.get('summaries', user.id)) ?? { earned: {} };
  const lines: [keyof Result, string][] = [
    ['interest', say('Проценты', 'Interest')],
    ['lateCharges', say('Пени', 'Late charges')],
    ['trading', say('Результат сделок', 'Trading result')],
    ['fees', say('Комиссии', 'Fees')],
    ['income', say('Доход', 'Income')],
  ];
  const total = resultOf(summary, year);
  const facts: Fact[] = [
    ...lines.map(([line, title]): Fact => [title, money(total[line])]),
    [
      say('Потери от дефолтов, в доходе не учтены', 'Default losses, not counted in income'),
      money(total.losses),
    ],
  ];
  if (user.kind === 'person')
    facts.push([
      say('Налог', 'Tax'),
      say(
        'Не вычтен. Он указан в справке об удержанном НДФЛ',
        'Not deducted here. The tax certificate shows it',
      ),
    ]);
  const rows = Object.keys(summary.earned ?? {})
    .filter((month) => month.startsWith(year))
    .sort()
    .map((month) => [date(month), ...lines.map(([line]) => money(resultOf(summary, month)[line]))]);
  const columns = amountColumns(
    say('Месяц', 'Month'),
    lines.map(([, title]) => title),
    88,
  );
  return [
    { heading: say('Итоги года', 'The year’s totals'), facts },
    { heading: say('По месяцам', 'By month'), table: { columns, rows } },
  ];
}

/** What an investor earned in a year, before tax. */
export async function yearlyStatement(desk: Desk, year: number): Promise<Paper> {
  const { user, today, say, date } = desk;
  if (year > yearOf(today)) refuse({ reason: 'period-reversed' });
  const [client, blocks] = await Promise.all([
    describeParty(desk, user.id),
    incomeBlocks(desk, String(year)),
  ]);
  return {
    name: `year-${year}`,
    title: say(`Справка о доходах за ${year} год`, `Income statement for ${year}`),
    subtitle: `${date(`${year}-01-01`)} — ${date(year === yearOf(today) ? today : `${year}-12-31`)}`,
    blocks: [{ facts: [[say('Клиент', 'Client'), client]] }, ...blocks],
  };
}
