import type { StandingTerms, StandingWithdrawal, Wallet } from '@lepta/domain';
import { Banner, QueryContent, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { notificationStrings } from '@/features/notifications/strings';
import { DebtBanner } from '@/features/wallet/DebtBanner';
import { TaxOwedBanner } from '@/features/wallet/TaxOwedBanner';
import { DestinationCard, DestinationGate } from '@/features/wallet/destination';
import { ExpectedHero, ForecastCard, GatheredHero, TermsCard, TurnsCard } from './cards';
import { StopButton } from './StopButton';
import { standingStrings } from './strings';
import { useForecast } from './useForecast';

interface OrderProps {
  /** Null if the investor has never had one. */
  order: StandingWithdrawal | null;
  wallet: Wallet;
  /** Those on the screen, which may not be confirmed yet. */
  terms: StandingTerms;
  onChange: (terms: StandingTerms) => void;
}

export function Order({ order, wallet, terms, onChange }: OrderProps): ReactNode {
  const t = useStrings(standingStrings);
  const notices = useStrings(notificationStrings);
  const forecast = useForecast(terms, order, wallet);
  const { nextOn, stoppedBecause, turns = [] } = order ?? {};
  return (
    <>
      {stoppedBecause && stoppedBecause !== 'owner' && (
        <Banner tone="warning" title={t('stopped')} message={notices(`stopCause.${stoppedBecause}`)} />
      )}
      {nextOn ? <GatheredHero wallet={wallet} nextOn={nextOn} /> : <ExpectedHero turns={forecast.data} />}
      {!!nextOn && !!wallet.cashOutId && <Banner message={t('cashOut')} />}
      <DebtBanner />
      <TaxOwedBanner onlyIfShort />
      <DestinationGate>
        {(account) => (
          <>
            <TermsCard terms={terms} onChange={onChange} />
            <QueryContent query={forecast}>{(expected) => <ForecastCard turns={expected} />}</QueryContent>
            <DestinationCard account={account} />
          </>
        )}
      </DestinationGate>
      {turns.length > 0 && <TurnsCard turns={turns} />}
      {!!nextOn && <StopButton />}
    </>
  );
}
