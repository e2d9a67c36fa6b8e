/** Returns the mean of `getValue` over `elements`, which must not be empty. */
export function computeMean<Element>(
  elements: readonly Element[],
  getValue: (element: Element, index: number) => number,
): number {
  return elements.reduce((sum, element, index) => sum + getValue(element, index), 0) / elements.length;
}
