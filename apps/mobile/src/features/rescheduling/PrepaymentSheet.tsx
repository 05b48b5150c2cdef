import { DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneySheet, type MoneyAction } from '@/features/money';
import { useOpenTab } from '@/hooks';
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
        <DividedList>
          <LabelValueRow strong label={t('prepay.sum')} value={money(quote.amount)} />
          <LabelValueRow label={t('prepay.saved')} value={money(quote.interestSaved)} color="success" />
          <LabelValueRow label={t('outlook.nextPayment')} value={money(quote.nextPayment)} />
          <LabelValueRow label={t('outlook.monthsLeft')} value={quote.monthsLeft} />
        </DividedList>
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
