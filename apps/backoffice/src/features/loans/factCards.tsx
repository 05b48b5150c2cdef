import { loanFileOf, useDocument } from '@lepta/client';
import { isRated, type Loan } from '@lepta/domain';
import { Card, commonStrings, DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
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
      <DividedList>
        <LabelValueRow label={t('amount')} value={format.money(loan.amount)} />
        <LabelValueRow label={t('term')} value={common('months', { count: loan.termMonths })} />
        {rated && <LabelValueRow label={t('rate')} value={format.percent(loan.rate)} />}
        {rated && (
          <LabelValueRow label={t('scheduleType')} value={common(`scheduleType.${loan.scheduleType}`)} />
        )}
        {rated && <LabelValueRow label={t('collateralNote')} value={loan.collateralNote ?? '—'} />}
        {loan.termsAcceptedAt !== null && <LabelValueRow label={t('fee')} value={format.money(loan.fee)} />}
        {loan.termsAcceptedAt !== null && (
          <LabelValueRow
            label={t('lateChargeRate')}
            value={loan.lateChargeRate > 0 ? format.percent(loan.lateChargeRate, 4) : '—'}
          />
        )}
        {loan.issuedAt !== null && <LabelValueRow label={t('issuedAt')} value={format.day(loan.issuedAt)} />}
      </DividedList>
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
      <DividedList>
        <LabelValueRow
          label={t('company')}
          value={<Link to={['Client', { userId: loan.borrowerId }]}>{loan.companyName}</Link>}
        />
        <LabelValueRow label={t('inn')} value={file?.companyInn ?? '—'} />
        <LabelValueRow label={t('appliedAt')} value={format.dateTime(loan.createdAt)} />
        <LabelValueRow label={t('reference')} value={file?.reference ?? '—'} />
        {account && <LabelValueRow label={t('payoutAccount')} value={account.account} />}
        {account && <LabelValueRow label={t('bank')} value={`${account.bankName}, ${account.bik}`} />}
      </DividedList>
    </Card>
  );
}
