import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../primitives/layout';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Shares of a whole, along one bar. The caller lists them under it, each with its `Swatch`. */
export function ShareBar({ shares }: { shares: readonly { value: number; color: ColorName }[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap={2} align="stretch" style={styles.bar}>
      {shares.map(
        ({ value, color }) =>
          value > 0 && (
            <View key={color} style={[styles.share, { flexGrow: value, backgroundColor: colors[color] }]} />
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 20, borderRadius: 6, overflow: 'hidden' },
  share: { flexBasis: 0, minWidth: 2 },
});
