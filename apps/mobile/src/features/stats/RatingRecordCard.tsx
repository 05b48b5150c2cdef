import { currentStats, useDocument } from '@lepta/client';
import { macroOf, RATINGS, type MacroRating } from '@lepta/domain';
import { Button, Card, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RatingRecordRows } from './RatingRecordRows';
import { recordStrings } from './recordStrings';
import { statsStrings } from './strings';

/** For a loan's page: how the platform's loans of its macro rating have done. */
export function RatingRecordCard({ rating }: { rating: MacroRating }): ReactNode {
  const t = useStrings(recordStrings);
  const card = useStrings(statsStrings);
  const { navigate } = useNavigation();
  const history = useDocument(currentStats()).data?.history;
  if (!history) return null;
  const grades = RATINGS.filter((grade) => macroOf(grade) === rating).join(', ');
  return (
    <Card
      testID="rating-record"
      title={t('similar.title', { rating })}
      subtitle={t('similar.subtitle', { grades })}
    >
      <RatingRecordRows record={history.byRating[rating]} />
      <Button variant="outline" title={card('more')} onPress={() => navigate('Statistics')} />
    </Card>
  );
}
