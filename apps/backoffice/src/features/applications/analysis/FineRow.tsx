import { SplitRow, Text } from '@lepta/ui';
import type { ReactNode } from 'react';

/** One part of the figure above it. */
export function FineRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <SplitRow
      align="flex-start"
      end={
        <Text variant="caption" weight="semibold">
          {value}
        </Text>
      }
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </SplitRow>
  );
}
