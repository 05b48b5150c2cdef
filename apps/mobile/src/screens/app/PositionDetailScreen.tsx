import { positionById } from '@lepta/client';
import type { Position } from '@lepta/domain';
import { Button, QueryContent, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { MoneyButton } from '@/features/money';
import { CollectionNotesCard } from '@/features/positionDetail/CollectionNotesCard';
import { LoanTermsCard, PurchaseCard, SaleCard } from '@/features/positionDetail/detailCards';
import { MissingPositionCard } from '@/features/positionDetail/MissingPositionCard';
import { PositionHero } from '@/features/positionDetail/PositionHero';
import { ReceiptCards } from '@/features/positionDetail/ReceiptCards';
import { positionStrings } from '@/features/positionDetail/strings';
import { useLinkedDocument, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

function Details({ position }: { position: Position }): ReactNode {
  const today = useToday();
  const { loanId, group, sale } = position;
  return (
    <>
      <PositionHero position={position} today={today} />
      <CollectionNotesCard loanId={loanId} expected={group === 'overdue' || group === 'default'} />
      {sale && <SaleCard sale={sale} />}
      <ReceiptCards position={position} today={today} />
      <PurchaseCard position={position} />
      <LoanTermsCard position={position} />
    </>
  );
}

function SellButton({ id, offer }: Position): ReactNode {
  const t = useStrings(positionStrings);
  const { navigate } = useNavigation();
  if (offer) return <Button variant="tinted" title={t('myOffers')} onPress={() => navigate('MyOffers')} />;
  return <MoneyButton title={t('sell')} onPress={() => navigate('Sell', { positionId: id })} />;
}

export function PositionDetailScreen({ route }: ScreenProps<'PositionDetail'>): ReactNode {
  const t = useStrings(positionStrings);
  const query = useLinkedDocument(positionById(route.params.positionId));
  const position = query.data;
  return (
    <Screen
      title={position?.companyName ?? t('title')}
      footer={position?.group === 'active' && <SellButton {...position} />}
    >
      <QueryContent query={query}>
        {(found) => (found ? <Details position={found} /> : <MissingPositionCard />)}
      </QueryContent>
    </Screen>
  );
}
