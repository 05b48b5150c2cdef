import type { DatePickerProps, Device, PickedFile } from '@lepta/mobile/src/services/services';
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

const base64Of = (file: File): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });

async function pickFiles(): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  return Array.from(input.files ?? [], (file) => ({
    name: file.name,
    size: file.size,
    base64: () => base64Of(file),
    release: () => undefined,
  }));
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
    pick: pickFiles,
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
