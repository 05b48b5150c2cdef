import { groupDigits, NBSP } from '@lepta/domain';

/** How a field shows its form's text, and reads an edit of what it showed. */
export interface Notation {
  show(text: string): string;
  read(typed: string): string;
}

export const AS_TYPED: Notation = { show: (text) => text, read: (typed) => typed };

/** For sums. Anything but plain digits stays as typed, and the field's own spaces never make an edit invalid. */
export const IN_GROUPS: Notation = {
  show: (text) =>
    text.replace(
      /^([-−]?)([1-9]\d{3,11})(?=([.,]\d{0,2})?$)/,
      (_, sign: string, whole: string) => sign + groupDigits(Number(whole)),
    ),
  read: (typed) => typed.replaceAll(NBSP, ''),
};
