import { reservationIn, useDocument } from '@lepta/client';
import type { Position } from '@lepta/domain';
import { Button, Card, commonStrings, DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SavePdfButton } from '@/features/documents/SavePdfButton';
import { portfolioStrings } from '@/features/portfolio/strings';
import { positionStrings } from './strings';

export function PurchaseCard({ position }: { position: Position }): ReactNode {
  const t = useStrings(positionStrings);
  const { money, day } = useFormat();
  const { source, interestBought, loanId, investorId } = position;
  const byHand = useDocument(source === 'auto' ? reservationIn(loanId, investorId) : null).data?.addedByHand;
  const how = position.automatic ? 'automatic' : source;
  return (
    <Card title={t('purchase.title')} gap={4}>
      <DividedList>
        <LabelValueRow label={t('purchase.date')} value={day(position.purchasedAt)} />
        <LabelValueRow label={t('purchase.source')} value={t(`source.${byHand ? 'mixed' : how}`)} />
        {source === 'secondary' && (
          <LabelValueRow label={t('purchase.principal')} value={money(position.principalBought)} />
        )}
        <LabelValueRow label={t('purchase.paid')} value={money(position.purchasePrice)} />
        {!!byHand && <LabelValueRow label={t('purchase.byHand')} value={money(byHand)} />}
        {interestBought > 0 && <LabelValueRow label={t('purchase.interest')} value={money(interestBought)} />}
      </DividedList>
      <SavePdfButton title={t('purchase.contract')} paper={{ kind: 'position', positionId: position.id }} />
    </Card>
  );
}

export function LoanTermsCard({ position }: { position: Position }): ReactNode {
  const { loanId, terms, status, scheduleVersion, monthsLeft } = position;
  const t = useStrings(positionStrings);
  const portfolio = useStrings(portfolioStrings);
  const common = useStrings(commonStrings);
  const { navigate } = useNavigation();
  return (
    <Card title={t('loan.title')} gap={4}>
      <DividedList>
        <LabelValueRow
          testID="nominal-rate"
          label={t('loan.rate')}
          value={portfolio('perYear', { rate: terms.rate })}
        />
        <LabelValueRow
          label={t(scheduleVersion > 1 ? 'loan.termAtIssue' : 'loan.term')}
          value={common('months', { count: terms.termMonths })}
        />
        {status === 'active' && (
          <LabelValueRow testID="installments-left" label={t('loan.left')} value={monthsLeft} />
        )}
        <LabelValueRow label={t('loan.schedule')} value={common(`scheduleType.${terms.scheduleType}`)} />
      </DividedList>
      <Button variant="tinted" title={t('loan.open')} onPress={() => navigate('LoanDetail', { loanId })} />
    </Card>
  );
}
