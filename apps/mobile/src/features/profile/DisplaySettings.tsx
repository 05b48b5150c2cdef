import { commonStrings, Field, LanguageSwitch, ThemeSwitch, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useRuntime } from '@/runtime';

/** Both choices belong to the device, and outlast a sign-out. */
export function DisplaySettings(): ReactNode {
  const t = useStrings(commonStrings);
  const { saved } = useRuntime();
  return (
    <>
      <Field label={t('theme.title')}>
        <ThemeSwitch onChange={(theme) => void saved.save({ theme })} />
      </Field>
      <Field label={t('language')}>
        <LanguageSwitch onChange={(language) => void saved.save({ language })} />
      </Field>
    </>
  );
}
