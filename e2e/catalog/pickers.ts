import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Member } from '../support/apiClient';
import { getButton } from '../support/controls';
import { dragTouch, getCenterPoint } from '../support/touch';

export const isAssetSearch = (url: URL) => url.pathname === '/assets';

/** Opens the Stock Picker's Provider tab from the editor. */
export async function openProviderPhotos(page: Page, t: TFunction) {
  await getButton(page, t('editor.tools.images')).tap();
  await getButton(page, t('editor.images.provider')).tap();
}

export async function openMaterialPicker(page: Page, t: TFunction) {
  await getButton(page, t('catalog.materials.title')).tap();
}

/** Holds a tile until the gallery opens. */
export async function previewPhoto(page: Page, tile: Locator) {
  await tile.tap({ trial: true });
  await dragTouch(
    page,
    await getCenterPoint(tile),
    { x: 0, y: 0 },
    {
      stepCount: 1,
      beforeRelease: () => page.getByRole('dialog').waitFor(),
    },
  );
}

export async function fetchLayers(member: Member, designId: string) {
  return (await member.get(`/designs/${designId}`)).documentJson.layers;
}
