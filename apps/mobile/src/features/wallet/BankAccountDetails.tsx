import type { BankDetails } from '@lepta/domain';
import { DividedList, LabelValueRow, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { walletStrings } from './strings';

export function BankAccountDetails({ details }: { details: BankDetails }): ReactNode {
  const t = useStrings(walletStrings);
  return (
    <DividedList>
      {(['bankName', 'bik', 'account'] as const).map((field) => (
        <LabelValueRow key={field} label={t(`field.${field}`)} value={details[field]} />
      ))}
    </DividedList>
  );
}
