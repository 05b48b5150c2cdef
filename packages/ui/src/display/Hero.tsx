import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/layout';
import { Touchable } from '../primitives/motion';
import { FitText, Text } from '../primitives/Text';
import { type ColorName, onHero, radius } from '../theme/tokens';
import { SurfacePaletteContext, useTheme } from '../theme/useTheme';

interface FigureProps {
  label: string;
  value: string;
  caption?: string;
  testID?: string;
}

export type HeroTone = 'warning' | 'error' | 'neutral';

interface HeroProps extends Partial<FigureProps> {
  /** For a subject that is in trouble, or has ended. */
  tone?: HeroTone;
  /** Stands at the top right. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The dark panel with a screen's main figure. Every part inside it takes colours that suit it. */
export function Hero({ label, value, caption, tone, action, testID, children }: HeroProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[tone ? (`${tone}Hero` as const) : 'hero'];
  const palette = useMemo(() => onHero(colors, backgroundColor), [colors, backgroundColor]);
  return (
    <SurfacePaletteContext value={palette}>
      <Stack gap={16} padding={20} style={[styles.hero, { backgroundColor }]}>
        {!!value && (
          <Stack gap={2} testID={testID}>
            <Row>
              <Text weight="medium" color="secondary" flex>
                {label}
              </Text>
              <Stack style={styles.action}>{action}</Stack>
            </Row>
            <FitText variant="display">{value}</FitText>
            {!!caption && <Text color="secondary">{caption}</Text>}
          </Stack>
        )}
        {children}
      </Stack>
    </SurfacePaletteContext>
  );
}

/** A labelled figure for a `Grid`, on the hero or in a card. */
export function FigureTile({
  label,
  value,
  caption,
  color,
  testID,
  onPress,
}: FigureProps & { color?: ColorName; onPress?: () => unknown }): ReactNode {
  const { colors } = useTheme();
  const tile = (
    <Stack
      accessible={!onPress}
      gap={2}
      padding={12}
      justify="space-between"
      testID={testID}
      style={[styles.tile, { backgroundColor: colors.tile }]}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Stack gap={0}>
        <Row gap={0}>
          <Stack flex>
            <FitText variant="heading" weight="bold" color={color}>
              {value}
            </FitText>
          </Stack>
          {onPress && <Icon name="chevron-right" size={18} color="faint" />}
        </Row>
        {!!caption && (
          <Text variant="caption" color="faint">
            {caption}
          </Text>
        )}
      </Stack>
    </Stack>
  );
  if (!onPress) return tile;
  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      {tile}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.xl, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)' },
  action: { margin: -11 },
  tile: { flexGrow: 1, borderRadius: radius.md },
});
