import { rubles, shortCompanyName, signedAmount, type HistoryEntry, type WalletRowType } from '@lepta/domain';
import { Amount, Badge, commonStrings, type IconName, ListRow, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { historyStrings } from './strings';

const ICONS: Partial<Record<HistoryEntry['type'], IconName>> = {
  deposit: 'arrow-bottom-left',
  withdrawal: 'arrow-top-right',
  invest: 'briefcase-outline',
  receipts: 'hand-coin-outline',
  buy: 'cart-outline',
  sell: 'tag-outline',
  fee: 'percent-outline',
  taxTopUp: 'scale-balance',
  taxRefund: 'scale-balance',
  refund: 'arrow-u-left-top',
  reversal: 'cancel',
  debt: 'undo-variant',
  hold: 'briefcase-outline',
  release: 'arrow-u-left-top',
};

interface HistoryRowProps {
  entry: HistoryEntry;
  /** For the entries that have a sheet: a day's receipts, and a withdrawal. */
  onOpen: (entryId: string) => void;
}

export function HistoryRow({ entry, onOpen }: HistoryRowProps): ReactNode {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const { money, time } = useFormat();
  const { navigate } = useNavigation();
  const amount = entry.type === 'receipts' ? entry.amount : signedAmount(entry);
  const row = {
    testID: 'history-row',
    icon: ICONS[entry.type],
    tone: amount > 0 ? 'success' : 'neutral',
    value: <Amount signed value={amount} />,
  } as const;
  if (entry.type === 'receipts')
    return (
      <ListRow
        {...row}
        title={t('kind.receipts')}
        caption={entry.tax > 0 ? t('afterTax', { tax: money(entry.tax) }) : t('receiptsHint')}
        onPress={() => onOpen(entry.id)}
      />
    );
  if (entry.type === 'taxTopUp' || entry.type === 'taxRefund')
    return (
      <ListRow
        {...row}
        title={common(`rowType.${entry.type}`)}
        caption={t(`settled.${entry.amount < rubles(1) ? 'rounding' : entry.type}`)}
        onPress={() => navigate('Tax')}
      />
    );

  const { positionId, loanId, status } = entry;
  const basketId = entry.type === 'hold' ? entry.id : entry.type === 'release' && entry.linkedId;

  function open(): void {
    if (positionId) navigate('PositionDetail', { positionId });
    else if (loanId) navigate('LoanDetail', { loanId });
    else if (basketId) navigate('BasketReceipt', { basketId });
    else onOpen(entry.id);
  }

  return (
    <ListRow
      {...row}
      title={common(`rowType.${entry.type as WalletRowType}`)}
      caption={entry.companyName ? shortCompanyName(entry.companyName) : time(entry.createdAt)}
      valueCaption={
        status !== 'done' && (
          <Badge label={t(`status.${status}`)} tone={status === 'failed' ? 'error' : 'warning'} />
        )
      }
      onPress={loanId || basketId || entry.type === 'withdrawal' ? open : undefined}
    />
  );
}
