import { loansOfBorrower, pendingIdentityChecks, useList } from '@lepta/client';
import { nameOfClient, type User } from '@lepta/domain';
import { Card, clientStrings, Fact, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CauseButton, CommandButton, Link, Page, Queue } from '../../components';
import { useNow } from '../../hooks';
import { ClientAnswers } from '../clients/ClientAnswers';
import { identityCheckStrings } from './strings';

function IdentityCheck({ user }: { user: User }): ReactNode {
  const t = useStrings(identityCheckStrings);
  const label = useStrings(clientStrings);
  const format = useFormat();
  const userId = user.id;
  const name = nameOfClient(user);
  const draft = useList(user.role === 'borrower' ? loansOfBorrower(userId, ['draft']) : null).data?.[0];
  return (
    <>
      <Card
        title={name}
        subtitle={t('sent', {
          role: label(`role.${user.role ?? 'none'}`),
          at: user.kycSubmittedAt ?? user.createdAt,
        })}
        action={<Link to={['Client', { userId }]}>{t('openClient')}</Link>}
      >
        {draft && <Fact label={t('asksFor')} value={format.money(draft.amount)} />}
        <Row>
          <CommandButton
            command="approveKyc"
            icon="check"
            title={t('approve')}
            subject={name}
            message={t('approveMessage')}
            input={() => ({ userId })}
            done={t('approved')}
          />
          <CauseButton
            command="rejectKyc"
            title={t('reject')}
            subject={name}
            hint={t('rejectHint')}
            input={({ cause }) => ({ userId, cause })}
            done={t('rejected')}
          />
        </Row>
      </Card>
      <ClientAnswers user={user} />
    </>
  );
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
          icon: user.kind === 'company' ? 'domain' : 'account-outline',
          title: nameOfClient(user),
          caption: `${label(`role.${user.role ?? 'none'}`)} · ${format.age(user.kycSubmittedAt ?? now, now)}`,
        })}
        empty={{ icon: 'check-all', title: t('empty'), hint: t('emptyHint') }}
      >
        {(user) => <IdentityCheck user={user} />}
      </Queue>
    </Page>
  );
}
