import { use, useState, type ReactNode } from 'react';
import {
  get,
  useController,
  useFormState,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { ChoiceChips, MultiChoiceChips, type Option } from '../controls/choices';
import { Checkbox, type ToggleProps } from '../controls/toggles';
import { MASK } from '../format/formats';
import { commonStrings } from '../i18n/commonStrings';
import { BalancesHiddenContext } from '../i18n/i18n';
import { useProblemText } from '../i18n/problems';
import { useStrings } from '../i18n/strings';
import { AS_TYPED, IN_GROUPS, type Notation } from './notation';
import { Field, TextField, type TextFieldProps } from './TextField';

export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

/** Binds any control to a form, with its problem in words. */
export function useField<Values extends FieldValues>({
  control,
  name,
}: Bound<Values>): ControllerRenderProps<Values> & { error?: string } {
  const problemText = useProblemText();
  const { field, fieldState } = useController({ control, name });
  const { type, message } = fieldState.error ?? {};
  // A `manual` error was set by hand and is a sentence already.
  return { ...field, error: message && type !== 'manual' ? problemText(message) : message };
}

type FormTextProps<Values extends FieldValues> = Bound<Values> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'>;

export function FormText<Values extends FieldValues>({
  control,
  name,
  masked,
  notation = AS_TYPED,
  ...props
}: FormTextProps<Values> & { masked?: boolean; notation?: Notation }): ReactNode {
  const { ref, value, onChange, onBlur, error } = useField({ control, name });
  const text: string = value ?? '';
  // Rewriting the text during typing would move the caret.
  const [typed, setTyped] = useState('');
  const shown = notation.read(typed) === text ? typed : notation.show(text);
  return (
    <TextField
      {...props}
      ref={ref}
      value={masked && text ? MASK : shown}
      onChangeText={(next) => {
        setTyped(next);
        onChange(notation.read(next));
      }}
      onBlur={() => {
        setTyped('');
        // Leaving a field that took the focus by itself is no mistake.
        if (text || !props.autoFocus) onBlur();
      }}
      error={error ?? props.error}
    />
  );
}

/** While balances are hidden, a sum that the form opens with is masked until the field is entered or changed. */
export function FormMoney<Values extends FieldValues>(props: FormTextProps<Values>): ReactNode {
  const { control, name, onFocus } = props;
  const hidden = use(BalancesHiddenContext);
  const changed = get(useFormState({ control, name }).dirtyFields, name);
  const [entered, setEntered] = useState(false);
  return (
    <FormText
      inputMode="decimal"
      autoComplete="off"
      suffix="₽"
      {...props}
      notation={IN_GROUPS}
      masked={hidden && !entered && !changed}
      onFocus={(event) => {
        setEntered(true);
        onFocus?.(event);
      }}
    />
  );
}

export function FormPercent<Values extends FieldValues>(props: FormTextProps<Values>): ReactNode {
  return <FormText inputMode="decimal" autoComplete="off" suffix="%" {...props} />;
}

interface FormChoiceProps<Values extends FieldValues> extends Bound<Values> {
  label: string;
  hint?: string;
  options: readonly Option<unknown>[];
  /** The field holds an array. */
  multiple?: boolean;
}

export function FormChoice<Values extends FieldValues>({
  label,
  hint,
  options,
  multiple,
  ...bound
}: FormChoiceProps<Values>): ReactNode {
  const t = useStrings(commonStrings);
  const { value, onChange, error } = useField(bound);
  const isEmpty = [value].flat().every((each) => each === null || each === undefined || each === '');
  const Chips = multiple ? MultiChoiceChips<unknown> : ChoiceChips<unknown>;
  return (
    <Field label={label} hint={hint} error={error && isEmpty ? t('choose') : error}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

type FormCheckboxProps<Values extends FieldValues> = Bound<Values> & Omit<ToggleProps, 'value' | 'onChange'>;

export function FormCheckbox<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormCheckboxProps<Values>): ReactNode {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Field error={error}>
      <Checkbox {...props} value={!!value} onChange={onChange} />
    </Field>
  );
}
