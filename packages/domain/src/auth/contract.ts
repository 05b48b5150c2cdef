import * as z from 'zod';
import type { Instant } from '../calendar';
import {
  answers,
  direct,
  envelope,
  messageLanguage,
  oneTimeCode,
  type CodeSent,
  type Done,
} from '../commands/define';
import { identifierInput } from '../inputs/identifier';

export type AuthRefusal =
  | { reason: 'wrong-code'; attemptsLeft: number }
  | { reason: 'code-expired' }
  | { reason: 'too-many-attempts' }
  | { reason: 'resend-too-soon'; retryInSeconds: number }
  | { reason: 'too-many-codes'; retryAt: Instant }
  | { reason: 'delivery-failed' };

/** A random secret that a device makes once and keeps. */
const deviceKey = z
  .string()
  .regex(/^[\w-]{32,80}$/)
  .nullish();

export const authCommands = {
  requestCode: direct(
    'anyone',
    z.object({ identifier: identifierInput, language: messageLanguage, deviceKey }),
    answers<CodeSent>(),
  ),
  verifyCode: direct(
    'anyone',
    z.object({ identifier: identifierInput, code: oneTimeCode, deviceKey }),
    answers<{ token: string }>(),
  ),
  /** Settles a money action whose answer was lost: either it is done, or its code is void from now on. */
  resolveRequest: direct(
    'client',
    envelope.pick({ requestId: true }),
    answers<Done<unknown> | { status: 'not-done' }>(),
  ),
};
