import {
  activePrincipal,
  changeOfTotals,
  contributionOf,
  holderId,
  type Installment,
  type Position,
} from '@lepta/domain';
import type { Work } from '../core/store/work';

function account(work: Work, before: Position | null, after: Position, schedule?: Installment[]): void {
  const { investorId, macroRating } = after;
  const earlier = before ? contributionOf(before, schedule) : {};
  work.add('summaries', investorId, changeOfTotals(contributionOf(after, schedule), earlier));
  const principal = activePrincipal(after) - activePrincipal(before);
  if (principal !== 0) work.add('wallets', investorId, { principalByMacro: { [macroRating]: principal } });
}

/** Drafts a new position together with its owner's totals. */
export function addPosition(work: Work, position: Position, schedule?: Installment[]): void {
  const { loanId, investorId } = position;
  work.create('positions', position);
  work.set('holders', { id: holderId(loanId, investorId), loanId, investorId });
  account(work, null, position, schedule);
}

/** Drafts the fields that changed, together with the owner's totals. */
export function changePosition(
  work: Work,
  before: Position,
  after: Position,
  schedule?: Installment[],
): void {
  const changed = Object.entries(after).filter(([field, value]) => value !== before[field as keyof Position]);
  work.update('positions', before.id, Object.fromEntries(changed));
  account(work, before, after, schedule);
}
