import {
  activePrincipal,
  changeOfTotals,
  contributionOf,
  holderId,
  type Position,
  type ScheduledPosition,
} from '@lepta/domain';
import type { Work } from '../core/store/work';

function account(
  work: Work,
  before: ScheduledPosition | null,
  { position, schedule }: ScheduledPosition,
): void {
  const { investorId, macroRating } = position;
  const earlier = before ? contributionOf(before.position, before.schedule) : {};
  work.add('summaries', investorId, changeOfTotals(contributionOf(position, schedule), earlier));
  const principal = activePrincipal(position) - activePrincipal(before?.position ?? null);
  if (principal !== 0) work.add('wallets', investorId, { principalByMacro: { [macroRating]: principal } });
}

/** Drafts a new position together with its owner's totals. */
export function addPosition(work: Work, added: ScheduledPosition): void {
  const { loanId, investorId } = added.position;
  work.create('positions', added.position);
  work.set('holders', { id: holderId(loanId, investorId), loanId, investorId });
  account(work, null, added);
}

/** Drafts the fields that changed, together with the owner's totals. */
export function changePosition(work: Work, before: ScheduledPosition, after: ScheduledPosition): void {
  const changed = Object.entries(after.position).filter(
    ([field, value]) => value !== before.position[field as keyof Position],
  );
  work.update('positions', before.position.id, Object.fromEntries(changed));
  account(work, before, after);
}
