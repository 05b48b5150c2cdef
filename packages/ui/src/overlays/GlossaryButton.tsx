import { useState, type ReactNode } from 'react';
import { IconButton } from '../controls/IconButton';
import { Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';

interface GlossaryButtonProps {
  title: string;
  terms: readonly (readonly [term: string, meaning: string])[];
  /** Stands after the terms. */
  children?: ReactNode;
}

/** A question mark that opens the meaning of the figures beside it. */
export function GlossaryButton({ title, terms, children }: GlossaryButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton plain icon="help-circle-outline" label={title} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {terms.map(([term, meaning]) => (
          <Stack key={term} gap={2}>
            <Text variant="label">{term}</Text>
            <Text color="secondary">{meaning}</Text>
          </Stack>
        ))}
        {children}
      </Sheet>
    </>
  );
}
