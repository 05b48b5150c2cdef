import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const SilentContext = createContext(false);

/** Holds back the announcements of what is mounted but out of sight. */
export function Silence({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return <SilentContext value={use(SilentContext) || when}>{children}</SilentContext>;
}

/**
 * Has screen readers say these lines, from when they are first `shown` or only once they have `changed`. Spread
 * the result on the element that draws them. Android and browsers follow that; iOS has no live regions, so
 * VoiceOver is handed the words.
 */
export function useAnnounced(
  lines: readonly (string | false | null | undefined)[],
  when: 'shown' | 'changed' = 'shown',
): { 'aria-live': 'polite' } {
  const text = lines.filter(Boolean).join('\n');
  const silent = use(SilentContext);
  const said = useRef(when === 'changed' ? text : '');
  useEffect(() => {
    if (Platform.OS !== 'ios' || silent || text === said.current) return;
    said.current = text;
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, silent]);
  return { 'aria-live': 'polite' };
}
