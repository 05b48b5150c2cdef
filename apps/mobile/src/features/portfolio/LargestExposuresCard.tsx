import { largestExposures, type Exposure } from '@lepta/domain';
import { Amount, Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { exposureStrings } from './exposureStrings';
import { useBusinessName } from './useBusinessName';
import type { Portfolio } from './usePortfolio';

const SHOWN = 5;

function ExposureRow({ businessId, total, share }: Exposure): ReactNode {
  const t = useStrings(exposureStrings);
  const { navigate } = useNavigation();
  return (
    <ListRow
      title={useBusinessName(businessId)}
      caption={t('share', { share })}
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
