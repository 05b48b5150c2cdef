import {
  DEVICE_KEY_ITEM,
  ensureDeviceKey,
  requestSignInCode,
  useClient,
  type AwaitedCode,
} from '@lepta/client';
import { useLanguage } from '@lepta/ui';
import { create } from 'zustand';
import { useServices } from '@/runtime';

interface Awaited {
  identifier: string;
  code: AwaitedCode;
}

/** Not a route's parameters, which would put the phone or e-mail into a link. */
const useAwaitedCode = create<Awaited | null>(() => null);

export const forgetAwaitedCode = (): void => useAwaitedCode.setState(null);

interface SignIn {
  awaited: Awaited | null;
  requestCode(identifier: string): Promise<void>;
  verifyCode(identifier: string, code: string): Promise<void>;
}

export function useSignIn(): SignIn {
  const { call, signIn, newRequestId } = useClient();
  const { secureStorage } = useServices();
  const language = useLanguage();
  const awaited = useAwaitedCode();
  return {
    awaited,
    async requestCode(identifier) {
      const deviceKey = await secureStorage.getItem(DEVICE_KEY_ITEM);
      const code = await requestSignInCode(call, { identifier, language, deviceKey });
      useAwaitedCode.setState({ identifier, code });
    },
    async verifyCode(identifier, code) {
      const deviceKey = await ensureDeviceKey(secureStorage, newRequestId);
      await signIn((await call('verifyCode', { identifier, code, deviceKey })).token);
    },
  };
}
