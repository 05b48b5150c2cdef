import { isLiveKey, refusalOf } from '@lepta/client';
import { DAY, type CollectionName } from '@lepta/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { serializeCopy } from './serializeCopy';
import { FORMAT_VERSION, upgradeCopy } from './upgradeCopy';

const KEEP_FOR = 30 * DAY;

/** AsyncStorage is not encrypted. These hold no passport, INN or account number. */
const SAVED_COLLECTIONS: readonly CollectionName[] = [
  'autoInvestSettings',
  'baskets',
  'businessMarks',
  'calendar',
  'cashOuts',
  'collectionNotes',
  'consents',
  'loanJournals',
  'loans',
  'marketOffers',
  'notifications',
  'platform',
  'positions',
  'preferences',
  'reservations',
  'restructurings',
  'schedules',
  'standingWithdrawals',
  'summaries',
  'summaryArchives',
  'transactions',
  'users',
  'wallets',
];

const shouldDehydrateQuery = ({ queryKey, state }: Query): boolean =>
  isLiveKey(queryKey) &&
  SAVED_COLLECTIONS.includes(queryKey[1].collection) &&
  state.data !== undefined &&
  !refusalOf(state.error);

/** Restores a user's last-read data and keeps saving it. Resolves with the function that stops and deletes it. */
export async function openSavedCopy(queryClient: QueryClient, userId: string): Promise<() => Promise<void>> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: `lepta.data.${userId}`,
    serialize: serializeCopy,
    deserialize: (text) => upgradeCopy(JSON.parse(text)),
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Saving is throttled, so one last write can come due after the copy is deleted.
      setItem: (key, value) => open && AsyncStorage.setItem(key, value),
    },
  });
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: FORMAT_VERSION,
    maxAge: KEEP_FOR,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });
  // A damaged copy has been discarded by now, and the server has all that it held.
  await restored.catch(() => undefined);

  return async () => {
    open = false;
    stop();
    await persister.removeClient();
  };
}
