import Papa from 'papaparse';
import { plainRubles } from '../bank/transfer';
import type { Kopecks } from '../money';

type CsvCell = string | number | null;

export const CSV_TYPE = 'text/csv';

/** What a spreadsheet would run as a formula. A negative number is not one. */
const FORMULA = /^(?!-\d+(,\d+)?$)(\s*[=+\-@]|[\t\r])/;

export const csvRubles = (amount: Kopecks): string => plainRubles(amount).replace('.', ',');

/** A table as Russian Excel opens it: a byte-order mark, semicolons and decimal commas. */
export function toCsv(rows: readonly (readonly CsvCell[])[]): string {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell)),
  );
  return Papa.BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter: ';', escapeFormulae: FORMULA });
}
