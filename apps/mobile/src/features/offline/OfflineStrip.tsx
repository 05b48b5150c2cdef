import { useClient, useConnection } from '@lepta/client';
import { commonStrings, IconButton, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { shellStrings } from '../../components/strings';
import { Strip } from '../../components/Strip';
import { useNow } from '../../hooks/useNow';

function Disconnected({ connection }: { connection: 'offline' | 'unreachable' }): ReactNode {
  const t = useStrings(shellStrings);
  const common = useStrings(commonStrings);
  const { age } = useFormat();
  const { queries, reconnect } = useClient();
  const now = useNow();
  // The cache stamps its data by the device's own clock.
  const [clockAhead] = useState(() => now - Date.now());
  const readAt = Math.max(
    0,
    ...queries
      .getQueryCache()
      .getAll()
      .map(({ state }) => state.dataUpdatedAt),
  );
  return (
    <Strip
      testID="offline-banner"
      tone="warning"
      icon={connection === 'offline' ? 'wifi-off' : 'cloud-off-outline'}
      title={t(connection)}
      caption={readAt ? t('dataAge', { age: age(readAt + clockAhead, now) }) : undefined}
      action={
        connection === 'unreachable' && (
          <IconButton plain icon="refresh" label={common('retry')} onPress={reconnect} />
        )
      }
    />
  );
}

/** Says that the app is cut off, and how old its data is. */
export function OfflineStrip(): ReactNode {
  const connection = useConnection();
  return connection !== 'online' && <Disconnected connection={connection} />;
}
