import type { Kopecks } from '@lepta/domain';
import { periodUntilToday, type Desk, type Paper, type Table } from '../paper';
import { describeParty } from '../parties';
import { nameContract, sumColumn } from './actTables';
import { readBooks } from './readBooks';
import { totalTurnover, type Turnover } from './turnover';

/** What loans cost a borrower in a year, both as accrued and as paid, since tax regimes differ in which counts. */
export async function yearlyCosts(desk: Desk, year: number): Promise<Paper> {
  const { user, say, date, figure } = desk;
  const period = periodUntilToday(desk, { from: `${year}-01-01`, to: `${year}-12-31` });
  const [client, books] = await Promise.all([describeParty(desk, user.id), readBooks(desk, period)]);
  const loans = books.map((book) => ({ name: nameContract(desk, book.loan), ...book.turnover(period) }));
  const lines = [...loans, { name: say('Итого', 'Total'), ...totalTurnover(loans) }];
  const table = (titles: string[], sums: (turnover: Turnover) => Kopecks[]): Table => ({
    columns: [
      { title: say('Договор', 'Contract'), width: '*' },
      ...titles.map((title) => sumColumn(title, 100)),
    ],
    rows: lines.map((line) => [line.name, ...sums(line).map(figure)]),
    endsInTotal: true,
  });
  return {
    name: `year-${year}`,
    title: say(`Справка о расходах по займам за ${year} год`, `Loan costs for ${year}`),
    subtitle: `${date(period.from)} — ${date(period.to)}`,
    blocks: [
      { facts: [[say('Клиент', 'Client'), client]] },
      {
        heading: say('Проценты и комиссии, ₽', 'Interest and fees, ₽'),
        table: table(
          [
            say('Проценты начислены', 'Interest accrued'),
            say('Проценты уплачены', 'Interest paid'),
            say('Комиссия за выдачу', 'Origination fee'),
          ],
          ({ accrued, paid, flows }) => [accrued.interest, paid.interest, flows.fee],
        ),
      },
      {
        heading: say('Пени, ₽', 'Late charges, ₽'),
        table: table(
          [say('Начислены', 'Accrued'), say('Уплачены', 'Paid'), say('Списаны', 'Waived')],
          ({ accrued, paid, flows }) => [accrued.charge, paid.charge, flows.waived],
        ),
      },
    ],
  };
}
