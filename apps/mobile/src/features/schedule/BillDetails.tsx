import { loanFileOf, useDocument } from '@lepta/client';
import type { Bill } from '@lepta/domain';
import { DividedList, Hero, LabelValueRow, QueryContent, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { TransferDetailsCard } from '@/features/wallet/TransferDetailsCard';
import { scheduleStrings } from './strings';

interface BillDetailsProps {
  loanId: string;
  bill: Omit<Bill, 'owedBefore'>;
  label: string;
  caption: string;
  /** Stands between the sum and the ways to pay it. */
  children?: ReactNode;
}

/** A sum with its parts and, while any of it is still to pay, the QR and bank details. */
export function BillDetails({ loanId, bill, label, caption, children }: BillDetailsProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const { money } = useFormat();
  const file = useDocument(loanFileOf(loanId));
  const { principal, interest, covered, toPay } = bill;
  return (
    <>
      <Hero testID="bill" label={label} value={money(toPay || principal + interest)} caption={caption}>
        <DividedList>
          <LabelValueRow label={t('bill.principal')} value={money(principal)} />
          <LabelValueRow label={t('bill.interest')} value={money(interest)} />
          {covered > 0 && toPay > 0 && <LabelValueRow label={t('bill.covered')} value={money(-covered)} />}
        </DividedList>
      </Hero>
      {children}
      {toPay > 0 && (
        <QueryContent query={file}>
          {(found) => found && <TransferDetailsCard kind="loan" reference={found.reference} amount={toPay} />}
        </QueryContent>
      )}
    </>
  );
}
