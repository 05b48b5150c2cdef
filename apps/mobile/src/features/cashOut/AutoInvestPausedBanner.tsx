import { cashOutById, switchAutoInvestOff, useDocument, useWrite } from '@lepta/client';
import { Banner, Button, FailureBanner, Row, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe, useWallet } from '@/hooks';
import { useAutoInvestState } from '@/hooks/useAutoInvestState';
import { scopeOf } from './figures';
import { progressStrings } from './progressStrings';

/** Draws nothing unless a cash-out keeps auto-invest off. */
export function AutoInvestPausedBanner(): ReactNode {
  const t = useStrings(progressStrings);
  const { navigate } = useNavigation();
  const { id } = useMe();
  const switchOff = useWrite(switchAutoInvestOff);
  const paused = useAutoInvestState() === 'paused';
  const cashOutId = useWallet().data?.cashOutId;
  const cashOut = useDocument(paused && cashOutId ? cashOutById(cashOutId) : null).data;
  return (
    cashOut && (
      <>
        <Banner
          icon="pause-circle-outline"
          title={t('paused.title')}
          message={t(`paused.${scopeOf(cashOut)}`)}
        >
          <Row gap={8} wrap>
            <Button
              variant="outline"
              size="sm"
              title={t('paused.open')}
              onPress={() => navigate('CashOutProgress', { cashOutId: cashOut.id })}
            />
            <Button
              variant="outline"
              size="sm"
              title={t('paused.keepOff')}
              loading={switchOff.isPending}
              onPress={() => switchOff.mutate(id)}
            />
          </Row>
        </Banner>
        <FailureBanner error={switchOff.error} />
      </>
    )
  );
}
