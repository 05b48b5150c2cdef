import { useClient, useConnection } from '@lepta/client';
import { commonStrings, IconButton, useFormat, useStrings } from '@lepta/ui';
import { notifyManager } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore, type ReactNode } from 'react';
import { HeaderBanner } from '@/components/HeaderBanner';
import { shellStrings } from '@/components/strings';
import { useNow } from '@/hooks/useNow';

/** When the oldest of the data in use was read, or infinity if there is none. */
function useOldestRead(): number {
  const cache = useClient().queries.getQueryCache();
  return useSyncExternalStore(
    useCallback((onChange) => cache.subscribe(notifyManager.batchCalls(onChange)), [cache]),
    () => Math.min(...cache.findAll({ type: 'active' }).map(({ state }) => state.dataUpdatedAt || Infinity)),
  );
}

function DisconnectedBanner({ connection }: { connection: 'offline' | 'unreachable' }): ReactNode {
  const t = useStrings(shellStrings);
  const common = useStrings(commonStrings);
  const { age } = useFormat();
  const { reconnect } = useClient();
  const now = useNow();
  // The cache stamps its data by the device's own clock.
  const [clockAhead] = useState(() => now - Date.now());
  const readAt = useOldestRead();
  return (
    <HeaderBanner
      testID="offline-banner"
      tone="warning"
      icon={connection === 'offline' ? 'wifi-off' : 'cloud-off-outline'}
      title={t(connection)}
      caption={Number.isFinite(readAt) ? t('dataAge', { age: age(readAt + clockAhead, now) }) : undefined}
      action={
        connection === 'unreachable' && (
          <IconButton plain icon="refresh" label={common('retry')} onPress={reconnect} />
        )
      }
    />
  );
}

/** Says that the app is cut off, and how old its data is. */
export function OfflineBanner(): ReactNode {
  const connection = useConnection();
  return connection !== 'online' && <DisconnectedBanner connection={connection} />;
}
