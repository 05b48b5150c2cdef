import { paymentById, useDocument } from '@lepta/client';
import type { BankPayment, Proposal } from '@lepta/domain';
import { DividedList, LabelValueRow, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { listed } from '../../components';
import { RepaymentPreview, ReversalPreview } from '../loanPreviews/previews';
import { GroundsBanner } from './GroundsBanner';
import { paymentsStrings } from './strings';
import { TargetLink } from './TargetLink';

const COMMANDS = ['recordPayment', 'assignPayment', 'reversePayment'] as const;

type PaymentProposal = Extract<Proposal, { command: (typeof COMMANDS)[number] }>;

export const isAboutPayment = (proposal: Proposal): proposal is PaymentProposal =>
  COMMANDS.some((command) => command === proposal.command);

const usePaymentOf = ({ input }: PaymentProposal): BankPayment | null | undefined =>
  useDocument('paymentId' in input ? paymentById(input.paymentId) : null).data;

/** What a proposed payment or reversal would do to its loan today. */
export function ProposedLoanPreview({
  proposal,
  loanId,
}: {
  proposal: PaymentProposal;
  loanId: string;
}): ReactNode {
  const payment = usePaymentOf(proposal);
  if (proposal.command === 'recordPayment')
    return <RepaymentPreview loanId={loanId} payment={proposal.input} />;
  if (!payment?.rowId) return null;
  if (proposal.command === 'assignPayment') return <RepaymentPreview loanId={loanId} payment={payment} />;
  return <ReversalPreview loanId={loanId} rowId={payment.rowId} amount={payment.amount} />;
}

/** For the second member: why they are asked, who paid, and who is credited. */
export function ProposedPayment({ proposal }: { proposal: PaymentProposal }): ReactNode {
  const t = useStrings(paymentsStrings);
  const { after } = proposal;
  const payment = usePaymentOf(proposal);
  const payer = payment?.counterparty;
  return (
    <>
      <GroundsBanner grounds={after.grounds} />
      <DividedList>
        {payer && <LabelValueRow label={t('payer')} value={listed(payer.name, payer.inn) || payer.account} />}
        {!!payment?.purpose && <LabelValueRow label={t('purpose')} value={payment.purpose} />}
        {after.target && (
          <LabelValueRow label={t('recipient')} value={<TargetLink target={after.target} />} />
        )}
      </DividedList>
    </>
  );
}
