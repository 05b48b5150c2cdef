import { useSend } from '@lepta/client';
import { commands } from '@lepta/domain';
import { Button, FailureBanner, FormText, Text, useStrings, useZodForm } from '@lepta/ui';
import { useEffect, type ReactNode } from 'react';
import { Screen } from '@/components';
import { authStrings } from '@/features/auth/strings';
import { forgetAwaitedCode, useSignIn } from '@/features/auth/useSignIn';
import type { ScreenProps } from '@/navigation/routes';

const schema = commands.requestCode.input.pick({ identifier: true });

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const t = useStrings(authStrings);
  const form = useZodForm(schema, { identifier: '' });
  const request = useSend(useSignIn().requestCode);
  useEffect(() => forgetAwaitedCode, []);

  const submit = form.handleSubmit(({ identifier }) => {
    if (!request.isPending) request.mutate(identifier, { onSuccess: () => navigation.navigate('Code') });
  });

  return (
    <Screen
      title={t(route.params?.register ? 'registerTitle' : 'signInTitle')}
      onBack={() => navigation.popTo('Welcome')}
      footer={<Button title={t('getCode')} loading={request.isPending} onPress={submit} />}
    >
      <Text color="secondary">{t('identifierHint')}</Text>
      <FormText
        control={form.control}
        name="identifier"
        testID="identifier"
        label={t('identifier')}
        placeholder="+7 900 000-00-00"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <FailureBanner error={request.error} />
    </Screen>
  );
}
