import { milestonesOf, type Loan } from '@lepta/domain';
import { Card, Timeline, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { myLoanStrings } from './strings';

export function MilestonesCard({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(myLoanStrings);
  const format = useFormat();
  const steps = milestonesOf(loan).map(({ name, reachedAt, state }) => ({
    title: t(`milestone.${name}`),
    caption: reachedAt === null ? undefined : format.longDay(reachedAt),
    state,
  }));
  return (
    <Card title={t('progress')}>
      <Timeline steps={steps} />
    </Card>
  );
}
