/** A ref for what must not go unseen on a long page or in a long dialog. */
export function reveal(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}
