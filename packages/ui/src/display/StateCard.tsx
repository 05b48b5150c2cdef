import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useAnnounced } from '../primitives/announcements';
import { IconDisc, type IconName } from '../primitives/Icon';
import { Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';

export function Spinner({ size }: { size?: 'small' | 'large' }): ReactNode {
  const t = useStrings(commonStrings);
  return <ActivityIndicator aria-label={t('loading')} size={size} color={useTheme().colors.primary} />;
}

interface Message {
  title?: string;
  hint?: string;
  icon?: IconName;
}

interface StateMessageProps extends Message {
  state?: 'empty' | 'loading' | 'error' | 'offline' | 'success';
}

/** A disc over a title and a hint. Whatever is not given is the usual one for the state. */
export function StateMessage({ state = 'empty', ...given }: StateMessageProps): ReactNode {
  const t = useStrings(commonStrings);
  const usual: Record<typeof state, Message & { tone?: Tone }> = {
    empty: { icon: 'tray' },
    loading: { hint: t('loading') },
    error: { icon: 'alert-circle-outline', tone: 'error', title: t('loadFailed'), hint: t('loadFailedHint') },
    offline: { icon: 'wifi-off', tone: 'warning', title: t('offline'), hint: t('offlineHint') },
    success: { icon: 'check', tone: 'success' },
  };
  const { title = usual[state].title, hint = usual[state].hint, icon = usual[state].icon } = given;
  const announced = useAnnounced(
    [title, hint],
    state === 'loading' || state === 'empty' ? 'changed' : 'shown',
  );
  return (
    <Stack align="center">
      {icon ? <IconDisc name={icon} tone={usual[state].tone} size={48} /> : <Spinner size="large" />}
      <Stack gap={4} {...announced} style={{ alignSelf: 'stretch' }}>
        {!!title && (
          <Text variant="subheading" align="center">
            {title}
          </Text>
        )}
        {!!hint && (
          <Text color="secondary" align="center">
            {hint}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

export interface StateCardProps extends StateMessageProps {
  action?: ButtonProps;
}

/** Stands where data would: says why there is none, and what to do next. */
export function StateCard({ state = 'empty', action, ...message }: StateCardProps): ReactNode {
  return (
    <Card padding={24} testID={`state-${state}`}>
      <StateMessage state={state} {...message} />
      {action && <Button variant="tinted" style={{ alignSelf: 'center' }} {...action} />}
    </Card>
  );
}
