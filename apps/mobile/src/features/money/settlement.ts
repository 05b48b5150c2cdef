import { refusalOf, Unanswered, type Client } from '@lepta/client';
import { SECOND, type Done } from '@lepta/domain';
import { focusManager } from '@tanstack/react-query';
import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { SavedStore } from '@/stores/savedState';

const ASK_AGAIN_AFTER = 2 * SECOND;

type Outcome = Done<unknown> | { status: 'not-done' };
type LostAnswer = 'unknown' | Outcome['status'] | null;

export interface Settlement {
  /** What is known of a money action whose answer was lost. It stays until the user has seen it. */
  lostAnswer: StoreApi<LostAnswer>;
  /** Runs `send`. If no answer comes, it resolves only when the server has said what happened. */
  confirm(requestId: string, send: () => Promise<Outcome>): Promise<Outcome>;
  /** Settles the request that an earlier run left unanswered. */
  resume(): void;
}

/** A migration can stop a command after its commit, while it reads back whether that commit arrived. */
function leavesOutcomeUnknown(error: unknown): boolean {
  if (error instanceof Unanswered) return error.reason === 'outcome-unknown';
  return refusalOf(error)?.reason === 'upgrading';
}

export function createSettlement(call: Client['call'], saved: SavedStore): Settlement {
  const lostAnswer = createStore<LostAnswer>(() => null);
  saved.subscribe(({ userId }, before) => userId === before.userId || lostAnswer.setState(null));

  async function settle(requestId: string): Promise<Outcome> {
    while (saved.getState().unsettledRequestId === requestId) {
      lostAnswer.setState('unknown');
      const outcome =
        focusManager.isFocused() && (await call('resolveRequest', { requestId }).catch(() => null));
      if (outcome) {
        lostAnswer.setState((lost) => lost && outcome.status);
        return outcome;
      }
      await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_AFTER));
    }
    // The user has signed out.
    throw new Unanswered('outcome-unknown');
  }

  const forget = (): void => void saved.save({ unsettledRequestId: null });

  return {
    lostAnswer,
    async confirm(requestId, send) {
      lostAnswer.setState(null);
      try {
        await saved.save({ unsettledRequestId: requestId });
        return await send();
      } catch (error) {
        if (leavesOutcomeUnknown(error)) return await settle(requestId);
        throw error;
      } finally {
        forget();
      }
    },
    resume() {
      const requestId = saved.getState().unsettledRequestId;
      if (requestId) settle(requestId).then(forget, forget);
    },
  };
}

export const SettlementContext = createContext<Settlement | null>(null);

export const useSettlement = (): Settlement => useRequiredContext(SettlementContext, 'SettlementContext');
