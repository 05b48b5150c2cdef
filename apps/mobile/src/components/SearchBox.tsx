import { IconButton, TextField, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { shellStrings } from './strings';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactNode {
  const t = useStrings(shellStrings);
  return (
    <TextField
      compact
      label={label}
      icon="magnify"
      inputMode="search"
      maxLength={100}
      value={value}
      onChangeText={onChange}
      suffix={
        value !== '' && (
          <IconButton plain icon="close" label={t('clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
