import type { FeedEntry } from '@lepta/domain';
import {
  Icon,
  ListRow,
  Text,
  usePrivateFormat,
  useStrings,
  type Format,
  type IconName,
  type Tone,
  type Translate,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { notificationStrings } from './strings';

type AnyNotice = FeedEntry['notice'];

const LOOKS: Record<AnyNotice['kind'], [IconName, Tone]> = {
  'identity-approved': ['account-check-outline', 'success'],
  'identity-rejected': ['account-alert-outline', 'error'],
  'qualification-approved': ['certificate-outline', 'success'],
  'qualification-rejected': ['certificate-outline', 'error'],
  'bank-account-changed': ['bank-outline', 'info'],
  deposit: ['arrow-bottom-left', 'success'],
  'deposit-reversed': ['undo-variant', 'warning'],
  'withdrawal-settled': ['arrow-top-right', 'primary'],
  'withdrawal-failed': ['undo-variant', 'error'],
  'terms-offered': ['file-sign', 'primary'],
  'application-rejected': ['file-cancel-outline', 'error'],
  'loan-published': ['bullhorn-outline', 'primary'],
  'loan-payout-failed': ['bank-off-outline', 'error'],
  'loan-funded': ['flag-checkered', 'success'],
  'loan-issued': ['cash-check', 'success'],
  'loan-cancelled': ['cancel', 'neutral'],
  'loan-overdue': ['clock-alert-outline', 'warning'],
  'loan-defaulted': ['alert-octagon-outline', 'error'],
  'offer-sold': ['swap-horizontal', 'success'],
  'installment-due': ['calendar-clock-outline', 'warning'],
  receipts: ['cash-multiple', 'success'],
};

function detailOf(notice: AnyNotice, t: Translate<typeof notificationStrings>, { money }: Format): string {
  if ('cause' in notice) return notice.cause;
  if ('accountTail' in notice) return t('detail.account', { tail: notice.accountTail });
  if ('dueDate' in notice) return t('detail.due', { amount: notice.amount, dueDate: notice.dueDate });
  return ['amount' in notice && money(notice.amount), 'companyName' in notice && notice.companyName]
    .filter(Boolean)
    .join(' · ');
}

export function NotificationRow({ entry, onPress }: { entry: FeedEntry; onPress: () => void }): ReactNode {
  const t = useStrings(notificationStrings);
  const format = usePrivateFormat();
  const { notice, read, createdAt } = entry;
  const [icon, tone] = LOOKS[notice.kind];
  const detail = detailOf(notice, t, format);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`title.${notice.kind}`)}
      onPress={onPress}
      caption={
        <>
          {!!detail && <Text color="secondary">{detail}</Text>}
          <Text variant="caption" color="faint">
            {notice.kind === 'receipts' ? format.day(createdAt) : format.dateTime(createdAt)}
          </Text>
        </>
      }
      trailing={
        read ? undefined : (
          <View role="img" aria-label={t('unread')}>
            <Icon name="circle-medium" color="primary" />
          </View>
        )
      }
    />
  );
}
