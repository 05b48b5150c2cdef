import { isOnSchedule, type Instant, type PublishedLoan } from '@lepta/domain';
import {
  Banner,
  Card,
  commonStrings,
  DividedList,
  LabelValueRow,
  Stack,
  Text,
  useUnmaskedFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { AgeRow } from '@/features/business/BusinessCard';
import { BorrowerLinkCard, useBorrowerMark } from '@/features/business/marks';
import { loanDetailStrings } from './strings';
import { useHeadline } from './useHeadline';

function LabelledParagraph({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Stack accessible gap={0}>
      <Text variant="caption" color="faint">
        {label}
      </Text>
      <Text weight="medium">{text}</Text>
    </Stack>
  );
}

/** What an investor judges the risk by. */
export function BorrowerCards({ loan, now }: { loan: PublishedLoan; now: Instant }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const common = useStrings(commonStrings);
  const { compactMoney, percent } = useUnmaskedFormat();
  const asOffered = !useHeadline(loan, now).tone;
  const beside = { loanId: loan.id, businessId: loan.businessId };
  const mark = useBorrowerMark(beside);
  const ratingHolds = asOffered && (mark === null || mark === 'repeat');
  const term = common('months', { count: loan.termMonths });
  const { annualRevenue, annualProfit, debt, yearsInBusiness } = loan.financials;
  return (
    <>
      <BorrowerLinkCard {...beside} />
      <Card title={t('about.title')}>
        <LabelledParagraph label={t('borrower')} text={loan.companyName} />
        {!asOffered && (
          <LabelledParagraph
            label={t('about.terms')}
            text={`${percent(loan.rate)} ${t('hero.caption', { term })}`}
          />
        )}
        {ratingHolds ? (
          <LabelledParagraph
            label={t('about.rating')}
            text={`${loan.rating} · ${t(`about.risk.${loan.macroRating}`)}`}
          />
        ) : (
          <LabelledParagraph label={t('about.firstRating')} text={loan.rating} />
        )}
        <LabelledParagraph
          label={t('about.scheduleType')}
          text={common(`scheduleType.${loan.scheduleType}`)}
        />
        {loan.lateChargeRate > 0 && (
          <LabelledParagraph
            label={t('about.lateCharge')}
            text={t('about.lateChargeRate', { rate: loan.lateChargeRate })}
          />
        )}
        <LabelledParagraph
          label={t('about.collateral')}
          text={loan.collateralNote || t('about.noCollateral')}
        />
        <LabelledParagraph label={t('about.purpose')} text={loan.purpose} />
      </Card>
      <Card gap={4} title={t('financials.title')}>
        <DividedList>
          <LabelValueRow label={t('financials.revenue')} value={compactMoney(annualRevenue)} />
          <LabelValueRow
            label={t('financials.profit')}
            value={compactMoney(annualProfit)}
            color={annualProfit < 0 ? 'error' : 'text'}
          />
          <LabelValueRow label={t('financials.debt')} value={compactMoney(debt)} />
          <AgeRow years={yearsInBusiness} />
        </DividedList>
      </Card>
      {(asOffered || isOnSchedule(loan)) && <Banner tone="warning" message={t('about.warning')} />}
    </>
  );
}
