import {
  applicationsInReview,
  loansByStatus,
  pendingBankDetails,
  pendingBatches,
  pendingIdentityChecks,
  pendingPaymentApprovals,
  pendingQualifications,
  queuedPayouts,
  unmatchedPayments,
  useCount,
  type ListSpec,
} from '@lepta/client';
import type { CollectionName } from '@lepta/domain';
import { Badge, Card, ListRow, Ruled, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useGo, useStaff } from '../../hooks';
import type { Place } from '../../navigation/routes';
import { overviewStrings } from './strings';

function QueueRow<Name extends CollectionName>({
  title,
  list,
  to,
}: {
  title: string;
  list: ListSpec<Name>;
  to: Place;
}): ReactNode {
  const format = useFormat();
  const go = useGo();
  const count = useCount(list).data;
  return (
    <ListRow
      title={title}
      value={
        <Badge
          label={count === undefined ? '—' : format.number(count)}
          tone={count ? 'warning' : 'neutral'}
        />
      }
      onPress={() => go(to)}
    />
  );
}

/** Only the queues that this member of staff works, which are also the ones that the rules let them count. */
export function QueuesCard(): ReactNode {
  const t = useStrings(overviewStrings);
  const { holds } = useStaff();
  return (
    <Card gap={4} title={t('queues')} testID="queues">
      <Ruled>
        {holds('compliance') && [
          <QueueRow
            key="checks"
            title={t('queue.identityChecks')}
            list={pendingIdentityChecks()}
            to={['IdentityChecks']}
          />,
          <QueueRow
            key="qualifications"
            title={t('queue.qualifications')}
            list={pendingQualifications()}
            to={['Qualifications']}
          />,
        ]}
        {holds('credit') && (
          <QueueRow title={t('queue.applications')} list={applicationsInReview()} to={['Applications']} />
        )}
        {holds('credit', 'treasury') && (
          <QueueRow
            title={t('queue.funded')}
            list={loansByStatus(['funded'])}
            to={['LoanBook', { status: 'funded' }]}
          />
        )}
        {holds('treasury') && [
          <QueueRow
            key="unmatched"
            title={t('queue.unmatched')}
            list={unmatchedPayments()}
            to={['Payments', { view: 'unmatched' }]}
          />,
          <QueueRow
            key="approvals"
            title={t('queue.paymentApprovals')}
            list={pendingPaymentApprovals()}
            to={['Payments', { view: 'approvals' }]}
          />,
          <QueueRow
            key="payouts"
            title={t('queue.payouts')}
            list={queuedPayouts()}
            to={['Payouts', { view: 'queue' }]}
          />,
          <QueueRow
            key="batches"
            title={t('queue.batches')}
            list={pendingBatches()}
            to={['Payouts', { view: 'batches' }]}
          />,
          <QueueRow
            key="details"
            title={t('queue.bankDetails')}
            list={pendingBankDetails()}
            to={['Settings']}
          />,
        ]}
      </Ruled>
    </Card>
  );
}
