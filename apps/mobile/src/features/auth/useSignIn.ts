import { refusalOf, useClient } from '@lepta/client';
import type { CodeSent } from '@lepta/domain';
import { useLanguage } from '@lepta/ui';
import { create } from 'zustand';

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
  const { call, signIn } = useClient();
  const language = useLanguage();
  const awaited = useAwaitedCode();
  return {
    awaited,
    async requestCode(identifier) {
      try {
        useAwaitedCode.setState({ identifier, sent: await call('requestCode', { identifier, language }) });
      } catch (error) {
        // Someone who went back and came again can still use the code that they have.
        if (refusalOf(error)?.reason !== 'resend-too-soon' || awaited?.identifier !== identifier) throw error;
      }
    },
    verifyCode: async (identifier, code) => signIn((await call('verifyCode', { identifier, code })).token),
  };
}
