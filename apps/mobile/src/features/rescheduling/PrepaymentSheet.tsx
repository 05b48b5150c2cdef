import { LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneySheet, type MoneyAction } from '@/features/money';
import { useOpenTab } from '@/hooks';
import { OutlookList } from './NewScheduleCards';
import { reschedulingStrings } from './strings';

interface PrepaymentSheetProps {
  loanId: string;
  action: MoneyAction<'requestPrepayment'>;
}

export function PrepaymentSheet({ loanId, action }: PrepaymentSheetProps): ReactNode {
  const t = useStrings(reschedulingStrings);
  const { money } = useFormat();
  const openTab = useOpenTab();
  return (
    <MoneySheet
      action={action}
      title={t('prepay.sheet')}
      quote={(quote) => (
        <OutlookList after={quote} figures={['nextPayment', 'monthsLeft']}>
          <LabelValueRow strong label={t('prepay.sum')} value={money(quote.amount)} />
          <LabelValueRow label={t('prepay.saved')} value={money(quote.interestSaved)} color="success" />
        </OutlookList>
      )}
      done={(quote, { applied }) =>
        applied
          ? { title: t('prepay.applied'), hint: t('prepay.appliedHint', quote) }
          : { title: t('prepay.asked'), hint: t('prepay.askedHint', quote) }
      }
      onDone={({ applied }) => {
        if (applied) openTab('Schedule', { loanId });
      }}
    />
  );
}
