import type { FeedEntry } from '@lepta/domain';
import {
  commonStrings,
  Icon,
  ListRow,
  Text,
  useFormat,
  useStrings,
  type IconName,
  type Tone,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { notificationStrings } from './strings';
import { consequencesOf, detailOf, headlineOf, type Headline } from './wording';

const LOOKS: Record<Headline, [IconName, Tone]> = {
  'identity-approved': ['account-check-outline', 'success'],
  'identity-rejected': ['account-alert-outline', 'error'],
  'identifier-changed': ['cellphone-key', 'info'],
  'money-held': ['lock-clock', 'warning'],
  'qualification-approved': ['certificate-outline', 'success'],
  'qualification-rejected': ['certificate-outline', 'error'],
  'tax-residency-changed': ['scale-balance', 'info'],
  'bank-account-changed': ['bank-outline', 'info'],
  deposit: ['arrow-bottom-left', 'success'],
  'debt-arose': ['undo-variant', 'warning'],
  'deposit-reversed': ['undo-variant', 'warning'],
  'withdrawal-settled': ['arrow-top-right', 'primary'],
  'withdrawal-failed': ['undo-variant', 'error'],
  'basket-done': ['briefcase-plus-outline', 'success'],
  'basket-empty': ['arrow-u-left-top', 'warning'],
  'standing-withdrawal-sent': ['calendar-sync-outline', 'primary'],
  'standing-withdrawal-waits': ['calendar-clock-outline', 'neutral'],
  'other-platforms-asked': ['gauge', 'warning'],
  'standing-withdrawal-stopped': ['bank-off-outline', 'warning'],
  'cash-out-sent': ['arrow-top-right', 'primary'],
  'cash-out-at-floor': ['tag-outline', 'info'],
  'cash-out-ended': ['bank-outline', 'info'],
  'money-left-behind': ['wallet-outline', 'info'],
  'question-asked': ['message-question-outline', 'warning'],
  'terms-offered': ['file-sign', 'primary'],
  'application-rejected': ['file-cancel-outline', 'error'],
  'loan-published': ['bullhorn-outline', 'primary'],
  'loan-payout-failed': ['bank-off-outline', 'error'],
  'loan-funded': ['flag-checkered', 'success'],
  'loan-issued': ['cash-check', 'success'],
  'loan-cancelled': ['cancel', 'neutral'],
  'loan-overdue': ['clock-alert-outline', 'warning'],
  'arrears-reminder': ['clock-alert-outline', 'error'],
  'loan-defaulted': ['alert-octagon-outline', 'error'],
  'loan-repaid': ['check-circle-outline', 'success'],
  'loan-rescheduled': ['calendar-edit-outline', 'info'],
  'loan-restructured': ['calendar-sync-outline', 'warning'],
  'loan-resumed': ['backup-restore', 'neutral'],
  'collection-ended': ['gavel', 'neutral'],
  'repayment-received': ['cash-check', 'success'],
  'repayment-short': ['cash-minus', 'warning'],
  'repayment-reversed': ['undo-variant', 'warning'],
  'late-charge-waived': ['cash-remove', 'success'],
  'restructuring-offered': ['file-sign', 'primary'],
  'restructuring-declined': ['file-cancel-outline', 'error'],
  'offer-partly-sold': ['swap-horizontal', 'success'],
  'offer-sold': ['swap-horizontal', 'success'],
  'installment-due': ['calendar-clock-outline', 'warning'],
  receipts: ['cash-multiple', 'success'],
};

export function NotificationRow({ entry, onPress }: { entry: FeedEntry; onPress: () => void }): ReactNode {
  const t = useStrings(notificationStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { notice, read, createdAt } = entry;
  const headline = headlineOf(notice);
  const [icon, tone] = LOOKS[headline];
  const detail = detailOf(notice, t, format);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`title.${headline}`)}
      onPress={onPress}
      caption={
        <>
          {!!detail && <Text color="secondary">{detail}</Text>}
          {consequencesOf(notice, t, format, common).map((line) => (
            <Text key={line} variant="caption" color="secondary">
              {line}
            </Text>
          ))}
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
