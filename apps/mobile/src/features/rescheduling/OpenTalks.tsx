import { planRestructuring, type Restructuring } from '@lepta/domain';
import { Banner, commonStrings, DividedList, Hero, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneySheet, type MoneyAction } from '@/features/money';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { useOpenTab } from '@/hooks';
import { NewScheduleCards } from './NewScheduleCards';
import { reschedulingStrings } from './strings';

/** A restructuring that is asked for or on offer, with the schedule that it would give today. */
export function OpenTalks({ live, talks }: LiveLoanProps & { talks: Restructuring }): ReactNode {
  const t = useStrings(reschedulingStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const plan = planRestructuring(live, talks, live.dayEnd);
  if ('reason' in plan) return null;

  const { months, holidayMonths, lastDay } = talks;
  const { carried, lateCharge } = plan.quote;
  const notes = [
    carried > 0 && t('talks.carried', { carried }),
    lateCharge > 0 && t('talks.chargeStays', { lateCharge }),
  ].filter(Boolean);
  return (
    <>
      <Hero
        testID="talks"
        label={t(lastDay ? 'talks.offeredTerm' : 'talks.askedTerm')}
        value={common('months', { count: months })}
        caption={lastDay ? t('talks.acceptBy', { lastDay }) : t('talks.sentOn', { date: talks.updatedAt })}
      >
        <DividedList>
          {holidayMonths > 0 && (
            <LabelValueRow
              label={t('talks.interestOnly')}
              value={common('months', { count: holidayMonths })}
            />
          )}
          <LabelValueRow label={t('talks.sameRate')} value={format.percent(live.loan.rate)} />
        </DividedList>
      </Hero>
      {!lastDay && <Banner message={t('talks.askedHint')} />}
      {!!lastDay && notes.length > 0 && <Banner message={notes.join(' ')} />}
      <NewScheduleCards before={plan.before} after={plan.after} />
    </>
  );
}

interface AcceptOfferSheetProps {
  loanId: string;
  action: MoneyAction<'acceptRestructuring'>;
}

export function AcceptOfferSheet({ loanId, action }: AcceptOfferSheetProps): ReactNode {
  const t = useStrings(reschedulingStrings);
  const common = useStrings(commonStrings);
  const { money } = useFormat();
  const openTab = useOpenTab();
  return (
    <MoneySheet
      action={action}
      title={t('newSchedule')}
      quote={(quote) => (
        <DividedList>
          <LabelValueRow label={t('outlook.nextPayment')} value={money(quote.nextPayment)} />
          <LabelValueRow label={t('outlook.monthsLeft')} value={quote.monthsLeft} />
          {quote.holidayMonths > 0 && (
            <LabelValueRow
              label={t('talks.interestOnly')}
              value={common('months', { count: quote.holidayMonths })}
            />
          )}
          <LabelValueRow label={t('outlook.totalInterest')} value={money(quote.totalInterest)} />
        </DividedList>
      )}
      done={(quote) => ({ title: t('talks.accepted'), hint: t('talks.acceptedHint', quote) })}
      onDone={() => openTab('Schedule', { loanId })}
    />
  );
}
