import { boughtLegs, sum, yearOf, type Kopecks, type LoanStatus, type Reservation } from '@lepta/domain';
import { sumsByKey, type AuditChecks } from '../core/ledger/differences';

const HOLDING_MONEY: readonly LoanStatus[] = ['fundraising', 'funded'];

const amountOf = (reservations: Reservation[]): Kopecks => sum(reservations.map(({ amount }) => amount));
const isHeld = ({ status }: Reservation): boolean => status === 'held';

const sumsByBusiness = (reservations: Reservation[]): Record<string, Kopecks> =>
  sumsByKey(reservations.map(({ businessId, amount }) => [businessId, amount]));

/** Rebuilds what loans have raised, and the wallets' figures for limits, from reservations and trades. */
export const auditInvesting: AuditChecks = {
  async investor(records, compare, id) {
    const [wallet, reservations, purchases, baskets] = await Promise.all([
      records.get('wallets', id),
      records.list('reservations', { investorId: id }),
      records.list('transactions', { userId: id, type: 'buy' }),
      records.list('baskets', { investorId: id }),
    ]);
    const held = reservations.filter(isHeld);
    const byMacro = sumsByKey(held.map(({ macroRating, amount }) => [macroRating, amount]));
    compare('reserved', `wallets/${id}.reserved`, wallet?.reserved, amountOf(held));
    compare('reserved', `wallets/${id}.reservedByMacro`, wallet?.reservedByMacro, byMacro);
    compare('reserved', `wallets/${id}.reservedByBusiness`, wallet?.reservedByBusiness, sumsByBusiness(held));

    const charged = reservations.filter(({ status }) => status === 'held' || status === 'issued');
    const byYear = sumsByKey([
      ...charged.flatMap(({ chargedByYear }) => Object.entries(chargedByYear)),
      ...purchases.map(({ day, amount }) => [String(yearOf(day)), amount] as const),
      ...baskets
        .flatMap(boughtLegs)
        .filter(({ positionId }) => positionId)
        .map(({ day, cost }) => [String(yearOf(day)), cost] as const),
    ]);
    compare('investedInYear', `wallets/${id}.investedByYear`, wallet?.investedByYear, byYear);
  },

  async loan(records, compare, id) {
    const [loan, reservations] = await Promise.all([
      records.get('loans', id),
      records.list('reservations', { loanId: id }),
    ]);
    const counted = reservations.filter(({ status }) => status !== 'cancelled');
    compare('raised', `loans/${id}.raised`, loan?.raised, amountOf(counted));
    compare('investorsCount', `loans/${id}.investorsCount`, loan?.investorsCount, counted.length);
    if (!loan) return;

    const { raised, amount, status } = loan;
    if (raised > amount) compare('raised', `loans/${id} oversubscription`, raised, amount);
    const holding = HOLDING_MONEY.includes(status) ? raised : 0;
    compare('reserved', `loans/${id} held`, holding, amountOf(reservations.filter(isHeld)));
  },
};
