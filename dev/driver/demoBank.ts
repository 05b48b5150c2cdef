import { rubles } from '@lepta/domain';
import { ownerOf } from '../../apps/functions/src/transfers/owners';
import { personInn } from './fictional';
import type { Platform } from './platform';
import { paidIn, paidOut, statementFile, type Movement } from './statements';

const AS_PEOPLE_TYPE = [
  (reference: string) => `${reference} Пополнение счёта инвестора. НДС не облагается`,
  (reference: string) => `пополнение, код ${reference.replace('KM', 'км').replaceAll('-', ' ')}`,
  (reference: string) => reference.toLowerCase().replaceAll('-', ''),
  () => 'Перевод собственных средств',
];

/** What the bank would send next: it has paid every exported order, and a few transfers have come in. */
export async function nextStatement(platform: Platform): Promise<Buffer> {
  const { store } = platform;
  const work = store.scratch();
  const movements: Movement[] = [];

  const investors = await store.list(
    store.collection('users').where('reference', '>', '').limit(AS_PEOPLE_TYPE.length),
  );
  for (const [index, purposeWith] of AS_PEOPLE_TYPE.entries()) {
    const investor = investors[index];
    if (investor?.reference)
      movements.push(
        paidIn(
          await ownerOf(work, investor.id),
          rubles(7_500 * (index + 1)),
          purposeWith(investor.reference),
        ),
      );
  }
  movements.push(
    paidIn({ name: 'Ошибкин Пётр Макетович', inn: personInn() }, rubles(3_200), 'Оплата по счёту № 114'),
  );

  for (const payout of await store.list(store.collection('payouts').where('status', '==', 'batched'))) {
    if (payout.batchId && (await work.need('payoutBatches', payout.batchId)).exportedAt)
      movements.push(paidOut(payout));
  }
  return statementFile(platform, movements);
}
