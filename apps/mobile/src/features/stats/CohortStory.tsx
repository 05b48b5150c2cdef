import type { Cohort } from '@lepta/domain';
import { Text, useAnnounced, useStrings, useUnmaskedFormat } from '@lepta/ui';
import type { ReactNode } from 'react';
import { statsStrings } from './strings';

/** The sums behind a cohort's figures. Screen readers hear them when another year is picked. */
export function CohortStory({ year, cohort }: { year: string; cohort: Cohort }): ReactNode {
  const t = useStrings(statsStrings);
  const { compactMoney } = useUnmaskedFormat();
  const { defaulted, restructured, parts } = cohort;
  const text = [
    t('cohortIssued', { year, count: cohort.loansCount, amount: compactMoney(cohort.issued) }),
    defaulted && t('cohortDefaulted', { amount: compactMoney(defaulted) }),
    parts?.overdue.principal && t('cohortOverdue', { amount: compactMoney(parts.overdue.principal) }),
    restructured &&
      t('cohortRestructured', { count: restructured.loansCount, amount: compactMoney(restructured.issued) }),
  ]
    .filter(Boolean)
    .join('\n');
  const announced = useAnnounced([text], 'changed');
  return (
    <Text variant="caption" color="secondary" {...announced}>
      {text}
    </Text>
  );
}
