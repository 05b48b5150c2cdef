import { jest } from '@jest/globals';

// Hermes has neither.
Reflect.deleteProperty(Intl, 'PluralRules');
Object.defineProperty(globalThis, 'crypto', { value: undefined });

// Nothing leaves the process: a request stays unanswered, and reads come from the sample.
globalThis.fetch = jest.fn(() => new Promise<Response>(() => {}));
jest.mock('../../packages/client/src/readers', () => jest.requireActual('./sample').sampleReaders);
jest.mock('../../packages/client/src/listeners', () => ({
  ...jest.requireActual('../../packages/client/src/listeners'),
  feedFromListeners: () => {},
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  const checked = (key: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`The secure store refuses the key ${key}`);
    return key;
  };
  return {
    getItemAsync: async (key: string) => items.get(checked(key)) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(checked(key), value),
    deleteItemAsync: async (key: string) => void items.delete(checked(key)),
  };
});
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ru' }] }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.requireActual('react-native-reanimated').setUpTests();
