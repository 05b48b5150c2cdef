import { loanFileOf, useDocument } from '@lepta/client';
import type { Kopecks } from '@lepta/domain';
import { Hero, QueryContent, useFormat } from '@lepta/ui';
import type { ReactNode } from 'react';
import { TransferDetailsCard } from '@/features/wallet/TransferDetailsCard';
import { PartsList, type Parts } from './PartsList';

interface BillDetailsProps {
  loanId: string;
  bill: Parts & { toPay: Kopecks };
  label: string;
  caption: string;
  /** Stands between the sum and the ways to pay it. */
  children?: ReactNode;
}

/** A sum with its parts and, while any of it is still to pay, the QR and bank details. */
export function BillDetails({ loanId, bill, label, caption, children }: BillDetailsProps): ReactNode {
  const { money } = useFormat();
  const file = useDocument(loanFileOf(loanId));
  const { principal = 0, interest = 0, covered, toPay } = bill;
  return (
    <>
      <Hero testID="bill" label={label} value={money(toPay || principal + interest)} caption={caption}>
        <PartsList {...bill} covered={toPay > 0 ? covered : 0} />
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
