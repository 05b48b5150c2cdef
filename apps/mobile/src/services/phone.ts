import Clipboard from '@react-native-clipboard/clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { Appearance } from 'react-native';
import { afterInstall } from './installation';
import { PhoneDatePicker } from './PhoneDatePicker';
import type { Device, SecureStorage } from './services';
import { hideFromRecents, isBehindSystemScreen, showSystemScreen } from './systemScreens';

// Only the SDK's React Native build has it, and TypeScript reads the browser build's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: SecureStorage): Persistence;
}

/** The secure store takes only `[\w.-]` in a key, and Firebase Auth's keys have colons and brackets. */
const storeKey = (key: string): string => key.replace(/[^\w.-]/g, '_');

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(storeKey(key)),
  setItem: (key, value) =>
    SecureStore.setItemAsync(storeKey(key), value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeItem: (key) => SecureStore.deleteItemAsync(storeKey(key)),
};

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');
/** Where the picker puts its copies. */
const pickedFolder = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

export const phoneAuthPersistence = (): Persistence => getReactNativePersistence(secureStorage);

export const phoneDevice: Device = {
  secureStorage,
  afterInstall,
  DatePicker: PhoneDatePicker,
  biometrics: {
    isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    confirm: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  },
  files: {
    async share({ name, mimeType, content, encoding }) {
      const file = new File(sharedFolder(), name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content, { encoding });
      await showSystemScreen(() => shareAsync(file.uri, { mimeType, dialogTitle: name }));
    },
    async pick() {
      // Any type: banks send statements under several, and a wrong file is told what to export instead.
      const { assets } = await showSystemScreen(() => getDocumentAsync({ multiple: true }));
      return (assets ?? []).map(({ name, uri }) => {
        const copy = new File(uri);
        return {
          name,
          size: copy.size,
          base64: () => copy.base64(),
          release: () => copy.exists && copy.delete(),
        };
      });
    },
    clear() {
      for (const folder of [sharedFolder(), pickedFolder()]) if (folder.exists) folder.delete();
    },
  },
  isBehindSystemScreen,
  hideFromRecents,
  copyText: (text) => Clipboard.setString(text),
  vibrate: (outcome) =>
    void notificationAsync(NotificationFeedbackType[outcome === 'success' ? 'Success' : 'Error']),
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
