import { loanFileOf, payoutById, useCalendar, useDocument } from '@lepta/client';
import { payoutDeadline, type IssuedLoan, type Loan } from '@lepta/domain';
import { Banner, Card, Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, CommandWithReasonButton } from '../../components';
import { useStaff } from '../../hooks';
import { PayoutControls } from '../payouts/PayoutControls';
import { loanStrings } from './strings';

function PayoutFailure({ loanId }: { loanId: string }): ReactNode {
  const t = useStrings(loanStrings);
  const cause = useDocument(loanFileOf(loanId)).data?.payoutFailure;
  return !!cause && <Banner tone="error" title={t('payout.failed')} message={cause} />;
}

/** A funded loan's payout: ordering it or cancelling the loan, and then recording what the bank did. */
export function LoanPayoutCard({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanStrings);
  const { id: loanId, companyName, payoutId } = loan;
  const amount = loan.amount - loan.fee;
  const title = t('payout.title', { amount });
  const payout = useDocument(useStaff().holds('treasury') && payoutId ? payoutById(payoutId) : null).data;
  const file = useDocument(loanFileOf(loanId)).data;
  const calendar = useCalendar();
  if (payoutId)
    return (
      <Card
        title={title}
        subtitle={t('payout.inFlight')}
        action={payout && <PayoutControls payout={payout} />}
      />
    );

  const account = file?.payoutAccount;
  const deadline = file && payoutDeadline(loan, file, calendar);
  const choices = (
    <Row wrap>
      <CommandButton
        command="orderLoanPayout"
        size="sm"
        title={t('payout.order')}
        subject={companyName}
        message={t('payout.orderMessage', { amount })}
        seen={{ payoutAccount: account }}
        disabled={!account}
        input={() => ({ loanId })}
        done={t('payout.ordered')}
      />
      <CommandWithReasonButton
        command="cancelFundedLoan"
        size="sm"
        title={t('payout.cancel')}
        subject={companyName}
        message={t('payout.cancelMessage')}
        hint={t('seenByBorrower')}
        input={({ cause }) => ({ loanId, reason: cause })}
        done={t('payout.cancelled')}
      />
    </Row>
  );
  return (
    <Card title={title} subtitle={deadline ? t('payout.idle', { deadline }) : undefined} action={choices}>
      <PayoutFailure loanId={loanId} />
    </Card>
  );
}

export function OverpaymentCard({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(loanStrings);
  const title = t('payout.excess', { amount: loan.servicing.waiting });
  const send = (
    <CommandButton
      command="returnExcess"
      size="sm"
      title={t('payout.returnExcess')}
      subject={loan.companyName}
      message={title}
      input={() => ({ loanId: loan.id })}
      done={t('payout.ordered')}
    />
  );
  return (
    <Card title={title} action={send}>
      <PayoutFailure loanId={loan.id} />
    </Card>
  );
}
