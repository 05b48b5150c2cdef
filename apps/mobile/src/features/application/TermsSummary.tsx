import { allInRate, loanCost, type TermsQuote } from '@lepta/domain';
import {
  Button,
  Card,
  commonStrings,
  DividedList,
  FigureTile,
  Hero,
  LabelValueRow,
  RatingBadge,
  Sheet,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { InstallmentList } from '@/features/myLoan/InstallmentList';
import { TermTiles } from '@/features/myLoan/TermTiles';
import { useToday } from '@/hooks';
import { applicationStrings } from './strings';

/** What the borrower gets, and what it costs. */
export function TermsSummary({ terms }: { terms: TermsQuote }): ReactNode {
  const t = useStrings(applicationStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const cost = loanCost({ ...terms, issuedAt: useToday() });
  const [scheduleOpen, setScheduleOpen] = useState(false);
  return (
    <>
      <Hero testID="terms-payout" label={t('payout')} value={format.money(terms.payout)}>
        <TermTiles termMonths={terms.termMonths} rate={terms.rate} />
        <FigureTile
          testID="all-in"
          label={t('allIn')}
          value={format.percent(allInRate(terms))}
          caption={t(terms.fee > 0 ? 'allInHint' : 'noFee')}
        />
      </Hero>
      <Card rows>
        <DividedList>
          <LabelValueRow label={t('amount')} value={format.money(terms.amount)} />
          <LabelValueRow label={t('fee')} value={format.money(terms.fee)} />
          <LabelValueRow label={t('lateCharge')} value={t('perDay', { rate: terms.lateChargeRate })} />
          <LabelValueRow label={t('rating')} value={<RatingBadge rating={terms.rating} />} />
          <LabelValueRow label={t('collateral')} value={terms.collateralNote ?? t('noCollateral')} />
        </DividedList>
      </Card>
      <Card title={t('scheduleType')} subtitle={common(`scheduleType.${terms.scheduleType}`)}>
        <DividedList>
          <LabelValueRow label={t('terms.firstPayment')} value={format.money(cost.firstPayment)} />
          <LabelValueRow label={t('terms.lastPayment')} value={format.money(cost.lastPayment)} />
          <LabelValueRow label={t('interest')} value={format.money(cost.interest)} />
          <LabelValueRow strong label={t('total')} value={format.money(cost.total)} />
        </DividedList>
        <Button variant="tinted" title={t('terms.schedule')} onPress={() => setScheduleOpen(true)} />
      </Card>
      <Sheet visible={scheduleOpen} title={t('terms.schedule')} onClose={() => setScheduleOpen(false)}>
        <Text color="secondary">{t('terms.scheduleNote')}</Text>
        <InstallmentList installments={cost.schedule} />
      </Sheet>
    </>
  );
}
