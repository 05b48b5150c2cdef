import { holdingWith, useList } from '@lepta/client';
import { largestExposures, shortCompanyName, type Exposure } from '@lepta/domain';
import { Amount, Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useShareText } from '@/features/stats/useShareText';
import { useMe } from '@/hooks';
import { exposureStrings } from './exposureStrings';
import type { Portfolio } from './usePortfolio';

const SHOWN = 5;

function ExposureRow({ businessId, principal, total, share }: Exposure): ReactNode {
  const t = useStrings(exposureStrings);
  const { navigate } = useNavigation();
  const shareText = useShareText();
  // The phone saves the investor's own holdings for use offline, and not the borrower's page.
  const [holding] =
    useList(holdingWith(principal > 0 ? 'positions' : 'reservations', useMe().id, businessId)).data ?? [];
  return (
    <ListRow
      title={holding ? shortCompanyName(holding.companyName) : t('borrower')}
      caption={t('share', { share: shareText(share) })}
      valueCaption={<Amount value={total} />}
      trailing={false}
      onPress={() => navigate('Borrower', { businessId })}
    />
  );
}

export function LargestExposuresCard({ wallet, totals }: Portfolio): ReactNode {
  const t = useStrings(exposureStrings);
  const largest = largestExposures(wallet, totals, SHOWN);
  if (largest.length === 0) return null;
  return (
    <Card testID="largest-exposures" gap={4} title={t('largest.title')} subtitle={t('largest.subtitle')}>
      <DividedList>
        {largest.map((exposure) => (
          <ExposureRow key={exposure.businessId} {...exposure} />
        ))}
      </DividedList>
    </Card>
  );
}
