import { Stack, Text } from '@lepta/ui';
import type { ReactNode } from 'react';

export const listed = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function CaptionedCell({ caption, children }: { caption?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={2} style={{ paddingVertical: 4 }}>
      {children}
      {!!caption && (
        <Text variant="caption" color="faint">
          {caption}
        </Text>
      )}
    </Stack>
  );
}
