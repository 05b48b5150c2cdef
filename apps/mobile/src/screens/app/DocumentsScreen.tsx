import { allPositionsOf, loansOfBorrower, usePagedList } from '@lepta/client';
import { Heading, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ListScreen } from '@/components';
import { LoanContractRow, PositionContractRow } from '@/features/documents/ContractRow';
import { LegalTextsCard } from '@/features/documents/LegalTextsCard';
import { StatementsCard } from '@/features/documents/StatementsCard';
import { documentStrings } from '@/features/documents/strings';
import { useMe } from '@/hooks';

export function DocumentsScreen(): ReactNode {
  const t = useStrings(documentStrings);
  const { id, role } = useMe();
  const positions = usePagedList(role === 'investor' ? allPositionsOf(id) : null);
  const loans = usePagedList(
    role === 'borrower' ? loansOfBorrower(id, ['active', 'overdue', 'default', 'repaid']) : null,
  );
  const page = {
    divided: true,
    title: t('title'),
    header: (
      <>
        <StatementsCard />
        <LegalTextsCard />
        <Heading title={t('contracts.title')} />
      </>
    ),
    empty: {
      icon: 'file-document-outline',
      title: t('contracts.empty'),
      hint: t('contracts.emptyHint'),
    },
  } as const;

  return role === 'investor' ? (
    <ListScreen
      {...page}
      list={positions}
      renderItem={(position) => <PositionContractRow position={position} />}
    />
  ) : (
    <ListScreen {...page} list={loans} renderItem={(loan) => <LoanContractRow loan={loan} />} />
  );
}
