import { ChoiceChips, type Option, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useUrlText } from '../hooks/useUrlState';
import { partStrings } from './strings';

interface View extends Option<string> {
  /** How many items wait there. */
  count?: number;
  content: ReactNode;
}

/** A desk's sections, one at a time: the one in `?view=`, or else the first. */
export function SectionTabs({ views }: { views: readonly [View, ...View[]] }): ReactNode {
  const t = useStrings(partStrings);
  const [chosen, setView] = useUrlText('view');
  const [, setItem] = useUrlText('item');
  const shown = views.find(({ value }) => value === chosen) ?? views[0];
  const options = views.map(({ value, label, count }) => ({
    value,
    label: count ? `${label} · ${count}` : label,
  }));
  function choose(view: string): void {
    if (view !== shown.value) setItem(null);
    setView(view);
  }
  return (
    <>
      <ChoiceChips label={t('views')} options={options} value={shown.value} onChange={choose} />
      {shown.content}
    </>
  );
}
