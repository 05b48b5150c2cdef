import { useClient, useConnection } from '@lepta/client';
import { GUTTER, useTheme } from '@lepta/ui';
import { useMutation } from '@tanstack/react-query';
import { RefreshControl, type ScrollViewProps } from 'react-native';

const contentContainerStyle = { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 };

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl' | 'tabIndex'
>;

/** How a screen scrolls. Pulling down reads again all that is on screen. */
export function useScrollProps(): ScrollProps {
  const { queries, reconnect } = useClient();
  const { colors } = useTheme();
  const offline = useConnection() === 'offline';
  const refresh = useMutation({
    mutationFn: () => Promise.all([reconnect(), queries.refetchQueries({ type: 'active' })]),
  });
  return {
    contentContainerStyle,
    keyboardShouldPersistTaps: 'handled',
    // A keyboard can then scroll a screen that has no control of its own.
    tabIndex: 0,
    refreshControl: (
      <RefreshControl
        refreshing={refresh.isPending && !offline}
        onRefresh={refresh.mutate}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
