import { use, type ReactNode } from 'react';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import type { IconName } from '../primitives/Icon';
import { type ThemeChoice, ThemeChoiceContext } from '../theme/useTheme';
import { SegmentedControl } from './choices';

const CHOICES: { value: ThemeChoice; icon: IconName }[] = [
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
  { value: 'system', icon: 'monitor' },
];

interface ThemeSwitchProps {
  onChange: (theme: ThemeChoice) => void;
  /** Icons in place of words. */
  compact?: boolean;
}

export function ThemeSwitch({ onChange, compact }: ThemeSwitchProps): ReactNode {
  const t = useStrings(commonStrings);
  const options = CHOICES.map(({ value, icon }) => ({
    value,
    label: t(`theme.${value}`),
    icon: compact ? icon : undefined,
  }));
  return (
    <SegmentedControl
      label={t('theme.title')}
      options={options}
      value={use(ThemeChoiceContext)}
      onChange={onChange}
    />
  );
}
