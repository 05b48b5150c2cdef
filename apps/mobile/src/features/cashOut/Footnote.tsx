import { Text } from '@lepta/ui';
import type { ReactNode } from 'react';

export const Footnote = ({ children }: { children: string }): ReactNode => (
  <Text variant="caption" color="faint">
    {children}
  </Text>
);
