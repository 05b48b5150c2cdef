import { useCommand } from '@lepta/client';
import type { Declared, Loan } from '@lepta/domain';
import { Button, commonStrings, ProgressBar, QueryContent, Text, useStrings } from '@lepta/ui';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components';
import { ApplicationSummaryCard } from '@/features/application/ApplicationSummaryCard';
import { BusinessFields } from '@/features/application/BusinessFields';
import { RequestFields } from '@/features/application/RequestFields';
import { applicationStrings } from '@/features/application/strings';
import { useApplicationForms } from '@/features/application/useApplicationForms';
import { MoneyButton } from '@/features/money';
import { useMyLoans } from '@/features/myLoan/useMyLoans';
import { BankStatementsCard } from '@/features/statements/BankStatementsCard';
import type { ScreenProps } from '@/navigation/routes';

type Props = ScreenProps<'Application'>;
type Request = Pick<Loan, 'amount' | 'termMonths' | 'purpose'>;

/** A step, with the checked answers of those before it. */
type Step =
  | { name: 'request' }
  | { name: 'business'; request: Request }
  | { name: 'statements'; request: Request; declared: Declared };

const STEPS: Step['name'][] = ['request', 'business', 'statements'];

function Application({ navigation, loans }: Props & { loans: Loan[] }): ReactNode {
  const t = useStrings(applicationStrings);
  const common = useStrings(commonStrings);
  const { request, business, fromLast } = useApplicationForms(loans);
  const apply = useCommand('applyForLoan');
  const [step, setStep] = useState<Step>({ name: 'request' });
  const number = STEPS.indexOf(step.name) + 1;
  const progress = t('step.of', { number, steps: STEPS.length, name: t(`step.${step.name}`) });
  // A list that is left unchosen takes no focus, and may be out of view.
  const hasErrors = Object.keys(business.form.formState.errors).length > 0 && step.name === 'business';

  const stepBack = (): void =>
    setStep(step.name === 'statements' ? { name: 'business', request: step.request } : { name: 'request' });
  usePreventRemove(number > 1, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP' ? stepBack() : navigation.dispatch(action),
  );

  function proceed(): unknown {
    if (step.name === 'request')
      return request.form.handleSubmit((checked) => setStep({ name: 'business', request: checked }))();
    if (step.name === 'business')
      return business.form.handleSubmit((declared) => setStep({ ...step, name: 'statements', declared }))();
    return apply.mutate(
      { ...step.request, declared: step.declared },
      {
        onSuccess(params) {
          request.discardDraft();
          business.discardDraft();
          navigation.popTo('Tabs', { screen: 'MyLoan', params });
        },
      },
    );
  }

  return (
    <Screen
      // Each step opens at its top.
      key={step.name}
      title={t('title')}
      subtitle={progress}
      footer={
        step.name === 'statements' ? (
          <MoneyButton action={apply} title={t('send')} onPress={proceed} />
        ) : (
          <>
            <Button title={common('continue')} onPress={proceed} />
            {hasErrors && (
              <Text variant="caption" color="error" align="center">
                {t('fixErrors')}
              </Text>
            )}
          </>
        )
      }
    >
      <ProgressBar label={progress} value={number} max={STEPS.length} />
      {step.name !== 'statements' && fromLast[step.name] && <Text color="faint">{t('fromLast')}</Text>}
      {step.name === 'request' && <RequestFields control={request.form.control} />}
      {step.name === 'business' && <BusinessFields control={business.form.control} />}
      {step.name === 'statements' && (
        <>
          <Text color="secondary">{t('statementsHelp')}</Text>
          <BankStatementsCard />
          <ApplicationSummaryCard request={step.request} declared={step.declared} />
        </>
      )}
    </Screen>
  );
}

export function ApplicationScreen(props: Props): ReactNode {
  const t = useStrings(applicationStrings);
  const loans = useMyLoans();
  if (loans.data) return <Application {...props} loans={loans.data} />;
  return (
    <Screen title={t('title')}>
      <QueryContent query={loans}>{() => null}</QueryContent>
    </Screen>
  );
}
