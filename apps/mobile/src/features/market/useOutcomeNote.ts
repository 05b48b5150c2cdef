import type { OffersOutcome } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import { myOffersStrings } from './myOffersStrings';

/** Says which offers a change came too late for, and then what follows for those that it reached. */
export function useOutcomeNote(): (outcome: OffersOutcome, sequel: string) => string {
  const t = useStrings(myOffersStrings);
  return (outcome, sequel) =>
    (['alreadySold', 'alreadyWithdrawn', 'changed'] as const)
      .filter((fate) => outcome[fate].length > 0)
      .map((fate) => (fate === 'changed' ? sequel : t(fate, { count: outcome[fate].length })))
      .join(' ');
}
