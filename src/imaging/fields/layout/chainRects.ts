import type { ImageRect } from '../../../domain/geometry/types';

interface Chain<Rect> {
  rects: Rect[];
  /** The member that reaches furthest right. */
  lastRect: Rect;
}

/**
 * Groups `rects` from left to right. Each joins a chain that ends within `maxGap` of it, horizontally and
 * vertically, and whose last member `canFollow` accepts.
 */
export function chainRects<Rect extends ImageRect>(
  rects: Rect[],
  maxGap: number,
  canFollow: (previous: Rect, next: Rect) => boolean,
): Rect[][] {
  const chains: Chain<Rect>[] = [];
  // Horizontal bands of height `maxGap` keep the search short on a page with very many marks.
  const openChainsByBand: Set<Chain<Rect>>[] = [];

  function getOpenChains({ y, h }: Rect, bandOffset = 0): Set<Chain<Rect>> {
    const bandIndex = Math.max(0, Math.floor((y + h / 2) / maxGap) + bandOffset);
    return (openChainsByBand[bandIndex] ??= new Set());
  }

  function findChain(rect: Rect): Chain<Rect> | undefined {
    for (const bandOffset of [0, -1, 1]) {
      const openChains = getOpenChains(rect, bandOffset);
      for (const chain of openChains) {
        if (rect.x - chain.lastRect.x - chain.lastRect.w > maxGap) openChains.delete(chain);
        else if (canFollow(chain.lastRect, rect)) return chain;
      }
    }
    return undefined;
  }

  for (const rect of [...rects].sort((first, second) => first.x - second.x)) {
    const chain = findChain(rect) ?? { rects: [], lastRect: rect };
    if (chain.rects.length === 0) chains.push(chain);
    chain.rects.push(rect);
    if (rect.x + rect.w < chain.lastRect.x + chain.lastRect.w) continue;
    getOpenChains(chain.lastRect).delete(chain);
    getOpenChains(rect).add(chain);
    chain.lastRect = rect;
  }
  return chains.map((chain) => chain.rects);
}
