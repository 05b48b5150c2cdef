import { operatorSettings, useDocument } from '@lepta/client';
import {
  allInRate,
  feeOf,
  loanCost,
  offerTermsForm,
  originationFee,
  tariffOf,
  type CashFlow,
  type Loan,
  type LoanFile,
} from '@lepta/domain';
import { DividedList, LabelValueRow, Stack, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks';
import { loanFieldStrings } from '../loans/strings';
import { CoverPanel } from './analysis/CoverPanel';
import { applicationsStrings } from './strings';

interface TermsPreviewProps {
  loan: Loan;
  file: LoanFile;
  analysis: CashFlow | null;
  typed: unknown;
  /** New terms give up the fee that was accepted with the old ones. */
  changed: boolean;
}

/** Whether the borrower could pay the terms typed so far, and what they would cost. */
export function TermsPreview({ loan, file, analysis, typed, changed }: TermsPreviewProps): ReactNode {
  const t = useStrings(applicationsStrings);
  const field = useStrings(loanFieldStrings);
  const { money, percent } = useFormat();
  const issuedAt = useToday();
  const tariff = tariffOf(useDocument(operatorSettings()).data ?? null);
  const terms = offerTermsForm(file.asked)
    .pick({ amount: true, termMonths: true, rate: true, scheduleType: true })
    .safeParse(typed).data;
  const cost = terms && loanCost({ ...terms, issuedAt });
  const fee = terms && changed ? originationFee(terms.amount, tariff) : feeOf(loan, tariff);
  return (
    <Stack gap={4}>
      <CoverPanel borrowerId={loan.borrowerId} analysis={analysis} schedule={cost?.schedule} />
      {cost && (
        <DividedList>
          <LabelValueRow label={t('firstPayment')} value={money(cost.firstPayment)} />
          <LabelValueRow label={t('lastPayment')} value={money(cost.lastPayment)} />
          <LabelValueRow label={field('interest')} value={money(cost.interest)} />
          <LabelValueRow label={field('fee')} value={money(fee)} />
          <LabelValueRow label={t('allInRate')} value={percent(allInRate({ ...terms, fee }))} />
        </DividedList>
      )}
    </Stack>
  );
}
