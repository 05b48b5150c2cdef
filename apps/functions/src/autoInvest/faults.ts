import assert from 'node:assert';
import { MACRO_RATINGS, type AutoInvestTask, type PublishedLoan } from '@lepta/domain';
import { isRecordFault } from '../core/jobs/faults';
import type { JobOf } from '../core/jobs/handler';
import { setAside } from '../core/jobs/setAside';
import type { Context } from '../core/services';
import type { Reader } from '../core/store/store';

/** Throws if the loan lacks something that every order needs of it. */
export async function requireSoundLoan(reader: Reader, loanId: string): Promise<void> {
  const { amount, raised, investorsCount, rate, termMonths, macroRating, companyName, businessId } =
    (await reader.need('loans', loanId)) as PublishedLoan;
  await reader.need('loanFiles', loanId);
  assert(
    [amount, raised, investorsCount, termMonths].every(Number.isSafeInteger) && Number.isFinite(rate),
    'A figure of the loan is not a number',
  );
  assert(
    MACRO_RATINGS.includes(macroRating) && companyName && businessId,
    'The loan lacks its rating or its borrower',
  );
}

export async function setInvestorAside(
  context: Context,
  job: JobOf<unknown>,
  investorId: string,
  fault: unknown,
): Promise<void> {
  const name = (await context.store.get('users', investorId))?.displayName ?? undefined;
  await setAside(
    context,
    job,
    { collection: 'autoInvestSettings', recordId: investorId, userId: investorId, name },
    fault,
  );
}

/** Sets aside whichever is at fault for a failed order, so that one damaged loan is not blamed on every investor. */
export async function setOrderAside(
  context: Context,
  job: JobOf<AutoInvestTask>,
  { loan, investorId }: { loan: PublishedLoan; investorId: string },
  fault: unknown,
): Promise<'loan' | 'investor'> {
  if (!isRecordFault(fault)) throw fault;
  try {
    await requireSoundLoan(context.store, loan.id);
  } catch (error) {
    if (!isRecordFault(error)) throw error;
    const facts = {
      collection: 'loans',
      recordId: loan.id,
      loanId: loan.id,
      name: loan.companyName,
    } as const;
    // An investor's retry does not fail for the loan's sake.
    await setAside(context, { ...job, retrying: undefined }, facts, error);
    return 'loan';
  }
  await setInvestorAside(context, job, investorId, fault);
  return 'investor';
}
