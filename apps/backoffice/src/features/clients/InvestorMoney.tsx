import { historyOf, profileOf, useDocument, walletOf } from '@lepta/client';
import {
  portfolioValue,
  shortCompanyName,
  signedAmount,
  spendable,
  stillOwed,
  WALLET_ROW_TYPES,
  type Transaction,
  type WalletRowType,
} from '@lepta/domain';
import {
  Card,
  commonStrings,
  DividedList,
  FigureTile,
  Grid,
  LabelValueRow,
  QueryContent,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { type Column, Link, PagedTable } from '../../components';
import { clientsStrings } from './strings';

export function InvestorMoneyCard({ userId }: { userId: string }): ReactNode {
  const t = useStrings(clientsStrings);
  const format = useFormat();
  const query = useDocument(walletOf(userId));
  const profile = useDocument(profileOf(userId)).data;
  return (
    <QueryContent query={query}>
      {(wallet) =>
        wallet && (
          <Card title={t('money')}>
            <Grid gap={12}>
              <FigureTile label={t('available')} value={format.money(spendable(wallet))} />
              {stillOwed(wallet) > 0 && (
                <FigureTile label={t('debt')} value={format.money(stillOwed(wallet))} />
              )}
              <FigureTile label={t('reserved')} value={format.money(wallet.reserved)} />
              {!!wallet.held && <FigureTile label={t('inBasket')} value={format.money(wallet.held)} />}
              <FigureTile label={t('portfolio')} value={format.money(portfolioValue(wallet))} />
            </Grid>
            {!!profile?.bankAccountChangedAt && (
              <DividedList>
                <LabelValueRow
                  label={t('bankAccount')}
                  value={`${profile.bankAccount}, ${profile.bankName}`}
                />
                <LabelValueRow label={t('changedAt')} value={format.dateTime(profile.bankAccountChangedAt)} />
              </DividedList>
            )}
          </Card>
        )
      }
    </QueryContent>
  );
}

export function InvestorHistory({ userId }: { userId: string }): ReactNode {
  const t = useStrings(clientsStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const columns: Column<Transaction>[] = [
    { title: t('operation'), value: ({ type }) => common(`rowType.${type as WalletRowType}`) },
    {
      title: t('loan'),
      value: ({ companyName }) => companyName,
      cell: ({ loanId, companyName }) =>
        loanId && companyName ? <Link to={['Loan', { loanId }]}>{shortCompanyName(companyName)}</Link> : '—',
    },
    {
      title: t('date'),
      kind: 'code',
      value: ({ createdAt }) => `${format.numericDay(createdAt)} ${format.time(createdAt)}`,
    },
    { title: t('status'), value: ({ status }) => t(`transaction.${status}`) },
    {
      title: t('amount'),
      kind: 'money',
      value: signedAmount,
      cell: (row) => format.signedMoney(signedAmount(row)),
    },
  ];
  return (
    <PagedTable
      label={t('history')}
      list={historyOf(userId, WALLET_ROW_TYPES, null)}
      columns={columns}
      csvName="transactions"
      empty={{ title: t('noHistory') }}
    />
  );
}
