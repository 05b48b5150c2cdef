import {
  daysOverdue,
  refuse,
  type BadDebt,
  type Day,
  type Kopecks,
  type Loan,
  type LoanFile,
} from '@lepta/domain';
import { borrowerName } from '../core/borrowerName';
import { standingRefusal } from '../core/commands/authorise';
import type { Work } from '../core/store/work';

function badDebtOn(loan: Loan, today: Day): BadDebt | null {
  if (loan.status === 'default') return 'default';
  if (loan.status !== 'repaid' && daysOverdue(loan, today) > 0) return 'arrears';
  return loan.servicing?.lateCharge ? 'late-charge' : null;
}

/** The other loans of the same company or the same representative, on any account. */
async function relatedFiles(work: Work, loanId: string): Promise<LoanFile[]> {
  const file = await work.need('loanFiles', loanId);
  const sharing = (inn: 'companyInn' | 'representativeInn'): Promise<LoanFile[]> =>
    work.list(work.collection('loanFiles').where(inn, '==', file[inn]));
  const files = await Promise.all([sharing('companyInn'), sharing('representativeInn')]);
  const byId = new Map(files.flat().map((each) => [each.id, each]));
  byId.delete(loanId);
  return [...byId.values()];
}

/** What is owed on a loan, or will be with no further look at its terms. */
function debtOn({ status, amount, termsOfferedAt, principalOutstanding }: Loan): Kopecks {
  if (status === 'review') return termsOfferedAt === null ? 0 : amount;
  return status === 'fundraising' || status === 'funded' ? amount : principalOutstanding;
}

/** The principal of each other loan of the same company or representative that is debt, or may become it. */
export async function otherDebts(work: Work, loanId: string): Promise<Map<string, Kopecks>> {
  const files = await relatedFiles(work, loanId);
  await work.load(files.map(({ id }) => ['loans', id]));
  const loans = await Promise.all(files.map(({ id }) => work.need('loans', id)));
  return new Map(loans.filter((loan) => debtOn(loan) > 0).map((loan) => [loan.id, debtOn(loan)]));
}

/** Checked at publication and at each step of the payout, since a borrower may fall behind between any two. */
export async function requireEligibleBorrower(work: Work, loan: Loan): Promise<void> {
  if (standingRefusal(await work.need('users', loan.borrowerId))) refuse({ reason: 'borrower-blocked' });
  const files = await relatedFiles(work, loan.id);
  await work.load(files.map(({ id }) => ['loans', id]));
  for (const { id, reference } of files) {
    const other = await work.need('loans', id);
    const debt = badDebtOn(other, work.today);
    if (!debt) continue;
    const names = { borrower: await borrowerName(work, loan), debtor: await borrowerName(work, other) };
    refuse({ reason: 'borrower-in-debt', debt, ...names, reference });
  }
}
