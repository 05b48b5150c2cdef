import { payoutById, useDocument, type ListSpec } from '@lepta/client';
import type { Payout } from '@lepta/domain';
import { Sheet, Text, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CaptionedCell, listed, PagedTable } from '../../components';
import { PayoutBadges, PayoutDetails } from './PayoutDetails';
import { payoutsStrings } from './strings';
import { usePayoutBlock } from './usePayoutBlock';

interface PayoutsTableProps {
  label: string;
  list: ListSpec<'payouts'>;
  filters?: ReactNode;
  csvName: string;
  /** Beside a queue, the kind and the date stand under the payee. */
  narrow?: boolean;
}

/** A row opens its payout's details and controls. */
export function PayoutsTable({ narrow, ...table }: PayoutsTableProps): ReactNode {
  const t = useStrings(payoutsStrings);
  const { numericDay } = useFormat();
  const blockOf = usePayoutBlock();
  const [openId, open] = useState<string | null>(null);
  const opened = useDocument(openId ? payoutById(openId) : null).data;
  const kindOf = ({ kind, origin }: Payout): string => t(`kind.${origin ?? kind}`);
  const captioned = (payout: Payout): ReactNode => (
    <CaptionedCell caption={listed(kindOf(payout), numericDay(payout.createdAt))}>
      <Text weight="semibold">{payout.payee.name}</Text>
    </CaptionedCell>
  );
  return (
    <>
      <PagedTable
        {...table}
        onOpen={({ id }) => open(id)}
        columns={[
          { title: t('payee'), value: ({ payee }) => payee.name, cell: narrow ? captioned : undefined },
          { title: t('type'), value: kindOf, hidden: narrow },
          {
            title: t('created'),
            kind: 'code',
            value: ({ createdAt }) => numericDay(createdAt),
            hidden: narrow,
          },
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
          title={kindOf(opened)}
          subtitle={t(`status.${opened.status}`)}
          onClose={() => open(null)}
        >
          <PayoutDetails payout={opened} />
        </Sheet>
      )}
    </>
  );
}
