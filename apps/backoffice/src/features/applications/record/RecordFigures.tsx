import type { TrackRecord } from '@lepta/domain';
import { DividedList, LabelValueRow, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { recordStrings } from './strings';

export function RecordFigures({ record }: { record: TrackRecord }): ReactNode {
  const t = useStrings(recordStrings);
  const { money } = useFormat();
  const { issued, repaid, installments, onTime, worstDelay, currentDelay, restructured, defaults, debt } =
    record;
  if (issued === 0) return <Text color="secondary">{t('none')}</Text>;
  return (
    <DividedList>
      <LabelValueRow label={t('repaid')} value={t('partOf', { part: repaid, whole: issued })} />
      {installments > 0 && (
        <LabelValueRow label={t('onTime')} value={t('partOf', { part: onTime, whole: installments })} />
      )}
      <LabelValueRow
        label={t('worstDelay')}
        value={worstDelay > 0 ? t('days', { count: worstDelay }) : t('noDelay')}
      />
      {currentDelay > 0 && (
        <LabelValueRow label={t('currentDelay')} value={t('days', { count: currentDelay })} color="error" />
      )}
      {restructured > 0 && <LabelValueRow label={t('restructured')} value={restructured} color="warning" />}
      {defaults > 0 && <LabelValueRow label={t('defaults')} value={defaults} color="error" />}
      <LabelValueRow label={t('debt')} value={money(debt)} />
    </DividedList>
  );
}
