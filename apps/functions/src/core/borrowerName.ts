import { isNameWithheld, type Loan } from '@lepta/domain';
import type { Reader } from './store/store';

/**
 * The name that a sole proprietor's loan withholds, or any other loan's own. It is for what only staff, the borrower
 * or an approved investor gets.
 */
export async function borrowerName(reader: Reader, loan: Pick<Loan, 'id' | 'companyName'>): Promise<string> {
  if (!isNameWithheld(loan)) return loan.companyName;
  const { companyId } = await reader.need('loans', loan.id);
  return (await reader.need('companies', companyId)).name;
}
