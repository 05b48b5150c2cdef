import type { ReactNode } from 'react';
import { Text, type TextProps } from '../primitives/Text';

/** It has a fixed place in a plot, so large text leaves it as it is. */
export function AxisText(props: TextProps): ReactNode {
  return <Text variant="caption" color="faint" allowFontScaling={false} {...props} />;
}
