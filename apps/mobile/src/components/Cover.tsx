import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Hides the whole app. iOS will not present a modal while a sheet is open, and the cover must hide that too. */
export function Cover({ label, children }: { label: string; children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal aria-label={label} statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );
}
