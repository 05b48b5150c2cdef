import { loansOfBorrower, useList, useSchedules } from '@lepta/client';
import { buildSchedule, isIssued, isRated, monthlyService, sum, type Kopecks } from '@lepta/domain';
import { loadedTogether, type Loadable } from '@lepta/ui';
import { useToday } from '../../../hooks';

/** What a borrower's published loans take a month. One that is not issued yet counts as if it were today. */
export function useLeptaService(borrowerId: string): Loadable<Kopecks> {
  const today = useToday();
  const live = useList(loansOfBorrower(borrowerId, ['fundraising', 'funded', 'active', 'overdue']));
  const current = useSchedules(
    (live.data ?? []).filter(isIssued).map(({ id, servicing }) => ({ loanId: id, ...servicing.standing })),
  );
  return loadedTogether(live, current, (loans, schedules) =>
    sum(
      loans.filter(isRated).map((loan) => {
        const stored = schedules.find(({ loanId }) => loanId === loan.id);
        const installments = stored?.installments ?? buildSchedule({ ...loan, issuedAt: today });
        return monthlyService(installments.slice(loan.servicing?.standing.paidInstallments));
      }),
    ),
  );
}
