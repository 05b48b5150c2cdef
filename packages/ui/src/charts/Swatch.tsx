import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export function Swatch({ color }: { color: ColorName }): ReactNode {
  return (
    <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: useTheme().colors[color] }} />
  );
}
