import { useCommand } from '@lepta/client';
import type { CommandOfKind, InputOf } from '@lepta/domain';
import { ConfirmDialog, type ConfirmDialogProps } from '@lepta/ui';
import type { ReactNode } from 'react';

type PlainCommand = CommandOfKind<'direct' | 'once'>;

interface CommandDialogProps<Name extends PlainCommand> extends Omit<
  ConfirmDialogProps,
  'onConfirm' | 'loading' | 'error'
> {
  command: Name;
  input: InputOf<Name>;
  onDone?: () => unknown;
  onFailed?: () => unknown;
}

/** Asks before a command that takes no code. It stays open until the answer comes, and closes on success. */
export function CommandDialog<Name extends PlainCommand>({
  command,
  input,
  onDone,
  onFailed,
  onClose,
  ...dialog
}: CommandDialogProps<Name>): ReactNode {
  const { mutateAsync, reset, isPending, error } = useCommand(command);

  function close(): void {
    reset();
    onClose();
  }

  function succeed(): void {
    close();
    onDone?.();
  }

  return (
    <ConfirmDialog
      {...dialog}
      loading={isPending}
      error={error}
      // Live data can unmount the dialog before the answer comes, and `mutate` would then drop its callbacks.
      onConfirm={() => void mutateAsync(input).then(succeed, () => onFailed?.())}
      onClose={() => isPending || close()}
    />
  );
}
