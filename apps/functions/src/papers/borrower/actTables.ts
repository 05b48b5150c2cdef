import { totalOf, type DebtParts, type IssuedLoan, type Kopecks } from '@lepta/domain';
import { contractNumber } from '../contracts';
import type { Table, Wording } from '../paper';
import type { Operation } from './loanBook';
import { closingPrice, moneyHeld, type Balance, type Turnover } from './turnover';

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
      sumColumn(say('Сальдо на начало', 'Opening'), 80),
      sumColumn(say('Выдано, начислено', 'Lent, accrued'), 80),
      sumColumn(say('Погашено', 'Paid'), 80),
      ...ifWaived(say('Списано', 'Waived')).map((title) => sumColumn(title, 66)),
      sumColumn(say('Сальдо на конец', 'Closing'), 80),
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

/** Where all that the borrower sent has gone, and how what was lent reached them. */
export function moneyTable(
  { say, figure }: Wording,
  { opening, accrued, paid, flows, closing }: Turnover,
): Table {
  const row = (name: string, amount: Kopecks): string[] => [name, figure(amount)];
  const ifAny = (name: string, amount: Kopecks): string[][] => (amount === 0 ? [] : [row(name, amount)]);
  return {
    columns: [
      { title: say('Движение денег', 'Money'), width: '*' },
      sumColumn(say('Сумма, ₽', 'Amount, ₽'), 80),
    ],
    rows: [
      ...ifAny(
        say('Перечислено заёмщику при выдаче', 'Paid out to the borrower at issue'),
        accrued.principal - flows.fee,
      ),
      ...ifAny(
        say('Комиссия оператора, удержанная из суммы займа', 'The operator’s fee, withheld from the loan'),
        flows.fee,
      ),
      row(
        say('Деньги заёмщика у оператора на начало', 'The borrower’s money held at the start'),
        moneyHeld(opening),
      ),
      row(say(...OPERATION_NAMES.transferred), flows.transferred),
      ...ifAny(say(...OPERATION_NAMES.credited), flows.credited),
      row(say(...OPERATION_NAMES.applied), -totalOf(paid)),
      ...ifAny(say(...OPERATION_NAMES.returned), -flows.returned),
      row(
        say('Деньги заёмщика у оператора на конец', 'The borrower’s money held at the end'),
        moneyHeld(closing),
      ),
      ...ifAny(
        closing.excess > 0
          ? say('в том числе переплата к возврату', 'of which an excess to be returned')
          : say(
              'в том числе возврат по платежу, который затем отменён',
              'of which returned on a payment since reversed',
            ),
        closing.excess,
      ),
    ],
  };
}

export const operationsTable = ({ say, figure, date }: Wording, operations: Operation[]): Table => ({
  columns: [
    { title: say('Дата', 'Date'), width: 64 },
    { title: say('Операция', 'Operation'), width: '*' },
    sumColumn(say('Сумма, ₽', 'Amount, ₽'), 78),
    sumColumn(say(...PART_NAMES.principal), 84),
    sumColumn(say(...PART_NAMES.interest), 72),
    sumColumn(say(...PART_NAMES.charge), 68),
  ],
  rows: operations.map(({ kind, date: day, amount, parts }) => [
    date(day),
    say(...OPERATION_NAMES[kind]),
    figure(amount),
    ...PARTS.map((part) => (parts ? figure(parts[part]) : '')),
  ]),
});
