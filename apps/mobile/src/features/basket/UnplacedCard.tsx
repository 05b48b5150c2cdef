import { sum, type Obstacle, type Unplaced } from '@lepta/domain';
import {
  Card,
  DividedList,
  Icon,
  ListRow,
  Row,
  Text,
  Touchable,
  type Translate,
  useStrings,
  useUnmaskedFormat,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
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
  blemished: 'change',
  'blocked-borrowers': 'BlockedBorrowers',
  'per-loan-maximum': 'AutoInvest',
  'no-supply': 'AutoInvest',
};

function explain(t: Translate<typeof unplacedStrings>, obstacle: Obstacle): string {
  // Each hint names only the figures of its own obstacle, which the type of `t` cannot follow.
  return t(`cause.${obstacle.cause}.hint`, obstacle as never);
}

interface Remedies {
  onChange: () => void;
  onRestore: () => void;
}

function UnplacedRow({ part, onChange, onRestore }: Remedies & { part: Unplaced }): ReactNode {
  const t = useStrings(unplacedStrings);
  const { money } = useUnmaskedFormat();
  const { navigate } = useNavigation();
  const remedy = REMEDIES[part.cause];
  const row = { title: t(`cause.${part.cause}.title`), value: money(part.amount), caption: explain(t, part) };
  if (!remedy) return <ListRow {...row} />;
  return (
    <ListRow
      {...row}
      footer={
        <Row gap={2}>
          <Text variant="label" color="primary">
            {t(`remedy.${remedy}`)}
          </Text>
          <Icon name="chevron-right" size={18} color="primary" />
        </Row>
      }
      onPress={() => {
        if (remedy === 'change') onChange();
        else if (remedy === 'restore') onRestore();
        else navigate(remedy);
      }}
    />
  );
}

interface UnplacedCardProps extends Remedies {
  parts: readonly Unplaced[];
  startsOpen: boolean;
}

/** What stays in the wallet, why, and what to do. Folded it is always one row, so a new plan does not shift the legs. */
export function UnplacedCard({ parts, startsOpen, ...remedies }: UnplacedCardProps): ReactNode {
  const t = useStrings(unplacedStrings);
  const [open, setOpen] = useState(startsOpen);
  const [largest, ...others] = [...parts].sort((a, b) => b.amount - a.amount);
  if (!largest)
    return (
      <Card rows>
        <ListRow
          title={t('none.title')}
          caption={t('none.hint')}
          trailing={<Icon name="check" color="success" />}
        />
      </Card>
    );

  const first = t(`cause.${largest.cause}.title`);
  const causes = others.length > 0 ? t('causes', { first, others: others.length }) : first;
  return (
    <Card rows testID="plan-unplaced">
      <DividedList>
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
          <ListRow
            title={t('title', { amount: sum(parts.map(({ amount }) => amount)) })}
            caption={open ? t('notTaken') : causes}
            trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} color="primary" />}
          />
        </Touchable>
        {open && parts.map((part) => <UnplacedRow key={part.cause} part={part} {...remedies} />)}
      </DividedList>
    </Card>
  );
}
