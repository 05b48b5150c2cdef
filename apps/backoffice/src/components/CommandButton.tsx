import { useConnection } from '@lepta/client';
import { causeInput, commands } from '@lepta/domain';
import {
  Banner,
  Button,
  type ButtonProps,
  ConfirmDialog,
  FailureBanner,
  FormText,
  Row,
  Stack,
  useStrings,
} from '@lepta/ui';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import {
  useWatch,
  type DeepPartialSkipArrayKey,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { type CommandFormOptions, type StaffCommand, useCommandForm } from '../hooks/useCommandForm';
import { useStaff } from '../hooks/useStaff';
import { ConflictNotice } from './ConflictNotice';
import { Form } from './Form';
import { PreviewStateContext, type PreviewState } from './previewState';
import { reveal } from './reveal';
import { partStrings } from './strings';

interface CommandButtonProps<Name extends StaffCommand, Typed extends FieldValues, Parsed>
  extends
    CommandFormOptions<Name, Typed, Parsed>,
    Pick<ButtonProps, 'title' | 'variant' | 'size' | 'icon' | 'disabled'> {
  /** Names what is acted on, under the dialog's title. */
  subject?: string;
  /** Says what will happen. */
  message?: string;
  /** Live data that the decision rests on. If it, `seen` or the message changes, the open dialog cannot be confirmed. */
  restsOn?: unknown;
  /** Shows what the command would do with what has been typed so far. It stands beside the fields. */
  preview?: (typed: NoInfer<DeepPartialSkipArrayKey<Typed>>) => ReactNode;
  confirmTitle?: string;
  onOpen?: () => void;
  onClose?: () => void;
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
  preview,
  confirmTitle = title,
  onOpen,
  onClose,
  ready = () => true,
  children,
  ...options
}: CommandButtonProps<Name, Typed, Parsed>): ReactNode {
  const t = useStrings(partStrings);
  const [open, setOpen] = useState(false);
  // A form that edits its record offers a choice instead.
  const grounds = hashKey([message, restsOn, options.editing ? null : options.seen]);
  const [groundsSeen, setGroundsSeen] = useState(grounds);
  const outdated = grounds !== groundsSeen;
  const [previewState, setPreviewState] = useState<PreviewState>('current');
  const online = useConnection() === 'online';
  const { form, submit, reset, conflict, canSubmit, busy, error } = useCommandForm({
    ...options,
    ready: (state) => !outdated && previewState === 'current' && ready(state),
    onDone: (result) => {
      hide();
      reset();
      options.onDone?.(result);
    },
  });
  const { isDirty } = form.formState;
  const typed = useWatch({ control: form.control });
  if (!useStaff().mayCall(options.command)) return null;

  function show(): void {
    // What was typed before the dialog was dismissed is still there, unless it was typed on other grounds.
    if (!isDirty || outdated) reset();
    setGroundsSeen(grounds);
    onOpen?.();
    setOpen(true);
  }

  function hide(): void {
    setOpen(false);
    onClose?.();
  }

  const previewed = open && preview?.(typed);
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
        large={Boolean(children && previewed)}
        onConfirm={submit}
        onClose={() => {
          if (!busy) hide();
        }}
      >
        {(outdated || previewState === 'outdated') && !busy && (
          <div ref={reveal}>
            <Banner tone="warning" message={t('outdated')} />
          </div>
        )}
        <ConflictNotice conflict={conflict} />
        {Boolean(children || previewed) && (
          <Row wrap gap={24} align="flex-start">
            {children && (
              <Stack style={styles.fields}>
                <Form onSubmit={submit}>{children(form)}</Form>
              </Stack>
            )}
            {Boolean(previewed) && (
              <Stack style={styles.preview} testID="preview">
                <PreviewStateContext value={setPreviewState}>{previewed}</PreviewStateContext>
              </Stack>
            )}
          </Row>
        )}
        {error && (
          <div ref={reveal}>
            <FailureBanner error={error} />
          </div>
        )}
      </ConfirmDialog>
    </>
  );
}

type Cause = Record<'cause', string>;

/** A command that calls it `reason` sets its own length. */
function causeForm(command: StaffCommand): z.ZodType<Cause, Cause> {
  const { shape } = commands[command].input as z.ZodObject;
  return z.object({ cause: (shape.reason as z.ZodString | undefined) ?? causeInput });
}

/** A `CommandButton` that asks only for the reason. */
export function CommandWithReasonButton<Name extends StaffCommand>({
  hint,
  ...props
}: Omit<CommandButtonProps<Name, Cause, Cause>, 'schema' | 'defaults' | 'children'> & {
  hint?: string;
}): ReactNode {
  const t = useStrings(partStrings);
  return (
    <CommandButton variant="danger" {...props} schema={causeForm(props.command)} defaults={{ cause: '' }}>
      {({ control }) => (
        <FormText control={control} name="cause" label={t('cause')} hint={hint} multiline autoFocus />
      )}
    </CommandButton>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
  preview: { flexGrow: 1, flexShrink: 1, flexBasis: 500 },
});
