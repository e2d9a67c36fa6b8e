export interface KeyboardObserver {
  /** Returns the distance from the window's bottom edge to the keyboard's top edge; 0 when it is hidden. */
  getHeight(): number;
  /** Calls `listener` when the height changes. Returns the function that removes the listener. */
  addListener(listener: () => void): () => void;
}
