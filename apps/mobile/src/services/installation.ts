import AsyncStorage from '@react-native-async-storage/async-storage';

const INSTALLED = 'lepta.installed';

/**
 * An uninstall empties AsyncStorage. Releases up to 0.2.0 left no mark there, but did leave the saved copy of
 * whoever was signed in, so any key at all means an update.
 */
export async function afterInstall(task: () => Promise<void>): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  if (keys.length === 0) await task();
  if (!keys.includes(INSTALLED)) await AsyncStorage.setItem(INSTALLED, 'true');
}
