import { GUTTER, Stack, useTheme } from '@lepta/ui';
import type { ReactNode } from 'react';

/** A whole page with one thing in its middle, for when no screen can be shown. */
export function CentredPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack flex justify="center" padding={GUTTER} style={{ backgroundColor: useTheme().colors.page }}>
      {children}
    </Stack>
  );
}
