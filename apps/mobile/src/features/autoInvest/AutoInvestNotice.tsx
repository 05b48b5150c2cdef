import { autoInvestSettingsOf, useDocument } from '@lepta/client';
import { autoInvestObstacle, mustAcceptTexts } from '@lepta/domain';
import { Banner, Button, useFailureText, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBuyer, useMe, useToday } from '@/hooks';
import { autoInvestStrings } from './strings';

function useObstacleText(): string | null {
  const t = useStrings(autoInvestStrings);
  const failureText = useFailureText();
  const { id, frozen, acceptedVersions } = useMe();
  const settings = useDocument(autoInvestSettingsOf(id)).data;
  const buyer = useBuyer().data;
  const today = useToday();

  if (!settings?.enabled || !buyer) return null;
  if (frozen) return failureText({ reason: 'account-frozen' });
  if (mustAcceptTexts(acceptedVersions)) return failureText({ reason: 'legal-texts-changed' });
  const obstacle = autoInvestObstacle(settings, buyer, today);
  if (obstacle === 'macro-cap') return t('notice.stalled');
  return obstacle && `${t(`skip.${obstacle}`)}.`;
}

/** Says so when auto-invest is on but unable to buy, and otherwise draws nothing. */
export function AutoInvestNotice({ withLink = true }: { withLink?: boolean }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { navigate } = useNavigation();
  const message = useObstacleText();
  if (!message) return null;
  return (
    <Banner
      testID="auto-invest-notice"
      tone="warning"
      icon="pause-circle-outline"
      title={t('notice.title')}
      message={message}
    >
      {withLink && (
        <Button
          variant="outline"
          size="sm"
          title={t('notice.settings')}
          onPress={() => navigate('AutoInvest')}
        />
      )}
    </Banner>
  );
}
