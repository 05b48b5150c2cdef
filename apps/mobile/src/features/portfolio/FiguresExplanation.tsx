import { DAYS_AT_FULL_VALUE, DAYS_FOR_A_RATE } from '@lepta/domain';
import { GlossaryButton, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';

export function FiguresExplanation(): ReactNode {
  const t = useStrings(portfolioStrings);
  return (
    <GlossaryButton
      title={t('explain.title')}
      terms={[
        [t('value'), t('explain.value')],
        [t('rate'), t('explain.rate')],
        [t('explain.compounding'), t('explain.compoundingText')],
        [t('actual.rate'), t('explain.actual', { days: DAYS_AT_FULL_VALUE, least: DAYS_FOR_A_RATE })],
        [t('result.title'), t('explain.result')],
      ]}
    />
  );
}
