import { isReversible, signedSum, type BankLine, type BankPayment } from '@lepta/domain';
import { Badge, Text, type Tone, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CaptionedCell, type Column, CommandWithReasonButton, listed } from '../../components';
import { ReversalPreview } from '../loanPreviews/previews';
import { CorrectionPreview } from './previews';
import { paymentsStrings } from './strings';
import { TargetLink } from './TargetLink';

const TONES: Record<BankPayment['status'], Tone> = {
  unmatched: 'warning',
  credited: 'success',
  returned: 'neutral',
  reversed: 'error',
  settled: 'info',
  charged: 'neutral',
};

function ReverseButton({ payment }: { payment: BankPayment }): ReactNode {
  const t = useStrings(paymentsStrings);
  const { money } = useFormat();
  const { id: paymentId, direction, lineId, target, counterparty, amount, rowId } = payment;
  const ofHandEntry = direction === 'in' ? 'ofEntry' : 'ofPayout';
  return (
    <CommandWithReasonButton
      command="reversePayment"
      title={t('reversal.title')}
      variant="ghost"
      size="sm"
      subject={`${target?.name || counterparty.name || counterparty.account} · ${money(amount)}`}
      message={t(`reversal.${lineId ? 'ofStatement' : ofHandEntry}`)}
      restsOn={target}
      preview={() => (
        <CorrectionPreview paymentId={paymentId}>
          {target?.kind === 'loan' && rowId && (
            <ReversalPreview loanId={target.id} rowId={rowId} amount={amount} />
          )}
        </CorrectionPreview>
      )}
      input={({ cause }) => ({ paymentId, cause })}
      done={t('reversal.done')}
    />
  );
}

/** What the bank says of a payment. */
export function useLineColumns(): Column<BankLine>[] {
  const t = useStrings(paymentsStrings);
  const { numericDay, signedMoney } = useFormat();
  return [
    { title: t('date'), kind: 'code', value: ({ date }) => numericDay(date) },
    { title: t('shortNumber'), kind: 'code', value: ({ number }) => number || null },
    {
      title: t('counterparty'),
      value: ({ counterparty: { name, account }, purpose }) => listed(name, account, purpose),
      cell: ({ counterparty: { name, account }, purpose }) => (
        <CaptionedCell caption={purpose}>
          <Text>{name || account}</Text>
        </CaptionedCell>
      ),
    },
    { title: t('amount'), kind: 'money', value: signedSum, cell: (line) => signedMoney(signedSum(line)) },
  ];
}

/** The same, and what became of it. */
export function usePaymentColumns(): Column<BankPayment>[] {
  const t = useStrings(paymentsStrings);
  const remarks = ({ lineId, note }: BankPayment): string => listed(!lineId && t('byHand'), note);
  return [
    ...useLineColumns(),
    {
      title: t('client'),
      value: ({ target, cause }) => (target && !cause ? target.name || t('target.operator') : null),
      cell: ({ target, cause }) => (target && !cause ? <TargetLink target={target} /> : '—'),
    },
    {
      title: t('state'),
      value: (payment) => listed(t(`status.${payment.status}`), remarks(payment)),
      cell: (payment) => (
        <CaptionedCell caption={remarks(payment)}>
          <Badge label={t(`status.${payment.status}`)} tone={TONES[payment.status]} />
        </CaptionedCell>
      ),
    },
    {
      title: t('reversal.column'),
      kind: 'code',
      cell: (payment) => isReversible(payment) && <ReverseButton payment={payment} />,
    },
  ];
}
