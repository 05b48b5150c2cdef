import { businessIdOf } from '../businesses/model';
import type { Instant } from '../calendar';
import type { Company } from '../identity/model';
import { publicName } from '../identity/proprietor';
import type { Loan } from './model';

/** A draft, which staff have yet to see. */
export const newLoan = (
  id: string,
  company: Pick<Company, 'id' | 'ownerUserId' | 'name' | 'firstAccountId'>,
  request: Pick<Loan, 'amount' | 'termMonths' | 'purpose'>,
  now: Instant,
): Loan => ({
  id,
  companyId: company.id,
  borrowerId: company.ownerUserId,
  businessId: businessIdOf(company),
  companyName: publicName(company.name),
  ...request,
  status: 'draft',
  rate: null,
  rating: null,
  macroRating: null,
  scheduleType: null,
  collateralNote: null,
  financials: null,
  fee: 0,
  lateChargeRate: 0,
  raised: 0,
  investorsCount: 0,
  createdAt: now,
  termsOfferedAt: null,
  termsAcceptedAt: null,
  rejectReason: null,
  publishedAt: null,
  fundraisingEndsAt: null,
  fundedAt: null,
  cancelledBecause: null,
  payoutId: null,
  issuedAt: null,
  cohortYear: null,
  principalOutstanding: 0,
  nextDueDate: null,
  servicing: null,
});
