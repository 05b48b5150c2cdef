import { useAppBlock } from '@lepta/client';
import { Stack, StateCard, useStrings, useTheme } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import manifest from '../../../package.json';
import { updateStrings } from './strings';

/** Covers every desk and dialog while the data is being migrated, or once an open page is too old. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(updateStrings);
  const { colors } = useTheme();
  const { block, keepsScreens } = useAppBlock(manifest.version);
  return (
    <>
      <Stack flex gap={0} aria-hidden={block !== null}>
        {keepsScreens && children}
      </Stack>
      {block && (
        <Modal aria-label={t(`${block}.title`)}>
          <Stack flex align="center" justify="center" padding={24} style={{ backgroundColor: colors.page }}>
            <StateCard
              icon={block === 'outdated' ? 'update' : 'progress-wrench'}
              title={t(`${block}.title`)}
              hint={t(`${block}.hint`)}
              action={
                block === 'outdated' ? { title: t('reload'), onPress: () => location.reload() } : undefined
              }
            />
          </Stack>
        </Modal>
      )}
    </>
  );
}
