import { createDesign, openDesign } from '../support/designs';
import { createEditorDriver, expect, test } from '../support/editor';
import { decodePixels } from '../support/pixels';
import { createPhotoLayer } from './renderingSteps';

test('saves the design and its thumbnail when the editor closes while the thumbnail renders', async ({
  page,
  member,
  openApp,
}) => {
  const photo = await createPhotoLayer(member);
  const { id, documentJson } = await createDesign(member, { layers: [photo] });
  // The thumbnail cannot finish until the photo arrives.
  let deliverPhoto;
  const delivery = new Promise(resolve => (deliverPhoto = resolve));
  await page.route(`**/media/${photo.imageRef}*`, route => delivery.then(() => route.continue()));
  await openApp();
  await openDesign(page);
  const editor = createEditorDriver(page, documentJson);
  await editor.tapButtons('Effects');
  await page.getByRole('radio', { name: 'Mono' }).tap();
  await editor.tapButtons('Back');
  await expect(page.getByRole('tab', { name: 'My Designs' })).toBeVisible();
  deliverPhoto();

  await expect
    .poll(() => member.get(`/designs/${id}`))
    .toMatchObject({
      thumbnailPath: expect.any(String),
      documentJson: { layers: [{ imageEffect: 'mono' }] },
    });
  const { thumbnailPath } = await member.get(`/designs/${id}`);
  const [red, green, , alpha] = (
    await decodePixels(await member.downloadMedia(thumbnailPath))
  ).getPixel(120, 240);
  expect(alpha).toBe(255);
  expect(Math.max(Math.abs(red - 78), Math.abs(green - 78))).toBeLessThan(6);
});
