import type { DatePickerProps, Device } from '@lepta/mobile/src/services/services';
import { Button, commonStrings, Sheet, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';

/** In a browser AsyncStorage is localStorage too. This prefix marks what a phone would keep in its keychain. */
const SECURE = 'secure:';

function BrowserDatePicker({ title, initial, latest, onPick, onDismiss }: DatePickerProps): ReactNode {
  const t = useStrings(commonStrings);
  const [day, setDay] = useState(initial);
  const footer = <Button title={t('done')} disabled={!day || day > latest} onPress={() => onPick(day)} />;
  return (
    <Sheet visible title={title} onClose={onDismiss} footer={footer}>
      <input
        type="date"
        aria-label={title}
        value={day}
        max={latest}
        onChange={({ target }) => setDay(target.value)}
        style={{ padding: 12, fontSize: 16 }}
      />
    </Sheet>
  );
}

/** Stands in for what only a phone has. */
export const browserDevice: Device = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(SECURE + key),
    setItem: async (key, value) => localStorage.setItem(SECURE + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE + key),
  },
  afterInstall: async () => undefined,
  DatePicker: BrowserDatePicker,
  biometrics: { isSetUp: async () => true, confirm: async (prompt) => window.confirm(prompt) },
  files: {
    async share({ name, mimeType, content, encoding }) {
      const body =
        encoding === 'base64' ? Uint8Array.from(atob(content), (char) => char.charCodeAt(0)) : content;
      const href = URL.createObjectURL(new Blob([body], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
    },
    clear: () => undefined,
  },
  isBehindSystemScreen: () => false,
  hideFromRecents: () => () => undefined,
  copyText: (text) => void navigator.clipboard.writeText(text),
  vibrate: () => undefined,
  setNativeTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
