import type { IssuedLoan, PublishedLoan } from '../loans/model';
import { newLoan } from '../loans/newLoan';
import { rubles, type Kopecks } from '../money';
import type { Position } from '../portfolio/model';
import { openPosition, receiptOf, takeStep } from '../portfolio/position';
import { startServicing } from './events';
import type { LoanChange } from './machine';
import type { LoanTerms } from './schedule';

/** For unit tests. By default 500,000 ₽ at 24% for 3 months from 31 January 2027, as an annuity. */
export function issuedLoan({ issuedAt = '2027-01-31', ...terms }: Partial<LoanTerms> = {}): IssuedLoan {
  const company = { id: 'company', ownerUserId: 'borrower', name: 'ООО «Тёплый хлеб»' };
  const draft = newLoan('loan', company, { amount: rubles(500_000), termMonths: 3, purpose: '' }, 0);
  const offered = { rate: 24, scheduleType: 'annuity', rating: 'BBB', macroRating: 'B' };
  return startServicing({ ...draft, ...offered, ...terms } as PublishedLoan, issuedAt);
}

export const positionIn = (loan: IssuedLoan, amount: Kopecks, lo: Kopecks = 0): Position =>
  openPosition(loan, { id: `at${lo}`, investorId: 'investor', amount, source: 'primary' }, lo, 0);

export const following = (position: Position, { step }: LoanChange, date: string): Position =>
  step ? takeStep(position, step, receiptOf(position, step, date)) : position;
