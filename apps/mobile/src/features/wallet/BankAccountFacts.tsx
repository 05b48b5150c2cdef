import type { BankDetails } from '@lepta/domain';
import { Fact, Ruled, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { walletStrings } from './strings';

export function BankAccountFacts({ details }: { details: BankDetails }): ReactNode {
  const t = useStrings(walletStrings);
  return (
    <Ruled>
      {(['bankName', 'bik', 'account'] as const).map((field) => (
        <Fact key={field} label={t(`field.${field}`)} value={details[field]} />
      ))}
    </Ruled>
  );
}
