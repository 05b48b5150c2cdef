import { wordsOf } from '@lepta/domain';
import {
  checkable,
  DividedList,
  Field,
  Icon,
  radius,
  Row,
  Sheet,
  Stack,
  Text,
  TextField,
  Touchable,
  useField,
  useStrings,
  useTheme,
  type Bound,
  type Option,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { applicationStrings } from './strings';

const SEARCHED_FROM = 20;

interface ChoicesProps {
  label: string;
  options: readonly Option<string>[];
}

interface ChoicesSheetProps extends ChoicesProps {
  value: string;
  onPick(value: string): void;
  onClose(): void;
}

function ChoicesSheet({ label, options, value, onPick, onClose }: ChoicesSheetProps): ReactNode {
  const t = useStrings(applicationStrings);
  const [search, setSearch] = useState('');
  const found = options.filter((option) =>
    wordsOf(search).every((typed) => wordsOf(option.label).some((word) => word.startsWith(typed))),
  );
  // In the footer the field stays put, next to the keyboard, while the list above it shrinks.
  const searchField = options.length >= SEARCHED_FROM && (
    <TextField
      compact
      icon="magnify"
      label={t('picker.search')}
      value={search}
      onChangeText={setSearch}
      onSubmitEditing={() => found[0] && found.length === 1 && onPick(found[0].value)}
    />
  );
  return (
    <Sheet visible title={label} onClose={onClose} footer={searchField}>
      {found.length === 0 ? (
        <Text color="secondary">{t('picker.nothing')}</Text>
      ) : (
        <Stack role="radiogroup" aria-label={label}>
          <DividedList>
            {found.map((option) => (
              <Touchable
                key={option.value}
                {...checkable('radio', option.value === value, () => onPick(option.value))}
              >
                <Row style={styles.line}>
                  <Text flex weight="medium">
                    {option.label}
                  </Text>
                  {option.value === value && <Icon name="check" color="primary" />}
                </Row>
              </Touchable>
            ))}
          </DividedList>
        </Stack>
      )}
    </Sheet>
  );
}

/** One of a list too long for chips. It opens in a sheet, where a long one is searched. */
export function FormPicker<Values extends FieldValues>({
  label,
  options,
  ...bound
}: Bound<Values> & ChoicesProps): ReactNode {
  const t = useStrings(applicationStrings);
  const { colors } = useTheme();
  const { value, onChange, error } = useField(bound);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Field label={label} error={error}>
      <Touchable aria-label={`${label}: ${chosen ?? t('picker.choose')}`} onPress={() => setOpen(true)}>
        <Row
          style={[
            styles.line,
            styles.box,
            { backgroundColor: colors.card, borderColor: colors[error ? 'error' : 'faint'] },
          ]}
        >
          <Text flex variant="subheading" weight="medium" color={chosen ? 'text' : 'faint'}>
            {chosen ?? t('picker.choose')}
          </Text>
          <Icon name="chevron-down" color="faint" />
        </Row>
      </Touchable>
      {open && (
        <ChoicesSheet
          label={label}
          options={options}
          value={value}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 48, paddingVertical: 8 },
  box: { paddingHorizontal: 14, borderWidth: 1, borderRadius: radius.md },
});
