import { spendable, taxCover, taxOnBase, withResidency, type Kopecks, type Wallet } from '@lepta/domain';
import type { ReactNode } from 'react';
import { LabelValueRow } from '../display/rows';
import { useUnmaskedFormat } from '../i18n/i18n';
import { useStrings } from '../i18n/strings';
import { DividedList } from '../primitives/layout';
import { clientStrings } from './strings';

interface ResidencyChangeProps {
  wallet: Wallet;
  year: number;
  resident: boolean;
}

/** What a status would do to the year's tax and to the money that can be used. */
export function ResidencyChange({ wallet, year, resident }: ResidencyChangeProps): ReactNode {
  const t = useStrings(clientStrings);
  const { money } = useUnmaskedFormat();
  const after = withResidency(wallet, year, resident);
  const base = wallet.taxYears?.[year]?.base ?? 0;
  const change = (figure: (of: Wallet) => Kopecks): string =>
    [...new Set([wallet, after].map(figure))].map(money).join(' → ');
  const { short } = taxCover(after);
  return (
    <DividedList>
      <LabelValueRow label={t('yearsTax', { year })} value={change((of) => taxOnBase(of, year, base))} />
      <LabelValueRow label={t('spendable')} value={change(spendable)} />
      {short > 0 && <LabelValueRow label={t('taxShort')} value={money(short)} />}
    </DividedList>
  );
}
