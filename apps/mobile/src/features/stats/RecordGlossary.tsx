import { MATURE_PERCENT } from '@lepta/domain';
import { GlossaryButton, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { recordStrings } from './recordStrings';
import { statsStrings } from './strings';

const CARD_TERMS = ['defaults', 'overdue', 'young'] as const;
const FIGURES = ['defaulted', 'recovered', 'afterLosses'] as const;

export function RecordGlossary(): ReactNode {
  const t = useStrings(recordStrings);
  const card = useStrings(statsStrings);
  return (
    <GlossaryButton
      title={card('explain')}
      terms={[
        ...CARD_TERMS.map((term) => [card(term), card(`about.${term}`, { mature: MATURE_PERCENT })] as const),
        [card('part.restructured'), t('about.restructured')],
        [t('byAge.title'), t('about.byAge')],
        ...FIGURES.map((figure) => [t(`figure.${figure}`), t(`about.${figure}`)] as const),
      ]}
    />
  );
}
