import {
  accumulate,
  activePrincipal,
  contributionOf,
  holderId,
  partsGiven,
  scheduleId,
  sum,
  type Schedule,
  type Totals,
} from '@lepta/domain';
import { Tally, type AuditCheck } from '../core/ledger/differences';

/** Rebuilds from the positions: summaries, portfolio values, holders, and what each loan has given them. */
export const auditPositions: AuditCheck = async (store, compare) => {
  const schedules = new Map<string, Schedule>();
  for await (const each of store.readThrough(store.collection('schedules'))) schedules.set(each.id, each);

  const summaries = new Map<string, Totals>();
  const rebuilt = new Tally();
  for await (const position of store.readThrough(store.collection('positions'))) {
    const { id, investorId, loanId, macroRating, principalOutstanding, received, sale } = position;
    const schedule = schedules.get(scheduleId(loanId, position.scheduleVersion));
    compare(`positions/${id} has a schedule`, schedule !== undefined, true);
    if (!schedule) continue;
    summaries.set(
      investorId,
      accumulate(summaries.get(investorId) ?? {}, contributionOf(position, schedule)),
    );
    rebuilt.add(`wallets/${investorId}.principalByMacro.${macroRating}`, activePrincipal(position));
    rebuilt.set(`holders/${holderId(loanId, investorId)}`, 1);
    rebuilt.add(`loans/${loanId}.amount`, sale ? 0 : position.hi - position.lo);
    for (const part of ['principal', 'interest', 'charge'] as const)
      rebuilt.add(`loanJournals/${loanId}.given.${part}`, sum(received.map((receipt) => receipt[part] ?? 0)));
    const returned = sum(received.map(({ principal }) => principal)) + (sale?.principal ?? 0);
    compare(
      `positions/${id}.principalOutstanding`,
      principalOutstanding,
      position.principalBought - returned,
    );
  }

  for await (const { id, ...totals } of store.readThrough(store.collection('summaries'))) {
    compare(`summaries/${id}`, totals, summaries.get(id));
    summaries.delete(id);
  }
  compare('summaries', {}, Object.fromEntries(summaries));

  const stored = new Tally();
  for await (const { id, principalByMacro } of store.readThrough(store.collection('wallets'))) {
    for (const [macroRating, principal] of Object.entries(principalByMacro))
      stored.add(`wallets/${id}.principalByMacro.${macroRating}`, principal);
  }
  for await (const { id } of store.readThrough(store.collection('holders'))) stored.add(`holders/${id}`, 1);
  for await (const { id, amount, servicing } of store.readThrough(store.collection('loans')))
    stored.add(`loans/${id}.amount`, servicing ? amount : 0);
  for await (const { id, given } of store.readThrough(store.collection('loanJournals'))) {
    for (const [part, amount] of Object.entries(partsGiven(given)))
      stored.add(`loanJournals/${id}.given.${part}`, amount);
  }
  compare('holdings', Object.fromEntries(stored), Object.fromEntries(rebuilt));
};
