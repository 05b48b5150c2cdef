import { totalOf, type DebtParts, type IssuedLoan, type Kopecks } from '@lepta/domain';
import { contractNumber } from '../contracts';
import type { Table, Wording } from '../paper';
import type { Operation } from './loanBook';
import { closingPrice, moneyHeld, type Balance, type Turnover } from './turnover';

type Line = [name: string, amount: Kopecks];

export const PARTS = ['principal', 'interest', 'charge'] as const;

export const PART_NAMES: Record<keyof DebtParts, [ru: string, en: string]> = {
  principal: ['Основной долг', 'Principal'],
  interest: ['Проценты', 'Interest'],
  charge: ['Пени', 'Late charges'],
};

export const OPERATION_NAMES: Record<Operation['kind'], [ru: string, en: string]> = {
  paidOut: ['Перечислено заёмщику', 'Paid out to the borrower'],
  fee: ['Удержана комиссия', 'Fee withheld'],
  transferred: ['Поступило от заёмщика', 'Sent by the borrower'],
  credited: ['Внесено оператором', 'Paid in by the operator'],
  applied: ['Зачтено в погашение', 'Applied to the debt'],
  waived: ['Списаны пени', 'Late charges waived'],
  returned: ['Возвращена переплата', 'Excess returned'],
};

export const nameContract = ({ say, date }: Wording, { id, issuedAt }: IssuedLoan): string =>
  `№ ${contractNumber(id)} ${say('от', 'of')} ${date(issuedAt)}`;

export const sumColumn = (title: string, width: number): Table['columns'][number] => ({
  title,
  width,
  align: 'right',
});

export function debtTable(
  { say, figure }: Wording,
  { opening, accrued, paid, flows, closing }: Turnover,
): Table {
  const ifWaived = (cell: string): string[] => (flows.waived > 0 ? [cell] : []);
  const moved = (name: string, pick: (parts: DebtParts) => Kopecks): string[] => [
    name,
    ...[opening, accrued, paid].map(pick).map(figure),
    ...ifWaived(figure(pick({ principal: 0, interest: 0, charge: flows.waived }))),
    figure(pick(closing)),
  ];
  const stood = (name: string, pick: (balance: Balance) => Kopecks): string[] => [
    name,
    figure(pick(opening)),
    '',
    '',
    ...ifWaived(''),
    figure(pick(closing)),
  ];
  return {
    columns: [
      { title: say('Задолженность, ₽', 'Debt, ₽'), width: '*' },
      sumColumn(say('Сальдо на начало', 'Opening'), 84),
      sumColumn(say('Выдано, начислено', 'Lent, accrued'), 84),
      sumColumn(say('Погашено', 'Paid'), 84),
      ...ifWaived(say('Списано', 'Waived')).map((title) => sumColumn(title, 66)),
      sumColumn(say('Сальдо на конец', 'Closing'), 84),
    ],
    rows: [
      ...PARTS.map((part) => moved(say(...PART_NAMES[part]), (parts) => parts[part])),
      moved(say('Итого', 'Total'), totalOf),
      stood(say('Ждёт зачёта', 'Money waiting'), ({ waiting }) => -waiting),
      stood(say('К погашению', 'To repay in full'), closingPrice),
    ],
    endsInTotal: true,
  };
}

const sumsTable = ({ say, figure }: Wording, title: string, rows: (Line | false)[]): Table => ({
  columns: [{ title, width: '*' }, sumColumn(say('Сумма, ₽', 'Amount, ₽'), 90)],
  rows: rows.filter((row) => row !== false).map(([name, amount]) => [name, figure(amount)]),
  endsInTotal: true,
});

export const issueTable = (words: Wording, { accrued, flows }: Turnover): Table =>
  sumsTable(
    words,
    words.say('Выдача', 'Issue'),
    accrued.principal === 0
      ? []
      : [
          [words.say(...OPERATION_NAMES.paidOut), accrued.principal - flows.fee],
          [words.say(...OPERATION_NAMES.fee), flows.fee],
          [words.say('Выдано', 'Lent'), accrued.principal],
        ],
  );

/** Where all that the borrower sent has gone. */
export function moneyTable(words: Wording, { opening, paid, flows, closing }: Turnover): Table {
  const { say } = words;
  const why = [
    closing.waiting > 0 && say('ждёт зачёта', 'money waiting'),
    closing.excess > 0 && say('переплата к возврату', 'an excess to be returned'),
    closing.excess < 0 &&
      say('за вычетом возврата по отменённому платежу', 'less what was returned on a payment since reversed'),
  ];
  return sumsTable(words, say('Деньги заёмщика у оператора', 'The borrower’s money held'), [
    [say('Остаток на начало', 'At the start'), moneyHeld(opening)],
    [say(...OPERATION_NAMES.transferred), flows.transferred],
    flows.credited !== 0 && [say(...OPERATION_NAMES.credited), flows.credited],
    [say(...OPERATION_NAMES.applied), -totalOf(paid)],
    flows.returned > 0 && [say(...OPERATION_NAMES.returned), -flows.returned],
    [[say('Остаток на конец', 'At the end'), ...why].filter(Boolean).join(', '), moneyHeld(closing)],
  ]);
}

export const operationsTable = ({ say, figure, date }: Wording, operations: Operation[]): Table => ({
  columns: [
    { title: say('Дата', 'Date'), width: 64 },
    { title: say('Операция', 'Operation'), width: '*' },
    sumColumn(say('Сумма, ₽', 'Amount, ₽'), 84),
    sumColumn(say(...PART_NAMES.principal), 84),
    sumColumn(say(...PART_NAMES.interest), 72),
    sumColumn(say(...PART_NAMES.charge), 64),
  ],
  rows: operations.map(({ kind, date: day, amount, parts }) => [
    date(day),
    say(...OPERATION_NAMES[kind]),
    figure(amount),
    ...PARTS.map((part) => (parts ? figure(parts[part]) : '')),
  ]),
});
