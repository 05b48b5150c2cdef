import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PaperButton } from './PaperButton';
import { papersStrings } from './strings';

export function ContractButton({ positionId }: { positionId: string }): ReactNode {
  const t = useStrings(papersStrings);
  return <PaperButton title={t('contracts.open')} paper={{ kind: 'position', positionId }} />;
}
