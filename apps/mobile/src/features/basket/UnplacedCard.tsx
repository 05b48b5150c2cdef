import type { Obstacle, Unplaced } from '@lepta/domain';
import {
  Card,
  DividedList,
  Icon,
  ListRow,
  Row,
  Text,
  type Translate,
  useStrings,
  useUnmaskedFormat,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { unplacedStrings } from './unplacedStrings';

type Remedy = 'Deposit' | 'YearlyLimit' | 'BlockedBorrowers' | 'AutoInvest' | 'change' | 'restore';

/** Null where only waiting helps. */
const REMEDIES: Record<Obstacle['cause'], Remedy | null> = {
  'insufficient-balance': 'Deposit',
  debt: 'Deposit',
  'yearly-limit': 'YearlyLimit',
  'leg-limit': null,
  'macro-cap': 'change',
  dropped: 'restore',
  'money-held': null,
  price: 'change',
  filters: 'change',
  'blocked-borrowers': 'BlockedBorrowers',
  'per-loan-maximum': 'AutoInvest',
  'no-supply': 'AutoInvest',
};

function explain(t: Translate<typeof unplacedStrings>, obstacle: Obstacle): string {
  // Each hint names only the figures of its own obstacle, which the type of `t` cannot follow.
  return t(`cause.${obstacle.cause}.hint`, obstacle as never);
}

interface UnplacedCardProps {
  parts: readonly Unplaced[];
  onChange: () => void;
  onRestore: () => void;
}

/** What stays in the wallet, why, and what to do about it. */
export function UnplacedCard({ parts, onChange, onRestore }: UnplacedCardProps): ReactNode {
  const t = useStrings(unplacedStrings);
  const { money } = useUnmaskedFormat();
  const { navigate } = useNavigation();
  if (parts.length === 0) return null;

  function apply(remedy: Remedy): void {
    if (remedy === 'change') onChange();
    else if (remedy === 'restore') onRestore();
    else navigate(remedy);
  }

  return (
    <Card gap={4} testID="plan-unplaced" title={t('title')} subtitle={t('subtitle')}>
      <DividedList>
        {parts.map((part) => {
          const remedy = REMEDIES[part.cause];
          return (
            <ListRow
              key={part.cause}
              title={t(`cause.${part.cause}.title`)}
              value={money(part.amount)}
              caption={explain(t, part)}
              footer={
                remedy && (
                  <Row gap={2}>
                    <Text variant="label" color="primary">
                      {t(`remedy.${remedy}`)}
                    </Text>
                    <Icon name="chevron-right" size={18} color="primary" />
                  </Row>
                )
              }
              onPress={remedy ? () => apply(remedy) : undefined}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}
