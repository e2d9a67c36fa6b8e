/** Gesture Handler's web build takes these keys for a tap, even while they are typed into an answer. */
const TAP_KEYS = [' ', 'Enter'];

function stopTypedTap(event: KeyboardEvent): void {
  if (event.target instanceof HTMLTextAreaElement && TAP_KEYS.includes(event.key)) {
    event.stopPropagation();
  }
}

function dispatchTrackpadPan({ target, clientX, clientY }: WheelEvent, deltaX: number, deltaY: number): void {
  const event = new WheelEvent('wheel', { bubbles: true, clientX, clientY, deltaX, deltaY });
  // Gesture Handler ignores an event whose `wheelDeltaY` is a multiple of 120.
  target?.dispatchEvent(Object.defineProperty(event, 'wheelDeltaY', { value: 1 }));
}

function convertWheelToPan(event: WheelEvent): void {
  if (event.isTrusted && (event.target as Element).closest('[style*="touch-action: none"]')) {
    event.stopPropagation();
    // The first event only sets the origin. Fingers move in the opposite direction to the scroll offset.
    dispatchTrackpadPan(event, 0, 0);
    dispatchTrackpadPan(event, -event.deltaX, -event.deltaY);
  }
}

/** Keeps typing from tapping the page, and lets a wheel or trackpad move the page as two fingers do. */
export function emulateNativeGestureInput(): void {
  window.addEventListener('keydown', stopTypedTap, { capture: true });
  window.addEventListener('wheel', convertWheelToPan, { capture: true });
}
