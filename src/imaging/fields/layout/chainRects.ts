import type { ImageRect } from '../../../domain/geometry/types';

interface Chain<Rect> {
  rects: Rect[];
  /** The member that reaches furthest right. */
  lastRect: Rect;
}

/** Groups `rects` from left to right. Each joins a chain that ends within `maxGap` and that `canFollow` accepts. */
export function chainRects<Rect extends ImageRect>(
  rects: Rect[],
  maxGap: number,
  canFollow: (previous: Rect, next: Rect) => boolean,
): Rect[][] {
  const chains: Chain<Rect>[] = [];
  let openChains: Chain<Rect>[] = [];
  for (const rect of [...rects].sort((first, second) => first.x - second.x)) {
    openChains = openChains.filter(({ lastRect }) => rect.x - lastRect.x - lastRect.w <= maxGap);
    let chain = openChains.find(({ lastRect }) => canFollow(lastRect, rect));
    if (chain === undefined) {
      chain = { rects: [], lastRect: rect };
      chains.push(chain);
      openChains.push(chain);
    }
    chain.rects.push(rect);
    if (rect.x + rect.w > chain.lastRect.x + chain.lastRect.w) chain.lastRect = rect;
  }
  return chains.map((chain) => chain.rects);
}
