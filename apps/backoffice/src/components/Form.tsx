import { Stack } from '@lepta/ui';
import type { ReactNode } from 'react';

/** A column of fields, where Enter submits. */
export function Form({ onSubmit, children }: { onSubmit: () => unknown; children: ReactNode }): ReactNode {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        event.stopPropagation();
        onSubmit();
      }}
    >
      <button type="submit" hidden />
      <Stack gap={16}>{children}</Stack>
    </form>
  );
}
