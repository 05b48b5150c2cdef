import { pendingQualifications } from '@lepta/client';
import { YEARLY_LIMIT, type Qualification } from '@lepta/domain';
import { Card, clientStrings, Row, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CauseButton, CommandButton, Link, Page, Queue } from '../../components';
import { useNow } from '../../hooks';
import { InvestorMoneyCard } from '../clients/InvestorMoney';
import { qualificationsStrings } from './strings';

function Application({ id: userId, applicantName, ground, details, submittedAt }: Qualification): ReactNode {
  const t = useStrings(qualificationsStrings);
  const label = useStrings(clientStrings);
  return (
    <>
      <Card
        title={applicantName}
        subtitle={t('sent', { ground: label(`ground.${ground}`), at: submittedAt })}
        action={<Link to={['Client', { userId }]}>{t('openClient')}</Link>}
      >
        <Text>{details}</Text>
        <Row>
          <CommandButton
            command="approveQualification"
            icon="check"
            title={t('approve')}
            subject={applicantName}
            message={t('approveMessage', { limit: YEARLY_LIMIT })}
            input={() => ({ userId })}
            done={t('approved')}
          />
          <CauseButton
            command="rejectQualification"
            title={t('reject')}
            subject={applicantName}
            hint={t('rejectHint')}
            input={({ cause }) => ({ userId, cause })}
            done={t('rejected')}
          />
        </Row>
      </Card>
      <InvestorMoneyCard userId={userId} />
    </>
  );
}

export function QualificationsScreen(): ReactNode {
  const t = useStrings(qualificationsStrings);
  const label = useStrings(clientStrings);
  const format = useFormat();
  const now = useNow();
  return (
    <Page subtitle={t('subtitle')}>
      <Queue
        label={t('subtitle')}
        list={pendingQualifications()}
        row={({ applicantName, ground, submittedAt }) => ({
          title: applicantName,
          caption: `${label(`ground.${ground}`)} · ${format.age(submittedAt, now)}`,
        })}
        empty={{ icon: 'check-all', title: t('empty'), hint: t('emptyHint') }}
      >
        {(application) => <Application {...application} />}
      </Queue>
    </Page>
  );
}
