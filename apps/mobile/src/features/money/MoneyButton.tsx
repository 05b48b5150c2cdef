import { Button, type ButtonProps, FailureBanner, Stack, Text } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMoneyBlock } from './useMoneyBlock';

interface MoneyButtonProps extends Omit<ButtonProps, 'loading'> {
  /** The action that it starts: the button shows that one is under way, and why it was refused. */
  action?: { isPending: boolean; error: Error | null };
  /** Leaves the reason out, where a neighbour already gives it. */
  quiet?: boolean;
}

/** Says why money cannot move, and draws nothing while it can. */
export function MoneyBlockNote(): ReactNode {
  const block = useMoneyBlock();
  return (
    block !== null && (
      <Text variant="caption" color="secondary" align="center" testID="money-block">
        {block}
      </Text>
    )
  );
}

/** Every button that leads to moving money. It is disabled, with the reason, whenever money cannot move. */
export function MoneyButton({ action, quiet, disabled, ...button }: MoneyButtonProps): ReactNode {
  const block = useMoneyBlock();
  return (
    <Stack gap={8}>
      {!block && <FailureBanner error={action?.error} />}
      <Button
        {...button}
        accessibilityHint={block ?? undefined}
        disabled={disabled || block !== null}
        loading={action?.isPending}
      />
      {!quiet && <MoneyBlockNote />}
    </Stack>
  );
}
