import { historyOf, usePagedList } from '@lepta/client';
import { CREDIT_ROW_TYPES, shortCompanyName, type ReceiptDay, type WalletRowType } from '@lepta/domain';
import {
  Amount,
  commonStrings,
  DividedList,
  LabelValueRow,
  ListRow,
  QueryContent,
  Sheet,
  ShowMoreButton,
  Stack,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { historyStrings } from './strings';

/** The rows behind one day's folded receipts. */
export function DayReceiptsSheet({
  day,
  amount,
  tax,
  onClose,
}: ReceiptDay & { onClose: () => void }): ReactNode {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const { longDay, money } = useFormat();
  const { navigate } = useNavigation();
  const me = useMe();
  const list = usePagedList(historyOf(me.id, CREDIT_ROW_TYPES, { from: day, to: day }));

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
        <Stack gap={0}>
          {tax > 0 && <LabelValueRow label={t('gross')} value={money(amount + tax)} />}
          {tax > 0 && <LabelValueRow label={common('rowType.tax')} value={money(-tax)} />}
          <LabelValueRow
            strong
            label={t('dayTotal')}
            value={<Amount signed variant="subheading" value={amount} />}
          />
        </Stack>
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
                valueCaption={!!row.tax && t('taxOfRow', { tax: money(-row.tax) })}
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
