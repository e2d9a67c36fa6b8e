import { memoizeByIdentity } from '../../domain/memoizeByIdentity';

export interface JsonFragment {
  json: string;
  byteCount: number;
}

interface ListEncoder<Element> {
  getJson(elements: Element[]): string;
  /** Counts each element and one separator after it. */
  getByteCount(elements: Element[]): number;
}

function hasPrefix<Element>(elements: Element[], prefix: Element[]): boolean {
  let index = prefix.length - 1;
  while (index >= 0 && elements[index] === prefix[index]) {
    index -= 1;
  }
  return index < 0;
}

/** Encodes each immutable element once, however many lists it is in. */
export function createListEncoder<Element extends object>(
  encodeElement: (element: Element) => JsonFragment,
): ListEncoder<Element> {
  const getFragment = memoizeByIdentity(encodeElement);
  /** The list last measured, by its first element, so that appending a stroke measures that stroke only. */
  const lastMeasurements = new WeakMap<Element, { elements: Element[]; byteCount: number }>();

  function measureElements(elements: Element[]): number {
    if (elements.length === 0) {
      return 0;
    }
    const last = lastMeasurements.get(elements[0]);
    const prefix = last && hasPrefix(elements, last.elements) ? last : { elements: [], byteCount: 0 };
    const byteCount = elements
      .slice(prefix.elements.length)
      .reduce((sum, element) => sum + getFragment(element).byteCount + ','.length, prefix.byteCount);
    lastMeasurements.set(elements[0], { elements, byteCount });
    return byteCount;
  }

  return {
    getJson: (elements) => `[${elements.map((element) => getFragment(element).json).join(',')}]`,
    getByteCount: memoizeByIdentity(measureElements),
  };
}
