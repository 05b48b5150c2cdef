import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

let shown = 0;

/** Wraps any call that opens a screen of the system's and settles when it closes, so that the lock allows for it. */
export async function showSystemScreen<Result>(open: () => Promise<Result>): Promise<Result> {
  shown++;
  try {
    return await open();
  } finally {
    shown--;
  }
}

/** iOS draws such screens inside the app, so there the background always means that the user has left. */
export const isBehindSystemScreen = (): boolean => Platform.OS === 'android' && shown > 0;

/** Android takes its picture before a cover can be drawn. iOS turns `inactive` first, and needs only the cover. */
export function hideFromRecents(): () => void {
  if (Platform.OS !== 'android') return () => undefined;
  void preventScreenCaptureAsync();
  // It rejects once the activity is gone, and its window with it.
  return () => void allowScreenCaptureAsync().catch(() => undefined);
}
