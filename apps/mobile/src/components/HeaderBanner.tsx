import {
  GUTTER,
  Icon,
  type IconName,
  Row,
  Stack,
  Text,
  type Tone,
  tones,
  useTheme,
  useAnnounced,
} from '@lepta/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface HeaderBannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  caption?: string;
  /** A plain `IconButton`. */
  action?: ReactNode;
  testID: string;
}

/** A slim banner about the whole app, under the header of the screen in front. */
export function HeaderBanner({ tone, icon, title, caption, action, testID }: HeaderBannerProps): ReactNode {
  const backgroundColor = useTheme().colors[tones[tone].ground];
  const focused = useIsFocused();
  // The caption holds an age, which would be read out as it grows.
  const announced = useAnnounced([focused && title]);
  return (
    focused && (
      <Row role="status" {...announced} testID={testID} gap={12} style={[styles.banner, { backgroundColor }]}>
        <Icon name={icon} color={tones[tone].ink} />
        <Stack gap={0} flex>
          <Text variant="label">{title}</Text>
          {!!caption && (
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
          )}
        </Stack>
        {action}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 8, paddingLeft: GUTTER, paddingRight: 12, paddingVertical: 8 },
});
