import type { Page } from '@playwright/test';
import type { Point, SizePx } from '@surimono/document';
import { getButton } from './controls';
import { createDesign, openDesign } from './designs';
import { test as base, expect } from './fixtures';
import { decodePixels } from './pixels';
import { dragTouch, getCenterPoint } from './touch';

export const getCanvas = (page: Page) => page.getByRole('img', { name: /^(Canvas,|キャンバス、)/ });

/** Returns controls for an open editor. Points are in pixels of its document. */
export function createEditorDriver(page: Page, documentSize: SizePx) {
  async function getScreenPoint({ x, y }: Point): Promise<Point> {
    // Opening a panel refits the canvas a few frames later.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 4; frame++) {
        await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
      }
    });
    const box = (await getCanvas(page).boundingBox())!;
    const scale = box.width / documentSize.width;
    return { x: box.x + x * scale, y: box.y + y * scale };
  }

  return {
    getScreenPoint,
    async tapCanvas(point: Point) {
      const { x, y } = await getScreenPoint(point);
      await page.touchscreen.tap(x, y);
    },
    async dragCanvas(from: Point, to: Point, options?: Parameters<typeof dragTouch>[3]) {
      const [start, end] = [await getScreenPoint(from), await getScreenPoint(to)];
      await dragTouch(page, start, { x: end.x - start.x, y: end.y - start.y }, options);
    },
    async tapButtons(...names: string[]) {
      for (const name of names) {
        await getButton(page, name).tap();
      }
    },
    /** Drags a slider from its middle to `fraction` of its range. */
    async dragSlider(name: string, fraction: number, options?: Parameters<typeof dragTouch>[3]) {
      const slider = page.getByRole('slider', { name, exact: true });
      await slider.scrollIntoViewIfNeeded();
      const thumbSize = 24;
      const trackLength = (await slider.boundingBox())!.width - thumbSize;
      await dragTouch(
        page,
        await getCenterPoint(slider),
        { x: (fraction - 0.5) * trackLength, y: 0 },
        options,
      );
    },
    /** Returns the `#RRGGBB` colors that the screen shows at `points`. */
    async readColors(...points: Point[]) {
      const screenPoints = await Promise.all(points.map(getScreenPoint));
      const { getPixel } = await decodePixels(await page.screenshot({ scale: 'css' }));
      return screenPoints.map(
        ({ x, y }) => `#${Buffer.from(getPixel(x, y).slice(0, 3)).toString('hex').toUpperCase()}`,
      );
    },
  };
}

type OpenedEditor = ReturnType<typeof createEditorDriver> & {
  /** Polls the document that autosave has sent to the server. */
  expectSavedDocument(): ReturnType<typeof expect.poll>;
};

export const test = base.extend<{
  /** Stores a design, opens the app and opens the design in the editor. */
  openEditor(options?: Parameters<typeof createDesign>[1]): Promise<OpenedEditor>;
}>({
  openEditor: ({ page, member, openApp }, provide) =>
    provide(async options => {
      const { id, title, documentJson } = await createDesign(member, options);
      await openApp();
      await openDesign(page, title);
      await expect
        .poll(async () => (await getCanvas(page).boundingBox())?.width)
        .toBeGreaterThan(10);
      return {
        ...createEditorDriver(page, documentJson),
        expectSavedDocument: () =>
          expect.poll(async () => (await member.get(`/designs/${id}`)).documentJson, {
            intervals: [200],
          }),
      };
    }),
});

export { expect };
