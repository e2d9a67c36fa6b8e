/** Chromium starts an invisible fling after a fast drag on a gesture view, and swallows the tap that ends it. */
export function preventBrowserFling(): void {
  let startTouch: Touch;

  function handleTouchMove(event: TouchEvent): void {
    const target = event.target as Element;
    const { clientX, clientY } = event.touches[0];
    const isHorizontal = Math.abs(clientX - startTouch.clientX) > Math.abs(clientY - startTouch.clientY);
    const isRowSwipe = isHorizontal && target.closest('[style*="touch-action: pan-y"]');
    if (event.cancelable && (isRowSwipe || target.closest('[style*="touch-action: none"]'))) {
      event.preventDefault();
    }
  }

  document.addEventListener('touchstart', (event) => (startTouch = event.touches[0]), { capture: true });
  document.addEventListener('touchmove', handleTouchMove, { passive: false });
}
