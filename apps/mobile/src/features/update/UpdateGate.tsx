import { useAppBlock } from '@lepta/client';
import { Logo, Stack, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { CentredPage } from '@/components/CentredPage';
import { useServices } from '@/runtime';
import { updateStrings } from './strings';

/** Stands in for every screen while the data is being migrated, or once this version is too old. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(updateStrings);
  const { version, storeUrl } = useServices();
  const block = useAppBlock(version);
  if (!block) return children;

  const update = storeUrl
    ? ({ variant: 'filled', title: t('update'), onPress: () => Linking.openURL(storeUrl) } as const)
    : undefined;
  return (
    <CentredPage>
      <Stack align="center">
        <Logo />
      </Stack>
      <StateCard
        icon={block === 'outdated' ? 'cellphone-arrow-down' : 'progress-wrench'}
        title={t(`${block}.title`)}
        hint={t(`${block}.hint`, { version })}
        action={block === 'outdated' ? update : undefined}
      />
    </CentredPage>
  );
}
