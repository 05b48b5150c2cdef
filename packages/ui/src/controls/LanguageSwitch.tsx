import type { Language } from '@lepta/domain';
import type { ReactNode } from 'react';
import { commonStrings } from '../i18n/commonStrings';
import { setLanguage, useLanguage } from '../i18n/i18n';
import { useStrings } from '../i18n/strings';
import { SegmentedControl, type Option } from './choices';

/** Each language is named in itself, so that it can be found from the other. */
const OPTIONS: Option<Language>[] = [
  { value: 'ru', label: 'Русский' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch({
  onChange = setLanguage,
}: {
  onChange?: (language: Language) => void;
}): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <SegmentedControl label={t('language')} options={OPTIONS} value={useLanguage()} onChange={onChange} />
  );
}
