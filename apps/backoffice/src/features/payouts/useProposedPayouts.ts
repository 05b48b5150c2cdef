import { pendingProposals, useList } from '@lepta/client';
import type { Proposal } from '@lepta/domain';

export function payoutIdsOf({ command, input }: Proposal): string[] {
  if (command === 'createBatch') return input.payoutIds;
  return command === 'settlePayout' || command === 'failPayout' ? [input.payoutId] : [];
}

/** By payout id, the proposal to batch or settle it that waits for a second member. */
export function useProposedPayouts(): Map<string, Proposal> {
  const waiting = useList(pendingProposals(['createBatch', 'settlePayout'])).data ?? [];
  return new Map(waiting.flatMap((proposal) => payoutIdsOf(proposal).map((id) => [id, proposal])));
}
