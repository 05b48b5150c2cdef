import { gzipSync } from 'node:zlib';
import {
  dottedDate,
  payoutPurpose,
  plainRubles,
  sum,
  type Day,
  type Kopecks,
  type Payee,
  type Payout,
  type StatementImport,
} from '@lepta/domain';
import { accountHolder } from '../../apps/functions/src/bank/owners';
import { orderLines, writeExchangeFile } from '../../apps/functions/src/bank/paymentOrders';
import { bankDetails, nextSerial } from './fictional';
import type { Actor, Platform } from './platform';

/** A payment as the operator's bank sees it. The side that is left out is the operator's. */
export interface Movement {
  payer?: Payee;
  payee?: Payee;
  amount: Kopecks;
  purpose: string;
  number: string;
  date?: Day;
}

export const paidIn = (
  { name, inn }: Pick<Payee, 'name' | 'inn'>,
  amount: Kopecks,
  purpose: string,
): Movement & { payer: Payee } => ({
  payer: { ...bankDetails(inn.length === 10 ? 'company' : 'person', Number(inn)), name, inn },
  amount,
  purpose,
  number: String((nextSerial() % 999) + 1),
});

export const paidOut = (payout: Payout): Movement => ({
  payee: payout.payee,
  amount: payout.amount,
  purpose: payoutPurpose(payout),
  number: String(payout.orderNumber ?? 1),
});

/** The bank's statement of these movements up to today. It opens with the books' own balance, unless told otherwise. */
export async function statementFile(
  { store, today }: Platform,
  movements: readonly Movement[],
  opening?: Kopecks,
): Promise<Buffer> {
  const holder = await accountHolder(store);
  const start = opening ?? -((await store.get('houseAccounts', 'bank'))?.balance ?? 0);
  const received = sum(movements.map(({ payer, amount }) => (payer ? amount : 0)));
  const paid = sum(movements.map(({ payee, amount }) => (payee ? amount : 0)));
  const [from = today] = movements.flatMap(({ date }) => date ?? []).sort();
  return writeExchangeFile(holder.account, from, today, [
    'СекцияРасчСчет',
    `ДатаНачала=${dottedDate(from)}`,
    `ДатаКонца=${dottedDate(today)}`,
    `РасчСчет=${holder.account}`,
    `НачальныйОстаток=${plainRubles(start)}`,
    `ВсегоПоступило=${plainRubles(received)}`,
    `ВсегоСписано=${plainRubles(paid)}`,
    `КонечныйОстаток=${plainRubles(start + received - paid)}`,
    'КонецРасчСчет',
    ...movements.flatMap((movement) =>
      orderLines({ payer: holder, payee: holder, date: today, ...movement }),
    ),
  ]);
}

export async function uploadStatement(
  platform: Platform,
  staff: Actor,
  file: Buffer,
): Promise<StatementImport> {
  const upload = { fileName: 'kl_to_1c.txt', gzipBase64: gzipSync(file).toString('base64') };
  const { importId } = await platform.call(staff, 'uploadStatement', upload);
  return platform.store.need('statementImports', importId);
}

/** Uploads and confirms a statement, and runs the jobs. */
export async function importStatement(
  platform: Platform,
  staff: Actor,
  file: Buffer,
): Promise<StatementImport> {
  const { id: importId } = await uploadStatement(platform, staff, file);
  await platform.call(staff, 'confirmStatement', { importId });
  await platform.backend.finishJobs();
  return platform.store.need('statementImports', importId);
}
