import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Heading } from '../display/Card';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { AboveKeyboard } from '../primitives/AboveKeyboard';
import { Stack } from '../primitives/layout';
import { FadeInView } from '../primitives/motion';
import { GUTTER, palettes, radius } from '../theme/tokens';
import { SurfacePaletteContext, useTheme } from '../theme/useTheme';
import { useSwipeToClose } from './useSwipeToClose';

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** Called by the close button, a swipe down, the scrim, Escape and Android's back. It may do nothing. */
  onClose: () => void;
  /** Takes its place for all but the close button, where a slip of the finger would cost something. */
  onDismiss?: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** As a dialog, it has room for two columns. */
  large?: boolean;
  children?: ReactNode;
}

const DIALOG_FROM_WIDTH = 640;
const LARGE_DIALOG_WIDTH = 1020;

/**
 * A bottom sheet on a phone, and a centred dialog in a wide window. iOS presents only one modal from each
 * parent, so a sheet that opens over another must be rendered among that one's children.
 */
export function Sheet({ visible, ...props }: SheetProps): ReactNode {
  return visible ? <OpenSheet {...props} /> : null;
}

/** Mounted at each opening, so that it keeps nothing of the swipe that closed it. */
function OpenSheet({
  title,
  subtitle,
  onClose,
  onDismiss = onClose,
  footer,
  large,
  children,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const t = useStrings(commonStrings);
  // Opened from the hero, it would otherwise take the hero's colours.
  const colors = palettes[useTheme().dark ? 'dark' : 'light'];
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const wide = width >= DIALOG_FROM_WIDTH;
  const swipe = useSwipeToClose(onDismiss);
  const head = (
    <View style={styles.head}>
      <Heading
        variant="heading"
        title={title}
        subtitle={subtitle}
        action={<IconButton plain icon="close" label={t('close')} onPress={onClose} />}
      />
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <SurfacePaletteContext value={colors}>
        <Animated.View
          testID="sheet-scrim"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, swipe.scrimStyle]}
        />
        <AboveKeyboard style={styles.window}>
          <View
            style={[styles.fill, wide ? styles.centre : styles.bottom, { paddingTop: insets.top + GUTTER }]}
          >
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onDismiss()}
            />
            <Animated.View onLayout={swipe.onPanelLayout} style={[styles.shrink, swipe.panelStyle]}>
              <FadeInView
                testID="sheet-panel"
                onAccessibilityEscape={onDismiss}
                style={[
                  styles.panel,
                  wide && styles.dialog,
                  wide && large && { width: Math.min(LARGE_DIALOG_WIDTH, width - 2 * GUTTER) },
                  { backgroundColor: colors.card, paddingBottom: insets.bottom + GUTTER },
                ]}
              >
                {wide ? (
                  head
                ) : (
                  <View {...swipe.gripHandlers} style={styles.grip}>
                    <View style={[styles.handle, { backgroundColor: colors.divider }]} />
                    {head}
                  </View>
                )}
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
                {!!footer && (
                  <Stack gap={8} style={styles.footer}>
                    {footer}
                  </Stack>
                )}
              </FadeInView>
            </Animated.View>
          </View>
        </AboveKeyboard>
      </SurfacePaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', alignItems: 'center', paddingBottom: GUTTER },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  dialog: { width: 520, paddingTop: 8, borderRadius: radius.xl },
  // A mouse would otherwise select the title, which ends the drag.
  grip: { paddingTop: 8, userSelect: 'none' },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radius.pill },
  head: { paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 8 },
  content: { gap: 16, paddingHorizontal: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
