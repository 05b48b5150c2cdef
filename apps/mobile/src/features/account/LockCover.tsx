import { Button, Logo, Stack, Text, useStrings } from '@lepta/ui';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { Centred } from '../../components/Centred';
import { useRuntime } from '../../runtime';
import { accountStrings } from './strings';
import { useLocked } from './useLocked';

/** iOS will not present a modal while a sheet is open, and the cover must hide that too. */
function Cover({ label, children }: { label: string; children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal aria-label={label} statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );
}

/** Hides the app until its owner is recognised. The screens beneath keep what was typed. */
export function LockCover(): ReactNode {
  const t = useStrings(accountStrings);
  const { lock, client } = useRuntime();
  const presence = useStore(lock.presence);
  const locked = useLocked();

  const unlock = (): Promise<boolean> => lock.ask(t('lock.prompt'));
  const onReturn = useEffectEvent(() => {
    Keyboard.dismiss();
    void unlock();
  });
  useEffect(() => {
    if (locked && presence === 'back') onReturn();
  }, [locked, presence]);

  return (
    locked && (
      <Cover label={t('lock.locked')}>
        <Centred>
          <Stack align="center" padding={24}>
            <Logo size={56} />
            <Text color="secondary" align="center">
              {t('lock.locked')}
            </Text>
          </Stack>
          <Button icon="lock-open-outline" title={t('lock.unlock')} onPress={unlock} />
          <Button variant="ghost" title={t('signOut')} onPress={client.signOut} />
        </Centred>
      </Cover>
    )
  );
}
