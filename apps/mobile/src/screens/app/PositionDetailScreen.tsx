import { positionById, useCalendar, useScheduleUnder } from '@lepta/client';
import {
  contributionOf,
  recoveryOf,
  resultOf,
  shortCompanyName,
  type Position,
  type ScheduledPosition,
} from '@lepta/domain';
import { Button, QueryContent, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { BorrowerLinkCard, OtherArrearsBanner } from '@/features/business/marks';
import { MoneyButton } from '@/features/money';
import { ResultCard } from '@/features/portfolio/ResultCard';
import { CollectionNotesCard } from '@/features/positionDetail/CollectionNotesCard';
import { DefaultCards } from '@/features/positionDetail/DefaultCards';
import { LoanTermsCard, PurchaseCard } from '@/features/positionDetail/detailCards';
import { MissingPositionCard } from '@/features/positionDetail/MissingPositionCard';
import { PositionBanners } from '@/features/positionDetail/PositionBanners';
import { PositionHero } from '@/features/positionDetail/PositionHero';
import { ReceiptCards } from '@/features/positionDetail/ReceiptCards';
import { SalesCard } from '@/features/positionDetail/SalesCard';
import { positionStrings } from '@/features/positionDetail/strings';
import { useLinkedDocument, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

function Cards({ position, schedule }: ScheduledPosition): ReactNode {
  const today = useToday();
  const calendar = useCalendar();
  const { loanId, businessId, group } = position;
  const view = { position, schedule, totals: contributionOf(position, schedule), today, calendar };
  const recovery = recoveryOf(position, schedule);
  return (
    <>
      <PositionHero {...view} />
      <PositionBanners position={position} />
      <OtherArrearsBanner loanId={loanId} businessId={businessId} />
      {recovery ? (
        <DefaultCards loanId={loanId} recovery={recovery} />
      ) : (
        <CollectionNotesCard loanId={loanId} expected={group === 'overdue'} />
      )}
      <SalesCard position={position} />
      <ReceiptCards {...view} />
      {resultOf(view.totals).income !== 0 && <ResultCard brief totals={view.totals} />}
      <BorrowerLinkCard loanId={loanId} businessId={businessId} />
      <PurchaseCard position={position} />
      <LoanTermsCard position={position} />
    </>
  );
}

function Details({ position }: { position: Position }): ReactNode {
  return (
    <QueryContent query={useScheduleUnder(position)}>
      {(schedule) => <Cards position={position} schedule={schedule} />}
    </QueryContent>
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
      title={position ? shortCompanyName(position.companyName) : t('title')}
      footer={
        position?.group === 'active' && position.principalOutstanding > 0 && <SellButton {...position} />
      }
    >
      <QueryContent query={query}>
        {(found) => (found ? <Details position={found} /> : <MissingPositionCard />)}
      </QueryContent>
    </Screen>
  );
}
