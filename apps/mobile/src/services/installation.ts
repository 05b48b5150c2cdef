import AsyncStorage from '@react-native-async-storage/async-storage';

const INSTALLED = 'lepta.installed';

/**
 * An uninstall empties AsyncStorage. Releases up to 0.2.0 left no mark there, but did leave the saved copy of
 * whoever was signed in, so any key at all means an update.
 */
export async function afterInstall(task: () => Promise<void>): Promise<void> {
  // Marked first: if the task fails, the app still starts and stores other keys.
  if ((await AsyncStorage.getAllKeys()).length === 0) await AsyncStorage.setItem(INSTALLED, 'false');
  const installed = await AsyncStorage.getItem(INSTALLED);
  if (installed === 'false') await task();
  if (installed !== 'true') await AsyncStorage.setItem(INSTALLED, 'true');
}
