import {
  duesOf,
  repaymentRefusal,
  reviseLoan,
  shortfallAfter,
  stateOn,
  withoutPayment,
  type Day,
  type Kopecks,
  type LoanEvent,
  type LoanRecords,
  type Revision,
} from '@lepta/domain';
import { Banner, Card, DividedList, FailureBanner, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks';
import { loanFieldStrings } from '../loans/strings';
import { PreviewedLoan } from './PreviewedLoan';
import { RevisionFigures } from './RevisionFigures';
import { previewStrings } from './strings';

interface Payment {
  amount: Kopecks;
  date: Day;
}

const withEvent = (records: LoanRecords, event: LoanEvent, today: Day): Revision =>
  reviseLoan(records, { events: [...records.journal.events, event] }, today);

function OwedCard({ records }: { records: LoanRecords }): ReactNode {
  const t = useStrings(previewStrings);
  const field = useStrings(loanFieldStrings);
  const { money } = useFormat();
  const state = stateOn(records, useToday());
  const { arrears, next } = duesOf(state, records.calendar);
  return (
    <Card gap={4} title={t('owed')} subtitle={t('owedHint')}>
      <DividedList>
        {arrears > 0 && <LabelValueRow label={field('arrears')} value={money(arrears)} />}
        {state.lateCharge > 0 && (
          <LabelValueRow label={field('lateCharge')} value={money(state.lateCharge)} />
        )}
        {next && <LabelValueRow label={field('nextPayment')} value={money(next.toPay)} />}
        <LabelValueRow label={field('payoff')} value={money(state.payoff)} />
      </DividedList>
    </Card>
  );
}

/** What a repayment would do. Until one is typed, what the loan asks for. */
export function RepaymentPreview({ loanId, payment }: { loanId: string; payment?: Payment }): ReactNode {
  const t = useStrings(previewStrings);
  const today = useToday();
  return (
    <PreviewedLoan key={loanId} loanId={loanId}>
      {(records) => {
        if (!payment) return <OwedCard records={records} />;
        const { amount, date } = payment;
        const refusal = repaymentRefusal(records.loan, date, today);
        if (refusal) return <FailureBanner error={refusal} />;
        const revision = withEvent(records, { kind: 'payment', amount, date }, today);
        const short = shortfallAfter(revision.state, date);
        return (
          <>
            <RevisionFigures records={records} revision={revision} />
            {short > 0 && <Banner tone="warning" message={t('short', { amount: short })} />}
          </>
        );
      }}
    </PreviewedLoan>
  );
}

interface ReversalPreviewProps {
  loanId: string;
  /** The repayment's row in the ledger. */
  rowId: string;
  amount: Kopecks;
}

export function ReversalPreview({ loanId, rowId, amount }: ReversalPreviewProps): ReactNode {
  const t = useStrings(previewStrings);
  const today = useToday();
  return (
    <PreviewedLoan key={loanId} loanId={loanId}>
      {(records) => {
        const events = withoutPayment(records.journal.events, rowId, amount);
        const revision = reviseLoan(records, { events }, today);
        const sentInError = revision.records.journal.returned - revision.state.excess;
        return (
          <>
            <RevisionFigures records={records} revision={revision} />
            {sentInError > 0 && <Banner message={t('sentInError', { amount: sentInError })} />}
          </>
        );
      }}
    </PreviewedLoan>
  );
}

/** What any other event would do: a default, the end of collection, a waiver. */
export function EventPreview({ loanId, event }: { loanId: string; event: LoanEvent }): ReactNode {
  const today = useToday();
  return (
    <PreviewedLoan key={loanId} loanId={loanId}>
      {(records) => <RevisionFigures records={records} revision={withEvent(records, event, today)} />}
    </PreviewedLoan>
  );
}
