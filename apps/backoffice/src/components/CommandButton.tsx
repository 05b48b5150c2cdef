import { useConnection } from '@lepta/client';
import { causeInput } from '@lepta/domain';
import { Banner, Button, type ButtonProps, ConfirmDialog, FormText, useStrings } from '@lepta/ui';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { type CommandFormOptions, type StaffCommand, useCommandForm } from '../hooks/useCommandForm';
import { useStaff } from '../hooks/useStaff';
import { Form } from './Form';
import { partStrings } from './strings';

interface CommandButtonProps<Name extends StaffCommand, Typed extends FieldValues, Parsed>
  extends
    CommandFormOptions<Name, Typed, Parsed>,
    Pick<ButtonProps, 'title' | 'variant' | 'size' | 'icon' | 'disabled'> {
  /** Names what is acted on, under the dialog's title. */
  subject?: string;
  /** Says what will happen. */
  message?: string;
  /** Live data that the decision rests on. If it or the message changes, the open dialog cannot be confirmed. */
  restsOn?: unknown;
  confirmTitle?: string;
  onOpen?: () => void;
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
  restsOn,
  confirmTitle = title,
  onOpen,
  ready = () => true,
  children,
  ...options
}: CommandButtonProps<Name, Typed, Parsed>): ReactNode {
  const t = useStrings(partStrings);
  const [open, setOpen] = useState(false);
  const grounds = hashKey([message, restsOn]);
  const [groundsSeen, setGroundsSeen] = useState(grounds);
  const outdated = grounds !== groundsSeen;
  const online = useConnection() === 'online';
  const { form, submit, reset, canSubmit, busy, error } = useCommandForm({
    ...options,
    ready: (state) => !outdated && ready(state),
    onDone: (result) => {
      setOpen(false);
      reset();
      options.onDone?.(result);
    },
  });
  const { isDirty } = form.formState;
  if (!useStaff().mayCall(options.command)) return null;

  function show(): void {
    // What was typed before the dialog was dismissed is still there, unless it was typed on other grounds.
    if (!isDirty || outdated) reset();
    setGroundsSeen(grounds);
    onOpen?.();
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
        {outdated && !busy && <Banner tone="warning" message={t('outdated')} />}
        {children && <Form onSubmit={submit}>{children(form)}</Form>}
      </ConfirmDialog>
    </>
  );
}

const withCause = z.object({ cause: causeInput });
type Cause = z.output<typeof withCause>;

/** A `CommandButton` that asks only for the reason. */
export function CommandWithReasonButton<Name extends StaffCommand>({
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
