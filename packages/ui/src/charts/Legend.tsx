import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/tokens';
import { Swatch } from './Swatch';

export function Legend({ series }: { series: readonly { label: string; color: ColorName }[] }): ReactNode {
  return (
    <Row wrap gap={16} justify="center" style={styles.legend}>
      {series.map(({ label, color }) => (
        <Row key={label} gap={4}>
          <Swatch color={color} />
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: 0 } });
