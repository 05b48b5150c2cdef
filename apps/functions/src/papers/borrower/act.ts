import { MAX_STATEMENT_LINES, refuse, type Period } from '@lepta/domain';
import type { Block, Desk, Fact, Paper, Wording } from '../paper';
import { describeParty, nameParty } from '../parties';
import { debtTable, issueTable, moneyTable, nameContract, operationsTable } from './actTables';
import { readBooks } from './readBooks';
import { closingPrice, totalTurnover, type Turnover } from './turnover';

const figureBlocks = (words: Wording, heading: string, turnover: Turnover): Block[] => [
  { heading, table: debtTable(words, turnover), unbroken: true },
  { table: issueTable(words, turnover), unbroken: true },
  { table: moneyTable(words, turnover), unbroken: true },
];

function outcome({ say, money, date }: Wording, { to }: Period, { closing }: Turnover): Fact[] {
  const price = closingPrice(closing);
  const debt: Fact = [
    say(`Задолженность на конец дня ${date(to)}`, `Owed at the end of ${date(to)}`),
    price === 0
      ? say('Отсутствует', 'Nothing')
      : say(`${money(price)} в пользу займодавцев`, `${money(price)} to the lenders`),
  ];
  return closing.excess > 0
    ? [debt, [say('Переплата к возврату заёмщику', 'Excess to be returned'), money(closing.excess)]]
    : [debt];
}

const signatures = ({ say }: Wording): Block => ({
  heading: say('Подписи сторон', 'Signatures'),
  facts: [
    [say('Расхождения по данным заёмщика', 'Differences in the borrower’s books'), ''],
    [
      say(
        'От оператора: должность, фамилия и инициалы, подпись',
        'For the operator: name, position and signature',
      ),
      '',
    ],
    [
      say(
        'От заёмщика: должность, фамилия и инициалы, подпись',
        'For the borrower: name, position and signature',
      ),
      '',
    ],
  ],
  unbroken: true,
});

export async function reconciliationAct(desk: Desk, period: Period): Promise<Paper> {
  const { store, user, today, say, date } = desk;
  const [borrower, operator, books] = await Promise.all([
    describeParty(desk, user.id),
    store.get('settings', 'operator'),
    readBooks(desk, period),
  ]);
  const loans = books.map((book) => ({
    heading: `${say('Договор займа', 'Loan contract')} ${nameContract(desk, book.loan)}`,
    turnover: book.turnover(period),
    operations: book.operations(period),
  }));
  if (loans.flatMap(({ operations }) => operations).length > MAX_STATEMENT_LINES)
    refuse({ reason: 'statement-too-long' });

  const total = totalTurnover(loans.map(({ turnover }) => turnover));
  const facts: Fact[] = [
    [say('Заёмщик', 'Borrower'), borrower],
    [
      say('Оператор, ведущий расчёты', 'The operator, who keeps the accounts'),
      operator?.legalName
        ? nameParty(desk, { ...operator, name: operator.legalName })
        : say('Лепта', 'Lepta'),
    ],
    [
      say('Как составлен акт', 'Basis'),
      say(
        'Платежи — по датам банка, проценты и пени — по конец периода. После отмены платежа или проводки задним числом нужен новый акт.',
        'Payments are by the bank’s dates, and interest and charges run through the last day. A later reversal or back-dated payment calls for a new act.',
      ),
    ],
    ...outcome(desk, period, total),
  ];
  return {
    name: `act-${period.from}-${period.to}`,
    title: say('Акт сверки взаимных расчётов', 'Reconciliation act'),
    subtitle: `${date(period.from)} — ${date(period.to)} · ${say('по данным оператора на', 'by the operator’s records as of')} ${date(today)}`,
    blocks: [
      { facts },
      ...(loans.length === 1 ? [] : figureBlocks(desk, say('Всего по займам', 'All loans'), total)),
      ...loans.flatMap(({ heading, turnover, operations }) => [
        ...figureBlocks(desk, heading, turnover),
        { table: operationsTable(desk, operations) },
      ]),
      signatures(desk),
    ],
  };
}
