import type { Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import { shareOf, smallestPrincipalStep, type Slice } from './slices';
import type { DebtParts, LoanState } from './state';

/** All the principal that a loan's holders have been given. */
export interface PrincipalGiven {
  /** Shared out as one running total. */
  principalPaid: Kopecks;
  /** Sums too small to join that total, given once collection had ended. Each was shared out by itself. */
  remnants: Kopecks[];
}

/** All that a loan's holders have been given. It never falls: holders give nothing back. */
export interface Given extends PrincipalGiven {
  interest: Kopecks;
  charge: Kopecks;
}

export const NOTHING_GIVEN: Given = { principalPaid: 0, remnants: [], interest: 0, charge: 0 };

/** How far along its schedule a loan is, for its holders. With that schedule it gives all that is still to come. */
export interface Standing {
  scheduleVersion: number;
  /** Of that version. */
  paidInstallments: number;
  monthsLeft: number;
  nextDueDate: Day | null;
  /** What holders have had beyond what the borrower has paid. Principal that is held back is negative. */
  ahead: {
    principal: Kopecks;
    interest: Kopecks;
    /** Only where a correction has brought back a loan that has some: a slice cannot be split without them. */
    remnants?: Kopecks[];
  };
  restructured: boolean;
}

export const standingOf = (from: Standing): Standing => ({
  scheduleVersion: from.scheduleVersion,
  paidInstallments: from.paidInstallments,
  monthsLeft: from.monthsLeft,
  nextDueDate: from.nextDueDate,
  ahead: from.ahead,
  restructured: from.restructured,
});

export const principalShare = (
  { principalPaid, remnants }: PrincipalGiven,
  slice: Slice,
  loanAmount: Kopecks,
): Kopecks => sum([principalPaid, ...remnants].map((each) => shareOf(each, slice, loanAmount)));

/** What holders have once the borrower has repaid this much. A step too small to share is held for the next. */
export function principalToGive(
  given: PrincipalGiven,
  repaid: Kopecks,
  loanAmount: Kopecks,
  isLastChance = false,
): PrincipalGiven {
  const { principalPaid, remnants } = given;
  const step = repaid - principalPaid - sum(remnants);
  // Each remnant may have rounded a slice up by a kopeck, which a step of this size outweighs.
  const safe = (1 + remnants.length) * smallestPrincipalStep(loanAmount);
  if (repaid === loanAmount || step >= safe) return { principalPaid: repaid, remnants: [] };
  const isRemnant = isLastChance && step > 0 && loanAmount - repaid >= safe;
  return { principalPaid, remnants: isRemnant ? [...remnants, step] : remnants };
}

export const paidByBorrower = ({ applied }: Pick<LoanState, 'applied'>): DebtParts => ({
  principal: sum(applied.map(({ principal }) => principal)),
  interest: sum(applied.map(({ interest }) => interest)),
  charge: sum(applied.map(({ charge }) => charge)),
});

export function givenAfter(given: Given, state: LoanState, loanAmount: Kopecks): Given {
  const paid = paidByBorrower(state);
  return {
    ...principalToGive(given, paid.principal, loanAmount, state.collectionEndedAt !== null),
    interest: Math.max(given.interest, paid.interest),
    charge: Math.max(given.charge, paid.charge),
  };
}

export const partsGiven = ({ principalPaid, remnants, interest, charge }: Given): DebtParts => ({
  principal: principalPaid + sum(remnants),
  interest,
  charge,
});

export const partsLess = (parts: DebtParts, less: DebtParts): DebtParts => ({
  principal: parts.principal - less.principal,
  interest: parts.interest - less.interest,
  charge: parts.charge - less.charge,
});

/** The borrower's payments of interest, as far as they pass what holders have had. Each is shared out by itself. */
export function interestToGive(given: Given, { applied }: LoanState): Kopecks[] {
  let paid = 0;
  return applied.flatMap(({ interest }) => {
    paid += interest;
    const fresh = Math.min(interest, paid - given.interest);
    return fresh > 0 ? fresh : [];
  });
}
