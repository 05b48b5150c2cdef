import type { ReactNode, Ref } from 'react';

interface FileInputProps {
  ref: Ref<HTMLInputElement>;
  accept?: string;
  onChoose: (file: File) => void;
}

/** The browser's file picker, unseen. A button opens it by clicking it through `ref`. */
export function FileInput({ onChoose, ...props }: FileInputProps): ReactNode {
  return (
    <input
      {...props}
      type="file"
      hidden
      onChange={({ target }) => {
        const file = target.files?.[0];
        if (file) onChoose(file);
        // Or choosing the same file again would raise no event.
        target.value = '';
      }}
    />
  );
}

export const base64Of = (bytes: ArrayBuffer): string =>
  btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''));
