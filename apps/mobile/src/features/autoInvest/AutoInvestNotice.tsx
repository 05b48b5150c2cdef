import { autoInvestSettingsOf, useDocument } from '@lepta/client';
import { autoInvestObstacle } from '@lepta/domain';
import { Banner, Button, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBuyer, useMe, useToday } from '@/hooks';
import { autoInvestStrings } from './strings';
import { useAccountObstacle } from './useAccountObstacle';

function useObstacle(): { message: string; asksForAnswer?: boolean } | null {
  const t = useStrings(autoInvestStrings);
  const accountObstacle = useAccountObstacle();
  const settings = useDocument(autoInvestSettingsOf(useMe().id)).data;
  const buyer = useBuyer().data;
  const today = useToday();

  if (!settings?.enabled || !buyer) return null;
  if (accountObstacle) return { message: accountObstacle };
  const obstacle = autoInvestObstacle(settings, buyer, today);
  if (obstacle === 'macro-cap') return { message: t('notice.stalled') };
  return obstacle && { message: `${t(`skip.${obstacle}`)}.`, asksForAnswer: obstacle === 'other-platforms' };
}

/** Says so when auto-invest is on but unable to buy, and otherwise draws nothing. */
export function AutoInvestNotice({ withLink = true }: { withLink?: boolean }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { navigate } = useNavigation();
  const obstacle = useObstacle();
  if (!obstacle) return null;
  const { message, asksForAnswer } = obstacle;
  return (
    <Banner
      testID="auto-invest-notice"
      tone="warning"
      icon="pause-circle-outline"
      title={t('notice.title')}
      message={message}
    >
      {(withLink || asksForAnswer) && (
        <Button
          variant="outline"
          size="sm"
          title={t(asksForAnswer ? 'notice.answer' : 'notice.settings')}
          onPress={() => navigate(asksForAnswer ? 'YearlyLimit' : 'AutoInvest')}
        />
      )}
    </Banner>
  );
}
