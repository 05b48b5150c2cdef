import { yearOf } from '@lepta/domain';
import { Button, Card, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks';
import { yearlyLimitStrings } from './strings';

export function OtherPlatformsCard(): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  const { navigate } = useNavigation();
  const year = yearOf(useToday());
  return (
    <Card title={t('question.title', { year })} subtitle={t('question.meanwhile')}>
      <Button variant="tinted" title={t('question.answer')} onPress={() => navigate('YearlyLimit')} />
    </Card>
  );
}
