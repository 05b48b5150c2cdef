import { isOnSchedule, isUnderTalks } from '@lepta/domain';
import { QueryContent, StateCard, useFailureText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneyButton, useMoneyAction, type MoneyAction } from '@/features/money';
import { IssuedLoanScreen, LiveLoanGate } from '@/features/myLoan/LiveLoanGate';
import { useTalks, type LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { AcceptOfferSheet, OpenTalks } from '@/features/rescheduling/OpenTalks';
import { RestructuringForm } from '@/features/rescheduling/RestructuringForm';
import { reschedulingStrings } from '@/features/rescheduling/strings';
import { WithdrawRequestButton } from '@/features/rescheduling/WithdrawRequestButton';
import type { ScreenProps } from '@/navigation/routes';

function Restructuring({
  live,
  accept,
}: LiveLoanProps & { accept: MoneyAction<'acceptRestructuring'> }): ReactNode {
  const t = useStrings(reschedulingStrings);
  const failureText = useFailureText();
  const { loan, state } = live;
  const query = useTalks(loan);
  const talks = query.data;
  const frame = { loan, title: t('restructuring') };

  if (!isOnSchedule(state)) {
    return (
      <IssuedLoanScreen {...frame}>
        <StateCard
          icon="calendar-edit"
          title={t('fixed')}
          hint={failureText({ reason: 'loan-not-on-schedule' })}
        />
      </IssuedLoanScreen>
    );
  }
  if (talks === null || (talks && !isUnderTalks(talks, state.today)))
    return <RestructuringForm live={live} />;

  const isOffer = talks?.status === 'offered';
  const footer = talks && (
    <>
      {isOffer && (
        <MoneyButton
          action={accept}
          title={t('talks.accept')}
          onPress={() => accept.start({ loanId: loan.id })}
        />
      )}
      <WithdrawRequestButton key={talks.status} loanId={loan.id} what={isOffer ? 'offer' : 'request'} />
    </>
  );
  return (
    <IssuedLoanScreen {...frame} footer={footer}>
      <QueryContent query={query}>{(found) => found && <OpenTalks live={live} talks={found} />}</QueryContent>
    </IssuedLoanScreen>
  );
}

export function RestructuringScreen({ route }: ScreenProps<'Restructuring'>): ReactNode {
  const t = useStrings(reschedulingStrings);
  const { loanId } = route.params;
  // Accepting ends the offer, so the sheet that tells of it must outlive the offer's own view.
  const accept = useMoneyAction('acceptRestructuring');
  return (
    <>
      <LiveLoanGate title={t('restructuring')} loanId={loanId}>
        {(live) => <Restructuring live={live} accept={accept} />}
      </LiveLoanGate>
      <AcceptOfferSheet loanId={loanId} action={accept} />
    </>
  );
}
