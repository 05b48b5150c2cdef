import { trackRecord, type Day, type RecordedLoan } from '@lepta/domain';
import { commonStrings, FigureTile, Grid, Hero, useStrings, useUnmaskedFormat } from '@lepta/ui';
import type { ReactNode } from 'react';
import { businessStrings } from './strings';

/** The share paid on time leads, unless the borrower is in arrears now. */
export function RecordHero({ loans, today }: { loans: RecordedLoan[]; today: Day }): ReactNode {
  const t = useStrings(businessStrings);
  const common = useStrings(commonStrings);
  const { compactMoney, percent } = useUnmaskedFormat();
  const { onTime, installments, onTimeShare, worstDelay, currentDelay, debt, inArrears } = trackRecord(
    loans,
    today,
  );
  const inDefault = loans.some(({ status }) => status === 'default');
  const punctuality = {
    label: t(installments > 0 ? 'record.onTime' : 'record.title'),
    value: onTimeShare === null ? t('record.none') : percent(onTimeShare),
    caption: installments > 0 ? t('record.installments', { onTime, installments }) : t('record.noneHint'),
  };
  const arrears = {
    label: t(inDefault ? 'record.default' : 'record.arrears'),
    value: common('days', { count: currentDelay }),
    caption: t('record.unpaid'),
    tone: inDefault ? 'error' : 'warning',
  } as const;
  return (
    <Hero testID="track-record" {...(inArrears ? arrears : punctuality)}>
      <Grid>
        {inArrears && (
          <FigureTile
            testID="on-time"
            label={t('record.of', { onTime, installments })}
            value={punctuality.value}
          />
        )}
        {installments > 0 && (
          <FigureTile
            testID="worst-delay"
            label={t('record.worstDelay')}
            value={worstDelay > 0 ? common('days', { count: worstDelay }) : t('record.noDelay')}
          />
        )}
        <FigureTile testID="borrower-debt" label={t('record.debt')} value={compactMoney(debt)} />
      </Grid>
    </Hero>
  );
}
