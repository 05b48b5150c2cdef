import { blamesAccount, causeInput, problem, STATED_FAILURES, type Payout } from '@lepta/domain';
import { commonStrings, FormChoice, FormText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CommandButton, CommandWithReasonButton } from '../../components';
import { payoutsStrings } from './strings';

const withdrawalForm = z.object({ failure: z.enum(STATED_FAILURES, problem('required')), cause: causeInput });

/** Each field says who will read it. */
export function FailPayoutButton({ payout, subject }: { payout: Payout; subject: string }): ReactNode {
  const t = useStrings(payoutsStrings);
  const common = useStrings(commonStrings);
  const payoutId = payout.id;
  const button = {
    command: 'failPayout',
    variant: 'danger',
    title: t('fail.title'),
    subject,
    message: t('fail.message'),
    done: t('fail.done'),
  } as const;
  if (payout.kind !== 'withdrawal')
    return (
      <CommandWithReasonButton
        {...button}
        hint={t(payout.loanId ? 'fail.forBorrower' : 'fail.forStaff')}
        input={({ cause }) => ({ payoutId, cause })}
      />
    );

  const options = STATED_FAILURES.map((value) => ({ value, label: common(`withdrawalFailure.${value}`) }));
  return (
    <CommandButton
      {...button}
      schema={withdrawalForm}
      defaults={{ cause: '' }}
      input={(reasons) => ({ payoutId, ...reasons })}
    >
      {({ control, getValues }) => (
        <>
          <FormChoice
            control={control}
            name="failure"
            label={t('fail.forInvestor')}
            hint={blamesAccount(getValues('failure')) ? t('fail.asksForAccount') : undefined}
            options={options}
          />
          <FormText
            control={control}
            name="cause"
            label={t('fail.cause')}
            hint={t('fail.forStaff')}
            multiline
          />
        </>
      )}
    </CommandButton>
  );
}
