import { yearOf, type LoanStatus } from '@lepta/domain';
import { Tally, type AuditCheck } from '../core/ledger/differences';

const HOLDING_MONEY: readonly LoanStatus[] = ['fundraising', 'funded'];

/** Rebuilds what loans have raised, and the wallets' figures for limits, from reservations and trades. */
export const auditInvesting: AuditCheck = async (store, compare) => {
  const rebuilt = new Tally();
  for await (const reservation of store.readThrough(store.collection('reservations'))) {
    const { loanId, investorId, macroRating, amount, status } = reservation;
    if (status === 'cancelled') continue;
    rebuilt.add(`loans/${loanId}.raised`, amount);
    rebuilt.add(`loans/${loanId}.investorsCount`, 1);
    if (status === 'refunded') continue;
    for (const [year, charged] of Object.entries(reservation.chargedByYear))
      rebuilt.add(`wallets/${investorId}.investedByYear.${year}`, charged);
    if (status === 'issued') continue;
    rebuilt.add(`loans/${loanId} held`, amount);
    rebuilt.add(`wallets/${investorId}.reserved`, amount);
    rebuilt.add(`wallets/${investorId}.reservedByMacro.${macroRating}`, amount);
  }
  for await (const { userId, day, amount } of store.readThrough(
    store.collection('transactions').where('type', '==', 'buy'),
  ))
    rebuilt.add(`wallets/${userId}.investedByYear.${yearOf(day)}`, amount);

  const stored = new Tally();
  for await (const { id, status, amount, raised, investorsCount } of store.readThrough(
    store.collection('loans'),
  )) {
    compare(`loans/${id} oversubscription`, Math.max(raised - amount, 0), 0);
    stored.add(`loans/${id}.raised`, raised);
    stored.add(`loans/${id}.investorsCount`, investorsCount);
    if (HOLDING_MONEY.includes(status)) stored.add(`loans/${id} held`, raised);
  }
  for await (const wallet of store.readThrough(store.collection('wallets'))) {
    stored.add(`wallets/${wallet.id}.reserved`, wallet.reserved);
    for (const field of ['reservedByMacro', 'investedByYear'] as const) {
      for (const [key, amount] of Object.entries(wallet[field]))
        stored.add(`wallets/${wallet.id}.${field}.${key}`, amount);
    }
  }
  compare('investing', Object.fromEntries(stored), Object.fromEntries(rebuilt));
};
