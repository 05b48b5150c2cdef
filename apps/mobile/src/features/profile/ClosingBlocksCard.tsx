import type { ClosingBlock } from '@lepta/domain';
import { Amount, Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOpenTab } from '@/hooks';
import { closingStrings } from './strings';

/** What keeps the account open. Each row leads to where it can be dealt with. */
export function ClosingBlocksCard({ blocks }: { blocks: ClosingBlock[] }): ReactNode {
  const t = useStrings(closingStrings);
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const remedies: Partial<Record<ClosingBlock['kind'], () => void>> = {
    balance: () => navigate('Withdraw'),
    debt: () => navigate('Deposit'),
    reserved: () => openTab('Portfolio'),
    positions: () => openTab('Portfolio'),
    collections: () => openTab('Portfolio'),
    loans: () => openTab('MyLoan'),
  };
  return (
    <Card title={t('blocked')} gap={4}>
      <DividedList>
        {blocks.map((block) => (
          <ListRow
            key={block.kind}
            title={t(`block.${block.kind}.title`)}
            caption={t(`block.${block.kind}.hint`)}
            value={'amount' in block ? <Amount value={block.amount} /> : 'count' in block && block.count}
            onPress={remedies[block.kind]}
          />
        ))}
      </DividedList>
    </Card>
  );
}
