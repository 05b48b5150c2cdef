import { operatorSettings, useDocument } from '@lepta/client';
import { feeOf, loanCost, RATINGS, SCHEDULE_TYPES, tariffOf, termsForm, type Loan } from '@lepta/domain';
import {
  Banner,
  Button,
  Card,
  commonStrings,
  FailureBanner,
  FigureTile,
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
import { useCommandForm, useStaff, useToday } from '../../hooks';
import { loanFieldStrings } from '../loans/strings';
import { applicationsStrings } from './strings';
import { termsSeen } from './termsSeen';

const pricing = termsForm.pick({ rate: true, scheduleType: true });

function asTyped(
  { rating, rate, scheduleType, collateralNote, financials }: Loan,
  format: Format,
): Partial<z.input<typeof termsForm>> {
  const text = (value: number | null | undefined, unit = 1): string =>
    typeof value === 'number' ? format.number(value / unit, 2) : '';
  return {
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

/** What the terms typed so far would cost the borrower. */
function CostPreview({ loan, typed }: { loan: Loan; typed: unknown }): ReactNode {
  const t = useStrings(applicationsStrings);
  const field = useStrings(loanFieldStrings);
  const { money } = useFormat();
  const issuedAt = useToday();
  const tariff = tariffOf(useDocument(operatorSettings()).data ?? null);
  const priced = pricing.safeParse(typed).data;
  const cost = priced && loanCost({ ...loan, ...priced, issuedAt });
  return (
    <Grid>
      <FigureTile label={t('firstPayment')} value={cost ? money(cost.firstPayment) : '—'} />
      <FigureTile label={t('lastPayment')} value={cost ? money(cost.lastPayment) : '—'} />
      <FigureTile label={field('interest')} value={cost ? money(cost.interest) : '—'} />
      <FigureTile label={field('fee')} value={money(feeOf(loan, tariff))} />
    </Grid>
  );
}

export function TermsFormCard({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(applicationsStrings);
  const field = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const isFirst = loan.termsOfferedAt === null;
  const { form, submit, conflict, canSubmit, busy, error } = useCommandForm({
    command: 'offerTerms',
    schema: termsForm,
    defaults: asTyped(loan, useFormat()),
    input: (terms) => ({ loanId: loan.id, ...terms }),
    seen: termsSeen(loan),
    editing: {
      // Terms typed but not sent outlast a look at the borrower or at another application.
      draftKey: [useStaff().id, loan.id].join(),
      describe: ({ rating, scheduleType, rate, financials, collateralNote }) => ({
        [field('rating')]: rating,
        [field('scheduleType')]: common(`scheduleType.${scheduleType}`),
        [t('rate')]: rate,
        [t('yearsInBusiness')]: financials.yearsInBusiness,
        [t('annualRevenue')]: financials.annualRevenue,
        [t('annualProfit')]: financials.annualProfit,
        [t('debt')]: financials.debt,
        [field('collateralNote')]: collateralNote ?? '',
      }),
    },
    ready: ({ isDirty }) => isFirst || isDirty,
    done: t('offered'),
  });
  const { control } = form;
  const { isDirty } = form.formState;

  return (
    <Card title={t('terms')} subtitle={t('termsHint')}>
      <Form onSubmit={submit}>
        <FormChoice
          control={control}
          name="rating"
          label={field('rating')}
          options={RATINGS.map((value) => ({ value, label: value }))}
        />
        <FormChoice
          control={control}
          name="scheduleType"
          label={field('scheduleType')}
          options={SCHEDULE_TYPES.map((value) => ({ value, label: common(`scheduleType.${value}`) }))}
        />
        <Grid minWidth={260} gap={16}>
          <FormPercent control={control} name="rate" label={t('rate')} />
          <FormText
            control={control}
            name="financials.yearsInBusiness"
            inputMode="numeric"
            label={t('yearsInBusiness')}
          />
        </Grid>
        <Grid minWidth={180} gap={16}>
          <FormMoney control={control} name="financials.annualRevenue" label={t('annualRevenue')} />
          <FormMoney
            control={control}
            name="financials.annualProfit"
            label={t('annualProfit')}
            hint={t('profitHint')}
          />
          <FormMoney control={control} name="financials.debt" label={t('debt')} />
        </Grid>
        <FormText
          control={control}
          name="collateralNote"
          label={field('collateralNote')}
          hint={t('collateralHint')}
        />
        <CostPreview loan={loan} typed={useWatch({ control })} />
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
