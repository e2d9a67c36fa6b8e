/** Chromium starts an invisible fling after a fast drag on a gesture view, and swallows the tap that ends it. */
export function preventBrowserFling(): void {
  function handleTouchMove(event: TouchEvent): void {
    if (event.cancelable && (event.target as Element).closest('[style*="touch-action: none"]')) {
      event.preventDefault();
    }
  }
  document.addEventListener('touchmove', handleTouchMove, { passive: false });
}
