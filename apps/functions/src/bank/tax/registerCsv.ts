import { csvRubles, sum, type Kopecks, type TaxRecord } from '@lepta/domain';
import type { Wording } from '../../papers/paper';
import { byPayer } from '../../tax/income';

export const registerHead = ({ say }: Wording): string[] => [
  say('Инвестор', 'Investor'),
  say('ИНН инвестора', 'Investor’s INN'),
  say('Налоговый статус', 'Tax status'),
  say('Заёмщик', 'Borrower'),
  say('ИНН заёмщика', 'Borrower’s INN'),
  say('Проценты, ₽', 'Interest, ₽'),
  say('Пени, ₽', 'Late charges, ₽'),
  say('Налоговая база, ₽', 'Tax base, ₽'),
  say('Удержано, ₽', 'Tax withheld, ₽'),
  say('Не удержано с начала года, ₽', 'Not withheld in the year to date, ₽'),
];

/** One person's records as a row for each borrower, and one more for what belongs to none of them. */
export function registerRows({ say }: Wording, records: readonly TaxRecord[]): string[][] {
  const latest = records.toSorted((a, b) => a.periodId.localeCompare(b.periodId)).at(-1);
  if (!latest) return [];
  // A spreadsheet would take bare digits for a number, and drop a leading zero or round them.
  const innText = (inn: string): string => inn && `${say('ИНН', 'INN')} ${inn}`;
  const status = latest.resident ? say('Резидент', 'Resident') : say('Нерезидент', 'Non-resident');
  const row = (name: string, inn: string, sums: Kopecks[]): string[] => [
    ...[latest.name, innText(latest.inn), status, name, innText(inn)],
    ...sums.map(csvRubles),
  ];

  const payers = byPayer(records.flatMap((record) => record.payers));
  const rest = sum(records.map(({ tax }) => tax)) - sum(payers.map(({ tax }) => tax));
  const rows = payers.map(({ name, inn, interest, lateCharges, tax }) =>
    row(name, inn, [interest, lateCharges, interest + lateCharges, tax, 0]),
  );
  return rest === 0 && latest.shortfall === 0
    ? rows
    : [...rows, row('', '', [0, 0, 0, rest, latest.shortfall])];
}
