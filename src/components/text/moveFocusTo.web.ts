export function moveFocusTo(element: HTMLElement): void {
  // A browser has one focus for keyboard and screen reader, and a field that has just taken it needs it more.
  if (document.activeElement instanceof HTMLInputElement) return;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}
