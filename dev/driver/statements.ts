import { gzipSync } from 'node:zlib';
import {
  dottedDate,
  payoutPurpose,
  plainRubles,
  sum,
  type Day,
  type InputOf,
  type Kopecks,
  type Payee,
  type Payout,
  type StatementImport,
} from '@lepta/domain';
import { accountHolder } from '../../apps/functions/src/transfers/owners';
import {
  orderLines,
  writeExchangeFile,
  type PaymentOrder,
} from '../../apps/functions/src/bank/payouts/paymentOrders';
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

interface Period {
  from: Day;
  to: Day;
  /** The balance that it starts with. */
  opening: Kopecks;
}

/** An account's statement, as its bank writes it. */
export function writeStatement(
  account: string,
  { from, to, opening }: Period,
  orders: readonly PaymentOrder[],
): Buffer {
  const total = (side: 'payer' | 'payee'): Kopecks =>
    sum(orders.map((order) => (order[side].account === account ? order.amount : 0)));
  return writeExchangeFile(account, from, to, [
    'СекцияРасчСчет',
    `ДатаНачала=${dottedDate(from)}`,
    `ДатаКонца=${dottedDate(to)}`,
    `РасчСчет=${account}`,
    `НачальныйОстаток=${plainRubles(opening)}`,
    `ВсегоПоступило=${plainRubles(total('payee'))}`,
    `ВсегоСписано=${plainRubles(total('payer'))}`,
    `КонечныйОстаток=${plainRubles(opening + total('payee') - total('payer'))}`,
    'КонецРасчСчет',
    ...orders.flatMap(orderLines),
  ]);
}

/** The bank's statement of these movements up to today. It opens with the books' own balance, unless told otherwise. */
export async function statementFile(
  { store, today }: Platform,
  movements: readonly Movement[],
  opening?: Kopecks,
): Promise<Buffer> {
  const holder = await accountHolder(store);
  opening ??= -((await store.get('houseAccounts', 'bank'))?.balance ?? 0);
  const [from = today] = movements.flatMap(({ date }) => date ?? []).sort();
  const orders = movements.map((movement) => ({ payer: holder, payee: holder, date: today, ...movement }));
  return writeStatement(holder.account, { from, to: today, opening }, orders);
}

export const asUpload = (file: Buffer): InputOf<'uploadStatement'> => ({
  fileName: 'kl_to_1c.txt',
  gzipBase64: gzipSync(file).toString('base64'),
});

export async function uploadStatement(
  platform: Platform,
  staff: Actor,
  file: Buffer,
): Promise<StatementImport> {
  const { importId } = await platform.call(staff, 'uploadStatement', asUpload(file));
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
