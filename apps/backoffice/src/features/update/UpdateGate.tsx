import { useAppBlock } from '@lepta/client';
import { Stack, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import manifest from '../../../package.json';
import { updateStrings } from './strings';

/** Stands in for every desk while the data is being migrated, or once an open page is too old. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(updateStrings);
  const block = useAppBlock(manifest.version);
  if (!block) return children;
  return (
    <Stack flex align="center" justify="center" padding={24}>
      <StateCard
        icon={block === 'outdated' ? 'update' : 'progress-wrench'}
        title={t(`${block}.title`)}
        hint={t(`${block}.hint`)}
        action={block === 'outdated' ? { title: t('reload'), onPress: () => location.reload() } : undefined}
      />
    </Stack>
  );
}
