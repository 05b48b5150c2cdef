/** Where a device keeps the secret by which the server knows it. It names no user, and outlives a sign-out. */
export const DEVICE_KEY_ITEM = 'lepta.device';

interface KeyStorage {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
}

/** The saved key, or else a new one, which is saved. */
export async function ensureDeviceKey(storage: KeyStorage, randomId: () => string): Promise<string> {
  const key = (await storage.getItem(DEVICE_KEY_ITEM)) ?? randomId();
  await storage.setItem(DEVICE_KEY_ITEM, key);
  return key;
}
