import {
  addDays,
  addMonths,
  csvRubles,
  earlierDay,
  laterDay,
  monthOf,
  refuse,
  toCsv,
  totalOf,
  type Kopecks,
  type PaperFile,
  type Period,
} from '@lepta/domain';
import type { Desk, Wording } from '../paper';
import { nameContract, OPERATION_NAMES, PART_NAMES, PARTS } from './actTables';
import { readBooks } from './readBooks';
import { closingPrice, isBlank, moneyHeld, type Flows, type Turnover } from './turnover';

type Column = [title: string, amount: (turnover: Turnover) => Kopecks];

/** The first and the last may be parts of a month. */
export function monthsOf({ from, to }: Period): Period[] {
  if (from > to) return [];
  const next = addMonths(`${monthOf(from)}-01`, 1);
  return [{ from, to: earlierDay(addDays(next, -1), to) }, ...monthsOf({ from: next, to })];
}

function columnsIn({ say }: Wording): Column[] {
  const [atStart, atEnd] = [say('на начало', 'opening'), say('на конец', 'closing')];
  const held = say('Деньги заёмщика у оператора', 'The borrower’s money held');
  const flow = (name: keyof Flows): Column => [say(...OPERATION_NAMES[name]), ({ flows }) => flows[name]];
  return [
    ...PARTS.flatMap((part): Column[] => {
      const name = say(...PART_NAMES[part]);
      const added = part === 'principal' ? say('выдано', 'lent') : say('начислено', 'accrued');
      return [
        [`${name}: ${atStart}`, ({ opening }) => opening[part]],
        [`${name}: ${added}`, ({ accrued }) => accrued[part]],
        [`${name}: ${say('погашено', 'paid')}`, ({ paid }) => paid[part]],
        ...(part === 'charge' ? [flow('waived')] : []),
        [`${name}: ${atEnd}`, ({ closing }) => closing[part]],
      ];
    }),
    flow('fee'),
    [`${held}: ${atStart}`, ({ opening }) => moneyHeld(opening)],
    flow('transferred'),
    flow('credited'),
    [say(...OPERATION_NAMES.applied), ({ paid }) => totalOf(paid)],
    flow('returned'),
    [`${held}: ${atEnd}`, ({ closing }) => moneyHeld(closing)],
    [`${say('К погашению', 'To repay in full')}: ${atEnd}`, ({ closing }) => closingPrice(closing)],
  ];
}

/** The act as a CSV, with a row for each loan and month. It has no row of totals, so that a column can be summed. */
export async function loanMonths(desk: Desk, { from, to }: Period): Promise<PaperFile> {
  const { user, today, say, date } = desk;
  if (user.role !== 'borrower') refuse({ reason: 'not-found' });
  const columns = columnsIn(desk);
  const rows = (await readBooks(desk, { from, to }))
    .flatMap(({ loan, turnover }) =>
      monthsOf({ from: laterDay(from, `${monthOf(loan.issuedAt)}-01`), to }).map((month) => ({
        loan,
        month,
        figures: turnover(month),
      })),
    )
    .filter(({ figures }) => !isBlank(figures))
    .sort((one, other) => one.month.from.localeCompare(other.month.from));
  const csv = toCsv([
    [
      say('С', 'From'),
      say('По', 'To'),
      say('Договор', 'Contract'),
      ...columns.map(([title]) => `${title}, ₽`),
      say('По данным на', 'As of'),
    ],
    ...rows.map(({ loan, month, figures }) => [
      date(month.from),
      date(month.to),
      nameContract(desk, loan),
      ...columns.map(([, amount]) => csvRubles(amount(figures))),
      date(today),
    ]),
  ]);
  return { fileName: `lepta-loans-${from}-${to}.csv`, base64: Buffer.from(csv).toString('base64') };
}
