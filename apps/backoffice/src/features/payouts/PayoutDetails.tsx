import { useDocument, userById } from '@lepta/client';
import { isInFlight, payoutPurpose, type Payout } from '@lepta/domain';
import { Badge, Banner, DividedList, LabelValueRow, Row, type Tone, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { TargetLink } from '../payments/TargetLink';
import { PayoutControls } from './PayoutControls';
import { payoutsStrings } from './strings';

const TONES: Record<Payout['status'], Tone> = {
  queued: 'neutral',
  batched: 'info',
  settled: 'success',
  failed: 'error',
};
const PAYEE_FIELDS = ['inn', 'account', 'bankName', 'bik', 'corrAccount'] as const;

export function PayoutBadges({ payout }: { payout: Payout }): ReactNode {
  const t = useStrings(payoutsStrings);
  return (
    <Row wrap gap={4} padding={4}>
      <Badge label={t(`status.${payout.status}`)} tone={TONES[payout.status]} />
      {payout.accountIsNew && isInFlight(payout) && (
        <Badge label={t('newAccount')} tone="warning" icon="flag-outline" />
      )}
    </Row>
  );
}

export function PayoutDetails({ payout }: { payout: Payout }): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money, dateTime } = useFormat();
  const { payee, userId, loanId } = payout;
  const client = useDocument(userId ? userById(userId) : null).data;
  const id = loanId ?? userId;
  return (
    <>
      {isInFlight(payout) && client?.frozen && <Banner tone="error" message={t('frozen')} />}
      {isInFlight(payout) && payout.accountIsNew && (
        <Banner tone="warning" icon="flag-outline" title={t('newAccount')} message={t('newAccountHint')} />
      )}
      {!!payout.failure && <Banner tone="neutral" title={t('status.failed')} message={payout.failure} />}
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
        <LabelValueRow label={t('created')} value={dateTime(payout.createdAt)} />
        <LabelValueRow label={t('amount')} value={money(payout.amount)} strong />
      </DividedList>
      <PayoutControls payout={payout} />
    </>
  );
}
