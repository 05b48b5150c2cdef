import { isPaidAhead, type Position } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { positionStrings } from './strings';

/** Whatever is unusual about a position that has not ended. */
export function PositionBanners({ position }: { position: Position }): ReactNode {
  const t = useStrings(positionStrings);
  const { group, offer, partSales } = position;
  if (group === 'repaid' || group === 'sold') return null;
  const whole = partSales ? 'restListed' : 'listed';
  return (
    <>
      {group === 'overdue' && <Banner tone="warning" message={t('overdue')} />}
      {isPaidAhead(position) && <Banner testID="paid-ahead" message={t('paidAhead')} />}
      {offer && (
        <Banner
          icon="tag-outline"
          message={t(offer.lo === undefined ? whole : 'partListed', { price: offer.pricePercent })}
        />
      )}
    </>
  );
}
