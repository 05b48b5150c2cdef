import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_LENGTH,
  formatIdentifier,
  isEmail,
  MINUTE,
  refuse,
  SECOND,
  type CodeSent,
  type Language,
  type Refusal,
} from '@lepta/domain';
import { codeMessage } from '../messaging/codeMessages';
import { deliver, type Localised } from '../messaging/senders';
import type { Context } from '../services';
import type { SentCode } from '../store/collections';
import type { Work } from '../store/work';
import type { CodeLimit } from './codeLimits';
import { requireTurn } from './rateLimit';

const LIFETIME = 5 * MINUTE;
const RESEND_AFTER = 30 * SECOND;
const MAX_ATTEMPTS = 5;

const masked = (to: string): string =>
  isEmail(to)
    ? formatIdentifier(to).replace(/^(.)[^@]*/, '$1•••')
    : `+7 ••• •••-${to.slice(-4, -2)}-${to.slice(-2)}`;

/** The one-time code kept in one document. Its hash covers the document's id, so it serves no other. */
export class CodeSlot {
  /** The limits that go on counting the drawn code after it is used. */
  private lasting: CodeLimit[] = [];

  constructor(
    private readonly context: Context,
    private readonly collection: 'signInCodes' | 'requests',
    private readonly id: string,
    /** Signing out everywhere raises it, which voids the codes sent before. */
    private readonly sessionEpoch: number = 0,
  ) {}

  /** Draws a new code and charges it to the limits. The caller stores `sent` in the document. */
  async draw(work: Work, limits: CodeLimit[]): Promise<{ code: string; sent: SentCode }> {
    await work.load([[this.collection, this.id], ...limits.map(({ id }) => ['rateCounters', id] as const)]);
    const wait = ((await this.read(work))?.sentAt ?? 0) + RESEND_AFTER - this.context.now;
    if (wait > 0) refuse({ reason: 'resend-too-soon', retryInSeconds: Math.ceil(wait / SECOND) });
    await requireTurn(work, limits, 'too-many-codes');
    this.lasting = limits.filter(({ unusedOnly }) => !unusedOnly);

    const counters = limits.filter(({ unusedOnly }) => unusedOnly).map(({ id }) => id);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    return { code, sent: { hash: this.hash(code), sentAt: this.context.now, attempts: 0, counters } };
  }

  /** Sends a code once its hash is committed. A code that could not be sent costs the user nothing. */
  async send(code: string, to: string, purpose: Localised, language: Language): Promise<CodeSent> {
    const { services, store, now } = this.context;
    try {
      await deliver(services, codeMessage(to, code, purpose, language));
    } catch (error) {
      services.log.error('A code could not be sent', { cause: String(error).replaceAll(to, masked(to)) });
      await store.guarded(async (work) => {
        const sent = await this.read(work);
        // One that has been guessed at stays charged, or an outage would give unlimited guesses.
        if (sent?.hash !== this.hash(code) || sent.attempts > 0) return;
        await this.useUp(work);
        for (const { id } of this.lasting) work.add('rateCounters', id, { count: -1 });
      });
      refuse({ reason: 'delivery-failed' });
    }
    return { sentTo: masked(to), resendInSeconds: RESEND_AFTER / SECOND, expiresAt: now + LIFETIME };
  }

  /** Returns the refusal, since a throw would roll back the attempt that it counts. */
  async check(work: Work, code: string): Promise<Refusal | null> {
    const sent = await this.read(work);
    if (!sent || this.context.now >= sent.sentAt + LIFETIME) return { reason: 'code-expired' };
    if (sent.attempts >= MAX_ATTEMPTS) return { reason: 'too-many-attempts' };
    if (timingSafeEqual(Buffer.from(sent.hash), Buffer.from(this.hash(code)))) return null;

    const attempts = sent.attempts + 1;
    work.update(this.collection, this.id, { code: { ...sent, attempts } });
    return { reason: 'wrong-code', attemptsLeft: MAX_ATTEMPTS - attempts };
  }

  /** Voids the code and takes it off the limits that count unused codes only. */
  async useUp(work: Work): Promise<void> {
    for (const id of (await this.read(work))?.counters ?? []) work.add('rateCounters', id, { count: -1 });
    work.update(this.collection, this.id, { code: null });
  }

  private async read(work: Work): Promise<SentCode | null> {
    return (await work.get(this.collection, this.id))?.code ?? null;
  }

  private hash(code: string): string {
    return createHmac('sha256', this.context.services.codeSecret)
      .update(`${this.collection}/${this.id}:${this.sessionEpoch}:${code}`)
      .digest('hex');
  }
}
