import { currentStats, useDocument } from '@lepta/client';
import { allInRate, applicationForm, LOAN_LIMITS, loanCost, originationFee, tariffOf } from '@lepta/domain';
import {
  Card,
  DividedList,
  Field,
  FitText,
  LabelValueRow,
  SegmentedControl,
  Stack,
  Text,
  useFormat,
  useStrings,
  useAnnounced,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { useOperator, useToday } from '@/hooks';
import { applicationStrings } from './strings';

const figures = applicationForm.omit({ purpose: true });
const RATE_STEPS = [-5, 0, 5];

/** An estimate for what has been typed so far, at the platform's recent average rate and on either side of it. */
export function PaymentCalculatorCard({
  typed,
}: {
  typed: { amount?: string; termMonths?: string };
}): ReactNode {
  const t = useStrings(applicationStrings);
  const format = useFormat();
  const issuedAt = useToday();
  const tariff = tariffOf(useOperator().data ?? null);
  const { min, max, usual } = LOAN_LIMITS.rate;
  const average = Math.round(useDocument(currentStats()).data?.weightedRate30d ?? usual);
  const [step, setStep] = useState(0);

  const request = figures.safeParse(typed).data;
  const terms = request && ({ ...request, rate: average + step, issuedAt, scheduleType: 'annuity' } as const);
  const cost = terms && loanCost(terms);
  const fee = request ? originationFee(request.amount, tariff) : 0;
  const options = RATE_STEPS.filter((value) => average + value >= min && average + value <= max).map(
    (value) => ({
      value,
      label: format.percent(average + value),
    }),
  );
  const announced = useAnnounced(
    cost ? [t('calculator.payment'), format.money(cost.firstPayment)] : [],
    'changed',
  );
  return (
    <Card testID="calculator">
      <Stack gap={0} {...announced}>
        <Text color="secondary">{t('calculator.payment')}</Text>
        {cost ? (
          <FitText variant="figure" color="primary">
            {format.money(cost.firstPayment)}
          </FitText>
        ) : (
          <Text variant="label">{t('calculator.needsInput')}</Text>
        )}
      </Stack>
      {terms && cost && (
        <DividedList>
          <LabelValueRow label={t('interest')} value={format.money(cost.interest)} />
          <LabelValueRow label={t('total')} value={format.money(cost.total)} />
          {fee > 0 && <LabelValueRow label={t('fee')} value={format.money(fee)} />}
          {fee > 0 && (
            <LabelValueRow label={t('allIn')} value={format.percent(allInRate({ ...terms, fee }))} />
          )}
        </DividedList>
      )}
      <Field label={t('calculator.rate')} hint={t('calculator.note')}>
        <SegmentedControl label={t('calculator.rate')} options={options} value={step} onChange={setStep} />
      </Field>
    </Card>
  );
}
