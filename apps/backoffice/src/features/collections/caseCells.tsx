import { daysBetween, type CollectionCase, type Day, type JudgedPromise } from '@lepta/domain';
import { Badge, commonStrings, Text, useFormat, useStrings, type Translate } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CaptionedCell, listed } from '../../components';
import { useToday } from '../../hooks';
import { useBorrowerContact } from './borrowerContact';
import { collectionsStrings } from './strings';

export interface CaseProps {
  item: CollectionCase;
}

export const daysLate = ({ payBy }: CollectionCase, today: Day): number =>
  Math.max(0, daysBetween(payBy ?? today, today));

export const promiseOutcome = (
  t: Translate<typeof collectionsStrings>,
  { status, paid }: JudgedPromise,
): string => listed(t(`promise.${status}`), status !== 'kept' && paid > 0 && t('promise.paid', { paid }));

export function NameCell({ item }: CaseProps): ReactNode {
  return useBorrowerContact(item)?.name ?? '…';
}

export function PhoneLink({ item }: CaseProps): ReactNode {
  const contact = useBorrowerContact(item);
  return (
    contact && (
      <a className="link" href={contact.href}>
        {contact.phone}
      </a>
    )
  );
}

export function OwedCell({ item }: CaseProps): ReactNode {
  const t = useStrings(collectionsStrings);
  const days = useStrings(commonStrings)('days', { count: daysLate(item, useToday()) });
  return (
    <CaptionedCell caption={listed(days, item.stage === 'default' && t('inDefault'))}>
      <strong>{useFormat().money(item.owed)}</strong>
    </CaptionedCell>
  );
}

export function NextActionCell({ item }: CaseProps): ReactNode {
  const { stage, nextAction, nextActionOn: date, urgent } = item;
  const t = useStrings(collectionsStrings);
  const { day } = useFormat();
  const today = useToday();
  if (stage === 'closed') return '—';
  const when = date === today ? t('today') : date < today ? t('since', { date }) : day(date);
  return (
    <CaptionedCell caption={when}>
      <Badge
        label={t(`action.${nextAction}`)}
        tone={urgent ? 'error' : date <= today ? 'warning' : 'neutral'}
      />
    </CaptionedCell>
  );
}

export function LastCallCell({ item: { lastCall } }: CaseProps): ReactNode {
  const t = useStrings(collectionsStrings);
  const { day } = useFormat();
  if (!lastCall) return '—';
  return (
    <CaptionedCell caption={day(lastCall.at)}>
      <Text>{t(`entry.${lastCall.outcome}`)}</Text>
    </CaptionedCell>
  );
}

export function PromiseCell({ item: { promise } }: CaseProps): ReactNode {
  const t = useStrings(collectionsStrings);
  const { money } = useFormat();
  if (!promise?.current) return '—';
  return (
    <CaptionedCell caption={listed(t('promise.by', { by: promise.by }), promiseOutcome(t, promise))}>
      <Text>{money(promise.amount)}</Text>
    </CaptionedCell>
  );
}
