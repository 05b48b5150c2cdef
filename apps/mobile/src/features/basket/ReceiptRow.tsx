import { shortCompanyName, type BasketLeg } from '@lepta/domain';
import { Amount, ListRow, type ListRowProps, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { receiptStrings } from './receiptStrings';

/** What became of a leg. It opens the position that was bought, or else the loan. */
export function ReceiptRow({ loanId, offer, companyName, rating, cost, outcome }: BasketLeg): ReactNode {
  const t = useStrings(receiptStrings);
  const { rate } = useFormat();
  const { navigate } = useNavigation();
  const positionId = outcome?.status === 'bought' ? outcome.positionId : null;

  function describe(): Partial<ListRowProps> {
    if (!outcome)
      return {
        icon: 'timer-sand',
        tone: 'neutral',
        caption: t('leg.waiting'),
        value: <Amount value={cost} color="faint" />,
      };
    if (outcome.status === 'skipped')
      return {
        icon: 'arrow-u-left-top',
        tone: 'warning',
        caption: t('leg.skipped', { because: t(`skip.${outcome.because}`) }),
        value: <Amount value={cost} color="faint" style={{ textDecorationLine: 'line-through' }} />,
      };
    const terms = [t(offer ? 'leg.offer' : 'leg.loan'), rating, rate(outcome.rate)].join(' · ');
    return {
      icon: 'check',
      tone: 'success',
      caption: outcome.cost < cost ? `${terms}\n${t('leg.smaller', { cost })}` : terms,
      value: <Amount value={outcome.cost} />,
    };
  }

  return (
    <ListRow
      {...describe()}
      testID="receipt-leg"
      title={shortCompanyName(companyName)}
      onPress={() =>
        positionId ? navigate('PositionDetail', { positionId }) : navigate('LoanDetail', { loanId })
      }
    />
  );
}
