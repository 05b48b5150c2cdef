import { pendingQualifications } from '@lepta/client';
import type { Qualification } from '@lepta/domain';
import { clientStrings, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, Queue } from '../../components';
import { useNow } from '../../hooks';
import { DecisionCard } from '../clients/DecisionCard';
import { InvestorMoneyCard } from '../clients/InvestorMoney';
import { qualificationsStrings } from './strings';

function Application({ id: userId, applicantName, ground, details, submittedAt }: Qualification): ReactNode {
  const label = useStrings(clientStrings);
  return (
    <>
      <DecisionCard
        about="Qualification"
        userId={userId}
        name={applicantName}
        basis={label(`ground.${ground}`)}
        sentAt={submittedAt}
      >
        <Text>{details}</Text>
      </DecisionCard>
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
        empty={{ state: 'success', title: t('empty'), hint: t('emptyHint') }}
        decidedBy={['approveQualification', 'rejectQualification']}
        fate={({ id: userId, rejectReason: cause }) => ({
          message: cause === null ? t('fate.approved') : t('fate.rejected', { cause }),
          record: ['Client', { userId }],
        })}
      >
        {(application) => <Application {...application} />}
      </Queue>
    </Page>
  );
}
