import { ClientProvider } from '@lepta/client';
import { setLanguage, useAppFonts } from '@lepta/ui';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { LockCover } from './features/account/LockCover';
import { followNetwork } from './features/offline/followNetwork';
import { followSession } from './features/offline/followSession';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime, RuntimeContext } from './runtime';
import type { Services } from './services/services';

/** Starts the app on the given services, and returns its root component. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services);
  runtime.saved.subscribe(({ language }, before) => language === before.language || setLanguage(language));
  setLanguage(runtime.saved.getState().language);
  followNetwork();
  const restored = followSession(runtime).then(runtime.settlement.resume);

  return function App() {
    const [isRestored, setRestored] = useState(false);
    useEffect(() => void restored.finally(() => setRestored(true)), []);
    const ready = useAppFonts() && isRestored;
    useEffect(() => void (ready && SplashScreen.hide()), [ready]);

    return (
      <RuntimeContext value={runtime}>
        <ClientProvider client={runtime.client}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <CrashBoundary>{ready && <RootNavigator />}</CrashBoundary>
            {ready && <LockCover />}
          </SafeAreaProvider>
        </ClientProvider>
      </RuntimeContext>
    );
  };
}
