import { LOAN_SORTS, type LoanSort } from '@lepta/domain';
import { ChoiceChips, IconButton, Sheet, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { loansStrings } from './strings';

interface LoanSortButtonProps {
  sort: LoanSort;
  onChange: (sort: LoanSort) => void;
}

export function LoanSortButton({ sort, onChange }: LoanSortButtonProps): ReactNode {
  const t = useStrings(loansStrings);
  const [choosing, setChoosing] = useState(false);

  function choose(chosen: LoanSort): void {
    setChoosing(false);
    onChange(chosen);
  }

  return (
    <>
      <IconButton icon="swap-vertical" label={t('sort.title')} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet visible title={t('sort.title')} onClose={() => setChoosing(false)}>
          <ChoiceChips
            label={t('sort.title')}
            options={LOAN_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
            value={sort}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
