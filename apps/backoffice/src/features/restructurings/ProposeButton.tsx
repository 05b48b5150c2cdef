import {
  RESTRUCTURING_LIMITS,
  restructuringRequestForm,
  wantedTermForm,
  type IssuedLoan,
  type Restructuring,
} from '@lepta/domain';
import { FormText, Grid, StateCard, useStrings } from '@lepta/ui';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { CommandButton } from '../../components';
import { approvalsStrings } from '../approvals/strings';
import { PreviewedLoan } from '../loanPreviews/PreviewedLoan';
import { PlanPreview } from './PlanPreview';
import { restructuringStrings } from './strings';

type Typed = z.input<typeof restructuringRequestForm>;

function Fields({ form: { control, trigger } }: { form: UseFormReturn<Typed, unknown, unknown> }): ReactNode {
  const t = useStrings(restructuringStrings);
  const approvals = useStrings(approvalsStrings);
  // The term limits the interest-only months, so a change to it can cause their error or clear it.
  const months = useWatch({ control, name: 'months' });
  useEffect(() => void trigger('holidayMonths'), [months, trigger]);
  return (
    <>
      <Grid minWidth={190} gap={16}>
        <FormText
          control={control}
          name="months"
          label={t('months')}
          hint={t('range', { from: 1, to: RESTRUCTURING_LIMITS.months })}
          inputMode="numeric"
          autoComplete="off"
          autoFocus
        />
        <FormText
          control={control}
          name="holidayMonths"
          label={t('holidayMonths')}
          hint={t('range', { from: 0, to: RESTRUCTURING_LIMITS.holidayMonths })}
          inputMode="numeric"
          autoComplete="off"
        />
      </Grid>
      <FormText
        control={control}
        name="reason"
        label={t('reason')}
        hint={approvals('reasonHint')}
        multiline
      />
    </>
  );
}

interface ProposeButtonProps {
  loan: IssuedLoan;
  /** The request or offer that is open. The form starts from its term. */
  talks: Restructuring | null;
}

export function ProposeButton({ loan, talks }: ProposeButtonProps): ReactNode {
  const t = useStrings(restructuringStrings);
  const approvals = useStrings(approvalsStrings);
  return (
    <CommandButton
      command="proposeRestructuring"
      variant="tinted"
      size="sm"
      title={t('propose')}
      subject={loan.companyName}
      message={t('proposeMessage', { days: RESTRUCTURING_LIMITS.offerDays })}
      confirmTitle={approvals('propose')}
      seen={talks ?? undefined}
      schema={restructuringRequestForm}
      defaults={{
        months: String(talks?.months ?? ''),
        holidayMonths: String(talks?.holidayMonths ?? 0),
        reason: '',
      }}
      input={(values) => ({ loanId: loan.id, ...values })}
      preview={(typed) => {
        const term = wantedTermForm.safeParse(typed).data;
        return (
          <PreviewedLoan loanId={loan.id}>
            {(records) =>
              term ? (
                <PlanPreview records={records} term={term} />
              ) : (
                <StateCard icon="calendar-edit" title={t('newSchedule')} hint={t('enterTerm')} />
              )
            }
          </PreviewedLoan>
        );
      }}
    >
      {(form) => <Fields form={form} />}
    </CommandButton>
  );
}
