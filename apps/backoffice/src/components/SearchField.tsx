import { TextField, type TextFieldProps } from '@lepta/ui';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

const PAUSE = 300;

interface SearchFieldProps extends Omit<TextFieldProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
}

/** A filter that reports its text once the typing pauses. */
export function SearchField({ value, onChange, ...field }: SearchFieldProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  if (typed === value) setTyped(null);

  const report = useEffectEvent(onChange);
  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => report(typed), PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <TextField
      icon="magnify"
      autoComplete="off"
      maxLength={200}
      {...field}
      value={typed ?? value}
      onChangeText={setTyped}
    />
  );
}
