import { readDocuments, useClient } from '@lepta/client';
import { flagsOf, type Payout, type Proposal } from '@lepta/domain';
import { QueryContent, Row, Text, useStrings } from '@lepta/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CaptionedCell, Table } from '../../components';
import { PayoutFlags } from './PayoutFlags';
import { payoutsStrings } from './strings';
import { usePayoutBlock } from './usePayoutBlock';
import { payoutIdsOf } from './useProposedPayouts';

const flaggedFirst = (a: Payout, b: Payout): number =>
  flagsOf(b).length - flagsOf(a).length || b.amount - a.amount;

/** For the approver: every payout that a proposal would send or settle, if it is of that kind. */
export function ProposedPayouts({ proposal }: { proposal: Proposal }): ReactNode {
  const t = useStrings(payoutsStrings);
  const { firestore } = useClient();
  const blockOf = usePayoutBlock();
  const ids = payoutIdsOf(proposal);
  const payouts = useQuery({
    queryKey: ['proposedPayouts', ids],
    queryFn: async () => [...(await readDocuments(firestore, 'payouts', ids)).values()].sort(flaggedFirst),
  });
  if (ids.length === 0) return null;
  return (
    <QueryContent query={payouts}>
      {(items) => (
        <Table
          dense
          label={t('proposed.payouts')}
          items={items}
          columns={[
            {
              title: t('payee'),
              cell: ({ payee, kind, origin }) => (
                <CaptionedCell caption={t(`kind.${origin ?? kind}`)}>
                  <Text weight="semibold">{payee.name}</Text>
                </CaptionedCell>
              ),
            },
            { title: t('account'), kind: 'code', value: ({ payee }) => payee.account },
            { title: t('amount'), kind: 'money', value: ({ amount }) => amount },
            {
              title: t('flags'),
              cell: (payout) => (
                <Row wrap gap={4} padding={4}>
                  <PayoutFlags payout={payout} block={blockOf(payout)} />
                </Row>
              ),
            },
          ]}
        />
      )}
    </QueryContent>
  );
}
