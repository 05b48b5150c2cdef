import { ClientProvider } from '@lepta/client';
import { setLanguage, useAppFonts } from '@lepta/ui';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ChosenThemeProvider } from '@/components/ChosenThemeProvider';
import { CrashBoundary } from '@/components/CrashBoundary';
import { createLock, LockContext } from '@/features/lock/lock';
import { LockCover } from '@/features/lock/LockCover';
import { createSettlement, SettlementContext } from '@/features/money/settlement';
import { followNetwork } from '@/features/offline/followNetwork';
import { followSession } from '@/features/offline/followSession';
import { UpdateGate } from '@/features/update/UpdateGate';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { createRuntime, RuntimeContext } from './runtime';

/** Starts the app on the given services, and returns its root component. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services);
  const settlement = createSettlement(runtime.client.call, runtime.saved);
  const lock = createLock(services);
  runtime.saved.subscribe(({ language }, before) => language === before.language || setLanguage(language));
  setLanguage(runtime.saved.getState().language);
  followNetwork();
  // The keychain outlives an uninstall. Signing out makes `followSession` wipe what is left in it.
  const restored = services
    .afterInstall(runtime.client.signOut)
    // The next start tries again.
    .catch(() => undefined)
    .then(() => followSession(runtime))
    .then(settlement.resume);

  return function App() {
    const [isRestored, setRestored] = useState(false);
    useEffect(() => void restored.finally(() => setRestored(true)), []);
    const ready = useAppFonts() && isRestored;
    useEffect(() => void (ready && SplashScreen.hide()), [ready]);

    return (
      <RuntimeContext value={runtime}>
        <ClientProvider client={runtime.client}>
          <SettlementContext value={settlement}>
            <LockContext value={lock}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                {ready && (
                  <ChosenThemeProvider>
                    <LockCover>
                      <UpdateGate>
                        <CrashBoundary>
                          <RootNavigator />
                        </CrashBoundary>
                      </UpdateGate>
                    </LockCover>
                  </ChosenThemeProvider>
                )}
              </SafeAreaProvider>
            </LockContext>
          </SettlementContext>
        </ClientProvider>
      </RuntimeContext>
    );
  };
}
