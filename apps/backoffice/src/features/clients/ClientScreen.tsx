import { useDocument, userById } from '@lepta/client';
import { formatIdentifier, nameOfClient, type User } from '@lepta/domain';
import {
  Card,
  clientStrings,
  DividedList,
  Grid,
  LabelValueRow,
  QueryContent,
  Stack,
  StateCard,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { RecordProposals } from '../approvals/RecordProposals';
import { SharedDetailsWarning } from '../identityChecks/SharedDetailsWarning';
import { ClientActions } from './ClientActions';
import { ClientIdentityCards } from './ClientIdentityCards';
import { ClientStatusBadge } from './ClientStatusBadge';
import { ClientTables } from './ClientTables';
import { AutoInvestCard, LimitCard } from './investingCards';
import { HoldBanner } from './HoldBanner';
import { InvestorMoneyCard } from './InvestorMoney';
import { clientsStrings } from './strings';
import { TaxCard } from './TaxCard';
import { WithdrawingCards } from './withdrawingCards';

function AccountCard({ user }: { user: User }): ReactNode {
  const t = useStrings(clientsStrings);
  const format = useFormat();
  return (
    <Card title={t('account')} action={<ClientStatusBadge user={user} />} gap={4}>
      <DividedList>
        <LabelValueRow label={t('signsInWith')} value={formatIdentifier(user.identifier)} />
        <LabelValueRow label={t('registered')} value={format.dateTime(user.createdAt)} />
        {!!user.kycRejectReason && <LabelValueRow label={t('rejectReason')} value={user.kycRejectReason} />}
        {user.role === 'investor' && (
          <LabelValueRow label={t('investorType')} value={t(`type.${user.investorType}`)} />
        )}
        {!!user.reference && <LabelValueRow label={t('reference')} value={user.reference} />}
      </DividedList>
    </Card>
  );
}

function ClientFile({ user }: { user: User }): ReactNode {
  const hasWallet = user.role === 'investor' && user.kycStatus === 'approved';
  return (
    <>
      <RecordProposals subjectId={user.id} />
      <HoldBanner user={user} />
      <Grid minWidth={380} gap={20}>
        <Stack gap={20}>
          <SharedDetailsWarning user={user} />
          <ClientIdentityCards user={user} />
        </Stack>
        <Stack gap={20}>
          <AccountCard user={user} />
          {hasWallet && user.kind === 'person' && <TaxCard key={user.id} user={user} />}
        </Stack>
      </Grid>
      {hasWallet && <InvestorMoneyCard userId={user.id} />}
      {hasWallet && <WithdrawingCards userId={user.id} />}
      {hasWallet && (
        <Grid minWidth={380} gap={20}>
          <LimitCard user={user} />
          <AutoInvestCard userId={user.id} />
        </Grid>
      )}
      <ClientTables user={user} hasWallet={hasWallet} />
    </>
  );
}

export function ClientScreen({ route }: ScreenProps<'Client'>): ReactNode {
  const t = useStrings(clientsStrings);
  const label = useStrings(clientStrings);
  const client = useDocument(userById(route.params.userId));
  const heading = client.data && {
    title: nameOfClient(client.data),
    subtitle: label(`role.${client.data.role ?? 'none'}`),
    actions: <ClientActions key={client.data.id} user={client.data} />,
  };
  return (
    <Page {...heading}>
      <QueryContent query={client}>
        {(user) =>
          user ? (
            <ClientFile user={user} />
          ) : (
            <StateCard icon="account-question-outline" title={t('notFound')} hint={t('notFoundHint')} />
          )
        }
      </QueryContent>
    </Page>
  );
}
