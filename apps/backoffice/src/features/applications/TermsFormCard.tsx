import {
  offerTermsForm,
  RATINGS,
  SCHEDULE_TYPES,
  type CashFlow,
  type Loan,
  type LoanFile,
} from '@lepta/domain';
import {
  Banner,
  Button,
  Card,
  commonStrings,
  declaredStrings,
  FailureBanner,
  type Format,
  FormChoice,
  FormMoney,
  FormPercent,
  FormText,
  Grid,
  Row,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { ConflictNotice, Form } from '../../components';
import { useCommandForm, useStaff } from '../../hooks';
import { loanFieldStrings } from '../loans/strings';
import { applicationsStrings } from './strings';
import { TermsPreview } from './TermsPreview';
import { termsSeen } from './termsSeen';
import { UnderstatedDebt } from './UnderstatedDebt';

interface TermsFormCardProps {
  loan: Loan;
  file: LoanFile;
  analysis: CashFlow | null;
}

function asTyped(
  { amount, termMonths, rating, rate, scheduleType, collateralNote, financials: offered }: Loan,
  { declared }: LoanFile,
  format: Format,
): Partial<z.input<ReturnType<typeof offerTermsForm>>> {
  const financials = offered ?? declared;
  const text = (value: number | null | undefined, unit = 1): string =>
    typeof value === 'number' ? format.number(value / unit, 2) : '';
  return {
    amount: format.typedMoney(amount),
    termMonths: text(termMonths),
    rating: rating ?? undefined,
    rate: text(rate),
    scheduleType: scheduleType ?? 'annuity',
    collateralNote: collateralNote ?? '',
    financials: {
      annualRevenue: text(financials?.annualRevenue, 100),
      annualProfit: text(financials?.annualProfit, 100),
      debt: text(financials?.debt, 100),
      yearsInBusiness: text(financials?.yearsInBusiness),
    },
  };
}

export function TermsFormCard({ loan, file, analysis }: TermsFormCardProps): ReactNode {
  const t = useStrings(applicationsStrings);
  const field = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const declared = useStrings(declaredStrings);
  const isFirst = loan.termsOfferedAt === null;
  const { form, submit, conflict, canSubmit, busy, error } = useCommandForm({
    command: 'offerTerms',
    schema: offerTermsForm(file.asked),
    defaults: asTyped(loan, file, useFormat()),
    input: (terms) => ({ loanId: loan.id, ...terms }),
    seen: termsSeen(loan),
    editing: {
      // Terms typed but not sent outlast a look at the borrower or at another application.
      draftKey: [useStaff().id, loan.id].join(),
      describe: ({ amount, termMonths, rating, scheduleType, rate, financials, collateralNote }) => ({
        [t('amount')]: amount,
        [t('termMonths')]: termMonths,
        [field('rating')]: rating,
        [field('scheduleType')]: common(`scheduleType.${scheduleType}`),
        [t('rate')]: rate,
        [declared('field.yearsInBusiness')]: financials.yearsInBusiness,
        [declared('field.annualRevenue')]: financials.annualRevenue,
        [declared('field.annualProfit')]: financials.annualProfit,
        [declared('field.debt')]: financials.debt,
        [field('collateralNote')]: collateralNote ?? '',
      }),
    },
    ready: ({ isDirty }) => isFirst || isDirty,
    done: t('offered'),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const typed = useWatch({ control });

  return (
    <Card title={t('terms')} subtitle={t('termsHint')}>
      <Form onSubmit={submit}>
        <FormMoney control={control} name="amount" label={t('amount')} hint={t('amountHint', file.asked)} />
        <Grid minWidth={120} gap={16}>
          <FormText control={control} name="termMonths" inputMode="numeric" label={t('termMonths')} />
          <FormPercent control={control} name="rate" label={t('rate')} />
        </Grid>
        <FormChoice
          control={control}
          name="scheduleType"
          label={field('scheduleType')}
          options={SCHEDULE_TYPES.map((value) => ({ value, label: common(`scheduleType.${value}`) }))}
        />
        <TermsPreview loan={loan} file={file} analysis={analysis} typed={typed} changed={isDirty} />
        <FormChoice
          control={control}
          name="rating"
          label={field('rating')}
          options={RATINGS.map((value) => ({ value, label: value }))}
        />
        <FormText
          control={control}
          name="collateralNote"
          label={field('collateralNote')}
          hint={t('collateralHint')}
        />
        <Grid minWidth={200} gap={16}>
          <FormMoney
            control={control}
            name="financials.annualRevenue"
            label={declared('field.annualRevenue')}
          />
          <FormMoney
            control={control}
            name="financials.annualProfit"
            label={declared('field.annualProfit')}
            hint={t('profitHint')}
          />
          <FormMoney control={control} name="financials.debt" label={declared('field.debt')} />
          <FormText
            control={control}
            name="financials.yearsInBusiness"
            inputMode="numeric"
            label={declared('field.yearsInBusiness')}
          />
        </Grid>
        <UnderstatedDebt borrowerId={loan.borrowerId} typed={typed.financials?.debt} />
        {isDirty && loan.termsAcceptedAt !== null && <Banner tone="warning" message={t('acceptAgain')} />}
        <ConflictNotice conflict={conflict} />
        <FailureBanner error={error} />
        <Row>
          <Button
            variant={isFirst ? 'filled' : 'tinted'}
            title={t(isFirst ? 'offer' : 'offerAgain')}
            disabled={!canSubmit}
            loading={busy}
            onPress={submit}
          />
        </Row>
      </Form>
    </Card>
  );
}
