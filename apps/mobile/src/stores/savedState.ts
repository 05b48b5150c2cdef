import type { Language, Preferences } from '@lepta/domain';
import type { ThemeChoice } from '@lepta/ui';
import { getLocales } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SecureStorage } from '@/services/services';

export type Choices = Omit<Preferences, 'id'>;

/** What the app remembers between runs, apart from the server's data. */
export interface SavedState {
  language: Language;
  theme: ThemeChoice;
  /** Who was signed in last, so that their data shows before Firebase Auth has reached its server. */
  userId: string | null;
  lockOnReturn: boolean;
  /** The money action whose code was sent, and whose answer has not come. */
  unsettledRequestId: string | null;
  /** Preferences that were changed here, and have not reached the server. */
  unsentChoices: Choices | null;
}

export const NOBODY = {
  userId: null,
  lockOnReturn: false,
  unsettledRequestId: null,
  unsentChoices: null,
} satisfies Partial<SavedState>;

export interface SavedStore extends Pick<StoreApi<SavedState>, 'getState' | 'getInitialState' | 'subscribe'> {
  load(): Promise<void>;
  /** Applies at once, and resolves when the change is on disk. */
  save(changes: Partial<SavedState>): Promise<void>;
}

export function createSavedStore(storage: SecureStorage): SavedStore {
  const store = createStore<SavedState>()(
    persist(
      (): SavedState => ({
        ...NOBODY,
        language: getLocales()[0].languageCode === 'en' ? 'en' : 'ru',
        theme: 'system',
      }),
      {
        name: 'lepta.state',
        version: 1,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
  return {
    ...store,
    load: async () => store.persist.rehydrate(),
    save: async (changes) => void (await store.setState(changes)),
  };
}
