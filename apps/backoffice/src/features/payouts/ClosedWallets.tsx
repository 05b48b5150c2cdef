import { closedWalletsWithMoney, profileOf, useDocument, useList, userById } from '@lepta/client';
import { nameOfClient, savedAccount, spendable, type Wallet } from '@lepta/domain';
import { Badge, QueryContent, Row, StateCard, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, Link, listed, Table } from '../../components';
import { payoutsStrings } from './strings';

function useOwnerName({ id }: Wallet): string {
  const owner = useDocument(userById(id)).data;
  return owner ? nameOfClient(owner) : '…';
}

function OwnerLink({ wallet }: { wallet: Wallet }): ReactNode {
  return <Link to={['Client', { userId: wallet.id }]}>{useOwnerName(wallet)}</Link>;
}

function PayButton({ wallet }: { wallet: Wallet }): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money } = useFormat();
  const name = useOwnerName(wallet);
  const profile = useDocument(profileOf(wallet.id)).data;
  if (!profile) return null;
  const account = savedAccount(profile);
  if (!account) return <Text color="secondary">{t('closed.noAccount')}</Text>;
  return (
    <Row wrap>
      <CommandButton
        command="payClosedWallet"
        title={t('closed.pay')}
        variant="tinted"
        size="sm"
        subject={listed(name, money(spendable(wallet)))}
        message={t('closed.message', account)}
        restsOn={spendable(wallet)}
        input={() => ({ userId: wallet.id })}
        done={t('closed.done')}
      />
      {!!profile.bankAccountRefused && <Badge label={t('closed.refused')} tone="error" />}
    </Row>
  );
}

/** Money that has reached a wallet after its account was closed. */
export function ClosedWallets(): ReactNode {
  const t = useStrings(payoutsStrings);
  return (
    <QueryContent query={useList(closedWalletsWithMoney())}>
      {(wallets) =>
        wallets.length === 0 ? (
          <StateCard state="success" title={t('closed.empty')} hint={t('closed.emptyHint')} />
        ) : (
          <Table
            label={t('view.closed')}
            items={wallets}
            columns={[
              { title: t('closed.owner'), cell: (wallet) => <OwnerLink wallet={wallet} /> },
              { title: t('amount'), kind: 'money', value: spendable },
              {
                title: t('closed.notice'),
                value: (wallet) =>
                  t(wallet.ownerToldOf === spendable(wallet) ? 'closed.told' : 'closed.untold'),
              },
              { title: t('closed.payout'), cell: (wallet) => <PayButton key={wallet.id} wallet={wallet} /> },
            ]}
          />
        )
      }
    </QueryContent>
  );
}
