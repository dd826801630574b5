/** A ref callback that moves keyboard and screen reader focus to `element`. */
export function moveFocus(element: HTMLElement | null): void {
  element?.focus({ preventScroll: true });
}
