import {
  addDays,
  daysBetween,
  eventsOfKind,
  inDateOrder,
  receivedBefore,
  rowsOf,
  sum,
  type Kopecks,
  type LoanRecords,
} from '@lepta/domain';
import type { Block, Table, Wording } from '../papers/paper';
import type { Accrual, Calculation } from './calculation';

const figure = (title: string, width: number): Table['columns'][number] => ({ title, width, align: 'right' });

function accrualTable({ say }: Wording, heading: string, rows: string[][]): Block {
  const columns = [
    { title: say('Период', 'Period'), width: '*' as const },
    figure(say('Дней', 'Days'), 45),
    figure(say('На сумму', 'On'), 105),
    figure(say('Сумма', 'Amount'), 105),
  ];
  return { heading, table: { columns, rows } };
}

const accrualRow = ({ date, money }: Wording, { from, to, base, amount }: Accrual, note = ''): string[] => [
  `${date(addDays(from, 1))} – ${date(to)}${note}`,
  String(daysBetween(from, to)),
  money(base),
  money(amount),
];

const sumRow = ({ money }: Wording, label: string, amount: Kopecks): string[] => [
  label,
  '',
  '',
  money(amount),
];

const lessRows = (words: Wording, label: string, amount: Kopecks): string[][] =>
  amount > 0 ? [sumRow(words, label, -amount)] : [];

function lateInstallments(words: Wording, { calendar }: LoanRecords, { state, bill }: Calculation): Block {
  const { say, date, money } = words;
  const late = rowsOf(state, calendar).filter(({ status }) => status === 'late');
  return {
    heading: say('Просроченные платежи', 'Late installments'),
    table: {
      columns: [
        { title: say('Платёж', 'Installment'), width: '*' },
        figure(say('Срок оплаты', 'Pay by'), 85),
        figure(say('Дней', 'Days'), 45),
        figure(say('Основной долг', 'Principal'), 105),
        figure(say('Проценты', 'Interest'), 105),
      ],
      rows: [
        ...late.map(({ number, dueDate, payBy, principal, interest }) => [
          `№ ${number} ${say('от', 'of')} ${date(dueDate)}`,
          date(payBy),
          String(daysBetween(payBy, state.today)),
          money(principal),
          money(interest),
        ]),
        [say('Итого', 'Total'), '', '', money(bill.principal), money(bill.interest)],
      ],
    },
  };
}

function defaultedDebt(
  words: Wording,
  { loan }: LoanRecords,
  { state, bill, interest }: Calculation,
): Block[] {
  const { say, date, money, percent } = words;
  const { defaulted, writtenOff } = state;
  if (!interest || !defaulted) return [];
  const missed = writtenOff.filter(({ dueDate }) => dueDate <= defaulted.date);
  const rest = interest.atDefault - sum(missed.map((each) => each.interest));
  const rate = percent(loan.rate);
  return [
    {
      heading: say('Основной долг', 'Principal'),
      facts: [
        [say('Сумма займа', 'Lent'), money(loan.amount)],
        [say('Возвращено', 'Repaid'), money(loan.amount - bill.principal)],
        [say('Остаток', 'Outstanding'), money(bill.principal)],
      ],
    },
    accrualTable(words, say(`Проценты, ${rate} годовых`, `Interest, ${rate} a year`), [
      ...missed.map((each) =>
        sumRow(words, `${say('В платеже от', 'In the installment of')} ${date(each.dueDate)}`, each.interest),
      ),
      sumRow(
        words,
        say('На остальной долг по день дефолта', 'On other principal, through the default'),
        rest,
      ),
      ...interest.accruals.map((accrual) => accrualRow(words, accrual)),
      ...lessRows(words, say('Уплачено после дефолта', 'Paid since the default'), interest.paid),
      sumRow(words, say('Итого', 'Total'), bill.interest),
    ]),
  ];
}

function lateCharge(words: Wording, { loan }: LoanRecords, { bill, charge }: Calculation): Block[] {
  const { say, date, percent } = words;
  if (charge.accruals.length === 0) return [];
  const rate = percent(loan.lateChargeRate);
  return [
    accrualTable(words, say(`Пени, ${rate} в день`, `Late charge, ${rate} a day`), [
      ...charge.accruals.map((each) =>
        accrualRow(words, each, `, ${say('платёж от', 'installment of')} ${date(each.dueDate)}`),
      ),
      ...lessRows(words, say('Уплачено', 'Paid'), charge.paid),
      ...lessRows(words, say('Списано', 'Waived'), charge.waived),
      sumRow(words, say('Итого', 'Total'), bill.charge),
    ]),
  ];
}

function paymentsReceived({ say, date, money }: Wording, { journal: { events } }: LoanRecords): Block {
  const earlier = eventsOfKind(events, 'opening').filter((opening) => receivedBefore(opening) > 0);
  return {
    heading: say('Учтённые платежи заёмщика', 'Payments taken into account'),
    table: {
      columns: [
        { title: say('Дата поступления', 'Received on'), width: '*' },
        figure(say('Сумма', 'Amount'), 105),
      ],
      rows: [
        ...earlier.map((each) => [`${say('По', 'Through')} ${date(each.date)}`, money(receivedBefore(each))]),
        ...inDateOrder(eventsOfKind(events, 'payment')).map((each) => [date(each.date), money(each.amount)]),
      ],
    },
  };
}

export const calculationBlocks = (words: Wording, records: LoanRecords, debt: Calculation): Block[] => [
  ...(debt.interest ? defaultedDebt(words, records, debt) : [lateInstallments(words, records, debt)]),
  ...lateCharge(words, records, debt),
  paymentsReceived(words, records),
];
