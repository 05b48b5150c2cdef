import { useAppBlock } from '@lepta/client';
import type { AppBlock } from '@lepta/domain';
import { Logo, Silence, Stack, StateCard, useStrings } from '@lepta/ui';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Linking } from 'react-native';
import { CentredPage } from '@/components/CentredPage';
import { Cover } from '@/components/Cover';
import { useServices } from '@/runtime';
import { updateStrings } from './strings';

function UpdateCover({ block }: { block: AppBlock }): ReactNode {
  const t = useStrings(updateStrings);
  const { version, storeUrl } = useServices();
  useEffect(() => Keyboard.dismiss(), []);

  const update = storeUrl
    ? ({ variant: 'filled', title: t('update'), onPress: () => Linking.openURL(storeUrl) } as const)
    : undefined;
  return (
    <Cover label={t(`${block}.title`)}>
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
    </Cover>
  );
}

/** Covers every screen while the data is being migrated, or once this version is too old. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const { block, keepsScreens } = useAppBlock(useServices().version);
  return (
    <>
      <Stack flex gap={0} aria-hidden={block !== null}>
        <Silence when={block !== null}>{keepsScreens && children}</Silence>
      </Stack>
      {block && <UpdateCover block={block} />}
    </>
  );
}
