/** The distance at which a swipeable row or a scroll view takes over a touch on a device. */
const PRESS_SLOP_PIXELS = 10;

/**
 * Discards the clicks that a device would not send: after a mouse drag, and on a sheet that a
 * long press has just opened under the finger.
 */
export function emulateNativePresses(): void {
  let pointerDownEvent: PointerEvent | undefined;

  function handleClick(event: MouseEvent): void {
    // A click from the keyboard or a script has a `detail` of 0.
    if (event.detail === 0 || !pointerDownEvent) {
      return;
    }
    const distance = Math.hypot(event.x - pointerDownEvent.x, event.y - pointerDownEvent.y);
    const dialog = (event.target as Element).closest('[aria-modal]');
    const isInNewDialog = dialog !== null && !dialog.contains(pointerDownEvent.target as Element);
    if (distance > PRESS_SLOP_PIXELS || isInNewDialog) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', (event) => (pointerDownEvent = event), { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
