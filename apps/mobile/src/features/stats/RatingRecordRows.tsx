import { ratingFigures, type RatingRecord } from '@lepta/domain';
import { DividedList, ListRow, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { recordStrings } from './recordStrings';
import { RiskNote } from './RiskNote';
import { useShareText } from './useShareText';

const FIGURES = ['rate', 'defaulted', 'overdue', 'recovered', 'afterLosses'] as const;

/** What has come of a macro rating's loans, with the number of loans behind each figure. */
export function RatingRecordRows({ record }: { record: RatingRecord | undefined }): ReactNode {
  const t = useStrings(recordStrings);
  const shareText = useShareText();
  const figures = record && ratingFigures(record);
  const captions = record && {
    rate: t('over', { count: record.loansCount }),
    defaulted: t('outOf', { part: record.defaulted.loansCount, count: record.loansCount }),
    overdue: t('outOf', { part: record.overdue.loansCount, count: record.loansCount }),
    recovered: record.defaulted.loansCount
      ? t('over', { count: record.defaulted.loansCount })
      : t('rating.noDefaults'),
    afterLosses: figures?.beforeLosses
      ? t('rating.lentAt', {
          loans: t('over', { count: record.seasoned.loansCount }),
          rate: shareText(figures.beforeLosses),
        })
      : t('rating.tooEarly'),
  };
  return (
    <>
      <DividedList>
        {FIGURES.map((figure) => (
          <ListRow
            key={figure}
            testID="rating-figure"
            title={t(`figure.${figure}`)}
            caption={captions?.[figure]}
            value={shareText(figures?.[figure])}
          />
        ))}
      </DividedList>
      <Text variant="caption" color="secondary">
        {t(record ? 'rating.afterLosses' : 'rating.none')}
      </Text>
      {figures?.young && <RiskNote text={t('rating.young')} />}
    </>
  );
}
