import { isOnSchedule, prepaymentRange } from '@lepta/domain';
import { SegmentedControl, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { MoneyButton } from '@/features/money';
import { IssuedLoanScreen, LiveLoanGate } from '@/features/myLoan/LiveLoanGate';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { OpenPrepayment } from '@/features/rescheduling/OpenPrepayment';
import { PrepaymentFields } from '@/features/rescheduling/PrepaymentFields';
import { PrepaymentSheet } from '@/features/rescheduling/PrepaymentSheet';
import { reschedulingStrings } from '@/features/rescheduling/strings';
import { usePrepaymentForm } from '@/features/rescheduling/usePrepaymentForm';
import { WithdrawRequestButton } from '@/features/rescheduling/WithdrawRequestButton';
import { DebtBill } from '@/features/schedule/bills';
import type { ScreenProps } from '@/navigation/routes';

const EXTENTS = ['part', 'full'] as const;

function EarlyRepayment({ live }: LiveLoanProps): ReactNode {
  const t = useStrings(reschedulingStrings);
  const [extent, setExtent] = useState<(typeof EXTENTS)[number]>('part');
  const form = usePrepaymentForm(live);
  const { loan, state } = live;
  const request = state.prepayment;
  const { minimum, maximum } = prepaymentRange(live, state);
  const hasChoice = request !== null || (isOnSchedule(state) && minimum <= maximum);
  const inPart = hasChoice && extent === 'part';
  const isAsking = inPart && !request;
  const submitTitle = t(form.plan?.quote.toSend === 0 ? 'prepay.apply' : 'prepay.request');

  return (
    <IssuedLoanScreen
      loan={loan}
      title={t('early')}
      footer={isAsking && <MoneyButton action={form.action} title={submitTitle} onPress={form.submit} />}
    >
      {hasChoice && (
        <SegmentedControl
          label={t('early')}
          options={EXTENTS.map((value) => ({ value, label: t(`extent.${value}`) }))}
          value={extent}
          onChange={setExtent}
        />
      )}
      {isAsking && <PrepaymentFields live={live} form={form} />}
      {inPart && request && (
        <>
          <OpenPrepayment live={live} request={request} />
          <WithdrawRequestButton loanId={loan.id} what="prepayment" />
        </>
      )}
      {!inPart && <DebtBill live={live} payable="payoff" />}
      <PrepaymentSheet loanId={loan.id} action={form.action} />
    </IssuedLoanScreen>
  );
}

export function EarlyRepaymentScreen({ route }: ScreenProps<'EarlyRepayment'>): ReactNode {
  const t = useStrings(reschedulingStrings);
  return (
    <LiveLoanGate title={t('early')} loanId={route.params.loanId}>
      {(live) => <EarlyRepayment live={live} />}
    </LiveLoanGate>
  );
}
