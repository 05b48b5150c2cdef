import {
  applicationsInReview,
  casesDueBy,
  loansByStatus,
  pendingIdentityChecks,
  pendingProposals,
  pendingQualifications,
  queuedPayouts,
  restructuringRequests,
  unmatchedPayments,
  unpaidBatches,
  useCount,
  type AnyListSpec,
  type ListSpec,
} from '@lepta/client';
import type { CollectionName } from '@lepta/domain';
import { Badge, Card, DividedList, ListRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useGo, useStaff, useToday } from '../../hooks';
import type { Place } from '../../navigation/routes';
import { useDecidable } from '../approvals/useDecidable';
import { overviewStrings } from './strings';

const QUEUES = [
  { name: 'identityChecks', roles: ['compliance'], list: pendingIdentityChecks(), to: ['IdentityChecks'] },
  { name: 'qualifications', roles: ['compliance'], list: pendingQualifications(), to: ['Qualifications'] },
  { name: 'applications', roles: ['credit'], list: applicationsInReview(), to: ['Applications'] },
  { name: 'restructurings', roles: ['credit'], list: restructuringRequests(), to: ['Restructurings'] },
  {
    name: 'funded',
    roles: ['credit', 'treasury'],
    list: loansByStatus(['funded']),
    to: ['LoanBook', { status: 'funded' }],
  },
  { name: 'unmatched', roles: ['treasury'], list: unmatchedPayments(), to: ['Payments'] },
  { name: 'payouts', roles: ['treasury'], list: queuedPayouts(), to: ['Payouts'] },
  { name: 'batches', roles: ['treasury'], list: unpaidBatches(), to: ['Payouts', { view: 'batches' }] },
] as const;

interface QueueRowProps {
  name: (typeof QUEUES)[number]['name'] | 'proposals' | 'collections';
  list: AnyListSpec;
  to: Place;
}

function QueueRow({ name, list, to }: QueueRowProps): ReactNode {
  const t = useStrings(overviewStrings);
  const format = useFormat();
  const go = useGo();
  const count = useCount(list as ListSpec<CollectionName>).data;
  return (
    <ListRow
      title={t(`queue.${name}`)}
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
  const decidable = useDecidable();
  const today = useToday();
  return (
    <Card gap={4} title={t('queues')} testID="queues">
      <DividedList>
        {decidable.length > 0 && (
          <QueueRow name="proposals" list={pendingProposals(decidable)} to={['Approvals']} />
        )}
        {holds('credit') && <QueueRow name="collections" list={casesDueBy(today)} to={['Collections']} />}
        {QUEUES.filter(({ roles }) => holds(...roles)).map((queue) => (
          <QueueRow key={queue.name} {...queue} />
        ))}
      </DividedList>
    </Card>
  );
}
