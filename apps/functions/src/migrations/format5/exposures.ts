import { overEach, type Pass } from '../../core/formats/migration';
import { sumsByKey } from '../../core/ledger/differences';

const sumReservations = overEach('wallets', async (work, { id, reserved, reservedByBusiness }) => {
  if (reserved === 0 || reservedByBusiness) return;
  const held = await work.list(
    work.collection('reservations').where('investorId', '==', id).where('status', '==', 'held'),
  );
  const sums = sumsByKey(held.map(({ businessId, amount }) => [businessId, amount]));
  work.update('wallets', id, { reservedByBusiness: sums });
});

const sumPrincipal = overEach('summaries', async (work, { id, principalByBusiness }) => {
  if (principalByBusiness) return;
  const owned = work.collection('positions').where('investorId', '==', id);
  const unpaid = await work.list(owned.where('group', 'in', ['active', 'overdue', 'default']));
  const sums = sumsByKey(
    unpaid.map(({ businessId, principalOutstanding }) => [businessId, principalOutstanding]),
  );
  work.update('summaries', id, { principalByBusiness: sums });
});

/** Wallets and summaries gain their sums by borrower. Reservations and positions must have `businessId` by now. */
export const exposurePasses: Pass[] = [sumReservations, sumPrincipal];
