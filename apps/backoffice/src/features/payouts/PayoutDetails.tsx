import { batchById, useDocument, userById } from '@lepta/client';
import { flagsOf, isInFlight, payoutPurpose, taxPeriodName, taxPeriodOf, type Payout } from '@lepta/domain';
import {
  Badge,
  Banner,
  DividedList,
  LabelValueRow,
  Row,
  Text,
  type Tone,
  useFailureText,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { useStaff } from '../../hooks';
import { HoldBanner } from '../clients/HoldBanner';
import { TargetLink } from '../payments/TargetLink';
import { PayoutControls } from './PayoutControls';
import { PayoutFlags, type PayoutFlagsProps } from './PayoutFlags';
import { payoutsStrings } from './strings';
import { CHECKED_BLOCKS, useBatchRefusals } from './usePayoutBlock';
import { useProposedPayouts } from './useProposedPayouts';

const TONES: Record<Payout['status'], Tone> = {
  queued: 'neutral',
  batched: 'info',
  settled: 'success',
  failed: 'error',
};
const PAYEE_FIELDS = ['inn', 'account', 'bankName', 'bik', 'corrAccount'] as const;

export function PayoutBadges({ payout, block }: PayoutFlagsProps): ReactNode {
  const t = useStrings(payoutsStrings);
  const { numericDay } = useFormat();
  return (
    <Row wrap gap={4} padding={4}>
      <Badge label={t(`status.${payout.status}`)} tone={TONES[payout.status]} />
      {isInFlight(payout) && <PayoutFlags payout={payout} block={block} />}
      {!!payout.settledOn && (
        <Text variant="caption" color="faint">
          {numericDay(payout.settledOn)}
        </Text>
      )}
    </Row>
  );
}

export function PayoutDetails({ payout }: { payout: Payout }): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money, dateTime, numericDay } = useFormat();
  const { payee, userId, loanId, batchId, orderNumber, settledOn, taxPeriodId } = payout;
  const batch = useDocument(batchId ? batchById(batchId) : null).data;
  const client = useDocument(userId ? userById(userId) : null).data;
  const proposal = useProposedPayouts().get(payout.id);
  const refusal = useBatchRefusals()[payout.id];
  const failureText = useFailureText();
  const { mayCall } = useStaff();
  const id = loanId ?? userId;
  return (
    <>
      {isInFlight(payout) && client?.frozen && <Banner tone="error" message={t('frozen')} />}
      {isInFlight(payout) && client && <HoldBanner user={client} />}
      {refusal && CHECKED_BLOCKS[refusal.reason] && <Banner tone="error" message={failureText(refusal)} />}
      {isInFlight(payout) && proposal && (
        <Banner message={t(proposal.command === 'createBatch' ? 'proposed.batch' : 'proposed.settle')}>
          {mayCall(proposal.command) && (
            <Link to={['Approvals', { item: proposal.id }]}>{t('proposed.open')}</Link>
          )}
        </Banner>
      )}
      {isInFlight(payout) &&
        flagsOf(payout).map((flag) => (
          <Banner
            key={flag}
            tone="warning"
            icon="flag-outline"
            title={t(`flag.${flag}`)}
            message={t(`flagHint.${flag}`)}
          />
        ))}
      {!!payout.failure && <Banner tone="neutral" title={t('status.failed')} message={payout.failure} />}
      {!!payout.paidAgain && <Banner tone="warning" message={t('paidAgain', { amount: payout.paidAgain })} />}
      {!!payout.sentBack && <Banner tone="warning" message={t('sentBack', { amount: payout.sentBack })} />}
      {payout.paidTwice && <Banner tone="warning" message={t('paidTwice')} />}
      <DividedList>
        <LabelValueRow
          label={t('payee')}
          value={
            id ? (
              <TargetLink target={{ kind: loanId ? 'loan' : 'investor', id, name: payee.name }} />
            ) : (
              payee.name
            )
          }
        />
        {PAYEE_FIELDS.map((field) => (
          <LabelValueRow key={field} label={t(field)} value={payee[field] || '—'} />
        ))}
        <LabelValueRow label={t('purpose')} value={payoutPurpose(payout)} />
        {!!taxPeriodId && (
          <LabelValueRow label={t('taxPeriod')} value={taxPeriodName(taxPeriodOf(taxPeriodId))} />
        )}
        <LabelValueRow label={t('created')} value={dateTime(payout.createdAt)} />
        {batch && (
          <LabelValueRow
            label={t('batch.label')}
            value={
              <Link to={['Payouts', { view: 'batches', item: batch.id }]}>
                {t('batch.name', { number: batch.number })}
              </Link>
            }
          />
        )}
        {orderNumber !== null && <LabelValueRow label={t('order')} value={String(orderNumber)} />}
        {!!settledOn && <LabelValueRow label={t('settledOn')} value={numericDay(settledOn)} />}
        <LabelValueRow label={t('amount')} value={money(payout.amount)} strong />
      </DividedList>
      <PayoutControls payout={payout} />
    </>
  );
}
