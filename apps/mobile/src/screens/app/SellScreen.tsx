import { positionById } from '@lepta/client';
import { QueryContent, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { PositionPicker } from '@/features/market/PositionPicker';
import { PriceForm } from '@/features/market/PriceForm';
import { sellStrings } from '@/features/market/sellStrings';
import { MissingPositionCard } from '@/features/positionDetail/MissingPositionCard';
import { useLinkedDocument, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

export function SellScreen({ route }: ScreenProps<'Sell'>): ReactNode {
  const t = useStrings(sellStrings);
  const today = useToday();
  const positionId = route.params?.positionId;
  const position = useLinkedDocument(positionId ? positionById(positionId) : null);
  if (!positionId) return <PositionPicker today={today} />;
  if (position.data) return <PriceForm positions={[position.data]} today={today} />;
  return (
    <Screen title={t('title')}>
      <QueryContent query={position}>{() => <MissingPositionCard />}</QueryContent>
    </Screen>
  );
}
