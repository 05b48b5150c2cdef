import { Button, commonStrings, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useRuntime } from '@/runtime';
import { CentredPage } from './CentredPage';
import { shellStrings } from './strings';

/** Catches a fault in drawing. Trying again drops the data that is not on screen, in case it was the cause. */
export function CrashBoundary({ onBack, children }: { onBack?: () => void; children: ReactNode }): ReactNode {
  const t = useStrings(shellStrings);
  const common = useStrings(commonStrings);
  const { queries } = useRuntime().client;
  return (
    <ErrorBoundary
      onReset={() => queries.removeQueries({ type: 'inactive' })}
      fallbackRender={({ resetErrorBoundary }) => (
        <CentredPage>
          <StateCard
            state="error"
            title={t('crashed.title')}
            hint={t('crashed.hint')}
            action={{ title: common('retry'), onPress: resetErrorBoundary }}
          />
          {onBack && <Button variant="ghost" title={common('back')} onPress={onBack} />}
        </CentredPage>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
