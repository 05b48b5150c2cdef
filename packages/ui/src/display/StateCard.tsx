import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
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

export interface StateCardProps extends Message {
  state?: 'empty' | 'loading' | 'error' | 'offline' | 'success';
  action?: ButtonProps;
}

/** Stands where data would: says why there is none, and what to do next. */
export function StateCard({ state = 'empty', action, ...given }: StateCardProps): ReactNode {
  const t = useStrings(commonStrings);
  const usual: Record<typeof state, Message & { tone?: Tone }> = {
    empty: { icon: 'tray' },
    loading: { hint: t('loading') },
    error: { icon: 'alert-circle-outline', tone: 'error', title: t('loadFailed'), hint: t('loadFailedHint') },
    offline: { icon: 'wifi-off', tone: 'warning', title: t('offline'), hint: t('offlineHint') },
    success: { icon: 'check', tone: 'success' },
  };
  const { title = usual[state].title, hint = usual[state].hint, icon = usual[state].icon } = given;
  return (
    <Card align="center" padding={24} testID={`state-${state}`}>
      {icon ? <IconDisc name={icon} tone={usual[state].tone} size={48} /> : <Spinner size="large" />}
      <Stack gap={4} aria-live="polite" style={{ alignSelf: 'stretch' }}>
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
      {action && <Button variant="tinted" {...action} />}
    </Card>
  );
}

/** The part of a React Query result that says how its data stands. */
export interface Loadable<Data> {
  data: Data | undefined;
  isError: boolean;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Draws a query's data whenever there is any, fresh or cached, and otherwise its state. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const t = useStrings(commonStrings);
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return <StateCard state="error" action={{ title: t('retry'), onPress: query.refetch }} />;
  return <StateCard state={query.isPaused ? 'offline' : 'loading'} />;
}

/** Two queries as one, which has data once both have. */
export const loadedTogether = <First, Second, Data>(
  first: Loadable<First>,
  second: Loadable<Second>,
  combine: (first: First, second: Second) => Data,
): Loadable<Data> => ({
  data: first.data === undefined || second.data === undefined ? undefined : combine(first.data, second.data),
  isError: first.isError || second.isError,
  isPaused: first.isPaused || second.isPaused,
  refetch: () => Promise.all([first.refetch(), second.refetch()]),
});
