import type { PaperFile } from '@lepta/domain';

/** Saves a file through the browser. */
export function download(name: string, content: BlobPart, type: string): void {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const bytesOf = (base64: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(atob(base64), (sign) => sign.charCodeAt(0));

export function downloadBase64({ fileName, base64 }: PaperFile, type: string): void {
  download(fileName, bytesOf(base64), type);
}
