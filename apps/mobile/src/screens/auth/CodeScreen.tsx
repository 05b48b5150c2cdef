import { Banner, CodeEntry, useStrings } from '@lepta/ui';
import { useEffect, type ReactNode } from 'react';
import { Screen } from '@/components';
import { authStrings } from '@/features/auth/strings';
import { useSignIn } from '@/features/auth/useSignIn';
import type { ScreenProps } from '@/navigation/routes';

export function CodeScreen({ navigation }: ScreenProps<'Code'>): ReactNode {
  const t = useStrings(authStrings);
  const { awaited, requestCode, verifyCode } = useSignIn();
  // A link can open this screen when no code has been asked for.
  useEffect(() => void (awaited ?? navigation.popTo('SignIn')), [awaited, navigation]);

  return (
    <Screen title={t('codeTitle')}>
      {awaited && (
        <CodeEntry
          {...awaited.code}
          onSubmit={(code) => verifyCode(awaited.identifier, code)}
          onResend={() => requestCode(awaited.identifier)}
        />
      )}
      <Banner tone="primary" icon="shield-check-outline" message={t('codeWarning')} />
    </Screen>
  );
}
