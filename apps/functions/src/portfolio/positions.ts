import {
  activePrincipal,
  BUILT_IN_CALENDAR,
  changeOfTotals,
  contributionOf,
  holderId,
  monthEndsOf,
  valuationOn,
  type Day,
  type Position,
  type ScheduledPosition,
  type Valuation,
  type WorkingCalendar,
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

/**
 * Drafts the fields that changed and the month ends that have passed, together with the owner's totals. The
 * calendar matters only to a position that was overdue.
 */
export function changePosition(
  work: Work,
  before: ScheduledPosition,
  after: ScheduledPosition,
  calendar: WorkingCalendar = BUILT_IN_CALENDAR,
): void {
  const valueOn = (date: Day): Valuation => valuationOn(before.position, before.schedule, date, calendar);
  const position = { ...after.position, ...monthEndsOf(before.position, work.today, valueOn) };
  const changed = Object.entries(position).filter(
    ([field, value]) => value !== before.position[field as keyof Position],
  );
  work.update('positions', before.position.id, Object.fromEntries(changed));
  account(work, before, { ...after, position });
}
