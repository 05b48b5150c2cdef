import type { Day } from '../calendar';
import { isOnSchedule } from '../servicing/debt';
import { isOnOffer, type Restructuring } from '../servicing/restructuring';
import type { Loan, LoanFile } from './model';
import { canChangePayoutAccount, stageOf } from './progress';
import { openQuestions } from './questions';

/** What a loan can ask of its borrower, the most pressing first. */
const NEEDS = [
  'arrears',
  'payout-failed',
  'due',
  'restructuring',
  'question',
  'terms',
  'late-charge',
] as const;
type Need = (typeof NEEDS)[number];

export interface LoanInNeed {
  loan: Loan;
  need: Need;
}

interface Circumstances {
  files: readonly Pick<LoanFile, 'id' | 'payoutFailure' | 'questions'>[];
  talks: readonly Restructuring[];
  today: Day;
}

function hasUnpaidDue({ nextDueDate, servicing }: Loan, today: Day): boolean {
  if (!nextDueDate || !servicing || today < nextDueDate) return false;
  // Until the loan is revised on its due date, money waiting may yet pay the installment.
  return servicing.waiting === 0 || servicing.reviseOn !== nextDueDate;
}

function needOf(loan: Loan, { files, talks, today }: Circumstances): Need | undefined {
  const { id, servicing } = loan;
  const isDue = hasUnpaidDue(loan, today);
  const holds: Record<Need, boolean> = {
    arrears: loan.status === 'default' || (isDue && (servicing?.payBy ?? today) < today),
    'payout-failed':
      canChangePayoutAccount(loan) && files.some((file) => file.id === id && file.payoutFailure),
    due: isDue,
    restructuring: isOnSchedule(loan) && talks.some((each) => each.id === id && isOnOffer(each, today)),
    question: files.some((file) => file.id === id && openQuestions(loan, file).length > 0),
    terms: stageOf(loan) === 'offered',
    'late-charge': !!servicing?.lateCharge,
  };
  return NEEDS.find((need) => holds[need]);
}

/** The loans that wait for their borrower's move, the most pressing first. */
export function loansInNeed(loans: readonly Loan[], circumstances: Circumstances): LoanInNeed[] {
  return NEEDS.flatMap((need) =>
    loans.filter((loan) => needOf(loan, circumstances) === need).map((loan) => ({ loan, need })),
  );
}
