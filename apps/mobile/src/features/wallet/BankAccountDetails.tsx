import type { BankDetails } from '@lepta/domain';
import { DividedList, LabelValueRow, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { bankAccountStrings } from './bankAccountStrings';

export function BankAccountDetails({ details }: { details: BankDetails }): ReactNode {
  const t = useStrings(bankAccountStrings);
  return (
    <DividedList>
      {(['account', 'bankName', 'bik', 'corrAccount'] as const).map((field) => (
        <LabelValueRow key={field} label={t(`row.${field}`)} value={details[field]} />
      ))}
    </DividedList>
  );
}
