import {
  commonStrings,
  GUTTER,
  IconButton,
  Row,
  Stack,
  Text,
  useStrings,
  useTheme,
  AboveKeyboard,
  Silence,
} from '@lepta/ui';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The banners about the whole app, which every screen shows under its header. */
export const HeaderBannersContext = createContext<ReactNode>(null);

export interface FrameProps {
  /** Text, or an element to stand in its place. */
  title: ReactNode;
  subtitle?: string;
  /** `IconButton`s at the right of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** Replaces going back, which every screen but the first offers. */
  onBack?: () => void;
}

/** The header does not scroll, so it follows large text only this far. */
const HEADER_FONT_SCALE = 1.2;

/** A company's name can be long. */
const nestedTitle = (title: string): 'label' | 'heading' => (title.length > 24 ? 'label' : 'heading');

/** What every screen has around its scrolling content. */
export function ScreenFrame({
  title,
  subtitle,
  actions,
  footer,
  onBack,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const t = useStrings(commonStrings);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const focused = useIsFocused();
  const banners = use(HeaderBannersContext);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key) || isTab;
  const goBack = onBack ?? (isFirst ? undefined : navigation.goBack);
  const homeBar = isTab ? 0 : insets.bottom;

  return (
    <AboveKeyboard style={[styles.fill, { paddingTop: insets.top }]}>
      <Row gap={12} style={styles.header}>
        {goBack && <IconButton icon="arrow-left" label={t('back')} onPress={goBack} />}
        <Stack gap={0} flex>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              aria-level={1}
              variant={goBack ? nestedTitle(title) : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {!!subtitle && (
            <Text variant="caption" color="faint" numberOfLines={2} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {!!actions && <Row>{actions}</Row>}
      </Row>
      {banners}
      <Silence when={!focused}>
        <View style={styles.fill}>{children}</View>
        {!!footer && (
          <Stack
            gap={8}
            style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.divider }]}
          >
            {footer}
          </Stack>
        )}
      </Silence>
      <View style={{ height: homeBar, backgroundColor: colors[footer ? 'card' : 'page'] }} />
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 72, paddingHorizontal: GUTTER, paddingVertical: 8 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1 },
});
