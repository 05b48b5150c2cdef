import { SECOND } from '@lepta/domain';
import { FadeInView, Banner, radius } from '@lepta/ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

const SHOWN_FOR = 5 * SECOND;

const useAnnounced = create<{ message: string | null }>(() => ({ message: null }));

/** Says that an action succeeded, since its item has often left the screen by then. */
export const announce = (message: string | null): void => useAnnounced.setState({ message });

export function SuccessToast(): ReactNode {
  const announced = useAnnounced();
  useEffect(() => {
    if (!announced.message) return;
    const timer = setTimeout(() => announce(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [announced]);
  if (!announced.message) return null;
  return (
    <FadeInView style={styles.toast}>
      <Banner tone="success" message={announced.message} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    right: 24,
    bottom: 24,
    width: 360,
    maxWidth: '86%',
    borderRadius: radius.md,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)',
    pointerEvents: 'none',
  },
});
