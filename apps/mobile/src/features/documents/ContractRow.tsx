import { shortCompanyName, type Loan, type PaperRequest, type Position } from '@lepta/domain';
import { FailureBanner, Icon, ListRow, Spinner, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { documentStrings } from './strings';
import { usePaper } from './usePaper';

function ContractRow({ paper, ...row }: { paper: PaperRequest; title: string; caption: string }): ReactNode {
  const { mutate, isPending, error } = usePaper();
  return (
    <>
      <ListRow
        {...row}
        trailing={isPending ? <Spinner /> : <Icon name="file-download-outline" color="primary" />}
        onPress={() => isPending || mutate(paper)}
      />
      <FailureBanner error={error} />
    </>
  );
}

export function PositionContractRow({ position }: { position: Position }): ReactNode {
  const t = useStrings(documentStrings);
  const date = useFormat().numericDay(position.purchasedAt);
  const amount = useFormat().money(position.purchasePrice);
  const made = t(position.source === 'secondary' ? 'contracts.assignment' : 'contracts.loan', { date });
  return (
    <ContractRow
      key={position.id}
      paper={{ kind: 'position', positionId: position.id }}
      title={shortCompanyName(position.companyName)}
      caption={`${made} · ${amount}`}
    />
  );
}

export function LoanContractRow({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(documentStrings);
  const { numericDay, money } = useFormat();
  return (
    loan.issuedAt && (
      <ContractRow
        key={loan.id}
        paper={{ kind: 'loan', loanId: loan.id }}
        title={t('contracts.loan', { date: numericDay(loan.issuedAt) })}
        caption={money(loan.amount)}
      />
    )
  );
}
