import { activePrincipal, holderId, partsGiven, salesOf, sum, wholeSummary } from '@lepta/domain';
import { sumsByKey, type AuditChecks } from '../core/ledger/differences';
import { ledgerTotalsFor, summaryOf } from './summary';

const PARTS = ['principal', 'interest', 'charge'] as const;

const present = (ids: string[]): Record<string, number> => Object.fromEntries(ids.map((id) => [id, 1]));

/** Rebuilds from the positions and the ledger: summaries, portfolio values, holders, and what each loan has given them. */
export const auditPositions: AuditChecks = {
  async investor(records, compare, id) {
    const [wallet, summary, positions, fromLedger] = await Promise.all([
      records.get('wallets', id),
      records.get('summaries', id),
      records.list('positions', { investorId: id }),
      ledgerTotalsFor(id, (match) => records.list('transactions', match)),
    ]);
    const archive = summary?.archivedAt ? await records.get('summaryArchives', id) : null;
    compare(
      'summary',
      `summaries/${id}`,
      { id, ...(summary && (wholeSummary(summary, archive) ?? summary)) },
      { id, ...(await summaryOf(records, positions)), ...fromLedger },
    );

    const byMacro = sumsByKey(positions.map((position) => [position.macroRating, activePrincipal(position)]));
    compare('portfolioValue', `wallets/${id}.principalByMacro`, wallet?.principalByMacro, byMacro);

    for (const position of positions) {
      const { id: positionId, principalBought, principalOutstanding, received } = position;
      const left =
        principalBought - sum([...received, ...salesOf(position)].map(({ principal }) => principal));
      compare('principal', `positions/${positionId}.principalOutstanding`, principalOutstanding, left);
    }
  },

  async loan(records, compare, id) {
    const [loan, journal, holders, positions] = await Promise.all([
      records.get('loans', id),
      records.get('loanJournals', id),
      records.list('holders', { loanId: id }),
      records.list('positions', { loanId: id }),
    ]);
    const owners = positions.map(({ investorId }) => holderId(id, investorId));
    compare('holders', 'holders', present(holders.map((holder) => holder.id)), present(owners));

    const held = positions.filter(({ sale }) => !sale).sort((a, b) => a.lo - b.lo);
    const slices = sum(held.map(({ lo, hi }) => hi - lo));
    compare('slices', `loans/${id}.amount`, loan?.servicing ? loan.amount : 0, slices);
    for (const [index, { id: positionId, hi }] of held.entries())
      compare('slices', `positions/${positionId}.hi`, hi, Math.min(hi, held[index + 1]?.lo ?? hi));

    const receipts = positions.flatMap(({ received }) => received);
    const received = sumsByKey(
      PARTS.map((part) => [part, sum(receipts.map((receipt) => receipt[part] ?? 0))]),
    );
    compare('paidToHolders', `loanJournals/${id}.given`, journal && partsGiven(journal.given), received);
  },
};
