import { ConfirmDialog, useStrings } from '@lepta/ui';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { shellStrings } from './strings';

/** Asks before the screen is left, by any way back, `when` it holds unsaved input. */
export function UnsavedGuard({ when }: { when: boolean }): ReactNode {
  const t = useStrings(shellStrings);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  const leave = (): void => {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  };
  // A form that saves and leaves in one step asks to leave a moment before `when` turns false.
  const leaveOnceSaved = useEffectEvent(() => leaving && navigation.dispatch(leaving));
  useEffect(() => void (when || leaveOnceSaved()), [when]);

  return (
    <ConfirmDialog
      danger
      visible={when && leaving !== null}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmTitle={t('unsaved.leave')}
      cancelTitle={t('unsaved.stay')}
      onConfirm={leave}
      onClose={() => setLeaving(null)}
    />
  );
}
