import { Button, Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { IdleCash } from './advice';
import { homeStrings } from './strings';

const TIPS = ['switchOn', 'ticket', 'market'] as const;

export function IdleCashCard(idle: IdleCash): ReactNode {
  const t = useStrings(homeStrings);
  const { navigate } = useNavigation();
  return (
    <Card
      gap={4}
      testID="idle-cash"
      title={t('idle.title', { amount: idle.amount })}
      subtitle={t(idle.isPart ? 'idle.partHint' : 'idle.hint')}
    >
      <DividedList>
        {TIPS.filter((tip) => idle[tip]).map((tip) => (
          <ListRow
            key={tip}
            title={t(`idle.${tip}.title`)}
            caption={t(`idle.${tip}.hint`, { ticket: idle.ticket ?? 0 })}
            onPress={() => navigate('AutoInvest')}
          />
        ))}
      </DividedList>
      <Button variant="tinted" title={t('link.Basket')} onPress={() => navigate('Basket')} />
    </Card>
  );
}
