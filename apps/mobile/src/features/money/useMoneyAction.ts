import { awaitCode, refusalOf, useSend, type AwaitedCode } from '@lepta/client';
import type {
  CommandOfKind,
  Done,
  InputOf,
  Quoted,
  QuoteOf,
  Refusal,
  RequestOf,
  ResultOf,
} from '@lepta/domain';
import { useLanguage } from '@lepta/ui';
import { useState } from 'react';
import { useRuntime } from '@/runtime';
import { quoteChanges, type QuotePart } from './quoteChanges';
import { useSettlement } from './settlement';

export type MoneyCommand = CommandOfKind<'confirmed'>;

/** One request, from its quote to its end. */
interface Attempt<Name extends MoneyCommand> {
  requestId: string;
  input: InputOf<Name>;
  sent: Quoted<QuoteOf<Name>>;
  code: AwaitedCode;
  /** What differs from the quote that the user saw before. */
  changes: QuotePart[];
  end?: Done<ResultOf<Name>> | { status: 'refused'; refusal: Refusal };
}

export interface MoneyAction<Name extends MoneyCommand> {
  /** Has the server check the action and send a code, and opens the `MoneySheet`. */
  start(input: InputOf<Name>): void;
  isPending: boolean;
  /** Why the action could not start. `reset` clears it. */
  error: Error | null;
  reset(): void;
  isDone: boolean;
  attempt: Attempt<Name> | null;
  /** Resolves with whether the action went through. */
  confirm(code: string): Promise<boolean>;
  resend(): Promise<void>;
  close(): void;
}

/** After these the same request can still succeed. */
const WORTH_ANOTHER_TRY: readonly Refusal['reason'][] = [
  'wrong-code',
  'code-expired',
  'too-many-attempts',
  'busy',
];

/** Takes a money action through quote, code and result. */
export function useMoneyAction<Name extends MoneyCommand>(name: Name): MoneyAction<Name> {
  const { client, services } = useRuntime();
  const settlement = useSettlement();
  const language = useLanguage();
  const [attempt, setAttempt] = useState<Attempt<Name> | null>(null);
  const [isDone, setDone] = useState(false);

  const send = (input: InputOf<Name>, requestId: string, code?: string): Promise<unknown> =>
    client.call(name, { ...(input as object), requestId, language, code } as RequestOf<Name>);

  async function quote(input: InputOf<Name>, requestId: string, earlier?: Attempt<Name>): Promise<void> {
    const sent = (await send(input, requestId)) as Quoted<QuoteOf<Name>>;
    const changes = earlier ? quoteChanges(name, earlier.sent.quote, sent.quote) : [];
    settlement.lostAnswer.setState(null);
    setDone(false);
    setAttempt({ requestId, input, sent, code: awaitCode(sent), changes });
  }

  async function confirm(current: Attempt<Name>, code: string): Promise<boolean> {
    const { input, requestId } = current;
    try {
      const end = await settlement.confirm(
        requestId,
        () => send(input, requestId, code) as Promise<Done<unknown>>,
      );
      if (end.status !== 'done') return false;
      services.vibrate('success');
      setDone(true);
      setAttempt({ ...current, end: end as Done<ResultOf<Name>> });
      return true;
    } catch (error) {
      services.vibrate('error');
      const refusal = refusalOf(error);
      if (!refusal || WORTH_ANOTHER_TRY.includes(refusal.reason)) throw error;
      // A code is bound to its quote, so new figures take a new request.
      if (refusal.reason === 'quote-changed') await quote(input, client.newRequestId(), current);
      else setAttempt({ ...current, end: { status: 'refused', refusal } });
      return false;
    }
  }

  const starting = useSend((input: InputOf<Name>) => quote(input, client.newRequestId()));

  return {
    start: (input) => starting.mutate(input),
    isPending: starting.isPending,
    error: starting.error,
    reset: starting.reset,
    isDone,
    attempt,
    confirm: async (code) => attempt !== null && confirm(attempt, code),
    async resend() {
      if (attempt) await quote(attempt.input, attempt.requestId, attempt);
    },
    close: () => setAttempt(null),
  };
}
