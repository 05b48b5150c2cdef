import { SECOND } from '@lepta/domain';
import { type IconName, useStrings } from '@lepta/ui';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '@/hooks';
import { walletStrings } from './strings';

const CONFIRMED_FOR = 2 * SECOND;

/** Copies a text, and says for a moment that it has. */
export function useCopy(text: string): { copied: boolean; icon: IconName; copy: () => void } {
  const t = useStrings(walletStrings);
  const { copyText, vibrate } = useServices();
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), CONFIRMED_FOR);
    return () => clearTimeout(timer);
  }, [copied]);

  function copy(): void {
    copyText(text);
    vibrate('success');
    AccessibilityInfo.announceForAccessibility(t('transfer.copied'));
    setCopied(true);
  }
  return { copied, icon: copied ? 'check' : 'content-copy', copy };
}
