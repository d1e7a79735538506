import type { Locator, Page } from '@playwright/test';
import type { Point } from '@surimono/document';

export async function getCenterPoint(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

interface TouchOptions {
  stepCount?: number;
  /** Runs at the end points, while the fingers are still down. */
  beforeRelease?(): Promise<unknown>;
}

/** Moves one finger per `[start, end]` pair, in a straight line, with real touch events. */
export async function moveTouches(
  page: Page,
  paths: [Point, Point][],
  { stepCount = 8, beforeRelease }: TouchOptions = {},
) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const fraction = step / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    });
  }
  // The fingers rest before lifting: after a fling, Chromium ignores the next tap.
  await page.waitForTimeout(100);
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function dragTouch(page: Page, start: Point, offset: Point, options?: TouchOptions) {
  return moveTouches(page, [[start, { x: start.x + offset.x, y: start.y + offset.y }]], options);
}

/** Spreads two fingers about `center` by `scale`, starting `radius` from it. */
export function pinchTouches(page: Page, center: Point, scale: number, radius = 20) {
  const getPoint = (distance: number) => ({ x: center.x + distance, y: center.y });
  return moveTouches(
    page,
    [-radius, radius].map(distance => [getPoint(distance), getPoint(distance * scale)]),
  );
}
