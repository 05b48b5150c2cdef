import { daysOverdue, isIssued, shortCompanyName, type Day, type Loan } from '@lepta/domain';
import { commonStrings, LoanStatusBadge, RatingBadge, useFormat, useStrings } from '@lepta/ui';
import { CaptionedCell, listed, type Column } from '../../components';
import { useToday } from '../../hooks';
import { loanFieldStrings } from './strings';

type Name =
  | 'borrower'
  | 'status'
  | 'rating'
  | 'amount'
  | 'rate'
  | 'outstanding'
  | 'appliedAt'
  | 'issuedAt'
  | 'payBy'
  | 'daysOverdue';

export function useLoanColumns(): Record<Name, Column<Loan>> {
  const t = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const today = useToday();
  const day = (date: Day | null): string | null => date && format.numericDay(date);
  const markOf = ({ servicing }: Loan): string => (servicing?.standing.restructured ? t('restructured') : '');
  return {
    borrower: { title: t('borrower'), value: (loan) => shortCompanyName(loan.companyName) },
    status: {
      title: t('status'),
      value: (loan) => listed(common(`loanStatus.${loan.status}`), markOf(loan)),
      cell: (loan) => (
        <CaptionedCell caption={markOf(loan)}>
          <LoanStatusBadge status={loan.status} />
        </CaptionedCell>
      ),
    },
    rating: {
      title: t('rating'),
      value: (loan) => loan.rating,
      cell: ({ rating }) => (rating ? <RatingBadge rating={rating} /> : '—'),
    },
    amount: { title: t('amount'), kind: 'money', sortBy: 'amount', value: (loan) => loan.amount },
    rate: {
      title: t('rate'),
      kind: 'number',
      sortBy: 'rate',
      value: ({ rate }) => rate && format.percent(rate),
    },
    outstanding: {
      title: t('outstanding'),
      kind: 'money',
      sortBy: 'principalOutstanding',
      value: (loan) => (isIssued(loan) ? loan.principalOutstanding : null),
    },
    appliedAt: { title: t('appliedAt'), kind: 'code', value: (loan) => format.numericDay(loan.createdAt) },
    issuedAt: { title: t('issuedAt'), kind: 'code', value: (loan) => day(loan.issuedAt) },
    payBy: { title: t('payBy'), kind: 'code', value: (loan) => day(loan.servicing?.payBy ?? null) },
    daysOverdue: {
      title: t('daysOverdue'),
      kind: 'number',
      value: (loan) => daysOverdue(loan, today) || null,
    },
  };
}
