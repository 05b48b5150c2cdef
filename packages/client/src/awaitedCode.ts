import { formatIdentifier, SECOND, type CodeSent, type InputOf } from '@lepta/domain';
import type { Client } from './client';
import { refusalOf } from './failure';

/** A code that has been sent, and not yet typed. */
export interface AwaitedCode {
  sentTo: string;
  /** By the device's own clock. */
  resendAt: number;
}

export const awaitCode = ({ sentTo, resendInSeconds }: Omit<CodeSent, 'expiresAt'>): AwaitedCode => ({
  sentTo,
  resendAt: Date.now() + resendInSeconds * SECOND,
});

/** If it is too soon for another code, the last one is awaited, whichever screen or run asked for it. */
export async function requestSignInCode(
  call: Client['call'],
  input: InputOf<'requestCode'>,
): Promise<AwaitedCode> {
  const sentTo = formatIdentifier(input.identifier);
  try {
    return awaitCode({ ...(await call('requestCode', input)), sentTo });
  } catch (error) {
    const refusal = refusalOf(error);
    if (refusal?.reason !== 'resend-too-soon') throw error;
    return awaitCode({ sentTo, resendInSeconds: refusal.retryInSeconds });
  }
}
