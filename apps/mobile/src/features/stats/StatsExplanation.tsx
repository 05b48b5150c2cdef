import { Banner, IconButton, Sheet, Stack, Text, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { statsStrings } from './strings';

const FIGURES = ['rate', 'issued', 'investors', 'defaults'] as const;

/** A button that opens the meaning of each figure. */
export function StatsExplanation(): ReactNode {
  const t = useStrings(statsStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton plain icon="help-circle-outline" label={t('explain')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('explain')} onClose={() => setOpen(false)}>
        {FIGURES.map((figure) => (
          <Stack key={figure} gap={2}>
            <Text variant="label">{t(figure)}</Text>
            <Text color="secondary">{t(`about.${figure}`)}</Text>
          </Stack>
        ))}
        <Banner tone="warning" message={t('noPromise')} />
      </Sheet>
    </>
  );
}
