import { loansOfBorrower, useList } from '@lepta/client';
import { rublesOrZeroInput, sum } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { applicationsStrings } from './strings';

/** Warns if the debt that investors will read is less than the borrower owes here alone. */
export function UnderstatedDebt({ borrowerId, typed }: { borrowerId: string; typed?: string }): ReactNode {
  const t = useStrings(applicationsStrings);
  const loans = useList(loansOfBorrower(borrowerId, ['active', 'overdue', 'default'])).data ?? [];
  const owed = sum(loans.map(({ principalOutstanding }) => principalOutstanding));
  const debt = rublesOrZeroInput.safeParse(typed).data ?? owed;
  return debt < owed && <Banner tone="warning" message={t('understatedDebt', { owed })} />;
}
