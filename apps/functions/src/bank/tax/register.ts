import { refuse, toCsv, type TaxRecord } from '@lepta/domain';
import { recordAction } from '../../core/commands/auditTrail';
import type { Handler } from '../../core/commands/handlers';
import { perHour, requireTurn, takeTurn } from '../../core/commands/rateLimit';
import { wordingIn } from '../../papers/paper';
import { registerHead, registerRows } from './registerCsv';

/** A part ends with the first person who takes it past either. */
const PART = { records: 5000, lines: 20_000 };
const PARTS_AN_HOUR = 3000;

/** `records` come in the order of their INNs. */
async function* byPerson(records: AsyncIterable<TaxRecord>): AsyncGenerator<[TaxRecord, ...TaxRecord[]]> {
  let own: [TaxRecord, ...TaxRecord[]] | undefined;
  for await (const record of records) {
    if (own?.[0].inn === record.inn) own.push(record);
    else {
      if (own) yield own;
      own = [record];
    }
  }
  if (own) yield own;
}

/** The people of one part, and the INN after which the next begins. */
export async function takePart(
  records: AsyncIterable<TaxRecord>,
): Promise<{ people: TaxRecord[][]; next: string | null }> {
  const people: TaxRecord[][] = [];
  const taken = { records: 0, lines: 0, inn: '' };
  for await (const own of byPerson(records)) {
    if (taken.records >= PART.records || taken.lines >= PART.lines) return { people, next: taken.inn };
    people.push(own);
    taken.records += own.length;
    taken.lines += own.flatMap(({ payers }) => payers).length;
    taken.inn = own[0].inn;
  }
  return { people, next: null };
}

export const exportTaxRegister: Handler<'exportTaxRegister'> = async (
  { store },
  { periodId, yearToDate, after, language },
  caller,
) => {
  const period = await store.get('taxPeriods', periodId);
  if (period?.status !== 'closed') refuse({ reason: 'tax-period-not-closed' });
  const from = yearToDate ? `${period.year}-01-01` : period.from;
  const fileName = `lepta-tax-${from}-${period.to}.csv`;

  await store.guarded(async (work) => {
    const parts = [perHour(work, 'register-parts', caller.id, PARTS_AN_HOUR)];
    await requireTurn(work, parts, 'too-many-register-parts');
    // A long export is one entry an hour, whichever part it is begun with.
    const isNew = await takeTurn(work, [perHour(work, fileName, caller.id, 1)]);
    const input = { firstDate: from, lastDate: period.to };
    if (isNew || !after)
      await recordAction(work, caller, { command: 'exportTaxRegister', input, result: null });
  });

  const all = store.collection('taxRecords');
  const records = yearToDate ? all.where('year', '==', period.year) : all.where('periodId', '==', periodId);
  const remaining = records.where('inn', '>', after ?? '').orderBy('inn');
  const { people, next } = await takePart(store.scan(remaining));
  const words = wordingIn(language);
  const rows = people.flatMap((own) =>
    registerRows(
      words,
      own.filter((record) => record.periodId <= periodId),
    ),
  );
  const base64 = Buffer.from(toCsv([registerHead(words), ...rows])).toString('base64');
  return { fileName, base64, rows: rows.length, next };
};
