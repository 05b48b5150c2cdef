import { useConnection } from '@lepta/client';
import { causeInput } from '@lepta/domain';
import { Button, ConfirmDialog, FormText, useStrings, type ButtonProps } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useCommandForm, type CommandFormOptions, type StaffCommand } from '../hooks/useCommandForm';
import { useStaff } from '../hooks/useStaff';
import { Form } from './Form';
import { partStrings } from './strings';

export interface CommandButtonProps<Name extends StaffCommand, Typed extends FieldValues, Parsed>
  extends
    CommandFormOptions<Name, Typed, Parsed>,
    Pick<ButtonProps, 'title' | 'variant' | 'size' | 'icon' | 'disabled'> {
  /** Names what is acted on, under the dialog's title. */
  subject?: string;
  /** Says what will happen. */
  message?: string;
  confirmTitle?: string;
  children?: (form: NoInfer<UseFormReturn<Typed, unknown, Parsed>>) => ReactNode;
}

/** A button that runs a command from a dialog. Staff who may not call the command do not see it. */
export function CommandButton<Name extends StaffCommand, Typed extends FieldValues, Parsed>({
  title,
  variant,
  size,
  icon,
  disabled,
  subject,
  message,
  confirmTitle = title,
  children,
  ...options
}: CommandButtonProps<Name, Typed, Parsed>): ReactNode {
  const [open, setOpen] = useState(false);
  const online = useConnection() === 'online';
  const { form, submit, reset, canSubmit, busy, error } = useCommandForm({
    ...options,
    onDone: (result) => {
      setOpen(false);
      reset();
      options.onDone?.(result);
    },
  });
  const { isDirty } = form.formState;
  if (!useStaff().mayCall(options.command)) return null;

  function show(): void {
    // What was typed before the dialog was dismissed is still there.
    if (!isDirty) reset();
    setOpen(true);
  }

  return (
    <>
      <Button
        title={title}
        variant={variant}
        size={size}
        icon={icon}
        disabled={disabled || !online}
        onPress={show}
      />
      <ConfirmDialog
        visible={open}
        title={title}
        subtitle={subject}
        message={message}
        confirmTitle={confirmTitle}
        danger={variant === 'danger'}
        disabled={!canSubmit}
        loading={busy}
        error={error}
        onConfirm={submit}
        onClose={() => setOpen(busy)}
      >
        {children && <Form onSubmit={submit}>{children(form)}</Form>}
      </ConfirmDialog>
    </>
  );
}

const withCause = z.object({ cause: causeInput });
type Cause = z.output<typeof withCause>;

/** A `CommandButton` that asks only for the reason. */
export function CauseButton<Name extends StaffCommand>({
  hint,
  ...props
}: Omit<CommandButtonProps<Name, Cause, Cause>, 'schema' | 'defaults' | 'children'> & {
  hint?: string;
}): ReactNode {
  const t = useStrings(partStrings);
  return (
    <CommandButton variant="danger" {...props} schema={withCause} defaults={{ cause: '' }}>
      {({ control }) => (
        <FormText control={control} name="cause" label={t('cause')} hint={hint} multiline autoFocus />
      )}
    </CommandButton>
  );
}
