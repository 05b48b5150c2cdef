import { sum, type Period, type WalletRowType } from '@lepta/domain';
import type { Desk, Fact, Paper, Table } from './paper';
import { describeParty } from './parties';
import { walletMovements, type Movements } from './statementLines';

const OPERATIONS: Record<WalletRowType, [ru: string, en: string]> = {
  deposit: ['Пополнение', 'Deposit'],
  withdrawal: ['Вывод', 'Withdrawal'],
  invest: ['Инвестиция', 'Investment'],
  principal: ['Возврат долга', 'Principal'],
  interest: ['Проценты', 'Interest'],
  lateCharge: ['Пени', 'Late charge'],
  tax: ['НДФЛ', 'Income tax'],
  taxTopUp: ['Доплата НДФЛ', 'Income tax top-up'],
  taxRefund: ['Возврат НДФЛ', 'Income tax returned'],
  buy: ['Покупка на рынке', 'Market purchase'],
  sell: ['Продажа на рынке', 'Market sale'],
  fee: ['Комиссия', 'Fee'],
  refund: ['Возврат', 'Refund'],
  reversal: ['Отмена зачисления', 'Reversal'],
  debt: ['Погашение долга', 'Debt repayment'],
  hold: ['Вложение суммы в несколько займов', 'Investing a sum in several loans'],
  release: ['Возврат невложенного', 'Unspent part returned'],
};

function operationsTable({ say, money, date }: Desk, { opening, lines }: Movements): Table {
  let balance = opening;
  return {
    columns: [
      { title: say('Дата', 'Date'), width: 66 },
      { title: say('Операция', 'Operation'), width: '*' },
      { title: say('Сумма', 'Amount'), width: 98, align: 'right' },
      { title: say('Остаток', 'Balance'), width: 98, align: 'right' },
    ],
    rows: lines.map(({ day, type, companyName, amount }) => {
      balance += amount;
      const operation = say(...OPERATIONS[type]) + (companyName ? `: ${companyName}` : '');
      return [date(day), operation, (amount > 0 ? '+' : '') + money(amount), money(balance)];
    }),
  };
}

function purchasesTable({ say, money, date }: Desk, { purchases }: Movements): Table {
  return {
    columns: [
      { title: say('Дата', 'Date'), width: 66 },
      { title: say('Операция', 'Operation'), width: '*' },
      { title: say('Сумма', 'Amount'), width: 98, align: 'right' },
    ],
    rows: purchases.map(({ day, type, companyName, cost }) => [
      date(day),
      `${say(...OPERATIONS[type])}: ${companyName}`,
      money(cost),
    ]),
  };
}

export async function statement(desk: Desk, { from, to }: Period): Promise<Paper> {
  const { user, say, money, date } = desk;
  const [client, movements] = await Promise.all([
    describeParty(desk, user.id),
    walletMovements(desk, from, to),
  ]);

  const amounts = movements.lines.map(({ amount }) => amount);
  const facts: Fact[] = [
    [say('Клиент', 'Client'), client],
    [say('Что показывает остаток', 'What the balance shows'), say('Свободные деньги', 'Available money')],
    [say('Остаток на начало', 'Opening balance'), money(movements.opening)],
    [say('Поступления', 'Money in'), money(sum(amounts.filter((amount) => amount > 0)))],
    [say('Списания', 'Money out'), money(-sum(amounts.filter((amount) => amount < 0)))],
    [say('Остаток на конец', 'Closing balance'), money(movements.opening + sum(amounts))],
  ];
  return {
    name: `statement-${from}-${to}`,
    title: say('Выписка по счёту', 'Account statement'),
    subtitle: `${date(from)} — ${date(to)}, ${say('по московскому времени', 'Moscow time')}`,
    blocks: [
      { facts },
      { heading: say('Операции', 'Operations'), table: operationsTable(desk, movements) },
      {
        heading: say('Что куплено на вложенные суммы', 'What the invested sums bought'),
        table: purchasesTable(desk, movements),
      },
    ],
  };
}
