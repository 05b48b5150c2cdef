import { commonStrings, Field, Icon, useStrings, type Option } from '@lepta/ui';
import type { ReactNode } from 'react';

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A filter with too many choices for chips. Null is "All". */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Field label={label}>
      <div className="select">
        <select
          aria-label={label}
          value={value ?? ''}
          onChange={({ target }) =>
            onChange(options.find((option) => option.value === target.value)?.value ?? null)
          }
        >
          <option value="">{t('all')}</option>
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
        <Icon name="chevron-down" color="faint" />
      </div>
    </Field>
  );
}
