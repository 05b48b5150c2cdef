import { loanFileOf, useDocument } from '@lepta/client';
import { isRated, type Loan } from '@lepta/domain';
import { Card, commonStrings, Fact, Ruled, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { loanFieldStrings, loanStrings } from './strings';

export function TermsCard({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const rated = isRated(loan);
  return (
    <Card flex gap={4} title={useStrings(loanStrings)('terms')}>
      <Ruled>
        <Fact label={t('amount')} value={format.money(loan.amount)} />
        <Fact label={t('term')} value={common('months', { count: loan.termMonths })} />
        {rated && <Fact label={t('rate')} value={format.percent(loan.rate)} />}
        {rated && <Fact label={t('scheduleType')} value={common(`scheduleType.${loan.scheduleType}`)} />}
        {rated && <Fact label={t('collateralNote')} value={loan.collateralNote ?? '—'} />}
        {loan.termsAcceptedAt !== null && <Fact label={t('fee')} value={format.money(loan.fee)} />}
        {loan.issuedAt !== null && <Fact label={t('issuedAt')} value={format.day(loan.issuedAt)} />}
      </Ruled>
    </Card>
  );
}

export function BorrowerCard({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanFieldStrings);
  const format = useFormat();
  const file = useDocument(loanFileOf(loan.id)).data;
  const account = file?.payoutAccount;
  return (
    <Card flex gap={4} title={t('borrower')}>
      <Ruled>
        <Fact
          label={t('company')}
          value={<Link to={['Client', { userId: loan.borrowerId }]}>{loan.companyName}</Link>}
        />
        <Fact label={t('inn')} value={file?.companyInn ?? '—'} />
        <Fact label={t('appliedAt')} value={format.dateTime(loan.createdAt)} />
        <Fact label={t('reference')} value={file?.reference ?? '—'} />
        {account && <Fact label={t('payoutAccount')} value={account.account} />}
        {account && <Fact label={t('bank')} value={`${account.bankName}, ${account.bik}`} />}
      </Ruled>
    </Card>
  );
}
