import type { AssetQuery, FontAsset } from '@surimono/contracts/assets';
import { createPage, type Page } from '@surimono/contracts/paging';
import { FONT_FAMILIES } from '@surimono/fonts';
import { getCatalogId } from '../catalog/ids';
import { SEARCH_PAGE_SIZE } from '../search/service';
import { tokenizeText } from '../search/tokenizer';

function listTokenTexts(text: string): string[] {
  return tokenizeText(text).map(token => token.text);
}

const FONT_ENTRIES = FONT_FAMILIES.flatMap(family =>
  family.faces.map(face => {
    const style = `${face.weight}${face.italic ? ' Italic' : ''}`;
    const asset: FontAsset = {
      id: getCatalogId('asset', `font/${face.id}`),
      kind: 'font',
      source: 'builtin',
      fontId: face.id,
      name: `${family.name} ${style}`,
      nameJa: `${family.nameJa ?? family.name} ${style}`,
      fileUrl: `bundle:${face.fileName}`,
      recolourable: false,
      category: family.category,
      creator: family.copyright,
      license: family.license,
    };
    const searchText = listTokenTexts(`${asset.name} ${asset.nameJa} ${asset.category}`).join(' ');
    return { asset, searchText };
  }),
);

/** Lists the metadata of the faces that are bundled with the app. */
export function searchFonts({ q, source, category, page }: AssetQuery): Page<FontAsset> {
  const words = listTokenTexts(q);
  const assets = FONT_ENTRIES.filter(({ searchText }) =>
    words.every(word => searchText.includes(word)),
  )
    .map(entry => entry.asset)
    .filter(asset => asset.source === source && (!category || asset.category === category));
  return createPage(assets.slice((page - 1) * SEARCH_PAGE_SIZE), page, SEARCH_PAGE_SIZE);
}
