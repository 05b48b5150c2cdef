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
  const row = (name: string, { accrued, paid, flows }: Turnover): string[] => [
    name,
    ...[accrued.interest, paid.interest, accrued.charge, paid.charge, flows.waived, flows.fee].map(figure),
  ];
  const table: Table = {
    columns: [
      { title: say('Договор', 'Contract'), width: '*' },
      sumColumn(say('Проценты начислены', 'Interest accrued'), 70),
      sumColumn(say('Проценты уплачены', 'Interest paid'), 70),
      sumColumn(say('Пени начислены', 'Charges accrued'), 64),
      sumColumn(say('Пени уплачены', 'Charges paid'), 61),
      sumColumn(say('Пени списаны', 'Charges waived'), 61),
      sumColumn(say('Комиссия за выдачу', 'Fee at issue'), 62),
    ],
    rows: [...loans.map((each) => row(each.name, each)), row(say('Итого', 'Total'), totalTurnover(loans))],
    endsInTotal: true,
  };
  return {
    name: `year-${year}`,
    title: say(`Справка о расходах по займам за ${year} год`, `Loan costs for ${year}`),
    subtitle: `${date(period.from)} — ${date(period.to)}`,
    blocks: [
      { facts: [[say('Клиент', 'Client'), client]] },
      { heading: say('По займам, ₽', 'By loan, ₽'), table },
    ],
  };
}
