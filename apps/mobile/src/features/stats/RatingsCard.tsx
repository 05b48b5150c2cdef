import { MACRO_RATINGS, type LendingHistory, type MacroRating } from '@lepta/domain';
import { Card, SegmentedControl, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { RatingRecordRows } from './RatingRecordRows';
import { recordStrings } from './recordStrings';

/** Opens on the rating that has the most loans, not on the best. */
export function RatingsCard({ byRating }: Pick<LendingHistory, 'byRating'>): ReactNode {
  const t = useStrings(recordStrings);
  const [picked, pick] = useState<MacroRating>();
  const loansOf = (each: MacroRating): number => byRating[each]?.loansCount ?? 0;
  const rating =
    picked ?? MACRO_RATINGS.reduce((most, each) => (loansOf(each) >= loansOf(most) ? each : most));
  return (
    <Card testID="ratings-record" title={t('rating.title')} subtitle={t('rating.subtitle')}>
      <SegmentedControl
        label={t('rating.picker')}
        options={MACRO_RATINGS.map((value) => ({ value, label: value }))}
        value={rating}
        onChange={pick}
      />
      <RatingRecordRows record={byRating[rating]} />
    </Card>
  );
}
