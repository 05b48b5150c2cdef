import { payoutById, useDocument, type ListSpec } from '@lepta/client';
import { Sheet, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { PagedTable } from '../../components';
import { PayoutBadges, PayoutDetails } from './PayoutDetails';
import { payoutsStrings } from './strings';
import { usePayoutBlock } from './usePayoutBlock';

interface PayoutsTableProps {
  label: string;
  list: ListSpec<'payouts'>;
  filters?: ReactNode;
  csvName: string;
}

/** A row opens its payout's details and controls. */
export function PayoutsTable(table: PayoutsTableProps): ReactNode {
  const t = useStrings(payoutsStrings);
  const { numericDay } = useFormat();
  const blockOf = usePayoutBlock();
  const [openId, open] = useState<string | null>(null);
  const opened = useDocument(openId ? payoutById(openId) : null).data;
  return (
    <>
      <PagedTable
        {...table}
        onOpen={({ id }) => open(id)}
        columns={[
          { title: t('payee'), value: ({ payee }) => payee.name },
          { title: t('type'), value: ({ kind, origin }) => t(`kind.${origin ?? kind}`) },
          { title: t('created'), kind: 'code', value: ({ createdAt }) => numericDay(createdAt) },
          { title: t('amount'), kind: 'money', value: ({ amount }) => amount },
          {
            title: t('state'),
            value: ({ status }) => t(`status.${status}`),
            cell: (payout) => <PayoutBadges payout={payout} block={blockOf(payout)} />,
          },
          { title: t('order'), kind: 'code', value: ({ orderNumber }) => orderNumber?.toString() ?? null },
        ]}
        csvOnly={[
          {
            title: t('settledOn'),
            kind: 'code',
            value: ({ settledOn }) => settledOn && numericDay(settledOn),
          },
          { title: t('reference'), kind: 'code', value: ({ reference }) => reference },
        ]}
      />
      {opened && (
        <Sheet
          visible
          title={t(`kind.${opened.origin ?? opened.kind}`)}
          subtitle={t(`status.${opened.status}`)}
          onClose={() => open(null)}
        >
          <PayoutDetails payout={opened} />
        </Sheet>
      )}
    </>
  );
}
