import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnounced } from '../primitives/announcements';
import { Icon, type IconName } from '../primitives/Icon';
import { Row, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { fontFamily, radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Lets the control point at its hint or error. */
  noteId?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, noteId, children }: FieldProps): ReactNode {
  const note = error || hint;
  const announced = useAnnounced([note], error ? 'shown' : 'changed');
  return (
    <Stack gap={4}>
      {!!label && (
        <Text weight="medium" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {!!note && (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          {...announced}
          variant="caption"
          color={error ? 'error' : 'faint'}
        >
          {note}
        </Text>
      )}
    </Stack>
  );
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A unit, or a plain `IconButton`. */
  suffix?: ReactNode;
  /** For a search: the label stands inside the empty field. */
  compact?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  suffix,
  compact,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const accent = colors[error ? 'error' : 'primary'];
  return (
    <Field label={compact ? undefined : label} hint={hint} error={error} noteId={noteId}>
      <Row
        style={[
          styles.box,
          {
            backgroundColor: colors[props.readOnly ? 'page' : 'card'],
            borderColor: error || focused ? accent : colors.faint,
          },
          focused && { boxShadow: `inset 0 0 0 1px ${accent}` },
        ]}
      >
        {icon && <Icon name={icon} color="faint" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          autoCorrect={!!props.multiline}
          // iOS lifts a multiline field above the keyboard only if it does not scroll by itself.
          scrollEnabled={!props.multiline}
          placeholder={compact ? label : undefined}
          placeholderTextColor={colors.faint}
          cursorColor={colors.primary}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
        />
        {typeof suffix === 'string' ? (
          <Text variant="subheading" weight="medium" color="faint">
            {suffix}
          </Text>
        ) : (
          !!suffix && (
            <Row gap={0} style={styles.button}>
              {suffix}
            </Row>
          )
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, borderWidth: 1, borderRadius: radius.md },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontSize: 16,
    fontFamily: fontFamily.medium,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  button: { marginRight: -12 },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
