import type { Page } from '@playwright/test';
import type { Format } from '@surimono/contracts/formats';
import type { Product } from '@surimono/contracts/products';
import { createDocument, type DesignDocumentInput } from '@surimono/document';
import { randomUUID } from 'node:crypto';
import type { Member } from './apiClient';
import { getButton } from './controls';

interface DesignOptions extends Partial<DesignDocumentInput> {
  formatKey?: string;
  title?: string;
  sizeLabel?: string;
  colour?: string;
}

/** Stores a design through the API. Call it before the app opens. */
export async function createDesign(
  member: Member,
  {
    formatKey = 'square-post',
    title = 'Test design',
    sizeLabel,
    colour,
    ...documentFields
  }: DesignOptions = {},
) {
  const formats: Format[] = await member.get('/formats');
  const products: Product[] = await member.get('/products');
  const format = formats.find(({ key }) => key === formatKey)!;
  const variant = products
    .flatMap(product => product.variants)
    .find(
      candidate =>
        candidate.formatId === format.id &&
        candidate.sizeLabel === (sizeLabel ?? candidate.sizeLabel) &&
        candidate.colour === (colour ?? candidate.colour),
    );
  return member.put(`/designs/${randomUUID()}`, {
    formatId: format.id,
    variantId: variant?.id,
    title,
    documentJson: createDocument({
      width: format.widthPx,
      height: format.heightPx,
      ...documentFields,
    }),
    updatedAt: new Date().toISOString(),
  });
}

/** Opens a design from My Designs, in either language. */
export async function openDesign(page: Page, title = 'Test design') {
  await page.getByRole('tab', { name: /^(My Designs|マイデザイン)$/ }).tap();
  await getButton(page, title).tap();
}
