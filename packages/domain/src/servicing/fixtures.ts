import type { Day } from '../calendar';
import type { PublishedLoan } from '../loans/model';
import { newLoan } from '../loans/newLoan';
import { rubles, type Kopecks } from '../money';
import type { Position } from '../portfolio/model';
import { openPosition, receiptOf, takeStep } from '../portfolio/position';
import { BUILT_IN_CALENDAR } from '../workingDays';
import type { LoanEvent } from './events';
import { recordsAtIssue } from './records';
import { reviseLoan, type Revision } from './revision';
import type { ServicingTerms } from './state';

/** For unit tests. By default 500,000 ₽ at 24% for 3 months from 31 January 2027, as an annuity. */
export function issuedLoan({ issuedAt = '2027-01-31', ...terms }: Partial<ServicingTerms> = {}): Revision {
  const company = { id: 'company', ownerUserId: 'borrower', name: 'ООО «Тёплый хлеб»' };
  const draft = newLoan('loan', company, { amount: rubles(500_000), termMonths: 3, purpose: '' }, 0);
  const offered = { rate: 24, scheduleType: 'annuity', rating: 'BBB', macroRating: 'B' };
  const loan = { ...draft, ...offered, ...terms } as PublishedLoan;
  return reviseLoan(recordsAtIssue(loan, issuedAt, BUILT_IN_CALENDAR), {}, issuedAt);
}

export const later = ({ records }: Revision, today: Day, ...events: LoanEvent[]): Revision =>
  reviseLoan(records, { events: [...records.journal.events, ...events] }, today);

export const paying = (loan: Revision, amount: Kopecks, date: Day): Revision =>
  later(loan, date, { kind: 'payment', date, amount });

export const positionIn = ({ records }: Revision, amount: Kopecks, lo: Kopecks = 0): Position =>
  openPosition(records.loan, { id: `at${lo}`, investorId: 'investor', amount, source: 'primary' }, lo, 0);

export const following = (position: Position, { step, state }: Revision): Position =>
  step ? takeStep(position, step, receiptOf(position, step, state.today)) : position;
