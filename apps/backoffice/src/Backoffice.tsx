import './styles.css';
import { ClientProvider, createClient, type FirebaseConnection } from '@lepta/client';
import type { Instant } from '@lepta/domain';
import { ThemeChoiceContext, useAppFonts } from '@lepta/ui';
import type { ComponentType, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { v4 as uuid } from 'uuid';
import { CrashBoundary } from './components/CrashBoundary';
import { StaffGate } from './features/signIn/StaffGate';
import { UpdateGate } from './features/update/UpdateGate';
import { ClockContext } from './hooks/useClock';
import { useCssTheme } from './hooks/useCssTheme';
import { useSavedLanguage } from './hooks/useSavedLanguage';
import { useSavedTheme } from './hooks/useSavedTheme';
import { DeskNavigator } from './navigation/DeskNavigator';

interface Services {
  firebase: FirebaseConnection;
  clock: () => Instant;
}

function Desks(): ReactNode {
  useCssTheme();
  useSavedLanguage();
  if (!useAppFonts()) return null;
  return (
    <UpdateGate>
      <CrashBoundary>
        <StaffGate>
          <DeskNavigator />
        </StaffGate>
      </CrashBoundary>
    </UpdateGate>
  );
}

/** The root component, on the services that an entry point hands in. */
export function createBackoffice({ firebase, clock }: Services): ComponentType {
  const client = createClient(firebase, uuid);
  return function Backoffice(): ReactNode {
    const { theme } = useSavedTheme();
    return (
      <SafeAreaProvider>
        <ClientProvider client={client}>
          <ClockContext value={clock}>
            <ThemeChoiceContext value={theme}>
              <Desks />
            </ThemeChoiceContext>
          </ClockContext>
        </ClientProvider>
      </SafeAreaProvider>
    );
  };
}
