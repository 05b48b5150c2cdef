import { unconfirmedPayments } from '@lepta/client';
import { BOOK_LINES, sum, type Reconciliation } from '@lepta/domain';
import { Banner, Card, DividedList, Grid, Hero, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PagedTable } from '../../components';
import { usePaymentColumns } from '../payments/columns';
import { reconciliationStrings } from './strings';

/** The usual cause of a difference. */
function UnconfirmedEntries(): ReactNode {
  const t = useStrings(reconciliationStrings);
  return (
    <PagedTable
      label={t('unconfirmed')}
      csvName="unconfirmed-payments"
      list={unconfirmedPayments()}
      columns={usePaymentColumns()}
      empty={{ state: 'success', title: t('allConfirmed') }}
    />
  );
}

export function ReconciliationDetail({
  date,
  bankBalance,
  movedSince,
  unconfirmed = 0,
  claims: books,
  difference,
  createdAt,
}: Reconciliation): ReactNode {
  const t = useStrings(reconciliationStrings);
  const { money, signedMoney, numericDay, dateTime } = useFormat();
  const agreement = unconfirmed > 0 ? t('agreesOnTrust', { amount: unconfirmed }) : t('agrees');
  const way = difference > 0 ? 'bankHasMore' : 'bankHasLess';
  return (
    <>
      <Hero
        label={t('difference')}
        value={signedMoney(difference)}
        caption={`${difference === 0 ? agreement : t(way)} · ${dateTime(createdAt)}`}
        tone={difference === 0 ? undefined : 'error'}
        testID="difference"
      />
      {unconfirmed > 0 && (
        <Banner
          tone="warning"
          title={t('notConfirmed', { amount: unconfirmed })}
          message={t('notConfirmedHint')}
          testID="unconfirmed"
        />
      )}
      {difference !== 0 && <Banner tone="error" message={t(`${way}Hint`)} />}
      {books.operator < 0 && <Banner tone="warning" message={t('shortfall', { amount: -books.operator })} />}
      <Grid minWidth={320} gap={16}>
        <Card flex title={t('bank')} gap={4}>
          <DividedList>
            <LabelValueRow label={t('bankBalance', { date: numericDay(date) })} value={money(bankBalance)} />
            <LabelValueRow label={t('movedSince')} value={signedMoney(movedSince)} />
            <LabelValueRow label={t('total')} value={money(bankBalance + movedSince)} strong />
          </DividedList>
        </Card>
        <Card flex title={t('books')} gap={4}>
          <DividedList>
            {BOOK_LINES.map((line) => (
              <LabelValueRow key={line} label={t(`line.${line}`)} value={money(books[line])} />
            ))}
            <LabelValueRow label={t('total')} value={money(sum(Object.values(books)))} strong />
          </DividedList>
        </Card>
      </Grid>
      {(difference !== 0 || unconfirmed > 0) && <UnconfirmedEntries />}
    </>
  );
}
