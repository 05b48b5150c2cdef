import { Card, DividedList, type IconName, ListRow, type Tone, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import type { HoldingGroup, HoldingGroupName } from './holdingGroups';
import { portfolioStrings } from './strings';

const LOOKS: Record<HoldingGroupName, { icon: IconName; tone: Tone }> = {
  active: { icon: 'trending-up', tone: 'success' },
  overdue: { icon: 'clock-alert-outline', tone: 'warning' },
  default: { icon: 'alert-octagon-outline', tone: 'error' },
  repaid: { icon: 'check', tone: 'neutral' },
  sold: { icon: 'tag-outline', tone: 'neutral' },
  reserved: { icon: 'timer-sand', tone: 'info' },
};

export function HoldingGroupsCard({
  holdingGroups,
  onOpen,
}: {
  holdingGroups: HoldingGroup[];
  onOpen: (name: HoldingGroupName) => void;
}): ReactNode {
  const t = useStrings(portfolioStrings);
  const { money } = useFormat();
  return (
    <Card title={t('view.positions')} gap={4}>
      <DividedList>
        {holdingGroups.map(({ group, count, principal }) => (
          <ListRow
            key={group}
            {...LOOKS[group]}
            testID={`group-${group}`}
            title={t(`group.${group}`)}
            caption={
              (count ? t('positions', { count }) : t('awaitingIssue')) +
              (principal > 0 ? ` · ${money(principal)}` : '')
            }
            onPress={() => onOpen(group)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
