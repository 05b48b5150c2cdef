import { commonStrings, Stack, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { partStrings } from './strings';

function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useStrings(partStrings);
  const common = useStrings(commonStrings);
  return (
    <Stack padding={24}>
      <StateCard
        state="error"
        title={t('crashed')}
        hint={t('crashedHint')}
        action={{ title: common('retry'), onPress: resetErrorBoundary }}
      />
    </Stack>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}
