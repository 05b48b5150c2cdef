import { excessPayoutsOf, loanFileOf, useDocument, useList } from '@lepta/client';
import { accountTail, holdsExcess, type Payout } from '@lepta/domain';
import { Banner, Card, DividedList, ListRow, QueryContent, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PayoutFailedBanner } from '@/features/myLoan/PayoutFailedBanner';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { usePayoutFault } from '@/features/myLoan/usePayoutFault';
import { scheduleStrings } from './strings';

const COLORS = { queued: 'info', batched: 'info', settled: 'success', failed: 'error' } as const;

function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  const t = useStrings(scheduleStrings);
  const format = useFormat();
  return (
    <ListRow
      title={format.day(payout.settledOn ?? payout.createdAt)}
      caption={t('excess.account', { tail: accountTail(payout.payee.account) })}
      value={format.money(payout.amount)}
      valueCaption={
        <Text variant="caption" weight="medium" color={COLORS[payout.status]}>
          {t(`excess.${payout.status}`)}
        </Text>
      }
    />
  );
}

/** An overpayment on its way back: each transfer of it, and what to do about one that the bank has failed. */
export function ExcessCard({ live: { loan, journal, state } }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const hasExcess = state.excess > 0 || journal.returned > 0;
  const payouts = useList(hasExcess ? excessPayoutsOf(loan) : null);
  const file = useDocument(holdsExcess(loan) ? loanFileOf(loan.id) : null).data;
  const fault = usePayoutFault(file);
  if (!hasExcess) return null;
  return (
    <>
      {fault && <PayoutFailedBanner loanId={loan.id} fault={fault} />}
      {file && !fault && <Banner message={t('excess.again', { amount: loan.servicing.waiting })} />}
      <QueryContent query={payouts}>
        {(found) => (
          <Card testID="excess" gap={4} title={t('excess.title')} subtitle={t('excess.hint')}>
            <DividedList>
              {[...found]
                .sort((one, other) => other.createdAt - one.createdAt)
                .map((payout) => (
                  <PayoutRow key={payout.id} payout={payout} />
                ))}
            </DividedList>
          </Card>
        )}
      </QueryContent>
    </>
  );
}
