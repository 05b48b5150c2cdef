import { currentStats, useDocument } from '@lepta/client';
import type { PlatformStats } from '@lepta/domain';
import { QueryContent, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { statsStrings } from './strings';

/** The platform's statistics. Anyone may read them, signed in or not. */
export function WithStats({ children }: { children: (stats: PlatformStats) => ReactNode }): ReactNode {
  const t = useStrings(statsStrings);
  return (
    <QueryContent query={useDocument(currentStats())}>
      {(stats) =>
        stats ? (
          children(stats)
        ) : (
          <StateCard icon="chart-box-outline" title={t('title')} hint={t('notReady')} />
        )
      }
    </QueryContent>
  );
}
