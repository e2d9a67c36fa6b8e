import type { CDPSession, Locator, Page } from '@playwright/test';

export interface ScreenPoint {
  x: number;
  y: number;
}

const LONG_PRESS_DURATION_MS = 900;
const DEFAULT_STEP_COUNT = 8;

// Chromium tracks the active touches of each session separately.
const sessions = new WeakMap<Page, Promise<CDPSession>>();

/** Sends one touch event. `points` lists every finger that is down, and is empty for `touchEnd`. */
export async function dispatchTouch(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  points: ScreenPoint[] = [],
) {
  if (!sessions.has(page)) {
    sessions.set(page, page.context().newCDPSession(page));
  }
  const session = await sessions.get(page)!;
  await session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
  });
}

/** Returns `stepCount + 1` evenly spaced points from `start` to `end`. */
export function interpolatePoints(start: ScreenPoint, end: ScreenPoint, stepCount = DEFAULT_STEP_COUNT) {
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }));
}

/** Returns the screen point at the given fractions of the element's width and height. */
export async function getElementPoint(locator: Locator, fractionX = 0.5, fractionY = 0.5) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width * fractionX, y: box.y + box.height * fractionY };
}

/** Moves one finger along each of `paths` at the same time. The paths have equal lengths. */
export async function dragFingers(page: Page, ...paths: ScreenPoint[][]) {
  for (const index of paths[0].keys()) {
    await dispatchTouch(
      page,
      index === 0 ? 'touchStart' : 'touchMove',
      paths.map((path) => path[index]),
    );
  }
  await dispatchTouch(page, 'touchEnd');
}

export async function longPressAt(page: Page, point: ScreenPoint) {
  await dispatchTouch(page, 'touchStart', [point]);
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await dispatchTouch(page, 'touchEnd');
}

/** Moves two fingers on either side of `center` from `startDistance` apart to `endDistance` apart. */
export async function pinchAt(page: Page, center: ScreenPoint, startDistance: number, endDistance: number) {
  const paths = [-0.5, 0.5].map((side) =>
    interpolatePoints(
      { x: center.x + side * startDistance, y: center.y },
      { x: center.x + side * endDistance, y: center.y },
    ),
  );
  await dragFingers(page, ...paths);
}
