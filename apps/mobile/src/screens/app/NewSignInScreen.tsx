import { commands, formatIdentifier } from '@lepta/domain';
import {
  Banner,
  Button,
  Card,
  CodeEntry,
  commonStrings,
  DividedList,
  FailureBanner,
  FormText,
  LabelValueRow,
  Spinner,
  StateMessage,
  useStrings,
  useZodForm,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen, UnsavedGuard } from '@/components';
import { HoldBanner, useMoneyAction, type MoneyAction } from '@/features/money';
import { newSignInStrings } from '@/features/profile/newSignInStrings';
import { useMe } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

interface Steps {
  allow: MoneyAction<'allowNewIdentifier'>;
  confirm: MoneyAction<'confirmNewIdentifier'>;
}

function CodeStep({ allow, confirm }: Steps): ReactNode {
  const common = useStrings(commonStrings);
  const attempt = confirm.attempt ?? allow.attempt;
  if (attempt?.end?.status === 'refused') return <FailureBanner error={attempt.end.refusal} />;
  if (attempt && confirm.error)
    return (
      <>
        <FailureBanner error={confirm.error} />
        <Button title={common('retry')} onPress={() => confirm.start(attempt.input)} />
      </>
    );
  if (!attempt || attempt.end) return <Spinner />;
  const { requestId, input } = attempt;
  const step = confirm.attempt ? confirm : allow;

  async function submit(code: string): Promise<void> {
    if ((await step.confirm(code)) && step === allow) confirm.start(input);
  }

  return <CodeEntry key={requestId} {...attempt.code} onSubmit={submit} onResend={step.resend} />;
}

export function NewSignInScreen({ navigation }: ScreenProps<'NewSignIn'>): ReactNode {
  const t = useStrings(newSignInStrings);
  const common = useStrings(commonStrings);
  const { identifier, role } = useMe();
  const allow = useMoneyAction('allowNewIdentifier');
  const confirm = useMoneyAction('confirmNewIdentifier');
  const form = useZodForm(commands.allowNewIdentifier.input, { identifier: '' });
  const start = form.handleSubmit((input) => allow.start(input));
  const change = allow.attempt?.sent.quote;

  function startAgain(): void {
    allow.close();
    confirm.close();
    confirm.reset();
  }

  if (change && confirm.isDone)
    return (
      <Screen title={t('title')} footer={<Button title={common('done')} onPress={navigation.goBack} />}>
        <Card>
          <StateMessage
            state="success"
            title={t('done')}
            hint={t('doneHint', { contact: formatIdentifier(change.to) })}
          />
        </Card>
        <HoldBanner />
      </Screen>
    );
  if (change)
    return (
      <Screen title={t('title')}>
        <Card title={t(confirm.attempt ? 'confirm' : 'allow')}>
          <DividedList>
            <LabelValueRow label={t('present')} value={formatIdentifier(change.from)} />
            <LabelValueRow label={t('next')} value={formatIdentifier(change.to)} />
          </DividedList>
          <CodeStep allow={allow} confirm={confirm} />
        </Card>
        <Button variant="outline" title={t('again')} disabled={confirm.isPending} onPress={startAgain} />
        <UnsavedGuard when={!(confirm.attempt ?? allow.attempt)?.end} />
      </Screen>
    );
  return (
    <Screen
      title={t('title')}
      footer={<Button title={t('start')} loading={allow.isPending} onPress={() => start()} />}
    >
      <Card>
        <LabelValueRow label={t('present')} value={formatIdentifier(identifier)} />
        <FormText
          control={form.control}
          name="identifier"
          label={t('identifier')}
          hint={t('hint')}
          inputMode="email"
          autoCapitalize="none"
          enterKeyHint="send"
          onSubmitEditing={() => start()}
        />
        <FailureBanner error={allow.error} />
      </Card>
      {role && <Banner tone="info" icon="lock-clock" title={t('hold.title')} message={t(`hold.${role}`)} />}
    </Screen>
  );
}
