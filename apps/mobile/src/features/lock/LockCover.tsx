import { Button, Logo, Silence, Stack, Text, useStrings } from '@lepta/ui';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { CentredPage } from '@/components/CentredPage';
import { Cover } from '@/components/Cover';
import { useRuntime, useSaved } from '@/runtime';
import { useLock } from './lock';
import { lockStrings } from './strings';
import { useLocked } from './useLocked';

/** Hides the app until its owner is recognised. The screens beneath keep what was typed. */
export function LockCover({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(lockStrings);
  const { client, services } = useRuntime();
  const lock = useLock();
  const presence = useStore(lock.presence);
  const locked = useLocked();
  const enabled = useSaved((state) => state.lockOnReturn);

  useEffect(() => (enabled ? services.hideFromRecents() : undefined), [enabled, services]);

  const unlock = (): Promise<boolean> => lock.ask(t('prompt'));
  const onReturn = useEffectEvent(() => {
    Keyboard.dismiss();
    void unlock();
  });
  useEffect(() => {
    if (locked && presence === 'back') onReturn();
  }, [locked, presence]);

  return (
    <>
      <Silence when={locked}>{children}</Silence>
      {enabled && presence !== 'proven' && (
        <Cover label={t('locked')}>
          <CentredPage>
            <Stack align="center" padding={24} testID="lock-cover">
              <Logo size={56} />
              {locked && (
                <Text color="secondary" align="center">
                  {t('locked')}
                </Text>
              )}
            </Stack>
            {locked && (
              <>
                <Button icon="lock-open-outline" title={t('unlock')} onPress={unlock} />
                <Button variant="ghost" title={t('signOut')} onPress={client.signOut} />
              </>
            )}
          </CentredPage>
        </Cover>
      )}
    </>
  );
}
