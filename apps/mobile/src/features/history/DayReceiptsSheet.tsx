import { historyOf, summaryOf, useDocument, usePagedList } from '@lepta/client';
import { HISTORY_KINDS, shortCompanyName, type ReceiptDay, type WalletRowType } from '@lepta/domain';
import {
  Amount,
  commonStrings,
  DividedList,
  LabelValueRow,
  ListRow,
  QueryContent,
  Sheet,
  ShowMoreButton,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { historyStrings } from './strings';

/** The rows behind one day's folded receipts. */
export function DayReceiptsSheet({ day, amount, onClose }: ReceiptDay & { onClose: () => void }): ReactNode {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const { longDay } = useFormat();
  const { navigate } = useNavigation();
  const me = useMe();
  const total = useDocument(summaryOf(me.id)).data?.received?.[day] ?? amount;
  const list = usePagedList(historyOf(me.id, HISTORY_KINDS.receipts, { from: day, to: day }));

  function open(positionId: string): void {
    onClose();
    navigate('PositionDetail', { positionId });
  }

  return (
    <Sheet
      visible
      title={t('kind.receipts')}
      subtitle={longDay(day)}
      onClose={onClose}
      footer={
        <LabelValueRow
          strong
          label={t('dayTotal')}
          value={<Amount signed variant="subheading" value={total} />}
        />
      }
    >
      <QueryContent query={list}>
        {(rows) => (
          <DividedList>
            {rows.map(({ id, type, companyName, positionId, ...row }) => (
              <ListRow
                key={id}
                title={common(`rowType.${type as WalletRowType}`)}
                caption={companyName && shortCompanyName(companyName)}
                value={<Amount value={row.amount} />}
                onPress={positionId ? () => open(positionId) : undefined}
              />
            ))}
          </DividedList>
        )}
      </QueryContent>
      <ShowMoreButton list={list} />
    </Sheet>
  );
}
