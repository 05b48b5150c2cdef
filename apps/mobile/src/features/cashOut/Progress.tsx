import { cashOutById } from '@lepta/client';
import type { CashOut, CashOutEnd } from '@lepta/domain';
import { Banner, Button, QueryContent, StateCard, useStrings, type Tone } from '@lepta/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { useLinkedDocument, useWallet } from '@/hooks';
import { AftermathCard, OnSaleCard, ProgressHero, SoldCard } from './progressCards';
import { progressStrings } from './progressStrings';
import { StopButton } from './StopButton';
import { cashOutStrings } from './strings';
import { TransfersCard } from './TransfersCard';

const END_TONES: Partial<Record<CashOutEnd, Tone>> = { reached: 'success', stopped: 'info' };

function ProgressCards({ cashOut }: { cashOut: CashOut }): ReactNode {
  const t = useStrings(progressStrings);
  const { endedBecause: end, review } = cashOut;
  return (
    <>
      {end && (
        <Banner
          tone={END_TONES[end] ?? 'warning'}
          title={t(`end.${end}.title`)}
          message={t(`end.${end}.hint`)}
          testID="cash-out-end"
        />
      )}
      <ProgressHero cashOut={cashOut} />
      {!end &&
        (review ? (
          <OnSaleCard cashOut={cashOut} />
        ) : (
          <StateCard state="loading" hint={t('sale.preparing')} />
        ))}
      {end && <AftermathCard />}
      <SoldCard cashOut={cashOut} />
      <TransfersCard cashOut={cashOut} />
    </>
  );
}

/** The screen of one cash-out, running or ended. */
export function Progress({ cashOutId }: { cashOutId: string }): ReactNode {
  const t = useStrings(progressStrings);
  const title = useStrings(cashOutStrings)('title');
  const { dispatch } = useNavigation();
  const query = useLinkedDocument(cashOutById(cashOutId));
  const anyRuns = !!useWallet().data?.cashOutId;
  const { status, createdAt } = query.data ?? {};
  const again = status === 'ended' && !anyRuns && (
    <Button
      variant="tinted"
      title={t('after.again')}
      onPress={() => dispatch(StackActions.replace('CashOut'))}
    />
  );
  return (
    <Screen
      title={title}
      subtitle={createdAt ? t('since', { date: createdAt }) : undefined}
      footer={status === 'running' ? <StopButton cashOutId={cashOutId} /> : again}
    >
      <QueryContent query={query}>
        {(cashOut) =>
          cashOut ? (
            <ProgressCards cashOut={cashOut} />
          ) : (
            <StateCard title={t('missing')} hint={t('missingHint')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
