import { lapsedPrepayment, lastDayOf, prepaymentBill, stageOfTalks } from '@lepta/domain';
import { Banner, Button, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTalks, type LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { LateChargeBanner, ShortPayoffBanner, WaitingMoneyBanner } from '@/features/schedule/DebtBanners';
import { ExcessCard } from '@/features/schedule/ExcessCard';
import { reschedulingStrings } from './strings';
import { planForWaiting } from './usePrepaymentForm';

interface OpenButtonProps extends LiveLoanProps {
  screen: 'EarlyRepayment' | 'Restructuring';
  title: string;
}

function OpenButton({ live, screen, title }: OpenButtonProps): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Button
      variant="outline"
      size="sm"
      title={title}
      onPress={() => navigate(screen, { loanId: live.loan.id })}
    />
  );
}

export function TalksBanner({ live }: LiveLoanProps): ReactNode {
  const t = useStrings(reschedulingStrings);
  const talks = useTalks(live.loan).data;
  const stage = talks && stageOfTalks(talks, live.state);
  if (!stage) return null;
  if (stage === 'asked')
    return <Banner icon="timer-sand" title={t('talks.asked')} message={t('talks.askedHint')} />;
  if (stage === 'declined')
    return <Banner tone="warning" title={t('talks.declined')} message={talks.reason ?? ''} />;

  const lastDay = talks.lastDay ?? live.state.today;
  if (stage === 'lapsed') return <Banner tone="neutral" message={t('talks.lapsed', { lastDay })} />;
  return (
    <Banner
      tone="primary"
      icon="calendar-edit"
      title={t('talks.offered')}
      message={t('talks.offeredHint', { lastDay })}
    >
      <OpenButton live={live} screen="Restructuring" title={t('talks.seeOffer')} />
    </Banner>
  );
}

function PrepaymentBanner({ live }: LiveLoanProps): ReactNode {
  const t = useStrings(reschedulingStrings);
  const { state } = live;
  const request = state.prepayment ?? lapsedPrepayment(live, state);
  if (!request) return null;
  const { amount } = request;
  const lastDay = lastDayOf(request);
  if (!state.prepayment) return <Banner tone="neutral" message={t('open.lapsed', { amount, lastDay })} />;

  const bill = prepaymentBill(live, state);
  return (
    <Banner
      testID="open-prepayment"
      tone={bill ? 'primary' : 'warning'}
      icon="flag-checkered"
      title={t('open.title', { amount })}
      message={bill ? t('open.send', { toSend: bill.toSend, lastDay }) : t('open.overtakenHint', { amount })}
    >
      <OpenButton live={live} screen="EarlyRepayment" title={t('open.see')} />
    </Banner>
  );
}

function ApplyWaitingOffer({ live }: LiveLoanProps): ReactNode {
  const t = useStrings(reschedulingStrings);
  const plan = planForWaiting(live);
  if (!plan) return null;
  return (
    <>
      <Text>{t('prepay.applyHint', { saved: plan.quote.interestSaved })}</Text>
      <OpenButton live={live} screen="EarlyRepayment" title={t('prepay.apply')} />
    </>
  );
}

/** All that is under way on an issued loan, beside its next payment. Most days that is nothing. */
export function LoanBanners({ live }: LiveLoanProps): ReactNode {
  return (
    <>
      <TalksBanner live={live} />
      <ShortPayoffBanner live={live} />
      <PrepaymentBanner live={live} />
      {!live.state.prepayment && (
        <WaitingMoneyBanner live={live}>
          <ApplyWaitingOffer live={live} />
        </WaitingMoneyBanner>
      )}
      <LateChargeBanner live={live} />
      <ExcessCard live={live} />
    </>
  );
}
