import { loansOfBorrower, pendingIdentityChecks, useList } from '@lepta/client';
import { nameOfClient, type User } from '@lepta/domain';
import { CLIENT_ICONS, clientStrings, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, Queue } from '../../components';
import { useNow } from '../../hooks';
import { ClientIdentityCards } from '../clients/ClientIdentityCards';
import { DecisionCard } from '../clients/DecisionCard';
import { SharedDetailsWarning } from './SharedDetailsWarning';
import { identityCheckStrings } from './strings';

function IdentityCheck({ user }: { user: User }): ReactNode {
  const t = useStrings(identityCheckStrings);
  const label = useStrings(clientStrings);
  const format = useFormat();
  const draft = useList(user.role === 'borrower' ? loansOfBorrower(user.id, ['draft']) : null).data?.[0];
  return (
    <>
      <DecisionCard
        about="Kyc"
        userId={user.id}
        name={nameOfClient(user)}
        basis={label(`role.${user.role ?? 'none'}`)}
        sentAt={user.kycSubmittedAt ?? user.createdAt}
      >
        {draft && <LabelValueRow label={t('asksFor')} value={format.money(draft.amount)} />}
        <SharedDetailsWarning user={user} />
      </DecisionCard>
      <ClientIdentityCards user={user} />
    </>
  );
}

function fateOf({ kycStatus, closedAt }: User): 'approved' | 'rejected' | 'closed' | 'unsent' {
  if (kycStatus === 'approved' || kycStatus === 'rejected') return kycStatus;
  return closedAt ? 'closed' : 'unsent';
}

export function IdentityChecksScreen(): ReactNode {
  const t = useStrings(identityCheckStrings);
  const label = useStrings(clientStrings);
  const format = useFormat();
  const now = useNow();
  return (
    <Page subtitle={t('subtitle')}>
      <Queue
        label={t('queue')}
        list={pendingIdentityChecks()}
        row={(user) => ({
          icon: CLIENT_ICONS[user.kind],
          title: nameOfClient(user),
          caption: `${label(`role.${user.role ?? 'none'}`)} · ${format.age(user.kycSubmittedAt ?? now, now)}`,
        })}
        empty={{ state: 'success', title: t('empty'), hint: t('emptyHint') }}
        decidedBy={['approveKyc', 'rejectKyc']}
        fate={(user) => ({
          message: t(`fate.${fateOf(user)}`, { cause: user.kycRejectReason ?? '' }),
          record: ['Client', { userId: user.id }],
        })}
      >
        {(user) => <IdentityCheck user={user} />}
      </Queue>
    </Page>
  );
}
