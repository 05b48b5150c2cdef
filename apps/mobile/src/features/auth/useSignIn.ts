import { DEVICE_KEY_ITEM, ensureDeviceKey, refusalOf, useClient } from '@lepta/client';
import type { CodeSent } from '@lepta/domain';
import { useLanguage } from '@lepta/ui';
import { create } from 'zustand';
import { useServices } from '@/runtime';

interface AwaitedCode {
  identifier: string;
  sent: CodeSent;
}

/** Not a route's parameters, which would put the phone or e-mail into a link. */
const useAwaitedCode = create<AwaitedCode | null>(() => null);

export const forgetAwaitedCode = (): void => useAwaitedCode.setState(null);

interface SignIn {
  awaited: AwaitedCode | null;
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
      try {
        const deviceKey = await secureStorage.getItem(DEVICE_KEY_ITEM);
        const sent = await call('requestCode', { identifier, language, deviceKey });
        useAwaitedCode.setState({ identifier, sent });
      } catch (error) {
        // Someone who went back and came again can still use the code that they have.
        if (refusalOf(error)?.reason !== 'resend-too-soon' || awaited?.identifier !== identifier) throw error;
      }
    },
    async verifyCode(identifier, code) {
      const deviceKey = await ensureDeviceKey(secureStorage, newRequestId);
      await signIn((await call('verifyCode', { identifier, code, deviceKey })).token);
    },
  };
}
